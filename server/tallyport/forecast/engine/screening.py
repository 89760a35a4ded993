"""Search for the few external series that lead the metric."""

from dataclasses import dataclass

import numpy as np
from scipy import stats

from tallyport.forecast.engine.arrays import FloatArray
from tallyport.forecast.engine.gaussian_process import GaussianProcess
from tallyport.forecast.engine.panel import AlignedSeries

MAX_INDICATOR_COUNT = 5
MAX_LEAD_MONTHS = 12
FAMILY_WISE_ERROR_RATE = 0.01


@dataclass(frozen=True)
class Indicator:
    """`slope` is the change in the series per unit change in the metric `lead_months` later."""

    series: AlignedSeries
    lead_months: int
    slope: float
    p_value: float


def select_indicators(process: GaussianProcess, panel: list[AlignedSeries]) -> list[Indicator]:
    """Return the series, each at its best lead, that pass a Bonferroni-corrected test.

    A series known in advance is tested in the same month, any other at every lead from 1.
    """
    candidates = []
    for lead_months in range(MAX_LEAD_MONTHS + 1):
        eligible = [series for series in panel if series.is_known_in_advance == (lead_months == 0)]
        if eligible:
            candidates += _score_candidates(process, eligible, lead_months)

    indicators: dict[str, Indicator] = {}
    for candidate in sorted(candidates, key=lambda candidate: candidate.p_value):
        if candidate.p_value * len(candidates) <= FAMILY_WISE_ERROR_RATE:
            indicators.setdefault(candidate.series.key, candidate)
    return list(indicators.values())[:MAX_INDICATOR_COUNT]


def _score_candidates(
    process: GaussianProcess, panel: list[AlignedSeries], lead_months: int
) -> list[Indicator]:
    """Test each series after prewhitening and after removing trend and seasonality.

    The weaker of the Pearson and Spearman correlations counts, so one shared shock is not enough.
    """
    row_count = len(process.values) - lead_months
    series_levels = [series.changes[:row_count].cumsum() for series in panel]
    columns = process.whiten_columns(
        np.column_stack([process.values[lead_months:], *series_levels])
    )
    indexes = np.arange(row_count)
    controls = process.whiten_columns(np.column_stack([indexes, np.eye(12)[indexes % 12]]))
    residuals = columns - controls @ np.linalg.lstsq(controls, columns)[0]

    pearson = _correlate_with_first_column(residuals)
    spearman = _correlate_with_first_column(stats.rankdata(residuals, axis=0))
    correlations = np.minimum(np.abs(pearson), np.abs(spearman))
    degrees_of_freedom = row_count - controls.shape[1] - 1
    p_values = stats.beta.sf(correlations**2, 0.5, degrees_of_freedom / 2)
    slopes = np.linalg.lstsq(residuals[:, :1], residuals[:, 1:])[0][0]
    return [
        Indicator(series, lead_months, slope, p_value)
        for series, slope, p_value in zip(panel, slopes, p_values, strict=True)
    ]


def _correlate_with_first_column(columns: FloatArray) -> FloatArray:
    """Return the correlation of each later column with the first; zero for a constant column."""
    centered = columns - columns.mean(axis=0)
    normalized = centered / np.maximum(np.linalg.norm(centered, axis=0), 1e-6)
    return np.asarray(normalized[:, 0] @ normalized[:, 1:])
