"""Parses coordinate cells, and recognises swapped latitudes and longitudes."""

import re
from math import acos, cos, radians, sin
from typing import NamedTuple

EARTH_RADIUS_KM = 6371
INHABITED_LATITUDES = (-60, 80)
NEARBY_KM = 200
DISTANT_KM = 1000

# "O" and "Z" are the Dutch east and south.
DEGREES = re.compile(r"([-+]?\d{0,3}\.?\d+(?:E[-+]\d\d?)?) ?°? ?([NESWOZ]?)")


class Point(NamedTuple):
    lat: float
    lng: float

    def swap(self) -> "Point":
        return Point(self.lng, self.lat)

    def is_valid(self) -> bool:
        return abs(self.lat) <= 90 and abs(self.lng) <= 180 and self != (0, 0)


def parse_degrees(text: str) -> float | None:
    match = DEGREES.fullmatch(text.upper().replace(",", ".").replace("\N{MINUS SIGN}", "-"))
    if match is None:
        return None
    degrees = float(match[1])
    return -abs(degrees) if match[2] in ("S", "W", "Z") else degrees


def parse_point(lat_text: str, lng_text: str) -> Point | None:
    lat, lng = parse_degrees(lat_text), parse_degrees(lng_text)
    return None if lat is None or lng is None else Point(lat, lng)


def measure_distance_km(start: Point, end: Point) -> float:
    start_lat, end_lat = radians(start.lat), radians(end.lat)
    lng_difference = radians(end.lng - start.lng)
    cosine = sin(start_lat) * sin(end_lat) + cos(start_lat) * cos(end_lat) * cos(lng_difference)
    return EARTH_RADIUS_KM * acos(max(-1, min(1, cosine)))


def find_median(points: list[Point]) -> Point | None:
    usable_points = [point for point in points if point.is_valid() or point.swap().is_valid()]
    if not usable_points:
        return None
    # A whole row, since the medians of each axis can combine to a position far from every row.
    return sorted(usable_points)[len(usable_points) // 2]


def is_file_swapped(file_median: Point, map_center: Point) -> bool:
    """Ranges alone cannot tell: New York, swapped, is a valid position in Antarctica."""
    southern_limit, northern_limit = INHABITED_LATITUDES
    swapped = file_median.swap()
    if not southern_limit <= swapped.lat <= northern_limit:
        return False
    if not southern_limit <= file_median.lat <= northern_limit:
        return True
    return measure_distance_km(swapped, map_center) < measure_distance_km(file_median, map_center)


def is_row_swapped(point: Point, file_median: Point) -> bool:
    return (
        measure_distance_km(point, file_median) > DISTANT_KM
        and measure_distance_km(point.swap(), file_median) < NEARBY_KM
    )
