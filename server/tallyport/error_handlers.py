"""Converts every exception to the one error response format."""

import logging
from http import HTTPStatus

import psycopg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from pydantic.config import JsonDict
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from tallyport.errors import (
    ApiError,
    DatabaseUnavailableError,
    InvalidRequestError,
    MethodNotAllowedError,
    NotFoundError,
    RequestTooLargeError,
    list_error_codes,
)
from tallyport.schemas import ApiModel

logger = logging.getLogger(__name__)

ERROR_CLASS_BY_STATUS: dict[int, type[ApiError]] = {
    HTTPStatus.NOT_FOUND: NotFoundError,
    HTTPStatus.METHOD_NOT_ALLOWED: MethodNotAllowedError,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: RequestTooLargeError,
}


def _add_error_code_enum(schema: JsonDict) -> None:
    schema["enum"] = [*list_error_codes()]


class ErrorResponse(ApiModel):
    code: str = Field(json_schema_extra=_add_error_code_enum)
    message: str
    details: dict[str, object]


def _build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, details=error.details)
    return JSONResponse(body.model_dump(mode="json"), status_code=error.status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return _build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The rejected values are omitted: they may be passwords or tokens.
        causes = {".".join(map(str, item["loc"])): item["msg"] for item in error.errors()}
        message = "; ".join(f"{field}: {cause}" for field, cause in causes.items())
        return _build_error_response(InvalidRequestError(message, {"fields": causes}))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        error_class = ERROR_CLASS_BY_STATUS.get(error.status_code, InvalidRequestError)
        return _build_error_response(error_class(error.detail))

    # COPY runs on the driver's connection, so SQLAlchemy does not wrap its errors.
    @app.exception_handler(psycopg.OperationalError)
    @app.exception_handler(OperationalError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("Database operation failed: %s", error)
        return _build_error_response(DatabaseUnavailableError("The database is unavailable"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return _build_error_response(ApiError("Internal server error"))
