from datetime import date

from hypothesis import given, settings
from hypothesis import strategies as st

from tallyport.analytics.coverage import get_data_range, list_record_dates
from tallyport.analytics.periods import DateRange
from tallyport.analytics.selection import Selection
from tallyport.analytics.totals import read_totals
from tallyport.enums import Direction, Metric, Scope, Source
from tests.analytics.factories import (
    add_monthly_record,
    add_trade_record,
    add_trade_records,
    parse_range,
)
from tests.factories import create_zone

DATES = st.dates(date(2023, 12, 20), date(2024, 4, 10))
TRADE_ROWS = st.fixed_dictionaries(
    {
        "occurred_at": DATES.map(str),
        "direction": st.sampled_from(Direction),
        "source": st.sampled_from(Source),
        "goods_value": st.decimals(0, 10**12, places=4),
    }
)


def read_total(session, zone, date_range, **filters):
    selection = Selection(zone, **filters)
    return read_totals(session, selection=selection, ranges=[date_range])[date_range]


@settings(max_examples=25)
@given(
    rows=st.lists(TRADE_ROWS, min_size=10, max_size=40),
    ends=st.lists(DATES, min_size=2, max_size=2),
    counted_sources=st.lists(st.sampled_from(Source), min_size=1, unique=True),
    trade_records_only=st.booleans(),
)
def test_total_of_any_range_is_the_sum_of_its_counted_records(
    session, rows, ends, counted_sources, trade_records_only
):
    zone = create_zone(session, counted_sources=counted_sources)
    add_trade_records(session, zone, rows)
    date_range = DateRange(*sorted(ends))
    dates = {str(day) for day in date_range.list_dates()}
    expected_values = [
        row["goods_value"]
        for row in rows
        if row["occurred_at"] in dates and row["source"] in counted_sources
    ]

    total = read_total(session, zone, date_range, trade_records_only=trade_records_only)

    assert total.value == (sum(expected_values) if expected_values else None)


def test_record_of_zero_is_data(session, zone):
    add_trade_record(session, zone, "2026-03-01", goods_value=0)

    total = read_total(session, zone, parse_range("2026-03"))

    assert (total.value, total.has_data) == (0, True)


def test_other_zone_is_not_counted(session, zone, other_zone):
    add_trade_record(session, other_zone, "2026-03-01")
    add_monthly_record(session, other_zone, "2026-02")

    assert not read_total(session, zone, parse_range("2026")).has_data


def test_scopes_are_not_mixed(session):
    zone = create_zone(session, counted_sources=[Source.CUSTOMS])
    add_trade_record(session, zone, "2026-03-01", source="customs", goods_value=1)
    add_trade_record(session, zone, "2026-03-01", source="mall", goods_value=20)
    add_monthly_record(session, zone, "2026-02", scope="macro", goods_value=300)

    values = {
        scope: read_total(session, zone, parse_range("2026"), scope=scope).value for scope in Scope
    }

    assert values == {"zone": 1, "newRetail": 20, "macro": 300}


def test_monthly_record_replaces_the_trade_records_of_its_direction(session, zone):
    add_trade_record(session, zone, "2026-03-01", direction="import", goods_value=1)
    add_trade_record(session, zone, "2026-03-01", direction="export", goods_value=20)
    add_monthly_record(session, zone, "2026-03", direction="import", goods_value=300)

    total = read_total(session, zone, parse_range("2026-Q1"))

    assert (total.import_value, total.export_value, total.value) == (300, 20, 320)
    assert total.has_monthly_total


def test_direction_filter_excludes_the_other_directions_monthly_record(session, zone):
    add_trade_record(session, zone, "2026-03-01", direction="export", goods_value=20)
    add_monthly_record(session, zone, "2026-03", direction="import")

    total = read_total(session, zone, parse_range("2026-03"), direction=Direction.EXPORT)

    assert (total.value, total.has_monthly_total) == (20, False)


def test_blank_metric_makes_every_sum_that_contains_it_unknown(session, zone):
    add_monthly_record(session, zone, "2026-01", order_count=None)
    add_monthly_record(session, zone, "2026-02", order_count=5)
    add_monthly_record(session, zone, "2026-02", order_count=7, direction="export")

    total = read_total(session, zone, parse_range("2026-Q1"), metric=Metric.ORDER_COUNT)

    assert (total.import_value, total.export_value, total.value) == (None, 7, None)
    assert total.has_blank_value


def test_part_of_a_monthly_total_is_unknown(session, zone):
    add_trade_record(session, zone, "2026-02-10")
    add_monthly_record(session, zone, "2026-03")

    total = read_total(session, zone, parse_range("2026-02-01", "2026-03-10"))

    assert (total.value, total.splits_monthly_total) == (None, True)


def test_source_filter_reads_trade_records_of_an_uncounted_source(session):
    zone = create_zone(session, counted_sources=[Source.CUSTOMS])
    add_trade_record(session, zone, "2026-03-01", source="mall", goods_value=20)
    add_monthly_record(session, zone, "2026-03")

    assert read_total(session, zone, parse_range("2026-03"), source=Source.MALL).value == 20


def test_category_filter_reads_one_category(session, zone):
    add_trade_record(session, zone, "2026-03-01", category="Tea", goods_value=20)
    add_trade_record(session, zone, "2026-03-01", category="Toys")

    assert read_total(session, zone, parse_range("2026-03"), category="Tea").value == 20


def test_data_range_ends_with_the_month_of_the_newest_monthly_record(session, zone):
    add_trade_record(session, zone, "2024-01-15")
    add_monthly_record(session, zone, "2024-02")

    data_range = get_data_range(session, selection=Selection(zone))

    assert data_range == parse_range("2024-01-15", "2024-02-29")


def test_date_with_several_sources_is_listed_once(session, zone):
    add_trade_record(session, zone, "2026-03-05", source="mall")
    add_trade_record(session, zone, "2026-03-05", source="customs")

    dates = list_record_dates(session, selection=Selection(zone), date_range=parse_range("2026"))

    assert dates == [date(2026, 3, 5)]
