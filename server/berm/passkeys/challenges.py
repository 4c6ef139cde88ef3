"""Single-use WebAuthn challenges."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn.helpers import options_to_json_dict
from webauthn.helpers.structs import (
    PublicKeyCredentialCreationOptions,
    PublicKeyCredentialRequestOptions,
)

from berm.errors import ApiError, ErrorCode
from berm.passkeys.models import PasskeyChallenge
from berm.passkeys.schemas import PasskeyOptionsResponse

CHALLENGE_LIFETIME = timedelta(minutes=5)


def store_challenge(
    session: AsyncSession,
    options: PublicKeyCredentialCreationOptions | PublicKeyCredentialRequestOptions,
    account_id: UUID | None,
    now: datetime,
) -> PasskeyOptionsResponse:
    row = PasskeyChallenge(
        id=uuid4(),
        account_id=account_id,
        challenge=options.challenge,
        expires_at=now + CHALLENGE_LIFETIME,
    )
    session.add(row)
    return PasskeyOptionsResponse(challenge_id=row.id, options=options_to_json_dict(options))


async def consume_challenge(
    session: AsyncSession, challenge_id: UUID, account_id: UUID | None, now: datetime
) -> bytes:
    challenge = await session.scalar(
        delete(PasskeyChallenge)
        .where(
            PasskeyChallenge.id == challenge_id,
            PasskeyChallenge.account_id.is_not_distinct_from(account_id),
            PasskeyChallenge.expires_at > now,
        )
        .returning(PasskeyChallenge.challenge)
    )
    if challenge is None:
        raise ApiError(ErrorCode.PASSKEY_INVALID, "challengeId is unknown, used or expired")
    return challenge
