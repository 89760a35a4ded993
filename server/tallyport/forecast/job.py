"""Executes a forecast run. This module loads scikit-learn, so the API does not import it."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from threading import Event, Lock, Thread
from uuid import UUID

from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from tallyport.clock import Clock
from tallyport.forecast.engine.pipeline import compute_forecast
from tallyport.forecast.errors import InsufficientHistoryError
from tallyport.forecast.inputs import read_run_input
from tallyport.forecast.runs import complete_run, fail_run, renew_lease, start_run
from tallyport.forecast.storage import store_result
from tallyport.models.forecast import FailureCode

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = 5
RUN_TIMEOUT = timedelta(minutes=5)

# The engine changes process-wide settings (BLAS threads, warning filters): one fit at a time.
_computation_lock = Lock()


def execute_forecast_run(engine: Engine, *, run_id: UUID, clock: Clock) -> None:
    """Take a queued run to done or failed. A run in any other state is left unchanged."""
    with _send_heartbeats(engine, run_id=run_id, clock=clock), _computation_lock:
        try:
            _compute_and_store(engine, run_id=run_id, clock=clock)
        except Exception as error:
            logger.exception("Forecast run_id=%s failed", run_id)
            with Session(engine) as session, session.begin():
                fail_run(session, run_id=run_id, error=_get_failure_code(error), now=clock())


def _compute_and_store(engine: Engine, *, run_id: UUID, clock: Clock) -> None:
    with Session(engine) as session, session.begin():
        if not start_run(session, run_id=run_id, now=clock()):
            return
    with Session(engine.execution_options(isolation_level="REPEATABLE READ")) as session:
        run_input = read_run_input(session, run_id=run_id, now=clock())
    result = compute_forecast(run_input.engine_input)
    with Session(engine) as session, session.begin():
        if complete_run(session, run_id=run_id, now=clock()):
            store_result(session, run_id=run_id, run_input=run_input, result=result)


def _get_failure_code(error: Exception) -> FailureCode:
    if isinstance(error, InsufficientHistoryError):
        return FailureCode.INSUFFICIENT_HISTORY
    return FailureCode.COMPUTATION_FAILED


@contextmanager
def _send_heartbeats(engine: Engine, *, run_id: UUID, clock: Clock) -> Iterator[None]:
    """Renew the run's lease until the block exits or `RUN_TIMEOUT` has passed."""
    stop_event = Event()
    deadline = clock() + RUN_TIMEOUT

    def renew_until_stopped() -> None:
        while not stop_event.is_set() and clock() < deadline:
            try:
                with Session(engine) as session, session.begin():
                    renew_lease(session, run_id=run_id, now=clock())
            except OperationalError as error:
                logger.warning("Could not renew the lease of run_id=%s: %s", run_id, error)
            stop_event.wait(HEARTBEAT_INTERVAL_SECONDS)

    thread = Thread(target=renew_until_stopped, daemon=True)
    thread.start()
    try:
        yield
    finally:
        stop_event.set()
        thread.join()
