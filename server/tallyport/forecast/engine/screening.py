"""Search for the few external series that lead the metric."""

from dataclasses import dataclass

import numpy as np

from tallyport.forecast.engine.arrays import FloatArray
from tallyport.forecast.engine.association import (
    compute_likelihood_ratio_test,
    compute_rank_p_values,
)
from tallyport.forecast.engine.gaussian_process import GaussianProcess
from tallyport.forecast.engine.panel import AlignedSeries
from tallyport.forecast.engine.types import HORIZON_MONTHS

MAX_INDICATOR_COUNT = 5
MAX_LEAD_MONTHS = 12
FAMILY_WISE_ERROR_RATE = 0.01
# A rank test confirms each candidate, so that one shared shock is not enough.
MAX_RANK_P_VALUE = 0.001


@dataclass(frozen=True)
class Indicator:
    """`slope` is the change in the series per unit change in the metric `lead_months` later."""

    series: AlignedSeries
    lead_months: int
    slope: float
    p_value: float
    rank_p_value: float


def select_indicators(
    process: GaussianProcess, calendar_regressors: FloatArray, panel: list[AlignedSeries]
) -> list[Indicator]:
    """Return the series, each at its best lead, that pass a Bonferroni-corrected test."""
    candidates = []
    for lead_months in range(MAX_LEAD_MONTHS + 1):
        eligible = [series for series in panel if _is_eligible(series, lead_months)]
        if eligible:
            candidates += _score_candidates(process, calendar_regressors, eligible, lead_months)

    indicators: dict[str, Indicator] = {}
    for candidate in sorted(candidates, key=lambda candidate: candidate.p_value):
        is_significant = candidate.p_value * len(candidates) <= FAMILY_WISE_ERROR_RATE
        if is_significant and candidate.rank_p_value <= MAX_RANK_P_VALUE:
            indicators.setdefault(candidate.series.key, candidate)
    return list(indicators.values())[:MAX_INDICATOR_COUNT]


def _is_eligible(series: AlignedSeries, lead_months: int) -> bool:
    """A calendar acts in the same month; any other series must reach a predicted month."""
    if series.is_known_in_advance and lead_months > 0:
        return False
    return bool(np.isfinite(series.levels[-HORIZON_MONTHS - lead_months]))


def _score_candidates(
    process: GaussianProcess,
    calendar_regressors: FloatArray,
    panel: list[AlignedSeries],
    lead_months: int,
) -> list[Indicator]:
    """Test each series against the metric, controlling for trend, seasonality and the calendar."""
    target = process.values[lead_months:]
    indexes = np.arange(len(target))
    columns = np.column_stack([target, *(series.changes[indexes].cumsum() for series in panel)])
    controls = np.column_stack(
        [indexes, np.eye(12)[indexes % 12], calendar_regressors[indexes + lead_months]]
    )
    slopes, p_values = compute_likelihood_ratio_test(columns, controls)
    rank_p_values = compute_rank_p_values(
        process.whiten_columns(columns), process.whiten_columns(controls)
    )
    return [
        Indicator(series, lead_months, *statistics)
        for series, *statistics in zip(panel, slopes, p_values, rank_p_values, strict=True)
    ]
