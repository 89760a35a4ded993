from functools import partial

import pytest

from tallyport.enums import Role
from tests.analytics.factories import add_monthly_record, add_trade_record
from tests.concurrency import run_concurrently
from tests.reports.queries import generate_report, list_reports, post_report


@pytest.fixture(autouse=True)
def march_record(session, zone):
    add_trade_record(session, zone, "2026-03-05")


def test_report_is_read_back_as_generated(client):
    report = generate_report(client)

    assert client.get(f"/reports/{report['id']}").json() == report


def test_report_is_unchanged_by_later_import(client, session, zone):
    report = generate_report(client)
    add_trade_record(session, zone, "2026-03-06")

    assert client.get(f"/reports/{report['id']}").json() == report | {"hasDataChanged": True}


def test_period_without_data_is_refused_and_not_stored(client):
    response = post_report(client, "2026-02")

    assert (response.status_code, response.json()["code"]) == (422, "no_data_for_period")
    assert list_reports(client) == []


def test_national_figures_are_not_data_of_zone(client, session, zone):
    add_monthly_record(session, zone, "2026-02", scope="macro")

    assert post_report(client, "2026-02").status_code == 422


def test_period_key_of_another_type_is_rejected(client):
    response = post_report(client, "2026-03", periodType="quarter")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_regeneration_adds_version_with_new_date(client, clock):
    generate_report(client)
    clock.advance_time(days=1)
    generate_report(client)

    assert [(report["version"], report["createdAt"]) for report in list_reports(client)] == [
        (2, "2026-04-12T14:30:00+08:00"),
        (1, "2026-04-11T14:30:00+08:00"),
    ]


def test_concurrent_requests_get_consecutive_versions(client):
    reports = run_concurrently(*[partial(generate_report, client)] * 5)

    assert sorted(report["version"] for report in reports) == [1, 2, 3, 4, 5]


def test_version_of_deleted_report_is_not_reused(client):
    client.delete(f"/reports/{generate_report(client)['id']}")

    assert generate_report(client)["version"] == 2


def test_list_is_paged(client):
    for _ in range(3):
        generate_report(client)

    page = client.get("/reports", params={"offset": 1, "limit": 1}).json()

    assert [report["version"] for report in page["items"]] == [2]
    assert (page["totalCount"], page["nextOffset"]) == (3, 2)


def test_author_deletes_own_report(client):
    response = client.delete(f"/reports/{generate_report(client)['id']}")

    assert (response.status_code, list_reports(client)) == (204, [])


def test_steward_cannot_delete_report_of_another_member(client, create_client, zone):
    report = generate_report(create_client(zone, role=Role.OPERATOR))

    assert client.delete(f"/reports/{report['id']}").status_code == 403


def test_government_member_reads_report(client, create_client, zone):
    report = generate_report(client)

    response = create_client(zone, role=Role.GOVERNMENT).get(f"/reports/{report['id']}")

    assert response.json() == report | {"isOwn": False}


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_report_of_another_zone_is_not_found(client, create_client, other_zone, method):
    report = generate_report(client)

    response = create_client(other_zone).request(method, f"/reports/{report['id']}")

    assert response.status_code == 404


def test_report_of_another_zone_is_not_listed(client, create_client, other_zone):
    generate_report(client)

    assert list_reports(create_client(other_zone)) == []


def test_last_ended_period_is_default(client):
    assert client.get("/reports/periods").json() == {
        "month": {"periodKeys": ["2026-04", "2026-03"], "defaultPeriodKey": "2026-03"},
        "quarter": {"periodKeys": ["2026-Q2", "2026-Q1"], "defaultPeriodKey": "2026-Q1"},
        "year": {"periodKeys": ["2026", "2025"], "defaultPeriodKey": "2025"},
    }
