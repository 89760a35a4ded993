import pytest

from tests.analytics.analysis.factories import add_category_sales
from tests.analytics.analysis.queries import get_analysis
from tests.analytics.factories import (
    add_daily_records,
    add_monthly_record,
    add_trade_records,
)
from tests.analytics.history.queries import get_history
from tests.reports.queries import generate_report


def generate_summary(client, period_key="2026-03"):
    return generate_report(client, period_key)["summary"]


def list_values(figure):
    return [figure["value"], figure["yearOnYearPercent"], figure["changePercent"]]


def test_history_analysis_and_report_give_one_total(client, session, zone):
    rows = [
        {"occurred_at": "2025-03-31T15:59:59Z", "goods_value": 10},
        {"occurred_at": "2025-03-31T16:00:00Z", "goods_value": "0.455"},
        {"occurred_at": "2025-05-10", "goods_value": "0.455", "category": "Food", "source": "mall"},
        {"occurred_at": "2025-06-30T23:59", "goods_value": "0.455", "direction": "export"},
    ]
    add_trade_records(session, zone, rows)

    totals = {
        get_history(client, "month", "2025-Q2")["total"],
        get_analysis(client, "2025-Q2", dimension="time")["total"],
        get_analysis(client, "2025-Q2", dimension="category")["total"],
        generate_summary(client, "2025-Q2")["totals"]["goodsValue"]["value"],
    }

    assert totals == {"1.37"}


class TestEndedMonth:
    @pytest.fixture
    def summary(self, client, session, zone):
        rows = [
            {"occurred_at": "2025-01-10", "goods_value": 300},
            {"occurred_at": "2025-03-10", "goods_value": 200, "order_count": 4},
            {"occurred_at": "2026-02-10", "goods_value": 400, "order_count": 3},
            {"occurred_at": "2026-02-11", "goods_value": 100, "direction": "export"},
            {"occurred_at": "2026-03-10", "goods_value": 100, "order_count": 2},
            {"occurred_at": "2026-03-11", "goods_value": 150, "direction": "export"},
            {"occurred_at": "2026-04-01", "goods_value": 999},
        ]
        add_trade_records(session, zone, rows)
        return generate_summary(client)

    def test_each_metric_has_both_changes(self, summary):
        assert {metric: list_values(total) for metric, total in summary["totals"].items()} == {
            "goodsValue": ["250.00", "25.0", "-50.0"],
            "orderCount": ["3", "-25.0", "-25.0"],
            "freightKg": ["2.000", "100.0", "0.0"],
            "taxPaid": ["20.00", "100.0", "0.0"],
        }

    def test_each_direction_has_own_changes(self, summary):
        goods_value = summary["totals"]["goodsValue"]

        assert list_values(goods_value["imports"]) == ["100.00", "-50.0", "-75.0"]
        assert list_values(goods_value["exports"]) == ["150.00", None, "50.0"]

    def test_year_to_date_ends_with_period(self, summary):
        figure = summary["yearToDate"]["goodsValue"]

        assert (figure["value"], figure["yearOnYearPercent"]) == ("750.00", "50.0")

    def test_average_order_value_is_ratio_of_sums(self, summary):
        assert list_values(summary["averageOrderValue"]) == ["83.33", "66.7", "-33.3"]


def test_running_month_is_compared_with_same_days(client, session, zone):
    add_daily_records(session, zone, "2026-03-01", "2026-04-10", goods_value=100)

    summary = generate_summary(client, "2026-04")

    assert list_values(summary["totals"]["goodsValue"]) == ["1000.00", None, "0.0"]


def test_monthly_total_replaces_trade_records(client, session, zone):
    add_category_sales(session, zone, {"2026-02-10": {"A": 7}, "2026-03-10": {"A": 10}})
    add_monthly_record(session, zone, "2026-03", goods_value=500)

    assert generate_summary(client, "2026-Q1")["totals"]["goodsValue"]["value"] == "507.00"


def test_categories_beyond_tenth_are_summed(client, session, zone):
    add_category_sales(
        session, zone, {"2026-03-10": {f"C{value}": value for value in range(1, 13)}}
    )

    remainder = generate_summary(client)["categories"]["remainder"]

    assert (remainder["value"], remainder["sharePercent"]) == ("3.00", "3.8")


def test_discontinued_category_can_contribute_most(client, session, zone):
    add_category_sales(session, zone, {"2025-03-10": {"A": 10, "B": 90}, "2026-03-10": {"A": 5}})

    contribution = generate_summary(client)["categories"]["topContribution"]

    assert contribution == {"category": "B", "difference": "-90.00", "isYearOnYear": True}


def test_change_of_monthly_totals_is_not_attributed_to_category(client, session, zone):
    add_category_sales(session, zone, {"2026-03-10": {"A": 10, "B": 90}})
    add_monthly_record(session, zone, "2025-03", goods_value=50)

    assert generate_summary(client)["categories"]["topContribution"] is None
