"""Log scale on which growth and seasonality are additive."""

from dataclasses import dataclass

import numpy as np

from tallyport.forecast.engine.arrays import FloatArray

NEAR_ZERO_SHARE = 0.05


@dataclass(frozen=True)
class LogTransform:
    offset: float

    def apply(self, values: FloatArray) -> FloatArray:
        return np.log(values + self.offset)

    def invert(self, log_values: FloatArray) -> FloatArray:
        return np.maximum(np.exp(log_values) - self.offset, 0.0)


def fit_log_transform(values: FloatArray) -> LogTransform:
    """Choose the offset that lifts the minimum to `NEAR_ZERO_SHARE` of the 12 largest values' mean.

    Without it, the relative changes of months near zero would dominate the fit.
    """
    peak_level = np.sort(values)[-12:].mean()
    return LogTransform(offset=max(0.0, float(NEAR_ZERO_SHARE * peak_level - values.min())))
