"""Describes a file's columns, for the user to confirm their meaning."""

from collections import Counter

from berm.imports.headers import suggest_columns
from berm.imports.reading import read_sheet
from berm.imports.schemas import ImportAnalysis, SourceColumn, SourceValue
from berm.imports.tables import Table, extract_table
from berm.imports.values import suggest_value
from berm.limits import TITLE_MAX_LENGTH
from berm.reports.enums import Category, Priority, ReportStatus

MAX_VALUES_PER_COLUMN = 100


def describe_column(table: Table, column_index: int) -> SourceColumn:
    counts = Counter(row.get_cell(column_index)[:TITLE_MAX_LENGTH] for row in table.rows)
    del counts[""]
    values = [
        SourceValue(
            text=text,
            row_count=row_count,
            category=suggest_value(Category, text),
            priority=suggest_value(Priority, text),
            status=suggest_value(ReportStatus, text),
        )
        for text, row_count in counts.most_common(MAX_VALUES_PER_COLUMN)
    ]
    header = table.headers[column_index][:TITLE_MAX_LENGTH]
    return SourceColumn(header=header, values=values, distinct_count=len(counts))


def analyse_file(content: bytes, sheet_name: str | None) -> ImportAnalysis:
    sheet = read_sheet(content, sheet_name)
    table = extract_table(sheet)
    return ImportAnalysis(
        sheet_names=list(sheet.sibling_names),
        sheet_name=sheet.name,
        row_count=len(table.rows),
        columns=[describe_column(table, index) for index in range(len(table.headers))],
        suggested_columns=suggest_columns(table.headers),
    )
