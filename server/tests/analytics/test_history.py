import pytest

from tests.analytics.factories import (
    add_daily_records,
    add_monthly_record,
    add_monthly_records,
    add_trade_record,
    parse_range,
)


def request_history(client, granularity, start_key, end_key=None, **parameters):
    start_date, end_date = parse_range(start_key, end_key)
    dates = {"startDate": str(start_date), "endDate": str(end_date)}
    return client.get("/history", params={"granularity": granularity} | dates | parameters)


def get_history(client, *arguments, **parameters):
    return request_history(client, *arguments, **parameters).raise_for_status().json()


def map_points(history, field="value"):
    return {point["period"]: point[field] for point in history["points"]}


class TestBuckets:
    def test_day_boundary_is_the_zones_midnight(self, session, zone, client):
        add_trade_record(session, zone, "2025-03-31T15:59:59Z", goods_value=10)
        add_trade_record(session, zone, "2025-03-31T16:00:00Z", goods_value=20)

        history = get_history(client, "day", "2025-03-31", "2025-04-01")

        assert map_points(history) == {"2025-03-31": "10.00", "2025-04-01": "20.00"}

    def test_month_without_records_is_null(self, session, zone, client):
        add_trade_record(session, zone, "2025-01-15", goods_value=90)
        add_trade_record(session, zone, "2025-03-15", goods_value=110)

        history = get_history(client, "month", "2025-Q1")

        assert map_points(history) == {"2025-01": "90.00", "2025-02": None, "2025-03": "110.00"}
        assert history["total"] == "200.00"

    def test_empty_zone_has_a_null_total(self, client):
        assert get_history(client, "month", "2026")["total"] is None

    def test_range_is_widened_to_whole_buckets(self, session, zone, client):
        add_daily_records(session, zone, "2025-03-01", "2025-03-31")

        history = get_history(client, "month", "2025-03-10", "2025-03-12")

        assert history["range"] == {"startDate": "2025-03-01", "endDate": "2025-03-31"}
        assert history["total"] == "3100.00"

    def test_total_is_rounded_half_up_after_summing(self, session, zone, client):
        add_daily_records(session, zone, "2025-03-01", "2025-03-03", goods_value="0.455")

        assert get_history(client, "day", "2025-03")["total"] == "1.37"

    @pytest.mark.parametrize(
        ("metric", "expected_total"),
        [
            ("goodsValue", "100.00"),
            ("orderCount", "1"),
            ("freightKg", "1.000"),
            ("taxPaid", "10.00"),
        ],
    )
    def test_metric_selects_the_column(self, session, zone, client, metric, expected_total):
        add_trade_record(session, zone, "2025-03-01")

        assert get_history(client, "year", "2025", metric=metric)["total"] == expected_total

    @pytest.mark.parametrize(
        ("direction", "expected_totals"),
        [
            ("both", ["21.00", "1.00", "20.00"]),
            ("import", ["1.00", "1.00", None]),
            ("export", ["20.00", None, "20.00"]),
        ],
    )
    def test_direction_filters_the_records(self, session, zone, client, direction, expected_totals):
        add_trade_record(session, zone, "2025-03-01", direction="import", goods_value=1)
        add_trade_record(session, zone, "2025-03-01", direction="export", goods_value=20)

        history = get_history(client, "month", "2025", direction=direction)

        assert [history["total"], history["importTotal"], history["exportTotal"]] == expected_totals

    def test_running_bucket_is_marked_unfinished(self, client):
        history = get_history(client, "month", "2026-03", "2026-04")

        assert map_points(history, "isUnfinished") == {"2026-03": False, "2026-04": True}


class TestMonthlyTotals:
    def test_monthly_total_is_marked(self, session, zone, client):
        add_monthly_record(session, zone, "2025-01")
        add_trade_record(session, zone, "2025-02-01")

        history = get_history(client, "month", "2025-01", "2025-02")

        assert map_points(history, "hasMonthlyTotal") == {"2025-01": True, "2025-02": False}

    def test_days_show_trade_records_and_report_the_omitted_total(self, session, zone, client):
        add_monthly_record(session, zone, "2025-01", goods_value=300)
        add_trade_record(session, zone, "2025-01-05", goods_value=20)

        history = get_history(client, "day", "2025-01")

        assert (history["total"], history["omitsMonthlyTotals"]) == ("20.00", True)

    def test_total_is_null_when_a_month_left_the_metric_blank(self, session, zone, client):
        add_monthly_record(session, zone, "2025-01", scope="macro", order_count=None)
        add_monthly_record(session, zone, "2025-02", scope="macro", order_count=5)

        history = get_history(
            client, "month", "2025-01", "2025-02", scope="macro", metric="orderCount"
        )

        assert map_points(history) == {"2025-01": None, "2025-02": "5"}
        assert (history["total"], history["hasBlankValue"]) == (None, True)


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


class TestLimits:
    @pytest.mark.parametrize(
        ("granularity", "start_key", "end_key", "expected_count"),
        [
            ("day", "2024", "2024", 366),
            ("month", "2190", "2199", 120),
            ("year", "1900", "1919", 20),
        ],
    )
    def test_range_at_the_limit_is_accepted(
        self, client, granularity, start_key, end_key, expected_count
    ):
        assert len(get_history(client, granularity, start_key, end_key)["points"]) == expected_count

    @pytest.mark.parametrize(
        ("granularity", "start_date", "end_date", "expected_code"),
        [
            ("day", "2024-01-01", "2025-01-01", "range_too_long"),
            ("month", "2015-01-31", "2025-01-01", "range_too_long"),
            ("year", "2005-12-31", "2025-01-01", "range_too_long"),
            ("month", "2025-01-02", "2025-01-01", "range_reversed"),
            ("year", "0001-01-01", "0002-01-01", "invalid_request"),
            ("year", "9999-01-01", "9999-12-31", "invalid_request"),
        ],
    )
    def test_invalid_range_is_refused(
        self, client, granularity, start_date, end_date, expected_code
    ):
        parameters = {"granularity": granularity, "startDate": start_date, "endDate": end_date}

        response = client.get("/history", params=parameters)

        assert (response.status_code, response.json()["code"]) == (422, expected_code)

    def test_macro_scope_has_no_days(self, client):
        response = request_history(client, "day", "2025-01", scope="macro")

        assert (response.status_code, response.json()["code"]) == (422, "scope_is_monthly")


def test_coverage_gives_the_limit_and_data_range_of_each_granularity(session, zone, client):
    add_monthly_record(session, zone, "2017-02")

    coverage = client.get("/history/coverage").json()

    february = {"startDate": "2017-02-01", "endDate": "2017-02-28"}
    assert coverage["today"] == "2026-04-11"
    assert coverage["scopes"]["zone"] == {
        "day": {"maxBucketCount": 366, "dataRange": None, "latestDataDate": None},
        "month": {"maxBucketCount": 120, "dataRange": february, "latestDataDate": "2017-02-28"},
        "year": {"maxBucketCount": 20, "dataRange": february, "latestDataDate": "2017-02-28"},
    }


def test_latest_data_date_ignores_a_future_record(session, zone, client):
    add_trade_record(session, zone, "2017-02-10")
    add_trade_record(session, zone, "2030-01-01")

    coverage = client.get("/history/coverage").json()

    assert coverage["scopes"]["zone"]["month"]["latestDataDate"] == "2017-02-10"
