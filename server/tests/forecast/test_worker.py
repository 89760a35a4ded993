"""The Redis queue and the worker process."""

import os
import socket
import subprocess
import sys

import pytest

from scripts.databases import SERVER_DIRECTORY, LocalSettings
from tallyport.clock import get_system_time
from tallyport.job_queue import RedisJobQueue
from tests.concurrency import wait_until
from tests.imports.factories import build_trade_csv, import_file
from tests.imports.queries import get_history_total


@pytest.fixture
def clock():
    """The worker process reads the system clock, so the API must too."""
    return get_system_time


@pytest.fixture
def connect_queue(job_queue):
    def forward_jobs(redis_url):
        job_queue.enqueue_forecast_run = RedisJobQueue(redis_url).enqueue_forecast_run

    return forward_jobs


@pytest.fixture
def unreachable_redis_socket(connect_queue):
    """The queue's address. It refuses connections until `listen` is called, and never answers."""
    with socket.socket() as server_socket:
        server_socket.bind(("127.0.0.1", 0))
        connect_queue(f"redis://127.0.0.1:{server_socket.getsockname()[1]}")
        yield server_socket


@pytest.fixture
def worker(session, database_url, connect_queue, tmp_path):
    redis_url = LocalSettings().redis_url
    if not redis_url:
        pytest.skip("REDIS_URL is not set")
    connect_queue(redis_url)
    environment = os.environ | {"DATABASE_URL": database_url, "REDIS_URL": redis_url}
    command = [sys.executable, "-m", "tallyport.worker"]
    log_path = tmp_path / "worker.log"
    with (
        log_path.open("w") as log,
        subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment, stderr=log) as process,
    ):
        try:
            wait_until(lambda: process.poll() or "Starting worker" in log_path.read_text())
            assert process.returncode is None, log_path.read_text()
            yield process
        finally:
            process.terminate()


def test_worker_completes_run_with_bundled_series(history, worker, queue_run, get_forecast):
    queue_run()
    wait_until(lambda: get_forecast()["latestRun"]["finishedAt"])

    forecast = get_forecast()

    assert (forecast["latestRun"]["state"], len(forecast["points"])) == ("done", 12)
    assert forecast["variablesUsed"] >= 390


@pytest.mark.parametrize("is_listening", [False, True], ids=["refused", "unresponsive"])
def test_unreachable_redis_fails_run_and_releases_zone(
    monkeypatch, history, unreachable_redis_socket, queue_run, get_forecast, is_listening
):
    monkeypatch.setattr("tallyport.job_queue.ENQUEUE_TIMEOUT_SECONDS", 0.2)
    if is_listening:
        unreachable_redis_socket.listen()

    status_codes = [queue_run().status_code for _ in range(2)]

    run = get_forecast()["latestRun"]
    assert (status_codes, run["state"], run["error"]) == ([202, 202], "failed", "queue_unavailable")


@pytest.mark.usefixtures("unreachable_redis_socket")
def test_import_and_read_work_while_redis_is_unreachable(client):
    import_file(client, build_trade_csv())

    assert get_history_total(client) == 100


def test_api_does_not_import_model_libraries():
    code = "import sys, tallyport.main; print({'sklearn', 'statsmodels'} & set(sys.modules))"

    output = subprocess.check_output([sys.executable, "-c", code], cwd=SERVER_DIRECTORY, text=True)

    assert output.strip() == "set()"
