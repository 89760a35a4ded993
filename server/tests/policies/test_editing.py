from functools import partial

import pytest

from tests.concurrency import run_concurrently
from tests.policies.factories import POLICY_CONTENT, add_policy, search_titles


def put_policy(client, policy, **changes):
    return client.put(f"/policies/{policy['id']}", json=policy | changes)


def test_created_policy_is_returned_in_full(client):
    policy_id = add_policy(client, keywords=["tariff"])["id"]

    assert client.get(f"/policies/{policy_id}").json() == POLICY_CONTENT | {
        "id": policy_id,
        "keywords": ["tariff"],
        "version": 1,
        "createdBy": client.member.email,
        "updatedBy": client.member.email,
        "updatedAt": "2026-04-11T14:30:00+08:00",
    }


def test_edit_replaces_searchable_text(client):
    put_policy(client, add_policy(client, body="关税"), body="配额")

    assert search_titles(client, keyword="关税") == []
    assert search_titles(client, keyword="配额") == ["Notice"]


def test_own_edits_need_no_version(client):
    policy = add_policy(client)

    responses = [put_policy(client, policy, version=None) for _ in range(2)]

    assert [response.json()["version"] for response in responses] == [2, 3]


@pytest.mark.parametrize("version", [1, None])
def test_edit_does_not_overwrite_newer_edit(client, create_client, zone, version):
    other_client = create_client(zone)
    policy = add_policy(client)
    put_policy(other_client, policy, title="Newer")

    response = put_policy(client, policy, title="Older", version=version)

    assert response.json()["details"] == {"version": 2, "updatedBy": other_client.member.email}
    assert search_titles(client) == ["Newer"]


def test_one_of_concurrent_edits_succeeds(client):
    policy = add_policy(client)

    responses = run_concurrently(*[partial(put_policy, client, policy, title="Edited")] * 3)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_deleted_policy_is_not_found(client):
    path = f"/policies/{add_policy(client)['id']}"

    client.delete(path)

    assert client.get(path).status_code == 404
    assert search_titles(client, keyword="notice") == []


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_policy_of_another_zone_is_not_found(client, create_client, other_zone, method):
    policy = add_policy(create_client(other_zone))

    assert client.request(method, f"/policies/{policy['id']}", json=policy).status_code == 404


@pytest.mark.parametrize("field", POLICY_CONTENT)
def test_blank_required_field_is_refused(client, field):
    response = client.post("/policies", json=POLICY_CONTENT | {field: " "})

    assert list(response.json()["details"]["fields"]) == [f"body.{field}"]
