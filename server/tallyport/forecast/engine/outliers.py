"""Removal of one-month spikes and of one level shift."""

import numpy as np
from scipy.stats import median_abs_deviation

from tallyport.forecast.engine.arrays import FloatArray
from tallyport.forecast.engine.gaussian_process import GaussianProcess, fit_gaussian_process

SPIKE_THRESHOLD = 4.0
LEVEL_SHIFT_THRESHOLD = 5.0
MIN_LEVEL_MONTHS = 2
MAX_CORRECTION_COUNT = 6
# Stops a series whose months are mostly identical from having all the others flagged.
MIN_ROBUST_DEVIATION = 0.7


def fit_without_outliers(values: FloatArray) -> GaussianProcess:
    """Correct the most significant outlier and refit, until none exceeds its threshold.

    A level shift is corrected by moving the earlier months, so the newest level is kept.
    """
    month_count = len(values)
    spikes = np.eye(month_count)
    shifts = np.triu(np.ones_like(spikes))[:, MIN_LEVEL_MONTHS - 1 : -MIN_LEVEL_MONTHS]
    patterns = np.hstack([spikes, shifts])
    is_spike = np.arange(patterns.shape[1]) < month_count
    thresholds = np.where(is_spike, SPIKE_THRESHOLD, LEVEL_SHIFT_THRESHOLD)

    process = fit_gaussian_process(values)
    for _ in range(MAX_CORRECTION_COUNT):
        sizes, z_scores = _estimate_patterns(process, patterns)
        deviation = median_abs_deviation(z_scores[is_spike], scale="normal")
        scores = np.abs(z_scores) / max(deviation, MIN_ROBUST_DEVIATION)
        if not np.any(scores > thresholds):
            break
        index = np.argmax(np.where(scores > thresholds, scores, 0))
        if not is_spike[index]:
            thresholds[~is_spike] = np.inf
        process = fit_gaussian_process(process.values - sizes[index] * patterns[:, index])
    return process


def _estimate_patterns(
    process: GaussianProcess, patterns: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Return the coefficient and z-score of each column of `patterns`, fitted on its own.

    For a spike, the coefficient is the month's leave-one-out residual.
    """
    whitened_patterns = process.whiten_columns(patterns)
    norms = np.linalg.norm(whitened_patterns, axis=0)
    z_scores = process.innovations @ whitened_patterns / norms
    return z_scores / norms, z_scores
