"""The unparsed cells that a file or an ingest request is reduced to."""

from dataclasses import dataclass, field

from pydantic import BaseModel

from tallyport.imports.parsing.columns import Column
from tallyport.imports.parsing.rejections import Cause


class Notation(BaseModel):
    """The properties of a file that determine what its numbers mean."""

    separator: str = ","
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
