"""One day's totals, hours and sources, compared with the day before."""

from datetime import UTC, date, datetime, time

from sqlmodel import Session

from tallyport.analytics.arithmetic import (
    compute_change_percent,
    compute_share_percent,
    round_value,
)
from tallyport.analytics.coverage import get_latest_data_date
from tallyport.analytics.live.hourly_rows import DayRows, HourlyRow, read_day_rows, sum_rows
from tallyport.analytics.live.schemas import (
    DaySummary,
    HourPoint,
    LiveSummary,
    LiveTile,
    SourceSubtotal,
)
from tallyport.analytics.periods import ONE_DAY
from tallyport.analytics.schemas import round_total
from tallyport.analytics.selection import Selection
from tallyport.enums import Metric, Source
from tallyport.models.aggregates import UNKNOWN_HOUR
from tallyport.models.zones import Zone

# Hours are clock hours. Daylight saving time leaves one of them empty or fills one twice.
CLOCK_HOURS = range(24)


def get_live_summary(
    session: Session, *, zone: Zone, local_date: date | None, now: datetime
) -> LiveSummary:
    """Return the figures of `local_date`, or of the zone's today if it is None."""
    today = zone.to_local_time(now).date()
    day = read_day_rows(session, zone=zone, local_date=local_date or today)
    previous_day = read_day_rows(session, zone=zone, local_date=day.local_date - ONE_DAY)
    return LiveSummary(
        **dict(build_day_summary(zone, day, previous_day, now)),
        hours=_build_hour_points(day, previous_day),
        latest_data_date=get_latest_data_date(
            session, selection=Selection(zone, trade_records_only=True), today=today
        ),
    )


def build_day_summary(zone: Zone, day: DayRows, previous_day: DayRows, now: datetime) -> DaySummary:
    local_time = zone.to_local_time(now)
    current_hour = local_time.hour if day.local_date == local_time.date() else None
    next_midnight = datetime.combine(day.local_date + ONE_DAY, time.min, local_time.tzinfo)
    return DaySummary(
        date=day.local_date,
        generated_at=local_time,
        # The round trip through UTC moves a midnight that daylight saving time skips.
        day_ends_at=zone.to_local_time(next_midnight.astimezone(UTC)),
        current_hour=current_hour,
        has_records=bool(day.counted_rows),
        newest_record_at=_find_newest_record_time(zone, day.counted_rows),
        tiles=[_build_tile(metric, day, previous_day, current_hour) for metric in Metric],
        sources=[_build_source_subtotal(zone, source, day) for source in Source],
    )


def _build_tile(
    metric: Metric, day: DayRows, previous_day: DayRows, current_hour: int | None
) -> LiveTile:
    total = sum_rows(day.counted_rows, metric)
    current = sum_rows(_filter_compared_rows(day, current_hour), metric)
    earlier = sum_rows(_filter_compared_rows(previous_day, current_hour), metric)
    return LiveTile(
        metric=metric,
        **round_total(total, metric),
        import_share_percent=compute_share_percent(total.import_value, total.value),
        change_percent=compute_change_percent(current.value, earlier.value),
        untimed_value=round_value(sum_rows(day.filter_hours(UNKNOWN_HOUR), metric).value, metric),
    )


def _filter_compared_rows(day: DayRows, current_hour: int | None) -> list[HourlyRow]:
    """Return the rows of the hours before `current_hour`, or of the whole day if it is None."""
    return day.counted_rows if current_hour is None else day.filter_hours(*range(current_hour))


def _build_source_subtotal(zone: Zone, source: Source, day: DayRows) -> SourceSubtotal:
    rows = [row for row in day.all_rows if row.source == source]
    return SourceSubtotal(
        source=source,
        is_counted=source in zone.counted_sources,
        newest_record_at=_find_newest_record_time(zone, rows),
        totals={metric: round_total(sum_rows(rows, metric), metric) for metric in Metric},
    )


def _find_newest_record_time(zone: Zone, rows: list[HourlyRow]) -> datetime | None:
    times = [row.newest_record_at for row in rows if row.local_hour != UNKNOWN_HOUR]
    return zone.to_local_time(max(times, key=datetime.timestamp)) if times else None


def _build_hour_points(day: DayRows, previous_day: DayRows) -> dict[Metric, list[HourPoint]]:
    points: dict[Metric, list[HourPoint]] = {metric: [] for metric in Metric}
    for hour in CLOCK_HOURS:
        rows, previous_rows = day.filter_hours(hour), previous_day.filter_hours(hour)
        for metric, metric_points in points.items():
            values = round_total(sum_rows(rows, metric), metric)
            previous_value = round_value(sum_rows(previous_rows, metric).value, metric)
            metric_points.append(HourPoint(hour=hour, previous_day_value=previous_value, **values))
    return points
