"""Sliding-window rate limits, counted in PostgreSQL so that all processes share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus

from sqlmodel import Session, col, delete, func, select

from tallyport.errors import ApiError
from tallyport.models.accounts import RateLimitEvent


class RateLimitedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"


class FailedAttemptError(ApiError):
    """A wrong credential. Its request commits, because a rollback would discard the count."""


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta

    def check_quota(self, session: Session, *, subject: str, now: datetime) -> None:
        """Raise at the limit. Other requests for `subject` wait until this transaction ends."""
        key = self._build_key(subject)
        session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
        expiry_times = session.exec(
            select(RateLimitEvent.expires_at).where(
                RateLimitEvent.key == key, RateLimitEvent.expires_at > now
            )
        ).all()
        if len(expiry_times) >= self.max_count:
            retry_after_minutes = math.ceil((min(expiry_times) - now) / timedelta(minutes=1))
            raise RateLimitedError(
                f"{self.name} is limited to {self.max_count} in {self.window}",
                {"retryAfterMinutes": retry_after_minutes},
            )

    def record_event(self, session: Session, *, subject: str, now: datetime) -> None:
        _delete_expired_events(session, now=now)
        session.add(RateLimitEvent(key=self._build_key(subject), expires_at=now + self.window))

    def consume_quota(self, session: Session, *, subject: str, now: datetime) -> None:
        self.check_quota(session, subject=subject, now=now)
        self.record_event(session, subject=subject, now=now)

    def _build_key(self, subject: str) -> str:
        return f"{self.name}:{subject}"


def _delete_expired_events(session: Session, *, now: datetime) -> None:
    expired_ids = (
        select(RateLimitEvent.id)
        .where(RateLimitEvent.expires_at <= now)
        .with_for_update(skip_locked=True)
    )
    session.exec(delete(RateLimitEvent).where(col(RateLimitEvent.id).in_(expired_ids)))
