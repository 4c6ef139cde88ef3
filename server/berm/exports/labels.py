"""The words that exports write, and that imports recognise, for each enum value."""

from enum import StrEnum
from typing import NamedTuple

from berm.reports.enums import Category, Priority, ReportStatus


class Label(NamedTuple):
    """Fields are named after the `Language` codes."""

    en: str
    nl: str

    def translate(self, language: str) -> str:
        return str(getattr(self, language))


FORMER_MEMBER = Label("Former member", "Voormalig lid")
SHEET_NAME = Label("Reports", "Meldingen")

VALUE_LABELS: dict[StrEnum, Label] = {
    Category.ROAD_MAINTENANCE: Label("Road maintenance", "Wegonderhoud"),
    Category.WATER_MANAGEMENT: Label("Water management", "Waterbeheer"),
    Category.SEWERAGE: Label("Sewerage", "Riolering"),
    Category.BRIDGES_VIADUCTS: Label("Bridges and viaducts", "Bruggen en viaducten"),
    Category.LANDSCAPING: Label("Landscaping", "Groenvoorziening"),
    Category.LIGHTING: Label("Lighting", "Verlichting"),
    Category.PAVEMENTS: Label("Pavements", "Bestrating"),
    Category.CIVIL_STRUCTURES: Label("Civil structures", "Kunstwerken"),
    Priority.LOW: Label("Low", "Laag"),
    Priority.NORMAL: Label("Normal", "Normaal"),
    Priority.HIGH: Label("High", "Hoog"),
    Priority.URGENT: Label("Urgent", "Spoed"),
    ReportStatus.NEW: Label("New", "Nieuw"),
    ReportStatus.INSPECTED: Label("Inspected", "Geïnspecteerd"),
    ReportStatus.PLANNED: Label("Planned", "Ingepland"),
    ReportStatus.IN_PROGRESS: Label("In progress", "In uitvoering"),
    ReportStatus.COMPLETED: Label("Completed", "Gereed"),
    ReportStatus.CLOSED: Label("Closed", "Gesloten"),
    ReportStatus.REJECTED: Label("Rejected", "Afgewezen"),
}
