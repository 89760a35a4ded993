"""Reads the history and the external series of a run."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col

from tallyport.enums import Metric
from tallyport.external_series.reading import read_series_descriptions, read_series_values
from tallyport.external_series.schemas import LocalizedText
from tallyport.forecast.engine.types import HORIZON_MONTHS, ForecastInput, SeriesInput
from tallyport.forecast.history import ForecastHistory, require_history
from tallyport.models.external_series import ExternalPoint
from tallyport.models.forecast import ForecastRun
from tallyport.models.zones import Zone


@dataclass(frozen=True)
class RunInput:
    metric: Metric
    history: ForecastHistory
    series_labels: dict[str, LocalizedText]
    engine_input: ForecastInput


def read_run_input(session: Session, *, run_id: UUID, now: datetime) -> RunInput:
    run = session.get_one(ForecastRun, run_id)
    zone = session.get_one(Zone, run.zone_id)
    history = require_history(session, zone=zone, metric=run.metric, now=now)
    start_month = history.months[0].period.start_date
    last_predicted_month = history.months[-1].period.shift(HORIZON_MONTHS).start_date

    descriptions = read_series_descriptions(session, zone=zone)
    condition = col(ExternalPoint.month).between(start_month, last_predicted_month)
    values_by_code = read_series_values(session, zone=zone, condition=condition)
    external_series = [
        SeriesInput(
            key=code,
            kind=series.kind,
            values={month: float(value) for month, value in values_by_code.get(code, {}).items()},
        )
        for code, series in descriptions.items()
    ]
    return RunInput(
        metric=run.metric,
        history=history,
        series_labels={code: series.label for code, series in descriptions.items()},
        engine_input=ForecastInput(start_month, list(map(float, history.values)), external_series),
    )
