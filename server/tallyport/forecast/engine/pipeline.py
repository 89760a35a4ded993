"""Entry point of the forecast engine: its steps, in order."""

from dataclasses import replace
from datetime import date

import numpy as np
from threadpoolctl import threadpool_limits

from tallyport.enums import DropReason, EstimatorName
from tallyport.forecast.engine.adjustment import fit_adjusted_process
from tallyport.forecast.engine.arrays import list_months
from tallyport.forecast.engine.drivers import rank_drivers
from tallyport.forecast.engine.ensemble import combine_estimators
from tallyport.forecast.engine.estimators import ESTIMATORS, TrainingData
from tallyport.forecast.engine.evaluation import evaluate_holdout
from tallyport.forecast.engine.factors import estimate_factor_effect, extract_factors
from tallyport.forecast.engine.gaussian_process import NormalForecast
from tallyport.forecast.engine.indicators import apply_indicators
from tallyport.forecast.engine.panel import select_external_series
from tallyport.forecast.engine.screening import select_indicators
from tallyport.forecast.engine.transform import LogTransform, fit_log_transform
from tallyport.forecast.engine.types import (
    HORIZON_MONTHS,
    MIN_FITTED_MONTHS,
    ForecastInput,
    ForecastResult,
    PredictedPoint,
    Prediction,
)

INTERVAL_Z_SCORE = 1.2816
# Real errors have heavier tails than a normal distribution, so their central 80% is narrower.
INTERVAL_SCALE = 0.9


def compute_forecast(forecast_input: ForecastInput) -> ForecastResult:
    """Predict the months after `forecast_input.values` and measure the holdout error.

    The holdout fit repeats every step, screening included, without the last `HORIZON_MONTHS`.
    """
    values = forecast_input.values
    if len(values) < MIN_FITTED_MONTHS:
        raise ValueError(f"values has {len(values)} months; the minimum is {MIN_FITTED_MONTHS}")
    if not all(0 <= value < np.inf for value in values):
        raise ValueError("values must be finite and non-negative")

    # One thread is fastest for matrices this small, and fixes the order of summation.
    with threadpool_limits(limits=1):
        prediction = predict_months(forecast_input)
        holdout = predict_months(replace(forecast_input, values=values[:-HORIZON_MONTHS]))
    return ForecastResult(prediction, evaluate_holdout(values, holdout.points))


def predict_months(forecast_input: ForecastInput) -> Prediction:
    """Fit the model to `forecast_input` and predict the next `HORIZON_MONTHS` months."""
    values = np.array(forecast_input.values, dtype=float)
    months = list_months(forecast_input.start_month, len(values) + HORIZON_MONTHS)
    if np.ptp(values[-HORIZON_MONTHS:]) == 0:
        return _predict_constant(forecast_input, months[-HORIZON_MONTHS:])

    transform = fit_log_transform(values)
    process, calendar = fit_adjusted_process(transform.apply(values), months)

    panel, dropped_series = select_external_series(forecast_input.external_series, months)
    factors = extract_factors(panel, len(months))
    factor_effect = estimate_factor_effect(process, factors)
    indicators = select_indicators(process, calendar.regressors, panel)

    mean, estimator_names = combine_estimators(ESTIMATORS, TrainingData(process, factors.economic))
    forecast, indicator_effects = apply_indicators(
        replace(process.forecast, mean=mean + calendar.future_changes + factor_effect.log_changes),
        process.values + calendar.fitted_changes,
        months,
        indicators,
    )

    effects = [*calendar.list_significant_effects(), factor_effect, *indicator_effects]
    return Prediction(
        points=_build_points(months[-HORIZON_MONTHS:], forecast, transform),
        estimators=estimator_names,
        used_series_keys=[series.key for series in panel],
        dropped_series=dropped_series,
        drivers=rank_drivers(effects),
    )


def _predict_constant(forecast_input: ForecastInput, months: list[date]) -> Prediction:
    """Repeat the value of a history that has not changed for a year."""
    value = float(forecast_input.values[-1])
    return Prediction(
        points=[PredictedPoint(month, value, value, value) for month in months],
        estimators=[EstimatorName.CONSTANT],
        used_series_keys=[],
        dropped_series={
            series.key: DropReason.CONSTANT_HISTORY for series in forecast_input.external_series
        },
        drivers=[],
    )


def _build_points(
    months: list[date], forecast: NormalForecast, transform: LogTransform
) -> list[PredictedPoint]:
    margins = INTERVAL_Z_SCORE * INTERVAL_SCALE * forecast.standard_deviations
    mean = transform.clip_predictions(forecast.mean)
    predicted = transform.invert(mean).tolist()
    lower = transform.invert(mean - margins).tolist()
    upper = transform.invert(mean + margins).tolist()
    return [PredictedPoint(*row) for row in zip(months, predicted, lower, upper, strict=True)]
