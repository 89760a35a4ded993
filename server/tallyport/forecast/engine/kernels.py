"""Covariance components of the Gaussian process, and the prior on their variances."""

from functools import cache

import numpy as np
from scipy.stats import qmc

from tallyport.forecast.engine.arrays import FloatArray

PRIOR_DRAW_COUNT = 1024
DRIFT_CENTER_INDEX = 36

# Normal prior on log(component variance / noise variance), in the order of `build_kernels`.
PRIOR_MEAN = (-3.83, -2.48, -6.51, -7.86, -2.4, -0.84, -5.14, -4.68)
PRIOR_COVARIANCE = (
    (10.62, 5.14, 3.2, 2.82, 3.95, -1.47, 1.11, 1.14),
    (5.14, 13.6, 4.71, 3.43, 3.94, 2.31, 2.53, 3.36),
    (3.2, 4.71, 14.23, 0.54, 0.01, -0.48, -0.45, 1.67),
    (2.82, 3.43, 0.54, 5.64, 2.65, 0.71, 1.31, 1.27),
    (3.95, 3.94, 0.01, 2.65, 11.37, 1.58, 1.76, 1.0),
    (-1.47, 2.31, -0.48, 0.71, 1.58, 7.0, 1.31, 2.02),
    (1.11, 2.53, -0.45, 1.31, 1.76, 1.31, 4.7, 0.68),
    (1.14, 3.36, 1.67, 1.27, 1.0, 2.02, 0.68, 6.33),
)


def build_kernels(month_count: int) -> FloatArray:
    """Return one `month_count` x `month_count` matrix per component, white noise last."""
    indexes = np.arange(month_count)
    distances = np.abs(np.subtract.outer(indexes, indexes))
    harmonics = np.arange(1, 7)

    level = np.minimum.outer(indexes, indexes) + 1
    autoregressive = 0.7**distances
    damped_trend = (0.9**distances).cumsum(axis=0).cumsum(axis=1)
    drift = np.outer(indexes - DRIFT_CENTER_INDEX, indexes - DRIFT_CENTER_INDEX)
    seasonal = distances % 12 == 0
    cosines = np.cos(2 * np.pi * distances[..., None] * harmonics / 12)
    smooth_seasonal = np.average(cosines, axis=-1, weights=1 / harmonics**2)
    seasonal_change = 5 * 0.9 ** (distances / 12)
    return np.stack(
        [
            level,
            autoregressive,
            damped_trend,
            drift,
            seasonal,
            smooth_seasonal,
            seasonal * seasonal_change,
            smooth_seasonal * seasonal_change,
            np.eye(month_count),
        ]
    )


@cache
def draw_variance_ratios() -> FloatArray:
    """Return fixed Sobol draws from the prior: one row per draw, one column per kernel."""
    sampler = qmc.MultivariateNormalQMC(PRIOR_MEAN, PRIOR_COVARIANCE, rng=0)
    return np.column_stack([np.exp(sampler.random(PRIOR_DRAW_COUNT)), np.ones(PRIOR_DRAW_COUNT)])
