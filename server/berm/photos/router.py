from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Form, Path, Query
from fastapi.responses import FileResponse

from berm.access.dependencies import CurrentUser
from berm.access.scoping import get_scoped
from berm.body_limits import IMAGE_BODY_MAX_BYTES
from berm.context import Context, Now, Session
from berm.media.storage import build_jpeg_response
from berm.photos import removal, upload
from berm.photos.files import delete_photo_files, get_thumbnail_path
from berm.photos.schemas import UploadPhotoRequest
from berm.reports.documents import ReportWriteResult
from berm.reports.models import Photo

JPEG_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {"image/jpeg": {}}}}

router = APIRouter(tags=["photos"])

PathId = Annotated[UUID, Path(alias="id")]


@router.post("/reports/{id}/photos", max_body_size=IMAGE_BODY_MAX_BYTES)
async def upload_photo(
    report_id: PathId,
    body: Annotated[UploadPhotoRequest, Form(media_type="multipart/form-data")],
    session: Session,
    context: Context,
    user: CurrentUser,
    now: Now,
) -> ReportWriteResult:
    """Accepts JPEG, PNG or WebP, and stores an upright JPEG without metadata."""
    media_directory = context.settings.media_directory
    return await upload.upload_photo(session, media_directory, user, report_id, body, now)


@router.get("/photos/{id}", response_class=FileResponse, responses=JPEG_RESPONSES)
async def download_photo(
    photo_id: PathId, session: Session, context: Context, user: CurrentUser
) -> FileResponse:
    photo = await get_scoped(session, Photo, photo_id, user.org_id)
    return build_jpeg_response(context.settings.media_directory, photo.storage_path)


@router.get("/photos/{id}/thumbnail", response_class=FileResponse, responses=JPEG_RESPONSES)
async def download_thumbnail(
    photo_id: PathId, session: Session, context: Context, user: CurrentUser
) -> FileResponse:
    photo = await get_scoped(session, Photo, photo_id, user.org_id)
    thumbnail_path = get_thumbnail_path(photo.storage_path)
    return build_jpeg_response(context.settings.media_directory, thumbnail_path)


@router.delete("/photos/{id}")
async def remove_photo(
    photo_id: PathId,
    client_id: Annotated[UUID, Query(alias="clientId")],
    background_tasks: BackgroundTasks,
    session: Session,
    context: Context,
    user: CurrentUser,
    now: Now,
) -> ReportWriteResult:
    result, storage_path = await removal.remove_photo(session, user, photo_id, client_id, now)
    if storage_path is not None:
        background_tasks.add_task(
            delete_photo_files, context.settings.media_directory, storage_path
        )
    return result
