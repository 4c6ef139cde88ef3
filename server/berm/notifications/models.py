from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from berm.database import Base, OptionalUserKey
from berm.reports.models import ReportKey


class NotificationType(StrEnum):
    ASSIGNMENT = "assignment"
    COMMENT = "comment"
    WORK_RETURNED = "work_returned"
    URGENT_REPORT = "urgent_report"


class InboxItem(Base):
    __tablename__ = "inbox_items"
    __table_args__ = (
        Index(None, "recipient_id", "id"),
        Index("ix_inbox_items_unread", "recipient_id", postgresql_where=text("read_at IS NULL")),
    )

    # Ascending, so it also serves as the pagination cursor.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    actor_id: Mapped[OptionalUserKey]
    report_id: Mapped[ReportKey]
    type: Mapped[NotificationType]
    # The start of the comment, or of the note on returned work.
    excerpt: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
    read_at: Mapped[datetime | None]
