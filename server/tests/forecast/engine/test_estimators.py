import numpy as np
import pytest

from tallyport.enums import EstimatorName
from tallyport.forecast.engine.ensemble import combine_estimators
from tallyport.forecast.engine.estimators import ESTIMATORS, Estimator, TrainingData
from tallyport.forecast.engine.gaussian_process import fit_gaussian_process
from tests.forecast.engine.factories import build_seasonal_values

LOG_VALUES, LOG_FUTURE = np.split(np.log(build_seasonal_values(84)), [72])


@pytest.fixture(scope="module")
def data():
    factors = np.random.default_rng(0).normal(size=(84, 2))
    return TrainingData(fit_gaussian_process(LOG_VALUES.copy()), factors)


@pytest.mark.parametrize("estimator", ESTIMATORS, ids=lambda estimator: estimator.name)
class TestEstimatorContract:
    def test_continues_trend_and_seasonality(self, estimator, data):
        predictions, _ = combine_estimators([estimator], data)

        assert predictions == pytest.approx(LOG_FUTURE, abs=0.07)

    def test_is_deterministic(self, estimator, data):
        first_predictions, _ = combine_estimators([estimator], data)
        second_predictions, _ = combine_estimators([estimator], data)

        np.testing.assert_array_equal(first_predictions, second_predictions)

    def test_does_not_modify_the_training_values(self, estimator, data):
        combine_estimators([estimator], data)

        np.testing.assert_array_equal(data.process.values, LOG_VALUES)


def build_estimator(name, weight, value):
    return Estimator(name, weight, lambda _: np.full(12, value))


def raise_error(_data):
    raise np.linalg.LinAlgError


def predict_nan(_data):
    return np.full(12, np.nan)


def test_ensemble_is_the_weighted_mean(data):
    estimators = [
        build_estimator(EstimatorName.GAUSSIAN_PROCESS, weight=0.75, value=4.0),
        build_estimator(EstimatorName.NEURAL_NETWORK, weight=0.25, value=8.0),
    ]

    predictions, _ = combine_estimators(estimators, data)

    assert predictions == pytest.approx(5.0)


@pytest.mark.parametrize("predict", [raise_error, predict_nan])
def test_failing_estimator_is_left_out_of_the_mean_and_the_names(predict, data):
    estimators = [
        build_estimator(EstimatorName.GAUSSIAN_PROCESS, weight=0.75, value=4.0),
        Estimator(EstimatorName.NEURAL_NETWORK, 0.25, predict),
    ]

    predictions, names = combine_estimators(estimators, data)

    assert predictions == pytest.approx(4.0)
    assert names == [EstimatorName.GAUSSIAN_PROCESS]
