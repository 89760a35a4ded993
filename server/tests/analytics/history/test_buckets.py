import pytest

from tests.analytics.factories import (
    add_daily_records,
    add_monthly_record,
    add_trade_record,
)
from tests.analytics.history.queries import get_history, map_points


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
