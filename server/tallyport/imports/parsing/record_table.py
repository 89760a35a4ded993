"""Extracts the table of a file that has one record per row."""

import re
from collections.abc import Iterable

import pandas as pd

from tallyport.imports.errors import TimeZoneInHeaderError
from tallyport.imports.parsing.columns import METRIC_COLUMNS, NUMBER_COLUMNS, Column, TableSchema
from tallyport.imports.parsing.grid import HEAD_ROW_COUNT, MAX_CELL_LENGTH, Grid, check_row_count
from tallyport.imports.parsing.headers import Header, map_headers
from tallyport.imports.parsing.row_checks import (
    find_rows_with_extra_cells,
    find_rows_with_split_numbers,
    find_total_rows,
)
from tallyport.imports.parsing.table import Notation, Table
from tallyport.imports.parsing.units import find_noted_unit, find_unit_words

FOOTNOTE_PATTERN = re.compile(r"[^\d,;\t]{1,20}[:：]|```")
DATE_START_PATTERN = re.compile(r"(19|20)\d\d")
TIME_ZONE_PATTERN = re.compile(r"(?i:utc|gmt)|\b[A-Z]{1,3}T\b")
LABEL_COLUMNS = (
    Column.OCCURRED_AT,
    Column.MONTH,
    Column.SCOPE,
    Column.DIRECTION,
    Column.SOURCE,
    Column.CATEGORY,
    Column.BUYER_AGE_BAND,
)


def extract_record_table(grid: Grid, header_index: int, schema: TableSchema) -> Table:
    header_row = grid.cells.iloc[header_index].tolist()
    headers = map_headers(header_row, schema)
    _check_time_header(headers)
    rows, footnotes = _split_footnotes(grid.cells.iloc[header_index + 1 :])
    notes = [*_join_cells(grid.cells.iloc[:header_index]), *footnotes]
    row_units = _read_unit_row(rows, headers)
    rows = rows.iloc[1:] if row_units else rows
    check_row_count(len(rows))

    units = {
        column: header.unit or row_units.get(column) or find_noted_unit(notes, column)
        for column, header in headers.items()
        if column in METRIC_COLUMNS
    }
    cells = {column: rows[header.position].tolist() for column, header in headers.items()}
    label_columns = [cells[column] for column in LABEL_COLUMNS if column in cells]
    number_positions = [headers[column].position for column in NUMBER_COLUMNS if column in headers]
    total_rows = find_total_rows(rows[0].tolist(), *label_columns)
    surplus_counts = grid.cell_counts[rows.index] - grid.cell_counts.iloc[header_index]
    shifted_rows = find_rows_with_extra_cells(rows, header_row) | find_rows_with_split_numbers(
        rows, surplus_counts, total_rows, number_positions
    )
    table = Table(
        lines=rows.index.tolist(),
        cells=cells,
        notation=Notation(units=units),
        row_causes=shifted_rows | total_rows,
    )
    _clear_shifted_cells(table, headers, shifted_rows)
    return table


def _join_cells(rows: pd.DataFrame) -> list[str]:
    return [" ".join(filter(None, row))[:MAX_CELL_LENGTH] for row in rows.to_numpy().tolist()]


def _split_footnotes(rows: pd.DataFrame) -> tuple[pd.DataFrame, list[str]]:
    """Return the rows that are not blank, and the notes such as 注：... that follow them."""
    rows = rows[(rows != "").any(axis="columns")]
    last_rows = rows.tail(HEAD_ROW_COUNT).to_numpy().tolist()
    footnote_count = 0
    for count, row in enumerate(reversed(last_rows), start=1):
        first_cell, *other_cells = filter(None, row)
        if other_cells or DATE_START_PATTERN.match(first_cell):
            break
        if FOOTNOTE_PATTERN.match(first_cell):
            footnote_count = count
    end_index = len(rows) - footnote_count
    return rows.iloc[:end_index], _join_cells(rows.iloc[end_index:])


def _read_unit_row(rows: pd.DataFrame, headers: dict[Column, Header]) -> dict[Column, str]:
    """Return the units in the first of `rows`, or nothing if that row is data."""
    if rows.empty:
        return {}
    cells = {
        column: rows[header.position].iloc[0].strip("()（）[]-—/")
        for column, header in headers.items()
    }
    units = {column: cell for column, cell in cells.items() if column in METRIC_COLUMNS}
    is_data = any(cell[-1:].isdigit() or DATE_START_PATTERN.match(cell) for cell in cells.values())
    has_unit = any(find_unit_words(unit, column) for column, unit in units.items())
    return units if not is_data and (has_unit or not any(cells.values())) else {}


def _check_time_header(headers: dict[Column, Header]) -> None:
    """Refuse a header such as "occurredAt (UTC)", whose times would be read as zone time."""
    header = headers.get(Column.OCCURRED_AT)
    if header and TIME_ZONE_PATTERN.search(header.unit):
        raise TimeZoneInHeaderError(
            f"The occurredAt header names timeZone={header.unit!r}; put the offset in each time",
            {"timeZone": header.unit},
        )


def _clear_shifted_cells(
    table: Table, headers: dict[Column, Header], indexes: Iterable[int]
) -> None:
    """Keep only the first cell of each row: any other may come from an unknown column."""
    for index in indexes:
        for column, header in headers.items():
            if header.position > 0:
                table.cells[column][index] = ""
