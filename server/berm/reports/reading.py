"""Reads report documents: one by id, or a page of the change feed."""

from typing import Any
from uuid import UUID

from sqlalchemy import Label, bindparam, func, literal_column, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from berm.errors import ApiError, ErrorCode
from berm.organisations.models import Organisation
from berm.reports.documents import ReportDocument, ReportFeedPage
from berm.reports.models import Comment, Photo, Report, StatusChange


def aggregate_children(
    model: type[Photo | Comment | StatusChange], *order: InstrumentedAttribute[Any]
) -> Label[Any]:
    rows = func.json_agg(aggregate_order_by(literal_column(model.__tablename__), *order))
    return (
        select(func.coalesce(rows, literal_column("'[]'")))
        .where(model.report_id == Report.id)
        .label(model.__tablename__)
    )


# One statement reads one snapshot, so a document's children always match its version.
SELECT_DOCUMENTS = select(
    Report.__table__,
    aggregate_children(Photo, Photo.taken_at, Photo.id),
    aggregate_children(Comment, Comment.created_at, Comment.id),
    aggregate_children(StatusChange, StatusChange.sequence),
).where(Report.org_id == bindparam("org_id"))
SELECT_DOCUMENT = SELECT_DOCUMENTS.where(Report.id == bindparam("report_id"))
SELECT_VERSION_RANGE = SELECT_DOCUMENTS.where(
    Report.version.between(bindparam("first_version"), bindparam("last_version"))
).limit(bindparam("limit"))
SELECT_ASCENDING_PAGE = SELECT_VERSION_RANGE.order_by(Report.version)
SELECT_DESCENDING_PAGE = SELECT_VERSION_RANGE.order_by(Report.version.desc())
SELECT_FEED_STATE = select(
    Organisation.feed_epoch, Organisation.last_report_version, Organisation.last_report_number
).where(Organisation.id == bindparam("org_id"))


async def read_document(session: AsyncSession, org_id: UUID, report_id: UUID) -> ReportDocument:
    result = await session.execute(SELECT_DOCUMENT, {"org_id": org_id, "report_id": report_id})
    row = result.one_or_none()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Report {report_id} does not exist")
    return ReportDocument.model_validate(row._asdict())


async def read_feed_page(
    session: AsyncSession,
    org_id: UUID,
    after_version: int | None,
    before_version: int | None,
    limit: int,
) -> ReportFeedPage:
    organisation = (await session.execute(SELECT_FEED_STATE, {"org_id": org_id})).one()
    # A write that commits after the counter was read belongs to the next pull.
    last_version = organisation.last_report_version
    if before_version is not None:
        last_version = min(last_version, before_version - 1)
    result = await session.execute(
        SELECT_DESCENDING_PAGE if after_version is None else SELECT_ASCENDING_PAGE,
        {
            "org_id": org_id,
            "first_version": (after_version or 0) + 1,
            "last_version": last_version,
            "limit": limit + 1,
        },
    )
    column_names = list(result.keys())
    rows = result.all()

    is_first_page = after_version is None and before_version is None
    return ReportFeedPage(
        items=[
            ReportDocument.model_validate(dict(zip(column_names, row, strict=True)))
            for row in rows[:limit]
        ],
        has_more=len(rows) > limit,
        feed_epoch=organisation.feed_epoch,
        latest_version=organisation.last_report_version,
        # Numbers are consecutive and reports are never deleted, so no COUNT is needed.
        total_count=organisation.last_report_number if is_first_page else None,
    )
