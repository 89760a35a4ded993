from http import HTTPStatus

from tallyport.errors import ApiError


class KeywordTooShortError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "keyword_too_short"


class TooManySearchWordsError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "too_many_search_words"


class PolicyConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "policy_conflict"
