"""Update of a forecast with the values that its leading indicators have already taken."""

import numpy as np

from tallyport.forecast.engine.arrays import FloatArray
from tallyport.forecast.engine.drivers import Effect, get_direction
from tallyport.forecast.engine.gaussian_process import NormalForecast, fit_gaussian_process
from tallyport.forecast.engine.screening import Indicator
from tallyport.forecast.engine.types import DriverKind


def apply_indicators(
    forecast: NormalForecast, values: FloatArray, indicators: list[Indicator]
) -> tuple[NormalForecast, list[Effect]]:
    """Combine `forecast` with each indicator's own estimate, weighted by precision.

    Indicators often share their errors, so their precisions are averaged rather than summed
    (covariance intersection): five copies of one series count once.
    """
    if not indicators:
        return forecast, []
    estimates = [_estimate_future_values(values, indicator) for indicator in indicators]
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
    values: FloatArray, indicator: Indicator
) -> tuple[FloatArray, FloatArray]:
    """Return the future values that the indicator implies, and their precision matrix.

    The model is `series[t - lead_months] = slope * values[t] + residual[t]`, where the residual
    is a Gaussian process. Months that the indicator does not reach yet have zero precision.
    """
    fitted_count = len(values)
    levels = indicator.series.levels
    shifted_levels = np.append(np.full(indicator.lead_months, np.nan), levels)[: len(levels)]
    residuals = shifted_levels[:fitted_count] - indicator.slope * values
    residual_forecast = fit_gaussian_process(residuals[np.isfinite(residuals)]).forecast

    estimate = (shifted_levels[fitted_count:] - residual_forecast.mean) / indicator.slope
    known_block = np.ix_(np.isfinite(estimate), np.isfinite(estimate))
    precision = np.zeros_like(residual_forecast.covariance)
    precision[known_block] = np.linalg.inv(residual_forecast.covariance[known_block])
    return np.nan_to_num(estimate), precision * indicator.slope**2
