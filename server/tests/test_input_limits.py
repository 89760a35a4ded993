"""Checks that every input in openapi.json has a limit, and is refused past it."""

import pytest

from tallyport.enums import Source
from tallyport.ingest.keys import create_ingest_key
from tests.openapi import OPERATIONS, list_input_schemas, parse_route

LIMIT_KEYWORDS = {
    "string": {"maxLength", "enum", "const", "contentMediaType"},
    "array": {"maxItems"},
    "integer": {"maximum"},
    "number": {"maximum"},
}
FIXED_LENGTH_FORMATS = {"uuid", "date"}
ROUTES_WITH_INPUT = [route for route in OPERATIONS if list_input_schemas(route)]


def has_limit(schema):
    if schema["type"] not in LIMIT_KEYWORDS or schema.get("format") in FIXED_LENGTH_FORMATS:
        return True
    return bool(LIMIT_KEYWORDS[schema["type"]] & schema.keys())


def list_invalid_values(schema):
    values = []
    if schema["type"] == "string":
        values.append("ab\x00cdefgh")
    if schema.get("format") == "date":
        values += ["0001-01-01", "9999-12-31"]
    if "maxLength" in schema:
        values.append("a" * (schema["maxLength"] + 1))
    if "maxItems" in schema:
        values.append([{}] * (schema["maxItems"] + 1))
    if "maximum" in schema:
        values.append(int(schema["maximum"]) + 1)
    return values


def nest_value(path, value):
    for key in reversed(path):
        value = [value] if key == 0 else {key: value}
    return value


@pytest.fixture
def send_input(client, session, zone, clock):
    """Return a function that sends one input to a route, with the credentials that it needs."""
    ingest_key = create_ingest_key(
        session, zone=zone, name="Feed", source=Source.MALL, created_by="", now=clock()
    )
    session.commit()

    def send_request(route, path, value):
        inputs = nest_value(path, value)
        body_option = "data" if route == "POST /imports/preview" else "json"
        options = {"params": inputs.get("query"), body_option: inputs.get("body", {})}
        if route == "POST /ingest/trade-records":
            options["headers"] = {"Authorization": f"Bearer {ingest_key.key}"}
        return client.request(*parse_route(route), **options)

    return send_request


def is_field_refused(response, path):
    field_name = ".".join(map(str, path))
    fields = response.json()["details"].get("fields", []) if response.status_code == 422 else []
    return any(field.startswith(field_name) for field in fields)


@pytest.mark.parametrize("route", ROUTES_WITH_INPUT)
def test_every_input_states_a_limit(route):
    assert [path for path, schema in list_input_schemas(route) if not has_limit(schema)] == []


@pytest.mark.parametrize("route", ROUTES_WITH_INPUT)
def test_value_with_nul_or_past_limit_is_refused(route, send_input):
    accepted_inputs = [
        (path, repr(value)[:20])
        for path, schema in list_input_schemas(route)
        for value in list_invalid_values(schema)
        if not is_field_refused(send_input(route, path, value), path)
    ]

    assert accepted_inputs == []
