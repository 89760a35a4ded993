import pytest

from tests.analytics.factories import add_trade_record
from tests.reports.queries import generate_report


@pytest.mark.parametrize(
    ("path", "names"),
    [
        ("/policies", ["keyword", "level", "year"]),
        ("/analysis", ["metric", "direction", "source", "category"]),
    ],
)
def test_empty_query_parameter_equals_an_omitted_one(client, path, names):
    response = client.get(path, params=dict.fromkeys(names, ""))

    assert response.raise_for_status().json() == client.get(path).json()


def test_null_field_takes_its_default(client):
    body = {"name": "Zone", "currency": "CNY", "timeZone": "UTC", "countedSources": None}

    zone = client.post("/zones", json=body).json()

    assert zone["countedSources"] == ["customs", "warehouse", "mall"]


@pytest.mark.parametrize(("tag", "expected"), [("zh-CN", "zh"), ("en-US", "en"), (None, "en")])
def test_report_language_is_read_from_a_language_tag(client, session, zone, tag, expected):
    add_trade_record(session, zone, "2026-03-05")

    assert generate_report(client, "2026-03", language=tag)["language"] == expected
