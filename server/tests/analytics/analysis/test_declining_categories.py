import pytest

from tests.analytics.analysis.factories import add_category_sales
from tests.analytics.analysis.queries import get_analysis, list_rows
from tests.analytics.factories import add_monthly_record, add_trade_record


def list_declining_rows(client, *field_names):
    return list_rows(get_analysis(client, "2026-03")["decliningCategories"], *field_names)


@pytest.mark.parametrize(
    ("march_value", "expected"), [("800.20", [("A", "-20.0")]), ("800.21", [])]
)
def test_threshold_applies_to_exact_values(client, session, zone, march_value, expected):
    sales = {"2026-02-10": {"A": "1000.25"}, "2026-03-10": {"A": march_value}}
    add_category_sales(session, zone, sales)

    assert list_declining_rows(client, "changePercent") == expected


def test_category_without_sales_declines_by_100_percent(client, session, zone):
    add_category_sales(session, zone, {"2026-02-10": {"A": 1, "B": 50}, "2026-03-10": {"A": 1}})

    assert list_declining_rows(client, "value", "changePercent") == [("B", "0.00", "-100.0")]


def test_period_without_data_has_no_declining_category(client, session, zone):
    add_category_sales(session, zone, {"2026-02-10": {"A": 100}})

    assert list_declining_rows(client) == []


def test_direction_reported_as_a_monthly_total_has_no_declining_category(client, session, zone):
    add_trade_record(session, zone, "2026-02-10", direction="export")
    add_trade_record(session, zone, "2026-03-10", direction="import")
    add_monthly_record(session, zone, "2026-03", direction="export")

    assert get_analysis(client, "2026-03", direction="export")["decliningCategories"] == []


def test_categories_are_ranked_by_lost_value(client, session, zone):
    sales = {"2026-02-10": {"A": 1000, "B": 500, "C": 10}, "2026-03-10": {"A": 800, "B": 200}}
    add_category_sales(session, zone, sales)

    expected = [("B", "300.00"), ("A", "200.00"), ("C", "10.00")]
    assert list_declining_rows(client, "lostValue") == expected


def test_declining_category_has_year_on_year_change(client, session, zone):
    sales = {"2025-03-10": {"A": 40}, "2026-02-10": {"A": 100}, "2026-03-10": {"A": 50}}
    add_category_sales(session, zone, sales)

    assert list_declining_rows(client, "yearOnYearPercent") == [("A", "25.0")]
