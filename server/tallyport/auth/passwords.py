"""Password hashing and rate-limited verification."""

from datetime import datetime, timedelta

from passlib.context import CryptContext
from sqlmodel import Session

from tallyport.rate_limits import RateLimit

FAILED_PASSWORD_LIMIT = RateLimit("failed_passwords", max_count=10, window=timedelta(minutes=15))

# Plain bcrypt reads only 72 bytes, which is 24 Chinese characters. bcrypt_sha256 reads them all.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    password_hash: str = password_context.hash(password)
    return password_hash


def verify_password(
    session: Session, *, email: str, password: str, password_hash: str | None, now: datetime
) -> bool:
    """Return whether `password` matches, and count a mismatch against the limit of `email`.

    Without a `password_hash`, passlib verifies a dummy hash, so the duration reveals no account.
    """
    FAILED_PASSWORD_LIMIT.check_quota(session, subject=email, now=now)
    if password_context.verify(password, password_hash):
        return True
    FAILED_PASSWORD_LIMIT.record_event(session, subject=email, now=now)
    return False
