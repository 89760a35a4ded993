from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tallyport.analytics.compared_ranges import list_compared_ranges
from tallyport.analytics.periods import Period, PeriodType
from tests.analytics.factories import parse_range


def list_candidates(current_key, earlier_key, today, newest_data_date=None):
    return list_compared_ranges(
        parse_range(current_key),
        parse_range(earlier_key),
        today=date.fromisoformat(today),
        newest_data_date=date.fromisoformat(newest_data_date or today),
    )


def test_ended_period_is_compared_whole():
    candidates = list_candidates("2026-03", "2026-02", "2026-04-01", newest_data_date="2026-03-05")

    assert candidates == [(parse_range("2026-03"), parse_range("2026-02"))]


@pytest.mark.parametrize(
    ("current_key", "earlier_key", "today", "expected_end_dates"),
    [
        ("2026-04", "2026-03", "2026-04-11", ["2026-04-10", "2026-03-10"]),
        ("2026-03", "2026-02", "2026-03-31", ["2026-03-28", "2026-02-28"]),
        ("2024-03", "2024-02", "2024-03-31", ["2024-03-29", "2024-02-29"]),
        ("2026-Q2", "2026-Q1", "2026-05-11", ["2026-05-10", "2026-02-09"]),
        ("2024", "2023", "2024-03-11", ["2024-03-10", "2023-03-11"]),
    ],
)
def test_running_period_compares_equal_day_counts(
    current_key, earlier_key, today, expected_end_dates
):
    ranges = list_candidates(current_key, earlier_key, today)[0]

    assert [str(date_range.end_date) for date_range in ranges] == expected_end_dates


def test_running_period_stops_at_the_newest_data():
    ranges = list_candidates("2026-04", "2026-03", "2026-04-11", newest_data_date="2026-04-05")[0]

    assert ranges.current == parse_range("2026-04-01", "2026-04-05")


def test_whole_months_are_the_second_candidate():
    candidates = list_candidates("2024", "2023", "2024-03-11")

    assert candidates[1] == (parse_range("2024-01", "2024-02"), parse_range("2023-01", "2023-02"))


@pytest.mark.parametrize("today", ["2026-04-01", "2026-01-15"])
def test_period_without_a_complete_day_has_no_comparison(today):
    assert list_candidates("2026-04", "2026-03", today) == []


@given(st.sampled_from(PeriodType), st.dates(date(2020, 1, 1), date(2030, 1, 1)))
def test_compared_ranges_exclude_today_and_stay_within_their_periods(period_type, today):
    period = Period.from_date(period_type, today)
    previous = period.get_previous()

    for current, earlier in list_candidates(period.key, previous.key, str(today)):
        assert period.start_date == current.start_date <= current.end_date < today
        assert previous.start_date == earlier.start_date <= earlier.end_date <= previous.end_date
