"""Turns the bytes of a CSV file or a workbook into rows of text."""

import csv
import io
import zipfile
from collections.abc import Iterable, Iterator
from dataclasses import dataclass

import charset_normalizer
import clevercsv
from python_calamine import CalamineError, CalamineWorkbook, SheetVisibleEnum

from berm.errors import ApiError, ErrorCode
from berm.exports.formulas import unescape_formula

ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# The default rejects measurements such as "±5°" as implausible text.
MAX_MESS_RATIO = 10
DELIMITERS = [",", ";", "\t"]
DIALECT_SAMPLE_LENGTH = 30_000
MAX_EXPANDED_BYTES = 200 * 1024 * 1024


@dataclass(frozen=True)
class Sheet:
    rows: Iterable[list[str]]
    name: str | None = None
    sibling_names: tuple[str, ...] = ()


def read_sheet(content: bytes, sheet_name: str | None) -> Sheet:
    if zipfile.is_zipfile(io.BytesIO(content)):
        return read_workbook(content, sheet_name)
    return Sheet(read_csv(content))


def read_csv(content: bytes) -> Iterator[list[str]]:
    decoded = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, threshold=MAX_MESS_RATIO
    ).best()
    if decoded is None or "\x00" in (text := str(decoded)):
        raise ApiError(ErrorCode.IMPORT_UNREADABLE, "The file is neither CSV text nor a workbook")

    dialect = clevercsv.Sniffer().sniff(text[:DIALECT_SAMPLE_LENGTH], delimiters=DELIMITERS)
    # Only the delimiter is taken: the sample may hold no quotes although later rows do.
    delimiter = (dialect and dialect.delimiter) or ","
    # Without `strict`, an unclosed quote silently swallows the rows after it.
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_count = 0
    try:
        for cells in reader:
            row_count += 1
            yield [unescape_formula(cell).strip() for cell in cells]
    except csv.Error as error:
        raise ApiError(
            ErrorCode.IMPORT_MALFORMED_ROW,
            f"Row {row_count + 1} is not valid CSV: {error}",
            {"rowNumber": row_count + 1},
        ) from error


def read_workbook(content: bytes, sheet_name: str | None) -> Sheet:
    """Without `sheet_name`, read the visible sheet with the most rows."""
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            expanded_bytes = sum(member.file_size for member in archive.infolist())
        if expanded_bytes > MAX_EXPANDED_BYTES:
            raise ApiError(
                ErrorCode.IMPORT_TOO_LARGE,
                f"The workbook expands to {expanded_bytes} bytes, over {MAX_EXPANDED_BYTES}",
            )
        workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
        names = tuple(
            metadata.name
            for metadata in workbook.sheets_metadata
            if metadata.visible == SheetVisibleEnum.Visible
        )
        sheets = (
            workbook.get_sheet_by_name(name, load_merged_cells=False)
            for name in ([sheet_name] if sheet_name else names)
        )
        sheet = max(sheets, key=lambda candidate: candidate.height)
    except (CalamineError, zipfile.BadZipFile, ValueError) as error:
        raise ApiError(ErrorCode.IMPORT_UNREADABLE, f"Invalid workbook: {error}") from error

    rows = sheet.to_python(skip_empty_area=False)
    return Sheet(([format_cell(cell) for cell in row] for row in rows), sheet.name, names)


def format_cell(cell: object) -> str:
    # A workbook stores the ID 12 as 12.0.
    if isinstance(cell, float) and cell.is_integer():
        return str(int(cell))
    return str(cell).replace("\x00", "").strip()
