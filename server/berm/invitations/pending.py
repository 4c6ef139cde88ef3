"""The invitations that an e-mail address can still accept."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.permissions import Role
from berm.invitations.models import Invitation
from berm.members.models import User
from berm.organisations.models import Organisation
from berm.schemas import ResponseModel


class PendingInvitationResponse(ResponseModel):
    id: UUID
    organisation_name: str
    role: Role


async def list_pending_invitations(
    session: AsyncSession, email: str, now: datetime
) -> list[PendingInvitationResponse]:
    rows = await session.execute(
        select(Invitation.id, Organisation.name.label("organisation_name"), User.role)
        .join(User, User.id == Invitation.user_id)
        .join(Organisation, Organisation.id == Invitation.org_id)
        .where(User.email == email, Invitation.accepted_at.is_(None), Invitation.expires_at > now)
        .order_by(Invitation.expires_at.desc())
    )
    return [PendingInvitationResponse.model_validate(row) for row in rows]
