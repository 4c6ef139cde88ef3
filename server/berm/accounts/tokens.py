"""Signed tokens."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt

from berm.errors import ApiError, ErrorCode
from berm.settings import Settings

ALGORITHM = "HS256"
ACCESS_AUDIENCE = "access"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


def encode_access_token(settings: Settings, sign_in_id: UUID, now: datetime) -> str:
    claims = {"sub": str(sign_in_id), "aud": ACCESS_AUDIENCE, "exp": now + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), ALGORITHM)


def decode_access_token(settings: Settings, token: str, now: datetime) -> UUID:
    """Return the id of the token's sign-in."""
    try:
        claims = jwt.decode(
            token,
            settings.jwt_secret.get_secret_value(),
            [ALGORITHM],
            audience=ACCESS_AUDIENCE,
            # PyJWT reads the system clock; expiry is checked against `now` below.
            options={"verify_exp": False, "require": ["exp", "sub"]},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The token is invalid") from error
    if claims["exp"] <= now.timestamp():
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The token has expired")
    return UUID(claims["sub"])
