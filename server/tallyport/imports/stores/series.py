"""Stores the rows of an external series file as points."""

from decimal import Decimal

from sqlmodel import Session, select

from tallyport.external_series.storage import PointRow, delete_batch_points, store_batch_points
from tallyport.imports.parsing.columns import Column
from tallyport.imports.parsing.dates import get_first_day
from tallyport.imports.parsing.duplicates import reject_repeated_months
from tallyport.imports.parsing.spelling import unify_spelling
from tallyport.imports.parsing.table import ParsedTable
from tallyport.models.external_series import ExternalSeries
from tallyport.models.imports import ImportBatch


def reject_duplicates(session: Session, *, batch: ImportBatch, parsed: ParsedTable) -> None:
    """A month that the zone already has is a revision, so only the file itself is checked."""
    stored_codes = session.exec(
        select(ExternalSeries.series_code).where(ExternalSeries.zone_id == batch.zone_id).distinct()
    )
    unify_spelling(parsed, Column.SERIES_CODE, stored_codes)
    reject_repeated_months(parsed, Column.SERIES_CODE, Column.MONTH)


def insert_rows(session: Session, *, batch: ImportBatch, parsed: ParsedTable) -> None:
    rows = parsed.iterate_valid_rows(
        Column.SERIES_CODE, Column.MONTH, Column.VALUE, Column.LABEL, Column.PROVIDER
    )
    points = (
        PointRow(code, get_first_day(month), Decimal(value), label, provider)
        for _, code, month, value, label, provider in rows
    )
    store_batch_points(
        session, zone_id=batch.zone_id, batch_id=batch.id, points=points, now=batch.created_at
    )


def delete_rows(session: Session, *, batch: ImportBatch) -> None:
    delete_batch_points(session, batch_id=batch.id)
