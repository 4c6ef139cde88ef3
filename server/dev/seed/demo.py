"""Seeds the demo organisation, dated relative to today."""

import secrets
from datetime import datetime, timedelta
from pathlib import Path
from random import Random

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.permissions import Role
from berm.accounts.models import Account
from berm.activity.models import ActivityType
from berm.activity.service import build_activity_event
from berm.invitations.models import Invitation
from berm.limits import INVITATION_LIFETIME_DAYS
from berm.members.models import MemberStatus, User
from berm.organisations.models import Organisation
from berm.positions.models import MemberPosition
from berm.projects.models import Project, ProjectMember
from dev.members import insert_member, insert_organisation
from dev.seed.content import MEMBERS, ORGANISATION_NAME, PROJECTS, WORK_TYPES, DemoProject
from dev.seed.photos import PhotoSeeder
from dev.seed.reports import ReportSeeder

RANDOM_SEED = 7
ORGANISATION_AGE = timedelta(days=210)
EARLIER_REPORT_COUNT = 1136


def get_demo_email(local_part: str) -> str:
    return f"{local_part}@example.com"


def format_test_logins() -> str:
    lines = [f"  {get_demo_email(role):<24}{MEMBERS[role][0]}" for role in Role]
    return "\n".join([f"Test logins of {ORGANISATION_NAME}:", *lines])


async def seed_demo_once(session: AsyncSession, media_directory: Path, now: datetime) -> None:
    # Parallel tests may ask for the demo at once; the lock is released at commit.
    await session.execute(select(func.set_config("lock_timeout", "0", True)))
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(ORGANISATION_NAME))))
    emails = [get_demo_email(local_part) for local_part in MEMBERS]
    if await session.scalar(select(func.count()).where(Account.email.in_(emails))):
        return

    random = Random(RANDOM_SEED)
    organisation = await insert_organisation(session, ORGANISATION_NAME, now - ORGANISATION_AGE)
    organisation.location_sharing = True
    organisation.last_report_number = EARLIER_REPORT_COUNT
    members = [
        await insert_member(session, organisation, email, display_name, role)
        for email, (display_name, role) in zip(emails, MEMBERS.values(), strict=True)
    ]
    projects = [await insert_project(session, demo, members, random, now) for demo in PROJECTS]
    add_positions(session, organisation, members, random, now)
    await insert_invitation(session, members[0], now)
    photos = PhotoSeeder(session, media_directory)
    await ReportSeeder(
        session, organisation, members, projects, photos, random, now
    ).insert_reports()


async def insert_project(
    session: AsyncSession, demo: DemoProject, members: list[User], random: Random, now: datetime
) -> Project:
    manager = next(member for member in members if member.role is Role.MANAGER)
    started_at = now - timedelta(days=demo.start_days_ago)
    project = Project(
        org_id=manager.org_id,
        code=demo.code,
        name=demo.name,
        category=demo.category,
        start_date=started_at.date(),
        end_date=started_at.date() + timedelta(days=demo.duration_days),
        status=demo.status,
        created_by=manager.id,
    )
    session.add(project)
    await session.flush()
    crew = [member for member in members if member.role not in (Role.ADMIN, Role.VIEWER)]
    for member in random.sample(crew, random.randint(2, 6)):
        session.add(ProjectMember(project_id=project.id, user_id=member.id, added_at=started_at))
    session.add(build_activity_event(manager, ActivityType.PROJECT_CREATED, project.id, started_at))
    return project


def add_positions(
    session: AsyncSession,
    organisation: Organisation,
    members: list[User],
    random: Random,
    now: datetime,
) -> None:
    field_workers = [member for member in members if member.role is Role.FIELD]
    for member, work in zip(field_workers, WORK_TYPES, strict=False):
        member.share_location = True
        session.add(
            MemberPosition(
                user_id=member.id,
                org_id=organisation.id,
                lat=random.gauss(work.centre[0], 0.004),
                lng=random.gauss(work.centre[1], 0.008),
                at=now - timedelta(minutes=random.randint(1, 40)),
            )
        )


async def insert_invitation(session: AsyncSession, admin: User, now: datetime) -> None:
    email = get_demo_email("femke")
    invitee = User(
        org_id=admin.org_id,
        email=email,
        display_name=email,
        role=Role.FIELD,
        status=MemberStatus.INVITED,
        created_at=now,
    )
    session.add(invitee)
    await session.flush()
    session.add(
        Invitation(
            org_id=admin.org_id,
            user_id=invitee.id,
            # No link matches this hash; Resend prints one that works.
            token_hash=secrets.token_hex(32),
            invited_by=admin.id,
            expires_at=now + timedelta(days=INVITATION_LIFETIME_DAYS),
        )
    )
