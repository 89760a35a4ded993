"""Extracts series from publishers' tables, which have months down a column or across the header."""

import re
from collections.abc import Iterable

import pandas as pd

from tallyport.imports.errors import TooManyCellsError
from tallyport.imports.parsing.aliases import MISSING_VALUE_MARKERS
from tallyport.imports.parsing.columns import Column
from tallyport.imports.parsing.dates import rewrite_first_days
from tallyport.imports.parsing.grid import check_row_count
from tallyport.imports.parsing.headers import match_headers
from tallyport.imports.parsing.row_checks import find_rows_with_extra_cells, find_total_rows
from tallyport.imports.parsing.table import Table
from tallyport.imports.parsing.wide_layout import WideLayout, is_month, is_table_row

MAX_VALUE_COUNT = 250_000
SERIES_TEXT_COLUMNS = (Column.SERIES_CODE, Column.LABEL, Column.PROVIDER)
NUMBER_START_PATTERN = re.compile(r"\W{0,3}\d")
SUBJECT_PATTERN = re.compile(r"(?:指标|地区|indicator|region)\s*[:：]\s*(.{1,100})", re.IGNORECASE)


def extract_wide_table(grid: pd.DataFrame, layout: WideLayout) -> Table:
    """Return one row for each value, with its series code and month."""
    header_row = grid.iloc[layout.header_index].tolist()
    rows = _select_data_rows(grid.iloc[layout.header_index + 1 :])
    label_position, value_positions = _locate_columns(rows, header_row, layout)
    width = len(value_positions)
    if len(rows) * width > MAX_VALUE_COUNT:
        raise TooManyCellsError(f"The table has more than {MAX_VALUE_COUNT} values")

    months = rows[label_position].repeat(width).tolist()
    names = [header_row[position] for position in value_positions] * len(rows)
    if layout.month_position is None:
        months, names = names, months
    subject = _find_subject(grid[0].iloc[: layout.header_index].tolist())
    row_causes = find_rows_with_extra_cells(rows, header_row)
    row_causes |= find_total_rows(rows[label_position].tolist())
    table = Table(
        lines=rows.index.repeat(width).tolist(),
        cells={
            Column.SERIES_CODE: [name and f"{subject} {name}".strip() for name in names],
            Column.MONTH: months,
            Column.VALUE: rows[value_positions].to_numpy().ravel().tolist(),
        }
        | {
            header.column: rows[header.position].repeat(width).tolist()
            for header in match_headers(header_row, SERIES_TEXT_COLUMNS)
        },
        row_causes={
            index * width + offset: cause
            for index, cause in row_causes.items()
            for offset in range(width)
        },
    )
    # A shifted value may come from an unknown column, and must not be imported again.
    for index in table.row_causes:
        table.cells[Column.VALUE][index] = ""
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


def _has_number(cells: Iterable[str]) -> bool:
    return any(map(NUMBER_START_PATTERN.match, cells))


def _select_data_rows(rows: pd.DataFrame) -> pd.DataFrame:
    """Drop blank rows, footnotes, metadata and rows of units."""
    mask = [is_table_row(row) and _has_number(row) for row in rows.to_numpy().tolist()]
    check_row_count(sum(mask))
    return rows.loc[mask]


def _locate_columns(
    rows: pd.DataFrame, header_row: list[str], layout: WideLayout
) -> tuple[int, list[int]]:
    """Return the column that labels the rows, and the columns of values. Others are unknown."""
    if layout.month_position is not None:
        return layout.month_position, [
            position
            for position, header in enumerate(header_row)
            if header and position != layout.month_position and _has_number(rows[position])
        ]
    # A malformed month such as 2026-13 is kept, so that its values are rejected with a cause.
    is_value_column = [is_month(header) or header[:4].isdigit() for header in header_row]
    value_positions = [position for position, is_value in enumerate(is_value_column) if is_value]
    other_positions = [
        position for position, is_value in enumerate(is_value_column) if not is_value
    ]
    # Names are preferred to row numbers.
    name_positions = (
        position
        for position in other_positions
        if not all(map(str.isdigit, filter(None, rows[position])))
    )
    return next(name_positions, 0), value_positions


def _find_subject(titles: list[str]) -> str:
    """Return the title that distinguishes one file's series "北京市" from another file's."""
    return next((match[1] for title in titles if (match := SUBJECT_PATTERN.match(title))), "")
