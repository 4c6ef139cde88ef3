from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.errors import ApiError, ErrorCode
from berm.limits import POSITION_MAX_AGE_HOURS
from berm.live.publishing import Resource, publish_change
from berm.members.models import MemberStatus, User
from berm.organisations.locking import lock_organisation
from berm.organisations.models import Organisation
from berm.positions.models import MemberPosition
from berm.positions.schemas import PositionRequest


async def list_visible_positions(
    session: AsyncSession, org_id: UUID, now: datetime
) -> Sequence[MemberPosition]:
    positions = await session.scalars(
        select(MemberPosition)
        .join(User, User.id == MemberPosition.user_id)
        .join(Organisation, Organisation.id == MemberPosition.org_id)
        .where(
            MemberPosition.org_id == org_id,
            MemberPosition.at >= now - timedelta(hours=POSITION_MAX_AGE_HOURS),
            Organisation.location_sharing,
            User.share_location,
            User.status == MemberStatus.ACTIVE,
        )
        .order_by(MemberPosition.at.desc())
    )
    return positions.all()


async def store_position(
    session: AsyncSession, user: User, position: PositionRequest, now: datetime
) -> None:
    # Both locks order this write against a request that turns a switch off and deletes the row.
    organisation = await lock_organisation(session, user.org_id)
    await session.get_one(User, user.id, with_for_update={"read": True}, populate_existing=True)
    is_sharing = user.share_location and user.status == MemberStatus.ACTIVE
    if not (organisation.location_sharing and is_sharing):
        raise ApiError(
            ErrorCode.LOCATION_SHARING_DISABLED,
            "Both Organisation.locationSharing and User.shareLocation must be true",
        )
    await session.merge(
        MemberPosition(
            user_id=user.id, org_id=user.org_id, lat=position.lat, lng=position.lng, at=now
        )
    )
    await publish_change(session, user.org_id, Resource.POSITIONS)


async def delete_member_position(session: AsyncSession, user: User) -> None:
    await session.execute(delete(MemberPosition).where(MemberPosition.user_id == user.id))
    await publish_change(session, user.org_id, Resource.POSITIONS)


async def delete_organisation_positions(session: AsyncSession, org_id: UUID) -> None:
    await session.execute(delete(MemberPosition).where(MemberPosition.org_id == org_id))
    await publish_change(session, org_id, Resource.POSITIONS)
