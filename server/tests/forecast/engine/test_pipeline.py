import subprocess
import sys

import numpy as np
import pytest

from tallyport.forecast.engine.estimators import ESTIMATORS
from tallyport.forecast.engine.pipeline import compute_forecast
from tests.forecast.engine.factories import (
    MONTHS,
    build_input,
    build_random_panel,
    build_random_walk,
    build_seasonal_values,
    build_series,
    get_predicted_values,
)

TARGET = build_random_walk(seed=1000, month_count=90)
LEADING_VALUES = TARGET[6:] * np.random.default_rng(2).lognormal(0, 0.01, 84)


def compute_result(target=TARGET, leading_values=LEADING_VALUES):
    external_series = [build_series("leading", leading_values), *build_random_panel(5)]
    return compute_forecast(build_input(target[:72], external_series))


def distort_values(values, start_index):
    factors = np.random.default_rng(3).uniform(2, 9, len(values))
    return np.where(np.arange(len(values)) >= start_index, values * factors, values)


@pytest.fixture(scope="module")
def result():
    return compute_result()


def test_points_are_the_twelve_months_after_the_history(result):
    assert [point.month for point in result.prediction.points] == MONTHS[72:]


def test_every_estimator_takes_part(result):
    assert result.prediction.estimators == [estimator.name for estimator in ESTIMATORS]


def test_holdout_is_the_last_twelve_fitted_months(result):
    actuals = [(point.month, point.actual) for point in result.evaluation.points]

    assert actuals == list(zip(MONTHS[60:72], TARGET[60:72], strict=True))


def test_same_input_gives_same_result(result):
    assert compute_result() == result


def test_held_out_months_do_not_change_their_own_predictions(result):
    distorted = compute_result(distort_values(TARGET, 60), distort_values(LEADING_VALUES, 60))

    np.testing.assert_array_equal(
        get_predicted_values(distorted.evaluation), get_predicted_values(result.evaluation)
    )


def test_economic_values_after_the_last_fitted_month_do_not_change_the_result(result):
    assert compute_result(leading_values=distort_values(LEADING_VALUES, 72)) == result


def test_71_fitted_months_predict_from_the_72nd():
    points = compute_forecast(build_input(build_seasonal_values(71))).prediction.points

    assert [point.month for point in points] == MONTHS[71:83]


def test_70_fitted_months_are_rejected():
    with pytest.raises(ValueError, match="values has 70 months"):
        compute_forecast(build_input([1] * 70))


@pytest.mark.parametrize("invalid_value", [-1, np.nan, np.inf])
def test_invalid_value_is_rejected(invalid_value):
    with pytest.raises(ValueError, match="finite and non-negative"):
        compute_forecast(build_input([1] * 71 + [invalid_value]))


def test_importing_the_types_loads_no_numerical_library(pytestconfig):
    script = "import sys, tallyport.forecast.engine.types; print(*sys.modules)"

    output = subprocess.check_output([sys.executable, "-c", script], cwd=pytestconfig.rootpath)

    assert not {"numpy", "sklearn", "statsmodels"} & set(output.decode().split())
