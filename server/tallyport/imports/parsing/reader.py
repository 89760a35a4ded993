"""Finds the separator and the header of a file, and extracts its table."""

from tallyport.imports.errors import EmptyFileError, MissingColumnsError
from tallyport.imports.parsing.columns import TABLE_SCHEMAS, TableSchema
from tallyport.imports.parsing.grid import read_grid, read_head_rows, split_separator_line
from tallyport.imports.parsing.headers import list_missing_columns
from tallyport.imports.parsing.numbers import detect_number_format
from tallyport.imports.parsing.record_table import extract_record_table
from tallyport.imports.parsing.series_table import extract_wide_table, normalize_series_table
from tallyport.imports.parsing.table import Table
from tallyport.imports.parsing.wide_layout import find_wide_layout
from tallyport.models.imports import ImportType

HeadRowsBySeparator = dict[str, list[list[str]]]


def read_table(text: str, import_type: ImportType) -> Table:
    text, separators = split_separator_line(text.replace("\r\n", "\n").replace("\r", "\n"))
    if not text.strip():
        raise EmptyFileError("The file is empty")
    head_rows = {separator: read_head_rows(text, separator) for separator in separators}
    schema = TABLE_SCHEMAS[import_type]

    table = _read_record_table(text, head_rows, schema)
    if import_type is ImportType.EXTERNAL_SERIES:
        table = table or _read_wide_table(text, head_rows)
        table = normalize_series_table(table) if table else None
    if table is None:
        raise _build_missing_columns_error(head_rows, schema)
    if not table.lines:
        raise EmptyFileError("The file has no data rows")
    return table


def _read_record_table(
    text: str, head_rows: HeadRowsBySeparator, schema: TableSchema
) -> Table | None:
    for separator, rows in head_rows.items():
        for index, row in enumerate(rows):
            if not list_missing_columns(row, schema):
                table = extract_record_table(read_grid(text, separator), index, schema)
                return _set_number_format(table, separator)
    return None


def _read_wide_table(text: str, head_rows: HeadRowsBySeparator) -> Table | None:
    for separator, rows in head_rows.items():
        if layout := find_wide_layout(rows):
            table = extract_wide_table(read_grid(text, separator).cells, layout)
            return _set_number_format(table, separator)
    return None


def _set_number_format(table: Table, separator: str) -> Table:
    table.notation.number_format = detect_number_format(table.cells, separator)
    return table


def _build_missing_columns_error(
    head_rows: HeadRowsBySeparator, schema: TableSchema
) -> MissingColumnsError:
    """Name the columns that are missing from the row that most resembles a header."""
    columns = min(
        (list_missing_columns(row, schema) for rows in head_rows.values() for row in rows),
        key=len,
        default=list(schema.required_columns),
    )
    return MissingColumnsError(
        f"The header lacks the required columns: {', '.join(columns)}", {"columns": columns}
    )
