"""Reads and sums the hourly aggregates of one day."""

from datetime import date, datetime
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import select
from sqlmodel import Session, col

from tallyport.analytics.arithmetic import sum_values
from tallyport.analytics.series import Total
from tallyport.enums import Direction, Metric, Source
from tallyport.models.aggregates import HourlyAggregate
from tallyport.models.zones import Zone


class HourlyRow(NamedTuple):
    """The columns of `HourlyAggregate`, without the cost of an ORM object on every poll."""

    local_hour: int
    direction: Direction
    source: Source
    newest_record_at: datetime
    order_count: int
    goods_value: Decimal
    freight_kg: Decimal
    tax_paid: Decimal


class DayRows(NamedTuple):
    local_date: date
    all_rows: list[HourlyRow]
    counted_rows: list[HourlyRow]

    def filter_hours(self, *hours: int) -> list[HourlyRow]:
        return [row for row in self.counted_rows if row.local_hour in hours]


def read_day_rows(session: Session, *, zone: Zone, local_date: date) -> DayRows:
    statement = select(*(getattr(HourlyAggregate, name) for name in HourlyRow._fields)).where(
        col(HourlyAggregate.zone_id) == zone.id, col(HourlyAggregate.local_date) == local_date
    )
    rows = [HourlyRow(*row) for row in session.connection().execute(statement).all()]
    return DayRows(local_date, rows, [row for row in rows if row.source in zone.counted_sources])


def sum_rows(rows: list[HourlyRow], metric: Metric) -> Total:
    column_name = metric.column_name
    import_value, export_value = (
        sum_values(Decimal(getattr(row, column_name)) for row in rows if row.direction == direction)
        for direction in Direction
    )
    return Total.from_directions(import_value, export_value)
