"""Rejects the rows that repeat a record of a committed batch."""

from uuid import UUID

from sqlmodel import Session, col, select

from tallyport.imports.parsing.duplicates import COLUMN_BY_DUPLICATE_CAUSE
from tallyport.imports.parsing.rejections import Cause, Rejection
from tallyport.imports.parsing.table import ParsedTable
from tallyport.models.imports import ImportBatch


def reject_conflicting_rows(
    session: Session, *, parsed: ParsedTable, batch_id_by_index: dict[int, UUID], cause: Cause
) -> None:
    batch_ids = set(batch_id_by_index.values())
    rejections = {
        batch.id: Rejection(
            cause=cause,
            column=COLUMN_BY_DUPLICATE_CAUSE[cause],
            conflicting_batch_id=batch.id,
            conflicting_file_name=batch.file_name,
        )
        for batch in session.exec(select(ImportBatch).where(col(ImportBatch.id).in_(batch_ids)))
    }
    for index, batch_id in batch_id_by_index.items():
        parsed.reject_row(index, rejections[batch_id])


def clear_duplicate_rejections(parsed: ParsedTable) -> None:
    """Make the duplicates valid again. Only valid rows are checked, so they have no other fault."""
    for index, rejections in list(parsed.rejections.items()):
        if rejections[0].cause in COLUMN_BY_DUPLICATE_CAUSE:
            del parsed.rejections[index]
            parsed.validity_mask[index] = True
