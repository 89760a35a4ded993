import re
from datetime import date

import pytest

from tallyport.external_series import bundled
from tallyport.external_series.catalogue import read_catalogue
from tests.concurrency import run_concurrently
from tests.external_series.factories import add_series
from tests.fakes import DEFAULT_TIME

SAMPLE_CODES = {"CNY_PER.USD", "WORKING_DAYS.CN"}


@pytest.fixture(scope="module")
def bundled_values():
    revisions = bundled.build_bundled_series(DEFAULT_TIME)
    return {series.series_code: values for series, values in revisions}


@pytest.fixture
def sync_sample(monkeypatch, session, engine, clock):
    """Return a function that stores one economic series and one calendar at the clock's time."""
    entries = [entry for entry in read_catalogue() if entry.series_code in SAMPLE_CODES]
    monkeypatch.setattr(bundled, "read_catalogue", lambda: entries)
    return lambda: bundled.sync_bundled_series(engine, now=clock())


def get_series(client, series_code):
    [series] = client.get("/external-series", params={"search": series_code}).json()["items"]
    return series


def test_bundle_has_400_distinct_series(bundled_values):
    assert len({tuple(values.values()) for values in bundled_values.values()}) == 400


def test_every_series_covers_90_percent_of_2020_to_2025(bundled_values):
    month_counts = [
        sum(2020 <= month.year <= 2025 for month in values) for values in bundled_values.values()
    ]

    assert min(month_counts) >= 65


def test_every_series_has_chinese_label():
    assert all(re.search("[\u4e00-\u9fff]", entry.chinese_label) for entry in read_catalogue())


@pytest.mark.parametrize(
    ("series_code", "month", "expected"),
    [
        # Eight days of National Day holiday, and one Saturday worked in exchange.
        ("WORKING_DAYS.CN", date(2025, 10, 1), 18),
        ("PUBLIC_HOLIDAYS.US", date(2025, 8, 1), 0),
        ("TRADING_DAYS.XNYS", date(2025, 7, 1), 22),
        ("WEEKDAY.6", date(2025, 3, 1), 5),
    ],
)
def test_calendar_counts_days_of_month(bundled_values, series_code, month, expected):
    assert bundled_values[series_code][month] == expected


def test_every_zone_reads_bundled_series(sync_sample, client, create_client, other_zone):
    sync_sample()

    assert get_series(client, "CNY_PER.USD") == get_series(create_client(other_zone), "CNY_PER.USD")


def test_unchanged_bundle_is_not_stored_again(sync_sample, client, clock):
    sync_sample()
    clock.advance_time(days=1)
    sync_sample()

    assert get_series(client, "CNY_PER.USD")["lastSyncedAt"] == "2026-04-11T14:30:00+08:00"


def test_calendars_are_extended_in_later_year(sync_sample, client, clock):
    sync_sample()
    clock.set_time("2040-01-01T00:00Z")
    sync_sample()

    assert get_series(client, "WORKING_DAYS.CN")["lastMonth"] == "2041-12"


def test_concurrent_syncs_store_one_copy(sync_sample, client):
    run_concurrently(sync_sample, sync_sample)

    assert client.get("/external-series").json()["totalCount"] == len(SAMPLE_CODES)


def test_import_with_bundled_code_extends_series(sync_sample, session, zone, client):
    sync_sample()
    bundled_month_count = get_series(client, "CNY_PER.USD")["monthsCount"]
    add_series(session, zone, "CNY_PER.USD", "2009-12", [6.8])

    assert get_series(client, "CNY_PER.USD")["monthsCount"] == bundled_month_count + 1
