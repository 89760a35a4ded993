"""Base model: a Gaussian process whose variances are averaged by likelihood.

Six years of months are too few to optimise nine variances without overfitting.
"""

from dataclasses import dataclass

import numpy as np
from scipy.linalg import solve_triangular
from scipy.special import softmax

from tallyport.forecast.engine.arrays import FloatArray
from tallyport.forecast.engine.kernels import build_kernels, draw_variance_ratios
from tallyport.forecast.engine.types import HORIZON_MONTHS

RETAINED_DRAW_COUNT = 128
MIN_NOISE_VARIANCE = 1e-12
# Makes the prior on the series' mean effectively flat.
MEAN_VARIANCE_RATIO = 1e4


@dataclass(frozen=True)
class NormalForecast:
    """Joint normal distribution of the next `HORIZON_MONTHS` values."""

    mean: FloatArray
    covariance: FloatArray

    @property
    def standard_deviations(self) -> FloatArray:
        return np.sqrt(np.diag(self.covariance))


@dataclass(frozen=True)
class GaussianProcess:
    """A process fitted to `values`.

    `cholesky_factor` is the lower factor of the covariance of the fitted and predicted months.
    Its column `t` is the response of every month to a unit innovation in month `t`.
    """

    values: FloatArray
    cholesky_factor: FloatArray
    forecast: NormalForecast

    @property
    def innovations(self) -> FloatArray:
        """Standardised one-step prediction errors of `values`."""
        return self.whiten_columns(self.values - self.values.mean())

    def whiten_columns(self, columns: FloatArray) -> FloatArray:
        """Remove the process's autocorrelation from `columns`, which have one row per month."""
        row_count = len(columns)
        factor = self.cholesky_factor[:row_count, :row_count]
        return np.asarray(solve_triangular(factor, columns, lower=True))


def fit_gaussian_process(values: FloatArray) -> GaussianProcess:
    kernels = build_kernels(len(values) + HORIZON_MONTHS)
    variances, log_likelihoods = _score_prior_draws(values)
    retained_indexes = np.argsort(log_likelihoods)[-RETAINED_DRAW_COUNT:]
    weights = softmax(log_likelihoods[retained_indexes])
    covariances = np.tensordot(variances[retained_indexes], kernels, axes=1)
    covariances += MEAN_VARIANCE_RATIO * covariances[:, :1, :1]
    mean_covariance = np.average(covariances, axis=0, weights=weights)
    return GaussianProcess(
        values=values,
        cholesky_factor=np.asarray(np.linalg.cholesky(mean_covariance)),
        forecast=_average_forecasts(values, covariances, weights),
    )


def _score_prior_draws(values: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return each draw's variances, at its best-fitting scale, and its log likelihood.

    The likelihood is that of the first differences, which do not depend on the unknown mean.
    """
    ratios = draw_variance_ratios()
    differences = np.diff(values)
    difference_kernels = np.diff(np.diff(build_kernels(len(values)), axis=1), axis=2)
    factors = np.linalg.cholesky(np.tensordot(ratios, difference_kernels, axes=1))
    residuals = solve_triangular(factors, differences, lower=True, check_finite=False)
    noise_variances = np.maximum(np.mean(residuals**2, axis=1), MIN_NOISE_VARIANCE)
    log_determinants = 2 * np.log(np.diagonal(factors, axis1=1, axis2=2)).sum(axis=1)
    log_likelihoods = -(log_determinants + len(differences) * np.log(noise_variances)) / 2
    return ratios * noise_variances[:, None], log_likelihoods


def _average_forecasts(
    values: FloatArray, covariances: FloatArray, weights: FloatArray
) -> NormalForecast:
    """Condition each of `covariances` on `values` and return the moments of their mixture."""
    past, future = slice(None, len(values)), slice(len(values), None)
    gains = np.linalg.solve(covariances[:, past, past], covariances[:, past, future]).mT
    means = values.mean() + gains @ (values - values.mean())
    conditional_covariances = covariances[:, future, future] - gains @ covariances[:, past, future]
    within_covariance = np.average(conditional_covariances, axis=0, weights=weights)
    between_covariance = np.cov(means, rowvar=False, aweights=weights, ddof=0)
    return NormalForecast(mean=weights @ means, covariance=within_covariance + between_covariance)
