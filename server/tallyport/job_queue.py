"""The queue of background jobs."""

from typing import Protocol
from uuid import UUID


class JobQueue(Protocol):
    def enqueue_forecast_run(self, run_id: UUID) -> None: ...
