"""Simulates the demo zone's three business systems, which send records to the ingest API."""

import time
from datetime import date

import httpx2
from sqlalchemy import Engine
from sqlmodel import Session, select

from dev.server.demo.records import Row, generate_trade_rows
from dev.server.demo.seed import DEMO_ZONE, INGEST_KEYS
from tallyport.analytics.periods import DateRange
from tallyport.clock import get_system_time
from tallyport.ingest.keys import list_ingest_keys
from tallyport.models.zones import Zone

FEED_INTERVAL_SECONDS = 20
CONNECT_RETRY_COUNT = 5


def run_live_feed(engine: Engine, *, api_url: str) -> None:
    """Send the records missed since the last run, then each new record when it is due."""
    with Session(engine) as session:
        zone = session.exec(select(Zone).where(Zone.name == DEMO_ZONE.name)).first()
        if zone is None:
            return
        start_date = get_last_feed_date(session, zone=zone)

    reference_date = zone.to_local_time(zone.created_at).date()
    # Resending the start date's earlier records is harmless: each has a recordId.
    sent_until = start_date.isoformat()
    transport = httpx2.HTTPTransport(retries=CONNECT_RETRY_COUNT)
    with httpx2.Client(base_url=api_url, transport=transport, timeout=None) as client:
        while True:
            now = zone.to_local_time(get_system_time())
            due_until = f"{now:%Y-%m-%dT%H:%M:%S}"
            for day in DateRange(start_date, now.date()).list_dates():
                rows = generate_trade_rows(day, reference_date=reference_date)
                due_rows = [row for row in rows if sent_until < row["occurredAt"] <= due_until]
                send_rows(client, due_rows)
            start_date, sent_until = now.date(), due_until
            time.sleep(FEED_INTERVAL_SECONDS)


def get_last_feed_date(session: Session, *, zone: Zone) -> date:
    keys = list_ingest_keys(session, zone=zone).items
    use_times = [key.last_used_at for key in keys if key.last_used_at]
    return zone.to_local_time(max(use_times, default=zone.created_at)).date()


def send_rows(client: httpx2.Client, rows: list[Row]) -> None:
    for source, key in INGEST_KEYS.items():
        records = [row for row in rows if row["source"] == source]
        if not records:
            continue
        response = client.post(
            "/ingest/trade-records",
            json={"records": records},
            headers={"Authorization": f"Bearer {key}"},
        )
        if response.is_error:
            print(f"The demo feed of source={source} was refused: {response.text}", flush=True)
