"""Outgoing mail."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, parseaddr
from http import HTTPStatus
from typing import Protocol
from urllib.parse import unquote, urlsplit
from uuid import uuid4

import aiosmtplib

from tallyport.errors import ApiError

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 5


class MailError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "mail_unavailable"


class RecipientRefusedError(MailError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "mail_recipient_refused"


@dataclass(frozen=True)
class MailTemplate:
    subject: str
    body: str
    """A `str.format` template. The subject has no fields, so users' text reaches no header."""


class MailSender(Protocol):
    """Both methods block, and raise `MailError` on failure."""

    def check_connection(self) -> None: ...

    def send_mail(self, *, recipient: str, subject: str, body: str) -> None: ...


class SmtpMailSender:
    """`smtps://` connects with TLS. `smtp://` upgrades with STARTTLS if the server offers it."""

    def __init__(self, smtp_url: str, mail_from: str) -> None:
        self._url = urlsplit(smtp_url)
        self._mail_from = mail_from
        self._sender_address = parseaddr(mail_from)[1]

    def check_connection(self) -> None:
        asyncio.run(self._run_command(lambda client: client.mail(self._sender_address)))

    def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self._mail_from
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = f"<{uuid4().hex}@{self._sender_address.rpartition('@')[2]}>"
        message.set_content(body)
        asyncio.run(
            self._run_command(lambda client: client.send_message(message, recipients=[recipient]))
        )

    async def _run_command(self, command: Callable[[aiosmtplib.SMTP], Awaitable[object]]) -> None:
        try:
            async with self._create_client() as client:
                await command(client)
        except aiosmtplib.SMTPRecipientsRefused as error:
            logger.warning("The SMTP server refused a recipient: %s", error)
            raise RecipientRefusedError("The SMTP server refused the recipient") from error
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("SMTP request to host=%s failed: %s", self._url.hostname, error)
            raise MailError("The SMTP server is unavailable") from error

    def _create_client(self) -> aiosmtplib.SMTP:
        url = self._url
        return aiosmtplib.SMTP(
            hostname=url.hostname,
            port=url.port,
            username=url.username and unquote(url.username),
            password=url.password and unquote(url.password),
            use_tls=url.scheme == "smtps",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
