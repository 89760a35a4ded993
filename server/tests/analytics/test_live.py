"""Unless a test sets the clock, it is 14:30 on 2026-04-11 in the zone."""

from tests.analytics.factories import add_monthly_record, add_trade_record
from tests.factories import create_zone


def get_live(client, **parameters):
    return client.get("/live", params=parameters).raise_for_status().json()


def get_goods_value_tile(live):
    return next(tile for tile in live["tiles"] if tile["metric"] == "goodsValue")


def map_hours(live, field="value"):
    return {point["hour"]: point[field] for point in live["hours"]["goodsValue"] if point[field]}


def test_today_starts_at_the_zones_midnight(session, zone, client, clock):
    clock.set_time("2025-03-31T16:00:00Z")
    add_trade_record(session, zone, "2025-03-31T15:59:59Z", goods_value=10)
    add_trade_record(session, zone, "2025-03-31T16:00:00Z", goods_value=20)

    live = get_live(client)

    assert (live["date"], live["dayEndsAt"]) == ("2025-04-01", "2025-04-02T00:00:00+08:00")
    assert get_goods_value_tile(live)["value"] == "20.00"


def test_tiles_split_every_metric_by_direction(session, zone, client):
    add_trade_record(session, zone, "2026-04-11T09:00", goods_value=300, order_count=3)
    add_trade_record(session, zone, "2026-04-11T09:00", direction="export", tax_paid=0)

    fields = ["metric", "value", "importValue", "exportValue", "importSharePercent"]
    assert [[tile[field] for field in fields] for tile in get_live(client)["tiles"]] == [
        ["goodsValue", "400.00", "300.00", "100.00", "75.0"],
        ["orderCount", "4", "3", "1", "75.0"],
        ["freightKg", "2.000", "1.000", "1.000", "50.0"],
        ["taxPaid", "10.00", "10.00", "0.00", "100.0"],
    ]


def test_total_includes_later_hours_of_today(session, zone, client):
    add_trade_record(session, zone, "2026-04-11T23:00")

    assert get_goods_value_tile(get_live(client))["value"] == "100.00"


def test_change_compares_complete_hours_only(session, zone, client):
    add_trade_record(session, zone, "2026-04-10T13:59", goods_value=100)
    add_trade_record(session, zone, "2026-04-10T14:00", goods_value=900)
    add_trade_record(session, zone, "2026-04-11T00:00", goods_value=110)
    add_trade_record(session, zone, "2026-04-11T14:10", goods_value=5)
    add_trade_record(session, zone, "2026-04-11", goods_value=7)

    assert get_goods_value_tile(get_live(client))["changePercent"] == "10.0"


def test_hours_include_all_of_yesterday(session, zone, client):
    add_trade_record(session, zone, "2026-04-10T22:15", goods_value=1)
    add_trade_record(session, zone, "2026-04-11T09:59", goods_value=20)

    live = get_live(client)

    assert map_hours(live) == {9: "20.00"}
    assert map_hours(live, "previousDayValue") == {22: "1.00"}


def test_record_without_a_time_counts_in_the_day_but_in_no_hour(session, zone, client):
    add_trade_record(session, zone, "2026-04-11")

    live = get_live(client)

    tile = get_goods_value_tile(live)
    assert (tile["value"], tile["untimedValue"]) == ("100.00", "100.00")
    assert (map_hours(live), live["newestRecordAt"]) == ({}, None)


def test_uncounted_source_has_a_subtotal_outside_the_tiles(session, create_client):
    zone = create_zone(session, counted_sources=["customs"])
    add_trade_record(session, zone, "2026-04-11T09:05", source="customs", goods_value=1)
    add_trade_record(session, zone, "2026-04-11T10:40", source="mall", goods_value=20)

    live = get_live(create_client(zone))

    assert get_goods_value_tile(live)["value"] == "1.00"
    assert {
        row["source"]: (
            row["isCounted"],
            row["totals"]["goodsValue"]["value"],
            row["newestRecordAt"],
        )
        for row in live["sources"]
    } == {
        "customs": (True, "1.00", "2026-04-11T09:05:00+08:00"),
        "warehouse": (False, None, None),
        "mall": (False, "20.00", "2026-04-11T10:40:00+08:00"),
    }


def test_other_zone_is_not_counted(session, other_zone, client):
    add_trade_record(session, other_zone, "2026-04-11T09:00")

    live = get_live(client)

    assert (live["hasRecords"], live["latestDataDate"]) == (False, None)


def test_monthly_total_is_not_counted(session, zone, client):
    add_monthly_record(session, zone, "2026-04")

    assert get_goods_value_tile(get_live(client))["value"] is None


def test_latest_data_date_is_never_in_the_future(session, zone, client):
    add_trade_record(session, zone, "2018-01-01T09:00")
    add_trade_record(session, zone, "2030-01-01T09:00")

    assert get_live(client)["latestDataDate"] == "2018-01-01"


def test_past_date_is_compared_with_the_whole_day_before(session, zone, client):
    add_trade_record(session, zone, "2017-12-31", goods_value=200)
    add_trade_record(session, zone, "2018-01-01T23:00", goods_value=250)

    live = get_live(client, date="2018-01-01")

    assert (live["currentHour"], get_goods_value_tile(live)["changePercent"]) == (None, "25.0")


def test_day_of_25_hours_counts_the_repeated_hour_twice(session, create_client, clock):
    zone = create_zone(session, time_zone="America/New_York")
    clock.set_time("2025-11-02T23:45-05:00")
    for occurred_at in ["01:30-04:00", "01:30-05:00", "23:30-05:00"]:
        add_trade_record(session, zone, f"2025-11-02T{occurred_at}")

    assert map_hours(get_live(create_client(zone))) == {1: "200.00", 23: "100.00"}


def test_day_of_23_hours_keeps_its_clock_hours(session, create_client, clock):
    zone = create_zone(session, time_zone="America/New_York")
    clock.set_time("2025-03-09T01:00-05:00")
    add_trade_record(session, zone, "2025-03-09T07:30Z")

    live = get_live(create_client(zone))

    assert (map_hours(live), live["dayEndsAt"]) == ({3: "100.00"}, "2025-03-10T00:00:00-04:00")
