"""In this package the app sends mail through a local SMTP server."""

import pytest

from tests.mail.smtp_server import SmtpServer


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    yield server
    server.stop()


@pytest.fixture
def mail_sender(smtp_server):
    return smtp_server.create_mail_sender()


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"signup_allowlist": "user@example.com"})
