"""Parses the cells of a table into normalized values, and records why rows are rejected."""

from collections.abc import Callable
from functools import partial
from zoneinfo import ZoneInfo

from tallyport.enums import AgeBand
from tallyport.imports.parsing import aliases, dates, text
from tallyport.imports.parsing.columns import Column, TableSchema
from tallyport.imports.parsing.numbers import NumberParser
from tallyport.imports.parsing.rejections import Cause, InvalidCellError, Rejection
from tallyport.imports.parsing.table import ParsedTable, Table
from tallyport.imports.parsing.units import MONEY_COLUMNS, get_unit_scale

CellParser = Callable[[str], str]


def parse_table(table: Table, schema: TableSchema, *, time_zone: str, currency: str) -> ParsedTable:
    parsed = ParsedTable(table, time_zone, currency, validity_mask=[True] * len(table.lines))
    parsers = _build_text_parsers(ZoneInfo(time_zone)) | _build_number_parsers(table, currency)
    for column, default in schema.defaults.items():
        parsed.values[column] = [default] * len(table.lines)
    for column in table.cells:
        _parse_column(parsed, column, parsers[column], schema)
    for index, cause in table.row_causes.items():
        parsed.rejections.pop(index, None)
        parsed.reject_row(index, Rejection(cause=cause))
    return parsed


def _parse_column(
    parsed: ParsedTable, column: Column, parse_cell: CellParser, schema: TableSchema
) -> None:
    """Parse each distinct cell of `column` once."""
    cells = parsed.table.cells[column]
    values: dict[str, str | None] = {}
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


def _get_default(schema: TableSchema, column: Column) -> str | None:
    if column not in schema.defaults:
        raise InvalidCellError(Cause.BLANK_VALUE)
    return schema.defaults[column]


def _build_text_parsers(time_zone: ZoneInfo) -> dict[Column, CellParser]:
    parse_series_text = partial(text.parse_name, max_length=text.MAX_SERIES_TEXT_LENGTH)
    return {
        Column.OCCURRED_AT: partial(dates.parse_timestamp, time_zone=time_zone),
        Column.MONTH: dates.parse_month,
        Column.SCOPE: partial(text.parse_keyword, keywords=aliases.SCOPE_KEYWORDS),
        Column.DIRECTION: partial(text.parse_keyword, keywords=aliases.DIRECTION_KEYWORDS),
        Column.SOURCE: partial(text.parse_keyword, keywords=aliases.SOURCE_KEYWORDS),
        Column.CATEGORY: partial(text.parse_name, max_length=text.MAX_CATEGORY_LENGTH),
        Column.BUYER_AGE_BAND: _parse_age_band,
        Column.RECORD_ID: text.parse_record_id,
        Column.SERIES_CODE: parse_series_text,
        Column.LABEL: parse_series_text,
        Column.PROVIDER: parse_series_text,
    }


def _build_number_parsers(table: Table, currency: str) -> dict[Column, CellParser]:
    number_format = table.notation.number_format

    def build_parser(column: Column) -> NumberParser:
        scale = get_unit_scale(table.notation.units.get(column, ""), column, currency)
        return NumberParser(number_format, scale, currency if column in MONEY_COLUMNS else None)

    return {
        Column.ORDER_COUNT: build_parser(Column.ORDER_COUNT).parse_count,
        Column.GOODS_VALUE: build_parser(Column.GOODS_VALUE).parse_decimal,
        Column.FREIGHT_KG: build_parser(Column.FREIGHT_KG).parse_decimal,
        Column.TAX_PAID: build_parser(Column.TAX_PAID).parse_decimal,
        Column.VALUE: NumberParser(
            number_format, currency=currency, allows_negative=True
        ).parse_decimal,
    }


def _parse_age_band(cell: str) -> AgeBand:
    keyword = aliases.AGE_BAND_FILLER_PATTERN.sub("", text.normalize_keyword(cell))
    return aliases.AGE_BAND_KEYWORDS.get(keyword, AgeBand.UNKNOWN)
