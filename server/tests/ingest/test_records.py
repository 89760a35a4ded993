import json
from decimal import Decimal
from functools import partial

import pytest
from sqlmodel import select

from tallyport.models.records import TradeRecord
from tests.concurrency import run_concurrently
from tests.imports.factories import build_trade_csv, delete_batch, import_file
from tests.imports.queries import (
    assert_aggregates_match_records,
    dump_database,
    get_history_total,
    list_batches,
    list_causes,
    list_rejected_rows,
)
from tests.ingest.factories import INGEST_PATH, build_headers, build_record, post_key, post_records


def post_json_number(anonymous_client, key, number_text):
    body = json.dumps({"records": [build_record(1, goodsValue="?")]}).replace('"?"', number_text)
    return anonymous_client.post(INGEST_PATH, headers=build_headers(key), content=body)


def test_record_shows_on_live(client, send_records):
    send_records(build_record(occurredAt="2026-04-11T06:29:00Z", goodsValue=612.4))

    tiles = {tile["metric"]: tile["value"] for tile in client.get("/live").json()["tiles"]}
    assert tiles["goodsValue"] == "612.40"


def test_record_takes_the_zone_and_source_of_its_key(session, zone, send_records):
    send_records(build_record(source=None))

    [record] = session.exec(select(TradeRecord))
    assert (record.zone_id, record.source) == (zone.id, "customs")


def test_json_number_keeps_all_of_its_digits(anonymous_client, session, key):
    post_json_number(anonymous_client, key, "123456789012345.6789")

    assert session.exec(select(TradeRecord.goods_value)).one() == Decimal("123456789012345.6789")


@pytest.mark.parametrize("number_text", ["NaN", "Infinity", "1e999999999"])
def test_json_number_that_is_not_finite_is_rejected(anonymous_client, key, number_text):
    result = post_json_number(anonymous_client, key, number_text).json()

    assert list_causes(result["rejectedRecords"]) == ["invalid_number"]


@pytest.mark.parametrize(
    ("overrides", "cause"),
    [
        ({"goodsValue": -1}, "negative_number"),
        ({"recordId": None}, "blank_value"),
        ({"recordId": "1"}, "duplicate_record_id"),
        ({"source": "mall"}, "source_mismatch"),
    ],
)
def test_invalid_record_is_rejected_by_itself(send_records, overrides, cause):
    result = send_records(build_record("1"), build_record("2", **overrides)).json()

    [rejected_record] = result["rejectedRecords"]
    [error] = rejected_record["errors"]
    assert (result["acceptedCount"], result["rejectedCount"]) == (1, 1)
    assert (rejected_record["index"], error["column"], error["cause"]) == (1, *overrides, cause)


@pytest.mark.parametrize("record_count", [0, 5_001])
def test_record_count_outside_the_limits_is_refused(send_records, record_count):
    assert send_records(*[{}] * record_count).status_code == 422


def test_unknown_fields_are_never_stored(session, send_records):
    send_records(build_record("1", buyer="PRIVATE"), build_record("2", buyer="PRIVATE", taxPaid=-1))

    assert "PRIVATE" not in dump_database(session)


def test_resent_records_count_once(client, send_records):
    send_records(build_record("1"))

    send_records(build_record("1"), build_record("2"))

    assert get_history_total(client) == 200


def test_concurrent_requests_count_each_record_once(client, session, send_records):
    send_request = partial(send_records, build_record("1"), build_record("2"))

    responses = run_concurrently(*[send_request] * 4)

    assert sorted(response.json()["acceptedCount"] for response in responses) == [0, 0, 0, 2]
    assert [batch["rowsOk"] for batch in list_batches(client)] == [2]
    assert_aggregates_match_records(session)


def test_record_that_a_file_already_had_is_rejected(client, send_records):
    import_file(client, build_trade_csv({"recordId": "1"}))

    assert send_records(build_record("1")).json()["acceptedCount"] == 0


def test_each_key_has_one_batch_for_each_day_of_the_zone(
    client, anonymous_client, clock, send_records
):
    send_records(build_record("1"))
    clock.set_time("2026-04-11T23:59:00+08:00")
    send_records(build_record("2"))
    post_records(anonymous_client, post_key(client, name="Second feed").json(), build_record("3"))
    clock.advance_time(minutes=1)
    send_records(build_record("4"))

    assert [
        (batch["fileName"], batch["ingestDate"], batch["rowsOk"]) for batch in list_batches(client)
    ] == [
        ("Customs feed", "2026-04-12", 1),
        ("Second feed", "2026-04-11", 1),
        ("Customs feed", "2026-04-11", 2),
    ]


def test_resent_records_create_no_batch(client, clock, send_records):
    send_records(build_record())
    clock.advance_time(days=1)

    send_records(build_record())

    assert len(list_batches(client)) == 1


def test_batch_keeps_faulty_records_but_not_resent_ones(client, send_records):
    send_records(build_record("1"), build_record("2", taxPaid=-1))
    send_records(build_record("1"), build_record("3", orderCount=1.5))

    [batch] = list_batches(client)

    assert list_causes(list_rejected_rows(client, batch)) == ["negative_number", "fractional_count"]


def test_records_of_a_deleted_batch_can_be_sent_again(client, send_records):
    send_records(build_record("1"), build_record("2"))
    delete_batch(client, list_batches(client)[0])

    send_records(build_record("1"))

    assert get_history_total(client) == 100
