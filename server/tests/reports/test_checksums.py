import pytest

from tests.analytics.factories import add_monthly_record, add_trade_record
from tests.factories import save_row
from tests.imports.factories import delete_batch
from tests.imports.queries import list_batches
from tests.reports.queries import generate_report, list_reports


@pytest.fixture(autouse=True)
def march_report(client, session, zone):
    zone.counted_sources = ["customs"]
    save_row(session, zone)
    add_trade_record(session, zone, "2026-03-05")
    generate_report(client, "2026-03")


def has_data_changed(client):
    return list_reports(client)[0]["hasDataChanged"]


@pytest.mark.parametrize(
    ("occurred_at", "source", "expected"),
    [
        ("2026-03-31", "customs", True),
        ("2026-04-01", "customs", False),
        ("2026-03-05", "mall", False),
    ],
)
def test_only_counted_record_of_period_marks_report(
    client, session, zone, occurred_at, source, expected
):
    add_trade_record(session, zone, occurred_at, source=source)

    assert has_data_changed(client) is expected


@pytest.mark.parametrize(
    ("correction", "expected"),
    [
        ({}, False),
        ({"category": "Food"}, True),
        ({"buyer_age_band": "55+"}, True),
        ({"occurred_at": "2026-03-06"}, True),
        ({"tax_paid": 11}, True),
    ],
)
def test_reimport_marks_report_only_if_it_differs(client, session, zone, correction, expected):
    delete_batch(client, list_batches(client)[0])
    add_trade_record(session, zone, **{"occurred_at": "2026-03-05"} | correction)

    assert has_data_changed(client) is expected


def test_deleted_batch_with_more_decimal_places_does_not_mark_report(client, session, zone):
    batch = add_trade_record(session, zone, "2026-03-05", goods_value="0.12345")

    delete_batch(client, {"id": batch.id})

    assert not has_data_changed(client)


def test_monthly_record_marks_report(client, session, zone):
    add_monthly_record(session, zone, "2026-03")

    assert has_data_changed(client)


def test_data_of_another_zone_does_not_mark_report(client, session, other_zone):
    add_trade_record(session, other_zone, "2026-03-05")
    add_monthly_record(session, other_zone, "2026-03")

    assert not has_data_changed(client)


def test_change_of_counted_sources_marks_report(client, session, zone):
    zone.counted_sources = ["mall"]
    save_row(session, zone)

    assert has_data_changed(client)
