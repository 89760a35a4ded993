"""The storage of each import type, behind one interface."""

from typing import Protocol

from sqlmodel import Session

from tallyport.imports.parsing.table import ParsedTable
from tallyport.imports.stores import monthly, series, trade
from tallyport.models.imports import ImportBatch, ImportType


class RecordStore(Protocol):
    def reject_duplicates(
        self, session: Session, *, batch: ImportBatch, parsed: ParsedTable
    ) -> None:
        """Reject the rows that repeat an earlier row of `parsed` or a record of the zone."""

    def insert_rows(self, session: Session, *, batch: ImportBatch, parsed: ParsedTable) -> None:
        """Add the valid rows of `parsed` to `batch`. The caller holds the zone lock."""

    def delete_rows(self, session: Session, *, batch: ImportBatch) -> None:
        """Remove the rows of `batch`. The caller holds the zone lock."""


RECORD_STORES: dict[ImportType, RecordStore] = {
    ImportType.TRADE: trade,
    ImportType.CATEGORY_SALES: trade,
    ImportType.MACRO: monthly,
    ImportType.EXTERNAL_SERIES: series,
}
