"""The causes for which a row is rejected."""

from enum import StrEnum, auto
from uuid import UUID

from tallyport.imports.parsing.columns import Column
from tallyport.schemas import ApiModel


class Cause(StrEnum):
    BLANK_VALUE = auto()
    INVALID_NUMBER = auto()
    AMBIGUOUS_NUMBER = auto()
    ROUNDED_NUMBER = auto()
    NEGATIVE_NUMBER = auto()
    NUMBER_TOO_LARGE = auto()
    FRACTIONAL_COUNT = auto()
    CURRENCY_MISMATCH = auto()
    INVALID_DATE = auto()
    INVALID_MONTH = auto()
    YEAR_NOT_FIRST = auto()
    YEAR_OUT_OF_RANGE = auto()
    NONEXISTENT_TIME = auto()
    UNKNOWN_VALUE = auto()
    TEXT_TOO_LONG = auto()
    INVALID_TEXT = auto()
    TOTAL_ROW = auto()
    EXTRA_CELLS = auto()
    DUPLICATE_ROW = auto()
    DUPLICATE_RECORD_ID = auto()
    DUPLICATE_MONTH = auto()
    SOURCE_MISMATCH = auto()


class InvalidCellError(Exception):
    def __init__(self, cause: Cause) -> None:
        super().__init__(cause)
        self.cause = cause


class Rejection(ApiModel):
    """One fault of a row. A duplicate names the line or the batch that it conflicts with."""

    cause: Cause
    column: Column | None = None
    conflicting_line: int | None = None
    conflicting_batch_id: UUID | None = None
    conflicting_file_name: str | None = None
