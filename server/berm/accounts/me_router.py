from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query

from berm.access.dependencies import CurrentCaller
from berm.accounts.deletion import delete_account
from berm.accounts.profile import build_me_response, update_profile
from berm.accounts.schemas import MeResponse, PushTokenRequest, UpdateMeRequest
from berm.accounts.sign_ins import assign_push_token
from berm.context import Context, Now, Session
from berm.media.storage import delete_organisation_files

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


@router.delete("", status_code=204)
async def delete_me(
    caller: CurrentCaller,
    session: Session,
    context: Context,
    background_tasks: BackgroundTasks,
    may_delete_organisation: Annotated[bool, Query(alias="deleteOrganisation")] = False,
) -> None:
    """A sole active member deletes the organisation too, and must set `deleteOrganisation`."""
    deleted_org_id = await delete_account(session, caller.account_id, may_delete_organisation)
    if deleted_org_id:
        background_tasks.add_task(
            delete_organisation_files, context.settings.media_directory, deleted_org_id
        )


@router.put("/push-token", status_code=204)
async def register_push_token(
    body: PushTokenRequest, caller: CurrentCaller, session: Session
) -> None:
    await assign_push_token(session, caller.sign_in_id, body.token)
