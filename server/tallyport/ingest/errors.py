from http import HTTPStatus

from tallyport.errors import ApiError


class TooManyIngestKeysError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "too_many_ingest_keys"
