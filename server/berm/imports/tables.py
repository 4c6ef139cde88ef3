"""Finds the header and the data rows of a sheet."""

from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

from berm.errors import ApiError, ErrorCode
from berm.imports.headers import suggest_columns
from berm.imports.reading import Sheet
from berm.limits import IMPORT_MAX_COLUMNS, IMPORT_MAX_ROWS

HEADER_SEARCH_ROW_COUNT = 30


class Row(NamedTuple):
    number: int
    cells: list[str]

    def get_cell(self, column_index: int | None) -> str:
        if column_index is None or column_index >= len(self.cells):
            return ""
        return self.cells[column_index]


@dataclass(frozen=True)
class Table:
    headers: list[str]
    rows: list[Row]


def find_header_index(rows: list[Row]) -> int:
    """Prefer the row that names the most fields; otherwise take the first row of table width."""
    candidates = [row.cells[:IMPORT_MAX_COLUMNS] for row in rows[:HEADER_SEARCH_ROW_COUNT]]
    field_counts = [len(suggest_columns(cells)) for cells in candidates]
    if max(field_counts) >= 2:
        return field_counts.index(max(field_counts))
    filled_counts = [sum(map(bool, cells)) for cells in candidates]
    return next(
        index for index, count in enumerate(filled_counts) if count >= max(filled_counts) * 0.6
    )


def extract_table(sheet: Sheet) -> Table:
    filled_rows = (
        Row(number, cells) for number, cells in enumerate(sheet.rows, start=1) if any(cells)
    )
    rows = list(islice(filled_rows, HEADER_SEARCH_ROW_COUNT + IMPORT_MAX_ROWS + 1))
    if not rows:
        raise ApiError(ErrorCode.IMPORT_EMPTY, "The file has no rows")

    header_index = find_header_index(rows)
    headers, data_rows = rows[header_index].cells, rows[header_index + 1 :]
    if not data_rows:
        raise ApiError(ErrorCode.IMPORT_EMPTY, "The file has no rows below its header")
    if len(data_rows) > IMPORT_MAX_ROWS:
        raise ApiError(ErrorCode.IMPORT_TOO_LARGE, f"The file has over {IMPORT_MAX_ROWS} rows")
    if len(headers) > IMPORT_MAX_COLUMNS:
        raise ApiError(
            ErrorCode.IMPORT_TOO_LARGE, f"The file has over {IMPORT_MAX_COLUMNS} columns"
        )
    return Table(headers, data_rows)
