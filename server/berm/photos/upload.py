from datetime import datetime
from pathlib import Path
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.access.dependencies import check_permission
from berm.access.permissions import Permission
from berm.access.scoping import get_scoped
from berm.errors import ApiError, ErrorCode
from berm.limits import PHOTOS_PER_REPORT
from berm.members.models import User
from berm.photos.files import StoredPhoto, delete_photo_files, store_photo_files
from berm.photos.schemas import UploadPhotoRequest
from berm.reports.documents import ReportWriteResult
from berm.reports.models import Photo, Report
from berm.reports.writing import begin_write, clamp_action_time, find_previous_result, finish_write


async def upload_photo(
    session: AsyncSession,
    media_directory: Path,
    user: User,
    report_id: UUID,
    request: UploadPhotoRequest,
    now: datetime,
) -> ReportWriteResult:
    report = await get_scoped(session, Report, report_id, user.org_id)
    # Read without the lock, so `begin_write` must load it again.
    session.expunge(report)
    if result := await find_previous_result(session, user.org_id, report_id, request.client_id):
        return result
    check_permission(user, Permission.CONTRIBUTE)

    # Returns the connection to the pool while the image waits for a decoder.
    await session.commit()
    content = await request.file.read()
    stored = await run_in_threadpool(store_photo_files, media_directory, user.org_id, content)
    is_referenced = False
    try:
        result = await attach_photo(session, user, report_id, request, stored, now)
        # A parallel retry may have attached its own copy first.
        is_referenced = any(photo.storage_path == stored.storage_path for photo in result.photos)
        return result
    finally:
        if not is_referenced:
            delete_photo_files(media_directory, stored.storage_path)


async def attach_photo(
    session: AsyncSession,
    user: User,
    report_id: UUID,
    request: UploadPhotoRequest,
    stored: StoredPhoto,
    now: datetime,
) -> ReportWriteResult:
    write = await begin_write(session, user, report_id, request.client_id)
    if isinstance(write, ReportWriteResult):
        return write
    photo_count = await session.scalar(select(func.count()).where(Photo.report_id == report_id))
    if (photo_count or 0) >= PHOTOS_PER_REPORT:
        raise ApiError(
            ErrorCode.PHOTO_LIMIT_REACHED, f"A report holds at most {PHOTOS_PER_REPORT} photos"
        )

    taken_at = clamp_action_time(request.taken_at, now)
    photo = Photo(
        org_id=user.org_id,
        report_id=report_id,
        client_id=request.client_id,
        storage_path=stored.storage_path,
        width=stored.width,
        height=stored.height,
        stage=request.stage,
        uploaded_by=user.id,
        taken_at=taken_at,
    )
    session.add(photo)
    return await finish_write(session, write, taken_at)
