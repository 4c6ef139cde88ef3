"""Generates an organisation of any size with bulk SQL, for benchmarks."""

from dataclasses import asdict
from datetime import datetime
from pathlib import Path
from uuid import uuid4

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from berm.access.permissions import CONTRIBUTOR_ROLES
from berm.members.models import User
from berm.photos.files import store_photo_files
from berm.reports.enums import Category, PhotoStage, Priority, ReportStatus
from dev.members import insert_member, insert_organisation
from dev.seed.content import WORK_TYPES
from dev.seed.scenes import render_photo

PROJECT_COUNT = 40
MEMBER_COUNT = 60
STATEMENTS = Path(__file__).with_suffix(".sql").read_text().split(";\n")


async def insert_members(session: AsyncSession, report_count: int, now: datetime) -> list[User]:
    organisation = await insert_organisation(session, "Large Infra", now)
    organisation.last_report_number = organisation.last_report_version = report_count
    members = []
    for index in range(MEMBER_COUNT):
        role = CONTRIBUTOR_ROLES[min(index, len(CONTRIBUTOR_ROLES) - 1)]
        email = f"member-{index}@{organisation.id}.example.com"
        members.append(await insert_member(session, organisation, email, f"Member {index}", role))
    return members


async def seed_large_organisation(
    engine: AsyncEngine, media_directory: Path, now: datetime, report_count: int, has_children: bool
) -> list[User]:
    """Return the members: one of each contributing role, the admin first, then field workers.

    With `has_children`, each report has a comment, its history and a photo row. The photo rows
    share one pair of files.
    """
    async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
        members = await insert_members(session, report_count, now)
        org_id = members[0].org_id
        photo = render_photo(WORK_TYPES[0].scene, PhotoStage.BEFORE, 0)
        parameters = {
            "org_id": org_id,
            "now": now,
            "report_count": report_count,
            "has_children": has_children,
            "project_ids": [uuid4() for _ in range(PROJECT_COUNT)],
            "user_ids": [member.id for member in members],
            "statuses": [status.value for status in ReportStatus],
            "categories": [category.value for category in Category],
            "priorities": [priority.value for priority in Priority],
            **asdict(store_photo_files(media_directory, org_id, photo)),
        }
        for statement in STATEMENTS:
            await session.execute(text(statement), parameters)

    # Autovacuum has long processed the tables of an organisation that grew over years.
    async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        await connection.execute(text("VACUUM ANALYZE"))
    return members
