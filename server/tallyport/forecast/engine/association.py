"""Tests of association between autocorrelated series.

In every function, the first of `columns` is the target and each other one is tested against it,
after the `controls` have been regressed out of both.
"""

import numpy as np
from scipy import stats
from scipy.linalg import solve_triangular

from tallyport.forecast.engine.arrays import FloatArray
from tallyport.forecast.engine.kernels import build_kernels

# Variances of a random walk and of a damped trend, relative to white noise: from rough to smooth.
ERROR_MODELS = ((0, 0), (0.1, 0), (1, 0), (100, 0), (100, 10), (0, 100))
# Keeps a column that the controls explain exactly from dividing by zero.
MIN_SQUARE_SUM = 1e-12


def compute_likelihood_ratio_test(
    columns: FloatArray, controls: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Return each series' slope on the target, and its p-value.

    The fits with and without the target each take their best error model. One fixed prewhitening
    filter would amplify a series' measurement noise and miss most true indicators.
    """
    level, _, damped_trend, *_, noise = build_kernels(len(columns))
    fits = [
        _fit_error_model(
            columns, controls, level_ratio * level + trend_ratio * damped_trend + noise
        )
        for level_ratio, trend_ratio in ERROR_MODELS
    ]
    slopes, null_losses, full_losses = np.stack(fits, axis=1)
    explained_shares = 1 - full_losses.min(axis=0) / null_losses.min(axis=0)
    best_slopes = np.choose(full_losses.argmin(axis=0), slopes)
    return best_slopes, _compute_p_values(explained_shares, controls)


def compute_rank_p_values(columns: FloatArray, controls: FloatArray) -> FloatArray:
    """Return the p-values of Spearman correlations. Both arguments must be prewhitened."""
    ranks = stats.rankdata(_remove_controls(columns, controls), axis=0)
    _, null_sums, full_sums = _regress_on_target(ranks - ranks.mean(axis=0))
    return _compute_p_values(1 - full_sums / null_sums, controls)


def _fit_error_model(
    columns: FloatArray, controls: FloatArray, covariance: FloatArray
) -> FloatArray:
    """Return three rows: the slopes, and the losses without and with the target.

    A loss is the residual square sum times the determinant terms of the restricted likelihood,
    which make it comparable between error models.
    """
    factor = np.linalg.cholesky(covariance)
    whitened_controls = solve_triangular(factor, controls, lower=True)
    residuals = _remove_controls(solve_triangular(factor, columns, lower=True), whitened_controls)
    slopes, null_sums, full_sums = _regress_on_target(residuals)

    rank = np.linalg.matrix_rank(controls)
    singular_values = np.linalg.svdvals(whitened_controls)[:rank]
    log_determinant = 2 * (np.log(np.diag(factor)).sum() + np.log(singular_values).sum())
    scale = np.exp(log_determinant / (len(columns) - rank))
    return np.stack([slopes, scale * null_sums, scale * full_sums])


def _remove_controls(columns: FloatArray, controls: FloatArray) -> FloatArray:
    return columns - controls @ (np.linalg.pinv(controls, rtol=1e-10) @ columns)


def _regress_on_target(columns: FloatArray) -> tuple[FloatArray, FloatArray, FloatArray]:
    """Return the slopes, and the residual square sums without and with the target."""
    square_sums = np.square(columns).sum(axis=0) + MIN_SQUARE_SUM
    slopes = columns[:, 0] @ columns[:, 1:] / square_sums[0]
    return slopes, square_sums[1:], square_sums[1:] - slopes**2 * square_sums[0]


def _compute_p_values(explained_shares: FloatArray, controls: FloatArray) -> FloatArray:
    row_count, control_count = controls.shape
    return np.asarray(stats.beta.sf(explained_shares, 0.5, (row_count - control_count - 1) / 2))
