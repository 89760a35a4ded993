import pytest

from tests.analytics.analysis.factories import add_category_sales
from tests.analytics.analysis.queries import get_analysis, list_rows
from tests.analytics.factories import add_monthly_record, add_trade_record, add_trade_records
from tests.factories import create_zone


def test_categories_are_ranked_with_share_and_change(client, session, zone):
    sales = {"2026-02-10": {"A": 100, "B": 900}, "2026-03-10": {"A": 200, "B": 900}}
    add_category_sales(session, zone, sales)

    items = get_analysis(client, "2026-03")["items"]

    assert list_rows(items, "rank", "value", "sharePercent", "changePercent") == [
        ("B", 1, "900.00", "81.8", "0.0"),
        ("A", 2, "200.00", "18.2", "100.0"),
    ]


def test_change_of_total_is_computed_from_sums(client, session, zone):
    sales = {"2026-02-10": {"A": 100, "B": 900}, "2026-03-10": {"A": 200, "B": 900}}
    add_category_sales(session, zone, sales)

    assert get_analysis(client, "2026-03")["previous"]["changePercent"] == "10.0"


def test_new_category_has_no_change(client, session, zone):
    add_category_sales(session, zone, {"2026-02-10": {"A": 5}, "2026-03-10": {"A": 5, "B": 1}})

    items = get_analysis(client, "2026-03")["items"]

    assert list_rows(items, "changePercent") == [("A", "0.0"), ("B", None)]


def test_category_sold_only_a_year_earlier_is_not_listed(client, session, zone):
    add_category_sales(session, zone, {"2025-03-10": {"Old": 5}, "2026-03-10": {"New": 1}})

    assert list_rows(get_analysis(client, "2026-03")["items"]) == [("New",)]


def test_unknown_age_band_is_listed(client, session, zone):
    add_trade_record(session, zone, "2026-03-01", goods_value=75, buyer_age_band="unknown")
    add_trade_record(session, zone, "2026-03-02", goods_value=25, buyer_age_band="<18")

    items = get_analysis(client, "2026-03", dimension="ageBand")["items"]

    assert list_rows(items, "sharePercent") == [("unknown", "75.0"), ("<18", "25.0")]


def test_quarter_is_split_into_months_with_gaps(client, session, zone):
    add_category_sales(session, zone, {"2026-01-10": {"A": 90}, "2026-03-10": {"A": 110}})

    items = get_analysis(client, "2026-Q1", dimension="time")["items"]

    assert list_rows(items, "rank", "value", "changePercent") == [
        ("2026-01", 2, "90.00", None),
        ("2026-02", None, None, None),
        ("2026-03", 1, "110.00", None),
    ]


def test_running_month_is_split_into_days_through_today(client, session, zone):
    add_trade_record(session, zone, "2026-04-02")

    items = get_analysis(client, "2026-04", dimension="time")["items"]

    assert list_rows(items[9:], "isUnfinished") == [("2026-04-10", False), ("2026-04-11", True)]


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({"direction": "export"}, [("Food", "20.00")]),
        ({"source": "mall"}, [("Toys", "4.00")]),
        ({"metric": "orderCount"}, [("Toys", "2"), ("Food", "1")]),
        ({"category": "Toys", "dimension": "ageBand"}, [("25-34", "10.00"), ("55+", "4.00")]),
        (
            {"category": "Toys", "dimension": "time"},
            [("2026-01", "10.00"), ("2026-02", None), ("2026-03", "4.00")],
        ),
    ],
)
def test_filter_narrows_items(client, session, zone, parameters, expected):
    rows = [
        {"occurred_at": "2026-01-05", "goods_value": 10},
        {"occurred_at": "2026-02-05", "goods_value": 20, "category": "Food", "direction": "export"},
        {"occurred_at": "2026-03-05", "goods_value": 4, "source": "mall", "buyer_age_band": "55+"},
    ]
    add_trade_records(session, zone, rows)

    assert list_rows(get_analysis(client, "2026-Q1", **parameters)["items"], "value") == expected


def test_uncounted_source_is_excluded(create_client, session):
    zone = create_zone(session, counted_sources=["customs"])
    add_trade_record(session, zone, "2026-03-01", goods_value=10, source="customs")
    add_trade_record(session, zone, "2026-03-01", goods_value=10, source="warehouse")

    assert get_analysis(create_client(zone), "2026-03")["total"] == "10.00"


def test_other_zone_is_not_counted(client, session, other_zone):
    add_trade_record(session, other_zone, "2026-03-01")

    analysis = get_analysis(client, "2026-03")

    assert (analysis["total"], analysis["items"]) == (None, [])


@pytest.mark.parametrize(
    ("period_key", "dimension", "expected"),
    [
        ("2026-Q1", "time", ("500.00", False)),
        ("2026-03", "time", ("10.00", True)),
        ("2026-Q1", "category", ("10.00", True)),
        ("2026-Q1", "ageBand", ("10.00", True)),
    ],
)
def test_monthly_total_is_counted_or_reported_as_excluded(
    client, session, zone, period_key, dimension, expected
):
    add_trade_record(session, zone, "2026-03-01", goods_value=10)
    add_monthly_record(session, zone, "2026-03", goods_value=500)

    analysis = get_analysis(client, period_key, dimension=dimension)

    assert (analysis["total"], analysis["excludesMonthlyTotals"]) == expected
