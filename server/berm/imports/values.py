"""Suggests the category, priority or status that a cell's English or Dutch text means."""

from enum import StrEnum
from functools import cache
from typing import TypeVar

from berm.exports.labels import VALUE_LABELS
from berm.imports.headers import normalise_text
from berm.reports.enums import Category, Priority, ReportStatus

Value = TypeVar("Value", bound=StrEnum)

# Besides each value's code and export labels.
SYNONYMS: dict[StrEnum, str] = {
    Category.ROAD_MAINTENANCE: "road, roads, pothole, asphalt, weg, wegen, wegdek, asfalt",
    Category.WATER_MANAGEMENT: "water, flooding, ditch, watergang, sloot, duiker, dijk",
    Category.SEWERAGE: "sewer, sewers, sewage, drainage, gully, riool, kolk, kolken",
    Category.BRIDGES_VIADUCTS: "bridge, bridges, viaduct, brug, bruggen, viaducten",
    Category.LANDSCAPING: "tree, trees, verge, parks, groen, groenbeheer, bomen, berm",
    Category.LIGHTING: "street light, street lights, street lighting, ovl, lichtmast, "
    "straatverlichting, openbare verlichting",
    Category.PAVEMENTS: "pavement, sidewalk, footway, paving, trottoir, trottoirs, stoep, "
    "verharding, straatwerk",
    Category.CIVIL_STRUCTURES: "structures, civil engineering structures, kunstwerk, "
    "civiele kunstwerken",
    Priority.LOW: "minor",
    Priority.NORMAL: "medium, standard, routine, gemiddeld, middel, midden, standaard",
    Priority.HIGH: "major, important, belangrijk",
    Priority.URGENT: "critical, emergency, immediate, dringend, kritiek, direct, calamiteit",
    ReportStatus.NEW: "open, submitted, received, reported, to do, gemeld, ontvangen, openstaand",
    ReportStatus.INSPECTED: "assessed, reviewed, triaged, beoordeeld, geschouwd",
    ReportStatus.PLANNED: "scheduled, assigned, gepland, toegewezen",
    ReportStatus.IN_PROGRESS: "started, ongoing, bezig, gestart, in behandeling, onderhanden",
    ReportStatus.COMPLETED: "complete, done, fixed, resolved, repaired, finished, afgerond, "
    "klaar, opgelost, hersteld, uitgevoerd, voltooid",
    ReportStatus.CLOSED: "archived, afgesloten, afgehandeld, gearchiveerd",
    ReportStatus.REJECTED: "cancelled, canceled, declined, duplicate, vervallen, geannuleerd",
}


@cache
def index_values(enum_type: type[Value]) -> dict[str, Value]:
    return {
        normalise_text(text): value
        for value in enum_type
        for text in [value.value, *VALUE_LABELS[value], *SYNONYMS[value].split(",")]
    }


def suggest_value(enum_type: type[Value], text: str) -> Value | None:
    return index_values(enum_type).get(normalise_text(text))
