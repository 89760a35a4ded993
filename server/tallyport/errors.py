"""The exception hierarchy of the API. A feature adds subclasses in its own `errors` module."""

from http import HTTPStatus
from typing import ClassVar


class ApiError(Exception):
    """An error that is returned as `{code, message, details}`.

    `message` is technical English. The app translates `code` and interpolates `details`.
    """

    status_code: ClassVar[int] = HTTPStatus.INTERNAL_SERVER_ERROR
    code: ClassVar[str] = "internal_error"

    def __init__(self, message: str, details: dict[str, object] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.details = details or {}


class UnauthenticatedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"


class MethodNotAllowedError(ApiError):
    status_code = HTTPStatus.METHOD_NOT_ALLOWED
    code = "method_not_allowed"


class RequestTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "request_too_large"


class InvalidRequestError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"


class DatabaseUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "database_unavailable"


def list_error_codes(error_class: type[ApiError] = ApiError) -> list[str]:
    """Return the sorted codes of `error_class` and all of its imported subclasses."""
    codes = {error_class.code}
    for subclass in error_class.__subclasses__():
        codes.update(list_error_codes(subclass))
    return sorted(codes)
