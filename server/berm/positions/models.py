from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from berm.database import Base, OrganisationKey


class MemberPosition(Base):
    """One row per member: no location history is stored."""

    __tablename__ = "member_positions"
    __table_args__ = (Index(None, "org_id"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    org_id: Mapped[OrganisationKey]
    lat: Mapped[float]
    lng: Mapped[float]
    at: Mapped[datetime]
