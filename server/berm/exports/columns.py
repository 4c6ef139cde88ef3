"""The columns of the CSV, XLSX and GeoJSON exports."""

from collections.abc import Callable, Iterable, Iterator, Mapping
from dataclasses import dataclass
from datetime import tzinfo
from enum import Enum, auto
from operator import itemgetter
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


def convert_rows(
    rows: Iterable[Iterable[Any]], converters: Mapping[ColumnType, Callable[[Any], Any]]
) -> Iterator[list[Any]]:
    """Apply the converter of each column's type to its values, leaving None as it is."""
    converter_by_index = {
        index: converters[column.type]
        for index, column in enumerate(COLUMNS)
        if column.type in converters
    }
    for row in rows:
        values = list(row)
        for index, convert in converter_by_index.items():
            if values[index] is not None:
                values[index] = convert(values[index])
        yield values


def localise_rows(
    rows: Iterable[Mapping[Any, Any]], language: str, time_zone: tzinfo
) -> Iterator[list[Any]]:
    """Yield each row's values in the order of `COLUMNS`, in `language` and `time_zone`."""
    labels = {value: label.translate(language) for value, label in VALUE_LABELS.items()}
    get_values = itemgetter(*(column.key for column in COLUMNS))
    return convert_rows(
        map(get_values, rows),
        {
            ColumnType.ENUM: labels.get,
            ColumnType.DECIMAL: lambda value: round(value, DECIMAL_PLACES),
            ColumnType.DATETIME: lambda value: value.astimezone(time_zone).replace(microsecond=0),
        },
    )
