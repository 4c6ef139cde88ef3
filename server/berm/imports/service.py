"""Previews and commits an import. The server keeps nothing between the two."""

from datetime import datetime
from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.scoping import get_scoped
from berm.errors import InvalidFieldError
from berm.imports import staging
from berm.imports.coordinates import Point
from berm.imports.isolation import run_isolated
from berm.imports.planning import Destination, plan_import
from berm.imports.schemas import FileReview, ImportOptions, ImportPreview, ImportResult
from berm.live.publishing import Resource, publish_change
from berm.members.models import User
from berm.organisations.models import Organisation
from berm.projects.models import Project


async def stage_new_rows(
    session: AsyncSession, user: User, content: bytes, options: ImportOptions, now: datetime
) -> FileReview:
    if options.project_id:
        await get_scoped(session, Project, options.project_id, user.org_id)
    organisation = await session.get_one(Organisation, user.org_id)
    map_center = Point(organisation.map_center_lat, organisation.map_center_lng)
    destination = Destination(organisation.id, organisation.time_zone, map_center, now)
    # Returns the connection to the pool while the file is parsed.
    await session.commit()

    plan = await run_isolated(partial(plan_import, content, options, destination))
    await staging.stage_reports(session, plan.reports_json)
    await staging.drop_imported_rows(session, user.org_id)
    await staging.drop_exported_rows(session, user.org_id)
    return plan.review


def count_existing(review: FileReview, new_count: int) -> int:
    return review.row_count - len(review.refused_rows) - new_count


async def build_preview(
    session: AsyncSession, user: User, content: bytes, options: ImportOptions, now: datetime
) -> ImportPreview:
    review = await stage_new_rows(session, user, content, options, now)
    new_count = await staging.count_staged(session)
    return ImportPreview(
        **dict(review), new_count=new_count, existing_count=count_existing(review, new_count)
    )


async def commit_import(
    session: AsyncSession, user: User, content: bytes, options: ImportOptions, now: datetime
) -> ImportResult:
    checked_version = (await session.get_one(Organisation, user.org_id)).last_report_version
    review = await stage_new_rows(session, user, content, options, now)
    if review.date_order_question and options.is_day_first is None:
        raise InvalidFieldError("options.isDayFirst", "is required: the dates are ambiguous")
    if review.coordinate_order_question and options.swaps_coordinates is None:
        raise InvalidFieldError("options.swapsCoordinates", "is required: lat and lng look swapped")

    created_count = await staging.insert_staged(
        session, user, options.project_id, checked_version, now
    )
    if created_count:
        await publish_change(session, user.org_id, Resource.REPORTS)
    return ImportResult(
        created_count=created_count,
        existing_count=count_existing(review, created_count),
        refused_count=len(review.refused_rows),
    )
