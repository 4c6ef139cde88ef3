"""The columns of the CSV, XLSX and GeoJSON exports."""

from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass
from datetime import tzinfo
from enum import Enum, auto
from typing import Any

from berm.exports.labels import VALUE_LABELS, Label


class ColumnType(Enum):
    TEXT = auto()
    ENUM = auto()
    INTEGER = auto()
    DECIMAL = auto()
    DATE = auto()
    DATETIME = auto()


@dataclass(frozen=True)
class Column:
    key: str
    header: Label
    type: ColumnType
    width_in_characters: int


COLUMNS = (
    Column("number", Label("Number", "Nummer"), ColumnType.INTEGER, 11),
    Column("title", Label("Title", "Titel"), ColumnType.TEXT, 44),
    Column("description", Label("Description", "Omschrijving"), ColumnType.TEXT, 52),
    Column("category", Label("Category", "Categorie"), ColumnType.ENUM, 22),
    Column("priority", Label("Priority", "Prioriteit"), ColumnType.ENUM, 12),
    Column("status", Label("Status", "Status"), ColumnType.ENUM, 15),
    Column("project_code", Label("Project code", "Projectcode"), ColumnType.TEXT, 15),
    Column("project_name", Label("Project", "Project"), ColumnType.TEXT, 28),
    Column("assignee_name", Label("Assignee", "Toegewezen aan"), ColumnType.TEXT, 22),
    Column("due_date", Label("Due date", "Einddatum"), ColumnType.DATE, 13),
    Column("lat", Label("Latitude", "Breedtegraad"), ColumnType.DECIMAL, 16),
    Column("lng", Label("Longitude", "Lengtegraad"), ColumnType.DECIMAL, 16),
    Column("accuracy_m", Label("Accuracy (m)", "Nauwkeurigheid (m)"), ColumnType.DECIMAL, 21),
    Column("creator_name", Label("Created by", "Gemeld door"), ColumnType.TEXT, 22),
    Column("created_at", Label("Created", "Gemeld op"), ColumnType.DATETIME, 18),
    Column("completed_at", Label("Completed", "Gereed op"), ColumnType.DATETIME, 18),
    Column("reference", Label("Reference", "Kenmerk"), ColumnType.TEXT, 16),
)

# About one centimetre of latitude.
DECIMAL_PLACES = 7


def localise_rows(
    rows: Iterable[Mapping[Any, Any]], language: str, time_zone: tzinfo
) -> Iterator[list[Any]]:
    """Yield each row's values in the order of `COLUMNS`, in `language` and `time_zone`."""
    labels = {value: label.translate(language) for value, label in VALUE_LABELS.items()}

    def localise_value(value: Any, column_type: ColumnType) -> Any:
        if value is None or column_type is ColumnType.TEXT:
            return value
        if column_type is ColumnType.ENUM:
            return labels[value]
        if column_type is ColumnType.DECIMAL:
            return round(value, DECIMAL_PLACES)
        if column_type is ColumnType.DATETIME:
            return value.astimezone(time_zone).replace(microsecond=0)
        return value

    for row in rows:
        yield [localise_value(row[column.key], column.type) for column in COLUMNS]
