"""A job queue for machines without Redis."""

from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from tallyport.clock import get_system_time
from tallyport.database import create_database_engine
from tallyport.forecast.job import execute_forecast_run


class InProcessJobQueue:
    """Runs the worker's job function on a thread of the API process."""

    def __init__(self, database_url: str) -> None:
        self._engine = create_database_engine(database_url)
        self._executor = ThreadPoolExecutor(max_workers=1)

    def enqueue_forecast_run(self, run_id: UUID) -> None:
        self._executor.submit(
            execute_forecast_run, self._engine, run_id=run_id, clock=get_system_time
        )
