"""Waits for the effect of another thread or process."""

import time

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is false after {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)
