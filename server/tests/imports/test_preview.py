from urllib.parse import quote

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tallyport.body_limit import MAX_UPLOAD_BYTES
from tallyport.imports.staging import pop_staged_table
from tallyport.models.imports import ImportType
from tests.factories import create_zone
from tests.imports.factories import (
    MACRO_HEADER,
    build_trade_csv,
    delete_batch,
    import_file,
    post_preview,
    preview_file,
)
from tests.imports.queries import dump_database, get_history_total, list_batches

MALL_SALES_CSV = "occurredAt,category,orderCount,goodsValue\n2026-03-01,Toys,1,5\n"


def test_preview_summarizes_the_valid_rows(client):
    content = build_trade_csv(
        {"goodsValue": "1.005"},
        {"goodsValue": "0.36", "occurredAt": "2026-03-05"},
        {"goodsValue": "-240", "occurredAt": "2026-03-09"},
    )

    preview = preview_file(client, content)

    assert (preview["rowsOk"], preview["rowsRejected"]) == (2, 1)
    assert (preview["startDate"], preview["endDate"]) == ("2026-03-01", "2026-03-05")
    assert preview["totals"]["goodsValue"] == "1.37"


def test_preview_shows_values_and_the_text_of_invalid_cells(client):
    content = "日期,品类,单量,货值\n2026/3/1 9:05,奶粉,1.5,¥120\n"

    [row] = preview_file(client, content, "categorySales")["rows"]

    assert row["cells"] == {
        "occurredAt": "2026-03-01T09:05:00+08:00",
        "orderCount": "1.5",
        "goodsValue": "120",
        "category": "奶粉",
    }


def test_preview_has_the_first_twenty_rows(client):
    preview = preview_file(client, build_trade_csv(*[{}] * 25))

    assert [row["line"] for row in preview["rows"]] == list(range(2, 22))


def test_preview_changes_neither_figures_nor_history(client):
    preview_file(client, build_trade_csv())

    assert (get_history_total(client), list_batches(client)) == (None, [])


def test_preview_counts_the_rows_after_today(client):
    content = build_trade_csv({"occurredAt": "2026-04-11 23:00"}, {"occurredAt": "2026-04-12"})

    assert preview_file(client, content)["futureRowCount"] == 1


def test_preview_has_no_total_across_scopes(client):
    content = f"{MACRO_HEADER}2026-01,macro,import,900\n2026-01,zone,import,5\n"

    assert preview_file(client, content, "macro")["totals"] is None


def test_preview_lists_only_new_categories(client):
    import_file(client, build_trade_csv({"category": "Baby care"}))

    preview = preview_file(
        client, build_trade_csv({"category": "BABY  CARE", "source": "mall"}, {})
    )

    assert preview["newCategories"] == ["Toys"]


def test_category_of_another_zone_is_new(client, create_client, other_zone):
    import_file(create_client(other_zone), build_trade_csv({"category": "TOYS"}))

    assert preview_file(client, build_trade_csv())["newCategories"] == ["Toys"]


def test_category_of_a_deleted_batch_is_new_again(client, create_client, other_zone):
    import_file(create_client(other_zone), build_trade_csv({"category": "TOYS"}))
    delete_batch(client, import_file(client, build_trade_csv({"category": "TOYS"})))

    assert preview_file(client, build_trade_csv())["newCategories"] == ["Toys"]


def test_deletion_in_another_zone_keeps_the_categories(client, create_client, other_zone):
    import_file(client, build_trade_csv())
    other_client = create_client(other_zone)
    delete_batch(other_client, import_file(other_client, build_trade_csv()))

    assert preview_file(client, build_trade_csv({"source": "mall"}))["newCategories"] == []


def test_chosen_encoding_replaces_the_detected_one(client):
    # These two characters in GBK are also valid UTF-8.
    content = build_trade_csv({"category": "食品"}).encode("gbk")

    preview = preview_file(client, content, encoding="gb18030")

    assert (preview["encoding"], preview["newCategories"]) == ("gb18030", ["食品"])


