"""Reads the groups of a period. Analysis and Reports both read through it."""

from dataclasses import replace
from datetime import date
from decimal import Decimal
from functools import cache

from sqlmodel import Session

from tallyport.analytics.analysis.groups import Change, Group
from tallyport.analytics.analysis.schemas import Dimension
from tallyport.analytics.breakdowns import read_age_band_totals, read_category_totals
from tallyport.analytics.comparisons import Comparison, PeriodFigures, read_period_figures
from tallyport.analytics.coverage import has_monthly_records, list_record_dates
from tallyport.analytics.periods import DateRange, Period, PeriodType, list_periods
from tallyport.analytics.selection import Selection


def read_groups(
    session: Session, *, selection: Selection, figures: PeriodFigures, dimension: Dimension
) -> list[Group]:
    """Return the categories or age bands in the ranges of `figures`, largest first.

    They are sums of trade records alone. A group without records counts as 0 in a range that has
    any, and a group that had records only a year earlier has the value None.
    """
    read_totals = read_age_band_totals if dimension == Dimension.AGE_BAND else read_category_totals

    # The five ranges of an ended period are only two or three distinct ones.
    @cache
    def read_values(date_range: DateRange) -> dict[str, Decimal]:
        totals = read_totals(session, selection=selection, date_range=date_range)
        return {str(key): value for key, value in totals.items()}

    def is_reported_in_trade_records(date_range: DateRange) -> bool:
        if has_monthly_records(session, selection=selection, date_range=date_range):
            return False
        return bool(list_record_dates(session, selection=selection, date_range=date_range))

    def read_changes(comparison: Comparison | None) -> dict[str, Change]:
        if comparison is None:
            return {}
        current = read_values(comparison.current_range)
        earlier = read_values(comparison.earlier_range)
        has_records = current or is_reported_in_trade_records(comparison.current_range)
        default_value = Decimal(0) if has_records else None
        return {
            key: Change(current.get(key, default_value), earlier.get(key))
            for key in current | earlier
        }

    values = read_values(figures.period.date_range)
    previous, year_earlier = read_changes(figures.previous), read_changes(figures.year_earlier)
    groups = []
    for key in values | previous | year_earlier:
        change = previous.get(key, Change())
        value = values.get(key, change.current)
        groups.append(Group(key, value, change, year_earlier.get(key, Change())))
    return groups


def _get_bucket_type(period: Period) -> PeriodType:
    return PeriodType.DAY if period.type == PeriodType.MONTH else PeriodType.MONTH


def read_buckets(
    session: Session, *, selection: Selection, period: Period, today: date
) -> list[PeriodFigures]:
    """Return the figures of each day of a month, or each month of a quarter or year."""
    bucket_type = _get_bucket_type(period)
    return read_period_figures(
        session,
        selection=replace(selection, trade_records_only=bucket_type == PeriodType.DAY),
        periods=list_periods(bucket_type, period.date_range),
        today=today,
    )
