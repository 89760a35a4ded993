"""Maps the headers of a file to known columns."""

import re
from collections.abc import Iterable
from typing import NamedTuple

from tallyport.imports.errors import DuplicateColumnError
from tallyport.imports.parsing.aliases import HEADER_ALIASES
from tallyport.imports.parsing.columns import Column, TableSchema
from tallyport.imports.parsing.text import normalize_keyword
from tallyport.text import FULL_WIDTH_TRANSLATION

UNIT_SUFFIX_PATTERN = re.compile(r"(.+?)[(\[【/](?:单位:)?(.*?)[)\]】]?")
HEADER_KEYWORDS = {
    column: {normalize_keyword(alias) for alias in (column.value, *aliases)}
    for column, aliases in HEADER_ALIASES.items()
}


class Header(NamedTuple):
    column: Column
    position: int
    unit: str


def match_headers(row: list[str], columns: Iterable[Column]) -> list[Header]:
    """Return the cells of `row` that name one of `columns`, in the order of `columns`."""
    names_and_units = [_split_header(cell) for cell in row]
    return [
        Header(column, position, unit)
        for column in columns
        for position, (name, unit) in enumerate(names_and_units)
        # The second form matches "Freight (kg)" to freightKg.
        if name in HEADER_KEYWORDS[column] or name + unit.lower() in HEADER_KEYWORDS[column]
    ]


def list_missing_columns(row: list[str], schema: TableSchema) -> list[Column]:
    present_columns = {header.column for header in match_headers(row, schema.required_columns)}
    return [column for column in schema.required_columns if column not in present_columns]


def map_headers(row: list[str], schema: TableSchema) -> dict[Column, Header]:
    headers: dict[Column, Header] = {}
    for header in match_headers(row, schema.columns):
        first_header = headers.setdefault(header.column, header)
        if first_header is not header:
            texts = [row[first_header.position], row[header.position]]
            raise DuplicateColumnError(
                f"headers={texts} both map to column={header.column}",
                {"column": header.column, "headers": texts},
            )
    return headers


def _split_header(cell: str) -> tuple[str, str]:
    """Return the normalized name and the unit of a header such as 货值（万元）."""
    match = UNIT_SUFFIX_PATTERN.fullmatch(" ".join(cell.translate(FULL_WIDTH_TRANSLATION).split()))
    name, unit = match.groups() if match else (cell, "")
    return normalize_keyword(name), unit.strip()
