from typing import Annotated

from fastapi import APIRouter, Query

from berm.access.dependencies import CurrentUser
from berm.access.scoping import get_scoped
from berm.context import Now, Session
from berm.notifications import inbox
from berm.notifications.schemas import (
    InboxItemId,
    InboxPageResponse,
    MarkReadRequest,
    UnreadCountResponse,
)
from berm.reports.models import Report

router = APIRouter(prefix="/inbox", tags=["inbox"])


@router.get("")
async def list_inbox_items(
    session: Session,
    user: CurrentUser,
    before_id: Annotated[InboxItemId | None, Query(alias="beforeId")] = None,
) -> InboxPageResponse:
    """Newest first."""
    return await inbox.load_page(session, user, before_id)


@router.get("/unread-count")
async def get_unread_count(session: Session, user: CurrentUser) -> UnreadCountResponse:
    return UnreadCountResponse(unread_count=await inbox.count_unread(session, user))


@router.post("/read")
async def mark_inbox_items_read(
    session: Session, user: CurrentUser, now: Now, body: MarkReadRequest
) -> UnreadCountResponse:
    if body.report_id is not None:
        await get_scoped(session, Report, body.report_id, user.org_id)
    await inbox.mark_read(session, user, body, now)
    return UnreadCountResponse(unread_count=await inbox.count_unread(session, user))
