"""The rows of a file or an ingest request, before and after their cells are parsed."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import date
from itertools import compress, count
from typing import Any

from pydantic import BaseModel

from tallyport.imports.parsing.columns import Column
from tallyport.imports.parsing.dates import get_first_day, get_local_date
from tallyport.imports.parsing.numbers import POINT_FORMAT, NumberFormat
from tallyport.imports.parsing.rejections import Cause, Rejection


class Notation(BaseModel):
    """The properties of a file that determine what its numbers mean."""

    number_format: NumberFormat = POINT_FORMAT
    units: dict[Column, str] = {}


@dataclass(frozen=True)
class Table:
    """The data rows, by column. It never holds an unknown column."""

    lines: list[int]
    """The row numbers that a spreadsheet shows."""
    cells: dict[Column, list[str]]
    notation: Notation = field(default_factory=Notation)
    row_causes: dict[int, Cause] = field(default_factory=dict)
    """By row index, the causes that reject a row whatever its cells contain."""

    def get_row_cells(self, index: int) -> dict[Column, str]:
        return {column: texts[index] for column, texts in self.cells.items()}


@dataclass(frozen=True)
class ParsedTable:
    """The values of a table, and the faults of its rejected rows.

    A value is normalized text: an ISO date or time, a plain decimal, or the value of an enum.
    Previews, the staged table and COPY all take text, so a file is parsed only once.
    """

    table: Table
    time_zone: str
    currency: str
    validity_mask: list[bool]
    values: dict[Column, list[str | None]] = field(default_factory=dict)
    """By column and row index. None for an invalid cell, and for a blank one without a default."""
    rejections: dict[int, list[Rejection]] = field(default_factory=dict)
    """By row index."""

    @property
    def valid_row_count(self) -> int:
        return len(self.table.lines) - len(self.rejections)

    def reject_row(self, index: int, rejection: Rejection) -> None:
        self.rejections.setdefault(index, []).append(rejection)
        self.validity_mask[index] = False

    def iterate_valid_rows(self, *columns: Column) -> Iterator[tuple[Any, ...]]:
        """Yield the index of each valid row, followed by its values in `columns`."""
        rows = zip(count(), *(self.values[column] for column in columns), strict=False)
        return compress(rows, self.validity_mask)

    def list_valid_values(self, column: Column) -> list[str]:
        """Return the values that the valid rows have in `column`, without blanks."""
        return list(filter(None, compress(self.values[column], self.validity_mask)))

    def list_distinct_values(self, column: Column) -> list[str]:
        return list(dict.fromkeys(self.list_valid_values(column)))

    def count_rows_by_date(self) -> dict[date, int]:
        """Count the valid rows by zone-local date, or by the first day of their month."""
        if Column.MONTH in self.values:
            months = Counter(self.list_valid_values(Column.MONTH))
            return {get_first_day(month): row_count for month, row_count in months.items()}
        days = Counter(map(get_local_date, self.list_valid_values(Column.OCCURRED_AT)))
        return {date.fromisoformat(day): row_count for day, row_count in days.items()}
