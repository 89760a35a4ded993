"""Log scale on which growth and seasonality are additive."""

from dataclasses import dataclass

import numpy as np
from scipy.ndimage import uniform_filter1d

from tallyport.forecast.engine.arrays import FloatArray

MOVING_AVERAGE_MONTHS = 25
NEAR_ZERO_SHARE = 0.2
FLOOR_SHARE = 0.05
# A trend on the log scale is exponential: a few months of doubling would otherwise explode.
MAX_PEAK_MULTIPLE = 5


@dataclass(frozen=True)
class LogTransform:
    """`max_prediction` is on the original scale."""

    offset: float
    max_prediction: float

    def apply(self, values: FloatArray) -> FloatArray:
        return np.log(values + self.offset)

    def invert(self, log_values: FloatArray) -> FloatArray:
        return np.maximum(np.exp(log_values) - self.offset, 0.0)

    def clip_predictions(self, log_values: FloatArray) -> FloatArray:
        return log_values.clip(max=np.log(self.max_prediction + self.offset))


def fit_log_transform(values: FloatArray) -> LogTransform:
    return LogTransform(
        offset=_compute_offset(values) if _has_month_near_zero(values) else 0.0,
        max_prediction=MAX_PEAK_MULTIPLE * float(values.max()),
    )


def _has_month_near_zero(values: FloatArray) -> bool:
    """Compare each month with its moving average, so that steady growth needs no offset."""
    moving_averages = uniform_filter1d(values, size=MOVING_AVERAGE_MONTHS)
    return bool(np.any(values <= NEAR_ZERO_SHARE * moving_averages))


def _compute_offset(values: FloatArray) -> float:
    """Return an offset that stops months near zero from dominating the fit.

    The offset grows with the number of zero months. That makes the scale nearly linear for sparse
    counts, whose mean a log scale would underestimate.
    """
    peak_level = np.sort(values)[-12:].mean()
    zero_count = int(np.count_nonzero(values == 0))
    floor = FLOOR_SHARE * peak_level * max(1, zero_count)
    return max(0.0, float(floor - values.min()))
