from datetime import date
from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tallyport.analytics.periods import (
    MAX_DATE,
    MIN_DATE,
    ONE_DAY,
    DateRange,
    Period,
    PeriodType,
    list_periods,
)
from tests.analytics.factories import parse_range

DATES = st.dates(MIN_DATE, MAX_DATE)
PERIOD_TYPES = st.sampled_from(PeriodType)


@given(PERIOD_TYPES, DATES)
def test_period_contains_its_date(period_type, day):
    period = Period.from_date(period_type, day)

    assert period.start_date <= day <= period.end_date


@given(PERIOD_TYPES, DATES)
def test_key_parses_to_the_same_period(period_type, day):
    period = Period.from_date(period_type, day)

    assert Period.from_key(period.key) == period


@given(PERIOD_TYPES, DATES, st.integers(0, 800))
def test_listed_periods_cover_the_range_without_gap_or_overlap(period_type, start_date, offset):
    end_date = start_date + ONE_DAY * offset

    periods = list_periods(period_type, DateRange(start_date, end_date))

    assert periods[0] == Period.from_date(period_type, start_date)
    assert periods[-1] == Period.from_date(period_type, end_date)
    assert all(first.end_date + ONE_DAY == second.start_date for first, second in pairwise(periods))


@given(PERIOD_TYPES, DATES, st.integers(0, 800))
def test_previous_period_ends_on_the_day_before(period_type, start_date, offset):
    period = Period.from_range(period_type, DateRange(start_date, start_date + ONE_DAY * offset))

    assert period.get_previous().end_date == period.start_date - ONE_DAY


@pytest.mark.parametrize(
    ("key", "expected_range"),
    [
        ("2024", (date(2024, 1, 1), date(2024, 12, 31))),
        ("2024-Q4", (date(2024, 10, 1), date(2024, 12, 31))),
        ("2024-02", (date(2024, 2, 1), date(2024, 2, 29))),
        ("2100-02", (date(2100, 2, 1), date(2100, 2, 28))),
    ],
)
def test_key_names_a_calendar_period(key, expected_range):
    assert Period.from_key(key).date_range == expected_range


@pytest.mark.parametrize(
    "key",
    ["", "26", "0000", "9999", "2026-00", "2026-13", "2026-Q5", "2026-02-30", "２０２６", "2026\n"],
)
def test_malformed_key_is_rejected(key):
    with pytest.raises(ValueError, match=r"period|month"):
        Period.from_key(key)


@pytest.mark.parametrize(
    ("key", "expected_key"),
    [
        ("2024-02-29", "2023-02-28"),
        ("2025-03-01", "2024-03-01"),
        ("2025-02", "2024-02"),
        ("2025-Q1", "2024-Q1"),
        ("2025", "2024"),
    ],
)
def test_year_earlier_period_has_the_same_calendar_dates(key, expected_key):
    assert Period.from_key(key).get_year_earlier().date_range == parse_range(expected_key)
