"""User accounts, their credentials and their rate limits."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str | None = None
    created_at: datetime


class LoginSession(SQLModel, table=True):
    """One sign-in on one device. Deleting it revokes all of its refresh tokens."""

    __tablename__ = "login_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    code_verified_at: datetime | None
    expires_at: datetime


class OneTimeCode(SQLModel, table=True):
    """An address has one code at a time, so a new code revokes the previous one."""

    __tablename__ = "one_time_codes"

    email: str = Field(primary_key=True)
    code_hash: str
    failed_attempt_count: int = 0
    expires_at: datetime


class RateLimitEvent(SQLModel, table=True):
    __tablename__ = "rate_limit_events"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    key: str = Field(index=True)
    expires_at: datetime = Field(index=True)
