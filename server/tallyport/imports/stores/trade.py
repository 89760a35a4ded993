"""Stores trade and category sales rows as trade records, and keeps their aggregates current."""

from collections.abc import Iterator

from sqlmodel import Session, col, select

from tallyport.analytics.aggregation import aggregate_records, delete_records
from tallyport.bulk_copy import copy_rows
from tallyport.database import apply_batch_settings
from tallyport.imports.parsing.columns import METRIC_COLUMNS, Column
from tallyport.imports.parsing.dates import get_instant, get_local_date, get_local_hour
from tallyport.imports.parsing.duplicates import reject_repeated_trade_rows
from tallyport.imports.parsing.table import ParsedTable
from tallyport.imports.stores.categories import (
    add_categories,
    delete_unused_categories,
    unify_category_spelling,
)
from tallyport.imports.stores.trade_duplicates import reject_stored_keys, reject_stored_record_ids
from tallyport.models.imports import ImportBatch
from tallyport.models.records import TradeRecord

DERIVED_FIELD_NAMES = ("batch_id", "position", "zone_id", "occurred_at", "local_date", "local_hour")
COPIED_COLUMNS = (
    Column.DIRECTION,
    Column.SOURCE,
    Column.CATEGORY,
    Column.BUYER_AGE_BAND,
    Column.RECORD_ID,
    *METRIC_COLUMNS,
)


def reject_duplicates(session: Session, *, batch: ImportBatch, parsed: ParsedTable) -> None:
    apply_batch_settings(session)
    unify_category_spelling(session, zone_id=batch.zone_id, parsed=parsed)
    reject_stored_record_ids(session, zone_id=batch.zone_id, parsed=parsed)
    reject_stored_keys(session, zone_id=batch.zone_id, parsed=parsed)
    reject_repeated_trade_rows(parsed)


def insert_rows(session: Session, *, batch: ImportBatch, parsed: ParsedTable) -> None:
    first_position = _get_next_position(session, batch=batch)
    copy_rows(
        session,
        table=TradeRecord,
        columns=[*DERIVED_FIELD_NAMES, *(column.field_name for column in COPIED_COLUMNS)],
        rows=_build_records(batch, parsed, first_position),
    )
    add_categories(session, zone_id=batch.zone_id, parsed=parsed)
    aggregate_records(session, batch_id=batch.id, first_position=first_position)


def delete_rows(session: Session, *, batch: ImportBatch) -> None:
    delete_records(session, zone_id=batch.zone_id, batch_id=batch.id)
    delete_unused_categories(session, zone_id=batch.zone_id)


def _get_next_position(session: Session, *, batch: ImportBatch) -> int:
    """Return 0 for a file. The batch of an ingest key grows with each request."""
    statement = (
        select(TradeRecord.position + 1)
        .where(TradeRecord.batch_id == batch.id)
        .order_by(col(TradeRecord.position).desc())
        .limit(1)
    )
    return session.exec(statement).first() or 0


def _build_records(
    batch: ImportBatch, parsed: ParsedTable, first_position: int
) -> Iterator[tuple[object, ...]]:
    zone_id, batch_id = str(batch.zone_id), str(batch.id)
    rows = parsed.iterate_valid_rows(Column.OCCURRED_AT, *COPIED_COLUMNS)
    for position, (_, timestamp, *values) in enumerate(rows, start=first_position):
        instant = get_instant(timestamp, parsed.time_zone)
        local_date, local_hour = get_local_date(timestamp), get_local_hour(timestamp)
        yield batch_id, position, zone_id, instant, local_date, local_hour, *values
