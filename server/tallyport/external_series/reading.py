"""Reads a zone's series: the bundled and the imported revisions of each code, merged."""

from collections import defaultdict
from datetime import date
from decimal import Decimal

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, or_, select

from tallyport.external_series.schemas import LocalizedText, SeriesDescription
from tallyport.models.external_series import ExternalPoint, ExternalSeries
from tallyport.models.zones import Zone


def match_zone_series(zone: Zone) -> ColumnElement[bool]:
    return or_(col(ExternalSeries.zone_id) == zone.id, col(ExternalSeries.zone_id).is_(None))


def read_series_descriptions(session: Session, *, zone: Zone) -> dict[str, SeriesDescription]:
    """Return the description of each series of `zone`, by code."""
    revisions_by_code = defaultdict(list)
    for series in session.exec(
        select(ExternalSeries)
        .where(match_zone_series(zone))
        .order_by(col(ExternalSeries.revision).desc())
    ):
        revisions_by_code[series.series_code].append(series)
    return {
        code: _merge_revisions(revisions, zone) for code, revisions in revisions_by_code.items()
    }


def read_series_values(
    session: Session, *, zone: Zone, condition: ColumnElement[bool]
) -> dict[str, dict[date, Decimal]]:
    """Return the points that match `condition`, by code and month. The newest revision wins."""
    values: dict[str, dict[date, Decimal]] = defaultdict(dict)
    for series_code, month, value in session.exec(
        select(col(ExternalSeries.series_code), col(ExternalPoint.month), col(ExternalPoint.value))
        .where(ExternalPoint.series_id == ExternalSeries.id, match_zone_series(zone), condition)
        .order_by(col(ExternalSeries.revision))
    ):
        values[series_code][month] = value
    return values


def _merge_revisions(revisions: list[ExternalSeries], zone: Zone) -> SeriesDescription:
    """Describe `revisions`, given newest first. A blank text keeps that of an earlier revision."""
    newest, oldest = revisions[0], revisions[-1]
    labels = (
        LocalizedText(en=series.label, zh=series.chinese_label or series.label)
        for series in revisions
        if series.label
    )
    providers = (
        LocalizedText(en=series.provider, zh=series.chinese_provider or series.provider)
        for series in revisions
        if series.provider
    )
    return SeriesDescription(
        id=oldest.id,
        series_code=newest.series_code,
        kind=newest.kind,
        label=next(labels, LocalizedText(en=newest.series_code, zh=newest.series_code)),
        provider=next(providers, None),
        licence=oldest.licence or None,
        last_synced_at=zone.to_local_time(newest.last_synced_at),
    )
