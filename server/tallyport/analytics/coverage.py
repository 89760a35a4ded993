"""Which dates of a scope have data."""

from datetime import date

from sqlmodel import Session, col, exists, func, select

from tallyport.analytics.periods import MAX_DATE, DateRange, Period, PeriodType
from tallyport.analytics.selection import Selection, match_date_range
from tallyport.models.aggregates import DailyAggregate
from tallyport.models.records import MonthlyRecord


def get_data_range(
    session: Session, *, selection: Selection, max_date: date = MAX_DATE
) -> DateRange | None:
    """Return the first and last dates with data in any direction and category.

    A monthly record covers its whole month. Dates after `max_date` are ignored.
    """
    first_date, last_date = session.exec(
        select(func.min(DailyAggregate.local_date), func.max(DailyAggregate.local_date)).where(
            selection.match_sources(DailyAggregate), DailyAggregate.local_date <= max_date
        )
    ).one()
    dates = [first_date, last_date] if first_date else []
    if selection.uses_monthly_records:
        first_month, last_month = session.exec(
            select(func.min(MonthlyRecord.month), func.max(MonthlyRecord.month)).where(
                selection.match_monthly_records(), MonthlyRecord.month <= max_date
            )
        ).one()
        if first_month:
            dates += [first_month, min(Period(PeriodType.MONTH, last_month).end_date, max_date)]
    return DateRange(min(dates), max(dates)) if dates else None


def list_record_dates(
    session: Session, *, selection: Selection, date_range: DateRange
) -> list[date]:
    """Return the dates in `date_range` with trade records in any direction and category, sorted."""
    statement = (
        select(col(DailyAggregate.local_date))
        .where(selection.match_sources(DailyAggregate))
        .where(match_date_range(DailyAggregate, date_range))
        .distinct()
        .order_by(col(DailyAggregate.local_date))
    )
    return list(session.exec(statement))


def get_latest_data_date(session: Session, *, selection: Selection, today: date) -> date | None:
    """Return the last date with data that is not after `today`."""
    data_range = get_data_range(session, selection=selection, max_date=today)
    return data_range.end_date if data_range else None


def has_monthly_records(session: Session, *, selection: Selection, date_range: DateRange) -> bool:
    """Return whether a monthly record of the selected direction overlaps `date_range`."""
    return session.exec(
        select(exists().where(selection.match_overlapping_monthly_records(date_range)))
    ).one()
