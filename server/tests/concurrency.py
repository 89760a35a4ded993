"""Runs functions in parallel, and waits for the effect of another thread or process."""

import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def run_concurrently(*functions):
    """Start all functions together, each in its own thread, and return the results in order."""
    barrier = Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is false after {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)
