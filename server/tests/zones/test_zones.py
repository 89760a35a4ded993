import pytest

from tallyport.models.imports import BatchStatus, ImportType
from tests.analytics.factories import create_batch
from tests.factories import save_row

NEW_ZONE = {"name": "New Zone", "currency": "CNY", "timeZone": "Asia/Shanghai"}


def add_batch(session, zone, *, import_type=ImportType.TRADE, status=BatchStatus.COMMITTED):
    batch = create_batch(session, zone, import_type, row_count=1)
    batch.status = status
    save_row(session, batch)


def get_zones_by_name(client):
    return {zone["name"]: zone for zone in client.get("/auth/me").json()["zones"]}


def test_creator_becomes_steward_of_zone_with_default_settings(client):
    response = client.post("/zones", json=NEW_ZONE)

    assert get_zones_by_name(client)["New Zone"] == NEW_ZONE | {
        "id": response.json()["id"],
        "taxRateNote": "",
        "countedSources": ["customs", "warehouse", "mall"],
        "hasData": False,
        "role": "steward",
    }


def test_create_requires_allowlisted_address(client, settings):
    settings.signup_allowlist = "other@example.com"

    assert client.get("/auth/me").json()["canCreateZone"] is False
    assert client.post("/zones", json=NEW_ZONE).status_code == 403


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", "  "), ("currency", "RMB"), ("timeZone", "Asia/Beijing"), ("countedSources", [])],
)
def test_create_names_invalid_field(client, field, value):
    response = client.post("/zones", json=NEW_ZONE | {field: value})

    assert list(response.json()["details"]["fields"]) == [f"body.{field}"]


def test_repeated_source_is_counted_once(client):
    response = client.patch("/zones", json={"countedSources": ["mall", "customs", "mall"]})

    assert response.json()["countedSources"] == ["customs", "mall"]


def test_update_changes_only_given_fields(client):
    previous = get_zones_by_name(client)["Test Zone"]
    changes = {"name": "Renamed Zone", "taxRateNote": "9.1%"}

    client.patch("/zones", json=changes)

    assert get_zones_by_name(client) == {"Renamed Zone": previous | changes}


@pytest.mark.parametrize("changes", [{"currency": "USD"}, {"timeZone": "Europe/Berlin"}])
def test_currency_and_time_zone_are_fixed_once_zone_has_data(client, session, zone, changes):
    add_batch(session, zone)

    response = client.patch("/zones", json=changes)

    assert (response.status_code, response.json()["code"]) == (409, "zone_has_data")


def test_zone_with_data_accepts_unchanged_currency_and_time_zone(client, session, zone):
    add_batch(session, zone)

    assert client.patch("/zones", json=NEW_ZONE).json()["name"] == "New Zone"


def test_only_own_committed_figures_count_as_data(client, session, zone, other_zone):
    add_batch(session, other_zone)
    add_batch(session, zone, status=BatchStatus.DELETED)
    add_batch(session, zone, import_type=ImportType.EXTERNAL_SERIES)

    assert client.patch("/zones", json={"currency": "usd"}).json()["currency"] == "USD"


def test_currency_list_names_current_currencies(client):
    items = client.get("/zones/currencies").json()["items"]

    names_by_code = {item["code"]: item["names"] for item in items}
    assert names_by_code["CNY"] == {"en": "Chinese Yuan", "zh": "人民币"}
    assert "DEM" not in names_by_code


def test_time_zone_list_has_names_and_current_offsets(client):
    items = {item["id"]: item for item in client.get("/zones/time-zones").json()["items"]}

    assert items["Asia/Shanghai"] == {
        "id": "Asia/Shanghai",
        "names": {"en": "Shanghai (China Time)", "zh": "上海 (中国时间)"},
        "utcOffset": "+08:00",
    }
    assert items["America/St_Johns"]["utcOffset"] == "-02:30"
