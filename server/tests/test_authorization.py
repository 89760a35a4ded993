"""Tries every route as every kind of caller. A new route needs an entry in `ALLOWED_CALLERS`."""

import pytest

from tallyport.enums import MemberStatus, Role
from tests.openapi import OPERATIONS, parse_route

STEWARD = {"steward"}
REPORT_AUTHORS = {*STEWARD, "operator", "enterprise"}
MEMBERS = {*REPORT_AUTHORS, "government"}
SIGNED_IN_USERS = {*MEMBERS, "removed_steward", "other_zone_steward"}
ANYONE = {*SIGNED_IN_USERS, "anonymous"}
INGEST_KEY_ONLY = set()

ALLOWED_CALLERS = {
    "GET /health": ANYONE,
    "POST /auth/login": ANYONE,
    "POST /auth/code/request": ANYONE,
    "POST /auth/code/verify": ANYONE,
    "POST /auth/refresh": ANYONE,
    "POST /auth/logout": ANYONE,
    "GET /auth/me": SIGNED_IN_USERS,
    "PUT /auth/password": SIGNED_IN_USERS,
    "POST /zones": SIGNED_IN_USERS,
    "PATCH /zones": STEWARD,
    "GET /zones/currencies": SIGNED_IN_USERS,
    "GET /zones/time-zones": SIGNED_IN_USERS,
    "GET /members": STEWARD,
    "POST /members": STEWARD,
    "POST /members/{member_id}/resend": STEWARD,
    "PATCH /members/{member_id}": STEWARD,
    "DELETE /members/{member_id}": STEWARD,
    "GET /imports": STEWARD,
    "GET /imports/template": STEWARD,
    "POST /imports/preview": STEWARD,
    "POST /imports/{batch_id}/commit": STEWARD,
    "DELETE /imports/{batch_id}": STEWARD,
    "GET /imports/{batch_id}/rejected-rows": STEWARD,
    "GET /imports/{batch_id}/rejected-rows/csv": STEWARD,
    "GET /ingest-keys": STEWARD,
    "POST /ingest-keys": STEWARD,
    "DELETE /ingest-keys/{key_id}": STEWARD,
    "POST /ingest/trade-records": INGEST_KEY_ONLY,
    "GET /live": MEMBERS,
    "GET /history": MEMBERS,
    "GET /history/coverage": MEMBERS,
    "GET /big-screen": MEMBERS,
    "GET /analysis": MEMBERS,
    "GET /external-series": STEWARD,
    "GET /external-series/{series_id}": STEWARD,
    "GET /forecast": MEMBERS,
    "POST /forecast/runs": STEWARD,
    "GET /policies": MEMBERS,
    "GET /policies/{policy_id}": MEMBERS,
    "POST /policies": STEWARD,
    "PUT /policies/{policy_id}": STEWARD,
    "DELETE /policies/{policy_id}": STEWARD,
    "GET /reports": MEMBERS,
    "GET /reports/periods": MEMBERS,
    "GET /reports/{report_id}": MEMBERS,
    "POST /reports": REPORT_AUTHORS,
    "DELETE /reports/{report_id}": REPORT_AUTHORS,
}


@pytest.fixture
def clients_by_caller(anonymous_client, create_client, zone, other_zone):
    return {
        "anonymous": anonymous_client,
        "removed_steward": create_client(zone, status=MemberStatus.REMOVED),
        "other_zone_steward": create_client(other_zone),
        **{role.value: create_client(zone, role=role) for role in Role},
    }


def test_every_route_has_a_rule():
    assert OPERATIONS.keys() == ALLOWED_CALLERS.keys()


@pytest.mark.parametrize("route", OPERATIONS)
def test_route_admits_only_allowed_callers(route, clients_by_caller, zone):
    method, path = parse_route(route)

    statuses = {
        caller: client.request(method, path, params={"zoneId": str(zone.id)}).status_code
        for caller, client in clients_by_caller.items()
    }

    admitted_callers = {caller for caller, status in statuses.items() if status not in (401, 403)}
    assert admitted_callers == ALLOWED_CALLERS[route]
