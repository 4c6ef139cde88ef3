from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from berm.access.dependencies import CurrentCaller, require_permission
from berm.access.permissions import Permission
from berm.accounts.schemas import TokenPair
from berm.accounts.sign_ins import start_sign_in
from berm.context import Context, Now, Session
from berm.invitations import acceptance, sending
from berm.invitations.schemas import (
    AcceptInvitationRequest,
    AcceptInvitationTokenRequest,
    CreateInvitationRequest,
    InvitationListResponse,
    InvitationPreviewResponse,
    InvitationResponse,
    InvitationTokenRequest,
)
from berm.members.models import User

router = APIRouter(prefix="/invitations", tags=["invitations"])

TeamAdmin = Annotated[User, Depends(require_permission(Permission.MANAGE_TEAM))]
TeamReader = Annotated[User, Depends(require_permission(Permission.VIEW_TEAM))]
InvitationId = Annotated[UUID, Path(alias="id")]


@router.get("")
async def list_invitations(session: Session, user: TeamReader) -> InvitationListResponse:
    """The invitations that were not accepted, including expired ones."""
    return InvitationListResponse(items=await sending.list_unaccepted(session, user.org_id))


@router.post("", status_code=201)
async def create_invitation(
    body: CreateInvitationRequest, session: Session, context: Context, admin: TeamAdmin, now: Now
) -> InvitationResponse:
    """Inviting an invited address again replaces its link and its role."""
    return await sending.invite_address(session, context.settings, admin, body, now)


@router.post("/{id}/resend")
async def resend_invitation(
    invitation_id: InvitationId, session: Session, context: Context, admin: TeamAdmin, now: Now
) -> InvitationResponse:
    """The previous link stops working."""
    return await sending.resend_invitation(session, context.settings, admin, invitation_id, now)


@router.delete("/{id}", status_code=204)
async def revoke_invitation(
    invitation_id: InvitationId, session: Session, admin: TeamAdmin
) -> None:
    await sending.revoke_invitation(session, admin.org_id, invitation_id)


@router.post("/preview")
async def preview_invitation(
    body: InvitationTokenRequest, session: Session, now: Now
) -> InvitationPreviewResponse:
    """Leaves the token valid, and fails exactly when accepting it would."""
    return await acceptance.load_preview(session, body.token, now)


@router.post("/accept")
async def accept_invitation(
    body: AcceptInvitationTokenRequest, session: Session, context: Context, now: Now
) -> TokenPair:
    """Consumes the token and signs the invitee in."""
    account = await acceptance.accept_by_token(session, body.token, body.display_name, now)
    return start_sign_in(session, context.settings, account.id, now)


@router.post("/{id}/accept", status_code=204)
async def accept_own_invitation(
    invitation_id: InvitationId,
    body: AcceptInvitationRequest,
    session: Session,
    caller: CurrentCaller,
    now: Now,
) -> None:
    """For an invitation that `GET /me` lists. The current tokens act as the new member."""
    await acceptance.accept_by_id(session, caller.account_id, invitation_id, body.display_name, now)
