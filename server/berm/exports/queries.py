"""Selects the reports of an export. The count and every format share `build_conditions`."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, ScalarSelect, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from berm.access.scoping import get_scoped
from berm.errors import ApiError, ErrorCode, InvalidFieldError
from berm.exports.labels import FORMER_MEMBER
from berm.exports.schemas import DateBasis, ExportFilters, ExportFormat, ExportQuery
from berm.limits import EXPORT_MAX_REPORTS
from berm.members.models import User
from berm.organisations.calendar import get_day_end, get_day_start
from berm.organisations.models import Organisation
from berm.projects.models import Project
from berm.reports.enums import PhotoStage
from berm.reports.models import Photo, Report

Assignee = aliased(User)
Creator = aliased(User)


async def build_conditions(
    session: AsyncSession, organisation: Organisation, filters: ExportFilters
) -> list[ColumnElement[bool]]:
    if filters.start_date and filters.end_date and filters.end_date < filters.start_date:
        raise InvalidFieldError("endDate", "must not precede startDate")

    timestamp = (
        Report.created_at if filters.date_basis is DateBasis.CREATED else Report.completed_at
    )
    conditions = [Report.org_id == organisation.id, timestamp.is_not(None)]
    if filters.start_date:
        conditions.append(timestamp >= get_day_start(filters.start_date, organisation.time_zone))
    if filters.end_date:
        conditions.append(timestamp < get_day_end(filters.end_date, organisation.time_zone))
    if filters.project_id:
        project = await get_scoped(session, Project, filters.project_id, organisation.id)
        conditions.append(Report.project_id == project.id)
    if filters.status:
        conditions.append(Report.status.in_(filters.status))
    return conditions


async def count_reports(session: AsyncSession, conditions: list[ColumnElement[bool]]) -> int:
    return (
        await session.scalars(select(func.count()).select_from(Report).where(*conditions))
    ).one()


def select_photo_id(stage: PhotoStage, order: ColumnElement[Any]) -> ScalarSelect[UUID]:
    photos = select(Photo.id).where(Photo.report_id == Report.id, Photo.stage == stage)
    return photos.order_by(order, Photo.id).limit(1).scalar_subquery()


async def fetch_rows(
    session: AsyncSession, organisation: Organisation, query: ExportQuery
) -> Sequence[RowMapping]:
    """Return rows keyed by the fields of `ExportedReport`; only JSON has the photo ids."""
    conditions = await build_conditions(session, organisation, query)
    report_count = await count_reports(session, conditions)
    if report_count > EXPORT_MAX_REPORTS:
        raise ApiError(
            ErrorCode.EXPORT_TOO_LARGE,
            f"The filters match {report_count} reports; the limit is {EXPORT_MAX_REPORTS}",
            {"reportCount": report_count},
        )

    former_member = FORMER_MEMBER.translate(query.language)
    statement = (
        select(Report.number, Report.reference, Report.title, Report.description)
        .add_columns(Report.category, Report.priority, Report.status)
        .add_columns(Report.lat, Report.lng, Report.accuracy_m)
        .add_columns(Report.due_date, Report.created_at, Report.completed_at)
        .add_columns(
            Project.code.label("project_code"),
            Project.name.label("project_name"),
            Assignee.display_name.label("assignee_name"),
            func.coalesce(Creator.display_name, former_member).label("creator_name"),
        )
        .outerjoin(Project, Project.id == Report.project_id)
        .outerjoin(Assignee, Assignee.id == Report.assignee_id)
        .outerjoin(Creator, Creator.id == Report.created_by)
        .where(*conditions)
        .order_by(Report.number)
    )
    if query.format is ExportFormat.JSON:
        statement = statement.add_columns(
            select_photo_id(PhotoStage.BEFORE, Photo.taken_at.asc()).label("first_photo_id"),
            select_photo_id(PhotoStage.AFTER, Photo.taken_at.desc()).label("after_photo_id"),
        )
    return (await session.execute(statement)).mappings().all()
