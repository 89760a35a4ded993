"""Writes the CSV files that a steward fills in or corrects, and then imports."""

import csv
import io
import re
from collections.abc import Iterable
from pathlib import PurePosixPath

from tallyport.enums import Language
from tallyport.imports.messages import ANNOTATION_HEADERS, CAUSE_MESSAGES
from tallyport.imports.parsing.aliases import HEADER_ALIASES
from tallyport.imports.parsing.columns import TABLE_SCHEMAS, Column
from tallyport.imports.parsing.rejections import Rejection
from tallyport.imports.parsing.table import Notation
from tallyport.imports.parsing.text import escape_formula
from tallyport.imports.schemas import CsvFile, ImportRow
from tallyport.imports.templates import TEMPLATE_ROWS
from tallyport.models.imports import ImportBatch, ImportType

BYTE_ORDER_MARK = "\ufeff"
MAX_FILE_STEM_LENGTH = 60


def build_template_csv(import_type: ImportType, language: Language) -> CsvFile:
    header = [_format_header(column, language) for column in TABLE_SCHEMAS[import_type].columns]
    rows = [row.split(",") for row in TEMPLATE_ROWS[import_type, language]]
    return CsvFile(
        file_name=f"{import_type}-template.csv", content=_write_csv([header, *rows], ",")
    )


def build_rejected_rows_csv(
    batch: ImportBatch, rows: list[ImportRow], language: Language
) -> CsvFile:
    """Keep the file's decimal mark and units, so that every cell keeps its meaning."""
    notation = Notation.model_validate_json(batch.notation_json)
    columns = list(rows[0].cells) if rows else TABLE_SCHEMAS[batch.type].columns
    header = [_format_header(column, language, notation.units.get(column)) for column in columns]
    csv_rows = [[*header, *ANNOTATION_HEADERS[language]]]
    csv_rows += [[*row.cells.values(), *_annotate_row(row, language)] for row in rows]
    stem = re.sub(r"[^\w-]+", "-", PurePosixPath(batch.file_name).stem)[:MAX_FILE_STEM_LENGTH]
    content = _write_csv(csv_rows, notation.number_format.separator)
    return CsvFile(file_name=f"{stem}-rejected.csv", content=content)


def _format_header(column: Column, language: Language, unit: str | None = None) -> str:
    name = HEADER_ALIASES[column][0] if language is Language.CHINESE else column.value
    return f"{name}({unit})" if unit else name


def _annotate_row(row: ImportRow, language: Language) -> list[str]:
    problems = " ".join(_describe_rejection(error, language) for error in row.errors)
    conflict = row.errors[0].conflicting_line or row.errors[0].conflicting_file_name or ""
    return [str(row.line), problems, str(conflict)]


def _describe_rejection(rejection: Rejection, language: Language) -> str:
    message = CAUSE_MESSAGES[language][rejection.cause]
    return (
        f"[{_format_header(rejection.column, language)}] {message}" if rejection.column else message
    )


def _write_csv(rows: Iterable[list[str]], separator: str) -> str:
    output = io.StringIO()
    csv.writer(output, delimiter=separator).writerows(map(escape_formula, row) for row in rows)
    return BYTE_ORDER_MARK + output.getvalue()
