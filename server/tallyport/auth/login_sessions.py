"""Issuing, renewing and revoking tokens."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, delete

from tallyport.auth.schemas import Tokens
from tallyport.errors import UnauthenticatedError
from tallyport.models.accounts import LoginSession
from tallyport.tokens import (
    REFRESH_TOKEN_LIFETIME,
    create_access_token,
    create_refresh_token,
    decode_refresh_token,
)


def create_login_session(
    session: Session, *, user_id: UUID, now: datetime, code_verified_at: datetime | None = None
) -> LoginSession:
    is_expired = col(LoginSession.expires_at) <= now
    session.exec(delete(LoginSession).filter_by(user_id=user_id).where(is_expired))
    login_session = LoginSession(
        user_id=user_id, code_verified_at=code_verified_at, expires_at=now + REFRESH_TOKEN_LIFETIME
    )
    session.add(login_session)
    return login_session


def renew_login_session(
    session: Session, *, refresh_token: str, secret: str, now: datetime
) -> LoginSession:
    """Extend the login session. `refresh_token` stays valid, in case the response is lost."""
    login_session_id = decode_refresh_token(refresh_token, secret=secret, now=now)
    login_session = session.get(LoginSession, login_session_id, with_for_update=True)
    if login_session is None:
        raise UnauthenticatedError("The refresh token has been revoked")
    login_session.expires_at = now + REFRESH_TOKEN_LIFETIME
    return login_session


def revoke_login_session(
    session: Session, *, refresh_token: str, secret: str, now: datetime
) -> None:
    """Revoke the token's login session. An invalid or expired token has nothing to revoke."""
    try:
        login_session_id = decode_refresh_token(refresh_token, secret=secret, now=now)
    except UnauthenticatedError:
        return
    session.exec(delete(LoginSession).filter_by(id=login_session_id))


def revoke_all_login_sessions(session: Session, *, user_id: UUID) -> None:
    session.exec(delete(LoginSession).filter_by(user_id=user_id))


def issue_tokens(login_session: LoginSession, *, secret: str, now: datetime) -> Tokens:
    access_token = create_access_token(
        user_id=login_session.user_id,
        code_verified_at=login_session.code_verified_at,
        secret=secret,
        now=now,
    )
    refresh_token = create_refresh_token(
        login_session_id=login_session.id, secret=secret, expires_at=login_session.expires_at
    )
    return Tokens(access_token=access_token, refresh_token=refresh_token)
