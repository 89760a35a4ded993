"""The expected demand of the demo zone: growth, seasons, shopping festivals and categories."""

from dataclasses import dataclass
from datetime import date
from functools import cache

import holidays

DAILY_ORDER_COUNT = 33_000
DAYS_PER_YEAR = 365
MONTH_FACTORS = (0.98, 0.93, 0.98, 0.96, 1.0, 1.04, 0.96, 0.97, 1.0, 1.04, 1.08, 1.06)
WEEKDAY_FACTORS = (1.06, 1.03, 1.02, 1.01, 1.0, 0.93, 0.95)
PROMOTION_FACTORS = {
    (6, 1): 1.6,
    (6, 17): 1.4,
    (6, 18): 3.0,
    (6, 19): 1.4,
    (11, 1): 2.3,
    (11, 2): 1.3,
    (11, 11): 3.6,
    (11, 12): 1.5,
    (12, 12): 1.8,
}
SPRING_FESTIVAL_TROUGH_DAYS = 14
SPRING_FESTIVAL_TROUGH_DEPTH = 0.7
DECLINE_DAYS = 120
DAILY_DECLINE_FACTOR = 0.991


@dataclass(frozen=True)
class Category:
    name: str
    order_share: float
    order_value: float
    order_weight_kg: float
    export_share: float
    yearly_growth: float
    is_declining: bool = False


CATEGORIES = (
    Category("Beauty and skin care", 0.225, 245, 0.5, 0.16, 0.18),
    Category("Mother and baby", 0.170, 235, 2.1, 0.10, 0.10),
    Category("Health supplements", 0.135, 220, 0.6, 0.12, 0.24),
    Category("Clothing and bags", 0.115, 170, 0.9, 0.78, 0.08),
    Category("Food and drink", 0.125, 115, 1.9, 0.20, 0.13),
    Category("Electronics", 0.045, 380, 1.1, 0.82, 0.06, is_declining=True),
    Category("Pet supplies", 0.055, 150, 3.0, 0.25, 0.34),
    Category("Home and kitchen", 0.045, 140, 1.8, 0.74, 0.15),
    Category("Wine and spirits", 0.022, 290, 2.6, 0.05, 0.04, is_declining=True),
    Category("Toys", 0.035, 95, 0.8, 0.80, 0.12),
    Category("Sports and outdoors", 0.028, 160, 1.4, 0.66, 0.21),
)


def compute_order_count(category: Category, day: date, *, reference_date: date) -> float:
    """Return the expected orders of `day`. Growth and decline are anchored at `reference_date`."""
    day_offset = (day - reference_date).days
    trend_factor = (1 + category.yearly_growth) ** (day_offset / DAYS_PER_YEAR)
    if category.is_declining:
        declining_days = min(max(day_offset + DECLINE_DAYS, 0), DECLINE_DAYS)
        trend_factor *= DAILY_DECLINE_FACTOR**declining_days
    return DAILY_ORDER_COUNT * category.order_share * trend_factor * compute_calendar_factor(day)


def compute_calendar_factor(day: date) -> float:
    festival_distance = abs((day - get_spring_festival(day.year)).days)
    trough = max(0, 1 - festival_distance / SPRING_FESTIVAL_TROUGH_DAYS)
    return (
        MONTH_FACTORS[day.month - 1]
        * WEEKDAY_FACTORS[day.weekday()]
        * PROMOTION_FACTORS.get((day.month, day.day), 1)
        * (1 - SPRING_FESTIVAL_TROUGH_DEPTH * trough)
    )


@cache
def get_spring_festival(year: int) -> date:
    calendar = holidays.country_holidays("CN", years=year, language="en_US")
    return min(calendar.get_named("Chinese New Year (Spring Festival)", lookup="exact"))
