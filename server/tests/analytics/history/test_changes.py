from tests.analytics.factories import (
    add_daily_records,
    add_monthly_record,
    add_monthly_records,
    add_trade_record,
)
from tests.analytics.history.queries import get_history, map_points


class TestPointChanges:
    def test_change_after_a_missing_month_is_null(self, session, zone, client):
        add_trade_record(session, zone, "2025-01-15", goods_value=90)
        add_trade_record(session, zone, "2025-03-15", goods_value=110)

        history = get_history(client, "month", "2025-Q1")

        assert map_points(history, "periodOnPeriodPercent")["2025-03"] is None

    def test_earlier_period_may_lie_outside_the_range(self, session, zone, client):
        add_trade_record(session, zone, "2024-06-01", goods_value=200)
        add_trade_record(session, zone, "2025-06-01", goods_value=250)

        history = get_history(client, "year", "2025")

        assert map_points(history, "yearOnYearPercent") == {"2025": "25.0"}
        assert history["totalComparisons"]["yearOnYear"]["changePercent"] == "25.0"

    def test_running_month_compares_the_same_days(self, session, zone, client):
        add_daily_records(session, zone, "2026-03-01", "2026-04-10")

        history = get_history(client, "month", "2026-04")

        assert map_points(history, "periodOnPeriodPercent") == {"2026-04": "0.0"}
        assert history["runningComparisons"]["periodOnPeriod"] == {
            "currentRange": {"startDate": "2026-04-01", "endDate": "2026-04-10"},
            "earlierRange": {"startDate": "2026-03-01", "endDate": "2026-03-10"},
            "currentValue": "1000.00",
            "earlierValue": "1000.00",
            "changePercent": "0.0",
        }

    def test_future_record_does_not_extend_the_compared_days(self, session, zone, client):
        add_daily_records(session, zone, "2026-03-01", "2026-04-05")
        add_trade_record(session, zone, "2062-04-05")

        history = get_history(client, "month", "2026-04")

        assert map_points(history, "periodOnPeriodPercent") == {"2026-04": "0.0"}

    def test_todays_records_count_in_the_value_but_not_the_change(self, session, zone, client):
        add_daily_records(session, zone, "2026-03-01", "2026-04-10")
        add_trade_record(session, zone, "2026-04-11T09:00", goods_value=5)

        [point] = get_history(client, "month", "2026-04")["points"]

        assert (point["value"], point["periodOnPeriodPercent"]) == ("1005.00", "0.0")

    def test_running_year_of_monthly_totals_compares_whole_months(
        self, session, zone, client, clock
    ):
        clock.set_time("2024-05-20T00:00Z")
        add_monthly_records(session, zone, "2023-01", [100] * 12 + [110] * 3)

        history = get_history(client, "year", "2024")

        comparison = history["runningComparisons"]["yearOnYear"]
        assert comparison["earlierRange"] == {"startDate": "2023-01-01", "endDate": "2023-03-31"}
        assert comparison["changePercent"] == "10.0"

    def test_running_month_is_not_compared_with_a_monthly_total(self, session, zone, client):
        add_monthly_record(session, zone, "2026-03", goods_value=3100)
        add_daily_records(session, zone, "2026-04-01", "2026-04-10")

        history = get_history(client, "month", "2026-04")

        assert map_points(history, "periodOnPeriodPercent") == {"2026-04": None}


class TestTotalChanges:
    def test_change_is_computed_from_sums(self, session, zone, client):
        for month, category_a_value in [("2025-01", 100), ("2025-02", 200)]:
            add_trade_record(
                session, zone, f"{month}-01", category="A", goods_value=category_a_value
            )
            add_trade_record(session, zone, f"{month}-01", category="B", goods_value=900)

        history = get_history(client, "month", "2025-02")

        assert history["totalComparisons"]["periodOnPeriod"]["changePercent"] == "10.0"

    def test_month_shown_by_day_is_compared_with_the_calendar_month(self, session, zone, client):
        add_daily_records(session, zone, "2025-01-01", "2025-03-31")

        comparison = get_history(client, "day", "2025-03")["totalComparisons"]["periodOnPeriod"]

        assert comparison["earlierRange"] == {"startDate": "2025-02-01", "endDate": "2025-02-28"}

    def test_months_after_the_newest_data_are_not_compared(self, session, zone, client):
        add_monthly_records(session, zone, "2024-01", [100] * 21)

        comparison = get_history(client, "month", "2025")["totalComparisons"]["yearOnYear"]

        assert comparison["earlierRange"] == {"startDate": "2024-01-01", "endDate": "2024-09-30"}
        assert comparison["changePercent"] == "0.0"

    def test_earlier_range_that_predates_the_data_is_not_compared(self, session, zone, client):
        add_monthly_records(session, zone, "2024-11", [100] * 14)

        assert get_history(client, "month", "2025")["totalComparisons"]["yearOnYear"] is None

    def test_range_over_a_year_is_compared_only_with_the_previous_one(self, session, zone, client):
        add_monthly_records(session, zone, "2022-01", [100] * 24 + [150] * 24)

        comparisons = get_history(client, "month", "2024", "2025")["totalComparisons"]

        assert comparisons["yearOnYear"] is None
        assert comparisons["periodOnPeriod"]["changePercent"] == "50.0"
