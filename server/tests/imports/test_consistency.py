"""Records and aggregates stay consistent under any order of writes, concurrency and faults."""

from datetime import datetime, timedelta
from functools import partial

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlmodel import func, select

from tallyport.models.records import TradeRecord
from tests.concurrency import run_concurrently
from tests.factories import create_zone
from tests.imports.factories import (
    build_trade_csv,
    delete_batch,
    import_file,
    post_commit,
    preview_file,
)
from tests.imports.queries import assert_aggregates_match_records, get_history_total, list_batches
from tests.statement_hooks import terminate_connection_before

# Daylight saving time starts and ends in New York within a few hours of these instants.
TRANSITIONS = [datetime.fromisoformat(f"2026-{day}T06:30Z") for day in ("03-08", "11-01")]
INSTANTS = st.builds(
    lambda transition, hours: (transition + timedelta(hours=hours)).isoformat(),
    st.sampled_from(TRANSITIONS),
    st.sampled_from([-15, -3, -1, 0, 1, 10, 22]),
)
ROWS = st.fixed_dictionaries(
    {
        "occurredAt": INSTANTS | st.sampled_from(["2026-03-08", "2026-11-01"]),
        "direction": st.sampled_from(["import", "export"]),
        "source": st.sampled_from(["customs", "mall"]),
        "category": st.sampled_from(["Toys", "TOYS", "奶粉"]),
        "buyerAgeBand": st.sampled_from(["<18", "55+"]),
        "goodsValue": st.decimals(0, 1000, places=3).map(str),
        "recordId": st.sampled_from(["", "1", "2", "3"]),
    }
)
FILES = st.lists(ROWS, min_size=1, max_size=12)
STEPS = st.lists(st.tuples(FILES, st.none() | st.integers(0, 3)), min_size=2, max_size=4)


@pytest.mark.parametrize("time_zone", ["Asia/Shanghai", "America/New_York"])
@settings(max_examples=8)
@given(steps=STEPS)
def test_aggregates_equal_the_sums_of_the_remaining_records(
    session, create_client, time_zone, steps
):
    zone = create_zone(session, time_zone=time_zone)
    client = create_client(zone)
    batches = []

    for rows, deletion_index in steps:
        batches.append(preview_file(client, build_trade_csv(*rows)))
        post_commit(client, batches[-1])
        if deletion_index is not None:
            delete_batch(client, batches[deletion_index % len(batches)])
        assert_aggregates_match_records(session)

    record_count = session.exec(select(func.count()).where(TradeRecord.zone_id == zone.id)).one()
    remaining_batches = [batch for batch in list_batches(client) if batch["status"] == "committed"]
    assert record_count == sum(batch["rowsOk"] for batch in remaining_batches)


parametrize_failing_statement = pytest.mark.parametrize(
    "statement_text", ["INSERT INTO daily_aggregates", "UPDATE import_batches SET status"]
)


@parametrize_failing_statement
def test_commit_that_loses_its_connection_stores_nothing(app, client, session, statement_text):
    preview = preview_file(client, build_trade_csv())

    with terminate_connection_before(app, statement_text):
        assert post_commit(client, preview).status_code == 503

    assert (list_batches(client), get_history_total(client)) == ([], None)
    assert_aggregates_match_records(session)


def test_commit_can_be_repeated_after_a_lost_connection(app, client):
    preview = preview_file(client, build_trade_csv())
    with terminate_connection_before(app, "INSERT INTO daily_aggregates"):
        post_commit(client, preview)

    post_commit(client, preview)

    assert get_history_total(client) == 100


@parametrize_failing_statement
def test_deletion_that_loses_its_connection_removes_nothing(app, client, session, statement_text):
    batch = import_file(client, build_trade_csv())

    with terminate_connection_before(app, statement_text):
        assert delete_batch(client, batch).status_code == 503

    assert (list_batches(client), get_history_total(client)) == ([batch], 100)
    assert_aggregates_match_records(session)


def test_overlapping_files_committed_at_once_count_each_record_once(client, session):
    previews = [preview_file(client, build_trade_csv({}, {"category": name})) for name in "ABCD"]

    responses = run_concurrently(*(partial(post_commit, client, preview) for preview in previews))

    assert sorted(response.json()["rowsOk"] for response in responses) == [1, 1, 1, 2]
    assert get_history_total(client) == 500
    assert_aggregates_match_records(session)


def test_batch_committed_several_times_at_once_counts_once(client):
    preview = preview_file(client, build_trade_csv())

    responses = run_concurrently(*[partial(post_commit, client, preview)] * 4)

    assert [response.json()["rowsOk"] for response in responses] == [1] * 4
    assert get_history_total(client) == 100
