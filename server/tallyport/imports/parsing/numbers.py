"""Parses numbers exactly, and rejects those that have two readings."""

import re
from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal

from tallyport.analytics.arithmetic import DECIMAL_CONTEXT
from tallyport.imports.parsing.rejections import Cause, InvalidCellError
from tallyport.imports.parsing.text import normalize_cell
from tallyport.imports.parsing.units import CURRENCY_WORDS, join_alternatives, list_currency_words

MAX_NUMBER_LENGTH = 40
NUMBER_LIMIT = Decimal(10) ** 15
COUNT_LIMIT = Decimal(10) ** 11
# From this size, a spreadsheet saves a number that overflows its column as 1.23E+08.
MIN_ROUNDED_NUMBER = Decimal(10) ** 8

POINT = "."
COMMA = ","
GROUP_SEPARATORS = {POINT: ", '", COMMA: ". '"}
NUMBER_PATTERNS = {
    mark: re.compile(
        rf"[+-]?(?=[{mark}]?\d)(\d*|[1-9]\d{{0,2}}([{separators}]\d{{3}})+)"
        rf"([{mark}]\d*)?(e[+-]?0?\d{{1,2}})?",
        re.ASCII,
    )
    for mark, separators in GROUP_SEPARATORS.items()
}
TRANSLATIONS = {
    mark: str.maketrans(mark, POINT, separators) for mark, separators in GROUP_SEPARATORS.items()
}
ANY_CURRENCY = join_alternatives(list_currency_words(*CURRENCY_WORDS))
CURRENCY_PATTERN = re.compile(rf"(?:^|(?<=^-))(?:{ANY_CURRENCY}) ?| ?(?:{ANY_CURRENCY})$")


@dataclass(frozen=True)
class NumberFormat:
    allowed_marks: tuple[str, ...]
    """The decimal marks that the file's separator allows."""
    observed_marks: tuple[str, ...]
    """The decimal marks of the file's numbers that have only one reading."""


def detect_number_format(cells: Collection[str], separator: str) -> NumberFormat:
    observed_marks = tuple(
        mark
        for mark in NUMBER_PATTERNS
        if any(_requires_mark(cell, mark) for cell in cells if mark in cell)
    )
    return NumberFormat((POINT,) if separator == COMMA else (POINT, COMMA), observed_marks)


def parse_number(cell: str, number_format: NumberFormat, scale: Decimal = Decimal(1)) -> Decimal:
    text = normalize_cell(cell)
    mark = _select_decimal_mark(text, number_format)
    number = Decimal(text.translate(TRANSLATIONS[mark]))
    if "e+" in text and abs(number) >= MIN_ROUNDED_NUMBER and _has_omitted_digits(number):
        raise InvalidCellError(Cause.ROUNDED_NUMBER)
    number = DECIMAL_CONTEXT.multiply(number, scale)
    if abs(number) >= NUMBER_LIMIT or len(text) > MAX_NUMBER_LENGTH:
        raise InvalidCellError(Cause.NUMBER_TOO_LARGE)
    return number


def parse_quantity(cell: str, number_format: NumberFormat, scale: Decimal) -> Decimal:
    number = parse_number(cell, number_format, scale)
    if number < 0:
        raise InvalidCellError(Cause.NEGATIVE_NUMBER)
    return number


def parse_count(cell: str, number_format: NumberFormat, scale: Decimal) -> int:
    number = parse_quantity(cell, number_format, scale)
    if number >= COUNT_LIMIT:
        raise InvalidCellError(Cause.NUMBER_TOO_LARGE)
    if number != int(number):
        raise InvalidCellError(Cause.FRACTIONAL_COUNT)
    return int(number)


def parse_money(cell: str, number_format: NumberFormat, scale: Decimal, currency: str) -> Decimal:
    text = normalize_cell(cell)
    if words := CURRENCY_PATTERN.findall(text):
        if any(word.strip() not in list_currency_words(currency) for word in words):
            raise InvalidCellError(Cause.CURRENCY_MISMATCH)
        text = CURRENCY_PATTERN.sub("", text)
    return parse_quantity(text, number_format, scale)


def _list_possible_marks(text: str) -> list[str]:
    return [mark for mark, pattern in NUMBER_PATTERNS.items() if pattern.fullmatch(text)]


def _requires_mark(cell: str, mark: str) -> bool:
    return _list_possible_marks(CURRENCY_PATTERN.sub("", normalize_cell(cell))) == [mark]


def _select_decimal_mark(text: str, number_format: NumberFormat) -> str:
    marks = _list_possible_marks(text)
    if len(marks) > 1 and (POINT in text or COMMA in text):
        return _resolve_ambiguous_mark(text, number_format)
    if not marks or marks[0] not in number_format.allowed_marks:
        raise InvalidCellError(Cause.INVALID_NUMBER)
    return marks[0]


def _resolve_ambiguous_mark(text: str, number_format: NumberFormat) -> str:
    """Return the decimal mark of a number such as 1.234 or 1,234, from the rest of the file."""
    if COMMA not in number_format.allowed_marks:
        if POINT in text or COMMA not in number_format.observed_marks:
            return POINT
    elif len(number_format.observed_marks) == 1:
        return number_format.observed_marks[0]
    raise InvalidCellError(Cause.AMBIGUOUS_NUMBER)


def _has_omitted_digits(number: Decimal) -> bool:
    return len(number.as_tuple().digits) <= number.adjusted()
