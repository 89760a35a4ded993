"""Checksums of a period's data, which show whether it has changed since a report was generated."""

from collections.abc import Collection
from datetime import date
from decimal import Decimal
from functools import cache

from sqlalchemy import ColumnElement, CompoundSelect, Date, Text, bindparam
from sqlmodel import Session, SQLModel, col, func, select, union_all

from tallyport.analytics.arithmetic import sum_values
from tallyport.analytics.periods import Period
from tallyport.enums import Scope
from tallyport.models.aggregates import (
    Aggregate,
    DailyAggregate,
    MonthlyAgeBandAggregate,
    MonthlyAggregate,
    MonthlyCategoryAggregate,
)
from tallyport.models.records import MonthlyRecord
from tallyport.models.zones import Zone

# Without these, deleting a batch and importing it again restores the checksum.
IGNORED_COLUMNS = {"zone_id", "batch_id"}


def read_data_checksums(
    session: Session, *, zone: Zone, periods: Collection[Period]
) -> dict[Period, str]:
    """Return the sum of the hashes of each period's counted aggregates and monthly records."""
    if not periods:
        return {}
    parameters = {
        "zone_id": zone.id,
        "sources": zone.counted_sources,
        "start_date": min(period.start_date for period in periods),
        "end_date": max(period.end_date for period in periods),
    }
    rows = session.connection().execute(_build_hash_query(), parameters).all()
    checksums = {}
    for period in periods:
        start_date, end_date = period.date_range
        hash_sums = (value for day, value in rows if start_date <= day <= end_date)
        checksums[period] = str(sum_values(hash_sums))
    return checksums


@cache
def _build_hash_query() -> CompoundSelect[date, Decimal]:
    """Cover what a report shows: all metrics by month, and goods value by day, category and age."""
    hashes: dict[type[Aggregate], ColumnElement[Decimal]] = {
        MonthlyAggregate: _hash_row(MonthlyAggregate),
        DailyAggregate: _hash_goods_value(DailyAggregate, "local_date"),
        MonthlyCategoryAggregate: _hash_goods_value(MonthlyCategoryAggregate, "category"),
        MonthlyAgeBandAggregate: _hash_goods_value(MonthlyAgeBandAggregate, "buyer_age_band"),
    }
    month = col(MonthlyRecord.month)
    bounds = bindparam("start_date", type_=Date), bindparam("end_date", type_=Date)
    return union_all(
        select(month, func.sum(_hash_row(MonthlyRecord)))
        .where(MonthlyRecord.zone_id == bindparam("zone_id"), MonthlyRecord.scope == Scope.ZONE)
        .where(month.between(*bounds))
        .group_by(month),
        *(
            select(col(table.local_date), func.sum(row_hash))
            .where(table.zone_id == bindparam("zone_id"), col(table.local_date).between(*bounds))
            .where(col(table.source).in_(bindparam("sources", expanding=True)))
            .group_by(col(table.local_date))
            for table, row_hash in hashes.items()
        ),
    )


def _hash_row(table: type[SQLModel]) -> ColumnElement[Decimal]:
    columns = [getattr(table, name) for name in table.model_fields if name not in IGNORED_COLUMNS]
    return func.hashtext(func.row(*columns).cast(Text))


def _hash_goods_value(table: type[Aggregate], key_name: str) -> ColumnElement[Decimal]:
    """Weight the goods value by the hash of its key, which is cheaper than hashing the row."""
    return col(table.goods_value) * func.hashtext(getattr(table, key_name).cast(Text))
