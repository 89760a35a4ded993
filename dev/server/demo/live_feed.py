"""Plays the demo zone's three business systems: sends new records through the ingest API."""

import time
from datetime import date

import httpx2
from sqlalchemy import Engine
from sqlmodel import Session, select

from dev.server.demo.records import Row, generate_trade_rows
from dev.server.demo.seed import DEMO_ZONE
from tallyport.analytics.periods import DateRange
from tallyport.clock import get_system_time
from tallyport.enums import Source
from tallyport.ingest.keys import create_ingest_key, list_ingest_keys, revoke_ingest_key
from tallyport.models.zones import Zone

FEED_INTERVAL_SECONDS = 20
CONNECT_RETRY_COUNT = 5
KEY_CREATOR = "steward@example.com"
KEY_NAMES = {source: f"Demo {source} feed" for source in Source}


def run_live_feed(engine: Engine, *, api_url: str) -> None:
    """Send the records missed since the last run, then each new record when it is due."""
    with Session(engine, expire_on_commit=False) as session, session.begin():
        zone = session.exec(select(Zone).where(Zone.name == DEMO_ZONE.name)).first()
        if zone is None:
            return
        start_date = get_last_feed_date(session, zone=zone)
        keys = replace_feed_keys(session, zone=zone)

    # Resending the start date's earlier records is harmless: each has a recordId.
    sent_until = start_date.isoformat()
    transport = httpx2.HTTPTransport(retries=CONNECT_RETRY_COUNT)
    with httpx2.Client(base_url=api_url, transport=transport, timeout=None) as client:
        while True:
            now = zone.to_local_time(get_system_time())
            due_until = f"{now:%Y-%m-%dT%H:%M:%S}"
            reference_date = zone.to_local_time(zone.created_at).date()
            for day in DateRange(start_date, now.date()).list_dates():
                rows = generate_trade_rows(day, reference_date=reference_date)
                due_rows = [row for row in rows if sent_until < row["occurredAt"] <= due_until]
                send_rows(client, keys=keys, rows=due_rows)
            start_date, sent_until = now.date(), due_until
            time.sleep(FEED_INTERVAL_SECONDS)


def get_last_feed_date(session: Session, *, zone: Zone) -> date:
    use_times = [
        key.last_used_at
        for key in list_ingest_keys(session, zone=zone).items
        if key.name in KEY_NAMES.values() and key.last_used_at
    ]
    return zone.to_local_time(min(use_times, default=zone.created_at)).date()


def replace_feed_keys(session: Session, *, zone: Zone) -> dict[Source, str]:
    """Return a new key per source. The previous run's keys are stored only as hashes."""
    now = get_system_time()
    for key in list_ingest_keys(session, zone=zone).items:
        if key.name in KEY_NAMES.values():
            revoke_ingest_key(session, zone_id=zone.id, key_id=key.id, now=now)
    return {
        source: create_ingest_key(
            session, zone=zone, name=name, source=source, created_by=KEY_CREATOR, now=now
        ).key
        for source, name in KEY_NAMES.items()
    }


def send_rows(client: httpx2.Client, *, keys: dict[Source, str], rows: list[Row]) -> None:
    for source, key in keys.items():
        records = [row for row in rows if row["source"] == source]
        if not records:
            continue
        response = client.post(
            "/ingest/trade-records",
            json={"records": records},
            headers={"Authorization": f"Bearer {key}"},
        )
        if response.is_error:
            print(f"{KEY_NAMES[source]} was refused: {response.text}", flush=True)
