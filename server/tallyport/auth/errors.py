from http import HTTPStatus

from tallyport.errors import ApiError
from tallyport.rate_limits import FailedAttemptError


class InvalidCredentialsError(FailedAttemptError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "invalid_credentials"


class InvalidCodeError(FailedAttemptError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "invalid_code"


class MembershipRemovedError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "membership_removed"


class WrongCurrentPasswordError(FailedAttemptError):
    """Not a 401, which would make the app refresh its tokens and repeat the attempt."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "wrong_current_password"


class VerificationRequiredError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "verification_required"
