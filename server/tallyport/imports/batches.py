"""Reads import batches, updates their counts, and removes previews."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, func, select

from tallyport.errors import NotFoundError
from tallyport.imports.parsing.table import ParsedTable
from tallyport.imports.rejected_rows import delete_rejected_rows
from tallyport.imports.schemas import ImportBatchResponse
from tallyport.models.imports import BatchStatus, ImportBatch
from tallyport.models.zones import Zone
from tallyport.schemas import Page, PageParameters

PREVIEW_LIFETIME = timedelta(hours=1)


def get_import_batch(
    session: Session, *, zone_id: UUID, batch_id: UUID, for_update: bool = False
) -> ImportBatch:
    batch = session.get(ImportBatch, batch_id, with_for_update=for_update, populate_existing=True)
    if batch is None or batch.zone_id != zone_id:
        raise NotFoundError(f"The zone has no import batch with id={batch_id}")
    return batch


def list_import_batches(
    session: Session, *, zone: Zone, page: PageParameters
) -> Page[ImportBatchResponse]:
    conditions = (ImportBatch.zone_id == zone.id, ImportBatch.status != BatchStatus.PREVIEWED)
    total_count = session.exec(select(func.count()).where(*conditions)).one()
    batches = session.exec(
        select(ImportBatch)
        .where(*conditions)
        .order_by(col(ImportBatch.created_at).desc(), col(ImportBatch.id))
        .offset(page.offset)
        .limit(page.limit)
    )
    items = [ImportBatchResponse.from_batch(batch, zone) for batch in batches]
    return Page[ImportBatchResponse].from_items(items, total_count=total_count, page=page)


def read_zone_revision(session: Session, *, zone_id: UUID) -> int:
    """Return the count of rows ever inserted plus rows ever deleted, which every change raises."""
    row_count = func.sum(ImportBatch.rows_ok)
    inserted_count, deleted_count = session.exec(
        select(
            row_count.filter(col(ImportBatch.status) != BatchStatus.PREVIEWED),
            row_count.filter(col(ImportBatch.status) == BatchStatus.DELETED),
        ).where(ImportBatch.zone_id == zone_id)
    ).one()
    return (inserted_count or 0) + (deleted_count or 0)


def update_batch_summary(batch: ImportBatch, parsed: ParsedTable) -> None:
    """Add the valid rows of `parsed` to the row count and the date range of `batch`."""
    dates = [*parsed.count_rows_by_date(), *filter(None, (batch.start_date, batch.end_date))]
    batch.rows_ok += parsed.valid_row_count
    batch.start_date = min(dates, default=None)
    batch.end_date = max(dates, default=None)


def delete_preview(session: Session, *, batch: ImportBatch) -> None:
    delete_rejected_rows(session, batch=batch)
    session.delete(batch)


def delete_expired_previews(session: Session, *, now: datetime) -> None:
    """Remove the expired previews of every zone, except those that another request has locked."""
    expired_batches = session.exec(
        select(ImportBatch)
        .where(
            ImportBatch.status == BatchStatus.PREVIEWED,
            ImportBatch.created_at <= now - PREVIEW_LIFETIME,
        )
        .with_for_update(skip_locked=True)
    ).all()
    for batch in expired_batches:
        delete_preview(session, batch=batch)
