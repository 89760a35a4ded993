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
    """Choose an offset that stops months near zero from dominating the fit.

    The offset grows with the number of zero months. That makes the scale nearly linear for sparse
    counts, whose mean a log scale would underestimate.
    """
    peak_level = np.sort(values)[-12:].mean()
    zero_count = int(np.count_nonzero(values == 0))
    floor = NEAR_ZERO_SHARE * peak_level * max(1, zero_count)
    return LogTransform(offset=max(0.0, float(floor - values.min())))
