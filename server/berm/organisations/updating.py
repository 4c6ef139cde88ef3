"""Changes to an organisation's settings and logo."""

from pathlib import Path
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.ext.asyncio import AsyncSession

from berm.live.publishing import Resource, publish_change
from berm.media.images import normalise_image
from berm.media.storage import delete_files, generate_storage_path, store_files
from berm.organisations.locking import lock_organisation
from berm.organisations.models import Organisation
from berm.organisations.schemas import UpdateOrganisationRequest
from berm.positions.service import delete_organisation_positions

LOGO_LONG_EDGE_PIXELS = 512


async def apply_organisation_update(
    session: AsyncSession, org_id: UUID, request: UpdateOrganisationRequest
) -> Organisation:
    organisation = await lock_organisation(session, org_id)
    for field, value in request.model_dump(exclude_none=True).items():
        setattr(organisation, field, value)
    if request.location_sharing is False:
        await delete_organisation_positions(session, org_id)
    await publish_change(session, org_id, Resource.ORGANISATION)
    return organisation


def store_logo_file(media_directory: Path, org_id: UUID, content: bytes) -> str:
    logo = normalise_image(content, LOGO_LONG_EDGE_PIXELS)
    storage_path = generate_storage_path(org_id, "logos")
    store_files(media_directory, {storage_path: logo.content})
    return storage_path


async def replace_logo(
    session: AsyncSession, media_directory: Path, org_id: UUID, storage_path: str | None
) -> Organisation:
    """Commits, because the previous file may be deleted only once no row refers to it."""
    organisation = await lock_organisation(session, org_id)
    previous_path, organisation.logo_path = organisation.logo_path, storage_path
    await publish_change(session, org_id, Resource.ORGANISATION)
    await session.commit()
    if previous_path is not None:
        await run_in_threadpool(delete_files, media_directory, [previous_path])
    return organisation
