from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from berm.accounts.models import Language
from berm.reports.enums import Category, Priority, ReportStatus
from berm.schemas import RequestModel, ResponseModel

FilterDate = Annotated[date, Field(ge=date(1970, 1, 1), le=date(2999, 12, 31))]


class ExportFormat(StrEnum):
    CSV = "csv"
    XLSX = "xlsx"
    GEOJSON = "geojson"
    JSON = "json"


class DateBasis(StrEnum):
    CREATED = "created"
    COMPLETED = "completed"


class DecimalSeparator(StrEnum):
    POINT = "point"
    COMMA = "comma"


class ExportFilters(RequestModel):
    """Both dates are inclusive, in the organisation's time zone. No `status` means all."""

    date_basis: DateBasis = DateBasis.CREATED
    start_date: FilterDate | None = None
    end_date: FilterDate | None = None
    project_id: UUID | None = None
    status: list[ReportStatus] = Field(default_factory=list)


class ExportQuery(ExportFilters):
    format: ExportFormat = ExportFormat.CSV
    language: Language = Language.ENGLISH
    decimal_separator: DecimalSeparator = DecimalSeparator.POINT


class ExportCount(ResponseModel):
    report_count: int


class ExportedReport(ResponseModel):
    number: int
    reference: str | None
    title: str
    description: str
    category: Category
    priority: Priority
    status: ReportStatus
    project_code: str | None
    project_name: str | None
    assignee_name: str | None
    due_date: date | None
    lat: float
    lng: float
    accuracy_m: float | None
    creator_name: str
    created_at: datetime
    completed_at: datetime | None
    first_photo_id: UUID | None
    after_photo_id: UUID | None


class ExportDocument(ResponseModel):
    """The data from which the app renders the PDF."""

    items: list[ExportedReport]
