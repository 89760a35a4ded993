"""Reads the stored result of a done run."""

from decimal import Decimal

from sqlmodel import Session, col, select

from tallyport.analytics.arithmetic import compute_change_percent
from tallyport.analytics.periods import Period, PeriodType
from tallyport.enums import Metric
from tallyport.forecast.engine.types import HORIZON_MONTHS
from tallyport.forecast.schemas import (
    ActualMonth,
    CompletedForecast,
    ForecastDriver,
    HoldoutMonth,
    PredictedMonth,
)
from tallyport.models.forecast import (
    ForecastPoint,
    ForecastRun,
    ForecastSummary,
    select_latest_done_run,
)
from tallyport.models.zones import Zone


def get_latest_forecast(
    session: Session, *, zone: Zone, metric: Metric
) -> CompletedForecast | None:
    """Return the result of the zone's last done run of `metric`, as it was computed."""
    row = session.exec(select_latest_done_run(zone.id).where(ForecastRun.metric == metric)).first()
    if row is None:
        return None
    run, summary = row
    assert run.finished_at is not None
    points = _read_predicted_months(session, summary=summary)
    predicted_total = sum((point.predicted for point in points), Decimal())
    previous_total = sum(summary.actual_values[-HORIZON_MONTHS:], Decimal())
    return CompletedForecast(
        run_id=run.id,
        scope=summary.scope,
        finished_at=zone.to_local_time(run.finished_at),
        model_name="+".join(summary.estimators),
        estimators=summary.estimators,
        mape=summary.mape,
        seasonal_naive_mape=summary.seasonal_naive_mape,
        variables_used=summary.variables_used,
        variables_dropped=summary.variables_dropped,
        actuals=[ActualMonth(month=month, value=value) for month, value in _list_actuals(summary)],
        points=points,
        predicted_total=predicted_total,
        previous_total=previous_total,
        change_percent=compute_change_percent(predicted_total, previous_total),
        holdout_points=_build_holdout_months(summary),
        drivers=[ForecastDriver.model_validate(driver) for driver in summary.drivers],
    )


def _list_actuals(summary: ForecastSummary) -> list[tuple[str, Decimal]]:
    first_month = Period(PeriodType.MONTH, summary.start_month)
    return [
        (first_month.shift(index).key, value) for index, value in enumerate(summary.actual_values)
    ]


def _read_predicted_months(session: Session, *, summary: ForecastSummary) -> list[PredictedMonth]:
    points = session.exec(
        select(ForecastPoint)
        .where(ForecastPoint.run_id == summary.run_id)
        .order_by(col(ForecastPoint.month))
    )
    year_earlier_values = summary.actual_values[-HORIZON_MONTHS:]
    return [
        PredictedMonth(
            month=Period(PeriodType.MONTH, point.month).key,
            predicted=point.predicted,
            lower=point.lower,
            upper=point.upper,
            change_percent=compute_change_percent(point.predicted, year_earlier_value),
        )
        for point, year_earlier_value in zip(points, year_earlier_values, strict=True)
    ]


def _build_holdout_months(summary: ForecastSummary) -> list[HoldoutMonth]:
    actuals = _list_actuals(summary)[-HORIZON_MONTHS:]
    return [
        HoldoutMonth(
            month=month,
            predicted=predicted,
            actual=actual,
            error_percent=compute_change_percent(predicted, actual),
        )
        for (month, actual), predicted in zip(actuals, summary.holdout_predictions, strict=True)
    ]
