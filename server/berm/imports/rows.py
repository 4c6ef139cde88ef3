"""Converts one row of a file to the fields of a report, or refuses it."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta, tzinfo

from berm.imports.coordinates import Point, is_row_swapped, parse_point
from berm.imports.dates import parse_timestamp
from berm.imports.schemas import AdjustmentReason, ImportField, ImportOptions, RefusalReason
from berm.imports.tables import Row
from berm.imports.values import Value, suggest_value
from berm.limits import DESCRIPTION_MAX_LENGTH, TITLE_MAX_LENGTH, TITLE_MIN_LENGTH
from berm.reports.enums import Category, Priority, ReportStatus

# A source system in another time zone can be up to a day ahead.
CLOCK_TOLERANCE = timedelta(days=1)
COMPLETED_STATUSES = (ReportStatus.COMPLETED, ReportStatus.CLOSED)


class RowRefusedError(Exception):
    def __init__(self, reason: RefusalReason, value: str) -> None:
        super().__init__(f"{reason}: {value}")
        self.reason = reason
        self.value = value


@dataclass(frozen=True)
class RowFormat:
    """What the options and the file as a whole say about each of its rows."""

    options: ImportOptions
    column_count: int
    is_day_first: bool
    swaps_coordinates: bool
    file_median: Point | None
    time_zone: tzinfo
    now: datetime

    def get_text(self, row: Row, field: ImportField) -> str:
        return row.get_cell(self.options.columns.get(field))


@dataclass(frozen=True)
class ParsedRow:
    row_number: int
    adjustment: AdjustmentReason | None
    # Independent of the defaults and the time of the import, unlike `title` and `created_at`.
    source_title: str
    source_created_at: datetime | None
    reference: str | None
    title: str
    description: str
    category: Category
    priority: Priority
    status: ReportStatus
    lat: float
    lng: float
    due_date: date | None
    created_at: datetime
    completed_at: datetime | None


def read_point(row: Row, row_format: RowFormat) -> Point:
    texts = [row_format.get_text(row, field) for field in (ImportField.LAT, ImportField.LNG)]
    if not all(texts):
        raise RowRefusedError(RefusalReason.MISSING_COORDINATES, "")
    point = parse_point(*(reversed(texts) if row_format.swaps_coordinates else texts))
    if point is None or not point.is_valid():
        raise RowRefusedError(RefusalReason.INVALID_COORDINATES, " / ".join(texts))
    if row_format.file_median and is_row_swapped(point, row_format.file_median):
        raise RowRefusedError(RefusalReason.SWAPPED_COORDINATES, " / ".join(texts))
    return point


def read_timestamp(
    row: Row, row_format: RowFormat, field: ImportField, created_at: datetime | None = None
) -> datetime | None:
    text = row_format.get_text(row, field)
    if not text:
        return None
    try:
        timestamp = parse_timestamp(text, row_format.is_day_first, row_format.time_zone)
    except ValueError as error:
        raise RowRefusedError(RefusalReason.INVALID_DATE, text) from error
    if field is not ImportField.DUE_DATE and timestamp > row_format.now + CLOCK_TOLERANCE:
        raise RowRefusedError(RefusalReason.FUTURE_DATE, text)
    if created_at and timestamp.date() < created_at.date():
        raise RowRefusedError(RefusalReason.DATE_BEFORE_CREATION, text)
    return timestamp


def read_texts(row: Row, row_format: RowFormat) -> tuple[str, str, AdjustmentReason | None]:
    """Return the title and the description. No text is dropped to make the title fit."""
    source_title = row_format.get_text(row, ImportField.TITLE)
    description = row_format.get_text(row, ImportField.DESCRIPTION)
    title, adjustment = source_title, None
    if len(source_title) > TITLE_MAX_LENGTH:
        title = source_title[: TITLE_MAX_LENGTH - 1] + "…"
        description = f"{source_title}\n\n{description}".strip()
        adjustment = AdjustmentReason.SHORTENED_TITLE
    elif len(source_title) < TITLE_MIN_LENGTH:
        title = f"{source_title} {row_format.options.defaults.title}".strip()[:TITLE_MAX_LENGTH]
        if ImportField.TITLE in row_format.options.columns:
            adjustment = AdjustmentReason.DEFAULT_TITLE
    if len(description) > DESCRIPTION_MAX_LENGTH:
        raise RowRefusedError(RefusalReason.TEXT_TOO_LONG, description)
    return title, description, adjustment


def map_value(text: str, value_map: dict[str, Value], default: Value) -> Value:
    if not text:
        return default
    return value_map.get(text[:TITLE_MAX_LENGTH]) or suggest_value(type(default), text) or default


def parse_row(row: Row, row_format: RowFormat) -> ParsedRow:
    # An unquoted delimiter has shifted this row's cells.
    if extra_text := " ".join(row.cells[row_format.column_count :]).strip():
        raise RowRefusedError(RefusalReason.EXTRA_CELLS, extra_text)
    reference = row_format.get_text(row, ImportField.REFERENCE)
    if len(reference) > TITLE_MAX_LENGTH:
        raise RowRefusedError(RefusalReason.TEXT_TOO_LONG, reference)

    point = read_point(row, row_format)
    title, description, adjustment = read_texts(row, row_format)
    source_created_at = read_timestamp(row, row_format, ImportField.CREATED_AT)
    due_at = read_timestamp(row, row_format, ImportField.DUE_DATE, source_created_at)
    completed_at = read_timestamp(row, row_format, ImportField.COMPLETED_AT, source_created_at)
    # Without a creation date, overdue work must still not be due before it was created.
    known_times = [source_created_at] if source_created_at else [due_at, completed_at]
    created_at = min([row_format.now, *filter(None, known_times)])

    values, defaults = row_format.options.values, row_format.options.defaults
    status = map_value(row_format.get_text(row, ImportField.STATUS), values.status, defaults.status)
    return ParsedRow(
        row_number=row.number,
        adjustment=adjustment,
        source_title=row_format.get_text(row, ImportField.TITLE),
        source_created_at=source_created_at,
        reference=reference or None,
        title=title,
        description=description,
        category=map_value(
            row_format.get_text(row, ImportField.CATEGORY), values.category, defaults.category
        ),
        priority=map_value(
            row_format.get_text(row, ImportField.PRIORITY), values.priority, defaults.priority
        ),
        status=status,
        lat=point.lat,
        lng=point.lng,
        due_date=due_at.date() if due_at else None,
        created_at=created_at,
        completed_at=(
            min(max(completed_at or created_at, created_at), row_format.now)
            if status in COMPLETED_STATUSES
            else None
        ),
    )
