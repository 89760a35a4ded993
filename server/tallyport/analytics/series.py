"""Sums one metric's days, months and monthly records over date ranges."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import lru_cache
from typing import NamedTuple

from tallyport.analytics.arithmetic import sum_values
from tallyport.analytics.periods import CALENDAR_CACHE_SIZE, DateRange, PeriodType, list_periods


class MonthPart(NamedTuple):
    """The dates of a range that fall in one calendar month."""

    month: date
    date_range: DateRange
    is_whole_month: bool


class Subtotal(NamedTuple):
    """The sum of one direction. The flags are those of `Total`."""

    value: Decimal | None
    has_monthly_total: bool = False
    has_blank_value: bool = False
    splits_monthly_total: bool = False


class Total(NamedTuple):
    """An exact sum. A value is None if it has no records, or if a part of it is unknown."""

    import_value: Decimal | None
    export_value: Decimal | None
    value: Decimal | None
    has_monthly_total: bool = False
    has_blank_value: bool = False
    """A monthly record in the range left the metric blank."""
    splits_monthly_total: bool = False
    """The range covers only some days of a monthly record's month."""

    @classmethod
    def from_directions(cls, import_value: Decimal | None, export_value: Decimal | None) -> "Total":
        """Return the total of trade records alone."""
        return cls(import_value, export_value, sum_values((import_value, export_value)))

    @property
    def has_data(self) -> bool:
        return self.value is not None or self.has_monthly_total


@dataclass(frozen=True)
class Series:
    """The values of one metric and direction. A month is keyed by its first day."""

    day_values: dict[date, Decimal | None]
    month_values: dict[date, Decimal | None]
    monthly_record_values: dict[date, Decimal | None]

    def sum_month_parts(self, parts: tuple[MonthPart, ...]) -> Subtotal:
        return sum_subtotals([self._get_subtotal(part) for part in parts])

    def _get_subtotal(self, part: MonthPart) -> Subtotal:
        if part.month in self.monthly_record_values:
            value = self.monthly_record_values[part.month]
            return Subtotal(
                value if part.is_whole_month else None,
                has_monthly_total=True,
                has_blank_value=value is None,
                splits_monthly_total=not part.is_whole_month,
            )
        if part.is_whole_month:
            return Subtotal(self.month_values.get(part.month))
        return Subtotal(sum_days(self.day_values, part.date_range))


def sum_days(day_values: dict[date, Decimal | None], date_range: DateRange) -> Decimal | None:
    if date_range.start_date == date_range.end_date:
        return day_values.get(date_range.start_date)
    return sum_values(map(day_values.get, date_range.list_dates()))


def sum_subtotals(subtotals: list[Subtotal]) -> Subtotal:
    """Add `subtotals`. One unknown value makes the sum unknown; one without records is skipped."""
    if len(subtotals) == 1:
        return subtotals[0]
    values, monthly_flags, blank_flags, split_flags = zip(*subtotals, strict=True)
    is_unknown = any(blank_flags) or any(split_flags)
    return Subtotal(
        None if is_unknown else sum_values(values),
        has_monthly_total=any(monthly_flags),
        has_blank_value=any(blank_flags),
        splits_monthly_total=any(split_flags),
    )


@lru_cache(CALENDAR_CACHE_SIZE)
def split_by_month(date_range: DateRange) -> tuple[MonthPart, ...]:
    months = (month.date_range for month in list_periods(PeriodType.MONTH, date_range))
    return tuple(
        MonthPart(month.start_date, overlap, is_whole_month=overlap == month)
        for month in months
        if (overlap := month.intersect(date_range))
    )
