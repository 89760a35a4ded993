"""Finds the rows that are rejected as a whole, whatever their cells contain."""

import pandas as pd

from tallyport.imports.parsing.aliases import TOTAL_LABEL_PATTERN
from tallyport.imports.parsing.rejections import Cause


def find_rows_with_extra_cells(rows: pd.DataFrame, header_row: list[str]) -> dict[int, Cause]:
    """Return, by index, the rows that have text to the right of the last header."""
    header_length = max(position for position, cell in enumerate(header_row) if cell) + 1
    has_extra_cells = (rows.iloc[:, header_length:] != "").any(axis="columns")
    return dict.fromkeys(has_extra_cells.to_numpy().nonzero()[0].tolist(), Cause.EXTRA_CELLS)


def find_total_rows(*label_columns: list[str]) -> dict[int, Cause]:
    """Return, by index, the rows that have a label such as 合计 in one of `label_columns`."""
    total_labels = set(filter(TOTAL_LABEL_PATTERN.fullmatch, set().union(*label_columns)))
    return {
        index: Cause.TOTAL_ROW
        for index, labels in enumerate(zip(*label_columns, strict=True))
        if not total_labels.isdisjoint(labels)
    }
