"""Files under MEDIA_DIRECTORY, in one directory per organisation. Call these in a thread.

A file is written under a new name before its row commits, and deleted after its row is, so a row
never refers to a missing or partial file.
"""

import logging
import os
import shutil
from collections.abc import Iterable, Mapping
from pathlib import Path
from uuid import UUID, uuid4

from fastapi.responses import FileResponse

from berm.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

# A path's content never changes.
CACHE_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable"}


def generate_storage_path(org_id: UUID, directory_name: str) -> str:
    return f"{org_id}/{directory_name}/{uuid4()}.jpg"


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def write_durably(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("xb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())


def store_files(media_directory: Path, content_by_path: Mapping[str, bytes]) -> None:
    """Store all of the files durably, or none of them and raise a retryable error."""
    try:
        for storage_path, content in content_by_path.items():
            write_durably(media_directory / storage_path, content)
        for directory in {(media_directory / path).parent for path in content_by_path}:
            sync_directory(directory)
    except OSError as error:
        logger.error("Cannot write to MEDIA_DIRECTORY: %s", error)
        delete_files(media_directory, content_by_path)
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The file cannot be stored; retry") from error


def delete_files(media_directory: Path, storage_paths: Iterable[str]) -> None:
    for storage_path in storage_paths:
        try:
            (media_directory / storage_path).unlink(missing_ok=True)
        except OSError as error:
            logger.error("Cannot delete %s: %s", storage_path, error)


def delete_organisation_files(media_directory: Path, org_id: UUID) -> None:
    directory = media_directory / str(org_id)
    if directory.exists():
        shutil.rmtree(directory)


def build_jpeg_response(media_directory: Path, storage_path: str) -> FileResponse:
    path = media_directory / storage_path
    try:
        stat_result = path.stat()
    except FileNotFoundError as error:
        raise ApiError(ErrorCode.NOT_FOUND, f"File {storage_path} does not exist") from error
    return FileResponse(
        path, media_type="image/jpeg", headers=CACHE_HEADERS, stat_result=stat_result
    )
