"""One metric by day, month or year, with its total and changes."""

from dataclasses import replace
from datetime import date, datetime

from sqlmodel import Session

from tallyport.analytics.arithmetic import round_value
from tallyport.analytics.comparisons import Comparison, PeriodFigures, read_period_figures
from tallyport.analytics.coverage import get_data_range, get_latest_data_date, has_monthly_records
from tallyport.analytics.history.limits import (
    MAX_BUCKET_COUNTS,
    list_granularities,
    parse_requested_period,
)
from tallyport.analytics.history.schemas import (
    Granularity,
    GranularityCoverage,
    HistoryComparisons,
    HistoryCoverage,
    HistoryPoint,
    HistoryQuery,
    HistoryResponse,
)
from tallyport.analytics.periods import MIN_DATE, DateRange, Period, PeriodType, list_periods
from tallyport.analytics.schemas import ComparisonResponse, round_total
from tallyport.analytics.selection import Selection
from tallyport.enums import Metric, Scope
from tallyport.models.zones import Zone


def get_history(
    session: Session, *, zone: Zone, query: HistoryQuery, now: datetime
) -> HistoryResponse:
    period = parse_requested_period(query)
    today = zone.to_local_time(now).date()
    metric = query.metric
    selection = replace(
        _select_scope(zone, query.scope, query.granularity),
        metric=metric,
        direction=query.direction.to_direction(),
    )
    data_range = get_data_range(session, selection=selection)
    overall_period = _trim_to_data(_prefer_calendar_months(period), data_range)
    periods = [overall_period, *list_periods(period.type, period.date_range)]
    overall, *buckets = read_period_figures(
        session, selection=selection, periods=periods, today=today, data_range=data_range
    )
    running_period = Period.from_date(period.type, today)
    running_bucket = next((bucket for bucket in buckets if bucket.period == running_period), None)
    return HistoryResponse(
        range=period.date_range,
        points=[_build_point(bucket, selection, today) for bucket in buckets],
        total=round_value(overall.total.value, metric),
        import_total=round_value(overall.total.import_value, metric),
        export_total=round_value(overall.total.export_value, metric),
        total_comparisons=_build_comparisons(_keep_comparable(overall, data_range), metric),
        running_comparisons=_build_comparisons(running_bucket, metric),
        has_blank_value=overall.total.has_blank_value,
        omits_monthly_totals=selection.trade_records_only
        and has_monthly_records(session, selection=selection, date_range=period.date_range),
    )


def get_history_coverage(session: Session, *, zone: Zone, now: datetime) -> HistoryCoverage:
    today = zone.to_local_time(now).date()

    def read_coverage(scope: Scope, granularity: Granularity) -> GranularityCoverage:
        selection = _select_scope(zone, scope, granularity)
        data_range = get_data_range(session, selection=selection)
        latest_date = data_range.end_date if data_range else None
        if latest_date and latest_date > today:
            latest_date = get_latest_data_date(session, selection=selection, today=today)
        return GranularityCoverage(
            max_bucket_count=MAX_BUCKET_COUNTS[granularity],
            data_range=data_range,
            latest_data_date=latest_date,
        )

    return HistoryCoverage(
        today=today,
        scopes={
            scope: {item: read_coverage(scope, item) for item in list_granularities(scope)}
            for scope in Scope
        },
    )


def _select_scope(zone: Zone, scope: Scope, granularity: Granularity) -> Selection:
    return Selection(zone, scope, trade_records_only=granularity == Granularity.DAY)


def _prefer_calendar_months(period: Period) -> Period:
    """Treat days that form whole months as months, so that both views show the same change."""
    months = Period.from_range(PeriodType.MONTH, period.date_range)
    is_whole_months = period.type == PeriodType.DAY and months.date_range == period.date_range
    return months if is_whole_months else period


def _trim_to_data(period: Period, data_range: DateRange | None) -> Period:
    """Drop the buckets before and after the data, which a change would read as zeros."""
    overlap = data_range and data_range.intersect(period.date_range)
    return Period.from_range(period.type, overlap) if overlap else period


def _keep_comparable(overall: PeriodFigures, data_range: DateRange | None) -> PeriodFigures:
    """Drop each comparison whose earlier range overlaps the current one or predates the data."""
    first_data_date = data_range.start_date if data_range else MIN_DATE
    first_bucket = Period.from_date(overall.period.type, first_data_date)

    def is_comparable(comparison: Comparison) -> bool:
        start_date, end_date = comparison.earlier_range
        return first_bucket.start_date <= start_date and end_date < overall.period.start_date

    previous, year_earlier = (
        comparison if comparison and is_comparable(comparison) else None
        for comparison in (overall.previous, overall.year_earlier)
    )
    return PeriodFigures(overall.period, overall.total, previous, year_earlier)


def _build_point(figures: PeriodFigures, selection: Selection, today: date) -> HistoryPoint:
    period, total, previous, year_earlier = figures
    has_ended = period.has_ended(today)
    year_earlier_value = year_earlier.earlier.value if year_earlier and has_ended else None
    return HistoryPoint(
        period=period.key,
        **round_total(total, selection.metric),
        period_on_period_percent=previous.change_percent if previous else None,
        year_on_year_percent=year_earlier.change_percent if year_earlier else None,
        year_earlier_value=round_value(year_earlier_value, selection.metric),
        is_unfinished=not has_ended,
        has_monthly_total=total.has_monthly_total and selection.scope != Scope.MACRO,
    )


def _build_comparisons(figures: PeriodFigures | None, metric: Metric) -> HistoryComparisons:
    if figures is None:
        return HistoryComparisons()
    return HistoryComparisons(
        period_on_period=ComparisonResponse.from_comparison(figures.previous, metric),
        year_on_year=ComparisonResponse.from_comparison(figures.year_earlier, metric),
    )
