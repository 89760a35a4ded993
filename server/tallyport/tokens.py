"""Signed access tokens."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt

from tallyport.errors import UnauthenticatedError

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


def create_access_token(*, user_id: UUID, secret: str, now: datetime) -> str:
    claims = {"sub": str(user_id), "aud": "access", "exp": now + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, secret, ALGORITHM)


def decode_access_token(token: str, *, secret: str, now: datetime) -> UUID:
    """Return the user ID of a valid access token."""
    try:
        # Expiry is checked below against the injected clock.
        claims = jwt.decode(
            token, secret, [ALGORITHM], audience="access", options={"verify_exp": False}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The access token is invalid") from error
    if claims["exp"] <= now.timestamp():
        raise UnauthenticatedError("The access token has expired")
    return UUID(claims["sub"])
