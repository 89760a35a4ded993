import pytest
from threadpoolctl import threadpool_limits


@pytest.fixture(autouse=True, scope="package")
def limit_thread_count():
    with threadpool_limits(limits=1):
        yield
