"""Computes the bundled calendar series: the number of days of some kind in each month."""

from collections import Counter
from collections.abc import Callable
from datetime import date
from decimal import Decimal

import holidays

from tallyport.analytics.periods import DateRange


def compute_calendar_values(series_code: str, date_range: DateRange) -> dict[date, Decimal]:
    is_counted = _create_day_predicate(series_code)
    day_counts: Counter[date] = Counter()
    for day in date_range.list_dates():
        day_counts[day.replace(day=1)] += is_counted(day)
    return {month: Decimal(day_count) for month, day_count in day_counts.items()}


def _create_day_predicate(series_code: str) -> Callable[[date], bool]:
    match series_code.split("."):
        case ["WORKING_DAYS", territory]:
            return holidays.country_holidays(territory).is_working_day
        case ["PUBLIC_HOLIDAYS", territory]:
            public_holidays = holidays.country_holidays(territory)
            return lambda day: day in public_holidays
        case ["TRADING_DAYS", market]:
            return holidays.financial_holidays(market).is_working_day
        case ["WEEKDAY", iso_weekday]:
            return lambda day: day.isoweekday() == int(iso_weekday)
    raise ValueError(f"series_code={series_code!r} does not name a calendar")
