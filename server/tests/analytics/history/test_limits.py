import pytest

from tests.analytics.factories import add_monthly_record, add_trade_record
from tests.analytics.history.queries import get_history, request_history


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
