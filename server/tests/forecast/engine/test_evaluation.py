import pytest

from tallyport.forecast.engine.evaluation import compute_mape, evaluate_holdout
from tallyport.forecast.engine.types import PredictedPoint
from tests.forecast.engine.factories import MONTHS


def test_mape_is_relative_to_the_actual_values():
    assert compute_mape([100, 200], [110, 140]) == pytest.approx(20)


def test_mape_leaves_out_zero_months():
    assert compute_mape([0, 100], [50, 110]) == pytest.approx(10)


def test_mape_is_none_when_every_month_is_zero():
    assert compute_mape([0, 0], [1, 2]) is None


def test_holdout_scores_the_predictions_and_the_previous_year():
    values = [10] * 48 + [150] * 12 + [200] * 12
    points = [PredictedPoint(month, 190, 180, 210) for month in MONTHS[60:72]]

    evaluation = evaluate_holdout(values, points)

    assert (evaluation.mape, evaluation.seasonal_naive_mape) == pytest.approx((5, 25))
