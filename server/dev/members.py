"""Inserts organisations and members directly, for the seed and for end-to-end tests."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.permissions import Role
from berm.accounts.models import Account
from berm.members.models import MemberStatus, User
from berm.organisations.models import Organisation


async def insert_organisation(session: AsyncSession, name: str, now: datetime) -> Organisation:
    organisation = Organisation(
        name=name,
        country="NL",
        time_zone="Europe/Amsterdam",
        map_center_lat=52.078,
        map_center_lng=5.15,
        created_at=now,
    )
    session.add(organisation)
    await session.flush()
    return organisation


async def insert_member(
    session: AsyncSession, organisation: Organisation, email: str, display_name: str, role: Role
) -> User:
    account = Account(email=email, created_at=organisation.created_at)
    session.add(account)
    await session.flush()
    user = User(
        auth_id=account.id,
        org_id=organisation.id,
        email=email,
        display_name=display_name,
        role=role,
        status=MemberStatus.ACTIVE,
        created_at=organisation.created_at,
    )
    session.add(user)
    await session.flush()
    return user
