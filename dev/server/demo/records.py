"""Generates the demo zone's rows. The same day always gives the same rows."""

from datetime import date, datetime, time
from random import Random

from dev.server.demo.demand import CATEGORIES, Category, compute_order_count
from tallyport.analytics.periods import Period
from tallyport.enums import AgeBand, Direction, Source

Row = dict[str, str]

SEED = 2618
RECENT_DAY_COUNT = 2
# Records per category and direction. Recent days have about one record a minute in all.
RECENT_RECORD_COUNT = 72
OLDER_RECORD_COUNT = 2
IMPORT_TAX_RATE = 0.091
SOURCE_WEIGHTS = (61, 26, 13)
AGE_BAND_WEIGHTS = (1, 18, 39, 23, 9, 4, 6)
HOUR_WEIGHTS = (
    *(20, 12, 8, 7, 7, 9, 17, 32, 58, 84, 100, 96),
    *(76, 84, 96, 90, 82, 72, 64, 70, 86, 92, 68, 40),
)
WEIGHTED_HOURS = [hour for hour, weight in enumerate(HOUR_WEIGHTS) for _ in range(weight)]
NATIONAL_SCALE = {Direction.IMPORT: 250, Direction.EXPORT: 900}


def generate_trade_rows(day: date, *, reference_date: date) -> list[Row]:
    """Return the trade records of `day` in time order, with zone-local timestamps."""
    random = Random(f"{SEED} {day}")
    is_recent = (reference_date - day).days <= RECENT_DAY_COUNT
    record_count = RECENT_RECORD_COUNT if is_recent else OLDER_RECORD_COUNT
    rows = []
    for category in CATEGORIES:
        order_count = compute_order_count(category, day, reference_date=reference_date)
        order_count *= generate_noise(day, category)
        shares = {
            Direction.IMPORT: 1 - category.export_share,
            Direction.EXPORT: category.export_share,
        }
        for direction, share in shares.items():
            for record_time in generate_times(random, record_count):
                row = generate_amounts(
                    random, category, direction, order_count * share / record_count
                )
                row["occurredAt"] = datetime.combine(day, record_time).isoformat()
                row["recordId"] = f"D{day:%Y%m%d}-{len(rows):04}"
                rows.append(row)
    return sorted(rows, key=lambda row: row["occurredAt"])


def generate_noise(day: date, category: Category) -> float:
    day_noise = Random(f"{SEED} {day} noise").gauss(1, 0.04)
    month_noise = Random(f"{SEED} {day:%Y-%m}").gauss(1, 0.03)
    category_noise = Random(f"{SEED} {day:%Y-%m} {category.name}").gauss(1, 0.025)
    return day_noise * month_noise * category_noise


def generate_times(random: Random, time_count: int) -> list[time]:
    """Return a stratified sample of the hourly profile, so that few records trace it smoothly."""
    quantiles = [(index + random.random()) / time_count for index in range(time_count)]
    hours = [WEIGHTED_HOURS[int(quantile * len(WEIGHTED_HOURS))] for quantile in quantiles]
    return [time(hour, random.randrange(60), random.randrange(60)) for hour in hours]


def generate_amounts(
    random: Random, category: Category, direction: Direction, expected_order_count: float
) -> Row:
    order_count = max(1, round(expected_order_count * random.uniform(0.8, 1.2)))
    goods_value = order_count * category.order_value * random.uniform(0.9, 1.1)
    tax_paid = goods_value * IMPORT_TAX_RATE if direction is Direction.IMPORT else 0
    return {
        "direction": direction,
        "source": random.choices(list(Source), SOURCE_WEIGHTS)[0],
        "category": category.name,
        "buyerAgeBand": random.choices(list(AgeBand), AGE_BAND_WEIGHTS)[0],
        "orderCount": str(order_count),
        "goodsValue": f"{goods_value:.2f}",
        "freightKg": f"{order_count * category.order_weight_kg * random.uniform(0.85, 1.15):.2f}",
        "taxPaid": f"{tax_paid:.2f}",
    }


def generate_macro_rows(month: Period, *, reference_date: date) -> list[Row]:
    """Return invented national totals of `month`, scaled up from the zone's expected demand."""
    random = Random(f"{SEED} macro {month.key}")
    zone_order_count = sum(
        compute_order_count(category, day, reference_date=reference_date)
        for category in CATEGORIES
        for day in month.date_range.list_dates()
    )
    rows = []
    for direction, scale in NATIONAL_SCALE.items():
        order_count = round(zone_order_count * scale * random.uniform(0.94, 1.06))
        rows.append(
            {
                "month": month.key,
                "scope": "macro",
                "direction": direction,
                "orderCount": str(order_count),
                "goodsValue": f"{order_count * random.uniform(190, 210):.0f}",
                "freightKg": f"{order_count * random.uniform(1.1, 1.3):.0f}",
            }
        )
    return rows
