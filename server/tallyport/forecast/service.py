"""Starts forecast runs and assembles the state of a zone's forecast."""

import logging
from datetime import datetime
from uuid import UUID

from sqlalchemy import Engine
from sqlmodel import Session

from tallyport.clock import Clock
from tallyport.enums import Metric
from tallyport.forecast.history import (
    REQUIRED_MONTH_COUNT,
    ForecastHistory,
    require_history,
    select_history,
)
from tallyport.forecast.results import get_latest_forecast
from tallyport.forecast.runs import describe_run, fail_run, get_latest_run, insert_queued_run
from tallyport.forecast.schemas import (
    ActualMonth,
    ForecastEligibility,
    ForecastResponse,
    ForecastRunResponse,
)
from tallyport.job_queue import JobQueue, QueueUnavailableError
from tallyport.models.forecast import FailureCode
from tallyport.models.zones import Zone

logger = logging.getLogger(__name__)


def get_forecast_overview(
    session: Session, *, zone: Zone, metric: Metric, now: datetime
) -> ForecastResponse:
    history = select_history(session, zone=zone, metric=metric, now=now)
    actuals = [ActualMonth(month=month.period.key, value=month.value) for month in history.months]
    forecast = get_latest_forecast(session, zone=zone, metric=metric)
    latest_run = get_latest_run(session, zone=zone)
    return ForecastResponse(
        metric=metric,
        actuals=forecast.actuals if forecast else actuals,
        points=forecast.points if forecast else [],
        mape=forecast.mape if forecast else None,
        variables_used=forecast.variables_used if forecast else None,
        result=forecast,
        has_history_changed=forecast is not None
        and (forecast.scope, forecast.actuals) != (history.scope, actuals),
        eligibility=_describe_eligibility(history),
        latest_run=describe_run(latest_run, zone=zone, now=now) if latest_run else None,
    )


def create_forecast_run(
    session: Session, *, zone: Zone, metric: Metric, now: datetime
) -> ForecastRunResponse:
    require_history(session, zone=zone, metric=metric, now=now)
    run = insert_queued_run(session, zone=zone, metric=metric, now=now)
    return describe_run(run, zone=zone, now=now)


def submit_forecast_run(engine: Engine, *, run_id: UUID, job_queue: JobQueue, clock: Clock) -> None:
    """Enqueue a committed run, or record its failure if the queue is unreachable."""
    try:
        job_queue.enqueue_forecast_run(run_id)
    except QueueUnavailableError as error:
        logger.error("Could not enqueue run_id=%s: %s", run_id, error)
        with Session(engine) as session, session.begin():
            fail_run(session, run_id=run_id, error=FailureCode.QUEUE_UNAVAILABLE, now=clock())


def _describe_eligibility(history: ForecastHistory) -> ForecastEligibility:
    return ForecastEligibility(
        can_run=history.is_sufficient,
        scope=history.scope if history.values else None,
        month_count=REQUIRED_MONTH_COUNT if history.is_sufficient else len(history.values),
        required_month_count=REQUIRED_MONTH_COUNT,
        missing_months=[month.period.key for month in history.months if month.value is None],
        incomplete_month=history.incomplete_month.key if history.incomplete_month else None,
    )
