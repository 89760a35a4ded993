"""Serves the API on a temporary database and a local SMTP server, for the app's tests."""

import argparse
import signal
import sys

import uvicorn

from dev.server.app import create_development_app
from dev.server.job_queue import InProcessJobQueue
from scripts.databases import create_temporary_database
from tallyport.mail import SmtpMailSender
from tests.mail.smtp_server import HOST, SmtpServer


def run_test_server(port: int) -> None:
    # Uvicorn re-raises SIGTERM after its shutdown. Exiting by exception drops the database.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    smtp_server = SmtpServer()
    mail_sender = SmtpMailSender(f"smtp://{HOST}:{smtp_server.port}", "tallyport@example.com")

    def list_mails(email: str) -> dict[str, list[dict[str, str]]]:
        messages = [message for message in smtp_server.messages if message["To"] == email]
        return {"items": [{"body": message.get_content()} for message in reversed(messages)]}

    with create_temporary_database("tallyport_test") as database_url:
        app = create_development_app(
            database_url=database_url,
            mail_sender=mail_sender,
            job_queue=InProcessJobQueue(database_url),
        )
        app.add_api_route("/dev/mail", list_mails)
        uvicorn.run(app, port=port, log_level="warning")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    run_test_server(parser.parse_args().port)
