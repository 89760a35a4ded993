"""Reads the results of imports."""

from decimal import Decimal

from sqlalchemy import text
from sqlmodel import SQLModel

METRIC_NAMES = ("order_count", "goods_value", "freight_kg", "tax_paid")
AGGREGATE_EXPRESSIONS = {name: f"sum({name})" for name in METRIC_NAMES} | {
    "record_count": "count(*)",
    "newest_record_at": "max(occurred_at)",
}


def get_history_total(client, start_date="2026-01-01", end_date="2026-12-31", **overrides):
    parameters = {
        "scope": "zone",
        "granularity": "month",
        "direction": "both",
        "metric": "goodsValue",
        "startDate": start_date,
        "endDate": end_date,
    }
    total = client.get("/history", params=parameters | overrides).raise_for_status().json()["total"]
    return total and Decimal(total)


def list_batches(client):
    return client.get("/imports").json()["items"]


def list_rejected_rows(client, batch):
    return client.get(f"/imports/{batch['id']}/rejected-rows").json()["items"]


def list_causes(rows):
    return [error["cause"] for row in rows for error in row["errors"]]


def dump_database(session):
    return repr([session.exec(table.select()).all() for table in SQLModel.metadata.sorted_tables])


def assert_aggregates_match_records(session):
    tables = [table for table in SQLModel.metadata.sorted_tables if "aggregates" in table.name]
    assert tables
    for table in tables:
        key_names = [column.name for column in table.primary_key]
        expressions = {"local_hour": "coalesce(local_hour, -1)"}
        if table.name.startswith("monthly"):
            expressions["local_date"] = "date_trunc('month', local_date)::date"
        keys = ", ".join(expressions.get(name, name) for name in key_names)
        value_names = [name for name in AGGREGATE_EXPRESSIONS if name in table.columns]
        values = ", ".join(AGGREGATE_EXPRESSIONS[name] for name in value_names)
        expected = session.exec(text(f"SELECT {keys}, {values} FROM trade_records GROUP BY {keys}"))
        columns = ", ".join([*key_names, *value_names])
        actual = session.exec(text(f"SELECT {columns} FROM {table.name}"))
        assert set(actual) == set(expected), table.name
