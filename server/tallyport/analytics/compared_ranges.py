"""The period-to-date rule: which dates of two periods a change compares."""

from datetime import date
from typing import NamedTuple

from tallyport.analytics.periods import (
    ONE_DAY,
    DateRange,
    Period,
    PeriodType,
    count_months_between,
)


class ComparedRanges(NamedTuple):
    current: DateRange
    earlier: DateRange


def list_compared_ranges(
    current: DateRange, earlier: DateRange, *, today: date, newest_data_date: date
) -> list[ComparedRanges]:
    """Return the like-for-like parts of two periods, in order of preference.

    An ended period is compared whole. A running one is cut at yesterday or `newest_data_date`,
    whichever is earlier: to equal numbers of days, or else to equal numbers of whole months, since
    a monthly total cannot be split into days. The list is empty if no day is complete.
    """
    if current.end_date < today:
        return [ComparedRanges(current, earlier)]
    elapsed = DateRange(current.start_date, min(today - ONE_DAY, newest_data_date))
    day_count = min(elapsed.day_count, earlier.day_count)
    month_count = _count_leading_months(elapsed)
    candidates = []
    if day_count > 0:
        candidates.append(
            ComparedRanges(_take_days(current, day_count), _take_days(earlier, day_count))
        )
    if 0 < month_count <= _count_leading_months(earlier):
        candidates.append(
            ComparedRanges(_take_months(current, month_count), _take_months(earlier, month_count))
        )
    return candidates


def _count_leading_months(date_range: DateRange) -> int:
    """Return the number of whole calendar months that `date_range` starts with."""
    if date_range.start_date.day != 1:
        return 0
    return count_months_between(date_range.start_date, date_range.end_date + ONE_DAY)


def _take_days(date_range: DateRange, day_count: int) -> DateRange:
    return Period(PeriodType.DAY, date_range.start_date, day_count).date_range


def _take_months(date_range: DateRange, month_count: int) -> DateRange:
    return Period(PeriodType.MONTH, date_range.start_date, month_count).date_range
