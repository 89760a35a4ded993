"""Fixed-weight average of the estimators that succeed."""

import logging
import warnings
from collections.abc import Sequence

import numpy as np
from sklearn.exceptions import ConvergenceWarning as SklearnConvergenceWarning
from statsmodels.tools.sm_exceptions import ConvergenceWarning as StatsmodelsConvergenceWarning

from tallyport.enums import EstimatorName
from tallyport.forecast.engine.arrays import FloatArray
from tallyport.forecast.engine.estimators import Estimator, TrainingData

logger = logging.getLogger(__name__)


def combine_estimators(
    estimators: Sequence[Estimator], data: TrainingData
) -> tuple[FloatArray, list[EstimatorName]]:
    """Return the weighted mean prediction and the names of the estimators in it."""
    predictions = {}
    for estimator in estimators:
        try:
            predictions[estimator] = _run_estimator(estimator, data)
        except Exception:
            logger.exception("Estimator %s failed and is left out of the ensemble", estimator.name)
    weights = [estimator.weight for estimator in predictions]
    mean = np.average(list(predictions.values()), axis=0, weights=weights)
    return mean, [estimator.name for estimator in predictions]


def _run_estimator(estimator: Estimator, data: TrainingData) -> FloatArray:
    with warnings.catch_warnings():
        # An optimiser that stops at its iteration limit still returns a usable fit.
        warnings.simplefilter("ignore", SklearnConvergenceWarning)
        warnings.simplefilter("ignore", StatsmodelsConvergenceWarning)
        return np.asarray_chkfinite(estimator.predict(data))
