import pytest

from tallyport.external_series.storage import delete_batch_points
from tests.external_series.factories import add_series


def list_series(client, **params):
    return client.get("/external-series", params=params).json()["items"]


def get_values(client):
    [series] = list_series(client)
    points = client.get(f"/external-series/{series['id']}").json()["points"]
    return {point["month"]: point["value"] for point in points}


def delete_batch(session, batch):
    delete_batch_points(session, batch_id=batch.id)
    session.commit()


def test_list_describes_series(session, zone, client):
    add_series(session, zone, "PMI", "2025-01", [50, None, 51], label="Factories", provider="NBS")

    [series] = list_series(client)

    assert series == {
        "id": series["id"],
        "seriesCode": "PMI",
        "kind": "imported",
        "label": {"en": "Factories", "zh": "Factories"},
        "provider": {"en": "NBS", "zh": "NBS"},
        "licence": None,
        "lastSyncedAt": "2026-04-11T14:30:00+08:00",
        "monthsCount": 2,
        "firstMonth": "2025-01",
        "lastMonth": "2025-03",
        "isUsed": None,
        "dropReason": None,
    }


def test_code_is_label_of_unlabelled_series(session, zone, client):
    add_series(session, zone, "PMI", "2025-01", [50])

    assert list_series(client)[0]["label"] == {"en": "PMI", "zh": "PMI"}


def test_points_are_exact_and_missing_month_is_null(session, zone, client):
    add_series(session, zone, "PMI", "2025-01", ["-0.0000001", None, 51])

    assert get_values(client) == {"2025-01": "-0.0000001", "2025-02": None, "2025-03": "51"}


def test_newer_batch_replaces_only_its_months(session, zone, client):
    add_series(session, zone, "PMI", "2025-01", [1, 2])
    add_series(session, zone, "PMI", "2025-02", [20, 30])

    assert get_values(client) == {"2025-01": "1", "2025-02": "20", "2025-03": "30"}


def test_month_in_two_batches_counts_once(session, zone, client):
    add_series(session, zone, "PMI", "2025-01", [1, 2])
    add_series(session, zone, "PMI", "2025-02", [20, 30])

    assert list_series(client)[0]["monthsCount"] == 3


def test_batch_without_label_keeps_earlier_label(session, zone, client):
    add_series(session, zone, "PMI", "2025-01", [1], label="Factories")
    add_series(session, zone, "PMI", "2025-02", [2])

    assert list_series(client)[0]["label"]["en"] == "Factories"


def test_deleting_newer_batch_restores_earlier_values(session, zone, client):
    add_series(session, zone, "PMI", "2025-01", [1, 2])
    delete_batch(session, add_series(session, zone, "PMI", "2025-02", [20, 30]))

    assert get_values(client) == {"2025-01": "1", "2025-02": "2"}


def test_deleting_only_batch_removes_series(session, zone, client):
    delete_batch(session, add_series(session, zone, "PMI", "2025-01", [1]))

    assert list_series(client) == []


@pytest.mark.parametrize(
    ("search", "expected_codes"),
    [
        ("pmi", ["PMI"]),
        ("制造", ["PMI"]),
        ("crude EIA", ["OIL"]),
        ("crude NBS", []),
        ("%", []),
    ],
)
def test_search_matches_every_word(session, zone, client, search, expected_codes):
    add_series(session, zone, "PMI", "2025-01", [1], label="制造业指数", provider="NBS")
    add_series(session, zone, "OIL", "2025-01", [1], label="Crude price", provider="EIA")

    codes = [series["seriesCode"] for series in list_series(client, search=search)]

    assert codes == expected_codes


def test_pages_are_ordered_by_provider(session, zone, client):
    for series_code, provider in [("A", "NBS"), ("B", "EIA"), ("C", "NBS")]:
        add_series(session, zone, series_code, "2025-01", [1], provider=provider)

    page = client.get("/external-series", params={"offset": 1, "limit": 1}).json()

    assert (page["items"][0]["seriesCode"], page["totalCount"], page["nextOffset"]) == ("A", 3, 2)


def test_same_code_in_other_zone_is_not_merged(session, zone, other_zone, client):
    add_series(session, zone, "PMI", "2025-01", [1])
    add_series(session, other_zone, "PMI", "2025-01", [7, 8])

    assert get_values(client) == {"2025-01": "1"}


def test_series_of_other_zone_is_not_found(session, other_zone, client, create_client):
    add_series(session, other_zone, "PMI", "2025-01", [1])
    [series] = list_series(create_client(other_zone))

    assert client.get(f"/external-series/{series['id']}").status_code == 404
