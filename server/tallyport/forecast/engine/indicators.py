"""Update of a forecast with the values that its leading indicators have already taken."""

from dataclasses import dataclass
from datetime import date

import numpy as np

from tallyport.forecast.engine.arrays import FloatArray
from tallyport.forecast.engine.calendar_effects import fit_calendar_model
from tallyport.forecast.engine.drivers import Effect, get_direction
from tallyport.forecast.engine.gaussian_process import NormalForecast, fit_gaussian_process
from tallyport.forecast.engine.screening import Indicator
from tallyport.forecast.engine.types import DriverKind

# Screening cannot check an indicator's newest values, since the months that they lead are unknown.
# Beyond this z-score, a data error or a change of unit is likelier than a signal.
MAX_ESTIMATE_Z_SCORE = 6.0


@dataclass(frozen=True)
class IndicatorEstimate:
    """The future values that `indicator` implies. `mean` is NaN in months beyond its lead."""

    indicator: Indicator
    mean: FloatArray
    covariance: FloatArray

    @property
    def precision(self) -> FloatArray:
        """Inverse of `covariance`, and zero where `mean` is NaN."""
        known_block = np.ix_(np.isfinite(self.mean), np.isfinite(self.mean))
        precision = np.zeros_like(self.covariance)
        precision[known_block] = np.linalg.inv(self.covariance[known_block])
        return precision


def apply_indicators(
    forecast: NormalForecast, values: FloatArray, months: list[date], indicators: list[Indicator]
) -> tuple[NormalForecast, list[Effect]]:
    """Combine `forecast` of `values` with each indicator's own estimate, weighted by precision.

    Indicators often share their errors, so their precisions are averaged rather than summed
    (covariance intersection): five copies of one series count once.
    """
    candidates = [_estimate_future_values(values, months, indicator) for indicator in indicators]
    estimates = [estimate for estimate in candidates if not _is_outlier(estimate, forecast)]
    if not estimates:
        return forecast, []
    mean_precision = np.mean([estimate.precision for estimate in estimates], axis=0)
    covariance = np.linalg.inv(np.linalg.inv(forecast.covariance) + mean_precision)
    effects = []
    for estimate in estimates:
        gain = covariance @ estimate.precision / len(estimates)
        log_changes = gain @ np.nan_to_num(estimate.mean - forecast.mean)
        effects.append(_build_effect(estimate.indicator, log_changes))
    mean = forecast.mean + np.sum([effect.log_changes for effect in effects], axis=0)
    return NormalForecast(mean, covariance), effects


def _estimate_future_values(
    values: FloatArray, months: list[date], indicator: Indicator
) -> IndicatorEstimate:
    """Solve `series[t - lead_months] / slope = values[t] + residual[t]` for the future values."""
    shifted_levels = np.append(np.full(indicator.lead_months, np.nan), indicator.series.levels)
    past, future = np.split(shifted_levels[: len(months)] / indicator.slope, [len(values)])
    first_index = np.argmax(np.isfinite(past))
    residual = _predict_residuals((past - values)[first_index:], months[first_index:])
    return IndicatorEstimate(indicator, future - residual.mean, residual.covariance)


def _predict_residuals(residuals: FloatArray, months: list[date]) -> NormalForecast:
    calendar = fit_calendar_model(residuals, months, fit_gaussian_process(residuals))
    forecast = fit_gaussian_process(residuals - calendar.fitted_changes).forecast
    return NormalForecast(forecast.mean + calendar.future_changes, forecast.covariance)


def _is_outlier(estimate: IndicatorEstimate, forecast: NormalForecast) -> bool:
    deviations = np.sqrt(np.diag(estimate.covariance + forecast.covariance))
    return bool(np.any(np.abs(estimate.mean - forecast.mean) > MAX_ESTIMATE_Z_SCORE * deviations))


def _build_effect(indicator: Indicator, log_changes: FloatArray) -> Effect:
    return Effect(
        kind=DriverKind.EXTERNAL_SERIES,
        log_changes=log_changes,
        series_key=indicator.series.key,
        lead_months=indicator.lead_months,
        direction=get_direction(indicator.slope),
    )
