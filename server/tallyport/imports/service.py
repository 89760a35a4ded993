"""The life cycle of an imported file: preview, commit and deletion."""

from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import Session

from tallyport.body_limit import MAX_UPLOAD_BYTES
from tallyport.database import lock_zone
from tallyport.errors import InvalidRequestError, RequestTooLargeError
from tallyport.imports import batches
from tallyport.imports.errors import BatchDeletedError, NoValidRowsError, PreviewExpiredError
from tallyport.imports.parsing.columns import TABLE_SCHEMAS
from tallyport.imports.parsing.decoding import Encoding, decode_content, detect_encoding
from tallyport.imports.parsing.reader import read_table
from tallyport.imports.parsing.table import Table
from tallyport.imports.parsing.values import ParsedTable, parse_table
from tallyport.imports.previews import build_preview
from tallyport.imports.rejected_rows import append_rejected_rows, delete_rejected_rows
from tallyport.imports.schemas import ImportBatchResponse, ImportPreview
from tallyport.imports.stores.registry import RECORD_STORES
from tallyport.models.imports import BatchStatus, ImportBatch, ImportType, StagedTable
from tallyport.models.zones import Zone

MAX_FILE_NAME_LENGTH = 255
TABLE_ADAPTER = TypeAdapter(Table)


def preview_import(
    session: Session,
    *,
    zone: Zone,
    import_type: ImportType,
    file_name: str,
    content: bytes,
    encoding: Encoding | None,
    created_by: str,
    now: datetime,
) -> ImportPreview:
    _check_upload(file_name, content)
    encoding = encoding or detect_encoding(content)
    table = read_table(decode_content(content, encoding), import_type)
    batch = ImportBatch(
        zone_id=zone.id,
        type=import_type,
        status=BatchStatus.PREVIEWED,
        file_name=file_name,
        created_by=created_by,
        created_at=now,
        notation_json=table.notation.model_dump_json(),
    )
    parsed = _validate_table(session, zone=zone, batch=batch, table=table)
    batches.delete_expired_previews(session, now=now)
    session.add(batch)
    session.flush()
    session.add(StagedTable(batch_id=batch.id, table_json=TABLE_ADAPTER.dump_json(table)))
    return build_preview(session, zone=zone, batch=batch, parsed=parsed, encoding=encoding)


def commit_import_batch(
    session: Session, *, zone: Zone, batch_id: UUID, now: datetime
) -> ImportBatchResponse:
    lock_zone(session, zone_id=zone.id)
    batch = batches.get_import_batch(session, zone_id=zone.id, batch_id=batch_id, for_update=True)
    if batch.status is BatchStatus.DELETED:
        raise BatchDeletedError(f"The batch with id={batch_id} has been deleted")
    if batch.status is BatchStatus.PREVIEWED:
        _commit_preview(session, zone=zone, batch=batch, now=now)
    return ImportBatchResponse.from_batch(batch, zone)


def delete_import_batch(session: Session, *, zone: Zone, batch_id: UUID) -> None:
    lock_zone(session, zone_id=zone.id)
    batch = batches.get_import_batch(session, zone_id=zone.id, batch_id=batch_id, for_update=True)
    if batch.status is BatchStatus.PREVIEWED:
        batches.delete_preview(session, batch=batch)
    elif batch.status is BatchStatus.COMMITTED:
        RECORD_STORES[batch.type].delete_rows(session, batch=batch)
        delete_rejected_rows(session, batch=batch)
        batch.status = BatchStatus.DELETED


def _check_upload(file_name: str, content: bytes) -> None:
    if len(content) > MAX_UPLOAD_BYTES:
        raise RequestTooLargeError(
            f"The file exceeds the limit of 10 MB ({MAX_UPLOAD_BYTES} bytes)"
        )
    if len(file_name) > MAX_FILE_NAME_LENGTH or "\x00" in file_name:
        raise InvalidRequestError(
            f"The file name contains NUL or exceeds {MAX_FILE_NAME_LENGTH} characters"
        )


def _commit_preview(session: Session, *, zone: Zone, batch: ImportBatch, now: datetime) -> None:
    if now >= batch.created_at + batches.PREVIEW_LIFETIME:
        raise PreviewExpiredError(f"The preview with id={batch.id} has expired")
    staged_table = session.get_one(StagedTable, batch.id)
    table = TABLE_ADAPTER.validate_json(staged_table.table_json)
    # The zone's records, currency and time zone may have changed since the preview.
    parsed = _validate_table(session, zone=zone, batch=batch, table=table)
    if not parsed.valid_row_count:
        raise NoValidRowsError(f"The batch with id={batch.id} has no valid row")
    RECORD_STORES[batch.type].insert_rows(session, batch=batch, parsed=parsed)
    session.delete(staged_table)
    batch.status = BatchStatus.COMMITTED
    batch.committed_at = now


def _validate_table(
    session: Session, *, zone: Zone, batch: ImportBatch, table: Table
) -> ParsedTable:
    """Validate `table`, and replace the counts, dates and rejected rows of `batch`."""
    parsed = parse_table(
        table, TABLE_SCHEMAS[batch.type], time_zone=zone.time_zone, currency=zone.currency
    )
    RECORD_STORES[batch.type].reject_duplicates(session, batch=batch, parsed=parsed)

    batch.rows_ok = batch.rows_rejected = 0
    batch.start_date = batch.end_date = None
    batches.count_valid_rows(batch, parsed)
    delete_rejected_rows(session, batch=batch)
    append_rejected_rows(session, batch=batch, parsed=parsed, indexes=sorted(parsed.rejections))
    return parsed
