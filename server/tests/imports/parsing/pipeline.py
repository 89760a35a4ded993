"""Runs the parsing pipeline without a database."""

from tallyport.imports.parsing.columns import TABLE_SCHEMAS
from tallyport.imports.parsing.decoding import decode_content, detect_encoding
from tallyport.imports.parsing.reader import read_table
from tallyport.imports.parsing.values import parse_table
from tallyport.models.imports import ImportType


def parse_file(content, import_type="trade", currency="CNY"):
    content = content.encode() if isinstance(content, str) else content
    table = read_table(decode_content(content, detect_encoding(content)), ImportType(import_type))
    return parse_table(
        table, TABLE_SCHEMAS[import_type], time_zone="Asia/Shanghai", currency=currency
    )


def list_valid_rows(parsed, *columns):
    return [row[1:] for row in parsed.iterate_valid_rows(*columns or sorted(parsed.values))]


def list_rejections(parsed):
    return [
        (parsed.table.lines[index], rejection.column, rejection.cause)
        for index, rejections in sorted(parsed.rejections.items())
        for rejection in rejections
    ]
