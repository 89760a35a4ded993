"""Parses numbers exactly, and rejects those that have two readings."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from itertools import chain

from tallyport.analytics.arithmetic import DECIMAL_CONTEXT
from tallyport.imports.parsing.columns import NUMBER_COLUMNS, Column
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
SEMICOLON = ";"
GROUP_SEPARATORS = {POINT: ", '", COMMA: ". '"}
PLAIN_PATTERN = re.compile(r"\d{1,15}(?:\.\d{1,15})?", re.ASCII)
NUMBER_PATTERNS = {
    mark: re.compile(
        rf"[+-]?(?=[{mark}]?\d)(\d*|[1-9]\d{{0,2}}([{separators}])\d{{3}}(\2\d{{3}})*)"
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
    mark_if_point: str | None
    """The decimal mark with which to read 1.234, or None if the file does not show it."""
    mark_if_comma: str | None
    """The same for 1,234."""

    @property
    def separator(self) -> str:
        """The CSV separator with which any of the file's rows, on their own, are read alike."""
        return COMMA if self.mark_if_point == POINT else SEMICOLON


POINT_FORMAT = NumberFormat((POINT,), POINT, POINT)


def detect_number_format(cells: Mapping[Column, list[str]], separator: str) -> NumberFormat:
    """Infer the decimal mark from the separator and the numbers that have only one reading."""
    numbers = {column: _list_marked_numbers(cells.get(column, [])) for column in NUMBER_COLUMNS}
    observed_marks = [
        mark
        for mark in NUMBER_PATTERNS
        if any(_requires_mark(text, mark) for text in chain(*numbers.values()) if mark in text)
    ]
    if separator == COMMA:
        return NumberFormat((POINT,), POINT, None if COMMA in observed_marks else POINT)
    if observed_marks:
        mark = observed_marks[0] if len(observed_marks) == 1 else None
    else:
        mark = _get_default_mark(numbers, separator)
    return NumberFormat((POINT, COMMA), mark, mark)


def _list_marked_numbers(cells: list[str]) -> list[str]:
    texts = (cell if cell.isascii() else normalize_cell(cell) for cell in cells)
    return [text for text in texts if POINT in text or COMMA in text]


def _get_default_mark(numbers: Mapping[Column, list[str]], separator: str) -> str | None:
    """Semicolons imply decimal commas, but only weights and series have three decimals."""
    if separator != SEMICOLON:
        return POINT
    fits_decimal_commas = all(
        COMMA in text and column in (Column.FREIGHT_KG, Column.VALUE)
        for column, texts in numbers.items()
        for text in texts
    )
    return COMMA if fits_decimal_commas else None


@dataclass(frozen=True)
class NumberParser:
    number_format: NumberFormat
    scale: Decimal = Decimal(1)
    currency: str | None = None
    """The currency whose symbol a cell may have, or None if the column is not money."""
    allows_negative: bool = False

    def parse_decimal(self, cell: str) -> str:
        """Return the scaled number with a decimal point, and without grouping or an exponent."""
        is_plain = self.number_format.mark_if_point == POINT and PLAIN_PATTERN.fullmatch(cell)
        return cell if is_plain and self.scale == 1 else f"{self._parse_scaled_number(cell):f}"

    def parse_count(self, cell: str) -> str:
        number = self._parse_scaled_number(cell)
        if number >= COUNT_LIMIT:
            raise InvalidCellError(Cause.NUMBER_TOO_LARGE)
        if number != int(number):
            raise InvalidCellError(Cause.FRACTIONAL_COUNT)
        return str(int(number))

    def _parse_scaled_number(self, cell: str) -> Decimal:
        number = DECIMAL_CONTEXT.multiply(self._parse_formatted_number(cell), self.scale)
        if number < 0 and not self.allows_negative:
            raise InvalidCellError(Cause.NEGATIVE_NUMBER)
        if abs(number) >= NUMBER_LIMIT:
            raise InvalidCellError(Cause.NUMBER_TOO_LARGE)
        # Unary plus turns -0.00 into 0.00.
        return DECIMAL_CONTEXT.plus(number)

    def _parse_formatted_number(self, cell: str) -> Decimal:
        text = normalize_cell(cell)
        # "120元" in a column of 万元 states a second unit, so it stays invalid.
        if self.currency and (self.scale == 1 or not text[-1:].isalpha()):
            text = _remove_currency_symbol(text, self.currency)
        mark = _select_decimal_mark(text, self.number_format)
        if len(text) > MAX_NUMBER_LENGTH:
            raise InvalidCellError(Cause.NUMBER_TOO_LARGE)
        number = Decimal(text.translate(TRANSLATIONS[mark]))
        if "e+" in text and abs(number) >= MIN_ROUNDED_NUMBER and _has_omitted_digits(number):
            raise InvalidCellError(Cause.ROUNDED_NUMBER)
        return number


def _remove_currency_symbol(text: str, currency: str) -> str:
    for word in CURRENCY_PATTERN.findall(text):
        if word.strip() not in list_currency_words(currency):
            raise InvalidCellError(Cause.CURRENCY_MISMATCH)
    return CURRENCY_PATTERN.sub("", text)


def _list_possible_marks(text: str) -> list[str]:
    return [mark for mark, pattern in NUMBER_PATTERNS.items() if pattern.fullmatch(text)]


def _requires_mark(cell: str, mark: str) -> bool:
    return _list_possible_marks(CURRENCY_PATTERN.sub("", normalize_cell(cell))) == [mark]


def _select_decimal_mark(text: str, number_format: NumberFormat) -> str:
    marks = _list_possible_marks(text)
    if not marks or marks[0] not in number_format.allowed_marks:
        raise InvalidCellError(Cause.INVALID_NUMBER)
    if len(marks) == 1 or (POINT not in text and COMMA not in text):
        return marks[0]
    mark = number_format.mark_if_point if POINT in text else number_format.mark_if_comma
    if mark is None:
        raise InvalidCellError(Cause.AMBIGUOUS_NUMBER)
    return mark


def _has_omitted_digits(number: Decimal) -> bool:
    return len(number.as_tuple().digits) <= number.adjusted()
