"""Builds the analysis of one period."""

from dataclasses import replace
from datetime import date, datetime
from functools import partial

from sqlmodel import Session

from tallyport.analytics.analysis.group_readers import (
    read_buckets,
    read_groups,
)
from tallyport.analytics.analysis.groups import (
    build_items,
    build_period_group,
    has_monthly_totals,
    list_declining_categories,
)
from tallyport.analytics.analysis.period_options import (
    list_data_months,
    list_period_keys,
    select_default_period,
)
from tallyport.analytics.analysis.schemas import (
    AnalysisFigures,
    AnalysisQuery,
    AnalysisResponse,
    Dimension,
)
from tallyport.analytics.arithmetic import round_value
from tallyport.analytics.comparisons import PeriodFigures, read_period_figures
from tallyport.analytics.coverage import list_record_dates
from tallyport.analytics.periods import Period, PeriodType
from tallyport.analytics.schemas import ComparisonResponse
from tallyport.analytics.selection import Selection
from tallyport.models.zones import Zone


def get_analysis(
    session: Session, *, zone: Zone, query: AnalysisQuery, now: datetime
) -> AnalysisResponse:
    today = zone.to_local_time(now).date()
    selection = Selection(
        zone,
        metric=query.metric,
        direction=query.direction.to_direction(),
        source=query.source,
        category=query.category,
    )
    data_months = list_data_months(session, selection=selection)
    if query.period_key is None:
        period = select_default_period(query.period_type, data_months, today)
    else:
        period = Period.from_key(query.period_key)
    figures = _read_figures(session, selection=selection, period=period, query=query, today=today)
    return AnalysisResponse(
        period_key=period.key,
        period_type=period.type,
        period_keys=list_period_keys(period.type, [*data_months, today, period.start_date]),
        previous_period_key=period.get_previous().key,
        is_running=not period.has_ended(today),
        dimension=query.dimension,
        metric=query.metric,
        **dict(figures),
    )


def _read_figures(
    session: Session, *, selection: Selection, period: Period, query: AnalysisQuery, today: date
) -> AnalysisFigures:
    # A period is compared whole from any date after its end.
    reference_date = date.max if query.compare_whole_period else today
    has_month_buckets = query.dimension == Dimension.TIME and period.type != PeriodType.MONTH
    selection = replace(selection, trade_records_only=not has_month_buckets)
    figures, excludes_monthly_totals = _read_total(
        session, selection=selection, period=period, today=reference_date
    )
    read_dimension = partial(read_groups, session, selection=selection, figures=figures)
    categories = read_dimension(dimension=Dimension.CATEGORY)

    if query.dimension == Dimension.TIME:
        buckets = read_buckets(session, selection=selection, period=period, today=reference_date)
        groups = [
            build_period_group(bucket, today)
            for bucket in buckets
            if bucket.period.start_date <= today or bucket.total.has_data
        ]
    else:
        is_by_category = query.dimension == Dimension.CATEGORY
        groups = categories if is_by_category else read_dimension(dimension=query.dimension)
        groups = [group for group in groups if group.value is not None]

    record_dates = list_record_dates(session, selection=selection, date_range=period.date_range)
    return AnalysisFigures(
        total=round_value(figures.total.value, query.metric),
        previous=ComparisonResponse.from_comparison(figures.previous, query.metric),
        year_earlier=ComparisonResponse.from_comparison(figures.year_earlier, query.metric),
        day_count=period.date_range.day_count,
        recorded_day_count=len(record_dates),
        excludes_monthly_totals=excludes_monthly_totals,
        items=build_items(groups, query.metric),
        declining_categories=list_declining_categories(categories, query.metric),
    )


def _read_total(
    session: Session, *, selection: Selection, period: Period, today: date
) -> tuple[PeriodFigures, bool]:
    """Return the total of `selection`, and whether it leaves out a monthly total of the period."""
    read_figures = partial(read_period_figures, session, periods=[period], today=today)
    zone_selection = replace(selection, source=None, category=None, trade_records_only=False)
    [zone_figures] = read_figures(selection=zone_selection)
    # Without monthly totals, the zone's figures are already those of its trade records.
    drops_monthly_totals = selection.trade_records_only and has_monthly_totals(zone_figures)
    if not (selection.source or selection.category or drops_monthly_totals):
        return zone_figures, False
    [figures] = read_figures(selection=selection)
    return figures, zone_figures.total.has_monthly_total
