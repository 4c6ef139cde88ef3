from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from berm.database import Base, OptionalUserKey, OrganisationKey, PrimaryKey


class Invitation(Base):
    """The link of an invited `User`, which holds the e-mail address and the role.

    An accepted row is kept, so that its link can report that it was used.
    """

    __tablename__ = "invitations"

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganisationKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    invited_by: Mapped[OptionalUserKey]
    expires_at: Mapped[datetime]
    accepted_at: Mapped[datetime | None]
