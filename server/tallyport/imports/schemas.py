"""Bodies of the import routes."""

from datetime import date, datetime
from typing import Self
from uuid import UUID

from tallyport.enums import Source
from tallyport.imports.parsing.columns import Column
from tallyport.imports.parsing.decoding import Encoding
from tallyport.imports.parsing.rejections import Rejection
from tallyport.models.imports import BatchStatus, ImportBatch, ImportType
from tallyport.models.zones import Zone
from tallyport.schemas import ApiModel, DecimalString


class ImportRow(ApiModel):
    line: int
    cells: dict[Column, str]
    errors: list[Rejection]


class ImportBatchResponse(ApiModel):
    id: UUID
    type: ImportType
    status: BatchStatus
    file_name: str
    ingest_date: date | None
    rows_ok: int
    rows_rejected: int
    start_date: date | None
    end_date: date | None
    created_by: str
    created_at: datetime

    @classmethod
    def from_batch(cls, batch: ImportBatch, zone: Zone) -> Self:
        response = cls.model_validate(batch)
        response.created_at = zone.to_local_time(batch.created_at)
        return response


class ImportTotals(ApiModel):
    order_count: DecimalString | None
    goods_value: DecimalString | None
    freight_kg: DecimalString | None
    tax_paid: DecimalString | None


class SourceOverlap(ApiModel):
    """`rowCount` valid rows share their date, direction and category with records of `source`.

    `importType` is set when those records are the mall's, from its other import type.
    """

    source: Source
    import_type: ImportType | None
    row_count: int


class ImportPreview(ImportBatchResponse):
    encoding: Encoding
    columns: list[Column]
    rows: list[ImportRow]
    totals: ImportTotals | None
    series_count: int | None
    new_categories: list[str]
    new_category_count: int
    future_row_count: int
    overlaps: list[SourceOverlap]


class CsvFile(ApiModel):
    """A CSV file in JSON, because HTTP clients strip the byte order mark from a text response."""

    file_name: str
    content: str
