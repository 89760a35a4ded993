"""Reads the figures of a report, through the same functions as History and Analysis."""

from datetime import date

from sqlmodel import Session

from tallyport.analytics.analysis.group_readers import read_buckets, read_groups
from tallyport.analytics.analysis.groups import build_items, build_period_group
from tallyport.analytics.analysis.schemas import Dimension
from tallyport.analytics.arithmetic import compute_share_percent
from tallyport.analytics.comparisons import PeriodFigures, read_period_figures
from tallyport.analytics.periods import Period, PeriodType
from tallyport.analytics.selection import Selection
from tallyport.enums import AgeBand, Metric
from tallyport.models.zones import Zone
from tallyport.reports.categories import summarize_categories
from tallyport.reports.coverage import read_coverage
from tallyport.reports.errors import NoDataForPeriodError
from tallyport.reports.figures import (
    build_average_order_value,
    build_figure,
    build_total,
    build_trend,
)
from tallyport.reports.outlook import read_outlook
from tallyport.reports.summary_schemas import ReportSummary

FiguresByMetric = dict[Metric, PeriodFigures]


def read_summary(session: Session, *, zone: Zone, period: Period, today: date) -> ReportSummary:
    figures, year_to_date = _read_metrics(session, zone=zone, period=period, today=today)
    goods_figures = figures[Metric.GOODS_VALUE]
    if not goods_figures.total.has_data:
        raise NoDataForPeriodError(
            f"No data for period periodKey={period.key}", {"periodKey": period.key}
        )
    goods_value = build_period_group(goods_figures, today)
    order_count = build_period_group(figures[Metric.ORDER_COUNT], today)
    tax_paid = figures[Metric.TAX_PAID].total.value

    selection = Selection(zone)
    buckets = read_buckets(session, selection=selection, period=period, today=today)
    categories, age_bands = (
        read_groups(session, selection=selection, figures=goods_figures, dimension=dimension)
        for dimension in (Dimension.CATEGORY, Dimension.AGE_BAND)
    )
    age_bands.sort(key=lambda band: list(AgeBand).index(AgeBand(band.key)))
    return ReportSummary(
        zone_name=zone.name,
        currency=zone.currency,
        time_zone=zone.time_zone,
        tax_rate_note=zone.tax_rate_note,
        counted_sources=zone.counted_sources,
        is_provisional=not period.has_ended(today),
        coverage=read_coverage(
            session,
            selection=selection,
            figures=goods_figures,
            year_to_date=year_to_date[Metric.GOODS_VALUE],
        ),
        totals={metric: build_total(figures[metric], metric, today) for metric in Metric},
        average_order_value=build_average_order_value(goods_value, order_count),
        tax_share_percent=compute_share_percent(tax_paid, goods_value.value),
        year_to_date={
            metric: build_figure(build_period_group(year_to_date[metric], today), metric)
            for metric in Metric
        },
        trend=build_trend(buckets, today),
        categories=summarize_categories(categories, goods_value),
        age_bands=build_items([band for band in age_bands if band.value], Metric.GOODS_VALUE),
        outlook=read_outlook(session, zone=zone),
    )


def _read_metrics(
    session: Session, *, zone: Zone, period: Period, today: date
) -> tuple[FiguresByMetric, FiguresByMetric]:
    """Return the figures of `period`, and those of its year through its last month."""
    first_month = period.start_date.replace(month=1)
    periods = [period, Period(PeriodType.MONTH, first_month, length=period.end_date.month)]
    figures, year_to_date = {}, {}
    for metric in Metric:
        figures[metric], year_to_date[metric] = read_period_figures(
            session, selection=Selection(zone, metric=metric), periods=periods, today=today
        )
    return figures, year_to_date
