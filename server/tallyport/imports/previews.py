"""Describes a validated file, so that the steward can check it before the commit."""

from decimal import Decimal

from sqlmodel import Session

from tallyport.analytics.arithmetic import round_value, sum_values
from tallyport.enums import Metric
from tallyport.imports.overlaps import find_source_overlaps
from tallyport.imports.parsing.columns import Column
from tallyport.imports.parsing.decoding import Encoding
from tallyport.imports.parsing.table import ParsedTable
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
        rows=[_build_row(parsed, index) for index in range(row_count)],
        totals=None if is_series else _compute_totals(parsed),
        series_count=len(parsed.list_distinct_values(Column.SERIES_CODE)) if is_series else None,
        new_categories=new_categories[:MAX_LISTED_CATEGORY_COUNT],
        new_category_count=len(new_categories),
        future_row_count=sum(
            count for day, count in parsed.count_rows_by_date().items() if day > today
        ),
        overlaps=overlaps,
    )


def _compute_totals(parsed: ParsedTable) -> ImportTotals | None:
    """Sum the valid rows, unless that would add the figures of different scopes."""
    scopes = parsed.list_distinct_values(Column.SCOPE) if Column.SCOPE in parsed.values else ()
    if len(scopes) > 1 or not parsed.valid_row_count:
        return None
    return ImportTotals.model_validate({metric: _sum_metric(parsed, metric) for metric in Metric})


def _sum_metric(parsed: ParsedTable, metric: Metric) -> Decimal | None:
    return round_value(sum_values(map(Decimal, parsed.list_valid_values(Column(metric)))), metric)


def _build_row(parsed: ParsedTable, index: int) -> ImportRow:
    """Show each cell's value or, if it has none, the file's text."""
    cells = {
        column: parsed.values[column][index] or cell
        for column, cell in parsed.table.get_row_cells(index).items()
    }
    errors = parsed.rejections.get(index, [])
    return ImportRow(line=parsed.table.lines[index], cells=cells, errors=errors)
