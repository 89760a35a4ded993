"""Common factors: the principal components through which every external series takes part."""

from dataclasses import dataclass

import numpy as np
from sklearn.decomposition import PCA
from statsmodels.tsa.tsatools import lagmat

from tallyport.forecast.engine.arrays import FloatArray
from tallyport.forecast.engine.drivers import Effect
from tallyport.forecast.engine.gaussian_process import GaussianProcess
from tallyport.forecast.engine.panel import AlignedSeries
from tallyport.forecast.engine.regression import fit_ridge_regression
from tallyport.forecast.engine.types import HORIZON_MONTHS, DriverKind

FACTOR_COUNT = 2
MAX_LAG_MONTHS = 12
MAX_STANDARDISED_CHANGE = 3.0
# In units of the base model's one-step error.
PRIOR_DEVIATION = 0.03


@dataclass(frozen=True)
class Factors:
    """Unit-variance components, with one row per fitted and predicted month.

    Calendars have their own: hundreds of near-identical ones would displace the economic signal.
    """

    economic: FloatArray
    calendar: FloatArray


def extract_factors(panel: list[AlignedSeries], month_count: int) -> Factors:
    economic_changes = [series.changes for series in panel if not series.is_known_in_advance]
    calendar_changes = [series.changes for series in panel if series.is_known_in_advance]
    return Factors(
        economic=_compute_components(economic_changes, month_count),
        calendar=_compute_components(calendar_changes, month_count),
    )


def estimate_factor_effect(process: GaussianProcess, factors: Factors) -> Effect:
    """Predict the process's future innovations from the factors, and accumulate their responses."""
    fitted_count = len(process.values)
    regressors = np.hstack([lagmat(factors.economic, MAX_LAG_MONTHS), factors.calendar])
    fit = fit_ridge_regression(regressors[:fitted_count], process.innovations, PRIOR_DEVIATION)
    future_innovations = regressors[fitted_count:] @ fit.coefficients
    responses = process.cholesky_factor[fitted_count:, fitted_count:]
    return Effect(DriverKind.COMMON_FACTORS, responses @ future_innovations)


def _compute_components(columns: list[FloatArray], month_count: int) -> FloatArray:
    if not columns:
        return np.zeros((month_count, FACTOR_COUNT))
    changes = np.column_stack(columns).clip(-MAX_STANDARDISED_CHANGE, MAX_STANDARDISED_CHANGE)
    fitted_changes = changes[:-HORIZON_MONTHS]
    component_count = min(FACTOR_COUNT, int(np.linalg.matrix_rank(fitted_changes)))
    analysis = PCA(component_count, whiten=True, svd_solver="full").fit(fitted_changes)
    return np.asarray(analysis.transform(changes))
