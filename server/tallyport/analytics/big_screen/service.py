"""Everything that the big screen shows: today, and the goods value of the last 30 days."""

from datetime import datetime
from itertools import islice

from sqlmodel import Session

from tallyport.analytics.arithmetic import compute_share_percent, round_value, sum_values
from tallyport.analytics.big_screen.schemas import (
    BigScreenCategory,
    BigScreenSummary,
    BigScreenTrendPoint,
)
from tallyport.analytics.breakdowns import read_category_totals
from tallyport.analytics.live.hourly_rows import read_day_rows
from tallyport.analytics.live.service import build_day_summary
from tallyport.analytics.periods import ONE_DAY, DateRange, PeriodType, list_periods
from tallyport.analytics.schemas import round_total
from tallyport.analytics.selection import Selection
from tallyport.analytics.totals import read_totals
from tallyport.enums import Metric
from tallyport.models.zones import Zone

TREND_DAY_COUNT = 30
TOP_CATEGORY_COUNT = 10


def get_big_screen_summary(session: Session, *, zone: Zone, now: datetime) -> BigScreenSummary:
    today = zone.to_local_time(now).date()
    day = read_day_rows(session, zone=zone, local_date=today)
    previous_day = read_day_rows(session, zone=zone, local_date=today - ONE_DAY)
    selection = Selection(zone, metric=Metric.GOODS_VALUE, trade_records_only=True)
    date_range = DateRange(today - ONE_DAY * (TREND_DAY_COUNT - 1), today)
    return BigScreenSummary(
        **dict(build_day_summary(zone, day, previous_day, now)),
        trend_range=date_range,
        trend=_read_trend(session, selection=selection, date_range=date_range),
        top_categories=_read_top_categories(session, selection=selection, date_range=date_range),
    )


def _read_trend(
    session: Session, *, selection: Selection, date_range: DateRange
) -> list[BigScreenTrendPoint]:
    days = list_periods(PeriodType.DAY, date_range)
    totals = read_totals(session, selection=selection, ranges=[day.date_range for day in days])
    return [
        BigScreenTrendPoint(
            period=day.key,
            **round_total(totals[day.date_range], selection.metric),
            is_unfinished=day == days[-1],
        )
        for day in days
    ]


def _read_top_categories(
    session: Session, *, selection: Selection, date_range: DateRange
) -> list[BigScreenCategory]:
    values = read_category_totals(session, selection=selection, date_range=date_range)
    total = sum_values(values.values())
    return [
        BigScreenCategory(
            category=category,
            value=round_value(value, selection.metric),
            share_percent=compute_share_percent(value, total),
        )
        for category, value in islice(values.items(), TOP_CATEGORY_COUNT)
    ]
