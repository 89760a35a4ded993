"""Entry point of the forecast engine."""

from tallyport.forecast.engine.types import ForecastInput, ForecastResult


def compute_forecast(forecast_input: ForecastInput) -> ForecastResult:
    """Predict the months after `forecast_input.values` and measure the holdout error."""
    raise NotImplementedError
