import pytest

from tallyport.analytics.breakdowns import read_age_band_totals, read_category_totals
from tallyport.analytics.selection import Selection
from tests.analytics.factories import add_trade_record, parse_range

MARCH = parse_range("2026-03")


@pytest.fixture(autouse=True)
def add_sales(session, zone):
    for category, age_band, value in [("Tea", "55+", 1), ("Tea", "<18", 20), ("Toys", "55+", 300)]:
        add_trade_record(
            session,
            zone,
            "2026-03-01",
            category=category,
            buyer_age_band=age_band,
            goods_value=value,
        )
    add_trade_record(session, zone, "2026-04-01", category="Tea")


def test_categories_are_ranked_by_value(session, zone):
    totals = read_category_totals(session, selection=Selection(zone), date_range=MARCH)

    assert list(totals.items()) == [("Toys", 300), ("Tea", 21)]


def test_age_bands_sum_every_category(session, zone):
    totals = read_age_band_totals(session, selection=Selection(zone), date_range=MARCH)

    assert totals == {"55+": 301, "<18": 20}


def test_age_bands_of_one_category(session, zone):
    selection = Selection(zone, category="Tea")

    totals = read_age_band_totals(session, selection=selection, date_range=MARCH)

    assert totals == {"<18": 20, "55+": 1}


def test_range_combines_whole_months_and_single_days(session, zone):
    add_trade_record(session, zone, "2026-04-02", category="Tea")
    date_range = parse_range("2026-02-15", "2026-04-01")

    totals = read_category_totals(session, selection=Selection(zone), date_range=date_range)

    assert totals == {"Toys": 300, "Tea": 121}
