"""Finds the rows that are rejected as a whole, whatever their cells contain."""

import re
from collections.abc import Iterable

import pandas as pd

from tallyport.imports.parsing.aliases import TOTAL_LABEL_PATTERN
from tallyport.imports.parsing.rejections import Cause

NUMBER_TAIL_PATTERN = re.compile(r"\d+(\.\d+)?")
GROUPED_NUMBER_PATTERN = re.compile(r"\D*[1-9]\d{0,2},\d{3}(\.\d+)?")


def find_rows_with_extra_cells(rows: pd.DataFrame, header_row: list[str]) -> dict[int, Cause]:
    """Return, by index, the rows that have text to the right of the last header."""
    header_length = max(position for position, cell in enumerate(header_row) if cell) + 1
    return _mark_extra_cells((rows.iloc[:, header_length:] != "").any(axis="columns"))


def find_rows_with_split_numbers(
    rows: pd.DataFrame,
    surplus_counts: "pd.Series[int]",
    total_indexes: Iterable[int],
    number_positions: list[int],
) -> dict[int, Cause]:
    """Return, by index, the rows in which an unquoted 1,234.5 shifted a blank last cell.

    `surplus_counts` are the numbers of cells beyond the header. Unlike a trailing separator, a
    split puts a number after the last number column. It also makes the row longer than another
    record, unless every record is split.
    """
    record_counts = surplus_counts.drop(rows.index[list(total_indexes)])
    record_counts = record_counts[record_counts >= 0]
    if not record_counts.any():
        return {}
    records = rows.loc[record_counts.index]
    expected_count = (
        0 if _has_grouping_in_every_row(records, number_positions) else record_counts.min()
    )
    has_number = rows[max(number_positions) + 1].str.fullmatch(NUMBER_TAIL_PATTERN)
    return _mark_extra_cells((surplus_counts > expected_count) & has_number)


def find_total_rows(*label_columns: list[str]) -> dict[int, Cause]:
    """Return, by index, the rows that have a label such as 合计 in one of `label_columns`."""
    total_labels = set(filter(TOTAL_LABEL_PATTERN.fullmatch, set().union(*label_columns)))
    return {
        index: Cause.TOTAL_ROW
        for index, labels in enumerate(zip(*label_columns, strict=True))
        if not total_labels.isdisjoint(labels)
    }


def _has_grouping_in_every_row(rows: pd.DataFrame, number_positions: list[int]) -> bool:
    """Return whether each row has a number cell that forms 1,234.5 with the next cell."""
    return all(
        any(
            GROUPED_NUMBER_PATTERN.fullmatch(f"{row[position]},{row[position + 1]}")
            for position in number_positions
        )
        for row in rows.itertuples(index=False)
    )


def _mark_extra_cells(mask: "pd.Series[bool]") -> dict[int, Cause]:
    return dict.fromkeys(mask.to_numpy().nonzero()[0].tolist(), Cause.EXTRA_CELLS)
