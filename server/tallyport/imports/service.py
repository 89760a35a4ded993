"""The life cycle of an imported file: preview, commit and deletion."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session

from tallyport.body_limit import MAX_UPLOAD_BYTES
from tallyport.database import lock_zone
from tallyport.errors import InvalidRequestError, RequestTooLargeError
from tallyport.imports import batches
from tallyport.imports.errors import BatchDeletedError, NoValidRowsError, PreviewExpiredError
from tallyport.imports.parsing.columns import TABLE_SCHEMAS
from tallyport.imports.parsing.decoding import Encoding, decode_content, detect_encoding
from tallyport.imports.parsing.reader import read_table
from tallyport.imports.parsing.table import ParsedTable
from tallyport.imports.parsing.values import parse_table
from tallyport.imports.previews import build_preview
from tallyport.imports.rejected_rows import append_rejected_rows, delete_rejected_rows
from tallyport.imports.schemas import ImportBatchResponse, ImportPreview
from tallyport.imports.staging import pop_staged_table, stage_table
from tallyport.imports.stores.conflicts import clear_duplicate_rejections
from tallyport.imports.stores.registry import RECORD_STORES
from tallyport.models.imports import BatchStatus, ImportBatch, ImportType
from tallyport.models.zones import Zone

MAX_FILE_NAME_LENGTH = 255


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
    parsed = parse_table(
        table, TABLE_SCHEMAS[import_type], time_zone=zone.time_zone, currency=zone.currency
    )
    batch = ImportBatch(
        zone_id=zone.id,
        type=import_type,
        status=BatchStatus.PREVIEWED,
        file_name=file_name,
        created_by=created_by,
        created_at=now,
        notation_json=table.notation.model_dump_json(),
    )
    batches.delete_expired_previews(session, now=now)
    session.add(batch)
    session.flush()
    _check_duplicates(session, batch=batch, parsed=parsed)
    stage_table(session, batch_id=batch.id, parsed=parsed)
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
    parsed = pop_staged_table(session, batch_id=batch.id)
    if (parsed.time_zone, parsed.currency) != (zone.time_zone, zone.currency):
        raise PreviewExpiredError("The zone's timeZone or currency has changed since the preview")
    if batch.checked_revision != batches.read_zone_revision(session, zone_id=zone.id):
        clear_duplicate_rejections(parsed)
        _check_duplicates(session, batch=batch, parsed=parsed)
    if not parsed.valid_row_count:
        raise NoValidRowsError(f"The batch with id={batch.id} has no valid row")
    RECORD_STORES[batch.type].insert_rows(session, batch=batch, parsed=parsed)
    batch.status = BatchStatus.COMMITTED
    batch.committed_at = now


def _check_duplicates(session: Session, *, batch: ImportBatch, parsed: ParsedTable) -> None:
    """Reject the current duplicates, and replace the summary and rejected rows of `batch`."""
    # The revision is read first, so that a batch committed during the check makes it outdated.
    batch.checked_revision = batches.read_zone_revision(session, zone_id=batch.zone_id)
    RECORD_STORES[batch.type].reject_duplicates(session, batch=batch, parsed=parsed)
    batch.rows_ok = batch.rows_rejected = 0
    batch.start_date = batch.end_date = None
    batches.update_batch_summary(batch, parsed)
    delete_rejected_rows(session, batch=batch)
    append_rejected_rows(session, batch=batch, parsed=parsed, indexes=sorted(parsed.rejections))
