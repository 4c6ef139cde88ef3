"""Creates a report with one statement, because creation is the most frequent write.

The statement takes the organisation lock and the counters, scopes the project, inserts the report
and publishes its event. Each separate statement costs a tenth of the request's time.
"""

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.scoping import RecordNotFoundError
from berm.activity.models import ActivityEvent
from berm.database import build_column_parameters, get_parameter_values
from berm.live.publishing import NOTIFY_AND_STORE_EVENT, Resource, build_change_parameters
from berm.organisations.models import Organisation
from berm.projects.models import Project
from berm.reports.models import Report

REPORTS = Report.metadata.tables[Report.__tablename__]
PARAMETERS = build_column_parameters(Report)

COUNTERS = (
    update(Organisation)
    .where(Organisation.id == PARAMETERS["org_id"])
    .values(
        last_report_number=Organisation.last_report_number + 1,
        last_report_version=Organisation.last_report_version + 1,
    )
    .returning(Organisation.last_report_number, Organisation.last_report_version)
    .cte("counters")
)
SCOPED_PROJECT_ID = select(Project.id).filter_by(
    id=PARAMETERS["project_id"], org_id=PARAMETERS["org_id"]
)
INSERTED = (
    insert(REPORTS)
    .values(PARAMETERS)
    .values(
        number=select(COUNTERS.c.last_report_number).scalar_subquery(),
        version=select(COUNTERS.c.last_report_version).scalar_subquery(),
        project_id=SCOPED_PROJECT_ID.scalar_subquery(),
    )
    .on_conflict_do_nothing(index_elements=["org_id", "client_id"])
    .returning(REPORTS.c.number, REPORTS.c.version, REPORTS.c.project_id)
    .cte("inserted")
)
INSERT_AND_PUBLISH = NOTIFY_AND_STORE_EVENT.add_columns(*INSERTED.c)


async def insert_report(session: AsyncSession, report: Report, event: ActivityEvent) -> bool:
    """Store `report`, which is not added to `session`, and set its number and version.

    Return False when its `client_id` is taken. Roll back then, to drop the number and `event`.
    """
    parameters = get_parameter_values(report)
    parameters |= build_change_parameters(report.org_id, [Resource.REPORTS], event)
    row = (await session.execute(INSERT_AND_PUBLISH, parameters)).one_or_none()
    if row is None:
        return False
    if report.project_id and not row.project_id:
        raise RecordNotFoundError(Project, report.project_id)
    report.number, report.version = row.number, row.version
    return True
