from tests.analytics.factories import add_trade_record, add_trade_records


def get_big_screen(client):
    return client.get("/big-screen").raise_for_status().json()


def test_tiles_and_sources_equal_those_of_live(session, zone, client):
    add_trade_record(session, zone, "2026-04-10T09:00")
    add_trade_record(session, zone, "2026-04-11T09:00", goods_value=120)

    big_screen, live = get_big_screen(client), client.get("/live").json()

    assert (big_screen["tiles"], big_screen["sources"]) == (live["tiles"], live["sources"])


def test_trend_has_30_days_through_today(session, zone, client):
    add_trade_record(session, zone, "2026-03-13")

    trend = get_big_screen(client)["trend"]

    assert [point["value"] for point in trend] == ["100.00"] + [None] * 29
    assert [point["period"] for point in trend if point["isUnfinished"]] == ["2026-04-11"]


def test_top_ten_categories_have_their_share_of_all_categories(session, zone, client):
    rows = [
        {"occurred_at": "2026-04-01", "category": f"Category {value}", "goods_value": value}
        for value in range(1, 13)
    ]
    add_trade_records(session, zone, rows)

    categories = get_big_screen(client)["topCategories"]

    assert len(categories) == 10
    assert categories[0] == {"category": "Category 12", "value": "12.00", "sharePercent": "15.4"}


def test_top_categories_exclude_records_before_the_trend(session, zone, client):
    add_trade_record(session, zone, "2026-03-12")

    assert get_big_screen(client)["topCategories"] == []
