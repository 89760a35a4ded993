"""The state transitions of a forecast run.

An active run holds a lease, which its worker renews. Once the lease has expired, every reader sees
the run as failed and no worker can change it, so a lost job needs no process to clean up after it.
"""

from collections.abc import Mapping
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, select, update

from tallyport.enums import Metric
from tallyport.forecast.errors import ForecastRunActiveError
from tallyport.forecast.schemas import ForecastRunResponse
from tallyport.models.forecast import FailureCode, ForecastRun, RunState
from tallyport.models.zones import Zone

QUEUE_TIMEOUT = timedelta(seconds=60)
LEASE_DURATION = timedelta(seconds=30)
EXPIRY_ERRORS = {
    RunState.QUEUED: FailureCode.WORKER_UNAVAILABLE,
    RunState.RUNNING: FailureCode.WORKER_LOST,
}
ACTIVE_STATES = tuple(EXPIRY_ERRORS)


def insert_queued_run(
    session: Session, *, zone: Zone, metric: Metric, now: datetime
) -> ForecastRun:
    """Insert the zone's one active run, after recording the failure of an expired one."""
    active_run = session.exec(
        select(ForecastRun)
        .where(ForecastRun.zone_id == zone.id, col(ForecastRun.state).in_(ACTIVE_STATES))
        .with_for_update()
    ).first()
    if active_run is not None:
        active_run.sqlmodel_update(_get_expiry_changes(active_run, now))
        session.flush()

    run = ForecastRun(
        zone_id=zone.id,
        metric=metric,
        state=RunState.QUEUED,
        queued_at=now,
        lease_expires_at=now + QUEUE_TIMEOUT,
    )
    session.add(run)
    try:
        session.flush()
    except IntegrityError as error:
        raise ForecastRunActiveError("The zone already has a queued or running forecast") from error
    return run


def get_latest_run(session: Session, *, zone: Zone) -> ForecastRun | None:
    return session.exec(
        select(ForecastRun)
        .where(ForecastRun.zone_id == zone.id)
        .order_by(col(ForecastRun.sequence_number).desc())
        .limit(1)
    ).first()


def describe_run(run: ForecastRun, *, zone: Zone, now: datetime) -> ForecastRunResponse:
    response = ForecastRunResponse.model_validate(run.model_dump() | _get_expiry_changes(run, now))
    response.queued_at = zone.to_local_time(response.queued_at)
    response.started_at = response.started_at and zone.to_local_time(response.started_at)
    response.finished_at = response.finished_at and zone.to_local_time(response.finished_at)
    return response


def renew_lease(session: Session, *, run_id: UUID, now: datetime) -> bool:
    changes = {"lease_expires_at": now + LEASE_DURATION}
    return _update_leased_run(session, run_id=run_id, now=now, changes=changes)


def start_run(session: Session, *, run_id: UUID, now: datetime) -> bool:
    changes = {
        "state": RunState.RUNNING,
        "started_at": now,
        "lease_expires_at": now + LEASE_DURATION,
    }
    return _update_leased_run(
        session, run_id=run_id, now=now, changes=changes, states=(RunState.QUEUED,)
    )


def complete_run(session: Session, *, run_id: UUID, now: datetime) -> bool:
    changes = {"state": RunState.DONE, "finished_at": now}
    return _update_leased_run(session, run_id=run_id, now=now, changes=changes)


def fail_run(session: Session, *, run_id: UUID, error: FailureCode, now: datetime) -> bool:
    changes = {"state": RunState.FAILED, "error": error, "finished_at": now}
    return _update_leased_run(session, run_id=run_id, now=now, changes=changes)


def _get_expiry_changes(run: ForecastRun, now: datetime) -> dict[str, object]:
    if run.state not in ACTIVE_STATES or now < run.lease_expires_at:
        return {}
    error = EXPIRY_ERRORS[run.state]
    return {"state": RunState.FAILED, "error": error, "finished_at": run.lease_expires_at}


def _update_leased_run(
    session: Session,
    *,
    run_id: UUID,
    now: datetime,
    changes: Mapping[str, object],
    states: tuple[RunState, ...] = ACTIVE_STATES,
) -> bool:
    """Apply `changes` and return True if the run is in one of `states` and its lease is valid."""
    result = session.exec(
        update(ForecastRun)
        .where(col(ForecastRun.id) == run_id, col(ForecastRun.state).in_(states))
        .where(col(ForecastRun.lease_expires_at) > now)
        .values(**changes)
    )
    return result.rowcount == 1
