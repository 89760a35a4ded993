"""Selection of the usable external series and their alignment to the forecast's months."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

import numpy as np

from tallyport.enums import DropReason, SeriesKind
from tallyport.forecast.engine.arrays import FloatArray
from tallyport.forecast.engine.types import (
    HORIZON_MONTHS,
    MAX_EXTERNAL_SERIES,
    MAX_MISSING_SHARE,
    SeriesInput,
)

MIN_RELATIVE_DEVIATION = 1e-9


@dataclass(frozen=True)
class AlignedSeries:
    """An external series with one element per fitted and predicted month.

    `levels` is NaN outside the known months. `changes` are its monthly changes without drift and
    seasonality, and zero outside the known months. Both are scaled to give `changes` unit variance.
    """

    key: str
    is_known_in_advance: bool
    levels: FloatArray
    changes: FloatArray


def select_external_series(
    external_series: Sequence[SeriesInput], months: list[date]
) -> tuple[list[AlignedSeries], dict[str, DropReason]]:
    """Return the series that enter the model, and the reason for dropping each other one."""
    selected_series: list[AlignedSeries] = []
    dropped_series = {}
    for series in sorted(external_series, key=_get_priority):
        outcome = _align_series(series, months)
        if isinstance(outcome, DropReason):
            dropped_series[series.key] = outcome
        elif len(selected_series) == MAX_EXTERNAL_SERIES:
            dropped_series[series.key] = DropReason.SERIES_LIMIT
        else:
            selected_series.append(outcome)
    return selected_series, dropped_series


def _get_priority(series: SeriesInput) -> tuple[int, str]:
    return list(SeriesKind).index(series.kind), series.key


def _align_series(series: SeriesInput, months: list[date]) -> AlignedSeries | DropReason:
    is_known_in_advance = series.kind is SeriesKind.CALENDAR
    readable_months = months if is_known_in_advance else months[:-HORIZON_MONTHS]
    values = np.array([series.values.get(month, np.nan) for month in readable_months], dtype=float)
    is_known = np.isfinite(values)
    if np.mean(~is_known[: len(months) - HORIZON_MONTHS]) > MAX_MISSING_SHARE:
        return DropReason.MISSING_VALUES

    known_values = values[is_known]
    known_levels = np.log(known_values) if known_values.min() > 0 else known_values
    levels = np.interp(
        np.arange(len(months)), np.flatnonzero(is_known), known_levels, left=np.nan, right=np.nan
    )
    changes = _compute_adjusted_changes(levels)
    deviation = changes[:-HORIZON_MONTHS].std()
    if deviation <= MIN_RELATIVE_DEVIATION * np.abs(known_levels).max():
        return DropReason.NO_VARIATION
    return AlignedSeries(series.key, is_known_in_advance, levels / deviation, changes / deviation)


def _compute_adjusted_changes(levels: FloatArray) -> FloatArray:
    """Return the monthly changes minus the mean fitted change of the same calendar month."""
    changes = np.diff(levels, prepend=np.nan)
    for month_index in range(12):
        changes[month_index::12] -= np.nanmean(changes[month_index:-HORIZON_MONTHS:12])
    return np.nan_to_num(changes)
