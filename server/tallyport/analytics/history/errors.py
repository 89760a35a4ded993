from tallyport.errors import InvalidRequestError


class RangeReversedError(InvalidRequestError):
    code = "range_reversed"


class RangeTooLongError(InvalidRequestError):
    code = "range_too_long"


class ScopeIsMonthlyError(InvalidRequestError):
    code = "scope_is_monthly"
