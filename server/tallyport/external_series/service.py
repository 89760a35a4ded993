"""The list of a zone's external series, with their use in the last forecast."""

from uuid import UUID

from sqlmodel import Session, col, distinct, func, select

from tallyport.analytics.periods import DateRange, Period, PeriodType, list_periods
from tallyport.enums import DropReason, SeriesKind
from tallyport.errors import NotFoundError
from tallyport.external_series.reading import (
    match_zone_series,
    read_series_descriptions,
    read_series_values,
)
from tallyport.external_series.schemas import (
    LastRunUsage,
    SeriesDescription,
    SeriesDetail,
    SeriesPage,
    SeriesPoint,
    SeriesQuery,
    SeriesSummary,
)
from tallyport.models.external_series import ExternalPoint, ExternalSeries
from tallyport.models.forecast import ForecastVariable, select_latest_done_run
from tallyport.models.zones import Zone


def list_series(session: Session, *, zone: Zone, query: SeriesQuery) -> SeriesPage:
    """Return the matching series: imported, economic, then calendars, each kind by provider."""
    descriptions = read_series_descriptions(session, zone=zone).values()
    matches = [series for series in descriptions if _matches_search(series, query.search)]
    matches.sort(key=_get_sort_key)
    page_descriptions = matches[query.offset : query.offset + query.limit]
    items = _summarize_series(session, zone=zone, descriptions=page_descriptions)
    page = SeriesPage.from_items(items, total_count=len(matches), page=query)
    page.last_run = _get_last_run_usage(session, zone=zone)
    return page


def get_series_detail(session: Session, *, zone: Zone, series_id: UUID) -> SeriesDetail:
    descriptions = read_series_descriptions(session, zone=zone).values()
    description = next((series for series in descriptions if series.id == series_id), None)
    if description is None:
        raise NotFoundError(f"The zone has no external series with id={series_id}")
    [summary] = _summarize_series(session, zone=zone, descriptions=[description])
    condition = col(ExternalSeries.series_code) == summary.series_code
    values = read_series_values(session, zone=zone, condition=condition)[summary.series_code]
    points = [
        SeriesPoint(month=month.key, value=values.get(month.start_date))
        for month in list_periods(PeriodType.MONTH, DateRange(min(values), max(values)))
    ]
    return SeriesDetail(**dict(summary), points=points)


def _matches_search(series: SeriesDescription, search: str) -> bool:
    names = [f"{name.en} {name.zh}" for name in (series.label, series.provider) if name]
    searched_text = " ".join([series.series_code, *names]).casefold()
    return all(word in searched_text for word in search.casefold().split())


def _get_sort_key(series: SeriesDescription) -> tuple[int, str, str, str]:
    provider = series.provider.en if series.provider else ""
    return list(SeriesKind).index(series.kind), provider, series.label.en, series.series_code


def _summarize_series(
    session: Session, *, zone: Zone, descriptions: list[SeriesDescription]
) -> list[SeriesSummary]:
    codes = [series.series_code for series in descriptions]
    code, month = col(ExternalSeries.series_code), col(ExternalPoint.month)
    extent_rows = session.exec(
        select(code, func.count(distinct(month)), func.min(month), func.max(month))
        .where(ExternalPoint.series_id == ExternalSeries.id)
        .where(match_zone_series(zone), code.in_(codes))
        .group_by(code)
    )
    extents = {row[0]: row for row in extent_rows}
    drop_reasons = _read_drop_reasons(session, zone=zone, codes=codes)

    summaries = []
    for series in descriptions:
        series_code, months_count, first_month, last_month = extents[series.series_code]
        summaries.append(
            SeriesSummary(
                **dict(series),
                months_count=months_count,
                first_month=Period(PeriodType.MONTH, first_month).key,
                last_month=Period(PeriodType.MONTH, last_month).key,
                is_used=drop_reasons[series_code] is None if series_code in drop_reasons else None,
                drop_reason=drop_reasons.get(series_code),
            )
        )
    return summaries


def _read_drop_reasons(
    session: Session, *, zone: Zone, codes: list[str]
) -> dict[str, DropReason | None]:
    """Return an entry for each of `codes` that the last done run considered; None means used."""
    last_run = select_latest_done_run(zone.id).subquery()
    rows = session.exec(
        select(ForecastVariable.series_code, col(ForecastVariable.drop_reason)).where(
            ForecastVariable.run_id == last_run.c.id, col(ForecastVariable.series_code).in_(codes)
        )
    )
    return dict(rows.all())


def _get_last_run_usage(session: Session, *, zone: Zone) -> LastRunUsage | None:
    row = session.exec(select_latest_done_run(zone.id)).first()
    if row is None:
        return None
    run, summary = row
    assert run.finished_at is not None
    return LastRunUsage(
        finished_at=zone.to_local_time(run.finished_at),
        variables_used=summary.variables_used,
        variables_dropped=summary.variables_dropped,
    )
