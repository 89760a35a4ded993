from collections import Counter
from datetime import date, timedelta

import numpy as np
import pandas as pd
import pytest

from tallyport.enums import SeriesKind
from tallyport.forecast.engine.drivers import Effect, rank_drivers
from tallyport.forecast.engine.evaluation import compute_mape
from tallyport.forecast.engine.types import Driver, DriverDirection, DriverKind
from tests.forecast.engine.factories import (
    MONTHS,
    build_random_panel,
    build_random_walk,
    build_seasonal_values,
    build_series,
    compute_prediction,
    get_predicted_values,
)

TARGET = build_random_walk(seed=1000)
# Leads the target by six months.
LEADING_VALUES = TARGET[6:78] * np.random.default_rng(2).lognormal(0, 0.01, 72)
FESTIVAL_DATES = [
    date(2019, 2, 5),
    date(2020, 1, 25),
    date(2021, 2, 12),
    date(2022, 2, 1),
    date(2023, 1, 22),
    date(2024, 2, 10),
    date(2025, 1, 29),
]


def count_days_by_month(days):
    counts = Counter(date(day.year, day.month, 1) for day in days)
    return np.array([counts[month] for month in MONTHS])


def count_festival_days(first_offset, last_offset):
    offsets = [timedelta(days) for days in range(first_offset, last_offset + 1)]
    return count_days_by_month(day + offset for day in FESTIVAL_DATES for offset in offsets)


def compute_error(prediction, month_count):
    return compute_mape(TARGET[72:][:month_count], get_predicted_values(prediction)[:month_count])


@pytest.fixture(scope="module")
def univariate_prediction():
    return compute_prediction(TARGET[:72])


@pytest.fixture(scope="module")
def indicator_prediction():
    panel = [build_series("leading", LEADING_VALUES), *build_random_panel(399)]
    return compute_prediction(TARGET[:72], panel)


def test_leading_series_is_found_among_400(indicator_prediction):
    assert indicator_prediction.drivers[0] == Driver(
        DriverKind.EXTERNAL_SERIES, "leading", 6, DriverDirection.POSITIVE, 1.0
    )


def test_leading_series_halves_the_error_within_its_lead(
    indicator_prediction, univariate_prediction
):
    assert compute_error(indicator_prediction, 6) < compute_error(univariate_prediction, 6) / 2


def test_inverse_series_has_negative_direction():
    prediction = compute_prediction(TARGET[:72], [build_series("inverse", 1 / LEADING_VALUES)])

    assert prediction.drivers[0].direction == DriverDirection.NEGATIVE


def test_leading_series_with_missing_recent_months_is_still_used(univariate_prediction):
    prediction = compute_prediction(TARGET[:72], [build_series("delayed", LEADING_VALUES[:70])])

    assert compute_error(prediction, 4) < compute_error(univariate_prediction, 4) / 2


@pytest.mark.parametrize("last_value", [0, -999_999, 10 * LEADING_VALUES[-1]])
def test_outlier_in_a_leading_series_does_not_move_the_forecast(last_value, univariate_prediction):
    series = build_series("leading", np.append(LEADING_VALUES[:-1], last_value))

    values = get_predicted_values(compute_prediction(TARGET[:72], [series]))

    assert values == pytest.approx(get_predicted_values(univariate_prediction), rel=0.05)


def test_copies_of_one_indicator_do_not_narrow_the_interval(indicator_prediction):
    copies = [build_series(f"copy_{index}", LEADING_VALUES) for index in range(5)]

    point, expected = (
        compute_prediction(TARGET[:72], copies).points[0],
        indicator_prediction.points[0],
    )

    assert point.upper / point.lower == pytest.approx(expected.upper / expected.lower)


def test_random_walks_give_no_driver():
    assert compute_prediction(build_seasonal_values(), build_random_panel(400)).drivers == []


@pytest.mark.parametrize("kind", [SeriesKind.ECONOMIC, SeriesKind.CALENDAR])
def test_series_that_is_not_a_driver_still_enters_the_model(kind):
    panel = [build_series(f"walk_{seed}", build_random_walk(seed), kind) for seed in range(10)]

    points = compute_prediction(TARGET[:72], panel).points

    assert points != compute_prediction(TARGET[:72], panel[:-1]).points


def test_calendar_series_moves_its_own_future_months():
    closed_days = np.random.default_rng(4).integers(0, 6, 84)
    values = build_seasonal_values(84) * 0.95**closed_days

    prediction = compute_prediction(
        values[:72], [build_series("closed_days", closed_days, SeriesKind.CALENDAR)]
    )

    assert get_predicted_values(prediction) == pytest.approx(values[72:], rel=0.07)


def test_spring_festival_trough_is_a_negative_driver():
    values = build_seasonal_values(84) * 0.97 ** count_festival_days(0, 13)

    assert compute_prediction(values[:72]).drivers == [
        Driver(DriverKind.SPRING_FESTIVAL, None, 0, DriverDirection.NEGATIVE, 1.0)
    ]


def test_spring_festival_direction_is_that_of_its_net_effect():
    effects = 1.005 ** count_festival_days(0, 13) * 0.97 ** count_festival_days(14, 34)

    [driver] = compute_prediction(build_seasonal_values() * effects[:72]).drivers

    assert driver.direction == DriverDirection.NEGATIVE


def test_weekday_trade_has_a_positive_weekday_driver():
    weekday_counts = count_days_by_month(pd.bdate_range("2019-01-01", "2025-12-31"))
    values = build_seasonal_values(84) * weekday_counts

    assert compute_prediction(values[:72]).drivers == [
        Driver(DriverKind.WEEKDAY_COUNT, None, 0, DriverDirection.POSITIVE, 1.0)
    ]


def test_drivers_are_ranked_relative_to_the_largest():
    effects = [
        Effect(DriverKind.WEEKDAY_COUNT, np.full(12, 0.02)),
        Effect(DriverKind.SPRING_FESTIVAL, np.full(12, -0.08)),
    ]

    sizes = [(driver.kind, driver.relative_size) for driver in rank_drivers(effects)]

    assert sizes == [(DriverKind.SPRING_FESTIVAL, 1.0), (DriverKind.WEEKDAY_COUNT, 0.25)]


def test_effect_under_one_percent_is_not_a_driver():
    assert rank_drivers([Effect(DriverKind.COMMON_FACTORS, np.full(12, 0.009))]) == []


def test_series_that_shares_one_shock_is_not_a_driver():
    shock = np.ones(75)
    shock[40:44] = [0.8, 0.6, 0.7, 0.85]
    series = build_series("shocked", build_random_walk(seed=7, month_count=72) * shock[3:] ** 4)

    prediction = compute_prediction(TARGET[:72] * shock[:72], [series])

    assert "shocked" not in [driver.series_key for driver in prediction.drivers]
