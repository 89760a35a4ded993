"""Stores trade and category sales rows as trade records, and keeps their aggregates current."""

from collections.abc import Iterator

from sqlmodel import Session, col, delete, select

from tallyport.analytics.aggregation import refresh_aggregates
from tallyport.bulk_copy import copy_rows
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

DERIVED_FIELD_NAMES = ("zone_id", "batch_id", "occurred_at", "local_date", "local_hour")
COPIED_COLUMNS = (
    Column.DIRECTION,
    Column.SOURCE,
    Column.CATEGORY,
    Column.BUYER_AGE_BAND,
    Column.RECORD_ID,
    *METRIC_COLUMNS,
)


def reject_duplicates(session: Session, *, batch: ImportBatch, parsed: ParsedTable) -> None:
    unify_category_spelling(session, zone_id=batch.zone_id, parsed=parsed)
    reject_stored_record_ids(session, zone_id=batch.zone_id, parsed=parsed)
    reject_stored_keys(session, zone_id=batch.zone_id, parsed=parsed)
    reject_repeated_trade_rows(parsed)


def insert_rows(session: Session, *, batch: ImportBatch, parsed: ParsedTable) -> None:
    field_names = [*DERIVED_FIELD_NAMES, *(column.field_name for column in COPIED_COLUMNS)]
    copy_rows(session, table=TradeRecord, columns=field_names, rows=_build_records(batch, parsed))
    add_categories(session, zone_id=batch.zone_id, parsed=parsed)
    refresh_aggregates(session, zone_id=batch.zone_id, dates=list(parsed.count_rows_by_date()))


def delete_rows(session: Session, *, batch: ImportBatch) -> None:
    deleted_records = (
        delete(TradeRecord)
        .where(col(TradeRecord.batch_id) == batch.id)
        .returning(col(TradeRecord.local_date))
        .cte()
    )
    dates = session.exec(select(deleted_records.c.local_date).distinct()).all()
    refresh_aggregates(session, zone_id=batch.zone_id, dates=dates)
    delete_unused_categories(session, zone_id=batch.zone_id)


def _build_records(batch: ImportBatch, parsed: ParsedTable) -> Iterator[tuple[str | None, ...]]:
    zone_id, batch_id = str(batch.zone_id), str(batch.id)
    for _, timestamp, *values in parsed.iterate_valid_rows(Column.OCCURRED_AT, *COPIED_COLUMNS):
        instant = get_instant(timestamp, parsed.time_zone)
        local_date, local_hour = get_local_date(timestamp), get_local_hour(timestamp)
        yield zone_id, batch_id, instant, local_date, local_hour, *values
