"""Parses the cells of a table into typed values, and records why rows are rejected."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from datetime import date
from functools import partial
from itertools import chain, count
from typing import Any
from zoneinfo import ZoneInfo

from tallyport.enums import AgeBand
from tallyport.imports.parsing import aliases, dates, numbers, text
from tallyport.imports.parsing.columns import METRIC_COLUMNS, NUMBER_COLUMNS, Column, TableSchema
from tallyport.imports.parsing.rejections import Cause, InvalidCellError, Rejection
from tallyport.imports.parsing.table import Table
from tallyport.imports.parsing.units import get_unit_scale

CellParser = Callable[[str], object]


@dataclass
class ParsedTable:
    table: Table
    values: dict[Column, list[Any]] = field(default_factory=dict)
    """By column and row index, the value of each cell, or None if the cell is invalid."""
    rejections: dict[int, list[Rejection]] = field(default_factory=dict)
    """By row index. A row that is absent here is valid."""

    @property
    def valid_row_count(self) -> int:
        return len(self.table.lines) - len(self.rejections)

    def reject_row(self, index: int, rejection: Rejection) -> None:
        self.rejections.setdefault(index, []).append(rejection)

    def iterate_valid_rows(self, *columns: Column) -> Iterator[tuple[Any, ...]]:
        """Yield the index of each valid row, followed by its values in `columns`."""
        rows = zip(count(), *(self.values[column] for column in columns), strict=False)
        return (row for row in rows if row[0] not in self.rejections)

    def list_valid_values(self, column: Column) -> list[Any]:
        values = self.values[column]
        return [value for index, value in enumerate(values) if index not in self.rejections]

    def list_valid_dates(self) -> list[date]:
        """Return the zone-local date, or the first day of the month, of each valid row."""
        if Column.MONTH in self.values:
            return self.list_valid_values(Column.MONTH)
        return [timestamp.local_date for timestamp in self.list_valid_values(Column.OCCURRED_AT)]


def parse_table(table: Table, schema: TableSchema, *, time_zone: str, currency: str) -> ParsedTable:
    parsed = ParsedTable(table)
    parsers = _build_cell_parsers(table, ZoneInfo(time_zone), currency)
    for column, default in schema.defaults.items():
        parsed.values[column] = [default] * len(table.lines)
    for column in table.cells:
        _parse_column(parsed, column, parsers[column], schema)
    for index, cause in table.row_causes.items():
        parsed.rejections[index] = [Rejection(cause=cause)]
    return parsed


def _parse_column(
    parsed: ParsedTable, column: Column, parse_cell: CellParser, schema: TableSchema
) -> None:
    """Parse each distinct cell of `column` once."""
    cells = parsed.table.cells[column]
    values: dict[str, object] = {}
    rejections: dict[str, Rejection] = {}
    for cell in dict.fromkeys(cells):
        try:
            values[cell] = (
                parse_cell(text.unescape_cell(cell)) if cell else _get_default(schema, column)
            )
        except InvalidCellError as error:
            rejections[cell] = Rejection(cause=error.cause, column=column)
    parsed.values[column] = list(map(values.get, cells))
    if rejections:
        for index, cell in enumerate(cells):
            if cell in rejections:
                parsed.reject_row(index, rejections[cell])


def _get_default(schema: TableSchema, column: Column) -> object:
    if column not in schema.defaults:
        raise InvalidCellError(Cause.BLANK_VALUE)
    return schema.defaults[column]


def _build_cell_parsers(
    table: Table, time_zone: ZoneInfo, currency: str
) -> dict[Column, CellParser]:
    number_cells = set(chain(*(table.cells.get(column, ()) for column in NUMBER_COLUMNS)))
    number_format = numbers.detect_number_format(number_cells, table.notation.separator)
    scales = {
        column: get_unit_scale(table.notation.units.get(column, ""), column, currency)
        for column in METRIC_COLUMNS
    }
    parse_money = partial(numbers.parse_money, number_format=number_format, currency=currency)
    parse_series_text = partial(text.parse_name, max_length=text.MAX_SERIES_TEXT_LENGTH)
    return {
        Column.OCCURRED_AT: partial(dates.parse_timestamp, time_zone=time_zone),
        Column.MONTH: dates.parse_month,
        Column.SCOPE: partial(text.parse_keyword, keywords=aliases.SCOPE_KEYWORDS),
        Column.DIRECTION: partial(text.parse_keyword, keywords=aliases.DIRECTION_KEYWORDS),
        Column.SOURCE: partial(text.parse_keyword, keywords=aliases.SOURCE_KEYWORDS),
        Column.ORDER_COUNT: partial(
            numbers.parse_count, number_format=number_format, scale=scales[Column.ORDER_COUNT]
        ),
        Column.GOODS_VALUE: partial(parse_money, scale=scales[Column.GOODS_VALUE]),
        Column.FREIGHT_KG: partial(
            numbers.parse_quantity, number_format=number_format, scale=scales[Column.FREIGHT_KG]
        ),
        Column.TAX_PAID: partial(parse_money, scale=scales[Column.TAX_PAID]),
        Column.CATEGORY: partial(text.parse_name, max_length=text.MAX_CATEGORY_LENGTH),
        Column.BUYER_AGE_BAND: _parse_age_band,
        Column.RECORD_ID: text.parse_record_id,
        Column.SERIES_CODE: parse_series_text,
        Column.VALUE: partial(numbers.parse_number, number_format=number_format),
        Column.LABEL: parse_series_text,
        Column.PROVIDER: parse_series_text,
    }


def _parse_age_band(cell: str) -> AgeBand:
    keyword = aliases.AGE_BAND_FILLER_PATTERN.sub("", text.normalize_keyword(cell))
    return aliases.AGE_BAND_KEYWORDS.get(keyword, AgeBand.UNKNOWN)
