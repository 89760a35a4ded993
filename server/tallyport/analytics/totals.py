"""Reads the totals of date ranges. History, Analysis, Reports and Forecast all read through it."""

from collections.abc import Collection, Iterable
from datetime import date
from decimal import Decimal

from sqlmodel import Session, col, or_, select

from tallyport.analytics.periods import DateRange
from tallyport.analytics.selection import Selection, match_date_range
from tallyport.analytics.series import Series, Total, split_by_month, sum_days, sum_subtotals
from tallyport.enums import Direction
from tallyport.models.aggregates import (
    Aggregate,
    CategoryAggregate,
    DailyAggregate,
    MonthlyAggregate,
)
from tallyport.models.records import MonthlyRecord

ValuesByDirection = dict[Direction, dict[date, Decimal | None]]


def read_totals(
    session: Session, *, selection: Selection, ranges: Iterable[DateRange]
) -> dict[DateRange, Total]:
    """Return the exact total of each range, in at most three queries.

    If `selection` uses monthly records, each replaces the trade records of its month and direction.
    """
    unique_ranges = list(dict.fromkeys(ranges))
    if not unique_ranges:
        return {}
    if selection.uses_monthly_records:
        return _read_totals_by_month(session, selection=selection, ranges=unique_ranges)
    return _read_totals_by_day(session, selection=selection, ranges=unique_ranges)


def _read_totals_by_day(
    session: Session, *, selection: Selection, ranges: list[DateRange]
) -> dict[DateRange, Total]:
    table = DailyAggregate if selection.category is None else CategoryAggregate
    days = _read_aggregates(session, selection=selection, table=table, ranges=[_get_bounds(ranges)])
    imports, exports = days[Direction.IMPORT], days[Direction.EXPORT]
    return {
        date_range: Total.from_directions(
            sum_days(imports, date_range), sum_days(exports, date_range)
        )
        for date_range in ranges
    }


def _read_totals_by_month(
    session: Session, *, selection: Selection, ranges: list[DateRange]
) -> dict[DateRange, Total]:
    parts_by_range = {date_range: split_by_month(date_range) for date_range in ranges}
    day_ranges = {
        part.date_range
        for parts in parts_by_range.values()
        for part in parts
        if not part.is_whole_month
    }
    bounds = _get_bounds(ranges)
    days = _read_aggregates(session, selection=selection, table=DailyAggregate, ranges=day_ranges)
    months = _read_aggregates(session, selection=selection, table=MonthlyAggregate, ranges=[bounds])
    records = _read_monthly_records(session, selection=selection, date_range=bounds)
    import_series, export_series = (
        Series(days[direction], months[direction], records[direction]) for direction in Direction
    )
    totals = {}
    for date_range, parts in parts_by_range.items():
        imports = import_series.sum_month_parts(parts)
        exports = export_series.sum_month_parts(parts)
        totals[date_range] = Total(imports.value, exports.value, *sum_subtotals([imports, exports]))
    return totals


def _read_aggregates(
    session: Session, *, selection: Selection, table: type[Aggregate], ranges: Collection[DateRange]
) -> ValuesByDirection:
    if not ranges:
        return {direction: {} for direction in Direction}
    rows = session.exec(
        select(
            col(table.local_date),
            selection.sum_metric(table, Direction.IMPORT),
            selection.sum_metric(table, Direction.EXPORT),
        )
        .where(selection.match_aggregates(table))
        .where(or_(*(match_date_range(table, date_range) for date_range in ranges)))
        .group_by(col(table.local_date))
    ).all()
    return {
        Direction.IMPORT: {day: import_value for day, import_value, _ in rows},
        Direction.EXPORT: {day: export_value for day, _, export_value in rows},
    }


def _read_monthly_records(
    session: Session, *, selection: Selection, date_range: DateRange
) -> ValuesByDirection:
    metric_column = getattr(MonthlyRecord, selection.metric.column_name)
    rows = session.exec(
        select(col(MonthlyRecord.direction), col(MonthlyRecord.month), metric_column).where(
            selection.match_overlapping_monthly_records(date_range)
        )
    )
    values: ValuesByDirection = {direction: {} for direction in Direction}
    for direction, month, value in rows:
        values[direction][month] = None if value is None else Decimal(value)
    return values


def _get_bounds(ranges: list[DateRange]) -> DateRange:
    start_dates, end_dates = zip(*ranges, strict=True)
    return DateRange(min(start_dates), max(end_dates))
