"""Finds the rows that the zone's trade records already contain.

Each query probes an index once for each value, so its cost does not grow with the zone.
DISTINCT prevents the planner from rewriting the lateral subquery as a scan of the table.
"""

from datetime import UTC
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from tallyport.imports.parsing.columns import Column
from tallyport.imports.parsing.duplicates import TRADE_KEY_COLUMNS
from tallyport.imports.parsing.rejections import Cause
from tallyport.imports.parsing.values import ParsedTable
from tallyport.imports.stores.conflicts import reject_conflicting_rows

STORED_RECORD_IDS_QUERY = text("""
    SELECT record.*
    FROM unnest(CAST(:record_ids AS text[])) AS candidate (record_id),
    LATERAL (
        SELECT DISTINCT source, record_id, batch_id
        FROM trade_records
        WHERE zone_id = :zone_id AND record_id = candidate.record_id
    ) AS record
""")
STORED_KEYS_QUERY = text("""
    SELECT record.*
    FROM unnest(CAST(:dates AS date[]), CAST(:instants AS timestamptz[]))
        AS candidate (local_date, occurred_at),
    LATERAL (
        SELECT DISTINCT occurred_at, direction, source, category, record_id IS NOT NULL, batch_id
        FROM trade_records
        WHERE zone_id = :zone_id
            AND local_date = candidate.local_date
            AND occurred_at = candidate.occurred_at
    ) AS record
""")


def reject_stored_record_ids(session: Session, *, zone_id: UUID, parsed: ParsedTable) -> None:
    record_ids = sorted(set(filter(None, parsed.list_valid_values(Column.RECORD_ID))))
    records = session.connection().execute(
        STORED_RECORD_IDS_QUERY, {"zone_id": zone_id, "record_ids": record_ids}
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
    timestamps = dict.fromkeys(parsed.list_valid_values(Column.OCCURRED_AT))
    parameters = {
        "zone_id": zone_id,
        "dates": [timestamp.local_date for timestamp in timestamps],
        "instants": [timestamp.instant for timestamp in timestamps],
    }
    records = session.connection().execute(STORED_KEYS_QUERY, parameters)
    batch_ids = {(instant.astimezone(UTC), *key): batch_id for instant, *key, batch_id in records}
    if not batch_ids:
        return
    conflicts = {}
    rows = parsed.iterate_valid_rows(*TRADE_KEY_COLUMNS, Column.RECORD_ID)
    for index, timestamp, *dimensions, record_id in rows:
        for has_stored_id in (False,) if record_id else (False, True):
            if batch_id := batch_ids.get((timestamp.instant, *dimensions, has_stored_id)):
                conflicts[index] = batch_id
    reject_conflicting_rows(
        session, parsed=parsed, batch_id_by_index=conflicts, cause=Cause.DUPLICATE_ROW
    )
