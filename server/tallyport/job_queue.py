"""The queue of background jobs."""

import asyncio
from dataclasses import replace
from typing import Protocol
from uuid import UUID

from arq.connections import RedisSettings, create_pool
from redis.exceptions import RedisError

FORECAST_JOB_NAME = "run_forecast"
ENQUEUE_TIMEOUT_SECONDS = 3


class QueueUnavailableError(Exception):
    """The queue did not confirm the job."""


class JobQueue(Protocol):
    def enqueue_forecast_run(self, run_id: UUID) -> None: ...


class RedisJobQueue:
    """Connects for each job, so the API neither needs Redis to start nor holds a stale socket."""

    def __init__(self, redis_url: str) -> None:
        self._redis_settings = replace(RedisSettings.from_dsn(redis_url), conn_retries=0)

    def enqueue_forecast_run(self, run_id: UUID) -> None:
        try:
            asyncio.run(asyncio.wait_for(self._enqueue_job(run_id), ENQUEUE_TIMEOUT_SECONDS))
        except (OSError, RedisError) as error:
            raise QueueUnavailableError(f"Redis request failed: {error!r}") from error

    async def _enqueue_job(self, run_id: UUID) -> None:
        async with await create_pool(self._redis_settings) as redis:
            await redis.enqueue_job(FORECAST_JOB_NAME, run_id)
