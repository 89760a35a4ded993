from decimal import Decimal
from fractions import Fraction

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tallyport.analytics.arithmetic import compute_change_percent, round_value, sum_values
from tallyport.enums import Metric

VALUES = st.decimals("0.000001", 10**20, places=6)


@given(st.lists(st.none() | VALUES))
def test_sum_is_exact_and_skips_missing_values(values):
    fractions = [Fraction(value) for value in values if value is not None]

    assert sum_values(values) == (sum(fractions) if fractions else None)


@given(VALUES, VALUES)
def test_change_is_the_nearest_tenth_of_a_percent(current, earlier):
    exact_percent = (Fraction(current) / Fraction(earlier) - 1) * 100

    change_percent = compute_change_percent(current, earlier)

    assert abs(Fraction(change_percent) - exact_percent) <= Fraction(1, 20)


@pytest.mark.parametrize(
    ("current", "earlier", "expected"),
    [("800.20", "1000.25", "-20.0"), ("100.25", "100", "0.3"), ("99.99", "100", "0.0")],
)
def test_change_is_rounded_half_up_without_a_negative_zero(current, earlier, expected):
    assert str(compute_change_percent(Decimal(current), Decimal(earlier))) == expected


@pytest.mark.parametrize(
    ("current", "earlier"), [(Decimal(1), Decimal(0)), (Decimal(1), None), (None, Decimal(1))]
)
def test_change_needs_two_values_and_a_nonzero_base(current, earlier):
    assert compute_change_percent(current, earlier) is None


def test_money_is_rounded_half_up():
    assert round_value(Decimal("1.365"), Metric.GOODS_VALUE) == Decimal("1.37")
