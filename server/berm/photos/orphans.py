"""Deletes the image files that a process stored just before it was killed, or its commit failed."""

from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.organisations.models import Organisation
from berm.photos.files import get_thumbnail_path
from berm.reports.models import Photo

# Spares uploads in progress, and the recent photos that a restored database lacks.
ORPHAN_MIN_AGE = timedelta(days=7)


async def delete_orphan_files(session: AsyncSession, media_directory: Path, now: datetime) -> None:
    """Blocks on file I/O, so it runs in the worker only."""
    cutoff_timestamp = (now - ORPHAN_MIN_AGE).timestamp()
    organisations = await session.execute(select(Organisation.id, Organisation.logo_path))
    for org_id, logo_path in organisations.all():
        storage_paths = await session.scalars(
            select(Photo.storage_path).where(Photo.org_id == org_id)
        )
        referenced_paths = {
            media_directory / path
            for storage_path in storage_paths
            for path in (storage_path, get_thumbnail_path(storage_path))
        }
        if logo_path is not None:
            referenced_paths.add(media_directory / logo_path)
        for path in (media_directory / str(org_id)).glob("*/*.jpg"):
            if path not in referenced_paths and path.stat().st_mtime < cutoff_timestamp:
                path.unlink(missing_ok=True)
