from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from berm.access.permissions import Role
from berm.database import Base, OrganisationKey, PrimaryKey


class MemberStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    DISABLED = "disabled"


class User(Base):
    """A membership of one organisation. `auth_id` is NULL until the invitation is accepted."""

    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("org_id", "email"),
        Index(
            "uq_users_active_auth_id",
            "auth_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
    )

    id: Mapped[PrimaryKey]
    auth_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    org_id: Mapped[OrganisationKey]
    email: Mapped[str]
    display_name: Mapped[str]
    role: Mapped[Role]
    status: Mapped[MemberStatus]
    share_location: Mapped[bool] = mapped_column(default=False)
    notify_on_assignment: Mapped[bool] = mapped_column(default=True)
    notify_on_comment: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]
