"""The ensemble's members. Each maps `TrainingData` to the next `HORIZON_MONTHS` log values."""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np
from sklearn.ensemble import GradientBoostingRegressor
from sklearn.neural_network import MLPRegressor
from statsmodels.tsa.forecasting.theta import ThetaModel

from tallyport.enums import EstimatorName
from tallyport.forecast.engine.arrays import FloatArray
from tallyport.forecast.engine.error_learning import correct_forecast
from tallyport.forecast.engine.gaussian_process import GaussianProcess
from tallyport.forecast.engine.types import HORIZON_MONTHS


@dataclass(frozen=True)
class TrainingData:
    """`process.values` is the log series without calendar effects and outliers."""

    process: GaussianProcess
    economic_factors: FloatArray


@dataclass(frozen=True)
class Estimator:
    name: EstimatorName
    weight: float
    predict: Callable[[TrainingData], FloatArray]


def _predict_with_gaussian_process(data: TrainingData) -> FloatArray:
    return data.process.forecast.mean


def _predict_with_exponential_smoothing(data: TrainingData) -> FloatArray:
    """Use the Theta method: exponential smoothing with drift, on seasonally adjusted values."""
    model = ThetaModel(data.process.values, period=12, method="additive", use_test=False)
    return np.asarray(model.fit().forecast(HORIZON_MONTHS))


def _predict_with_neural_network(data: TrainingData) -> FloatArray:
    # The low iteration limit is early stopping: the training rows overlap heavily.
    network = MLPRegressor(hidden_layer_sizes=(16, 16, 8), alpha=1.0, max_iter=50, random_state=0)
    return correct_forecast(network, data.process, data.economic_factors)


def _predict_with_gradient_boosting(data: TrainingData) -> FloatArray:
    booster = GradientBoostingRegressor(
        n_estimators=50, learning_rate=0.03, max_depth=2, min_samples_leaf=30, random_state=0
    )
    return correct_forecast(booster, data.process, data.economic_factors)


ESTIMATORS = (
    Estimator(EstimatorName.GAUSSIAN_PROCESS, 0.65, _predict_with_gaussian_process),
    Estimator(EstimatorName.EXPONENTIAL_SMOOTHING, 0.10, _predict_with_exponential_smoothing),
    Estimator(EstimatorName.NEURAL_NETWORK, 0.15, _predict_with_neural_network),
    Estimator(EstimatorName.GRADIENT_BOOSTING, 0.10, _predict_with_gradient_boosting),
)
