"""Role and status changes."""

from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.permissions import Role
from berm.access.scoping import get_scoped
from berm.accounts.models import Account, SignIn
from berm.errors import ApiError, ErrorCode, InvalidFieldError
from berm.live.publishing import Resource, publish_change
from berm.members.models import MemberStatus, User
from berm.members.schemas import UpdateMemberRequest
from berm.organisations.locking import lock_organisation
from berm.positions.service import delete_member_position


async def check_not_active_member(session: AsyncSession, email: str) -> None:
    """An address is an active member of at most one organisation."""
    is_active_member = exists().where(
        Account.email == email, User.auth_id == Account.id, User.status == MemberStatus.ACTIVE
    )
    if await session.scalar(select(is_active_member)):
        raise ApiError(ErrorCode.ALREADY_MEMBER, "The address is already an active member")


async def check_admin_remains(session: AsyncSession, org_id: UUID) -> None:
    has_active_admin = exists().where(
        User.org_id == org_id, User.role == Role.ADMIN, User.status == MemberStatus.ACTIVE
    )
    if not await session.scalar(select(has_active_admin)):
        raise ApiError(ErrorCode.LAST_ADMIN, "The organisation must keep one active admin")


async def lock_member(session: AsyncSession, org_id: UUID, member_id: UUID) -> User:
    """Lock the member's account, then the organisation, and load the member's current row."""
    await session.execute(
        select(Account.id)
        .join(User, User.auth_id == Account.id)
        .where(User.id == member_id, User.org_id == org_id)
        .with_for_update(of=Account, key_share=True)
    )
    # The caller's own row was loaded before the locks.
    session.expire_all()
    await lock_organisation(session, org_id)
    return await get_scoped(session, User, member_id, org_id)


async def change_status(session: AsyncSession, member: User, status: MemberStatus) -> None:
    if member.status == MemberStatus.INVITED:
        raise InvalidFieldError("status", "cannot change before the invitation is accepted")
    if status == MemberStatus.ACTIVE:
        await check_not_active_member(session, member.email)
    else:
        await session.execute(delete(SignIn).where(SignIn.account_id == member.auth_id))
        await delete_member_position(session, member)
    member.status = status


async def apply_member_update(
    session: AsyncSession, org_id: UUID, member_id: UUID, request: UpdateMemberRequest
) -> User:
    member = await lock_member(session, org_id, member_id)
    if request.role is not None:
        member.role = request.role
    if request.status is not None and request.status != member.status:
        await change_status(session, member, request.status)
    await check_admin_remains(session, org_id)
    # This message also closes the sockets of a disabled member.
    await publish_change(session, org_id, Resource.MEMBERS)
    return member
