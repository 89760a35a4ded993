"""Stores the rows of a macro file as monthly records."""

from sqlmodel import Session, col, delete, select

from tallyport.bulk_copy import copy_rows
from tallyport.imports.parsing.columns import METRIC_COLUMNS, Column
from tallyport.imports.parsing.dates import get_first_day
from tallyport.imports.parsing.duplicates import reject_repeated_months
from tallyport.imports.parsing.rejections import Cause
from tallyport.imports.parsing.table import ParsedTable
from tallyport.imports.stores.conflicts import reject_conflicting_rows
from tallyport.models.imports import ImportBatch
from tallyport.models.records import MonthlyRecord

KEY_COLUMNS = (Column.MONTH, Column.SCOPE, Column.DIRECTION)
STORED_COLUMNS = (*KEY_COLUMNS, *METRIC_COLUMNS)


def reject_duplicates(session: Session, *, batch: ImportBatch, parsed: ParsedTable) -> None:
    reject_repeated_months(parsed, *KEY_COLUMNS)
    records = session.exec(select(MonthlyRecord).where(MonthlyRecord.zone_id == batch.zone_id))
    batch_ids = {(row.month, row.scope, row.direction): row.batch_id for row in records}
    conflicts = {
        index: batch_id
        for index, month, scope, direction in parsed.iterate_valid_rows(*KEY_COLUMNS)
        if (batch_id := batch_ids.get((get_first_day(month), scope, direction)))
    }
    reject_conflicting_rows(
        session, parsed=parsed, batch_id_by_index=conflicts, cause=Cause.DUPLICATE_MONTH
    )


def insert_rows(session: Session, *, batch: ImportBatch, parsed: ParsedTable) -> None:
    rows = parsed.iterate_valid_rows(*STORED_COLUMNS)
    copy_rows(
        session,
        table=MonthlyRecord,
        columns=["zone_id", "batch_id", *(column.field_name for column in STORED_COLUMNS)],
        rows=(
            (batch.zone_id, batch.id, get_first_day(month), *values) for _, month, *values in rows
        ),
    )


def delete_rows(session: Session, *, batch: ImportBatch) -> None:
    session.exec(delete(MonthlyRecord).where(col(MonthlyRecord.batch_id) == batch.id))
