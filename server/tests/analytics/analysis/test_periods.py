import pytest

from tests.analytics.analysis.queries import get_analysis, list_rows
from tests.analytics.factories import add_daily_records, add_monthly_record, add_trade_record


@pytest.fixture
def daily_records(session, zone):
    add_daily_records(session, zone, "2026-03-01", "2026-04-10", goods_value=100)


@pytest.mark.usefixtures("daily_records")
class TestRunningPeriod:
    def test_change_compares_equal_day_counts(self, client):
        items = get_analysis(client, "2026-04")["items"]

        assert list_rows(items, "value", "changePercent") == [("Toys", "1000.00", "0.0")]

    def test_both_compared_ranges_are_returned(self, client):
        previous = get_analysis(client, "2026-04")["previous"]

        assert previous["currentRange"] == {"startDate": "2026-04-01", "endDate": "2026-04-10"}
        assert previous["earlierRange"] == {"startDate": "2026-03-01", "endDate": "2026-03-10"}

    def test_whole_earlier_period_is_compared_on_request(self, client):
        items = get_analysis(client, "2026-04", compareWholePeriod=True)["items"]

        assert list_rows(items, "changePercent") == [("Toys", "-67.7")]

    def test_first_day_has_no_comparison(self, client, clock):
        clock.set_time("2026-04-01T18:00+08:00")

        analysis = get_analysis(client, "2026-04")

        assert (analysis["previous"], analysis["decliningCategories"]) == (None, [])

    def test_days_with_records_are_counted(self, client):
        analysis = get_analysis(client, "2026-04")

        assert (analysis["recordedDayCount"], analysis["dayCount"]) == (10, 30)


@pytest.mark.parametrize(
    ("period_type", "expected"), [("month", "2026-02"), ("quarter", "2026-Q1"), ("year", "2026")]
)
def test_default_is_last_ended_period_with_data_else_running_period(
    client, session, zone, period_type, expected
):
    add_trade_record(session, zone, "2026-02-10")
    add_trade_record(session, zone, "2026-04-10")

    assert get_analysis(client, periodType=period_type)["periodKey"] == expected


def test_quarter_boundary_is_the_zones_midnight(client, session, zone):
    add_trade_record(session, zone, "2025-03-31T15:59:59Z", goods_value=10)
    add_trade_record(session, zone, "2025-03-31T16:00:00Z", goods_value=20)

    totals = [get_analysis(client, period_key)["total"] for period_key in ("2025-Q1", "2025-Q2")]

    assert totals == ["10.00", "20.00"]


def test_period_keys_are_periods_with_data_and_running_period(client, session, zone):
    add_trade_record(session, zone, "2026-02-10")
    add_monthly_record(session, zone, "2025-12")
    add_monthly_record(session, zone, "2025-11", scope="macro")

    assert get_analysis(client)["periodKeys"] == ["2026-04", "2026-02", "2025-12"]


@pytest.mark.parametrize("period_key", ["2026-13", "2026-Q5", "2026-03-01", "0000", "9999"])
def test_invalid_period_key_is_rejected(client, period_key):
    assert client.get("/analysis", params={"periodKey": period_key}).status_code == 422
