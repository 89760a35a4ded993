import logging

import pytest

from tallyport.ingest import keys
from tallyport.models.imports import IngestKey
from tests.imports.queries import dump_database, get_history_total
from tests.ingest.factories import INGEST_PATH, build_headers, build_record, post_key
from tests.statement_hooks import terminate_connection_before


def list_keys(client):
    return client.get("/ingest-keys").json()["items"]


def test_key_is_shown_only_when_it_is_created(client, key):
    [listed_key] = list_keys(client)

    assert listed_key["name"] == "Customs feed"
    assert key["key"] not in str(listed_key)


def test_key_is_stored_hashed(session, key):
    database_text = dump_database(session)

    assert key["id"] in database_text
    assert key["key"] not in database_text


def test_log_of_a_failed_request_contains_neither_key_nor_hash(
    app, key, session, send_records, caplog
):
    caplog.set_level(logging.DEBUG)

    with terminate_connection_before(app, "FROM ingest_keys"):
        send_records(build_record())

    secrets = [key["key"], session.get(IngestKey, key["id"]).key_hash]
    assert "Database operation failed" in caplog.text
    assert [secret for secret in secrets if secret in caplog.text] == []


def test_list_shows_the_last_use_in_zone_time(client, clock, send_records):
    clock.advance_time(minutes=5)

    send_records(build_record())

    assert list_keys(client)[0]["lastUsedAt"] == "2026-04-11T14:35:00+08:00"


def test_revoked_key_is_refused_and_no_longer_listed(client, key, send_records):
    client.delete(f"/ingest-keys/{key['id']}")

    assert send_records(build_record()).status_code == 401
    assert list_keys(client) == []


def test_records_remain_after_their_key_is_revoked(client, key, send_records):
    send_records(build_record())

    client.delete(f"/ingest-keys/{key['id']}")

    assert get_history_total(client) == 100


@pytest.mark.parametrize("path", ["/live", "/imports", "/ingest-keys"])
def test_key_allows_no_other_route(anonymous_client, zone, key, path):
    response = anonymous_client.get(
        path, params={"zoneId": str(zone.id)}, headers=build_headers(key)
    )

    assert response.status_code == 401


def test_access_token_is_not_a_key(client):
    assert client.post(INGEST_PATH, json={"records": [build_record()]}).status_code == 401


def test_key_of_another_zone_is_neither_listed_nor_revocable(create_client, other_zone, key):
    other_client = create_client(other_zone)

    assert list_keys(other_client) == []
    assert other_client.delete(f"/ingest-keys/{key['id']}").status_code == 404


def test_key_over_the_limit_is_refused(client, key, monkeypatch):
    monkeypatch.setattr(keys, "MAX_KEY_COUNT", 1)

    assert post_key(client).json()["code"] == "too_many_ingest_keys"
