"""What an invitee does with an invitation: preview and accept."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.accounts.models import Account
from berm.accounts.sign_ins import get_or_create_account, lock_account
from berm.activity.models import ActivityType
from berm.activity.service import build_activity_event
from berm.errors import ApiError, ErrorCode
from berm.invitations.models import Invitation
from berm.invitations.schemas import InvitationPreviewResponse
from berm.invitations.tokens import hash_token
from berm.live.publishing import Resource, publish_change
from berm.members.models import MemberStatus, User
from berm.members.service import check_not_active_member
from berm.organisations.locking import lock_organisation
from berm.organisations.models import Organisation


def match_token(token: str) -> ColumnElement[bool]:
    return Invitation.token_hash == hash_token(token)


async def load_acceptable_invitation(
    session: AsyncSession, condition: ColumnElement[bool], now: datetime
) -> tuple[Invitation, User]:
    """Return the invitation and its invitee, or raise the reason why it cannot be accepted."""
    result = await session.execute(
        select(Invitation, User)
        .join(User, User.id == Invitation.user_id)
        .where(condition)
        .execution_options(populate_existing=True)
    )
    row = result.one_or_none()
    if row is None:
        raise ApiError(
            ErrorCode.INVITATION_NOT_FOUND, "The invitation is unknown, revoked or replaced"
        )
    invitation, invitee = row
    if invitation.accepted_at is not None:
        raise ApiError(ErrorCode.INVITATION_USED, "The invitation was already accepted")
    if invitation.expires_at <= now:
        raise ApiError(ErrorCode.INVITATION_EXPIRED, "The invitation has expired")
    await check_not_active_member(session, invitee.email)
    return invitation, invitee


async def load_preview(
    session: AsyncSession, token: str, now: datetime
) -> InvitationPreviewResponse:
    invitation, invitee = await load_acceptable_invitation(session, match_token(token), now)
    organisation = await session.get_one(Organisation, invitation.org_id)
    inviter_name = await session.scalar(
        select(User.display_name).where(User.id == invitation.invited_by)
    )
    return InvitationPreviewResponse(
        organisation_name=organisation.name,
        inviter_name=inviter_name,
        email=invitee.email,
        role=invitee.role,
    )


async def accept_by_token(
    session: AsyncSession, token: str, display_name: str, now: datetime
) -> Account:
    """The token was mailed to the invited address, so it proves ownership of that address."""
    _, invitee = await load_acceptable_invitation(session, match_token(token), now)
    account = await get_or_create_account(session, invitee.email, now)
    await join_organisation(session, account.id, match_token(token), display_name, now)
    return account


async def accept_by_id(
    session: AsyncSession, account_id: UUID, invitation_id: UUID, display_name: str, now: datetime
) -> None:
    await join_organisation(session, account_id, Invitation.id == invitation_id, display_name, now)


async def join_organisation(
    session: AsyncSession,
    account_id: UUID,
    condition: ColumnElement[bool],
    display_name: str,
    now: datetime,
) -> None:
    account = await lock_account(session, account_id)
    is_own_invitation = condition & (User.email == account.email)
    invitation, _ = await load_acceptable_invitation(session, is_own_invitation, now)
    await lock_organisation(session, invitation.org_id)
    # It may have been revoked or replaced while this transaction waited for the lock.
    invitation, member = await load_acceptable_invitation(session, is_own_invitation, now)

    invitation.accepted_at = now
    member.auth_id = account.id
    member.display_name = display_name
    member.status = MemberStatus.ACTIVE
    event = build_activity_event(member, ActivityType.MEMBER_JOINED, member.id, now)
    await publish_change(session, member.org_id, Resource.MEMBERS, event=event)
