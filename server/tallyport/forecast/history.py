"""Selects the months that a forecast is fitted on."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from itertools import groupby
from statistics import median
from typing import NamedTuple

from sqlmodel import Session

from tallyport.analytics.arithmetic import round_value
from tallyport.analytics.coverage import get_data_range, list_record_dates
from tallyport.analytics.periods import DateRange, Period, PeriodType, list_periods
from tallyport.analytics.selection import Selection
from tallyport.analytics.totals import read_totals
from tallyport.enums import Metric, Scope
from tallyport.forecast.errors import InsufficientHistoryError
from tallyport.models.zones import Zone

REQUIRED_MONTH_COUNT = 72
SCOPES_BY_PRIORITY = (Scope.ZONE, Scope.NEW_RETAIL, Scope.MACRO)
MIN_RECORDED_DAY_SHARE = 0.8
REFERENCE_MONTH_COUNT = 12


class MonthTotal(NamedTuple):
    period: Period
    value: Decimal | None
    has_monthly_total: bool


@dataclass(frozen=True)
class ForecastHistory:
    scope: Scope
    months: list[MonthTotal]
    """The months to fit or, unless `is_sufficient`, the newest 72 months with their gaps."""
    is_sufficient: bool = False
    incomplete_month: Period | None = None

    @property
    def values(self) -> list[Decimal]:
        return [month.value for month in self.months if month.value is not None]


def select_history(
    session: Session, *, zone: Zone, metric: Metric, now: datetime
) -> ForecastHistory:
    """Return the first scope's sufficient history, or else the one with the most months."""
    today = zone.to_local_time(now).date()
    insufficient_histories = []
    for scope in SCOPES_BY_PRIORITY:
        selection = Selection(zone, scope=scope, metric=metric)
        months = _read_months(session, selection=selection, today=today)
        sequences = list(_find_sufficient_sequences(months))
        if sequences:
            return _select_fitted_months(
                session, selection=selection, months=sequences[-1], today=today
            )
        insufficient_histories.append(ForecastHistory(scope, months[-REQUIRED_MONTH_COUNT:]))
    return max(insufficient_histories, key=lambda history: len(history.values))


def require_history(
    session: Session, *, zone: Zone, metric: Metric, now: datetime
) -> ForecastHistory:
    """Return the result of `select_history`, or raise if it is not sufficient."""
    history = select_history(session, zone=zone, metric=metric, now=now)
    if not history.is_sufficient:
        month_count = len(history.values)
        raise InsufficientHistoryError(
            f"A forecast of metric={metric} needs {REQUIRED_MONTH_COUNT} months without a gap; "
            f"{month_count} of the newest {REQUIRED_MONTH_COUNT} have data",
            {"monthCount": month_count, "requiredMonthCount": REQUIRED_MONTH_COUNT},
        )
    return history


def _read_months(session: Session, *, selection: Selection, today: date) -> list[MonthTotal]:
    """Return at least 72 months that end with the newest data, or none. Future months are cut."""
    data_range = get_data_range(session, selection=selection, max_date=today)
    if data_range is None:
        return []
    last_month = Period.from_date(PeriodType.MONTH, data_range.end_date)
    start_date = min(data_range.start_date, last_month.shift(1 - REQUIRED_MONTH_COUNT).start_date)
    periods = list_periods(PeriodType.MONTH, DateRange(start_date, last_month.end_date))
    ranges = [period.date_range for period in periods]
    totals = read_totals(session, selection=selection, ranges=ranges).values()
    return [
        MonthTotal(period, round_value(total.value, selection.metric), total.has_monthly_total)
        for period, total in zip(periods, totals, strict=True)
    ]


def _find_sufficient_sequences(months: list[MonthTotal]) -> Iterator[list[MonthTotal]]:
    for has_value, group in groupby(months, key=lambda month: month.value is not None):
        sequence = list(group)
        if has_value and len(sequence) >= REQUIRED_MONTH_COUNT:
            yield sequence


def _select_fitted_months(
    session: Session, *, selection: Selection, months: list[MonthTotal], today: date
) -> ForecastHistory:
    """Remove the incomplete end of `months`. At most one such month counts toward the 72."""
    complete_months = [month for month in months if month.period.has_ended(today)]
    if len(complete_months) >= REQUIRED_MONTH_COUNT and _is_last_month_partial(
        session, selection=selection, months=complete_months
    ):
        complete_months.pop()
    incomplete_months = months[len(complete_months) :]
    return ForecastHistory(
        selection.scope,
        complete_months[-REQUIRED_MONTH_COUNT:],
        is_sufficient=True,
        incomplete_month=incomplete_months[0].period if incomplete_months else None,
    )


def _is_last_month_partial(
    session: Session, *, selection: Selection, months: list[MonthTotal]
) -> bool:
    """Compare the last month's days with records with the median of the 12 months before it.

    If those months have only monthly totals, the reference is the length of the last month.
    """
    *reference_months, last_month = months[-REFERENCE_MONTH_COUNT - 1 :]
    if last_month.has_monthly_total:
        return False
    date_range = DateRange(reference_months[0].period.start_date, last_month.period.end_date)
    record_dates = list_record_dates(session, selection=selection, date_range=date_range)
    day_counts = Counter(day.replace(day=1) for day in record_dates)
    last_day_count = day_counts.pop(last_month.period.start_date, 0)
    usual_day_count = median(day_counts.values() or [last_month.period.date_range.day_count])
    return last_day_count / usual_day_count < MIN_RECORDED_DAY_SHARE
