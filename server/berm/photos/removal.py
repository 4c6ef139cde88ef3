from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.dependencies import check_permission
from berm.access.permissions import Permission
from berm.access.scoping import get_scoped
from berm.members.models import User
from berm.organisations.locking import lock_organisation
from berm.reports.documents import ReportWriteResult
from berm.reports.models import Photo, WriteReceipt
from berm.reports.writing import begin_write, finish_write, read_write_result


async def remove_photo(
    session: AsyncSession, user: User, photo_id: UUID, client_id: UUID, now: datetime
) -> tuple[ReportWriteResult, str | None]:
    """Return the report, and the storage path to delete after the commit, if any."""
    await lock_organisation(session, user.org_id)
    # Matching on the photo also accepts the removal of a photo that a colleague removed first.
    removed_from_report_id = await session.scalar(
        select(WriteReceipt.report_id).where(
            WriteReceipt.org_id == user.org_id, WriteReceipt.removed_photo_id == photo_id
        )
    )
    if removed_from_report_id is not None:
        return await read_write_result(session, user.org_id, removed_from_report_id), None

    photo = await get_scoped(session, Photo, photo_id, user.org_id)
    write = await begin_write(session, user, photo.report_id, client_id)
    if isinstance(write, ReportWriteResult):
        return write, None
    is_own = photo.uploaded_by == user.id
    check_permission(user, Permission.CONTRIBUTE if is_own else Permission.REMOVE_ANY_PHOTO)

    await session.delete(photo)
    return await finish_write(session, write, now, removed_photo_id=photo_id), photo.storage_path
