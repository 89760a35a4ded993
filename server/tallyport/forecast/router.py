"""Routes of the forecast."""

from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from tallyport.dependencies import (
    CurrentTime,
    DatabaseSession,
    MemberAccess,
    Services,
    StewardAccess,
)
from tallyport.enums import Metric
from tallyport.forecast import service
from tallyport.forecast.schemas import (
    ForecastMetric,
    ForecastResponse,
    ForecastRunRequest,
    ForecastRunResponse,
)

router = APIRouter(tags=["forecast"])


@router.get("/forecast")
def get_forecast(
    access: MemberAccess,
    session: DatabaseSession,
    now: CurrentTime,
    metric: ForecastMetric = Metric.GOODS_VALUE,
) -> ForecastResponse:
    """Return the metric's last done forecast, the newest run, and whether a run can start."""
    return service.get_forecast_overview(session, zone=access.zone, metric=metric, now=now)


@router.post("/forecast/runs", status_code=HTTPStatus.ACCEPTED)
def create_forecast_run(
    access: StewardAccess,
    session: DatabaseSession,
    now: CurrentTime,
    services: Services,
    background_tasks: BackgroundTasks,
    body: ForecastRunRequest,
) -> ForecastRunResponse:
    """Queue a forecast run. Its progress is `latestRun` of `GET /forecast`."""
    run = service.create_forecast_run(session, zone=access.zone, metric=body.metric, now=now)
    # Background tasks start after the request's commit, so the worker always finds the row.
    background_tasks.add_task(
        service.submit_forecast_run,
        services.database.engine,
        run_id=run.id,
        job_queue=services.job_queue,
        clock=services.clock,
    )
    return run
