"""Ranking of the effects that move a forecast."""

from dataclasses import dataclass

import numpy as np

from tallyport.forecast.engine.arrays import FloatArray
from tallyport.forecast.engine.types import Driver, DriverDirection, DriverKind

# An effect is reported when it moves at least one predicted month by about 1%.
MIN_PEAK_LOG_CHANGE = 0.01


@dataclass(frozen=True)
class Effect:
    """One cause's contribution to each predicted month, on the log scale."""

    kind: DriverKind
    log_changes: FloatArray
    series_key: str | None = None
    lead_months: int | None = None
    direction: DriverDirection | None = None

    @property
    def size(self) -> float:
        return float(np.abs(self.log_changes).mean())


def get_direction(coefficient: float) -> DriverDirection:
    return DriverDirection.POSITIVE if coefficient > 0 else DriverDirection.NEGATIVE


def rank_drivers(effects: list[Effect]) -> list[Driver]:
    """Return the effects that reach `MIN_PEAK_LOG_CHANGE`, largest first."""
    ranked_effects = sorted(
        (effect for effect in effects if np.abs(effect.log_changes).max() >= MIN_PEAK_LOG_CHANGE),
        key=lambda effect: effect.size,
        reverse=True,
    )
    return [
        Driver(
            kind=effect.kind,
            series_key=effect.series_key,
            lead_months=effect.lead_months,
            direction=effect.direction,
            relative_size=effect.size / ranked_effects[0].size,
        )
        for effect in ranked_effects
    ]
