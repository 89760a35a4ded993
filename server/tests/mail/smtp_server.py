"""A local SMTP server that keeps the messages it receives."""

import email
import email.policy
import socket

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

HOST = "127.0.0.1"


class SmtpServer:
    def __init__(self):
        self.messages = []
        self.refused_recipients = set()
        self.password = "p@ss/word"
        with socket.create_server((HOST, 0)) as listener:
            self.port = listener.getsockname()[1]
        self.controller = Controller(
            self, HOST, self.port, authenticator=self.check_credentials, auth_require_tls=False
        )
        self.controller.start()
        self.is_running = True

    def stop(self):
        if self.is_running:
            self.controller.stop()
            self.is_running = False

    def check_credentials(self, server, session, envelope, mechanism, credentials):
        is_valid = credentials == (b"mailer", self.password.encode())
        return AuthResult(success=is_valid, handled=False)

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802 (aiosmtpd hook)
        if address in self.refused_recipients:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd hook)
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.messages.append(message)
        return "250 OK"
