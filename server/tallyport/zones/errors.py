from http import HTTPStatus

from tallyport.errors import ApiError


class ZoneHasDataError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "zone_has_data"
