"""Proves which account holds a passkey."""

from datetime import datetime
from uuid import UUID

import webauthn
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn.helpers import parse_authentication_credential_json
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import UserVerificationRequirement

from berm.errors import ApiError, ErrorCode
from berm.passkeys.challenges import consume_challenge, store_challenge
from berm.passkeys.models import Passkey
from berm.passkeys.relying_party import get_relying_party_id, list_allowed_origins
from berm.passkeys.schemas import PasskeyCredentialRequest, PasskeyOptionsResponse
from berm.settings import Settings


def start_authentication(
    session: AsyncSession, settings: Settings, now: datetime
) -> PasskeyOptionsResponse:
    options = webauthn.generate_authentication_options(
        rp_id=get_relying_party_id(settings),
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return store_challenge(session, options, None, now)


async def lock_passkey(session: AsyncSession, credential_id: bytes) -> Passkey:
    passkey = await session.scalar(
        select(Passkey).where(Passkey.credential_id == credential_id).with_for_update()
    )
    if passkey is None:
        raise ApiError(ErrorCode.PASSKEY_UNKNOWN, "The credential is not registered")
    return passkey


async def finish_authentication(
    session: AsyncSession, settings: Settings, request: PasskeyCredentialRequest, now: datetime
) -> UUID:
    """Return the id of the account that signed the challenge."""
    challenge = await consume_challenge(session, request.challenge_id, None, now)
    try:
        credential = parse_authentication_credential_json(request.credential)
        passkey = await lock_passkey(session, credential.raw_id)
        verified = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=get_relying_party_id(settings),
            expected_origin=list_allowed_origins(settings),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    except (WebAuthnException, ValueError) as error:
        raise ApiError(ErrorCode.PASSKEY_INVALID, "The credential failed verification") from error
    passkey.sign_count = verified.new_sign_count
    passkey.last_used_at = now
    return passkey.account_id
