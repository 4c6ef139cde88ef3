"""Deletes an account with all its memberships."""

from uuid import UUID

from sqlalchemy import delete, func, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.permissions import Role
from berm.accounts.sign_ins import lock_account
from berm.errors import ApiError, ErrorCode
from berm.live.publishing import Resource, publish_change
from berm.members.models import MemberStatus, User
from berm.organisations.locking import allocate_report_versions, lock_organisation
from berm.organisations.models import Organisation
from berm.reports.models import Comment, Photo, Report, StatusChange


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


async def bump_referencing_reports(
    session: AsyncSession, locked_organisation: Organisation, user_id: UUID
) -> None:
    """Put each report that names `user_id` on the change feed, so replicas drop the id too."""
    report_ids = union(
        select(Report.id).where(
            Report.org_id == locked_organisation.id,
            (Report.created_by == user_id) | (Report.assignee_id == user_id),
        ),
        select(Comment.report_id).where(Comment.author_id == user_id),
        select(StatusChange.report_id).where(StatusChange.by_user_id == user_id),
        select(Photo.report_id).where(Photo.uploaded_by == user_id),
    ).subquery()
    report_count = (await session.scalars(select(func.count()).select_from(report_ids))).one()
    versions = allocate_report_versions(locked_organisation, report_count)
    numbered = select(report_ids.c.id, (func.row_number().over() - 1).label("index")).subquery()
    await session.execute(
        update(Report)
        .where(Report.id == numbered.c.id)
        .values(
            version=numbered.c["index"] + versions.start,
            # The foreign keys would clear these too, by rewriting every row a second time.
            created_by=func.nullif(Report.created_by, user_id),
            assignee_id=func.nullif(Report.assignee_id, user_id),
        )
        .execution_options(synchronize_session=False)
    )


async def delete_account(
    session: AsyncSession, account_id: UUID, may_delete_organisation: bool
) -> UUID | None:
    """Return the id of the organisation that was deleted with its sole member, if any."""
    account = await lock_account(session, account_id)
    deleted_org_id = None
    users = await session.scalars(
        select(User).where(User.auth_id == account_id).order_by(User.org_id)
    )
    for user in users.all():
        organisation = await lock_organisation(session, user.org_id)
        # Another admin may have changed the role or status while this request waited for the lock.
        await session.refresh(user)
        if not await is_sole_active_member(session, user):
            await bump_referencing_reports(session, organisation, user.id)
        elif may_delete_organisation:
            await session.execute(delete(Report).where(Report.org_id == organisation.id))
            await session.delete(organisation)
            deleted_org_id = organisation.id
        else:
            raise ApiError(
                ErrorCode.ORGANISATION_DELETION_UNCONFIRMED,
                "The sole active member must pass deleteOrganisation=true",
            )
        await publish_change(session, user.org_id, *Resource)
    await session.delete(account)
    return deleted_org_id
