from datetime import datetime
from uuid import UUID

from berm.access.permissions import Role
from berm.accounts.schemas import EmailAddress, Token
from berm.organisations.schemas import Name
from berm.schemas import RequestModel, ResponseModel


class CreateInvitationRequest(RequestModel):
    email: EmailAddress
    role: Role


class InvitationResponse(ResponseModel):
    id: UUID
    user_id: UUID
    email: str
    role: Role
    invited_by: UUID | None
    expires_at: datetime


class InvitationListResponse(ResponseModel):
    items: list[InvitationResponse]


class InvitationTokenRequest(RequestModel):
    token: Token


class InvitationPreviewResponse(ResponseModel):
    organisation_name: str
    inviter_name: str | None
    email: str
    role: Role


class AcceptInvitationRequest(RequestModel):
    display_name: Name


class AcceptInvitationTokenRequest(InvitationTokenRequest, AcceptInvitationRequest):
    pass
