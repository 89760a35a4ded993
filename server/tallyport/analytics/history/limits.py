"""The ranges and granularities that History accepts."""

from tallyport.analytics.history.errors import (
    RangeReversedError,
    RangeTooLongError,
    ScopeIsMonthlyError,
)
from tallyport.analytics.history.schemas import Granularity, HistoryQuery
from tallyport.analytics.periods import DateRange, Period, PeriodType
from tallyport.enums import Scope

MAX_BUCKET_COUNTS = {Granularity.DAY: 366, Granularity.MONTH: 120, Granularity.YEAR: 20}


def list_granularities(scope: Scope) -> list[Granularity]:
    return [Granularity.MONTH, Granularity.YEAR] if scope == Scope.MACRO else list(Granularity)


def parse_requested_period(query: HistoryQuery) -> Period:
    """Return the buckets that `query` covers, or raise if it exceeds a limit."""
    if query.granularity not in list_granularities(query.scope):
        raise ScopeIsMonthlyError(f"scope={query.scope} has no granularity={query.granularity}")
    if query.start_date > query.end_date:
        raise RangeReversedError(f"startDate={query.start_date} is after endDate={query.end_date}")
    period = Period.from_range(
        PeriodType(query.granularity), DateRange(query.start_date, query.end_date)
    )
    max_bucket_count = MAX_BUCKET_COUNTS[query.granularity]
    if period.length > max_bucket_count:
        raise RangeTooLongError(
            f"granularity={query.granularity} allows {max_bucket_count} buckets, "
            f"but the range has {period.length}",
            {"bucketCount": period.length, "maxBucketCount": max_bucket_count},
        )
    return period
