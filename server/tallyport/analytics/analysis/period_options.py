"""Which periods a user can choose, and which one an analysis opens on."""

from collections.abc import Iterable
from datetime import date

from sqlmodel import Session, col, select, union

from tallyport.analytics.periods import Period, PeriodType
from tallyport.analytics.selection import Selection
from tallyport.models.aggregates import MonthlyAggregate
from tallyport.models.records import MonthlyRecord


def list_data_months(session: Session, *, selection: Selection) -> list[date]:
    """Return the first day of each month that has trade records or a monthly record."""
    statement = union(
        select(col(MonthlyAggregate.local_date)).where(selection.match_sources(MonthlyAggregate)),
        select(col(MonthlyRecord.month)).where(selection.match_monthly_records()),
    )
    return list(session.scalars(statement))


def list_period_keys(period_type: PeriodType, dates: Iterable[date]) -> list[str]:
    """Return the keys of the periods that contain any of `dates`, newest first."""
    return sorted({Period.from_date(period_type, day).key for day in dates}, reverse=True)


def select_default_period(period_type: PeriodType, data_months: list[date], today: date) -> Period:
    """Return the last ended period that has data, or else the running period."""
    running_period = Period.from_date(period_type, today)
    earlier_months = (month for month in data_months if month < running_period.start_date)
    return Period.from_date(period_type, max(earlier_months, default=today))
