from http import HTTPStatus

from tallyport.errors import ApiError


class MemberExistsError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "member_exists"


class InvitationNotPendingError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "invitation_not_pending"


class LastStewardError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "last_steward"