def test_encoding_that_cannot_decode_the_file_is_refused(client):
    content = build_trade_csv({"category": "母婴用品"}).encode("gbk")

    assert post_preview(client, content, encoding="utf-8").json()["code"] == "wrong_encoding"


def test_preview_reports_an_overlap_with_another_counted_source(client):
    import_file(client, build_trade_csv())
    content = build_trade_csv({"source": "warehouse"}, {"source": "warehouse", "category": "Food"})

    assert preview_file(client, content)["overlaps"] == [
        {"source": "customs", "importType": None, "rowCount": 1}
    ]


def test_preview_reports_an_overlap_within_the_file(client):
    preview = preview_file(client, build_trade_csv({}, {"source": "mall"}))

    assert [overlap["source"] for overlap in preview["overlaps"]] == ["customs", "mall"]


def test_preview_reports_an_overlap_with_the_other_import_type_of_the_mall(client):
    import_file(client, build_trade_csv({"source": "mall"}))

    assert preview_file(client, MALL_SALES_CSV, "categorySales")["overlaps"] == [
        {"source": "mall", "importType": "trade", "rowCount": 1}
    ]


@pytest.mark.parametrize("counted_source", ["customs", "mall"])
def test_source_that_is_not_counted_is_no_overlap(session, create_client, counted_source):
    client = create_client(create_zone(session, counted_sources=[counted_source]))
    import_file(client, build_trade_csv())

    assert preview_file(client, MALL_SALES_CSV, "categorySales")["overlaps"] == []


def test_records_of_another_zone_are_no_overlap(client, create_client, other_zone):
    import_file(create_client(other_zone), build_trade_csv({}, {"source": "mall"}))

    assert preview_file(client, MALL_SALES_CSV, "categorySales")["overlaps"] == []


def test_unknown_columns_are_never_stored(client, session):
    content = (
        "occurredAt,buyer,idNumber,category,orderCount,goodsValue\n"
        "2026-03-01,PRIVATE,PRIVATE,Toys,1,5\n"
        "2026-03-02,PRIVATE,PRIVATE,Toys,1,-5\n"
        "2026-03-03,PRIVATE, PRIVATE,PRIVATE,Toys,1,5\n"
    )

    preview = preview_file(client, content, "categorySales")

    staged_table = pop_staged_table(session, batch_id=preview["id"])
    assert preview["rowsRejected"] == 2
    assert "PRIVATE" not in f"{preview} {staged_table} {dump_database(session)}"


def test_file_over_the_size_limit_is_refused(client):
    assert post_preview(client, b"x" * (MAX_UPLOAD_BYTES + 1)).status_code == 413


def test_percent_encoded_file_name_is_decoded(client):
    file_name = "海关 " * 20 + "100%.csv"

    preview = preview_file(client, build_trade_csv(), file_name=quote(file_name))

    assert preview["fileName"] == file_name


def test_overlong_file_name_is_refused(client):
    assert post_preview(client, build_trade_csv(), file_name="x" * 256).status_code == 422


FILE_PREFIXES = ["", build_trade_csv(), MACRO_HEADER, "month,A,B\n2026-01,1,", ",2026-01\n"]
FRAGMENTS = [*',;\t"\n\r -', "2026-03-01", "202603", "1.5", "import", "zone", "合计", "sep=;\n"]
FILE_SUFFIXES = st.lists(st.sampled_from(FRAGMENTS).map(str.encode) | st.binary(max_size=4))


@settings(max_examples=120)
@given(st.sampled_from(ImportType), st.sampled_from(FILE_PREFIXES), FILE_SUFFIXES.map(b"".join))
def test_arbitrary_bytes_give_a_preview_or_a_client_error(client, import_type, prefix, suffix):
    response = post_preview(client, prefix.encode() + suffix, import_type.value)

    assert response.status_code in (200, 422)


@pytest.mark.parametrize(
    ("name", "expected"), [("GBK", "gb18030"), ("UTF8", "utf-8"), ("cp1252", "windows-1252")]
)
def test_encoding_is_accepted_under_its_other_names(client, name, expected):
    assert preview_file(client, build_trade_csv(), encoding=name)["encoding"] == expected
