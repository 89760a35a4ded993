import pytest

from tests.factories import create_zone
from tests.imports.factories import (
    MACRO_HEADER,
    build_trade_csv,
    delete_batch,
    import_file,
    post_commit,
    preview_file,
)
from tests.imports.queries import get_history_total, list_causes, list_rejected_rows

ROW_PAIRS = {
    "same key": ({}, {"goodsValue": "7"}, ["duplicate_row"]),
    "same instant in UTC": ({}, {"occurredAt": "2026-03-01T01:05:00Z"}, ["duplicate_row"]),
    "same date": ({"occurredAt": "20260301"}, {"occurredAt": "2026/3/1 0:00"}, ["duplicate_row"]),
    "category in another case": ({}, {"category": "TO YS"}, ["duplicate_row"]),
    "only the first has an ID": ({"recordId": "1"}, {}, ["duplicate_row"]),
    "only the second has an ID": ({}, {"recordId": "1"}, ["duplicate_row"]),
    "same ID": (
        {"recordId": "1"},
        {"recordId": "1", "occurredAt": "2026-03-09"},
        ["duplicate_record_id"],
    ),
    "different IDs": ({"recordId": "1"}, {"recordId": "01"}, []),
    "same ID in another source": ({"recordId": "1"}, {"recordId": "1", "source": "mall"}, []),
    "other direction": ({}, {"direction": "export"}, []),
}
parametrize_row_pairs = pytest.mark.parametrize(
    ("first_row", "second_row", "expected_causes"), ROW_PAIRS.values(), ids=ROW_PAIRS
)


@parametrize_row_pairs
def test_duplicates_within_a_file(client, first_row, second_row, expected_causes):
    preview = preview_file(client, build_trade_csv(first_row, second_row))

    assert list_causes(preview["rows"]) == expected_causes


@parametrize_row_pairs
def test_duplicates_of_stored_records(client, first_row, second_row, expected_causes):
    import_file(client, build_trade_csv(first_row))

    assert list_causes(preview_file(client, build_trade_csv(second_row))["rows"]) == expected_causes


def test_file_split_by_age_band_keeps_its_rows(client):
    assert import_file(client, build_trade_csv({}, {"buyerAgeBand": "55+"}))["rowsOk"] == 2


def test_age_band_does_not_distinguish_a_row_from_a_stored_record(client):
    import_file(client, build_trade_csv())

    assert preview_file(client, build_trade_csv({"buyerAgeBand": "55+"}))["rowsOk"] == 0


def test_both_occurrences_of_a_repeated_local_time_are_kept(session, create_client):
    client = create_client(create_zone(session, time_zone="America/New_York"))

    import_file(client, build_trade_csv({"occurredAt": "2026-11-01T01:30:00-04:00"}))
    import_file(client, build_trade_csv({"occurredAt": "2026-11-01T01:30:00-05:00"}))

    assert get_history_total(client) == 200


def test_duplicate_names_the_first_valid_line(client):
    preview = preview_file(client, build_trade_csv({"goodsValue": "-1"}, {}, {}))

    assert preview["rows"][2]["errors"][0]["conflictingLine"] == 3


def test_duplicate_names_the_conflicting_batch(client):
    batch = import_file(client, build_trade_csv(), file_name="march.csv")

    [error] = preview_file(client, build_trade_csv())["rows"][0]["errors"]

    assert (error["conflictingBatchId"], error["conflictingFileName"]) == (batch["id"], "march.csv")


def test_records_of_another_zone_are_no_duplicates(client, create_client, other_zone):
    content = build_trade_csv({}, {"recordId": "1", "category": "Food"})
    import_file(create_client(other_zone), content)
    import_file(client, build_trade_csv({"category": "Wine"}))

    assert import_file(client, content)["rowsOk"] == 2


def test_commit_rejects_rows_that_were_stored_since_the_preview(client):
    preview = preview_file(client, build_trade_csv({}, {"category": "Food"}))
    import_file(client, build_trade_csv({"category": "TOYS"}))

    batch = post_commit(client, preview).json()

    assert (batch["rowsOk"], batch["rowsRejected"]) == (1, 1)
    assert list_causes(list_rejected_rows(client, batch)) == ["duplicate_row"]


def test_commit_accepts_rows_whose_conflicting_batch_was_deleted_since_the_preview(client):
    conflicting_batch = import_file(client, build_trade_csv())
    preview = preview_file(client, build_trade_csv({}, {}, {"goodsValue": "-1"}))
    delete_batch(client, conflicting_batch)

    batch = post_commit(client, preview).json()

    assert batch["rowsOk"] == 1
    assert list_causes(list_rejected_rows(client, batch)) == ["duplicate_row", "negative_number"]


def test_commit_detects_a_change_that_keeps_the_record_count(client):
    replaced_batch = import_file(client, build_trade_csv({"category": "Wine"}))
    preview = preview_file(client, build_trade_csv({}, {"category": "Food"}))
    delete_batch(client, replaced_batch)
    import_file(client, build_trade_csv())

    assert post_commit(client, preview).json()["rowsOk"] == 1


def test_deletion_releases_keys_and_record_ids(client):
    content = build_trade_csv({}, {"recordId": "1", "category": "Food"})
    delete_batch(client, import_file(client, content))

    assert import_file(client, content)["rowsOk"] == 2


def test_monthly_records_are_unique_by_month_scope_and_direction(client):
    import_file(client, f"{MACRO_HEADER}2026-01,zone,import,5\n", "macro")
    rows = "202601,zone,import,6\n2026-01,zone,export,7\n2026年1月,zone,export,8\n"

    preview = preview_file(client, MACRO_HEADER + rows, "macro")

    assert [list_causes([row]) for row in preview["rows"]] == [
        ["duplicate_month"],
        [],
        ["duplicate_month"],
    ]


def test_monthly_record_of_another_zone_is_no_duplicate(client, create_client, other_zone):
    content = f"{MACRO_HEADER}2026-01,zone,import,5\n"
    import_file(create_client(other_zone), content, "macro")

    assert preview_file(client, content, "macro")["rowsOk"] == 1


def test_series_has_one_value_for_each_month(client):
    preview = preview_file(client, "month,CPI\n2026-01-01,1\n2026-01-31,2\n", "externalSeries")

    assert list_causes(preview["rows"]) == ["duplicate_month"]
