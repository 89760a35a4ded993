"""Errors of the forecast routes."""

from http import HTTPStatus

from tallyport.errors import ApiError


class InsufficientHistoryError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "insufficient_history"


class ForecastRunActiveError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "forecast_run_active"
