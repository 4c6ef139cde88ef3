from fastapi import APIRouter, Depends, Response

from berm.access.dependencies import CurrentCaller
from berm.accounts.codes import consume_code, send_code
from berm.accounts.schemas import CodeRequest, RefreshRequest, TokenPair, VerifyCodeRequest
from berm.accounts.sign_ins import (
    get_or_create_account,
    revoke_sign_in,
    rotate_tokens,
    start_sign_in,
)
from berm.context import Context, Now, Session
from berm.rate_limits.dependencies import limit_by_ip_address

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/code", status_code=202, response_class=Response, dependencies=[Depends(limit_by_ip_address)]
)
async def request_code(body: CodeRequest, session: Session, context: Context, now: Now) -> None:
    """E-mail a one-time code. The response is the same for known and unknown addresses."""
    await send_code(session, context.settings, body.email, body.language, now)


@router.post("/verify")
async def verify_code(
    body: VerifyCodeRequest, session: Session, context: Context, now: Now
) -> TokenPair:
    await consume_code(session, context.settings, body.email, body.code, now)
    account = await get_or_create_account(session, body.email, now)
    return start_sign_in(session, context.settings, account.id, now)


@router.post("/refresh")
async def refresh_tokens(
    body: RefreshRequest, session: Session, context: Context, now: Now
) -> TokenPair:
    return await rotate_tokens(session, context.settings, body.refresh_token, now)


@router.post("/sign-out", status_code=204)
async def sign_out(caller: CurrentCaller, session: Session) -> None:
    await revoke_sign_in(session, caller.sign_in_id)
