"""Deletes an account with all its memberships."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.permissions import Role
from berm.accounts.anonymisation import anonymise_reports
from berm.accounts.models import Account
from berm.accounts.sign_ins import lock_account
from berm.errors import ApiError, ErrorCode
from berm.live.publishing import Resource, publish_change
from berm.members.models import MemberStatus, User
from berm.organisations.locking import lock_organisation
from berm.organisations.models import Organisation
from berm.reports.models import Report


async def is_sole_active_member(session: AsyncSession, user: User) -> bool:
    """Raise `last_admin` if `user` is the only admin of other active members."""
    if user.status != MemberStatus.ACTIVE:
        return False
    other_roles = set(
        await session.scalars(
            select(User.role).where(
                User.org_id == user.org_id, User.status == MemberStatus.ACTIVE, User.id != user.id
            )
        )
    )
    if other_roles and user.role == Role.ADMIN and Role.ADMIN not in other_roles:
        raise ApiError(ErrorCode.LAST_ADMIN, "The last active admin cannot leave other members")
    return not other_roles


async def delete_account(
    session: AsyncSession, account_id: UUID, may_delete_organisation: bool
) -> UUID | None:
    """Return the id of the organisation that was deleted with its sole member, if any."""
    await lock_account(session, account_id)
    query = select(User).where(User.auth_id == account_id).order_by(User.org_id)
    users = (await session.scalars(query)).all()
    deleted_org_id = None
    # Every refusal comes first, because `anonymise_reports` may commit.
    for user in users:
        await lock_organisation(session, user.org_id)
        # Another admin may have changed the role or status while this request waited for the lock.
        await session.refresh(user)
        if await is_sole_active_member(session, user):
            deleted_org_id = user.org_id
    if deleted_org_id and not may_delete_organisation:
        raise ApiError(
            ErrorCode.ORGANISATION_DELETION_UNCONFIRMED,
            "The sole active member must pass deleteOrganisation=true",
        )

    if deleted_org_id:
        await session.execute(delete(Report).where(Report.org_id == deleted_org_id))
        await session.execute(delete(Organisation).where(Organisation.id == deleted_org_id))
    for user in users:
        await anonymise_reports(session, user)
    for user in users:
        await publish_change(session, user.org_id, *Resource)
    await session.execute(delete(Account).where(Account.id == account_id))
    return deleted_org_id
