"""Write routes declare no permission: their services check it after the `clientId` lookup."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query, Response

from berm.access.dependencies import CurrentUser
from berm.context import Now, Session
from berm.limits import FEED_PAGE_MAX_REPORTS
from berm.reports import comments, creation, editing, lifecycle, reading
from berm.reports.documents import ReportDocument, ReportFeedPage, ReportWriteResult
from berm.reports.feed_slots import hold_feed_slot
from berm.reports.schemas import (
    AddCommentRequest,
    ChangeStatusRequest,
    CreateReportRequest,
    UpdateReportRequest,
)

MAX_SAFE_INTEGER = 2**53 - 1

router = APIRouter(prefix="/reports", tags=["reports"])

ReportId = Annotated[UUID, Path(alias="id")]


# scope="function" frees the slot before the response is sent to a slow phone.
@router.get("", dependencies=[Depends(hold_feed_slot, scope="function")])
async def list_reports(
    session: Session,
    user: CurrentUser,
    after_version: Annotated[
        int | None, Query(alias="afterVersion", ge=0, le=MAX_SAFE_INTEGER)
    ] = None,
    before_version: Annotated[
        int | None, Query(alias="beforeVersion", ge=0, le=MAX_SAFE_INTEGER)
    ] = None,
    limit: Annotated[int, Query(ge=1, le=FEED_PAGE_MAX_REPORTS)] = 500,
) -> ReportFeedPage:
    """The change feed: ascending by version with `afterVersion`, and descending without it."""
    return await reading.read_feed_page(session, user.org_id, after_version, before_version, limit)


@router.post(
    "",
    status_code=201,
    responses={200: {"model": ReportWriteResult, "description": "`clientId` was created before"}},
)
async def create_report(
    body: CreateReportRequest, response: Response, session: Session, user: CurrentUser, now: Now
) -> ReportWriteResult:
    result, is_created = await creation.create_report(session, user, body, now)
    if not is_created:
        response.status_code = 200
    return result


@router.get("/{id}")
async def get_report(report_id: ReportId, session: Session, user: CurrentUser) -> ReportDocument:
    return await reading.read_document(session, user.org_id, report_id)


@router.patch("/{id}")
async def update_report(
    report_id: ReportId, body: UpdateReportRequest, session: Session, user: CurrentUser, now: Now
) -> ReportWriteResult:
    """The last write wins per field; `notices` lists the edits that were not applied."""
    return await editing.update_report(session, user, report_id, body, now)


@router.post("/{id}/status")
async def change_report_status(
    report_id: ReportId, body: ChangeStatusRequest, session: Session, user: CurrentUser, now: Now
) -> ReportWriteResult:
    """Answers 409 when `from` is no longer the report's status."""
    return await lifecycle.change_status(session, user, report_id, body, now)


@router.post("/{id}/comments")
async def add_comment(
    report_id: ReportId, body: AddCommentRequest, session: Session, user: CurrentUser, now: Now
) -> ReportWriteResult:
    return await comments.add_comment(session, user, report_id, body, now)
