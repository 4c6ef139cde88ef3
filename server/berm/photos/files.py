"""The two files of a photo: the image and its thumbnail."""

from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from berm.limits import PHOTO_LONG_EDGE_PIXELS
from berm.media.images import normalise_image, normalise_photo
from berm.media.storage import delete_files, generate_storage_path, store_files

PHOTO_DIRECTORY_NAME = "photos"
# A quarter of the photo's long edge, which the JPEG decoder produces without resampling.
THUMBNAIL_LONG_EDGE_PIXELS = PHOTO_LONG_EDGE_PIXELS // 4
THUMBNAIL_SUFFIX = ".thumbnail.jpg"


@dataclass(frozen=True)
class StoredPhoto:
    storage_path: str
    width: int
    height: int


def get_thumbnail_path(storage_path: str) -> str:
    return storage_path.removesuffix(".jpg") + THUMBNAIL_SUFFIX


def store_photo_files(media_directory: Path, org_id: UUID, content: bytes) -> StoredPhoto:
    photo = normalise_photo(content, PHOTO_LONG_EDGE_PIXELS)
    thumbnail = normalise_image(photo.content, THUMBNAIL_LONG_EDGE_PIXELS)
    storage_path = generate_storage_path(org_id, PHOTO_DIRECTORY_NAME)
    store_files(
        media_directory,
        {storage_path: photo.content, get_thumbnail_path(storage_path): thumbnail.content},
    )
    return StoredPhoto(storage_path, photo.width, photo.height)


def delete_photo_files(media_directory: Path, storage_path: str) -> None:
    delete_files(media_directory, [storage_path, get_thumbnail_path(storage_path)])
