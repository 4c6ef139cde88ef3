from datetime import timedelta
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Depends, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from berm.access.dependencies import CurrentUser, require_permission
from berm.access.permissions import Permission
from berm.body_limits import IMAGE_BODY_MAX_BYTES
from berm.context import Context, Now, Session
from berm.errors import ApiError, ErrorCode
from berm.media.storage import build_jpeg_response
from berm.members.models import User
from berm.organisations.geography import load_zone_locations
from berm.organisations.models import Organisation
from berm.organisations.schemas import (
    OrganisationResponse,
    TimeZoneListResponse,
    TimeZoneResponse,
    UpdateOrganisationRequest,
)
from berm.organisations.updating import apply_organisation_update, replace_logo, store_logo_file

router = APIRouter(tags=["organisations"])

OrganisationAdmin = Annotated[User, Depends(require_permission(Permission.MANAGE_ORGANISATION))]


@router.patch("/organisation")
async def update_organisation(
    body: UpdateOrganisationRequest, session: Session, admin: OrganisationAdmin
) -> OrganisationResponse:
    """Turning `locationSharing` off deletes every stored position."""
    organisation = await apply_organisation_update(session, admin.org_id, body)
    return OrganisationResponse.model_validate(organisation)


@router.put("/organisation/logo", max_body_size=IMAGE_BODY_MAX_BYTES)
async def upload_logo(
    file: UploadFile, session: Session, context: Context, admin: OrganisationAdmin
) -> OrganisationResponse:
    """Accepts JPEG, PNG or WebP."""
    media_directory = context.settings.media_directory
    content = await file.read()
    storage_path = await run_in_threadpool(store_logo_file, media_directory, admin.org_id, content)
    organisation = await replace_logo(session, media_directory, admin.org_id, storage_path)
    return OrganisationResponse.model_validate(organisation)


@router.delete("/organisation/logo")
async def remove_logo(
    session: Session, context: Context, admin: OrganisationAdmin
) -> OrganisationResponse:
    organisation = await replace_logo(session, context.settings.media_directory, admin.org_id, None)
    return OrganisationResponse.model_validate(organisation)


@router.get(
    "/organisation/logo",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def download_logo(session: Session, context: Context, user: CurrentUser) -> FileResponse:
    """The response is cached indefinitely, so request it through `logoUrl`."""
    organisation = await session.get_one(Organisation, user.org_id)
    if organisation.logo_path is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The organisation has no logo")
    return build_jpeg_response(context.settings.media_directory, organisation.logo_path)


# Not async, because it reads a file for each zone.
@router.get("/time-zones")
def list_time_zones(_user: CurrentUser, now: Now) -> TimeZoneListResponse:
    """The app cannot list them itself: Hermes lacks `Intl.supportedValuesOf`."""
    items = []
    for location in load_zone_locations():
        offset = now.astimezone(ZoneInfo(location.time_zone)).utcoffset() or timedelta()
        items.append(
            TimeZoneResponse(
                time_zone=location.time_zone,
                country=location.country,
                utc_offset_minutes=offset // timedelta(minutes=1),
            )
        )
    return TimeZoneListResponse(items=items)
