"""Adds the records of a connected system, with the validation and storage of a trade file."""

from dataclasses import replace
from datetime import datetime

from sqlmodel import Session, select

from tallyport.database import lock_zone
from tallyport.enums import AgeBand, Source
from tallyport.imports.batches import update_batch_summary
from tallyport.imports.parsing.columns import TABLE_SCHEMAS, Column
from tallyport.imports.parsing.grid import MAX_ROW_COUNT
from tallyport.imports.parsing.rejections import Cause, Rejection
from tallyport.imports.parsing.table import ParsedTable, Table
from tallyport.imports.parsing.values import parse_table
from tallyport.imports.rejected_rows import append_rejected_rows
from tallyport.imports.stores import trade
from tallyport.ingest.schemas import IngestRecord, IngestResult, RejectedRecord
from tallyport.models.imports import BatchStatus, ImportBatch, ImportType, IngestKey
from tallyport.models.zones import Zone


def ingest_records(
    session: Session, *, ingest_key: IngestKey, records: list[IngestRecord], now: datetime
) -> IngestResult:
    lock_zone(session, zone_id=ingest_key.zone_id)
    zone = session.get_one(Zone, ingest_key.zone_id)
    ingest_key.last_used_at = now
    parsed = _parse_records(records, zone, ingest_key.source)
    batch = _get_daily_batch(session, zone=zone, ingest_key=ingest_key, now=now)
    trade.reject_duplicates(session, batch=batch, parsed=parsed)
    if parsed.valid_row_count:
        trade.insert_rows(session, batch=batch, parsed=parsed)
        update_batch_summary(batch, parsed)
    _store_rejected_records(session, batch=batch, parsed=parsed)

    has_rows = batch.rows_ok + batch.rows_rejected > 0
    if has_rows:
        session.add(batch)
    return IngestResult(
        batch_id=batch.id if has_rows else None,
        accepted_count=parsed.valid_row_count,
        rejected_count=len(parsed.rejections),
        rejected_records=[
            RejectedRecord(index=index, record_id=records[index].record_id, errors=errors)
            for index, errors in sorted(parsed.rejections.items())
        ],
    )


def _parse_records(records: list[IngestRecord], zone: Zone, source: Source) -> ParsedTable:
    """Parse `records` as trade rows in which `recordId` is required and `source` is fixed."""
    defaults = {Column.BUYER_AGE_BAND: AgeBand.UNKNOWN}
    schema = replace(TABLE_SCHEMAS[ImportType.TRADE], defaults=defaults)
    cells = {
        column: [getattr(record, column.field_name) or "" for record in records]
        for column in schema.columns
    }
    cells[Column.SOURCE] = [cell or source for cell in cells[Column.SOURCE]]
    table = Table(lines=list(range(1, len(records) + 1)), cells=cells)
    parsed = parse_table(table, schema, time_zone=zone.time_zone, currency=zone.currency)
    for index, record_source in parsed.iterate_valid_rows(Column.SOURCE):
        if record_source != source:
            parsed.reject_row(index, Rejection(cause=Cause.SOURCE_MISMATCH, column=Column.SOURCE))
    return parsed


def _get_daily_batch(
    session: Session, *, zone: Zone, ingest_key: IngestKey, now: datetime
) -> ImportBatch:
    """Return the key's batch of the zone's current day, or a new one that is not yet stored."""
    today = zone.to_local_time(now).date()
    batch = session.exec(
        select(ImportBatch).where(
            ImportBatch.zone_id == zone.id,
            ImportBatch.ingest_key_id == ingest_key.id,
            ImportBatch.ingest_date == today,
            ImportBatch.status == BatchStatus.COMMITTED,
        )
    ).first()
    return batch or ImportBatch(
        zone_id=zone.id,
        type=ImportType.TRADE,
        status=BatchStatus.COMMITTED,
        file_name=ingest_key.name,
        created_by=ingest_key.created_by,
        created_at=now,
        committed_at=now,
        ingest_key_id=ingest_key.id,
        ingest_date=today,
    )


def _store_rejected_records(session: Session, *, batch: ImportBatch, parsed: ParsedTable) -> None:
    """Keep faulty records for the steward, up to a file's limit. A resent record is no fault."""
    indexes = [
        index
        for index, rejections in sorted(parsed.rejections.items())
        if rejections[0].cause is not Cause.DUPLICATE_RECORD_ID
    ]
    remaining_count = MAX_ROW_COUNT - batch.rows_rejected
    append_rejected_rows(session, batch=batch, parsed=parsed, indexes=indexes[:remaining_count])
