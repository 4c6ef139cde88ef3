"""What an admin does with invitations: send, resend and revoke."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.scoping import get_scoped
from berm.accounts.models import Account
from berm.delivery.service import queue_email
from berm.errors import ApiError, ErrorCode
from berm.invitations.models import Invitation
from berm.invitations.rendering import render_invitation_email
from berm.invitations.schemas import (
    CreateInvitationRequest,
    InvitationPreviewResponse,
    InvitationResponse,
)
from berm.invitations.tokens import generate_token, hash_token
from berm.limits import INVITATION_LIFETIME_DAYS
from berm.live.publishing import Resource, publish_change
from berm.members.models import MemberStatus, User
from berm.members.service import check_not_active_member
from berm.organisations.locking import lock_organisation
from berm.organisations.models import Organisation
from berm.rate_limits.service import RateLimit, consume_rate_limit
from berm.settings import Settings

ORGANISATION_LIMIT = RateLimit("invitations_per_organisation", 200, timedelta(days=1))
ADDRESS_LIMIT = RateLimit("invitations_per_address", 5, timedelta(hours=1))


def build_response(invitation: Invitation, invitee: User) -> InvitationResponse:
    return InvitationResponse(
        id=invitation.id,
        user_id=invitee.id,
        email=invitee.email,
        role=invitee.role,
        invited_by=invitation.invited_by,
        expires_at=invitation.expires_at,
    )


async def list_unaccepted(session: AsyncSession, org_id: UUID) -> list[InvitationResponse]:
    rows = await session.execute(
        select(Invitation, User)
        .join(User, User.id == Invitation.user_id)
        .where(Invitation.org_id == org_id, Invitation.accepted_at.is_(None))
        .order_by(User.email)
    )
    return [build_response(invitation, invitee) for invitation, invitee in rows]


async def invite_address(
    session: AsyncSession,
    settings: Settings,
    admin: User,
    request: CreateInvitationRequest,
    now: datetime,
) -> InvitationResponse:
    organisation = await lock_organisation(session, admin.org_id)
    invitee = await session.scalar(
        select(User).where(User.org_id == admin.org_id, User.email == request.email)
    )
    if invitee is None:
        invitee = User(
            org_id=admin.org_id,
            email=request.email,
            display_name=request.email,
            status=MemberStatus.INVITED,
            created_at=now,
        )
        session.add(invitee)
    elif invitee.status == MemberStatus.DISABLED:
        raise ApiError(ErrorCode.MEMBER_DISABLED, "The address belongs to a disabled member")
    invitee.role = request.role
    return await issue_link(session, settings, organisation, admin, invitee, now)


async def resend_invitation(
    session: AsyncSession, settings: Settings, admin: User, invitation_id: UUID, now: datetime
) -> InvitationResponse:
    organisation = await lock_organisation(session, admin.org_id)
    invitee = await get_invitee(session, admin.org_id, invitation_id)
    return await issue_link(session, settings, organisation, admin, invitee, now)


async def revoke_invitation(session: AsyncSession, org_id: UUID, invitation_id: UUID) -> None:
    await lock_organisation(session, org_id)
    # The invitation is deleted by cascade.
    await session.delete(await get_invitee(session, org_id, invitation_id))
    await publish_change(session, org_id, Resource.MEMBERS)


async def get_invitee(session: AsyncSession, org_id: UUID, invitation_id: UUID) -> User:
    invitation = await get_scoped(session, Invitation, invitation_id, org_id)
    if invitation.accepted_at is not None:
        raise ApiError(ErrorCode.INVITATION_USED, "The invitation was already accepted")
    return await session.get_one(User, invitation.user_id)


async def issue_link(
    session: AsyncSession,
    settings: Settings,
    organisation: Organisation,
    admin: User,
    invitee: User,
    now: datetime,
) -> InvitationResponse:
    """Replace the link of `invitee`, and queue the e-mail that carries the new one."""
    await check_not_active_member(session, invitee.email)
    await consume_rate_limit(session, ORGANISATION_LIMIT, str(organisation.id), now)
    await consume_rate_limit(session, ADDRESS_LIMIT, f"{organisation.id}:{invitee.email}", now)

    token = generate_token()
    invitation = await session.scalar(select(Invitation).where(Invitation.user_id == invitee.id))
    if invitation is None:
        invitation = Invitation(id=uuid4(), org_id=organisation.id, user_id=invitee.id)
        session.add(invitation)
    invitation.token_hash = hash_token(token)
    invitation.invited_by = admin.id
    invitation.expires_at = now + timedelta(days=INVITATION_LIFETIME_DAYS)

    invitee_account = await session.scalar(select(Account).where(Account.email == invitee.email))
    language = (invitee_account or await session.get_one(Account, admin.auth_id)).language
    preview = InvitationPreviewResponse(
        organisation_name=organisation.name,
        inviter_name=admin.display_name,
        email=invitee.email,
        role=invitee.role,
    )
    link = f"{str(settings.public_url).rstrip('/')}/invitations/{token}"
    content = render_invitation_email(preview, link, language)
    queue_email(session, invitee.email, content, now, invitation.expires_at)
    await publish_change(session, organisation.id, Resource.MEMBERS)
    return build_response(invitation, invitee)
