from datetime import date, datetime
from uuid import UUID

from berm.activity.schemas import ActivityEventResponse
from berm.reports.enums import Category, ReportStatus
from berm.schemas import ResponseModel


class DashboardCounters(ResponseModel):
    open_count: int
    in_progress_count: int
    overdue_count: int
    completed_this_week_count: int


class DashboardBacklog(ResponseModel):
    """The work that waits for a decision, from which the app picks the user's next task."""

    new_count: int
    urgent_new_count: int
    oldest_new_created_at: datetime | None
    inspected_count: int
    completed_count: int


class CategoryCount(ResponseModel):
    category: Category
    report_count: int


class DailyCount(ResponseModel):
    day: date
    created_count: int
    completed_count: int


class ProjectProgress(ResponseModel):
    id: UUID
    name: str
    progress: int


class EventReport(ResponseModel):
    client_id: UUID
    number: int
    title: str


class DashboardEvent(ActivityEventResponse):
    """`report` or `project_name` describes the target, depending on `type`."""

    report: EventReport | None = None
    project_name: str | None = None
    # Tells work that was returned from work that was started; both end in `in_progress`.
    from_status: ReportStatus | None = None


class DashboardResponse(ResponseModel):
    report_count: int
    counters: DashboardCounters
    backlog: DashboardBacklog
    # Every category, largest first.
    categories: list[CategoryCount]
    # 30 days in the organisation's time zone, ending today.
    days: list[DailyCount]
    # Active projects, by name.
    projects: list[ProjectProgress]
    # Newest first.
    events: list[DashboardEvent]
