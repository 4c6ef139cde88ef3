"""Adds, lists and removes an account's passkeys."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

import webauthn
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from berm.accounts.models import Account
from berm.accounts.sign_ins import lock_account
from berm.errors import ApiError, ErrorCode
from berm.limits import PASSKEYS_PER_ACCOUNT
from berm.passkeys.challenges import consume_challenge, store_challenge
from berm.passkeys.models import Passkey
from berm.passkeys.relying_party import (
    RELYING_PARTY_NAME,
    get_relying_party_id,
    list_allowed_origins,
)
from berm.passkeys.schemas import PasskeyCredentialRequest, PasskeyOptionsResponse
from berm.settings import Settings


async def list_account_passkeys(session: AsyncSession, account_id: UUID) -> Sequence[Passkey]:
    passkeys = await session.scalars(
        select(Passkey).where(Passkey.account_id == account_id).order_by(Passkey.created_at)
    )
    return passkeys.all()


def check_passkey_limit(passkeys: Sequence[Passkey]) -> None:
    if len(passkeys) >= PASSKEYS_PER_ACCOUNT:
        raise ApiError(
            ErrorCode.PASSKEY_LIMIT_REACHED, f"An account holds {PASSKEYS_PER_ACCOUNT} passkeys"
        )


async def start_registration(
    session: AsyncSession, settings: Settings, account_id: UUID, now: datetime
) -> PasskeyOptionsResponse:
    account = await session.get_one(Account, account_id)
    passkeys = await list_account_passkeys(session, account_id)
    check_passkey_limit(passkeys)
    options = webauthn.generate_registration_options(
        rp_id=get_relying_party_id(settings),
        rp_name=RELYING_PARTY_NAME,
        user_id=account.id.bytes,
        user_name=account.email,
        # A discoverable credential signs in without an e-mail address.
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=passkey.credential_id) for passkey in passkeys
        ],
    )
    return store_challenge(session, options, account_id, now)


async def finish_registration(
    session: AsyncSession,
    settings: Settings,
    account_id: UUID,
    request: PasskeyCredentialRequest,
    now: datetime,
) -> Passkey:
    await lock_account(session, account_id)
    check_passkey_limit(await list_account_passkeys(session, account_id))
    challenge = await consume_challenge(session, request.challenge_id, account_id, now)
    try:
        verified = webauthn.verify_registration_response(
            credential=request.credential,
            expected_challenge=challenge,
            expected_rp_id=get_relying_party_id(settings),
            expected_origin=list_allowed_origins(settings),
            require_user_verification=True,
        )
    except (WebAuthnException, ValueError) as error:
        raise ApiError(ErrorCode.PASSKEY_INVALID, "The credential failed verification") from error
    passkey = await session.scalar(
        insert(Passkey)
        .values(
            account_id=account_id,
            credential_id=verified.credential_id,
            public_key=verified.credential_public_key,
            sign_count=verified.sign_count,
            created_at=now,
        )
        .on_conflict_do_nothing(index_elements=[Passkey.credential_id])
        .returning(Passkey)
    )
    if passkey is None:
        raise ApiError(ErrorCode.PASSKEY_INVALID, "The credential is already registered")
    return passkey


async def delete_account_passkey(session: AsyncSession, account_id: UUID, passkey_id: UUID) -> None:
    deleted_id = await session.scalar(
        delete(Passkey)
        .where(Passkey.id == passkey_id, Passkey.account_id == account_id)
        .returning(Passkey.id)
    )
    if deleted_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Passkey {passkey_id} does not exist")
