"""Errors that refuse a whole file or batch. The fault of a single row is a `Rejection`."""

from http import HTTPStatus

from tallyport.errors import ApiError, InvalidRequestError


class BinaryFileError(InvalidRequestError):
    code = "binary_file"


class WrongEncodingError(InvalidRequestError):
    code = "wrong_encoding"


class EmptyFileError(InvalidRequestError):
    code = "empty_file"


class MalformedCsvError(InvalidRequestError):
    code = "malformed_csv"


class TooManyRowsError(InvalidRequestError):
    code = "too_many_rows"


class TooManyCellsError(InvalidRequestError):
    code = "too_many_cells"


class MissingColumnsError(InvalidRequestError):
    code = "missing_columns"


class DuplicateColumnError(InvalidRequestError):
    code = "duplicate_column"


class UnsupportedUnitError(InvalidRequestError):
    code = "unsupported_unit"


class TimeZoneInHeaderError(InvalidRequestError):
    code = "time_zone_in_header"


class NoValidRowsError(InvalidRequestError):
    code = "no_valid_rows"


class PreviewExpiredError(ApiError):
    status_code = HTTPStatus.GONE
    code = "preview_expired"


class BatchDeletedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "batch_deleted"
