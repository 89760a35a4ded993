"""Checksums of a period's data, which show whether it has changed since a report was generated."""

from collections.abc import Collection
from datetime import date
from decimal import Decimal

from sqlalchemy import ColumnElement, Select, Text
from sqlmodel import Session, SQLModel, col, func, select, union_all

from tallyport.analytics.periods import DateRange, Period
from tallyport.analytics.selection import Selection, match_date_range
from tallyport.models.aggregates import (
    DailyAggregate,
    MonthlyAgeBandAggregate,
    MonthlyCategoryAggregate,
)
from tallyport.models.records import MonthlyRecord
from tallyport.models.zones import Zone

# Without these, deleting a batch and importing it again restores the checksum.
IGNORED_COLUMNS = {"zone_id", "batch_id", "updated_at"}


def read_data_checksums(
    session: Session, *, zone: Zone, periods: Collection[Period]
) -> dict[Period, str]:
    """Return the sum of the hashes of each period's counted aggregates and monthly records."""
    if not periods:
        return {}
    bounds = DateRange(
        min(period.start_date for period in periods), max(period.end_date for period in periods)
    )
    statement = union_all(*_select_hashes(Selection(zone), bounds))
    rows = session.connection().execute(statement).all()
    checksums = {}
    for period in periods:
        start_date, end_date = period.date_range
        checksums[period] = str(sum(value for day, value in rows if start_date <= day <= end_date))
    return checksums


def _select_hashes(selection: Selection, bounds: DateRange) -> list[Select[date, Decimal]]:
    """Cover what a report shows: goods value by day, monthly records, and monthly breakdowns."""
    day, month = col(DailyAggregate.local_date), col(MonthlyRecord.month)
    return [
        select(day, _hash_columns(day, selection.sum_metric(DailyAggregate)))
        .where(selection.match_sources(DailyAggregate), match_date_range(DailyAggregate, bounds))
        .group_by(day),
        select(month, _sum_row_hashes(MonthlyRecord))
        .where(selection.match_monthly_records(), month.between(*bounds))
        .group_by(month),
        *(
            select(col(table.local_date), _sum_row_hashes(table))
            .where(selection.match_sources(table), match_date_range(table, bounds))
            .group_by(col(table.local_date))
            for table in (MonthlyCategoryAggregate, MonthlyAgeBandAggregate)
        ),
    ]


def _sum_row_hashes(table: type[SQLModel]) -> ColumnElement[Decimal]:
    columns = [getattr(table, name) for name in table.model_fields if name not in IGNORED_COLUMNS]
    return func.sum(_hash_columns(*columns))


def _hash_columns(*columns: object) -> ColumnElement[Decimal]:
    return func.hashtextextended(func.row(*columns).cast(Text), 0)
