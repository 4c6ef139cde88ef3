from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.permissions import Role
from berm.accounts.sign_ins import lock_account
from berm.errors import ApiError, ErrorCode
from berm.members.models import MemberStatus, User
from berm.organisations.geography import find_default_location
from berm.organisations.models import Organisation
from berm.organisations.schemas import CreateOrganisationRequest


async def create_organisation_with_admin(
    session: AsyncSession, account_id: UUID, request: CreateOrganisationRequest, now: datetime
) -> Organisation:
    account = await lock_account(session, account_id)
    is_member = exists().where(User.auth_id == account.id, User.status == MemberStatus.ACTIVE)
    if await session.scalar(select(is_member)):
        raise ApiError(ErrorCode.ALREADY_MEMBER, "The account is already an active member")
    location = find_default_location(request.country, request.time_zone)
    organisation = Organisation(
        name=request.name,
        country=request.country,
        time_zone=request.time_zone or location.time_zone,
        map_center_lat=location.lat,
        map_center_lng=location.lng,
        created_at=now,
    )
    session.add(organisation)
    await session.flush()
    session.add(
        User(
            auth_id=account.id,
            org_id=organisation.id,
            email=account.email,
            display_name=request.display_name,
            role=Role.ADMIN,
            status=MemberStatus.ACTIVE,
            created_at=now,
        )
    )
    return organisation
