from uuid import UUID

from fastapi import UploadFile
from pydantic import AwareDatetime

from berm.reports.enums import PhotoStage
from berm.schemas import RequestModel


class UploadPhotoRequest(RequestModel):
    client_id: UUID
    taken_at: AwareDatetime | None = None
    stage: PhotoStage = PhotoStage.BEFORE
    file: UploadFile
