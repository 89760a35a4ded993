"""The clock's date is 11 April 2026."""

import pytest

from tests.analytics.factories import (
    add_daily_records,
    add_monthly_record,
    add_monthly_records,
    add_trade_record,
)


@pytest.fixture
def add_months(session, zone):
    return lambda first_month, month_count, **columns: add_monthly_records(
        session, zone, first_month, [100] * month_count, **columns
    )


def get_month_range(forecast):
    assert forecast["eligibility"]["canRun"]
    return forecast["actuals"][0]["month"], forecast["actuals"][-1]["month"]


def test_empty_zone_has_no_history(get_forecast):
    assert get_forecast()["eligibility"] == {
        "canRun": False,
        "scope": None,
        "monthCount": 0,
        "requiredMonthCount": 72,
        "missingMonths": [],
        "incompleteMonth": None,
    }


def test_run_without_72_months_is_refused(add_months, queue_run):
    add_months("2020-05", 71)

    response = queue_run()

    assert (response.status_code, response.json()["code"]) == (422, "insufficient_history")
    assert response.json()["details"] == {"monthCount": 71, "requiredMonthCount": 72}


def test_eligibility_lists_missing_months(add_months, get_forecast):
    add_months("2020-05", 8)
    add_months("2021-02", 62)

    eligibility = get_forecast()["eligibility"]

    assert (eligibility["monthCount"], eligibility["missingMonths"]) == (70, ["2020-04", "2021-01"])


def test_newest_72_months_are_selected(add_months, get_forecast):
    add_months("2018-01", 96)

    assert get_month_range(get_forecast()) == ("2020-01", "2025-12")


def test_isolated_newer_month_does_not_hide_72_consecutive_months(add_months, get_forecast):
    add_months("2020-01", 72)
    add_months("2026-03", 1)

    assert get_month_range(get_forecast()) == ("2020-01", "2025-12")


def test_running_month_is_not_fitted(add_months, get_forecast):
    add_months("2020-04", 73)

    forecast = get_forecast()

    assert get_month_range(forecast) == ("2020-04", "2026-03")
    assert forecast["eligibility"]["incompleteMonth"] == "2026-04"


def test_running_month_counts_when_history_is_one_short(add_months, get_forecast):
    add_months("2020-05", 72)

    assert get_month_range(get_forecast()) == ("2020-05", "2026-03")


def test_month_ends_at_midnight_of_zone(add_months, get_forecast, clock):
    add_months("2020-04", 73)
    clock.set_time("2026-04-30T16:00Z")

    assert get_month_range(get_forecast()) == ("2020-05", "2026-04")


def test_future_months_do_not_count(add_months, get_forecast):
    add_months("2020-06", 80)

    assert get_forecast()["eligibility"]["monthCount"] == 71


def test_future_record_does_not_move_the_counted_months(session, zone, add_months, get_forecast):
    add_months("2019-01", 60)
    add_trade_record(session, zone, "2062-03-05")

    assert get_forecast()["eligibility"]["monthCount"] == 60


@pytest.mark.parametrize(("last_day", "expected_month"), [("07", "2026-01"), ("08", "2026-02")])
def test_last_month_needs_80_percent_of_usual_days(
    session, zone, add_months, get_forecast, last_day, expected_month
):
    add_months("2020-01", 72)
    add_daily_records(session, zone, "2026-01-01", "2026-01-10")
    add_daily_records(session, zone, "2026-02-01", f"2026-02-{last_day}")

    assert get_month_range(get_forecast())[1] == expected_month


def test_few_days_after_monthly_totals_are_incomplete(session, zone, add_months, get_forecast):
    add_months("2020-03", 72)
    add_daily_records(session, zone, "2026-03-28", "2026-04-02")

    assert get_month_range(get_forecast()) == ("2020-03", "2026-02")


def test_monthly_total_replaces_trade_records(session, zone, history, get_forecast):
    add_trade_record(session, zone, "2026-03-05", goods_value=1000)

    assert get_forecast()["actuals"][-1] == {"month": "2026-03", "value": "72.00"}


def test_month_is_sum_of_both_directions(session, zone, history, get_forecast):
    add_monthly_record(session, zone, "2026-03", 28, direction="export")

    assert get_forecast()["actuals"][-1]["value"] == "100.00"


@pytest.mark.parametrize(
    ("month_counts", "expected_scope"),
    [
        ({"zone": 72, "newRetail": 72, "macro": 72}, "zone"),
        ({"zone": 71, "newRetail": 72, "macro": 72}, "newRetail"),
        ({"zone": 71, "macro": 72}, "macro"),
        ({"zone": 3, "macro": 60}, "macro"),
    ],
)
def test_scope_is_selected_by_priority(add_months, get_forecast, month_counts, expected_scope):
    for scope, month_count in month_counts.items():
        add_months("2020-01", month_count, scope=scope)

    assert get_forecast()["eligibility"]["scope"] == expected_scope


def test_scopes_are_not_joined(add_months, get_forecast):
    add_months("2020-01", 36, scope="macro")
    add_months("2023-01", 36, scope="zone")

    assert get_forecast()["eligibility"]["monthCount"] == 36


def test_blank_metric_is_not_history(add_months, queue_run):
    add_months("2020-01", 72, order_count=None)

    assert queue_run("orderCount").status_code == 422


def test_months_of_other_zone_do_not_count(session, other_zone, get_forecast):
    add_monthly_records(session, other_zone, "2020-01", [100] * 72)

    assert get_forecast()["eligibility"]["monthCount"] == 0
