"""Finds the rows that the zone's trade records already contain.

Each query probes an index once for each value, so its cost does not grow with the zone. OFFSET 0
keeps the planner from rewriting a probe, and the conditions inside it fit only one index, so stale
statistics cannot slow it down. JSON is serialized much faster than an array parameter.
"""

import json
from collections import defaultdict
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from tallyport.imports.parsing.columns import Column
from tallyport.imports.parsing.dates import get_instant, get_local_date
from tallyport.imports.parsing.duplicates import TRADE_KEY_COLUMNS
from tallyport.imports.parsing.rejections import Cause
from tallyport.imports.parsing.table import ParsedTable
from tallyport.imports.stores.conflicts import reject_conflicting_rows

STORED_RECORD_IDS_QUERY = text("""
    SELECT record.source, record.record_id, record.batch_id
    FROM json_array_elements_text(CAST(:record_ids AS json)) AS candidate,
    LATERAL (
        SELECT zone_id, source, record_id, batch_id
        FROM trade_records
        WHERE record_id = candidate.value
        OFFSET 0
    ) AS record
    WHERE record.zone_id = :zone_id
""")
STORED_KEYS_QUERY = text("""
    WITH day AS MATERIALIZED (
        SELECT CAST(key AS date) AS local_date, value AS instants
        FROM json_each(CAST(:instants_by_date AS json))
        WHERE EXISTS (
            SELECT FROM daily_aggregates
            WHERE zone_id = :zone_id AND local_date = CAST(key AS date)
            OFFSET 0
        )
    )
    SELECT DISTINCT instant.value, record.*
    FROM day, json_array_elements_text(day.instants) AS instant,
    LATERAL (
        SELECT direction, source, category, record_id IS NOT NULL AS has_id, batch_id
        FROM trade_records
        WHERE zone_id = :zone_id
            AND local_date = day.local_date
            AND occurred_at = CAST(instant.value AS timestamptz)
        OFFSET 0
    ) AS record
""")


def reject_stored_record_ids(session: Session, *, zone_id: UUID, parsed: ParsedTable) -> None:
    record_ids = parsed.list_valid_values(Column.RECORD_ID)
    records = session.connection().execute(
        STORED_RECORD_IDS_QUERY, {"zone_id": zone_id, "record_ids": json.dumps(record_ids)}
    )
    batch_ids = {(source, record_id): batch_id for source, record_id, batch_id in records}
    if not batch_ids:
        return
    conflicts = {
        index: batch_id
        for index, source, record_id in parsed.iterate_valid_rows(Column.SOURCE, Column.RECORD_ID)
        if (batch_id := batch_ids.get((source, record_id)))
    }
    reject_conflicting_rows(
        session, parsed=parsed, batch_id_by_index=conflicts, cause=Cause.DUPLICATE_RECORD_ID
    )


def reject_stored_keys(session: Session, *, zone_id: UUID, parsed: ParsedTable) -> None:
    """Reject the rows whose four-column key is stored, unless both rows have a `recordId`."""
    instants_by_date = defaultdict(list)
    for timestamp in parsed.list_distinct_values(Column.OCCURRED_AT):
        instants_by_date[get_local_date(timestamp)].append(get_instant(timestamp, parsed.time_zone))
    parameters = {"zone_id": zone_id, "instants_by_date": json.dumps(instants_by_date)}
    records = session.connection().execute(STORED_KEYS_QUERY, parameters)
    batch_ids = {tuple(key): batch_id for *key, batch_id in records}
    if not batch_ids:
        return
    conflicts = {}
    rows = parsed.iterate_valid_rows(*TRADE_KEY_COLUMNS, Column.RECORD_ID)
    for index, timestamp, *dimensions, record_id in rows:
        instant = get_instant(timestamp, parsed.time_zone)
        for has_stored_id in (False,) if record_id else (False, True):
            if batch_id := batch_ids.get((instant, *dimensions, has_stored_id)):
                conflicts[index] = batch_id
    reject_conflicting_rows(
        session, parsed=parsed, batch_id_by_index=conflicts, cause=Cause.DUPLICATE_ROW
    )
