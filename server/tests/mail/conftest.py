"""In this package the app sends mail through a local SMTP server."""

import pytest

from tallyport.mail import SmtpMailSender
from tests.mail.smtp_server import HOST, SmtpServer


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    yield server
    server.stop()


@pytest.fixture
def mail_sender(smtp_server):
    smtp_url = f"smtp://mailer:p%40ss%2Fword@{HOST}:{smtp_server.port}"
    return SmtpMailSender(smtp_url, "Tallyport <tallyport@example.com>")


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"signup_allowlist": "user@example.com"})
