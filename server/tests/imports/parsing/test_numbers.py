from contextlib import suppress
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tallyport.imports.parsing.numbers import POINT_FORMAT, NumberParser, detect_number_format
from tallyport.imports.parsing.rejections import InvalidCellError

AMOUNTS = st.integers(0, 4).flatmap(lambda places: st.decimals(0, 10**12, places=places))


def parse_money(cell, separator=",", other_cells=()):
    number_format = detect_number_format({"goodsValue": [cell, *other_cells]}, separator)
    return Decimal(NumberParser(number_format, currency="CNY").parse_decimal(cell))


def parse_count(cell, scale=1):
    return NumberParser(POINT_FORMAT, Decimal(scale)).parse_count(cell)


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("12,345.60", "12345.60"),
        ("1,234", "1234"),
        ("1.234", "1.234"),
        ("1\u00a0234.5", "1234.5"),
        ("¥120", "120"),
        ("￥ １，２００．５", "1200.5"),
        ("120元", "120"),
        ("CNY 120", "120"),
        (".5", "0.5"),
        ("1.2345E+03", "1234.5"),
        ("1.23456789012E+11", "123456789012"),
        ("0.30000000000000004", "0.30000000000000004"),
    ],
)
def test_number_is_read_exactly(cell, expected):
    assert parse_money(cell) == Decimal(expected)


@pytest.mark.parametrize(
    ("cell", "cause"),
    [
        ("12,34", "invalid_number"),
        ("0,123", "invalid_number"),
        ("1.234,5", "invalid_number"),
        ("1 234,567", "invalid_number"),
        ("inf", "invalid_number"),
        ("nan", "invalid_number"),
        ("1_000", "invalid_number"),
        ("10²", "invalid_number"),
        ("(120)", "invalid_number"),
        ("1.2万元", "invalid_number"),
        ("1e999999999", "invalid_number"),
        ("-0.01", "negative_number"),
        ("-¥120", "negative_number"),
        ("1000000000000000", "number_too_large"),
        ("1.23E+11", "rounded_number"),
        ("$120", "currency_mismatch"),
        ("120美元", "currency_mismatch"),
    ],
)
def test_number_is_rejected_with_its_cause(cell, cause):
    with pytest.raises(InvalidCellError, match=cause):
        parse_money(cell)


@pytest.mark.parametrize("separator", [";", "\t"])
@pytest.mark.parametrize(
    ("cell", "other_cell", "expected"),
    [
        ("1.234", "12,5", "1234"),
        ("1,234", "12,5", "1.234"),
        ("1.234", "12.5", "1.234"),
        ("1,234", "12.5", "1234"),
        ("１，２３４", "１２．５", "1234"),
        ("1.234,5", "7", "1234.5"),
    ],
)
def test_other_numbers_determine_the_decimal_mark(separator, cell, other_cell, expected):
    assert parse_money(cell, separator, [other_cell]) == Decimal(expected)


@pytest.mark.parametrize(
    ("cell", "separator", "expected"),
    [("1.250", "\t", "1.250"), ("1,250", "\t", "1250"), ("1,250", ";", "1.250")],
)
def test_separator_determines_the_mark_of_a_weight_if_no_number_does(cell, separator, expected):
    number_format = detect_number_format({"freightKg": [cell], "goodsValue": ["7"]}, separator)

    assert NumberParser(number_format).parse_decimal(cell) == expected


def test_negative_zero_loses_its_sign():
    assert str(parse_money("-0.00")) == "0.00"


@pytest.mark.parametrize(
    ("cell", "separator", "other_cells"),
    [
        ("1.234", ";", ["7"]),
        ("1,234", ";", ["7"]),
        ("1.234", ";", ["1.5", "1,5"]),
        ("1,234", ",", ["12,34"]),
    ],
)
def test_number_with_two_readings_is_rejected(cell, separator, other_cells):
    with pytest.raises(InvalidCellError, match="ambiguous_number"):
        parse_money(cell, separator, other_cells)


@pytest.mark.parametrize(
    ("cell", "scale", "expected"), [("12.0", 1, "12"), ("1.25", 10_000, "12500")]
)
def test_count_that_is_whole_after_scaling_is_read(cell, scale, expected):
    assert parse_count(cell, scale) == expected


@pytest.mark.parametrize(
    ("cell", "cause"), [("1.5", "fractional_count"), ("100000000000", "number_too_large")]
)
def test_count_is_rejected_with_its_cause(cell, cause):
    with pytest.raises(InvalidCellError, match=cause):
        parse_count(cell)


@pytest.mark.parametrize(
    ("marks", "separator"), [(",.", ";"), (",.", "\t"), (".,", ";"), (" ,", ";"), ("'.", ";")]
)
@given(st.lists(AMOUNTS, min_size=1, max_size=3))
def test_consistently_formatted_numbers_are_exact_or_ambiguous(marks, separator, amounts):
    cells = [f"{amount:,f}".translate(str.maketrans(",.", marks)) for amount in amounts]

    try:
        result = parse_money(cells[0], separator, cells)
    except InvalidCellError as error:
        result = error.cause

    assert result in (amounts[0], "ambiguous_number")


@given(st.text("0123456789.,+-eE ¥'٣", max_size=8), st.sampled_from(",;"))
def test_arbitrary_text_is_rejected_or_within_the_limits(cell, separator):
    with suppress(InvalidCellError):
        assert 0 <= parse_money(cell, separator) < 10**15
