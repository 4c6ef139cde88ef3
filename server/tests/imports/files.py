"""Builds import files and runs them through the planner, as the app would with its suggestions."""

import io
import json
from datetime import UTC, datetime
from uuid import uuid4

import xlsxwriter

from berm.imports.analysis import analyse_file
from berm.imports.coordinates import Point
from berm.imports.planning import Destination, plan_import
from berm.imports.schemas import ImportOptions

DEFAULTS = {
    "title": "Imported report",
    "category": "road_maintenance",
    "priority": "normal",
    "status": "new",
}
DESTINATION = Destination(
    uuid4(), "Europe/Amsterdam", Point(52.09, 5.12), datetime(2027, 3, 10, 12, tzinfo=UTC)
)


def build_workbook(**rows_by_sheet_name):
    output = io.BytesIO()
    with xlsxwriter.Workbook(output, {"default_date_format": "d-m-yyyy"}) as workbook:
        for name, rows in rows_by_sheet_name.items():
            sheet = workbook.add_worksheet(name)
            for index, row in enumerate(rows):
                sheet.write_row(index, 0, row)
    return output.getvalue()


def plan_file(content, **options):
    content = content.encode() if isinstance(content, str) else content
    columns = analyse_file(content, options.get("sheet_name")).suggested_columns
    return plan_import(
        content, ImportOptions(columns=columns, defaults=DEFAULTS, **options), DESTINATION
    )


def read_reports(content, **options):
    return json.loads(plan_file(content, **options).reports_json)


def list_refusals(content):
    return [(row.row_number, row.reason) for row in plan_file(content).review.refused_rows]
