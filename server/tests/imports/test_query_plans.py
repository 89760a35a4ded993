from sqlalchemy import text

from tallyport.database import apply_batch_settings
from tallyport.imports.stores.trade_duplicates import STORED_RECORD_IDS_QUERY
from tests.imports.factories import build_trade_csv, import_file


def test_record_id_probe_uses_its_index_in_a_zone_that_the_statistics_lack(
    session, create_client, zone, other_zone
):
    rows = [{"recordId": f"{index:040}"} for index in range(500)]
    import_file(create_client(other_zone), build_trade_csv(*rows))
    session.exec(text("ANALYZE trade_records"))
    apply_batch_settings(session)

    plan_lines = session.scalars(
        text(f"EXPLAIN {STORED_RECORD_IDS_QUERY}"), {"zone_id": zone.id, "record_ids": '["1"]'}
    )

    assert "ix_trade_records_record_id" in "\n".join(plan_lines)
