from fastapi import APIRouter

from berm.access.dependencies import CurrentCaller
from berm.accounts.profile import build_me_response, update_profile
from berm.accounts.schemas import MeResponse, PushTokenRequest, UpdateMeRequest
from berm.accounts.sign_ins import assign_push_token
from berm.context import Now, Session

router = APIRouter(prefix="/me", tags=["me"])


@router.get("")
async def get_me(caller: CurrentCaller, session: Session, now: Now) -> MeResponse:
    return await build_me_response(session, caller, now)


@router.patch("")
async def update_me(
    body: UpdateMeRequest, caller: CurrentCaller, session: Session, now: Now
) -> MeResponse:
    await update_profile(session, caller, body)
    return await build_me_response(session, caller, now)


@router.put("/push-token", status_code=204)
async def register_push_token(
    body: PushTokenRequest, caller: CurrentCaller, session: Session
) -> None:
    await assign_push_token(session, caller.sign_in_id, body.token)
