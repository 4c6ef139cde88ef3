from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from berm.access.dependencies import CurrentCaller
from berm.accounts.schemas import TokenPair
from berm.accounts.sign_ins import start_sign_in
from berm.context import Context, Now, Session
from berm.passkeys import authentication, registration
from berm.passkeys.schemas import (
    PasskeyCredentialRequest,
    PasskeyListResponse,
    PasskeyOptionsResponse,
    PasskeyResponse,
)
from berm.rate_limits.dependencies import limit_by_ip_address

router = APIRouter(tags=["passkeys"])


@router.post("/auth/passkey/options", dependencies=[Depends(limit_by_ip_address)])
async def create_passkey_sign_in_options(
    session: Session, context: Context, now: Now
) -> PasskeyOptionsResponse:
    return authentication.start_authentication(session, context.settings, now)


@router.post("/auth/passkey/verify")
async def verify_passkey(
    body: PasskeyCredentialRequest, session: Session, context: Context, now: Now
) -> TokenPair:
    account_id = await authentication.finish_authentication(session, context.settings, body, now)
    return start_sign_in(session, context.settings, account_id, now)


@router.post("/me/passkeys/options", dependencies=[Depends(limit_by_ip_address)])
async def create_passkey_registration_options(
    caller: CurrentCaller, session: Session, context: Context, now: Now
) -> PasskeyOptionsResponse:
    return await registration.start_registration(session, context.settings, caller.account_id, now)


@router.post("/me/passkeys", status_code=201)
async def register_passkey(
    body: PasskeyCredentialRequest,
    caller: CurrentCaller,
    session: Session,
    context: Context,
    now: Now,
) -> PasskeyResponse:
    passkey = await registration.finish_registration(
        session, context.settings, caller.account_id, body, now
    )
    return PasskeyResponse.model_validate(passkey)


@router.get("/me/passkeys")
async def list_passkeys(caller: CurrentCaller, session: Session) -> PasskeyListResponse:
    passkeys = await registration.list_account_passkeys(session, caller.account_id)
    return PasskeyListResponse.model_validate({"items": passkeys})


@router.delete("/me/passkeys/{id}", status_code=204)
async def delete_passkey(
    passkey_id: Annotated[UUID, Path(alias="id")], caller: CurrentCaller, session: Session
) -> None:
    await registration.delete_account_passkey(session, caller.account_id, passkey_id)
