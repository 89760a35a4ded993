"""Keeps the stored copy of the bundled series current."""

import hashlib
from datetime import date, datetime
from importlib.metadata import version
from uuid import NAMESPACE_OID, uuid5

from sqlalchemy import Engine, text
from sqlmodel import Session, col, delete

from tallyport.analytics.periods import DateRange
from tallyport.enums import SeriesKind
from tallyport.external_series.calendars import compute_calendar_values
from tallyport.external_series.catalogue import (
    DATA_DIRECTORY,
    FIRST_MONTH,
    read_catalogue,
    read_economic_values,
)
from tallyport.external_series.storage import SeriesWithValues, delete_series, insert_series
from tallyport.models.external_series import BundleVersion, ExternalSeries


def sync_bundled_series(engine: Engine, *, now: datetime) -> None:
    """Replace the stored series if the data files, the holiday rules or the year have changed."""
    fingerprint = _compute_fingerprint(now.year)
    with Session(engine) as session, session.begin():
        # Processes that start together wait here for the first one.
        session.connection().execute(text("LOCK TABLE bundle_versions IN EXCLUSIVE MODE"))
        if session.get(BundleVersion, fingerprint) is not None:
            return
        session.exec(delete(BundleVersion))
        delete_series(session, condition=col(ExternalSeries.zone_id).is_(None))
        insert_series(session, revisions=build_bundled_series(now))
        session.add(BundleVersion(fingerprint=fingerprint))


def build_bundled_series(now: datetime) -> list[SeriesWithValues]:
    """Return every series of the catalogue. Calendars run to the end of the year after `now`."""
    calendar_range = DateRange(FIRST_MONTH, date(now.year + 1, 12, 31))
    economic_values = read_economic_values()
    revisions: list[SeriesWithValues] = []
    for entry in read_catalogue():
        series_id = uuid5(NAMESPACE_OID, entry.series_code)
        series = ExternalSeries(id=series_id, last_synced_at=now, **entry.model_dump())
        if entry.kind == SeriesKind.CALENDAR:
            revisions.append((series, compute_calendar_values(entry.series_code, calendar_range)))
        else:
            revisions.append((series, economic_values[entry.series_code]))
    return revisions


def _compute_fingerprint(year: int) -> str:
    digest = hashlib.sha256(f"{year} {version('holidays')}".encode())
    for path in sorted(DATA_DIRECTORY.glob("*.csv")):
        digest.update(path.read_bytes())
    return digest.hexdigest()
