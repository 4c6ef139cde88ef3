import shutil
from dataclasses import dataclass, field, replace
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from berm.media.storage import generate_storage_path
from berm.members.models import User
from berm.photos.files import (
    PHOTO_DIRECTORY_NAME,
    StoredPhoto,
    get_thumbnail_path,
    store_photo_files,
)
from berm.reports.enums import PhotoStage
from berm.reports.models import Photo, Report
from dev.seed.scenes import Scene, render_photo

VARIANTS_PER_SCENE = 4

Drawing = tuple[Scene, PhotoStage, int]


@dataclass
class PhotoSeeder:
    session: AsyncSession
    media_directory: Path
    originals: dict[Drawing, StoredPhoto] = field(default_factory=dict)

    def add_photos(
        self, report: Report, author: User, scene: Scene, stage: PhotoStage, count: int
    ) -> None:
        for index in range(count):
            variant = (report.number + index) % VARIANTS_PER_SCENE
            stored = self.store_drawing(report.org_id, (scene, stage, variant))
            self.session.add(
                Photo(
                    org_id=report.org_id,
                    report_id=report.id,
                    client_id=uuid4(),
                    storage_path=stored.storage_path,
                    width=stored.width,
                    height=stored.height,
                    stage=stage,
                    uploaded_by=author.id,
                    taken_at=report.updated_at + timedelta(seconds=index),
                )
            )

    def store_drawing(self, org_id: UUID, drawing: Drawing) -> StoredPhoto:
        """Render each drawing once; repeats are copies, as removing a photo deletes its files."""
        original = self.originals.get(drawing)
        if original is None:
            stored = store_photo_files(self.media_directory, org_id, render_photo(*drawing))
            self.originals[drawing] = stored
            return stored
        copy_path = generate_storage_path(org_id, PHOTO_DIRECTORY_NAME)
        self.copy_file(original.storage_path, copy_path)
        self.copy_file(get_thumbnail_path(original.storage_path), get_thumbnail_path(copy_path))
        return replace(original, storage_path=copy_path)

    def copy_file(self, source_path: str, target_path: str) -> None:
        shutil.copyfile(self.media_directory / source_path, self.media_directory / target_path)
