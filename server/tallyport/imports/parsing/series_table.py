"""Reads publishers' tables, which have months down a column or across the header."""

import re
from collections.abc import Iterable
from itertools import compress, count, dropwhile
from typing import NamedTuple

import pandas as pd

from tallyport.imports.errors import TooManyCellsError
from tallyport.imports.parsing.aliases import MISSING_VALUE_MARKERS
from tallyport.imports.parsing.columns import Column
from tallyport.imports.parsing.dates import parse_month, rewrite_first_days
from tallyport.imports.parsing.grid import check_row_count, flag_extra_cells
from tallyport.imports.parsing.headers import match_headers
from tallyport.imports.parsing.rejections import Cause, InvalidCellError
from tallyport.imports.parsing.table import Notation, Table

MAX_VALUE_COUNT = 250_000
NUMBER_START_PATTERN = re.compile(r"\W{0,3}\d")
SUBJECT_PATTERN = re.compile(r"(?:指标|地区|indicator|region)\s*[:：]\s*(.{1,100})", re.IGNORECASE)


class WideLayout(NamedTuple):
    header_index: int
    month_position: int | None
    """The column that has the months, or None if the header has them."""


def find_wide_layout(head_rows: list[list[str]]) -> WideLayout | None:
    rows = {index: row for index, row in enumerate(head_rows) if _is_table_row(row)}
    month_headers = [
        header
        for row in sorted(rows.values(), key=_count_cells)
        for header in match_headers(row, [Column.MONTH])
    ]
    month_position = month_headers[-1].position if month_headers else 0
    first_data_index = next(
        (
            index
            for index, row in rows.items()
            if month_position < len(row) and _is_month(row[month_position])
        ),
        None,
    )
    # The header is the longest row above the first month, and the last of equally long rows.
    indexes = [index for index in rows if first_data_index is None or index < first_data_index]
    if not indexes:
        return None
    header_index = max(indexes, key=lambda index: _count_header_months(rows[index]))
    if _count_header_months(rows[header_index]) > (0 if first_data_index is None else 1):
        return WideLayout(header_index, None)
    header_index = max(reversed(indexes), key=lambda index: _count_cells(rows[index]))
    return None if first_data_index is None else WideLayout(header_index, month_position)


def extract_wide_table(grid: pd.DataFrame, layout: WideLayout, separator: str) -> Table:
    """Return one row for each value, with its series code and month."""
    header_row = grid.iloc[layout.header_index].tolist()
    label_position = layout.month_position or 0
    rows = _select_data_rows(grid.iloc[layout.header_index + 1 :], label_position)
    positions = _list_value_positions(rows, header_row, layout)
    check_row_count(len(rows))
    if len(rows) * len(positions) > MAX_VALUE_COUNT:
        raise TooManyCellsError(f"The table has more than {MAX_VALUE_COUNT} values")

    row_labels = rows[label_position].repeat(len(positions)).tolist()
    column_labels = [header_row[position] for position in positions] * len(rows)
    has_months_across = layout.month_position is None
    names, months = (
        (row_labels, column_labels) if has_months_across else (column_labels, row_labels)
    )
    subject = _find_subject(grid[0].iloc[: layout.header_index].tolist())
    codes = {name: name and f"{subject} {name}".strip() for name in set(names)}
    extra_cell_flags = flag_extra_cells(rows, header_row).repeat(len(positions)).tolist()
    values = rows[positions].to_numpy().ravel().tolist()
    table = Table(
        lines=rows.index.repeat(len(positions)).tolist(),
        cells={
            Column.SERIES_CODE: [codes[name] for name in names],
            Column.MONTH: months,
            Column.VALUE: values,
        },
        notation=Notation(separator=separator),
    )
    for index in compress(count(), extra_cell_flags):
        table.row_causes[index] = Cause.EXTRA_CELLS
        values[index] = ""
    return table


def normalize_series_table(table: Table) -> Table:
    """Drop the rows whose value is missing, and rewrite unambiguous year-last months."""
    indexes = [
        index
        for index, value in enumerate(table.cells[Column.VALUE])
        if value.lower() not in MISSING_VALUE_MARKERS or index in table.row_causes
    ]
    cells = table.cells | {Column.MONTH: rewrite_first_days(table.cells[Column.MONTH])}
    return Table(
        lines=[table.lines[index] for index in indexes],
        cells={column: [texts[index] for index in indexes] for column, texts in cells.items()},
        notation=table.notation,
        row_causes={
            new_index: table.row_causes[index]
            for new_index, index in enumerate(indexes)
            if index in table.row_causes
        },
    )


def _count_cells(row: list[str]) -> int:
    return sum(map(bool, row))


def _is_table_row(row: list[str]) -> bool:
    """A title or footnote has one cell. A row of metadata has a label such as "Transform:"."""
    return _count_cells(row) > 1 and not row[0].endswith((":", "："))


def _is_month(cell: str) -> bool:
    try:
        parse_month(cell)
    except InvalidCellError as error:
        return error.cause is Cause.YEAR_NOT_FIRST
    return True


def _count_header_months(row: list[str]) -> int:
    return sum(map(_is_month, row[1:]))


def _has_number(cells: Iterable[str]) -> bool:
    return any(map(NUMBER_START_PATTERN.match, cells))


def _select_data_rows(rows: pd.DataFrame, label_position: int) -> pd.DataFrame:
    """Drop blank rows, footnotes, metadata and rows of units."""
    flags = [
        _is_table_row(row) and (_has_number(row) or _is_month(row[label_position]))
        for row in rows.to_numpy().tolist()
    ]
    return rows.loc[flags]


def _list_value_positions(
    rows: pd.DataFrame, header_row: list[str], layout: WideLayout
) -> list[int]:
    """Return the columns of values. Any other, such as remarks, is an unknown column."""
    positions = [position for position, cell in enumerate(header_row) if cell]
    if layout.month_position is None:
        positions = list(dropwhile(lambda position: not _is_month(header_row[position]), positions))
    return [
        position
        for position in positions
        if position != (layout.month_position or 0) and _has_number(rows[position])
    ]


def _find_subject(titles: list[str]) -> str:
    """Return the title that distinguishes one file's series "北京市" from another file's."""
    return next((match[1] for title in titles if (match := SUBJECT_PATTERN.match(title))), "")
