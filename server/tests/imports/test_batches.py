import pytest
from sqlmodel import select

from tallyport.models.external_series import ExternalPoint, ExternalSeries
from tallyport.models.records import TradeRecord
from tests.imports.factories import (
    build_trade_csv,
    delete_batch,
    import_file,
    post_commit,
    preview_file,
)
from tests.imports.queries import dump_database, get_history_total, list_batches

MACRO_CSV = "month,scope,direction,goodsValue,orderCount\n2026-01,macro,export,900,\n"
SERIES_CSV = "month,CPI\n2026-01,-0.5\n2026-02,\n"


def test_commit_adds_the_valid_rows_to_the_figures(client):
    import_file(client, build_trade_csv({}, {"category": "Food"}, {"goodsValue": "-1"}))

    assert get_history_total(client) == 200


def test_records_fall_on_the_day_of_the_zone(client):
    content = build_trade_csv(
        {"occurredAt": "2025-03-31T15:59:59Z", "goodsValue": "10"},
        {"occurredAt": "2025-03-31T16:00:00Z", "goodsValue": "20"},
    )

    import_file(client, content)

    assert get_history_total(client, "2025-03-31", "2025-03-31", granularity="day") == 10
    assert get_history_total(client, "2025-04-01", "2025-04-01", granularity="day") == 20


def test_date_without_a_time_has_no_hour(client, session):
    import_file(
        client, build_trade_csv({"occurredAt": "2026-03-01"}, {"occurredAt": "2026-03-02 0:00"})
    )

    hours = session.exec(select(TradeRecord.local_hour).order_by(TradeRecord.position)).all()
    assert hours == [None, 0]


def test_category_sales_are_imports_of_the_mall(client):
    import_file(
        client, "occurredAt,category,orderCount,goodsValue\n2026-03-01,NA,1,5\n", "categorySales"
    )

    assert get_history_total(client, scope="newRetail", direction="import") == 5


def test_blank_macro_metric_is_missing_rather_than_zero(client):
    import_file(client, MACRO_CSV, "macro")

    assert get_history_total(client, scope="macro") == 900
    assert get_history_total(client, scope="macro", metric="orderCount") is None


def test_series_file_stores_its_values(client, session):
    import_file(client, SERIES_CSV, "externalSeries")

    [point] = session.exec(select(ExternalPoint))
    assert (str(point.month), point.value) == ("2026-01-01", -0.5)


def test_series_code_takes_the_spelling_that_the_zone_has(client, session):
    import_file(client, SERIES_CSV, "externalSeries")
    import_file(client, SERIES_CSV.lower(), "externalSeries")

    assert session.exec(select(ExternalSeries.series_code)).all() == ["CPI", "CPI"]


def test_series_code_ignores_the_spelling_of_another_zone(client, create_client, other_zone):
    import_file(create_client(other_zone), SERIES_CSV.lower(), "externalSeries")

    [row] = preview_file(client, SERIES_CSV, "externalSeries")["rows"]

    assert row["cells"]["seriesCode"] == "CPI"


def test_commit_without_a_valid_row_is_refused(client):
    response = post_commit(client, preview_file(client, build_trade_csv({"goodsValue": "inf"})))

    assert (response.status_code, response.json()["code"]) == (422, "no_valid_rows")


def test_second_commit_changes_nothing(client):
    batch = import_file(client, build_trade_csv())

    assert post_commit(client, batch).json() == batch
    assert get_history_total(client) == 100


def test_expired_preview_cannot_be_committed(client, clock):
    preview = preview_file(client, build_trade_csv())
    clock.advance_time(hours=1)

    assert post_commit(client, preview).json()["code"] == "preview_expired"


def test_next_preview_removes_expired_previews(client, clock, session):
    expired_preview = preview_file(client, build_trade_csv({}, {}))
    clock.advance_time(hours=1)

    preview_file(client, build_trade_csv())

    assert expired_preview["id"] not in dump_database(session)


def test_preview_expires_when_the_time_zone_changes(client, session, zone):
    preview = preview_file(client, build_trade_csv())
    zone.time_zone = "Europe/London"
    session.commit()

    assert post_commit(client, preview).json()["code"] == "preview_expired"


def test_deletion_removes_only_the_rows_of_the_batch(client):
    batch = import_file(client, build_trade_csv())
    import_file(client, build_trade_csv({"category": "Food", "goodsValue": "7"}))

    delete_batch(client, batch)

    assert get_history_total(client) == 7


def test_deletion_removes_monthly_records(client):
    delete_batch(client, import_file(client, MACRO_CSV, "macro"))

    assert get_history_total(client, scope="macro") is None


def test_deletion_removes_series(client, session):
    delete_batch(client, import_file(client, SERIES_CSV, "externalSeries"))

    assert session.exec(select(ExternalSeries)).all() == []


def test_deletion_discards_a_preview(client, session):
    preview = preview_file(client, build_trade_csv({}, {}))

    delete_batch(client, preview)

    assert preview["id"] not in dump_database(session)


def test_deleted_batch_cannot_be_committed(client):
    batch = import_file(client, build_trade_csv())
    delete_batch(client, batch)

    assert post_commit(client, batch).json()["code"] == "batch_deleted"


def test_history_lists_batches_newest_first_with_their_counts(client, clock):
    delete_batch(client, import_file(client, build_trade_csv(), file_name="first.csv"))
    clock.advance_time(minutes=1)
    import_file(client, build_trade_csv({}, {}), file_name="三月.csv")

    assert [
        (batch["fileName"], batch["status"], batch["rowsOk"], batch["rowsRejected"])
        for batch in list_batches(client)
    ] == [("三月.csv", "committed", 1, 1), ("first.csv", "deleted", 1, 0)]


def test_history_omits_the_batches_of_another_zone(client, create_client, other_zone):
    import_file(create_client(other_zone), build_trade_csv())

    assert list_batches(client) == []


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("POST", "/commit"), ("DELETE", ""), ("GET", "/rejected-rows"), ("GET", "/rejected-rows/csv")],
)
def test_batch_of_another_zone_is_not_found(client, create_client, other_zone, method, suffix):
    preview = preview_file(create_client(other_zone), build_trade_csv())

    assert client.request(method, f"/imports/{preview['id']}{suffix}").status_code == 404
