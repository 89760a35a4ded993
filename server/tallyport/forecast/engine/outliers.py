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


def fit_without_outliers(values: FloatArray) -> tuple[GaussianProcess, list[FloatArray]]:
    """Correct the most significant outlier and refit, until none exceeds its threshold.

    Returns the process and one dummy column per corrected outlier. A level shift is corrected by
    moving the earlier months, so the newest level is kept.
    """
    month_count = len(values)
    spikes = np.eye(month_count)
    shifts = np.triu(np.ones_like(spikes))[:, MIN_LEVEL_MONTHS - 1 : -MIN_LEVEL_MONTHS]
    dummies = np.hstack([spikes, shifts])
    is_spike = np.arange(dummies.shape[1]) < month_count
    thresholds = np.where(is_spike, SPIKE_THRESHOLD, LEVEL_SHIFT_THRESHOLD)

    process = fit_gaussian_process(values)
    corrected_dummies = []
    for _ in range(MAX_CORRECTION_COUNT):
        sizes, z_scores = _estimate_dummies(process, dummies)
        deviation = median_abs_deviation(z_scores[is_spike], scale="normal")
        scores = np.abs(z_scores) / max(deviation, MIN_ROBUST_DEVIATION)
        if not np.any(scores > thresholds):
            break
        index = np.argmax(np.where(scores > thresholds, scores, 0))
        corrected_dummies.append(dummies[:, index])
        if not is_spike[index]:
            thresholds[~is_spike] = np.inf
        process = fit_gaussian_process(process.values - sizes[index] * dummies[:, index])
    return process, corrected_dummies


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
