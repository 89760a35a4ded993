"""Recomputes the aggregate tables from the trade records."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Date, DateTime, any_, cast, func, literal, select
from sqlmodel import Session, col, delete, insert

from tallyport.analytics.periods import Period, PeriodType
from tallyport.enums import Metric
from tallyport.models.aggregates import (
    UNKNOWN_HOUR,
    AgeBandAggregate,
    Aggregate,
    CategoryAgeBandAggregate,
    CategoryAggregate,
    DailyAggregate,
    HourlyAggregate,
    MonthlyAgeBandAggregate,
    MonthlyAggregate,
    MonthlyCategoryAgeBandAggregate,
    MonthlyCategoryAggregate,
)
from tallyport.models.records import TradeRecord

# With the default of 4MB, PostgreSQL groups a large batch by sorting it on disk.
ROLLUP_WORK_MEMORY = "64MB"

DatedTable = type[Aggregate] | type[TradeRecord]


@dataclass(frozen=True)
class Rollup:
    """Fills `output_table` by grouping `input_table` on the primary key of `output_table`."""

    input_table: DatedTable
    output_table: type[Aggregate]
    expressions: dict[str, ColumnElement[Any]] = field(default_factory=dict)
    """The output columns that are neither a metric nor a copy of an input column."""


# In dependency order. Only the first two scan the trade records.
DAY_ROLLUPS = (
    Rollup(
        TradeRecord,
        HourlyAggregate,
        {
            "local_hour": func.coalesce(TradeRecord.local_hour, UNKNOWN_HOUR),
            "newest_record_at": func.max(TradeRecord.occurred_at),
        },
    ),
    Rollup(TradeRecord, CategoryAgeBandAggregate),
    Rollup(CategoryAgeBandAggregate, CategoryAggregate),
    Rollup(CategoryAgeBandAggregate, AgeBandAggregate),
    Rollup(AgeBandAggregate, DailyAggregate),
)
MONTH_ROLLUPS = (
    Rollup(
        CategoryAgeBandAggregate,
        MonthlyCategoryAgeBandAggregate,
        {
            "local_date": func.date_trunc(
                "month", cast(CategoryAgeBandAggregate.local_date, DateTime)
            )
        },
    ),
    Rollup(MonthlyCategoryAgeBandAggregate, MonthlyCategoryAggregate),
    Rollup(MonthlyCategoryAgeBandAggregate, MonthlyAgeBandAggregate),
    Rollup(MonthlyAgeBandAggregate, MonthlyAggregate),
)


def refresh_aggregates(session: Session, *, zone_id: UUID, dates: Collection[date]) -> None:
    """Recompute every aggregate of the zone-local `dates`. The caller holds the zone lock."""
    session.connection().exec_driver_sql(f"SET LOCAL work_mem = '{ROLLUP_WORK_MEMORY}'")
    for rollup in DAY_ROLLUPS:
        _run_rollup(session, rollup=rollup, zone_id=zone_id, dates=dates)
    months = {Period.from_date(PeriodType.MONTH, day) for day in dates}
    month_dates = [day for month in months for day in month.date_range.list_dates()]
    for rollup in MONTH_ROLLUPS:
        _run_rollup(session, rollup=rollup, zone_id=zone_id, dates=month_dates)


def _run_rollup(
    session: Session, *, rollup: Rollup, zone_id: UUID, dates: Collection[date]
) -> None:
    input_table, output_table = rollup.input_table, rollup.output_table
    statement = insert(output_table)
    key_names = [column.name for column in statement.table.primary_key]
    keys = {name: getattr(input_table, name) for name in key_names}
    sums = {
        metric.column_name: func.sum(getattr(input_table, metric.column_name)) for metric in Metric
    }
    columns = keys | sums | rollup.expressions
    grouped_rows = (
        select(*columns.values())
        .where(_match_dates(input_table, zone_id, dates))
        .group_by(*(columns[name] for name in key_names))
    )
    session.exec(
        delete(output_table).where(_match_dates(output_table, zone_id, dates)),
        execution_options={"synchronize_session": False},
    )
    session.exec(statement.from_select(list(columns), grouped_rows))


def _match_dates(table: DatedTable, zone_id: UUID, dates: Collection[date]) -> ColumnElement[bool]:
    date_array = literal(sorted(dates), ARRAY(Date))
    return (col(table.zone_id) == zone_id) & (col(table.local_date) == any_(date_array))
