"""Derives the rounded figures of a report from exact sums."""

from datetime import date
from decimal import Decimal

from tallyport.analytics.analysis.groups import Change, Group, build_period_group
from tallyport.analytics.arithmetic import compute_share_percent, round_value, sum_values
from tallyport.analytics.comparisons import PeriodFigures
from tallyport.enums import Direction, Metric
from tallyport.reports.summary_schemas import ReportFigure, ReportTotal, ReportTrendPoint


def build_figure(group: Group, metric: Metric, total: Decimal | None = None) -> ReportFigure:
    """Round `group`. The figure has a share only if `total` is given."""
    return ReportFigure(
        value=round_value(group.value, metric),
        share_percent=compute_share_percent(group.value, total),
        change_percent=group.previous.percent,
        year_on_year_percent=group.year_earlier.percent,
    )


def build_total(figures: PeriodFigures, metric: Metric, today: date) -> ReportTotal:
    total, imports, exports = (
        build_figure(build_period_group(figures, today, direction), metric, figures.total.value)
        for direction in (None, Direction.IMPORT, Direction.EXPORT)
    )
    return ReportTotal(**dict(total), imports=imports, exports=exports)


def build_average_order_value(goods_value: Group, order_count: Group) -> ReportFigure:
    average = Group(
        goods_value.key,
        _divide_values(goods_value.value, order_count.value),
        Change(*map(_divide_values, goods_value.previous, order_count.previous)),
        Change(*map(_divide_values, goods_value.year_earlier, order_count.year_earlier)),
    )
    return build_figure(average, Metric.GOODS_VALUE)


def _divide_values(dividend: Decimal | None, divisor: Decimal | None) -> Decimal | None:
    return dividend / divisor if dividend is not None and divisor else None


def build_trend(buckets: list[PeriodFigures], today: date) -> list[ReportTrendPoint]:
    metric = Metric.GOODS_VALUE
    total = sum_values(bucket.total.value for bucket in buckets)
    return [
        ReportTrendPoint(
            **dict(build_figure(build_period_group(bucket, today), metric, total)),
            period=bucket.period.key,
            import_value=round_value(bucket.total.import_value, metric),
            export_value=round_value(bucket.total.export_value, metric),
            is_unfinished=not bucket.period.has_ended(today),
        )
        for bucket in buckets
    ]
