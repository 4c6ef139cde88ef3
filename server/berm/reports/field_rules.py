"""Field rules that the request schemas cannot check, shared by creation and editing."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.permissions import Permission, has_permission
from berm.access.scoping import RecordNotFoundError, get_scoped
from berm.errors import InvalidFieldError
from berm.members.models import MemberStatus, User
from berm.organisations.calendar import get_local_date
from berm.projects.models import Project
from berm.reports.documents import ReportField, WriteNotice

ASSIGNEE_UNAVAILABLE = WriteNotice(code="assignee_unavailable", field=ReportField.ASSIGNEE_ID)


def check_location(lat: float | None, lng: float | None) -> None:
    if lat is None or lng is None:
        raise InvalidFieldError("lat" if lat is None else "lng", "lat and lng change together")
    if lat == 0 and lng == 0:
        raise InvalidFieldError("lat", "the position 0,0 indicates a missing GPS fix")


def check_due_date(due_date: date | None, created_at: datetime, time_zone: str) -> None:
    creation_date = get_local_date(created_at, time_zone)
    if due_date is not None and due_date < creation_date:
        raise InvalidFieldError("dueDate", f"must not precede the creation date {creation_date}")


async def check_project(session: AsyncSession, org_id: UUID, project_id: UUID | None) -> None:
    """A closed project passes: it may have closed while the write was queued."""
    if project_id is not None:
        await get_scoped(session, Project, project_id, org_id)


async def is_assignee_unavailable(
    session: AsyncSession, org_id: UUID, assignee_id: UUID | None
) -> bool:
    """True for a member who was deleted, disabled or made a viewer while the write was queued."""
    if assignee_id is None:
        return False
    assignee = await session.get(User, assignee_id)
    if assignee is None:
        return True
    if assignee.org_id != org_id:
        raise RecordNotFoundError(User, assignee_id)
    is_active = assignee.status == MemberStatus.ACTIVE
    return not (is_active and has_permission(assignee.role, Permission.CONTRIBUTE))
