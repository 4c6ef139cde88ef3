from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path
from sqlalchemy import func, select

from berm.access.dependencies import CurrentUser, require_permission
from berm.access.permissions import Permission
from berm.context import Session
from berm.members.models import User
from berm.members.schemas import MemberListResponse, MemberResponse, UpdateMemberRequest
from berm.members.service import apply_member_update

router = APIRouter(prefix="/members", tags=["members"])

TeamAdmin = Annotated[User, Depends(require_permission(Permission.MANAGE_TEAM))]


@router.get("")
async def list_members(session: Session, user: CurrentUser) -> MemberListResponse:
    members = await session.scalars(
        select(User).where(User.org_id == user.org_id).order_by(func.lower(User.display_name))
    )
    return MemberListResponse(items=[MemberResponse.model_validate(member) for member in members])


@router.patch("/{id}")
async def update_member(
    member_id: Annotated[UUID, Path(alias="id")],
    body: UpdateMemberRequest,
    session: Session,
    admin: TeamAdmin,
) -> MemberResponse:
    """Disabling revokes the member's sign-ins and deletes their position."""
    member = await apply_member_update(session, admin.org_id, member_id, body)
    return MemberResponse.model_validate(member)
