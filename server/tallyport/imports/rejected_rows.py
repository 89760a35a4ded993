"""Stores and lists a batch's rejected rows, with their known cells as the file had them."""

from collections.abc import Sequence

from sqlmodel import Session, col, delete, func, select

from tallyport.bulk_copy import copy_rows
from tallyport.imports.parsing.table import ParsedTable
from tallyport.imports.schemas import ImportRow
from tallyport.models.imports import ImportBatch, RejectedRow
from tallyport.schemas import Page, PageParameters


def append_rejected_rows(
    session: Session, *, batch: ImportBatch, parsed: ParsedTable, indexes: Sequence[int]
) -> None:
    copy_rows(
        session,
        table=RejectedRow,
        columns=["batch_id", "position", "row_json"],
        rows=(
            (batch.id, position, _serialize_row(parsed, index))
            for position, index in enumerate(indexes, start=batch.rows_rejected)
        ),
    )
    batch.rows_rejected += len(indexes)


def delete_rejected_rows(session: Session, *, batch: ImportBatch) -> None:
    session.exec(delete(RejectedRow).where(col(RejectedRow.batch_id) == batch.id))


def read_rejected_rows(
    session: Session, *, batch: ImportBatch, offset: int = 0, limit: int | None = None
) -> list[ImportRow]:
    statement = (
        select(RejectedRow.row_json)
        .where(RejectedRow.batch_id == batch.id, RejectedRow.position >= offset)
        .order_by(col(RejectedRow.position))
        .limit(limit)
    )
    return [ImportRow.model_validate_json(row_json) for row_json in session.exec(statement)]


def list_rejected_rows(
    session: Session, *, batch: ImportBatch, page: PageParameters
) -> Page[ImportRow]:
    rows = read_rejected_rows(session, batch=batch, offset=page.offset, limit=page.limit)
    total_count = session.exec(select(func.count()).where(RejectedRow.batch_id == batch.id)).one()
    return Page[ImportRow].from_items(rows, total_count=total_count, page=page)


def _serialize_row(parsed: ParsedTable, index: int) -> str:
    row = ImportRow(
        line=parsed.table.lines[index],
        cells=parsed.table.get_row_cells(index),
        errors=parsed.rejections[index],
    )
    return row.model_dump_json(exclude_none=True)
