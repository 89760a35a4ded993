"""Finds the rows that are rejected as a whole, whatever their cells contain."""

import re
from collections.abc import Iterable

import pandas as pd

from tallyport.imports.parsing.aliases import TOTAL_LABEL_PATTERN
from tallyport.imports.parsing.rejections import Cause

NUMBER_TAIL_PATTERN = re.compile(r"\d+(\.\d+)?")


def find_rows_with_extra_cells(rows: pd.DataFrame, header_row: list[str]) -> dict[int, Cause]:
    """Return, by index, the rows that have text to the right of the last header."""
    header_length = max(position for position, cell in enumerate(header_row) if cell) + 1
    return _mark_extra_cells((rows.iloc[:, header_length:] != "").any(axis="columns"))


def find_rows_with_split_numbers(
    rows: pd.DataFrame,
    surplus_counts: "pd.Series[int]",
    total_indexes: Iterable[int],
    last_number_position: int,
) -> dict[int, Cause]:
    """Return, by index, the rows in which an unquoted 1,234.5 shifted a blank last cell.

    `surplus_counts` are the numbers of cells beyond the header. Unlike a trailing separator, a
    split makes a row longer than another record, and puts a number after the last number column.
    """
    record_counts = surplus_counts.drop(rows.index[list(total_indexes)])
    is_longer = surplus_counts > record_counts[record_counts >= 0].min()
    if not is_longer.any():
        return {}
    has_number = rows[last_number_position + 1].str.fullmatch(NUMBER_TAIL_PATTERN)
    return _mark_extra_cells(is_longer & has_number)


def find_total_rows(*label_columns: list[str]) -> dict[int, Cause]:
    """Return, by index, the rows that have a label such as 合计 in one of `label_columns`."""
    total_labels = set(filter(TOTAL_LABEL_PATTERN.fullmatch, set().union(*label_columns)))
    return {
        index: Cause.TOTAL_ROW
        for index, labels in enumerate(zip(*label_columns, strict=True))
        if not total_labels.isdisjoint(labels)
    }


def _mark_extra_cells(mask: "pd.Series[bool]") -> dict[int, Cause]:
    return dict.fromkeys(mask.to_numpy().nonzero()[0].tolist(), Cause.EXTRA_CELLS)
