"""The ensemble's members. Each maps `TrainingData` to the next `HORIZON_MONTHS` log values."""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np
from sklearn.ensemble import GradientBoostingRegressor
from sklearn.neural_network import MLPRegressor
from statsmodels.tsa.exponential_smoothing.ets import ETSModel

from tallyport.forecast.engine.arrays import FloatArray
from tallyport.forecast.engine.error_learning import correct_forecast
from tallyport.forecast.engine.gaussian_process import GaussianProcess
from tallyport.forecast.engine.types import HORIZON_MONTHS, EstimatorName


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


def predict_with_gaussian_process(data: TrainingData) -> FloatArray:
    return data.process.forecast.mean


def predict_with_exponential_smoothing(data: TrainingData) -> FloatArray:
    values = data.process.values
    model = ETSModel(
        values - values.mean(), trend="add", damped_trend=True, seasonal="add", seasonal_periods=12
    )
    return np.asarray(values.mean() + model.fit(disp=False).forecast(HORIZON_MONTHS))


def predict_with_neural_network(data: TrainingData) -> FloatArray:
    # The low iteration limit is early stopping: the training rows overlap heavily.
    network = MLPRegressor(hidden_layer_sizes=(16, 16, 8), alpha=1.0, max_iter=50, random_state=0)
    return correct_forecast(network, data.process, data.economic_factors)


def predict_with_gradient_boosting(data: TrainingData) -> FloatArray:
    booster = GradientBoostingRegressor(
        n_estimators=50, learning_rate=0.03, max_depth=2, min_samples_leaf=30, random_state=0
    )
    return correct_forecast(booster, data.process, data.economic_factors)


ESTIMATORS = (
    Estimator(EstimatorName.GAUSSIAN_PROCESS, 0.55, predict_with_gaussian_process),
    Estimator(EstimatorName.EXPONENTIAL_SMOOTHING, 0.15, predict_with_exponential_smoothing),
    Estimator(EstimatorName.NEURAL_NETWORK, 0.15, predict_with_neural_network),
    Estimator(EstimatorName.GRADIENT_BOOSTING, 0.15, predict_with_gradient_boosting),
)
