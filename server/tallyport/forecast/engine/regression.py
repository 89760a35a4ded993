"""Linear regression with a zero-mean normal prior on each coefficient."""

from dataclasses import dataclass

import numpy as np

from tallyport.forecast.engine.arrays import FloatArray


@dataclass(frozen=True)
class RegressionFit:
    coefficients: FloatArray
    z_scores: FloatArray


def fit_ridge_regression(
    regressors: FloatArray, targets: FloatArray, prior_deviations: FloatArray | float
) -> RegressionFit:
    """Return the posterior for `targets` whose errors are independent with unit variance."""
    prior_precision = np.eye(regressors.shape[1]) / np.square(prior_deviations)
    covariance = np.linalg.inv(regressors.T @ regressors + prior_precision)
    coefficients = covariance @ regressors.T @ targets
    return RegressionFit(coefficients, coefficients / np.sqrt(np.diag(covariance)))
