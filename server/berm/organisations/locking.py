"""The organisation row lock, which serialises an organisation's writes.

Take it before any report or member row. Holding it until commit makes report versions visible
in ascending order, so the change feed skips none.
"""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from berm.organisations.models import Organisation


async def lock_organisation(session: AsyncSession, org_id: UUID) -> Organisation:
    # key_share renders FOR NO KEY UPDATE; plain FOR UPDATE deadlocks against foreign key checks.
    return await session.get_one(
        Organisation, org_id, with_for_update={"key_share": True}, populate_existing=True
    )


def allocate_report_versions(locked_organisation: Organisation, count: int) -> range:
    """Reserve one change feed version for each of `count` changed reports."""
    first_version = locked_organisation.last_report_version + 1
    locked_organisation.last_report_version += count
    return range(first_version, first_version + count)


def allocate_report_numbers(locked_organisation: Organisation, count: int) -> range:
    first_number = locked_organisation.last_report_number + 1
    locked_organisation.last_report_number += count
    return range(first_number, first_number + count)
