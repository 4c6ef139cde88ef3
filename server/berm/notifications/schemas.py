from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from berm.notifications.models import NotificationType
from berm.schemas import RequestModel, ResponseModel

InboxItemId = Annotated[int, Field(ge=1, lt=2**53)]


class InboxItemResponse(ResponseModel):
    id: int
    type: NotificationType
    actor_id: UUID | None
    report_id: UUID
    report_number: int
    report_title: str
    excerpt: str | None
    created_at: datetime
    read_at: datetime | None


class InboxPageResponse(ResponseModel):
    items: list[InboxItemResponse]
    has_more: bool


class UnreadCountResponse(ResponseModel):
    unread_count: int


class MarkReadRequest(RequestModel):
    """Each field narrows the selection. `throughId` spares items that arrived after a page."""

    report_id: UUID | None = None
    through_id: InboxItemId | None = None
