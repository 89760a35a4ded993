"""Test doubles for the services that `create_app` takes."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from uuid import UUID

DEFAULT_TIME = datetime(2026, 4, 11, 6, 30, tzinfo=UTC)
"""14:30 on 11 April 2026 in Asia/Shanghai."""


@dataclass
class FakeClock:
    now: datetime = DEFAULT_TIME

    def __call__(self):
        return self.now

    def set_time(self, iso_timestamp):
        self.now = datetime.fromisoformat(iso_timestamp)

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


@dataclass
class SentMail:
    recipient: str
    subject: str
    body: str


@dataclass
class FakeMailSender:
    outbox: list[SentMail] = field(default_factory=list)

    def check_connection(self):
        pass

    def send_mail(self, *, recipient, subject, body):
        self.outbox.append(SentMail(recipient, subject, body))


@dataclass
class FakeJobQueue:
    run_ids: list[UUID] = field(default_factory=list)

    def enqueue_forecast_run(self, run_id):
        self.run_ids.append(run_id)
