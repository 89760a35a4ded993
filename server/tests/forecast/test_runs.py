from unittest.mock import Mock

import pytest
from sqlmodel import delete, select

from tallyport.forecast import job
from tallyport.forecast.runs import LEASE_DURATION
from tallyport.models.forecast import ForecastRun
from tallyport.models.records import MonthlyRecord
from tests.analytics.factories import add_monthly_records
from tests.concurrency import run_concurrently, wait_until

pytestmark = pytest.mark.usefixtures("history", "set_computation_hook")


def get_outcome(forecast):
    return forecast["latestRun"]["state"], forecast["latestRun"]["error"]


def test_run_is_queued_then_running_then_done(
    queue_run, execute_job, get_forecast, set_computation_hook
):
    states = [queue_run().json()["state"]]
    set_computation_hook(lambda: states.append(get_forecast()["latestRun"]["state"]))
    execute_job()

    assert [*states, get_forecast()["latestRun"]["state"]] == ["queued", "running", "done"]


def test_steps_have_zone_times(queue_run, execute_job, get_forecast, set_computation_hook, clock):
    queue_run()
    clock.advance_time(seconds=1)
    set_computation_hook(lambda: clock.advance_time(seconds=2))
    execute_job()

    run = get_forecast()["latestRun"]

    assert [run["queuedAt"], run["startedAt"], run["finishedAt"]] == [
        "2026-04-11T14:30:00+08:00",
        "2026-04-11T14:30:01+08:00",
        "2026-04-11T14:30:03+08:00",
    ]


def test_metric_without_forecast_is_refused(queue_run):
    assert queue_run("taxPaid").json()["code"] == "invalid_request"


def test_second_run_of_any_metric_is_conflict(queue_run):
    queue_run("goodsValue")

    response = queue_run("orderCount")

    assert (response.status_code, response.json()["code"]) == (409, "forecast_run_active")


def test_concurrent_requests_create_one_run(queue_run):
    responses = run_concurrently(*[queue_run] * 4)

    assert sorted(response.status_code for response in responses) == [202, 409, 409, 409]


def test_active_run_does_not_block_other_zone(session, other_zone, create_client, queue_run):
    add_monthly_records(session, other_zone, "2020-01", [100] * 72)
    queue_run()

    response = create_client(other_zone).post("/forecast/runs", json={"metric": "goodsValue"})

    assert response.status_code == 202


def test_run_is_committed_before_job_is_enqueued(session, job_queue, queue_run):
    visible_runs = []
    job_queue.enqueue_forecast_run = lambda run_id: visible_runs.append(
        session.get(ForecastRun, run_id)
    )

    run_id = queue_run().json()["id"]

    assert [str(run.id) for run in visible_runs] == [run_id]


def test_job_delivered_twice_is_computed_once(run_forecast, execute_job, set_computation_hook):
    hook = Mock()
    set_computation_hook(hook)
    run_forecast()
    execute_job()

    assert hook.call_count == 1


def test_failed_computation_keeps_previous_result(run_forecast, set_computation_hook):
    previous_result = run_forecast()["result"]
    set_computation_hook(Mock(side_effect=ArithmeticError))

    forecast = run_forecast()

    assert get_outcome(forecast) == ("failed", "computation_failed")
    assert forecast["result"] == previous_result


def test_history_deleted_while_queued_fails_run(session, queue_run, execute_job, get_forecast):
    queue_run()
    session.exec(delete(MonthlyRecord))
    session.commit()
    execute_job()

    assert get_outcome(get_forecast()) == ("failed", "insufficient_history")


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected"),
    [(59, ("queued", None)), (60, ("failed", "worker_unavailable"))],
)
def test_lost_job_fails_at_timeout(queue_run, get_forecast, clock, elapsed_seconds, expected):
    queue_run()
    clock.advance_time(seconds=elapsed_seconds)

    assert get_outcome(get_forecast()) == expected


def test_lost_job_does_not_block_next_run(queue_run, run_forecast, clock):
    queue_run()
    clock.advance_time(seconds=60)

    assert get_outcome(run_forecast()) == ("done", None)


def test_late_worker_does_not_start_failed_run(queue_run, execute_job, get_forecast, clock):
    queue_run()
    clock.advance_time(seconds=60)
    execute_job()

    assert get_outcome(get_forecast()) == ("failed", "worker_unavailable")


def test_result_after_lease_expiry_is_discarded(run_forecast, set_computation_hook, clock):
    set_computation_hook(lambda: clock.advance_time(seconds=30))

    forecast = run_forecast()

    assert (get_outcome(forecast), forecast["points"]) == (("failed", "worker_lost"), [])


def test_heartbeats_extend_lease_of_slow_run(
    monkeypatch, session, run_forecast, set_computation_hook, clock
):
    def is_lease_renewed():
        return session.exec(select(ForecastRun.lease_expires_at)).one() == clock() + LEASE_DURATION

    def exceed_lease_duration():
        for _ in range(2):
            clock.advance_time(seconds=20)
            wait_until(is_lease_renewed)

    monkeypatch.setattr(job, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    set_computation_hook(exceed_lease_duration)

    assert get_outcome(run_forecast()) == ("done", None)
