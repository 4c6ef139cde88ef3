from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator

from berm.schemas import Latitude, Longitude, RequestModel, ResponseModel


class PositionRequest(RequestModel):
    lat: Latitude
    lng: Longitude

    @model_validator(mode="after")
    def reject_origin(self) -> Self:
        if self.lat == 0 and self.lng == 0:
            raise ValueError("lat and lng must not both be 0")
        return self


class PositionResponse(ResponseModel):
    user_id: UUID
    lat: float
    lng: float
    at: datetime


class PositionListResponse(ResponseModel):
    items: list[PositionResponse]
