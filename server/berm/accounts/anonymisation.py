"""Removes a member's id from their reports, and puts those reports on the change feed."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, func, literal, select, union_all, update
from sqlalchemy.ext.asyncio import AsyncSession

from berm.members.models import MemberStatus, User
from berm.organisations.locking import allocate_report_versions, lock_organisation
from berm.reports.models import Comment, Photo, Report, StatusChange

# Bounds the time for which other members' writes wait for the organisation lock.
BATCH_SIZE = 1000
AUTHOR_COLUMNS = (
    (Comment, Comment.author_id),
    (StatusChange, StatusChange.by_user_id),
    (Photo, Photo.uploaded_by),
)


async def find_next_batch(session: AsyncSession, user: User) -> Sequence[UUID]:
    """Return the id of a report once for each row that names `user`."""
    is_named = (Report.created_by == user.id) | (Report.assignee_id == user.id)
    report_ids = await session.scalars(
        union_all(
            select(Report.id).where(Report.org_id == user.org_id, is_named),
            *(select(model.report_id).where(author == user.id) for model, author in AUTHOR_COLUMNS),
        ).limit(BATCH_SIZE)
    )
    return report_ids.all()


async def anonymise_batch(session: AsyncSession, user: User, report_ids: Sequence[UUID]) -> None:
    organisation = await lock_organisation(session, user.org_id)
    versions = allocate_report_versions(organisation, len(report_ids))
    batch = (
        func.unnest(literal(report_ids, ARRAY(Uuid)))
        .table_valued("id", with_ordinality="position")
        .render_derived()
    )
    await session.execute(
        update(Report)
        .where(Report.id == batch.c.id)
        .values(
            version=batch.c.position - 1 + versions.start,
            created_by=func.nullif(Report.created_by, user.id),
            assignee_id=func.nullif(Report.assignee_id, user.id),
        )
        .execution_options(synchronize_session=False)
    )
    # The foreign keys would clear these only after a phone may have pulled the new version.
    for model, author in AUTHOR_COLUMNS:
        await session.execute(
            update(model)
            .where(model.report_id == batch.c.id, author == user.id)
            .values({author: None})
            .execution_options(synchronize_session=False)
        )


async def anonymise_reports(session: AsyncSession, user: User) -> None:
    """Commit after each batch if there are several. A repeated call resumes the work."""
    is_large = False
    while report_ids := await find_next_batch(session, user):
        await anonymise_batch(session, user, list(set(report_ids)))
        is_large = is_large or len(report_ids) == BATCH_SIZE
        if is_large:
            # While the lock is released, `user` must not write, be assigned or count as an admin.
            user.status = MemberStatus.DISABLED
            await session.commit()
