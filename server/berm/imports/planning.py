"""Works out everything that an import would write, without the database."""

from dataclasses import dataclass
from datetime import datetime
from math import ceil
from operator import attrgetter
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic_core import to_json

from berm.errors import InvalidFieldError
from berm.imports.coordinates import Point, find_median, is_file_swapped, parse_point
from berm.imports.dates import infer_date_order
from berm.imports.identity import derive_client_ids
from berm.imports.reading import read_sheet
from berm.imports.rows import ParsedRow, RowFormat, RowRefusedError, parse_row
from berm.imports.schemas import (
    CoordinateOrderQuestion,
    FileReview,
    ImportField,
    ImportOptions,
    Position,
    PreviewReport,
    RefusalReason,
    RowNotice,
)
from berm.imports.tables import Table, extract_table

DATE_FIELDS = (ImportField.CREATED_AT, ImportField.DUE_DATE, ImportField.COMPLETED_AT)
SAMPLE_SIZE = 200
NOTICE_VALUE_LENGTH = 60


@dataclass(frozen=True)
class Destination:
    """The facts about the organisation that the interpretation of a file depends on."""

    org_id: UUID
    time_zone: str
    map_center: Point
    now: datetime


@dataclass(frozen=True)
class ImportPlan:
    review: FileReview
    # One string, which the API process hands to PostgreSQL without touching each row.
    reports_json: str


def parse_rows(table: Table, row_format: RowFormat) -> tuple[list[ParsedRow], list[RowNotice]]:
    accepted_rows: list[ParsedRow] = []
    refused_rows: list[RowNotice] = []
    references: set[str | None] = set()
    for row in table.rows:
        try:
            parsed_row = parse_row(row, row_format)
            if parsed_row.reference and parsed_row.reference in references:
                raise RowRefusedError(RefusalReason.REPEATED_REFERENCE, parsed_row.reference)
        except RowRefusedError as error:
            value = error.value[:NOTICE_VALUE_LENGTH]
            refused_rows.append(RowNotice(row_number=row.number, reason=error.reason, value=value))
        else:
            references.add(parsed_row.reference)
            accepted_rows.append(parsed_row)
    return accepted_rows, refused_rows


def sample_reports(rows: list[ParsedRow], time_zone: ZoneInfo) -> list[PreviewReport]:
    if not rows:
        return []
    outermost_rows = [
        find_extreme(rows, key=attrgetter(axis))
        for find_extreme in (min, max)
        for axis in ("lat", "lng")
    ]
    sample = dict.fromkeys(rows[:: ceil(len(rows) / SAMPLE_SIZE)] + outermost_rows)
    return [
        PreviewReport(**vars(row), created_on=row.created_at.astimezone(time_zone).date())
        for row in sample
    ]


def plan_import(content: bytes, options: ImportOptions, destination: Destination) -> ImportPlan:
    if not {ImportField.LAT, ImportField.LNG} <= options.columns.keys():
        raise InvalidFieldError("options.columns", "must include lat and lng")
    table = extract_table(read_sheet(content, options.sheet_name))

    def get_texts(field: ImportField) -> list[str]:
        return [row.get_cell(options.columns.get(field)) for row in table.rows]

    is_day_first, date_order_question = infer_date_order(
        text for field in DATE_FIELDS for text in get_texts(field)
    )
    if date_order_question and options.is_day_first is not None:
        is_day_first = options.is_day_first

    points = map(parse_point, get_texts(ImportField.LAT), get_texts(ImportField.LNG))
    file_median = find_median([point for point in points if point])
    coordinate_order_question = None
    swaps_coordinates = False
    if file_median and is_file_swapped(file_median, destination.map_center):
        position = Position(lat=file_median.lat, lng=file_median.lng)
        coordinate_order_question = CoordinateOrderQuestion(position=position)
        swaps_coordinates = options.swaps_coordinates is not False
        file_median = file_median.swap() if swaps_coordinates else file_median

    time_zone = ZoneInfo(destination.time_zone)
    row_format = RowFormat(
        options=options,
        column_count=len(table.headers),
        is_day_first=is_day_first,
        swaps_coordinates=swaps_coordinates,
        file_median=file_median,
        time_zone=time_zone,
        now=destination.now,
    )
    rows, refused_rows = parse_rows(table, row_format)
    review = FileReview(
        row_count=len(table.rows),
        date_order_question=date_order_question,
        coordinate_order_question=coordinate_order_question,
        refused_rows=refused_rows,
        adjusted_rows=[
            RowNotice(
                row_number=row.row_number,
                reason=row.adjustment,
                value=row.title[:NOTICE_VALUE_LENGTH],
            )
            for row in rows
            if row.adjustment
        ],
        sample_reports=sample_reports(rows, time_zone),
    )
    client_ids = derive_client_ids(destination.org_id, rows)
    reports = [
        vars(row) | {"client_id": client_id}
        for row, client_id in zip(rows, client_ids, strict=True)
    ]
    return ImportPlan(review, to_json(reports).decode())
