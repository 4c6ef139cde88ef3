"""The steps that every write to an existing report shares: lock, deduplicate, version, publish."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.scoping import get_scoped
from berm.activity.models import ActivityEvent
from berm.errors import InvalidFieldError
from berm.live.publishing import Resource, publish_change
from berm.members.models import User
from berm.organisations.locking import allocate_report_versions, lock_organisation
from berm.organisations.models import Organisation
from berm.reports.documents import ReportWriteResult, WriteNotice
from berm.reports.models import Report, WriteReceipt
from berm.reports.reading import read_document

EARLIEST_ACTION_TIME = datetime(2000, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class ReportWrite:
    """A write in progress, under the organisation lock."""

    organisation: Organisation
    report: Report
    client_id: UUID


def clamp_action_time(
    claimed_time: datetime | None, now: datetime, earliest: datetime = EARLIEST_ACTION_TIME
) -> datetime:
    """Bound a phone's timestamp, so that a fast clock gains no precedence."""
    return min(max(claimed_time or now, earliest), now).astimezone(UTC)


async def find_previous_result(
    session: AsyncSession, org_id: UUID, report_id: UUID, client_id: UUID
) -> ReportWriteResult | None:
    """Return the result of the write `client_id` if it was applied before."""
    receipt = await session.get(WriteReceipt, (org_id, client_id))
    if receipt is None:
        return None
    if receipt.report_id != report_id:
        raise InvalidFieldError("clientId", "was already used for a write to another report")
    notices = [WriteNotice.model_validate(notice) for notice in receipt.notices]
    return await read_write_result(session, org_id, report_id, notices)


async def begin_write(
    session: AsyncSession, user: User, report_id: UUID, client_id: UUID
) -> ReportWrite | ReportWriteResult:
    """Lock and load the report, or return the result of an earlier write with this `client_id`.

    Call it before any permission, state or limit check: a retry must succeed even when those
    checks would now fail.
    """
    organisation = await lock_organisation(session, user.org_id)
    report = await get_scoped(session, Report, report_id, user.org_id)
    previous_result = await find_previous_result(session, user.org_id, report_id, client_id)
    return previous_result or ReportWrite(organisation, report, client_id)


def add_receipt(
    session: AsyncSession,
    report: Report,
    client_id: UUID,
    notices: Sequence[WriteNotice],
    removed_photo_id: UUID | None = None,
) -> None:
    receipt = WriteReceipt(
        org_id=report.org_id,
        client_id=client_id,
        report_id=report.id,
        notices=[notice.model_dump(mode="json") for notice in notices],
        removed_photo_id=removed_photo_id,
    )
    session.add(receipt)


async def finish_write(
    session: AsyncSession,
    write: ReportWrite,
    at: datetime,
    *,
    event: ActivityEvent | None = None,
    notices: Sequence[WriteNotice] = (),
    removed_photo_id: UUID | None = None,
) -> ReportWriteResult:
    report = write.report
    report.version = allocate_report_versions(write.organisation, 1)[0]
    report.updated_at = max(report.updated_at, at)
    add_receipt(session, report, write.client_id, notices, removed_photo_id)
    await session.flush()
    await publish_change(session, report.org_id, Resource.REPORTS, event=event)
    return await read_write_result(session, report.org_id, report.id, notices)


async def read_write_result(
    session: AsyncSession, org_id: UUID, report_id: UUID, notices: Sequence[WriteNotice] = ()
) -> ReportWriteResult:
    document = await read_document(session, org_id, report_id)
    return ReportWriteResult(**dict(document), notices=list(notices))
