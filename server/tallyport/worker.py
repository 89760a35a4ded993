"""The background worker. Start it with `python -m tallyport.worker`."""

import asyncio
import logging
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from uuid import UUID

from arq.connections import RedisSettings
from arq.worker import Worker, func
from redis.asyncio.retry import Retry
from redis.backoff import ConstantBackoff
from redis.exceptions import ConnectionError as RedisConnectionError

from tallyport.clock import get_system_time
from tallyport.database import create_database_engine
from tallyport.external_series.bundled import sync_bundled_series
from tallyport.forecast.job import execute_forecast_run
from tallyport.job_queue import FORECAST_JOB_NAME
from tallyport.settings import WorkerSettings

# Runs are computed one at a time. Accepting more keeps the leases of the waiting ones renewed.
MAX_ACCEPTED_JOBS = 20
RECONNECT_DELAY_SECONDS = 1
RECONNECT_ATTEMPT_COUNT = 30


def _build_redis_settings(redis_url: str) -> RedisSettings:
    """Return settings that outlast a restart of Redis. After a longer outage the worker exits."""
    return replace(
        RedisSettings.from_dsn(redis_url),
        retry=Retry(ConstantBackoff(RECONNECT_DELAY_SECONDS), RECONNECT_ATTEMPT_COUNT),
        retry_on_error=[RedisConnectionError, OSError],
        retry_on_timeout=True,
    )


def create_worker(settings: WorkerSettings) -> Worker:
    engine = create_database_engine(settings.database_url)
    executor = ThreadPoolExecutor(MAX_ACCEPTED_JOBS)

    def run_forecast(run_id: UUID) -> None:
        sync_bundled_series(engine, now=get_system_time())
        execute_forecast_run(engine, run_id=run_id, clock=get_system_time)

    async def run_forecast_in_thread(ctx: dict[str, object], run_id: UUID) -> None:
        await asyncio.wrap_future(executor.submit(run_forecast, run_id))

    return Worker(
        functions=[func(run_forecast_in_thread, name=FORECAST_JOB_NAME)],
        redis_settings=_build_redis_settings(settings.redis_url),
        max_jobs=MAX_ACCEPTED_JOBS,
        keep_result=0,
    )


if __name__ == "__main__":
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(message)s")
    create_worker(WorkerSettings()).run()
