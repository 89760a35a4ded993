"""A read sees one snapshot, and the writers of a zone's figures run one at a time."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
from sqlalchemy import text

from tallyport.database import lock_zone
from tests.analytics.factories import add_trade_record
from tests.concurrency import wait_until
from tests.imports.factories import (
    build_trade_csv,
    delete_batch,
    import_file,
    post_commit,
    preview_file,
)
from tests.imports.queries import get_history_total
from tests.ingest.factories import build_record, post_key, post_records
from tests.statement_hooks import call_before_statement

BLOCKED_REQUEST_QUERY = text(
    "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def test_read_excludes_a_batch_committed_after_its_first_query(app, client, session, zone):
    add_trade_record(session, zone, "2026-03-01")

    def commit_record(cursor):
        add_trade_record(session, zone, "2026-03-02")

    with call_before_statement(app, "monthly_aggregates", commit_record):
        concurrent_total = get_history_total(client)

    assert concurrent_total == 100
    assert get_history_total(client) > 100


@pytest.fixture
def write_requests(client, anonymous_client):
    batch = import_file(client, build_trade_csv())
    preview = preview_file(client, build_trade_csv({"category": "Food"}))
    key = post_key(client).json()
    return {
        "commit": partial(post_commit, client, preview),
        "deletion": partial(delete_batch, client, batch),
        "ingest": partial(post_records, anonymous_client, key, build_record(category="Wine")),
        "time zone change": partial(client.patch, "/zones", json={"timeZone": "UTC"}),
    }


@pytest.mark.parametrize("request_name", ["commit", "deletion", "ingest", "time zone change"])
def test_write_waits_for_the_zone_lock(session, zone, write_requests, request_name):
    lock_zone(session, zone_id=zone.id)

    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(write_requests[request_name])
        try:
            wait_until(lambda: future.done() or session.scalar(BLOCKED_REQUEST_QUERY))
            assert not future.done()
        finally:
            session.rollback()
