"""Removal of one-month spikes, of seasonal shifts and of one level shift."""

import numpy as np
from scipy.stats import median_abs_deviation

from tallyport.forecast.engine.arrays import FloatArray
from tallyport.forecast.engine.gaussian_process import GaussianProcess, fit_gaussian_process

SPIKE_THRESHOLD = 4.0
SHIFT_THRESHOLD = 5.0
# A shift needs this many observations at its new level; a single one is a spike.
MIN_SHIFTED_COUNT = 2
MAX_CORRECTION_COUNT = 6
# Stops a series whose months are mostly identical from having all the others flagged.
MIN_ROBUST_DEVIATION = 0.7


def fit_without_outliers(values: FloatArray) -> tuple[GaussianProcess, list[FloatArray]]:
    """Correct the most significant outlier and refit, until none exceeds its threshold.

    Returns the process and one dummy column per corrected outlier. A shift is corrected by moving
    the earlier months, so the newest level is kept.
    """
    spikes = np.eye(len(values))
    level_shifts = _build_shift_dummies(len(values), period=1)
    seasonal_shifts = _build_shift_dummies(len(values), period=12)
    dummies = np.hstack([spikes, level_shifts, seasonal_shifts])
    spike_indexes = range(len(values))
    level_shift_indexes = range(len(values), len(values) + level_shifts.shape[1])
    thresholds = np.full(dummies.shape[1], SHIFT_THRESHOLD)
    thresholds[spike_indexes] = SPIKE_THRESHOLD

    process = fit_gaussian_process(values)
    corrected_dummies = []
    for _ in range(MAX_CORRECTION_COUNT):
        sizes, z_scores = _estimate_dummies(process, dummies)
        deviation = median_abs_deviation(z_scores[spike_indexes], scale="normal")
        scores = np.abs(z_scores) / max(deviation, MIN_ROBUST_DEVIATION)
        if not np.any(scores > thresholds):
            break
        index = int(np.argmax(np.where(scores > thresholds, scores, 0)))
        corrected_dummies.append(dummies[:, index])
        if index in level_shift_indexes:
            thresholds[level_shift_indexes] = np.inf
        process = fit_gaussian_process(process.values - sizes[index] * dummies[:, index])
    return process, corrected_dummies


def _build_shift_dummies(month_count: int, period: int) -> FloatArray:
    """Return one column per possible shift, which is 1 in every `period`-th month before it.

    With `period` 12, only one calendar month shifts, as when a yearly promotion is introduced.
    """
    indexes = np.arange(month_count)
    dummies = np.triu(np.subtract.outer(indexes, indexes) % period == 0)
    return np.asarray(dummies[:, period : -MIN_SHIFTED_COUNT * period], dtype=float)


def _estimate_dummies(
    process: GaussianProcess, dummies: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Return the coefficient and z-score of each column of `dummies`, fitted on its own.

    For a spike, the coefficient is the month's leave-one-out residual.
    """
    whitened_dummies = process.whiten_columns(dummies)
    norms = np.linalg.norm(whitened_dummies, axis=0)
    z_scores = process.innovations @ whitened_dummies / norms
    return z_scores / norms, z_scores
