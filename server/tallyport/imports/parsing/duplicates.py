"""Rejects the rows that repeat an earlier row of the same table."""

from collections.abc import Hashable

from tallyport.imports.parsing.columns import Column
from tallyport.imports.parsing.dates import get_instant
from tallyport.imports.parsing.rejections import Cause, Rejection
from tallyport.imports.parsing.table import ParsedTable

TRADE_KEY_COLUMNS = (Column.OCCURRED_AT, Column.DIRECTION, Column.SOURCE, Column.CATEGORY)
COLUMN_BY_DUPLICATE_CAUSE = {
    Cause.DUPLICATE_ROW: Column.OCCURRED_AT,
    Cause.DUPLICATE_RECORD_ID: Column.RECORD_ID,
    Cause.DUPLICATE_MONTH: Column.MONTH,
}


def reject_repeated_months(parsed: ParsedTable, *key_columns: Column) -> None:
    index_by_key: dict[Hashable, int] = {}
    for index, *key in parsed.iterate_valid_rows(*key_columns):
        first_index = index_by_key.setdefault(tuple(key), index)
        if first_index != index:
            _reject_repeated_row(parsed, index, first_index, Cause.DUPLICATE_MONTH)


def reject_repeated_trade_rows(parsed: ParsedTable) -> None:
    """Reject a repeated `recordId`, and a repeated key unless both rows have a `recordId`."""
    index_by_record_id: dict[Hashable, int] = {}
    index_by_key: dict[Hashable, int] = {}
    index_by_key_without_id: dict[Hashable, int] = {}
    rows = parsed.iterate_valid_rows(*TRADE_KEY_COLUMNS, Column.BUYER_AGE_BAND, Column.RECORD_ID)
    for index, timestamp, direction, source, category, age_band, record_id in rows:
        key = (get_instant(timestamp, parsed.time_zone), direction, source, category, age_band)
        conflicting_indexes = index_by_key_without_id if record_id else index_by_key
        if record_id and (source, record_id) in index_by_record_id:
            first_index = index_by_record_id[source, record_id]
            _reject_repeated_row(parsed, index, first_index, Cause.DUPLICATE_RECORD_ID)
        elif key in conflicting_indexes:
            _reject_repeated_row(parsed, index, conflicting_indexes[key], Cause.DUPLICATE_ROW)
        elif record_id:
            index_by_key[key] = index_by_record_id[source, record_id] = index
        else:
            index_by_key[key] = index_by_key_without_id[key] = index


def _reject_repeated_row(parsed: ParsedTable, index: int, first_index: int, cause: Cause) -> None:
    rejection = Rejection(
        cause=cause,
        column=COLUMN_BY_DUPLICATE_CAUSE[cause],
        conflicting_line=parsed.table.lines[first_index],
    )
    parsed.reject_row(index, rejection)
