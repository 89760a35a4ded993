"""Writes and deletes revisions of external series."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from datetime import date, datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, delete, func, select

from tallyport.bulk_copy import copy_rows
from tallyport.enums import SeriesKind
from tallyport.models.external_series import ExternalPoint, ExternalSeries

SeriesWithValues = tuple[ExternalSeries, Mapping[date, Decimal]]


class PointRow(NamedTuple):
    series_code: str
    month: date
    value: Decimal
    label: str = ""
    provider: str = ""


def store_batch_points(
    session: Session, *, zone_id: UUID, batch_id: UUID, points: Iterable[PointRow], now: datetime
) -> None:
    """Store `points` as the zone's newest revision of their series. Requires the zone lock."""
    points_by_code = defaultdict(list)
    for point in points:
        points_by_code[point.series_code].append(point)
    last_revision = session.exec(
        select(func.max(ExternalSeries.revision)).where(ExternalSeries.zone_id == zone_id)
    ).one()

    revisions: list[SeriesWithValues] = []
    for series_code, rows in points_by_code.items():
        series = ExternalSeries(
            zone_id=zone_id,
            batch_id=batch_id,
            revision=(last_revision or 0) + 1,
            series_code=series_code,
            kind=SeriesKind.IMPORTED,
            label=next((row.label for row in rows if row.label), ""),
            provider=next((row.provider for row in rows if row.provider), ""),
            last_synced_at=now,
        )
        revisions.append((series, {row.month: row.value for row in rows}))
    insert_series(session, revisions=revisions)


def delete_batch_points(session: Session, *, batch_id: UUID) -> None:
    delete_series(session, condition=col(ExternalSeries.batch_id) == batch_id)


def insert_series(session: Session, *, revisions: list[SeriesWithValues]) -> None:
    session.add_all(series for series, _ in revisions)
    copy_rows(
        session,
        table=ExternalPoint,
        columns=["series_id", "month", "value"],
        rows=((series.id, *point) for series, values in revisions for point in values.items()),
    )


def delete_series(session: Session, *, condition: ColumnElement[bool]) -> None:
    series_ids = select(ExternalSeries.id).where(condition)
    session.exec(delete(ExternalPoint).where(col(ExternalPoint.series_id).in_(series_ids)))
    session.exec(delete(ExternalSeries).where(condition))
