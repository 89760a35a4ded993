"""Locates the header and the months of a table that has a series in each row or column."""

from typing import NamedTuple

from tallyport.imports.parsing.columns import Column
from tallyport.imports.parsing.dates import parse_month
from tallyport.imports.parsing.headers import match_headers
from tallyport.imports.parsing.rejections import Cause, InvalidCellError

RowsByIndex = dict[int, list[str]]


class WideLayout(NamedTuple):
    header_index: int
    month_position: int | None
    """The column that has the months, or None if the header has them."""


def find_wide_layout(head_rows: list[list[str]]) -> WideLayout | None:
    rows = {index: row for index, row in enumerate(head_rows) if is_table_row(row)}
    layout = _find_months_down(rows)
    # Product codes such as 190110 resemble months, so months in the header take precedence.
    if layout is None or _count_months(rows[layout.header_index]) > 1:
        return _find_months_across(rows)
    # With one of these headers, the file has one value per row and lacks a column.
    lacks_column = match_headers(rows[layout.header_index], [Column.SERIES_CODE, Column.VALUE])
    return None if lacks_column else layout


def is_table_row(row: list[str]) -> bool:
    """A title or footnote has one cell. A row of metadata has a label such as "Transform:"."""
    return _count_cells(row) > 1 and not row[0].endswith((":", "："))


def is_month(cell: str) -> bool:
    try:
        parse_month(cell)
    except InvalidCellError as error:
        return error.cause is Cause.YEAR_NOT_FIRST
    return True


def _find_months_across(rows: RowsByIndex) -> WideLayout | None:
    """Return the row with the most months, among those that have nothing but months and text."""
    month_counts = {
        index: _count_months(row)
        for index, row in rows.items()
        if all(is_month(cell) or _is_text(cell) for cell in row)
    }
    if not any(month_counts.values()):
        return None
    return WideLayout(max(month_counts, key=month_counts.__getitem__), None)


def _find_months_down(rows: RowsByIndex) -> WideLayout | None:
    """Return the longest row above the first month, or the last of equally long rows."""
    layout = None
    header_cell_count = 0
    for index, row in rows.items():
        if layout and any(map(is_month, row[layout.month_position :][:1])):
            return layout
        month_headers = match_headers(row, [Column.MONTH])
        month_position = month_headers[0].position if month_headers else 0
        if _count_cells(row) >= header_cell_count and _is_text(row[month_position]):
            layout = WideLayout(index, month_position)
            header_cell_count = _count_cells(row)
    return None


def _is_text(cell: str) -> bool:
    return not cell.lstrip("-")[:1].isdigit()


def _count_months(row: list[str]) -> int:
    return sum(map(is_month, row))


def _count_cells(row: list[str]) -> int:
    return sum(map(bool, row))
