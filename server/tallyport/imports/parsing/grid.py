"""Splits text into rows and cells, numbered as a spreadsheet shows them."""

import csv
import io
import re
from contextlib import suppress
from itertools import islice
from typing import NamedTuple

import pandas as pd

from tallyport.imports.errors import MalformedCsvError, TooManyCellsError, TooManyRowsError

MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 2_000
MAX_CELL_COUNT = 5_000_000
MAX_CELL_LENGTH = 500
"""Cells are truncated to this length, which is beyond the limit of every column."""
HEAD_ROW_COUNT = 50
"""The header is searched for in this many rows."""
# Some exports write a blank line after every row.
MAX_LINE_COUNT = 2 * (MAX_ROW_COUNT + HEAD_ROW_COUNT)

SEPARATORS = ("\t", ";", ",")
SEPARATOR_LINE_PATTERN = re.compile(r'"?sep=([\t;,])"?[\t;, ]*\n', re.IGNORECASE)


class Grid(NamedTuple):
    """Both fields are indexed by the line number, from 1."""

    cells: pd.DataFrame
    """Trimmed text. Shorter rows are padded with blank cells."""
    cell_counts: "pd.Series[int]"
    """The length of each row before padding."""


def split_separator_line(text: str) -> tuple[str, tuple[str, ...]]:
    """Return `text` without the `sep=;` line that Excel hides, and its possible separators."""
    if match := SEPARATOR_LINE_PATTERN.match(text):
        return text[match.end() :], (match[1],)
    return text, SEPARATORS


def read_head_rows(text: str, separator: str) -> list[list[str]]:
    """Return the first rows, as far as they can be read with `separator`."""
    rows = []
    lines = (match[0] for match in re.finditer(r".*\n?", text))
    reader = csv.reader(lines, delimiter=separator, skipinitialspace=True)
    with suppress(csv.Error):
        for row in islice(reader, HEAD_ROW_COUNT):
            rows.append(_trim_cells(row[:MAX_COLUMN_COUNT]))
    return rows


def read_grid(text: str, separator: str) -> Grid:
    text = _remove_trailing_blank_rows(text, separator)
    cell_counts = _count_cells(text, separator)
    grid = pd.read_csv(
        io.StringIO(text),
        sep=separator,
        header=None,
        names=range(max(cell_counts)),
        dtype=object,
        na_filter=False,
        skip_blank_lines=False,
        skipinitialspace=True,
    )
    cells = {name: _trim_cells(column.tolist()) for name, column in grid.items()}
    lines = grid.index + 1
    return Grid(pd.DataFrame(cells, lines, dtype=object), pd.Series(cell_counts, lines))


def check_row_count(row_count: int, limit: int = MAX_ROW_COUNT) -> None:
    if row_count > limit:
        raise TooManyRowsError(
            f"The file has more than {MAX_ROW_COUNT} rows", {"maxRowCount": MAX_ROW_COUNT}
        )


def _trim_cells(cells: list[str]) -> list[str]:
    return [cell.strip()[:MAX_CELL_LENGTH] for cell in cells]


def _remove_trailing_blank_rows(text: str, separator: str) -> str:
    content = text.rstrip(f"{separator} \n")
    return content + text[len(content) :].partition("\n")[0]


def _count_cells(text: str, separator: str) -> list[int]:
    """Return the length of each row, checking the limits before pandas allocates cells.

    Quoting is checked here too: pandas would merge the rows between two stray quotation marks.
    """
    cell_counts = []
    reader = csv.reader(io.StringIO(text), delimiter=separator, skipinitialspace=True, strict=True)
    try:
        for row in islice(reader, MAX_LINE_COUNT + 1):
            cell_counts.append(len(row))
    except csv.Error as error:
        line = len(cell_counts) + 1
        raise MalformedCsvError(f"Invalid CSV at line={line}: {error}", {"line": line}) from error
    line_count, column_count = len(cell_counts), max(cell_counts)
    check_row_count(line_count, MAX_LINE_COUNT)
    if column_count > MAX_COLUMN_COUNT or line_count * column_count > MAX_CELL_COUNT:
        raise TooManyCellsError(
            f"The file has more than {MAX_COLUMN_COUNT} columns or {MAX_CELL_COUNT} cells"
        )
    return cell_counts
