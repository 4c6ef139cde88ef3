from fastapi import APIRouter
from sqlalchemy import func, select

from berm.access.dependencies import CurrentUser
from berm.context import Session
from berm.members.models import User
from berm.members.schemas import MemberListResponse, MemberResponse

router = APIRouter(prefix="/members", tags=["members"])


@router.get("")
async def list_members(session: Session, user: CurrentUser) -> MemberListResponse:
    members = await session.scalars(
        select(User).where(User.org_id == user.org_id).order_by(func.lower(User.display_name))
    )
    return MemberListResponse(items=[MemberResponse.model_validate(member) for member in members])
