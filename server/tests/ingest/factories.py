"""Creates ingest keys and sends records with them."""

from tests.imports.factories import TRADE_ROW

INGEST_PATH = "/ingest/trade-records"


def post_key(client, name="Customs feed", source="customs"):
    return client.post("/ingest-keys", json={"name": name, "source": source})


def build_headers(key):
    return {"Authorization": f"Bearer {key['key']}", "Content-Type": "application/json"}


def build_record(record_id="1", **overrides):
    return TRADE_ROW | {"recordId": record_id} | overrides


def post_records(anonymous_client, key, *records):
    return anonymous_client.post(INGEST_PATH, headers=build_headers(key), json={"records": records})
