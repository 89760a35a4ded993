"""Keeps the aggregate tables equal to the sums of the trade records.

The sums of a batch are added or subtracted, so the cost depends on the batch and not on the zone.
NUMERIC arithmetic is exact, so no error accumulates. The caller holds the zone lock.
"""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Date, any_, literal
from sqlmodel import Session, col, delete, select, update

from tallyport.analytics.rollups import RECORD_HOUR, ROLLUPS, build_rollup_statement
from tallyport.database import apply_batch_settings
from tallyport.models.aggregates import Aggregate, HourlyAggregate
from tallyport.models.records import TradeRecord


def aggregate_records(session: Session, *, batch_id: UUID, first_position: int = 0) -> None:
    """Add the batch's newly inserted records, from `first_position` on, to every aggregate."""
    _run_rollups(session, batch_id=batch_id, first_position=first_position, sign=1)


def delete_records(session: Session, *, zone_id: UUID, batch_id: UUID) -> None:
    """Delete the batch's records, and subtract them from every aggregate."""
    dates = _run_rollups(session, batch_id=batch_id, first_position=0, sign=-1)
    session.connection().execute(delete(TradeRecord).where(col(TradeRecord.batch_id) == batch_id))
    _delete_empty_aggregates(session, zone_id=zone_id, dates=dates)
    _refresh_newest_record_times(session, zone_id=zone_id, dates=dates)


def _run_rollups(session: Session, *, batch_id: UUID, first_position: int, sign: int) -> set[date]:
    """Return the dates of the records that were added or subtracted."""
    apply_batch_settings(session)
    parameters = {"batch_id": batch_id, "first_position": first_position, "sign": sign}
    return set(session.connection().scalars(build_rollup_statement(), parameters))


def _delete_empty_aggregates(session: Session, *, zone_id: UUID, dates: set[date]) -> None:
    """Remove the rows without records, which would otherwise be read as sums of zero."""
    months = {day.replace(day=1) for day in dates}
    for rollup in ROLLUPS:
        table = rollup.output_table
        is_affected = _match_dates(table, zone_id, months if rollup.is_monthly else dates)
        session.connection().execute(delete(table).where(is_affected, col(table.record_count) == 0))


def _refresh_newest_record_times(session: Session, *, zone_id: UUID, dates: set[date]) -> None:
    """Look up each hour's newest remaining record: unlike a sum, a maximum cannot be subtracted."""
    stored_time = col(HourlyAggregate.newest_record_at)
    newest_time = (
        select(TradeRecord.occurred_at)
        .where(
            TradeRecord.zone_id == HourlyAggregate.zone_id,
            TradeRecord.local_date == HourlyAggregate.local_date,
            TradeRecord.occurred_at <= stored_time,
            TradeRecord.direction == HourlyAggregate.direction,
            TradeRecord.source == HourlyAggregate.source,
            HourlyAggregate.local_hour == RECORD_HOUR,
        )
        .order_by(col(TradeRecord.occurred_at).desc())
        .limit(1)
        .scalar_subquery()
    )
    session.connection().execute(
        update(HourlyAggregate)
        .where(_match_dates(HourlyAggregate, zone_id, dates), stored_time != newest_time)
        .values(newest_record_at=newest_time)
    )


def _match_dates(
    table: type[Aggregate], zone_id: UUID, dates: Collection[date]
) -> ColumnElement[bool]:
    date_array = literal(sorted(dates), ARRAY(Date))
    return (col(table.zone_id) == zone_id) & (col(table.local_date) == any_(date_array))
