"""Serves the API on a temporary database, for the app's tests."""

import argparse
import signal
import sys

import uvicorn

from dev.server.app import create_development_app
from dev.server.job_queue import InProcessJobQueue
from dev.server.mail import ConsoleMailSender
from scripts.databases import create_temporary_database


def run_test_server(port: int) -> None:
    # Uvicorn re-raises SIGTERM after its shutdown. Exiting by exception drops the database.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with create_temporary_database("tallyport_test") as database_url:
        app = create_development_app(
            database_url=database_url,
            mail_sender=ConsoleMailSender(),
            job_queue=InProcessJobQueue(database_url),
        )
        uvicorn.run(app, port=port, log_level="warning")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    run_test_server(parser.parse_args().port)
