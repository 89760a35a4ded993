"""Describes a validated file, so that the steward can check it before the commit."""

from datetime import date
from decimal import Decimal

from sqlmodel import Session

from tallyport.analytics.arithmetic import round_value, sum_values
from tallyport.enums import Metric
from tallyport.imports.overlaps import find_source_overlaps
from tallyport.imports.parsing.columns import Column
from tallyport.imports.parsing.dates import Timestamp
from tallyport.imports.parsing.decoding import Encoding
from tallyport.imports.parsing.values import ParsedTable
from tallyport.imports.schemas import ImportBatchResponse, ImportPreview, ImportRow, ImportTotals
from tallyport.imports.stores.categories import list_new_categories
from tallyport.models.imports import ImportBatch, ImportType
from tallyport.models.zones import Zone

PREVIEW_ROW_COUNT = 20
MAX_LISTED_CATEGORY_COUNT = 50


def build_preview(
    session: Session, *, zone: Zone, batch: ImportBatch, parsed: ParsedTable, encoding: Encoding
) -> ImportPreview:
    new_categories, overlaps = [], []
    if Column.CATEGORY in parsed.values:
        new_categories = list_new_categories(session, zone_id=zone.id, parsed=parsed)
        overlaps = find_source_overlaps(session, zone=zone, batch=batch, parsed=parsed)
    is_series = batch.type is ImportType.EXTERNAL_SERIES
    today = zone.to_local_time(batch.created_at).date()
    row_count = min(PREVIEW_ROW_COUNT, len(parsed.table.lines))
    return ImportPreview(
        **dict(ImportBatchResponse.from_batch(batch, zone)),
        encoding=encoding,
        columns=list(parsed.table.cells),
        rows=[_build_row(parsed, index, zone) for index in range(row_count)],
        totals=None if is_series else _compute_totals(parsed),
        series_count=len(set(parsed.list_valid_values(Column.SERIES_CODE))) if is_series else None,
        new_categories=new_categories[:MAX_LISTED_CATEGORY_COUNT],
        new_category_count=len(new_categories),
        future_row_count=sum(day > today for day in parsed.list_valid_dates()),
        overlaps=overlaps,
    )


def _compute_totals(parsed: ParsedTable) -> ImportTotals | None:
    """Sum the valid rows, unless that would add the figures of different scopes."""
    scopes = set(parsed.list_valid_values(Column.SCOPE)) if Column.SCOPE in parsed.values else ()
    if len(scopes) > 1 or not parsed.valid_row_count:
        return None
    return ImportTotals.model_validate(
        {
            metric: round_value(sum_values(parsed.list_valid_values(Column(metric))), metric)
            for metric in Metric
        }
    )


def _build_row(parsed: ParsedTable, index: int, zone: Zone) -> ImportRow:
    cells = parsed.table.get_row_cells(index)
    for column in cells:
        value = parsed.values[column][index]
        if value is not None:
            cells[column] = _format_value(value, zone)
    errors = parsed.rejections.get(index, [])
    return ImportRow(line=parsed.table.lines[index], cells=cells, errors=errors)


def _format_value(value: object, zone: Zone) -> str:
    match value:
        case Timestamp(local_date=local_date, local_hour=None):
            return local_date.isoformat()
        case Timestamp(instant=instant):
            return zone.to_local_time(instant).isoformat()
        case date():
            return f"{value:%Y-%m}"
        case Decimal():
            return f"{value:f}"
        case _:
            return str(value)
