import pytest

from tallyport.forecast import job
from tests.analytics.factories import add_monthly_records
from tests.forecast.fakes import compute_fake_forecast


@pytest.fixture
def history(session, zone):
    """Goods values 1 to 72 in the 72 months before the clock's month."""
    return add_monthly_records(session, zone, "2020-04", range(1, 73), order_count=5)


@pytest.fixture
def set_computation_hook(monkeypatch):
    """Replace the engine with a fake. The returned function sets a hook that runs inside it."""

    def set_hook(hook):
        def compute_forecast(forecast_input):
            hook()
            return compute_fake_forecast(forecast_input)

        monkeypatch.setattr(job, "compute_forecast", compute_forecast)

    set_hook(lambda: None)
    return set_hook


@pytest.fixture
def queue_run(client):
    return lambda metric="goodsValue": client.post("/forecast/runs", json={"metric": metric})


@pytest.fixture
def execute_job(engine, job_queue, clock):
    """Return a function that executes the last enqueued job."""
    return lambda: job.execute_forecast_run(engine, run_id=job_queue.run_ids[-1], clock=clock)


@pytest.fixture
def get_forecast(client):
    return lambda metric="goodsValue": client.get("/forecast", params={"metric": metric}).json()


@pytest.fixture
def run_forecast(queue_run, execute_job, get_forecast):
    def queue_and_execute(metric="goodsValue"):
        queue_run(metric).raise_for_status()
        execute_job()
        return get_forecast(metric)

    return queue_and_execute
