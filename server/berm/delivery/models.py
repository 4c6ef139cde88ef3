"""Messages that wait for delivery. A row is deleted, body included, when delivered or expired."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from berm.database import Base, PrimaryKey


class OutgoingMessage(Base):
    __abstract__ = True

    id: Mapped[PrimaryKey]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class OutgoingEmail(OutgoingMessage):
    __tablename__ = "outgoing_emails"

    recipient: Mapped[str] = mapped_column(index=True)
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]


class OutgoingPush(OutgoingMessage):
    """Tokens are looked up at delivery, so a phone that has signed out since receives nothing."""

    __tablename__ = "outgoing_pushes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    title: Mapped[str]
    body: Mapped[str]
    # NULL when the push is about several reports; it then opens the inbox.
    report_id: Mapped[UUID | None]
    held_until: Mapped[datetime | None]
    # Undelivered pushes with the same user and key can be merged; see `lock_mergeable_push`.
    merge_key: Mapped[str | None]
    merged_count: Mapped[int] = mapped_column(default=1)
