"""A forecast engine whose result is known in advance."""

from tallyport.analytics.periods import Period, PeriodType
from tallyport.enums import EstimatorName
from tallyport.forecast.engine.types import (
    Driver,
    DriverDirection,
    DriverKind,
    Evaluation,
    ForecastResult,
    HoldoutPoint,
    PredictedPoint,
    Prediction,
)

PREDICTED_VALUE = 122.125


def compute_fake_forecast(forecast_input):
    """Predict `PREDICTED_VALUE` for every month, and report every series as a driver."""
    values = forecast_input.values
    first_month = Period(PeriodType.MONTH, forecast_input.start_month).shift(len(values))
    keys = [series.key for series in forecast_input.external_series]
    prediction = Prediction(
        points=[
            PredictedPoint(first_month.shift(offset).start_date, PREDICTED_VALUE, 100, 150)
            for offset in range(12)
        ],
        estimators=[EstimatorName.GAUSSIAN_PROCESS, EstimatorName.NEURAL_NETWORK],
        used_series_keys=keys,
        dropped_series={},
        drivers=[
            Driver(DriverKind.EXTERNAL_SERIES, key, 3, DriverDirection.NEGATIVE, 1) for key in keys
        ],
    )
    holdout_points = [
        HoldoutPoint(first_month.shift(offset).start_date, PREDICTED_VALUE, values[offset])
        for offset in range(-12, 0)
    ]
    return ForecastResult(prediction, Evaluation(holdout_points, 6.25, None))
