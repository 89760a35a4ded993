"""Reads the committed openapi.json, for the tests that cover every route."""

import json
import re
from uuid import uuid4

from scripts.databases import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def parse_route(route):
    """Return the method and a path in which each parameter is a random ID."""
    method, path = route.split()
    return method, re.sub(r"\{\w+\}", str(uuid4()), path)


def list_input_schemas(route):
    """Return (path, schema) of each query parameter and each nested field of the body."""
    operation = OPERATIONS[route]
    roots = [
        (("query", parameter["name"]), parameter["schema"])
        for parameter in operation.get("parameters", [])
        if parameter["in"] == "query"
    ]
    contents = operation.get("requestBody", {}).get("content", {}).values()
    roots += [(("body",), content["schema"]) for content in contents]
    return [item for path, schema in roots for item in walk_schema(path, schema)]


def walk_schema(path, schema):
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        yield from walk_schema(path, DOCUMENT["components"]["schemas"][name])
    elif "anyOf" in schema:
        for alternative in schema["anyOf"]:
            yield from walk_schema(path, alternative)
    else:
        yield path, schema
        if "items" in schema:
            yield from walk_schema((*path, 0), schema["items"])
        for name, property_schema in schema.get("properties", {}).items():
            yield from walk_schema((*path, name), property_schema)
