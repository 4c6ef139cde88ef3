"""Countries, time zones and their coordinates, from the IANA time zone database."""

from dataclasses import dataclass
from functools import cache
from importlib.resources import files


@dataclass(frozen=True)
class ZoneLocation:
    """The principal city of a time zone."""

    country: str
    time_zone: str
    lat: float
    lng: float


def parse_iso6709_degrees(text: str, degree_digit_count: int) -> float:
    """Parse ±DDMM[SS] or ±DDDMM[SS]."""
    digits = text[1:].ljust(degree_digit_count + 4, "0")
    degrees = int(digits[:-4]) + int(digits[-4:-2]) / 60 + int(digits[-2:]) / 3600
    return round(-degrees if text[0] == "-" else degrees, 4)


@cache
def load_zone_locations() -> list[ZoneLocation]:
    locations = []
    for line in files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines():
        if line.startswith("#"):
            continue
        country, coordinates, time_zone, *_comment = line.split("\t")
        lng_index = len(coordinates) // 2
        lat = parse_iso6709_degrees(coordinates[:lng_index], 2)
        lng = parse_iso6709_degrees(coordinates[lng_index:], 3)
        locations.append(ZoneLocation(country, time_zone, lat, lng))
    return locations


@cache
def load_time_zone_names() -> frozenset[str]:
    return frozenset(files("tzdata").joinpath("zones").read_text("utf-8").split())


@cache
def load_country_codes() -> frozenset[str]:
    return frozenset(location.country for location in load_zone_locations())


def find_default_location(country: str, time_zone: str | None) -> ZoneLocation:
    """Return the city of `time_zone` if it lies in `country`, else that of its first zone."""
    locations = [location for location in load_zone_locations() if location.country == country]
    return next((item for item in locations if item.time_zone == time_zone), locations[0])
