from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from berm.limits import IMPORT_MAX_COLUMNS, TITLE_MAX_LENGTH, TITLE_MIN_LENGTH
from berm.reports.enums import Category, Priority, ReportStatus
from berm.schemas import NoNul, RequestModel, ResponseModel, constrain_text

ColumnIndex = Annotated[int, Field(ge=0, lt=IMPORT_MAX_COLUMNS)]


class ImportField(StrEnum):
    REFERENCE = "reference"
    TITLE = "title"
    DESCRIPTION = "description"
    CATEGORY = "category"
    PRIORITY = "priority"
    STATUS = "status"
    LAT = "lat"
    LNG = "lng"
    CREATED_AT = "createdAt"
    DUE_DATE = "dueDate"
    COMPLETED_AT = "completedAt"


class SourceValue(ResponseModel):
    """A distinct value of a column, with what it would mean in each enumerated field."""

    text: str
    row_count: int
    category: Category | None
    priority: Priority | None
    status: ReportStatus | None


class SourceColumn(ResponseModel):
    header: str
    # The most frequent values first; a long tail is cut off.
    values: list[SourceValue]
    distinct_count: int


class ImportAnalysis(ResponseModel):
    sheet_names: list[str]
    sheet_name: str | None
    row_count: int
    columns: list[SourceColumn]
    suggested_columns: dict[ImportField, int]


class ImportDefaults(RequestModel):
    """For a field without a column, a blank cell, or a value that nothing maps."""

    title: Annotated[str, constrain_text(TITLE_MIN_LENGTH, TITLE_MAX_LENGTH), NoNul]
    category: Category
    priority: Priority
    status: ReportStatus


class ImportValueMaps(RequestModel):
    """Keyed by `SourceValue.text`. A value without an entry takes its suggestion."""

    category: dict[str, Category] = Field(default_factory=dict)
    priority: dict[str, Priority] = Field(default_factory=dict)
    status: dict[str, ReportStatus] = Field(default_factory=dict)


class ImportOptions(RequestModel):
    sheet_name: str | None = None
    columns: dict[ImportField, ColumnIndex]
    defaults: ImportDefaults
    values: ImportValueMaps = Field(default_factory=ImportValueMaps)
    project_id: UUID | None = None
    # Answers to the preview's questions.
    is_day_first: bool | None = None
    swaps_coordinates: bool | None = None


class RefusalReason(StrEnum):
    MISSING_COORDINATES = "missing_coordinates"
    INVALID_COORDINATES = "invalid_coordinates"
    SWAPPED_COORDINATES = "swapped_coordinates"
    INVALID_DATE = "invalid_date"
    FUTURE_DATE = "future_date"
    DATE_BEFORE_CREATION = "date_before_creation"
    TEXT_TOO_LONG = "text_too_long"
    EXTRA_CELLS = "extra_cells"
    REPEATED_REFERENCE = "repeated_reference"


class AdjustmentReason(StrEnum):
    DEFAULT_TITLE = "default_title"
    SHORTENED_TITLE = "shortened_title"


class RowNotice(ResponseModel):
    """`row_number` is the number that a spreadsheet program shows; `value` is the cell's text."""

    row_number: int
    reason: RefusalReason | AdjustmentReason
    value: str


class Position(ResponseModel):
    lat: float
    lng: float


class DateOrderQuestion(ResponseModel):
    text: str
    day_first_date: date
    month_first_date: date


class CoordinateOrderQuestion(ResponseModel):
    """`position` is the median of the rows, as the columns are labelled."""

    position: Position


class PreviewReport(Position):
    row_number: int
    title: str
    category: Category
    priority: Priority
    status: ReportStatus
    created_on: date


class FileReview(ResponseModel):
    """A question stays present after its answer. Until then, the answer true is assumed."""

    row_count: int
    date_order_question: DateOrderQuestion | None
    coordinate_order_question: CoordinateOrderQuestion | None
    refused_rows: list[RowNotice]
    adjusted_rows: list[RowNotice]
    # Evenly spaced through the file, with its outermost positions.
    sample_reports: list[PreviewReport]


class ImportPreview(FileReview):
    new_count: int
    existing_count: int


class ImportResult(ResponseModel):
    created_count: int
    existing_count: int
    refused_count: int
