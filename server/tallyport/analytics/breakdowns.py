"""Reads the totals of trade records by category and by age band, largest first."""

from collections import defaultdict
from decimal import Decimal
from typing import NamedTuple

from sqlmodel import Session, select

from tallyport.analytics.periods import DateRange
from tallyport.analytics.selection import Selection, match_date_range
from tallyport.analytics.series import split_by_month
from tallyport.enums import AgeBand
from tallyport.models.aggregates import (
    AgeBandAggregate,
    Aggregate,
    CategoryAgeBandAggregate,
    CategoryAggregate,
    MonthlyAgeBandAggregate,
    MonthlyCategoryAgeBandAggregate,
    MonthlyCategoryAggregate,
)


class _Breakdown(NamedTuple):
    column_name: str
    daily_table: type[Aggregate]
    monthly_table: type[Aggregate]


BY_CATEGORY = _Breakdown("category", CategoryAggregate, MonthlyCategoryAggregate)
BY_AGE_BAND = _Breakdown("buyer_age_band", AgeBandAggregate, MonthlyAgeBandAggregate)
BY_AGE_BAND_OF_CATEGORY = _Breakdown(
    "buyer_age_band", CategoryAgeBandAggregate, MonthlyCategoryAgeBandAggregate
)


def read_category_totals(
    session: Session, *, selection: Selection, date_range: DateRange
) -> dict[str, Decimal]:
    return _read_breakdown(
        session, breakdown=BY_CATEGORY, selection=selection, date_range=date_range
    )


def read_age_band_totals(
    session: Session, *, selection: Selection, date_range: DateRange
) -> dict[AgeBand, Decimal]:
    breakdown = BY_AGE_BAND if selection.category is None else BY_AGE_BAND_OF_CATEGORY
    totals = _read_breakdown(
        session, breakdown=breakdown, selection=selection, date_range=date_range
    )
    return {AgeBand(key): value for key, value in totals.items()}


def _read_breakdown(
    session: Session, *, breakdown: _Breakdown, selection: Selection, date_range: DateRange
) -> dict[str, Decimal]:
    """Sum the whole months of `date_range` from the monthly table, and the rest from the daily."""
    parts = split_by_month(date_range)
    months = [part.date_range for part in parts if part.is_whole_month]
    scans = [(breakdown.daily_table, part.date_range) for part in parts if not part.is_whole_month]
    if months:
        whole_months = DateRange(months[0].start_date, months[-1].end_date)
        scans.append((breakdown.monthly_table, whole_months))
    totals: dict[str, Decimal] = defaultdict(Decimal)
    for table, scanned_range in scans:
        key_column = getattr(table, breakdown.column_name)
        statement = (
            select(key_column, selection.sum_metric(table))
            .where(selection.match_aggregates(table), match_date_range(table, scanned_range))
            .group_by(key_column)
        )
        for key, value in session.exec(statement):
            totals[key] += value
    return dict(sorted(totals.items(), key=lambda item: (-item[1], item[0])))
