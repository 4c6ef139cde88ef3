from typing import Literal
from uuid import UUID

from berm.access.permissions import Role
from berm.members.models import MemberStatus
from berm.schemas import RequestModel, ResponseModel


class MemberResponse(ResponseModel):
    id: UUID
    email: str
    display_name: str
    role: Role
    status: MemberStatus


class MemberListResponse(ResponseModel):
    items: list[MemberResponse]


class UpdateMemberRequest(RequestModel):
    role: Role | None = None
    status: Literal[MemberStatus.ACTIVE, MemberStatus.DISABLED] | None = None
