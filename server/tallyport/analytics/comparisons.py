"""Reads the totals of periods with their period-on-period and year-on-year changes."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from functools import lru_cache
from typing import NamedTuple

from sqlmodel import Session

from tallyport.analytics.arithmetic import compute_change_percent
from tallyport.analytics.compared_ranges import ComparedRanges, list_compared_ranges
from tallyport.analytics.coverage import get_data_range
from tallyport.analytics.periods import CALENDAR_CACHE_SIZE, MIN_DATE, DateRange, Period
from tallyport.analytics.selection import Selection
from tallyport.analytics.series import Total
from tallyport.analytics.totals import read_totals


class Comparison(NamedTuple):
    current_range: DateRange
    earlier_range: DateRange
    current: Total
    earlier: Total

    @property
    def change_percent(self) -> Decimal | None:
        return compute_change_percent(self.current.value, self.earlier.value)


class PeriodFigures(NamedTuple):
    """A comparison is None until the period has a complete day to compare."""

    period: Period
    total: Total
    previous: Comparison | None
    year_earlier: Comparison | None


class _PeriodRanges(NamedTuple):
    """The ranges whose totals make up one `PeriodFigures`."""

    whole: DateRange
    previous: list[ComparedRanges]
    year_earlier: list[ComparedRanges]
    all_ranges: set[DateRange]


def read_period_figures(
    session: Session,
    *,
    selection: Selection,
    periods: Sequence[Period],
    today: date,
    data_range: DateRange | None = None,
) -> list[PeriodFigures]:
    """Return the figures of each of `periods`, in the same order.

    A caller that has already read the `data_range` of `selection` passes it to save a query.
    """
    has_running_period = not all(period.has_ended(today) for period in periods)
    if has_running_period and (data_range is None or data_range.end_date > today):
        # A future-dated record does not show that the days before today have been reported.
        data_range = get_data_range(session, selection=selection, max_date=today)
    newest_data_date = data_range.end_date if data_range else MIN_DATE
    period_ranges = [_get_period_ranges(period, today, newest_data_date) for period in periods]
    totals = read_totals(
        session,
        selection=selection,
        ranges=[date_range for ranges in period_ranges for date_range in ranges.all_ranges],
    )
    return [
        PeriodFigures(
            period,
            totals[ranges.whole],
            _select_comparison(ranges.previous, totals),
            _select_comparison(ranges.year_earlier, totals),
        )
        for period, ranges in zip(periods, period_ranges, strict=True)
    ]


@lru_cache(CALENDAR_CACHE_SIZE)
def _get_period_ranges(period: Period, today: date, newest_data_date: date) -> _PeriodRanges:
    whole = period.date_range
    previous, year_earlier = (
        list_compared_ranges(
            whole, earlier.date_range, today=today, newest_data_date=newest_data_date
        )
        for earlier in (period.get_previous(), period.get_year_earlier())
    )
    return _PeriodRanges(whole, previous, year_earlier, {whole}.union(*previous, *year_earlier))


def _select_comparison(
    candidates: list[ComparedRanges], totals: dict[DateRange, Total]
) -> Comparison | None:
    """Return the first candidate that splits no monthly total, or else the last one."""
    comparison = None
    for current_range, earlier_range in candidates:
        current, earlier = totals[current_range], totals[earlier_range]
        comparison = Comparison(current_range, earlier_range, current, earlier)
        if not (current.splits_monthly_total or earlier.splits_monthly_total):
            break
    return comparison
