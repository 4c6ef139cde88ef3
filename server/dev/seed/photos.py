from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from pathlib import Path
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from berm.members.models import User
from berm.photos.files import store_photo_files
from berm.reports.enums import PhotoStage
from berm.reports.models import Photo, Report
from dev.seed.scenes import Scene, render_photo

VARIANTS_PER_SCENE = 4

render_cached_photo = cache(render_photo)


@dataclass
class PhotoSeeder:
    session: AsyncSession
    media_directory: Path

    def add(
        self, report: Report, author: User, scene: Scene, stage: PhotoStage, count: int
    ) -> None:
        for index in range(count):
            content = render_cached_photo(
                scene, stage, (report.number + index) % VARIANTS_PER_SCENE
            )
            stored = store_photo_files(self.media_directory, report.org_id, content)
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
