"""Correction of the base forecast by a regressor trained on the base model's own errors."""

import numpy as np
from sklearn.base import BaseEstimator

from tallyport.forecast.engine.arrays import FloatArray
from tallyport.forecast.engine.gaussian_process import GaussianProcess
from tallyport.forecast.engine.types import HORIZON_MONTHS

# The features need a year of innovations, and the first month has none.
FIRST_ORIGIN_INDEX = 13
# Factors are weak predictors; a smaller input makes the weight penalty shrink them more.
FACTOR_SCALE = 0.3


def correct_forecast(
    regressor: BaseEstimator, process: GaussianProcess, factors: FloatArray
) -> FloatArray:
    """Train `regressor` on the standardised errors of every past origin and horizon."""
    innovations = process.innovations
    fitted_count = len(innovations)
    origins = range(FIRST_ORIGIN_INDEX, fitted_count)
    errors = np.concatenate([_compute_errors(process, innovations, origin) for origin in origins])
    features = np.vstack(
        [
            _build_features(innovations, factors, origin)[: fitted_count - origin]
            for origin in origins
        ]
    )
    # The mean error is drift that the base model has since learned; it must not count twice.
    regressor.fit(features, errors - errors.mean())
    corrections = regressor.predict(_build_features(innovations, factors, fitted_count))
    return np.asarray(process.forecast.mean + corrections * process.forecast.standard_deviations)


def _compute_errors(process: GaussianProcess, innovations: FloatArray, origin: int) -> FloatArray:
    """Return the standardised errors of the forecast whose first month has index `origin`."""
    window = slice(origin, min(origin + HORIZON_MONTHS, len(innovations)))
    responses = process.cholesky_factor[window, window]
    return np.asarray(responses @ innovations[window] / np.linalg.norm(responses, axis=1))


def _build_features(innovations: FloatArray, factors: FloatArray, origin: int) -> FloatArray:
    """Return one row per horizon, from the months before `origin` only."""
    last_year = innovations[origin - 12 : origin]
    recent_factors = FACTOR_SCALE * factors[origin - 3 : origin].mean(axis=0)
    shared_features = [last_year[-1], last_year[-3:].mean(), last_year.mean(), *recent_factors]
    horizons = np.linspace(-1, 1, HORIZON_MONTHS)
    return np.column_stack([horizons, last_year, np.tile(shared_features, (HORIZON_MONTHS, 1))])
