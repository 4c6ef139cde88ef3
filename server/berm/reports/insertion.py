"""Inserts a report with one statement that also takes the organisation lock and the counters.

Creation is the most frequent write. Separate lock, update and insert statements took a third
more CPU time, and held the lock for twice as many round trips.
"""

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from berm.database import get_column_values
from berm.organisations.models import Organisation
from berm.reports.models import Report

# A parameter that is named like a column of `organisations` would join the UPDATE's SET clause.
PARAMETER_PREFIX = "report_"
COLUMN_NAMES = Report.__table__.columns.keys()

COUNTERS = (
    update(Organisation)
    .where(Organisation.id == bindparam(f"{PARAMETER_PREFIX}org_id"))
    .values(
        last_report_number=Organisation.last_report_number + 1,
        last_report_version=Organisation.last_report_version + 1,
    )
    .returning(Organisation.last_report_number, Organisation.last_report_version)
    .cte("counters")
)
INSERT_REPORT = (
    insert(Report.metadata.tables[Report.__tablename__])
    .values({name: bindparam(PARAMETER_PREFIX + name) for name in COLUMN_NAMES})
    .values(
        number=select(COUNTERS.c.last_report_number).scalar_subquery(),
        version=select(COUNTERS.c.last_report_version).scalar_subquery(),
    )
    .on_conflict_do_nothing(index_elements=["org_id", "client_id"])
    .returning(Report.__table__.c.number, Report.__table__.c.version)
)


async def insert_report(session: AsyncSession, report: Report) -> bool:
    """Store `report`, which is not added to `session`, and set its number and version.

    Return False when its `client_id` is taken. Roll back then, to release the allocated number.
    """
    values = get_column_values(report)
    parameters = {PARAMETER_PREFIX + name: value for name, value in values.items()}
    row = (await session.execute(INSERT_REPORT, parameters)).one_or_none()
    if row is not None:
        report.number, report.version = row
    return row is not None
