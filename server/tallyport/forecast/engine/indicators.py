"""Update of a forecast with the values that its leading indicators have already taken."""

from datetime import date

import numpy as np

from tallyport.forecast.engine.arrays import FloatArray
from tallyport.forecast.engine.calendar_effects import fit_calendar_model
from tallyport.forecast.engine.drivers import Effect, get_direction
from tallyport.forecast.engine.gaussian_process import NormalForecast, fit_gaussian_process
from tallyport.forecast.engine.screening import Indicator
from tallyport.forecast.engine.types import DriverKind


def apply_indicators(
    forecast: NormalForecast, values: FloatArray, months: list[date], indicators: list[Indicator]
) -> tuple[NormalForecast, list[Effect]]:
    """Combine `forecast` of `values` with each indicator's own estimate, weighted by precision.

    Indicators often share their errors, so their precisions are averaged rather than summed
    (covariance intersection): five copies of one series count once.
    """
    if not indicators:
        return forecast, []
    estimates = [_estimate_future_values(values, months, indicator) for indicator in indicators]
    mean_precision = np.mean([precision for _, precision in estimates], axis=0)
    covariance = np.linalg.inv(np.linalg.inv(forecast.covariance) + mean_precision)
    effects = [
        Effect(
            kind=DriverKind.EXTERNAL_SERIES,
            log_changes=covariance @ precision @ (estimate - forecast.mean) / len(indicators),
            series_key=indicator.series.key,
            lead_months=indicator.lead_months,
            direction=get_direction(indicator.slope),
        )
        for indicator, (estimate, precision) in zip(indicators, estimates, strict=True)
    ]
    mean = forecast.mean + np.sum([effect.log_changes for effect in effects], axis=0)
    return NormalForecast(mean, covariance), effects


def _estimate_future_values(
    values: FloatArray, months: list[date], indicator: Indicator
) -> tuple[FloatArray, FloatArray]:
    """Return the future values that the indicator implies, and their precision matrix.

    The model is `series[t - lead_months] / slope = values[t] + residual[t]`. Months that the
    indicator does not reach yet have zero precision.
    """
    shifted_levels = np.append(np.full(indicator.lead_months, np.nan), indicator.series.levels)
    past, future = np.split(shifted_levels[: len(months)] / indicator.slope, [len(values)])
    first_index = np.argmax(np.isfinite(past))
    residual = _predict_residuals((past - values)[first_index:], months[first_index:])

    known_block = np.ix_(np.isfinite(future), np.isfinite(future))
    precision = np.zeros_like(residual.covariance)
    precision[known_block] = np.linalg.inv(residual.covariance[known_block])
    return np.nan_to_num(future - residual.mean), precision


def _predict_residuals(residuals: FloatArray, months: list[date]) -> NormalForecast:
    calendar = fit_calendar_model(residuals, months, fit_gaussian_process(residuals))
    forecast = fit_gaussian_process(residuals - calendar.fitted_changes).forecast
    return NormalForecast(forecast.mean + calendar.future_changes, forecast.covariance)
