"""Signed access and refresh tokens. The audience claim keeps one from being used as the other."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

import jwt

from tallyport.errors import UnauthenticatedError

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=30)


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    code_verified_at: datetime | None
    """When this sign-in verified a one-time code, or None if it used a password."""


def create_access_token(
    *, user_id: UUID, secret: str, now: datetime, code_verified_at: datetime | None = None
) -> str:
    claims = {"sub": str(user_id), "aud": "access", "exp": now + ACCESS_TOKEN_LIFETIME}
    if code_verified_at:
        claims["code_verified_at"] = code_verified_at.isoformat()
    return jwt.encode(claims, _load_signing_key(secret), ALGORITHM)


def create_refresh_token(*, login_session_id: UUID, secret: str, expires_at: datetime) -> str:
    claims = {"sid": str(login_session_id), "aud": "refresh", "exp": expires_at}
    return jwt.encode(claims, _load_signing_key(secret), ALGORITHM)


def decode_access_token(token: str, *, secret: str, now: datetime) -> AccessClaims:
    claims = _decode_token(token, audience="access", secret=secret, now=now)
    verified_at = claims.get("code_verified_at")
    return AccessClaims(
        user_id=UUID(claims["sub"]),
        code_verified_at=datetime.fromisoformat(verified_at) if verified_at else None,
    )


def decode_refresh_token(token: str, *, secret: str, now: datetime) -> UUID:
    """Return the login session ID of a valid refresh token."""
    return UUID(_decode_token(token, audience="refresh", secret=secret, now=now)["sid"])


def _decode_token(token: str, *, audience: str, secret: str, now: datetime) -> dict[str, Any]:
    try:
        # Expiry is checked below against the injected clock.
        claims = jwt.decode(
            token,
            _load_signing_key(secret),
            [ALGORITHM],
            audience=audience,
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"The {audience} token is invalid") from error
    if claims["exp"] <= now.timestamp():
        raise UnauthenticatedError(f"The {audience} token has expired")
    return claims


def _load_signing_key(secret: str) -> jwt.Key:
    return jwt.Key.load(secret, ALGORITHM)
