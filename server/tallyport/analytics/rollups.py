"""Builds the statement that adds the signed sums of a batch's records to every aggregate table."""

from datetime import date
from functools import cache
from typing import Any, NamedTuple

from sqlalchemy import CTE, ColumnElement, Date, DateTime, Integer, Select, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import class_mapper
from sqlmodel import col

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

InputTable = type[TradeRecord] | type[Aggregate]


class Rollup(NamedTuple):
    """The delta of `output_table` is the delta of `input_table`, grouped by the output's key."""

    input_table: InputTable
    output_table: type[Aggregate]
    is_monthly: bool = False


# In dependency order.
ROLLUPS = (
    Rollup(TradeRecord, HourlyAggregate),
    Rollup(TradeRecord, CategoryAgeBandAggregate),
    Rollup(CategoryAgeBandAggregate, CategoryAggregate),
    Rollup(CategoryAgeBandAggregate, AgeBandAggregate),
    Rollup(AgeBandAggregate, DailyAggregate),
    Rollup(CategoryAgeBandAggregate, MonthlyCategoryAgeBandAggregate, is_monthly=True),
    Rollup(MonthlyCategoryAgeBandAggregate, MonthlyCategoryAggregate, is_monthly=True),
    Rollup(MonthlyCategoryAgeBandAggregate, MonthlyAgeBandAggregate, is_monthly=True),
    Rollup(MonthlyAgeBandAggregate, MonthlyAggregate, is_monthly=True),
)
METRIC_COLUMN_NAMES = [metric.column_name for metric in Metric]
SUM_COLUMN_NAMES = [*METRIC_COLUMN_NAMES, "record_count"]
RECORD_HOUR = func.coalesce(TradeRecord.local_hour, UNKNOWN_HOUR)


@cache
def build_rollup_statement() -> Select[date]:
    """Return a statement that upserts every aggregate and selects the affected dates.

    Its parameters are `batch_id`, `first_position` and `sign`, which is 1 or -1.
    """
    deltas: dict[InputTable, CTE] = {TradeRecord: _select_signed_records()}
    upserts = []
    for rollup in ROLLUPS:
        delta = deltas[rollup.output_table] = _group_delta(rollup, deltas[rollup.input_table])
        upserts.append(_upsert_delta(rollup.output_table, delta))
    return select(deltas[DailyAggregate].c.local_date).distinct().add_cte(*upserts)


def _select_signed_records() -> CTE:
    sign = bindparam("sign", type_=Integer)
    return (
        select(
            *(getattr(TradeRecord, name) for name in _list_key_names(CategoryAgeBandAggregate)),
            *((getattr(TradeRecord, name) * sign).label(name) for name in METRIC_COLUMN_NAMES),
            sign.label("record_count"),
            RECORD_HOUR.label("local_hour"),
            col(TradeRecord.occurred_at).label("newest_record_at"),
        )
        .where(col(TradeRecord.batch_id) == bindparam("batch_id"))
        .where(col(TradeRecord.position) >= bindparam("first_position"))
        .cte()
    )


def _group_delta(rollup: Rollup, input_delta: CTE) -> CTE:
    keys: dict[str, ColumnElement[Any]] = {
        name: input_delta.c[name] for name in _list_key_names(rollup.output_table)
    }
    if rollup.is_monthly:
        keys["local_date"] = func.date_trunc("month", keys["local_date"].cast(DateTime)).cast(Date)
    columns = keys | {
        name: func.trim_scale(func.sum(input_delta.c[name])) for name in SUM_COLUMN_NAMES
    }
    if rollup.output_table is HourlyAggregate:
        columns["newest_record_at"] = func.max(input_delta.c.newest_record_at)
    return (
        select(*(column.label(name) for name, column in columns.items()))
        .group_by(*keys.values())
        .cte()
    )


def _upsert_delta(table: type[Aggregate], delta: CTE) -> CTE:
    """`trim_scale` keeps the decimal places of a deleted batch out of the stored sums."""
    # New rows are stored in date order, so that reading a date range touches few pages.
    rows = select(delta).order_by(delta.c.local_date)
    statement = insert(table).from_select(delta.c.keys(), rows)
    stored, added = statement.table.c, statement.excluded
    values: dict[str, ColumnElement[Any]] = {
        name: func.trim_scale(stored[name] + added[name]) for name in SUM_COLUMN_NAMES
    }
    for name in ("newest_record_at", "updated_at"):
        if name in stored:
            values[name] = func.greatest(stored[name], added[name])
    return statement.on_conflict_do_update(index_elements=_list_key_names(table), set_=values).cte()


def _list_key_names(table: type[Aggregate]) -> list[str]:
    return [column.name for column in class_mapper(table).primary_key]
