"""Starts sign-ins and rotates their tokens."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from berm.accounts.models import Account, SignIn
from berm.accounts.schemas import TokenPair
from berm.accounts.tokens import (
    RefreshClaims,
    decode_refresh_token,
    encode_access_token,
    encode_refresh_token,
)
from berm.errors import ApiError, ErrorCode
from berm.settings import Settings


async def get_or_create_account(session: AsyncSession, email: str, now: datetime) -> Account:
    """Call it only after the caller has proved that they receive mail at `email`."""
    await session.execute(
        insert(Account)
        .values(email=email, created_at=now)
        .on_conflict_do_nothing(index_elements=[Account.email])
    )
    return (await session.scalars(select(Account).where(Account.email == email))).one()


async def lock_account(session: AsyncSession, account_id: UUID) -> Account:
    """Serialises joining, founding and deletion. Take it before the organisation lock."""
    account = await session.get(Account, account_id, with_for_update={"key_share": True})
    if account is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The account was deleted")
    return account


def encode_token_pair(settings: Settings, sign_in: SignIn, now: datetime) -> TokenPair:
    refresh = RefreshClaims(sign_in.id, sign_in.refresh_generation)
    return TokenPair(
        access_token=encode_access_token(settings, sign_in.id, now),
        refresh_token=encode_refresh_token(settings, refresh, sign_in.refreshed_at),
    )


def start_sign_in(
    session: AsyncSession, settings: Settings, account_id: UUID, now: datetime
) -> TokenPair:
    sign_in = SignIn(
        id=uuid4(), account_id=account_id, refresh_generation=0, refreshed_at=now, created_at=now
    )
    session.add(sign_in)
    return encode_token_pair(settings, sign_in, now)


async def rotate_tokens(
    session: AsyncSession, settings: Settings, refresh_token: str, now: datetime
) -> TokenPair:
    """The previous token yields the current one again, so a lost response signs nobody out."""
    claims = decode_refresh_token(settings, refresh_token, now)
    sign_in = await session.get(SignIn, claims.sign_in_id, with_for_update=True)
    if sign_in is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The sign-in was revoked")
    if claims.generation < sign_in.refresh_generation - 1:
        await session.delete(sign_in)
        # Raising rolls the request back, and the revocation must persist.
        await session.commit()
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The refresh token was reused; sign-in revoked")
    # A generation above the stored one means that the database was restored from a backup.
    if claims.generation >= sign_in.refresh_generation:
        sign_in.refresh_generation = claims.generation + 1
        sign_in.refreshed_at = now
    return encode_token_pair(settings, sign_in, now)


async def revoke_sign_in(session: AsyncSession, sign_in_id: UUID) -> None:
    await session.execute(delete(SignIn).where(SignIn.id == sign_in_id))


async def assign_push_token(session: AsyncSession, sign_in_id: UUID, token: str) -> None:
    """A token identifies a phone, so it moves to the sign-in that registered it last."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(token))))
    await session.execute(update(SignIn).where(SignIn.push_token == token).values(push_token=None))
    await session.execute(update(SignIn).where(SignIn.id == sign_in_id).values(push_token=token))
