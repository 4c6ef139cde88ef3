"""Serialises the rows of `localise_rows` as CSV, XLSX or GeoJSON."""

import csv
import io
from collections.abc import Callable, Iterable
from typing import Any

import xlsxwriter  # type: ignore[import-untyped]
from pydantic_core import to_json

from berm.exports.columns import COLUMNS, DECIMAL_PLACES, ColumnType, convert_rows
from berm.exports.formulas import escape_formula
from berm.exports.labels import SHEET_NAME
from berm.exports.schemas import DecimalSeparator, ExportQuery

Rows = Iterable[list[Any]]

XLSX_NUMBER_FORMATS = {ColumnType.DATE: "yyyy-mm-dd", ColumnType.DATETIME: "yyyy-mm-dd hh:mm"}
XLSX_HEADER_FORMAT = {"bold": True, "font_color": "#FFFFFF", "bg_color": "#047857"}


def get_headers(query: ExportQuery) -> list[str]:
    return [column.header.translate(query.language) for column in COLUMNS]


def write_csv(rows: Rows, query: ExportQuery) -> bytes:
    uses_decimal_comma = query.decimal_separator is DecimalSeparator.COMMA

    def format_decimal(value: float) -> str:
        text = f"{value:.{DECIMAL_PLACES}f}".rstrip("0").rstrip(".")
        return text.replace(".", ",") if uses_decimal_comma else text

    formatters: dict[ColumnType, Callable[[Any], str]] = {
        ColumnType.TEXT: escape_formula,
        ColumnType.DECIMAL: format_decimal,
        # Spreadsheet programs read a date with an offset as text.
        ColumnType.DATETIME: lambda value: str(value.replace(tzinfo=None)),
    }

    output = io.StringIO()
    writer = csv.writer(output, delimiter=";" if uses_decimal_comma else ",")
    writer.writerow(get_headers(query))
    writer.writerows(convert_rows(rows, formatters))
    return output.getvalue().encode("utf-8-sig")


def write_xlsx(rows: Rows, query: ExportQuery) -> bytes:
    output = io.BytesIO()
    with xlsxwriter.Workbook(output, {"in_memory": True, "remove_timezone": True}) as workbook:
        sheet = workbook.add_worksheet(SHEET_NAME.translate(query.language))
        # `write` alone turns text such as "=A1" or "{=A1}" into a formula.
        sheet.add_write_handler(str, xlsxwriter.worksheet.Worksheet.write_string)
        for index, column in enumerate(COLUMNS):
            number_format = XLSX_NUMBER_FORMATS.get(column.type, "General")
            cell_format = workbook.add_format({"num_format": number_format})
            sheet.set_column(index, index, column.width_in_characters, cell_format)
        sheet.write_row(0, 0, get_headers(query), workbook.add_format(XLSX_HEADER_FORMAT))
        row_index = 0
        for row_index, row in enumerate(rows, start=1):
            sheet.write_row(row_index, 0, row)
        sheet.freeze_panes(1, 0)
        sheet.autofilter(0, 0, row_index, len(COLUMNS) - 1)
    return output.getvalue()


def write_geojson(rows: Rows, _query: ExportQuery) -> bytes:
    """Property names are the column keys, so that a GIS style works in either language."""
    keys = [column.key for column in COLUMNS]
    features = []
    for row in rows:
        properties = dict(zip(keys, row, strict=True))
        coordinates = [properties.pop("lng"), properties.pop("lat")]
        features.append(
            {
                "type": "Feature",
                "id": properties["number"],
                "geometry": {"type": "Point", "coordinates": coordinates},
                "properties": properties,
            }
        )
    return to_json({"type": "FeatureCollection", "features": features})
