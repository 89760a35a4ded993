"""Counts the days that have data in a report's period and in the ranges it is compared with."""

from bisect import bisect_left, bisect_right
from datetime import date
from fractions import Fraction

from sqlmodel import Session, col, select

from tallyport.analytics.analysis.groups import has_monthly_totals
from tallyport.analytics.comparisons import Comparison, PeriodFigures
from tallyport.analytics.coverage import list_record_dates
from tallyport.analytics.periods import DateRange, Period, PeriodType
from tallyport.analytics.selection import Selection
from tallyport.models.records import MonthlyRecord
from tallyport.reports.summary_schemas import ComparisonCoverage, RangeCoverage, ReportCoverage

MIN_EVEN_COVERAGE_RATIO = Fraction(4, 5)
"""Below this ratio of the compared ranges' covered shares, the report has a warning."""


def read_coverage(
    session: Session, *, selection: Selection, figures: PeriodFigures, year_to_date: PeriodFigures
) -> ReportCoverage:
    """Return the coverage of the period of `figures`, which must have data."""
    period = figures.period
    bounds = DateRange(year_to_date.period.get_year_earlier().start_date, period.end_date)
    record_dates = list_record_dates(session, selection=selection, date_range=bounds)
    monthly_total_dates = _read_monthly_total_dates(session, selection=selection, bounds=bounds)
    covered_dates = sorted(monthly_total_dates.union(record_dates))

    def count_days(date_range: DateRange) -> RangeCoverage:
        return RangeCoverage(
            start_date=date_range.start_date,
            end_date=date_range.end_date,
            day_count=date_range.day_count,
            recorded_day_count=_count_dates(record_dates, date_range),
            covered_day_count=_count_dates(covered_dates, date_range),
        )

    def compare_ranges(comparison: Comparison | None) -> ComparisonCoverage | None:
        if comparison is None or not (comparison.current.has_data and comparison.earlier.has_data):
            return None
        current = count_days(comparison.current_range)
        earlier = count_days(comparison.earlier_range)
        shares = [Fraction(side.covered_day_count, side.day_count) for side in (current, earlier)]
        is_uneven = min(shares) < max(shares) * MIN_EVEN_COVERAGE_RATIO
        return ComparisonCoverage(current=current, earlier=earlier, is_uneven=is_uneven)

    return ReportCoverage(
        period=count_days(period.date_range),
        previous=compare_ranges(figures.previous),
        year_earlier=compare_ranges(figures.year_earlier),
        year_to_date=compare_ranges(year_to_date.year_earlier),
        data_through_date=covered_dates[-1],
        has_monthly_totals=has_monthly_totals(figures),
    )


def _count_dates(sorted_dates: list[date], date_range: DateRange) -> int:
    start_date, end_date = date_range
    return bisect_right(sorted_dates, end_date) - bisect_left(sorted_dates, start_date)


def _read_monthly_total_dates(
    session: Session, *, selection: Selection, bounds: DateRange
) -> set[date]:
    """Return every date of the months within `bounds` that have a monthly record."""
    month = col(MonthlyRecord.month)
    statement = select(month).where(selection.match_overlapping_monthly_records(bounds))
    return {
        day
        for start_date in session.exec(statement.distinct())
        for day in Period(PeriodType.MONTH, start_date).date_range.list_dates()
    }
