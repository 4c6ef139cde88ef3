"""Reads and updates one member's inbox."""

from datetime import datetime, timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from berm.members.models import User
from berm.notifications.models import InboxItem
from berm.notifications.schemas import InboxItemResponse, InboxPageResponse, MarkReadRequest
from berm.reports.models import Report

PAGE_SIZE = 50
RETENTION_PERIOD = timedelta(days=90)


async def load_page(session: AsyncSession, user: User, before_id: int | None) -> InboxPageResponse:
    query = (
        select(
            InboxItem.__table__,
            Report.number.label("report_number"),
            Report.title.label("report_title"),
        )
        .join(Report, Report.id == InboxItem.report_id)
        .where(InboxItem.recipient_id == user.id)
        .order_by(InboxItem.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if before_id is not None:
        query = query.where(InboxItem.id < before_id)
    rows = (await session.execute(query)).all()
    return InboxPageResponse(
        items=[InboxItemResponse.model_validate(row) for row in rows[:PAGE_SIZE]],
        has_more=len(rows) > PAGE_SIZE,
    )


async def count_unread(session: AsyncSession, user: User) -> int:
    result = await session.execute(
        select(func.count()).where(InboxItem.recipient_id == user.id, InboxItem.read_at.is_(None))
    )
    return result.scalar_one()


async def mark_read(
    session: AsyncSession, user: User, selection: MarkReadRequest, now: datetime
) -> None:
    statement = update(InboxItem).where(
        InboxItem.recipient_id == user.id, InboxItem.read_at.is_(None)
    )
    if selection.report_id is not None:
        statement = statement.where(InboxItem.report_id == selection.report_id)
    if selection.through_id is not None:
        statement = statement.where(InboxItem.id <= selection.through_id)
    await session.execute(statement.values(read_at=now))


async def delete_old_inbox_items(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(InboxItem).where(InboxItem.created_at <= now - RETENTION_PERIOD))
