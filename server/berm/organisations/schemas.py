from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from berm.limits import NAME_MAX_LENGTH
from berm.organisations.geography import load_country_codes, load_time_zone_names
from berm.schemas import Latitude, Longitude, NoNul, RequestModel, ResponseModel, constrain_text


def validate_country(country: str) -> str:
    if country.upper() not in load_country_codes():
        raise ValueError("must be an ISO 3166-1 alpha-2 country code")
    return country.upper()


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in load_time_zone_names():
        raise ValueError("must be an IANA time zone name")
    return time_zone


Name = Annotated[str, constrain_text(1, NAME_MAX_LENGTH), NoNul]
Country = Annotated[str, AfterValidator(validate_country)]
TimeZone = Annotated[str, AfterValidator(validate_time_zone)]


class CreateOrganisationRequest(RequestModel):
    name: Name
    country: Country
    time_zone: TimeZone | None = Field(default=None, description="Defaults to the country's.")
    display_name: Name


class UpdateOrganisationRequest(RequestModel):
    """Omitted and null fields are unchanged."""

    name: Name | None = None
    time_zone: TimeZone | None = None
    map_center_lat: Latitude | None = None
    map_center_lng: Longitude | None = None
    location_sharing: bool | None = None


class TimeZoneResponse(ResponseModel):
    time_zone: str
    country: str
    utc_offset_minutes: int


class TimeZoneListResponse(ResponseModel):
    items: list[TimeZoneResponse]


class OrganisationResponse(ResponseModel):
    id: UUID
    name: str
    country: str
    time_zone: str
    logo_url: str | None
    map_center_lat: float
    map_center_lng: float
    location_sharing: bool
    created_at: datetime
