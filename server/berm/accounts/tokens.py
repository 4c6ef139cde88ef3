"""Signed tokens. The audience claim keeps one kind from being accepted as the other."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

import jwt
from pydantic import SecretStr

from berm.errors import ApiError, ErrorCode
from berm.settings import Settings

ALGORITHM = "HS256"
ACCESS_AUDIENCE = "access"
REFRESH_AUDIENCE = "refresh"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)


@dataclass(frozen=True)
class RefreshClaims:
    sign_in_id: UUID
    generation: int


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_access_token(settings: Settings, sign_in_id: UUID, now: datetime) -> str:
    claims = {"sub": str(sign_in_id), "aud": ACCESS_AUDIENCE, "exp": now + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, load_signing_key(settings.jwt_secret), ALGORITHM)


def encode_refresh_token(settings: Settings, refresh: RefreshClaims, issued_at: datetime) -> str:
    claims = {
        "sub": str(refresh.sign_in_id),
        "aud": REFRESH_AUDIENCE,
        "exp": issued_at + REFRESH_TOKEN_LIFETIME,
        "generation": refresh.generation,
    }
    return jwt.encode(claims, load_signing_key(settings.jwt_secret), ALGORITHM)


# A phone repeats one access token for 15 minutes, and verifying it is 5% of a request's time.
@lru_cache(maxsize=4096)
def verify_signature(secret: SecretStr, token: str, audience: str) -> Mapping[str, Any]:
    try:
        return jwt.decode(
            token,
            load_signing_key(secret),
            [ALGORITHM],
            audience=audience,
            # PyJWT reads the system clock; `decode_claims` checks the expiry against `now`.
            options={"verify_exp": False, "require": ["exp", "sub"]},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The token is invalid") from error


def decode_claims(
    settings: Settings, token: str, audience: str, now: datetime
) -> Mapping[str, Any]:
    claims = verify_signature(settings.jwt_secret, token, audience)
    if claims["exp"] <= now.timestamp():
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The token has expired")
    return claims


def decode_access_token(settings: Settings, token: str, now: datetime) -> UUID:
    """Return the id of the token's sign-in."""
    return UUID(decode_claims(settings, token, ACCESS_AUDIENCE, now)["sub"])


def decode_refresh_token(settings: Settings, token: str, now: datetime) -> RefreshClaims:
    claims = decode_claims(settings, token, REFRESH_AUDIENCE, now)
    return RefreshClaims(UUID(claims["sub"]), claims["generation"])
