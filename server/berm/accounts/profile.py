"""What the signed-in person reads and changes about themselves."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.dependencies import Caller, get_current_user
from berm.accounts.models import Account
from berm.accounts.schemas import MeResponse, PendingInvitationResponse, UpdateMeRequest
from berm.accounts.sign_ins import lock_account
from berm.invitations.models import Invitation
from berm.live.publishing import Resource, publish_change
from berm.members.models import MemberStatus, User
from berm.organisations.locking import lock_organisation
from berm.organisations.models import Organisation
from berm.positions.service import delete_member_position


async def list_pending_invitations(
    session: AsyncSession, email: str, now: datetime
) -> list[PendingInvitationResponse]:
    rows = await session.execute(
        select(Invitation.id, Organisation.name.label("organisation_name"), User.role)
        .join(User, User.id == Invitation.user_id)
        .join(Organisation, Organisation.id == User.org_id)
        .where(
            User.email == email, User.status == MemberStatus.INVITED, Invitation.expires_at > now
        )
        .order_by(Invitation.expires_at.desc())
    )
    return [PendingInvitationResponse.model_validate(row) for row in rows]


async def find_disabled_organisation_name(session: AsyncSession, account_id: UUID) -> str | None:
    return await session.scalar(
        select(Organisation.name)
        .join(User, User.org_id == Organisation.id)
        .where(User.auth_id == account_id, User.status == MemberStatus.DISABLED)
        .order_by(User.created_at.desc())
        .limit(1)
    )


async def build_me_response(session: AsyncSession, caller: Caller, now: datetime) -> MeResponse:
    account = await session.get_one(Account, caller.account_id)
    if caller.user is None:
        return MeResponse(
            email=account.email,
            language=account.language,
            user=None,
            organisation=None,
            invitations=await list_pending_invitations(session, account.email, now),
            disabled_organisation_name=await find_disabled_organisation_name(session, account.id),
        )
    return MeResponse(
        email=account.email,
        language=account.language,
        user=caller.user,
        organisation=await session.get_one(Organisation, caller.user.org_id),
        invitations=[],
        disabled_organisation_name=None,
    )


async def update_profile(session: AsyncSession, caller: Caller, request: UpdateMeRequest) -> None:
    account = await lock_account(session, caller.account_id)
    account.language = request.language or account.language
    user_changes = request.model_dump(exclude_none=True, exclude={"language"})
    if not user_changes:
        return
    user = await get_current_user(caller)
    await lock_organisation(session, user.org_id)
    for field, value in user_changes.items():
        setattr(user, field, value)
    if request.share_location is False:
        await delete_member_position(session, user)
    await publish_change(session, user.org_id, Resource.MEMBERS)
