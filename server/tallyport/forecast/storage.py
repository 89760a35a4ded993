"""Rounds the engine's result and stores it."""

from decimal import Decimal
from uuid import UUID

from sqlmodel import Session

from tallyport.analytics.arithmetic import DECIMAL_CONTEXT, PERCENT_QUANTUM, round_value
from tallyport.bulk_copy import copy_rows
from tallyport.forecast.engine.types import Driver, ForecastResult
from tallyport.forecast.inputs import RunInput
from tallyport.forecast.schemas import ForecastDriver
from tallyport.models.forecast import ForecastPoint, ForecastSummary, ForecastVariable


def store_result(
    session: Session, *, run_id: UUID, run_input: RunInput, result: ForecastResult
) -> None:
    prediction = result.prediction
    session.add(_build_summary(run_id, run_input, result))
    session.add_all(
        ForecastPoint(
            run_id=run_id,
            month=point.month,
            predicted=round_value(Decimal(point.predicted), run_input.metric),
            lower=round_value(Decimal(point.lower), run_input.metric),
            upper=round_value(Decimal(point.upper), run_input.metric),
        )
        for point in prediction.points
    )
    used_rows = [(run_id, code, None) for code in prediction.used_series_keys]
    dropped_rows = [
        (run_id, code, reason.value) for code, reason in prediction.dropped_series.items()
    ]
    copy_rows(
        session,
        table=ForecastVariable,
        columns=["run_id", "series_code", "drop_reason"],
        rows=[*used_rows, *dropped_rows],
    )


def _build_summary(run_id: UUID, run_input: RunInput, result: ForecastResult) -> ForecastSummary:
    prediction, evaluation = result.prediction, result.evaluation
    return ForecastSummary(
        run_id=run_id,
        scope=run_input.history.scope,
        start_month=run_input.engine_input.start_month,
        actual_values=run_input.history.values,
        holdout_predictions=[
            round_value(Decimal(point.predicted), run_input.metric) for point in evaluation.points
        ],
        estimators=prediction.estimators,
        mape=_round_percent(evaluation.mape),
        seasonal_naive_mape=_round_percent(evaluation.seasonal_naive_mape),
        variables_used=len(prediction.used_series_keys),
        variables_dropped=len(prediction.dropped_series),
        drivers=[_serialize_driver(driver, run_input) for driver in prediction.drivers],
    )


def _round_percent(percent: float | None) -> Decimal | None:
    return None if percent is None else DECIMAL_CONTEXT.quantize(Decimal(percent), PERCENT_QUANTUM)


def _serialize_driver(driver: Driver, run_input: RunInput) -> dict[str, object]:
    """Include the series label, which must outlive the deletion of the series' batch."""
    return ForecastDriver(
        kind=driver.kind,
        series_code=driver.series_key,
        label=run_input.series_labels[driver.series_key] if driver.series_key else None,
        lead_months=driver.lead_months,
        direction=driver.direction,
        relative_size=driver.relative_size,
    ).model_dump(mode="json")
