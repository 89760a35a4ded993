"""Calendar arithmetic on zone-local dates."""

import re
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from typing import NamedTuple, Self

MIN_DATE = date(1900, 1, 1)
MAX_DATE = date(2199, 12, 31)
ONE_DAY = timedelta(days=1)
CALENDAR_CACHE_SIZE = 4096
"""Entries of each memoized calendar function. Recomputing them costs more than the queries."""
PERIOD_KEY_PATTERN = re.compile(
    r"(?P<year>\d{4})(-Q(?P<quarter>[1-4])|-(?P<month>\d\d)(-(?P<day>\d\d))?)?", re.ASCII
)


class PeriodType(StrEnum):
    DAY = "day"
    MONTH = "month"
    QUARTER = "quarter"
    YEAR = "year"


MONTH_COUNTS = {PeriodType.MONTH: 1, PeriodType.QUARTER: 3, PeriodType.YEAR: 12}


class DateRange(NamedTuple):
    """Consecutive dates, including both ends."""

    start_date: date
    end_date: date

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    def intersect(self, other: "DateRange") -> "DateRange | None":
        overlap = DateRange(
            max(self.start_date, other.start_date), min(self.end_date, other.end_date)
        )
        return overlap if overlap.start_date <= overlap.end_date else None

    def list_dates(self) -> list[date]:
        ordinals = range(self.start_date.toordinal(), self.end_date.toordinal() + 1)
        return list(map(date.fromordinal, ordinals))


@dataclass(frozen=True, slots=True)
class Period:
    """A calendar day, month, quarter or year, or `length` consecutive ones."""

    type: PeriodType
    start_date: date
    length: int = 1

    @classmethod
    def from_date(cls, period_type: PeriodType, day: date) -> Self:
        """Return the period of `period_type` that contains `day`."""
        if period_type == PeriodType.DAY:
            return cls(period_type, day)
        first_month = day.month - (day.month - 1) % MONTH_COUNTS[period_type]
        return cls(period_type, date(day.year, first_month, 1))

    @classmethod
    def from_range(cls, period_type: PeriodType, date_range: DateRange) -> Self:
        """Return the shortest run of whole periods that contains `date_range`."""
        if period_type == PeriodType.DAY:
            return cls(period_type, date_range.start_date, date_range.day_count)
        start_date = cls.from_date(period_type, date_range.start_date).start_date
        month_offset = count_months_between(start_date, date_range.end_date)
        return cls(period_type, start_date, month_offset // MONTH_COUNTS[period_type] + 1)

    @classmethod
    def from_key(cls, key: str) -> Self:
        """Parse `2026-03-01`, `2026-03`, `2026-Q1` or `2026`. Raise ValueError for other text."""
        match = PERIOD_KEY_PATTERN.fullmatch(key)
        if match is None or not MIN_DATE.year <= int(match["year"]) <= MAX_DATE.year:
            raise ValueError(f"key={key!r} is not a period from {MIN_DATE} to {MAX_DATE}")
        period_type = next(period_type for period_type in PeriodType if match[period_type])
        month = int(match["quarter"]) * 3 if match["quarter"] else int(match["month"] or 1)
        return cls.from_date(period_type, date(int(match["year"]), month, int(match["day"] or 1)))

    @property
    def key(self) -> str:
        match self.type:
            case PeriodType.DAY:
                return self.start_date.isoformat()
            case PeriodType.MONTH:
                return f"{self.start_date:%Y-%m}"
            case PeriodType.QUARTER:
                return f"{self.start_date.year}-Q{self.start_date.month // 3 + 1}"
            case PeriodType.YEAR:
                return str(self.start_date.year)

    @property
    def end_date(self) -> date:
        return self._shift_start_date(self.length) - ONE_DAY

    @property
    def date_range(self) -> DateRange:
        return DateRange(self.start_date, self.end_date)

    def has_ended(self, today: date) -> bool:
        return self.end_date < today

    def shift(self, offset: int) -> "Period":
        """Return the period that starts `offset` days, months, quarters or years later."""
        return Period(self.type, self._shift_start_date(offset), self.length)

    def get_previous(self) -> "Period":
        return self.shift(-self.length)

    def get_year_earlier(self) -> "Period":
        """Return the same dates of the previous year. 29 February maps to 28 February."""
        dates = DateRange(_subtract_year(self.start_date), _subtract_year(self.end_date))
        return Period.from_range(self.type, dates)

    def _shift_start_date(self, offset: int) -> date:
        if self.type == PeriodType.DAY:
            return self.start_date + ONE_DAY * offset
        month_index = self.start_date.month - 1 + offset * MONTH_COUNTS[self.type]
        return date(self.start_date.year + month_index // 12, month_index % 12 + 1, 1)


def list_periods(period_type: PeriodType, date_range: DateRange) -> list[Period]:
    """Return every period of `period_type` that overlaps `date_range`, oldest first."""
    first_period = Period.from_date(period_type, date_range.start_date)
    period_count = Period.from_range(period_type, date_range).length
    return [first_period.shift(offset) for offset in range(period_count)]


def count_months_between(start_date: date, end_date: date) -> int:
    """Return the offset of the month of `end_date` from the month of `start_date`."""
    return (end_date.year - start_date.year) * 12 + end_date.month - start_date.month


def _subtract_year(day: date) -> date:
    is_leap_day = (day.month, day.day) == (2, 29)
    return date(day.year - 1, day.month, 28 if is_leap_day else day.day)
