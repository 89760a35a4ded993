"""Extracts the table of a file that has one record per row."""

import re

import pandas as pd

from tallyport.imports.parsing.aliases import TOTAL_LABEL_PATTERN
from tallyport.imports.parsing.columns import METRIC_COLUMNS, Column, TableSchema
from tallyport.imports.parsing.grid import (
    HEAD_ROW_COUNT,
    MAX_CELL_LENGTH,
    check_row_count,
    flag_extra_cells,
)
from tallyport.imports.parsing.headers import Header, map_headers
from tallyport.imports.parsing.rejections import Cause
from tallyport.imports.parsing.table import Notation, Table
from tallyport.imports.parsing.units import find_noted_unit, find_unit_words

FOOTNOTE_PATTERN = re.compile(r"[^\d,;\t]{1,20}[:：]|```")
LABEL_COLUMNS = (
    Column.OCCURRED_AT,
    Column.MONTH,
    Column.SCOPE,
    Column.DIRECTION,
    Column.SOURCE,
    Column.CATEGORY,
    Column.BUYER_AGE_BAND,
)


def extract_record_table(
    grid: pd.DataFrame, header_index: int, separator: str, schema: TableSchema
) -> Table:
    header_row = grid.iloc[header_index].tolist()
    headers = map_headers(header_row, schema)
    rows, footnotes = _split_footnotes(grid.iloc[header_index + 1 :])
    notes = [*_join_cells(grid.iloc[:header_index]), *footnotes]
    row_units = _read_unit_row(rows, headers)
    rows = rows.iloc[1:] if row_units else rows
    check_row_count(len(rows))

    units = {
        column: header.unit or row_units.get(column) or find_noted_unit(notes, column)
        for column, header in headers.items()
        if column in METRIC_COLUMNS
    }
    table = Table(
        lines=rows.index.tolist(),
        cells={column: rows[header.position].tolist() for column, header in headers.items()},
        notation=Notation(separator=separator, units=units),
    )
    _reject_extra_cells(table, rows, header_row)
    # A series may itself be named "Total".
    if Column.SERIES_CODE not in headers:
        _reject_total_rows(table, rows)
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
        if other_cells or first_cell[:4].isdigit():
            break
        if FOOTNOTE_PATTERN.match(first_cell):
            footnote_count = count
    end_index = len(rows) - footnote_count
    return rows.iloc[:end_index], _join_cells(rows.iloc[end_index:])


def _read_unit_row(rows: pd.DataFrame, headers: dict[Column, Header]) -> dict[Column, str]:
    """Return the units in the first of `rows`, or nothing if that row is data."""
    if rows.empty:
        return {}
    units = {
        column: rows[header.position].iloc[0].strip("()（）[]-—/")
        for column, header in headers.items()
        if column in METRIC_COLUMNS
    }
    has_number = any(re.search(r"\d", unit) for unit in units.values())
    has_unit = any(find_unit_words(unit, column) for column, unit in units.items())
    return units if has_unit and not has_number else {}


def _reject_extra_cells(table: Table, rows: pd.DataFrame, header_row: list[str]) -> None:
    """Reject rows that are longer than the header.

    Only their first cell is kept: any other may have shifted in from an unknown column.
    """
    first_cells = rows[0].tolist()
    for index in flag_extra_cells(rows, header_row).to_numpy().nonzero()[0].tolist():
        table.row_causes[index] = Cause.EXTRA_CELLS
        for cells in table.cells.values():
            if cells[index] != first_cells[index]:
                cells[index] = ""


def _reject_total_rows(table: Table, rows: pd.DataFrame) -> None:
    label_columns = [table.cells[column] for column in LABEL_COLUMNS if column in table.cells]
    columns = [rows[0].tolist(), *label_columns]
    total_labels = set(filter(TOTAL_LABEL_PATTERN.fullmatch, set().union(*columns)))
    if total_labels:
        for index, labels in enumerate(zip(*columns, strict=True)):
            if not total_labels.isdisjoint(labels):
                table.row_causes[index] = Cause.TOTAL_ROW
