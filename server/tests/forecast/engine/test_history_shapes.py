from functools import cache

import numpy as np
import pytest

from tallyport.enums import DropReason, EstimatorName
from tests.forecast.engine.factories import (
    build_random_panel,
    build_seasonal_values,
    compute_prediction,
    get_predicted_values,
)

INDEXES = np.arange(72)
SEASONAL, SEASONAL_FUTURE = np.split(build_seasonal_values(84), [72])
HISTORIES = {
    "seasonal": SEASONAL,
    "constant": np.full(72, 250),
    "all_zero": np.zeros(72),
    "falling": 720 - 10 * INDEXES,
    "ramping": np.maximum(INDEXES - 59, 0) * 100,
    "doubling": 100 * 2 ** np.maximum(INDEXES - 65, 0),
    "new_november_peak": SEASONAL * np.where(np.isin(INDEXES, [58, 70]), 4, 1),
    "spiked": SEASONAL * np.where(INDEXES == 65, 20, 1),
    "constant_with_spike": np.where(INDEXES == 62, 10_000, 100),
    "level_shifted": SEASONAL * np.where(INDEXES >= 66, 3, 1),
    "stopped": SEASONAL * (INDEXES < 60),
    "sparse": np.random.default_rng(0).poisson(0.5, 72),
}


@cache
def get_prediction(history_name):
    return compute_prediction(HISTORIES[history_name])


def get_values(history_name):
    return get_predicted_values(get_prediction(history_name))


@pytest.mark.filterwarnings("error")
@pytest.mark.parametrize("history_name", HISTORIES)
def test_twelve_points_have_ordered_non_negative_bounds(history_name):
    points = get_prediction(history_name).points

    assert len(points) == 12
    assert all(0 <= point.lower <= point.predicted <= point.upper < np.inf for point in points)


def test_trend_and_seasonality_continue():
    assert get_values("seasonal") == pytest.approx(SEASONAL_FUTURE, rel=0.06)


def test_predictions_scale_with_the_unit():
    scaled_values = get_predicted_values(compute_prediction(SEASONAL * 1e9))

    assert scaled_values == pytest.approx(get_values("seasonal") * 1e9, rel=1e-3)


@pytest.mark.parametrize(
    ("history_name", "expected"), [("constant", 250), ("all_zero", 0), ("stopped", 0)]
)
def test_constant_last_year_gives_a_flat_forecast(history_name, expected):
    points = get_prediction(history_name).points

    assert {(point.lower, point.predicted, point.upper) for point in points} == {(expected,) * 3}


def test_constant_history_reports_no_model_and_no_series():
    prediction = compute_prediction(HISTORIES["constant"], build_random_panel(1))

    assert prediction.estimators == [EstimatorName.CONSTANT]
    assert prediction.used_series_keys == []
    assert prediction.dropped_series == {"walk_000": DropReason.CONSTANT_HISTORY}


def test_falling_history_does_not_rebound():
    assert get_values("falling").max() <= 10


def test_ramping_history_keeps_rising_within_twice_its_last_value():
    values = get_values("ramping")

    assert 1200 < values[0] < values[-1] < 2400


def test_steady_decline_far_below_the_peak_keeps_its_relative_precision():
    values = build_seasonal_values(73) * 0.9 ** np.arange(73)

    point = compute_prediction(values[:72]).points[0]

    assert [point.lower, point.upper] == pytest.approx([values[72]] * 2, rel=0.15)


def test_doubling_history_is_limited_to_five_times_its_peak():
    assert get_values("doubling").max() == pytest.approx(5 * 6400)


def test_peak_of_the_last_two_novembers_is_repeated():
    expected = SEASONAL_FUTURE * np.where(np.arange(12) == 10, 4, 1)

    assert get_values("new_november_peak") == pytest.approx(expected, rel=0.06)


def test_spike_is_not_repeated():
    assert get_values("spiked") == pytest.approx(SEASONAL_FUTURE, rel=0.06)


def test_spike_in_a_constant_history_is_ignored():
    assert get_values("constant_with_spike") == pytest.approx(100, rel=0.01)


def test_forecast_continues_from_the_shifted_level():
    assert get_values("level_shifted") == pytest.approx(3 * SEASONAL_FUTURE, rel=0.08)


def test_sparse_counts_stay_near_their_mean():
    assert get_values("sparse").mean() == pytest.approx(HISTORIES["sparse"].mean(), rel=0.3)
