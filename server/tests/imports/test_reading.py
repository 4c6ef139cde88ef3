import io
import zipfile
from datetime import date

import pytest

from berm.errors import ApiError
from berm.imports import reading
from berm.imports.analysis import analyse_file
from berm.limits import IMPORT_MAX_ROWS
from tests.imports.files import build_workbook, read_reports

CLEAN = (
    "ID,Title,Category,Created,Latitude,Longitude\n"
    '7,"Kolk verstopt, bij café Één",Sewerage,2027-01-20,52.091,5.122\n'
    "8,Lichtmast scheef (€ 300),Lighting,2027-02-03,52.102,5.133\n"
)
SEMICOLONS = (
    "ID;Title;Category;Created;Latitude;Longitude\n"
    "7;Kolk verstopt, bij café Één;Sewerage;20-1-2027;52,091;5,122\n"
    "8;Lichtmast scheef (€ 300);Lighting;3-2-2027;52,102;5,133\n"
)
WORKBOOK_ROWS = [
    ["ID", "Title", "Category", "Created", "Latitude", "Longitude"],
    [7, "Kolk verstopt, bij café Één", "Sewerage", date(2027, 1, 20), 52.091, 5.122],
    [8, "Lichtmast scheef (€ 300)", "Lighting", date(2027, 2, 3), 52.102, 5.133],
]
VARIANTS = {
    "semicolons and decimal commas": SEMICOLONS,
    "tabs": SEMICOLONS.replace(";", "\t"),
    "byte order mark": CLEAN.encode("utf-8-sig"),
    "UTF-16": CLEAN.encode("utf-16"),
    "Windows-1252": SEMICOLONS.encode("cp1252"),
    "CRLF": CLEAN.replace("\n", "\r\n"),
    "title rows": "Open work, north district\nPrinted 1 March\n\n" + SEMICOLONS,
    "blank rows": CLEAN.replace("\n", "\n\n,,,,,\n"),
    "Dutch upper-case headers": CLEAN.replace(
        CLEAN.splitlines()[0], "MELDINGNUMMER,TITEL,CATEGORIE,MELDDATUM,BREEDTEGRAAD,LENGTEGRAAD"
    ),
    "workbook": build_workbook(Reports=WORKBOOK_ROWS),
    "workbook with a cover": build_workbook(Cover=[["Open work"]], Reports=WORKBOOK_ROWS),
}


def read_without_row_numbers(content):
    return [report | {"row_number": None} for report in read_reports(content)]


def get_error(content):
    with pytest.raises(ApiError) as raised:
        analyse_file(content, None)
    return raised.value


def test_clean_file_keeps_its_text():
    titles = [report["title"] for report in read_reports(CLEAN)]

    assert titles == ["Kolk verstopt, bij café Één", "Lichtmast scheef (€ 300)"]


@pytest.mark.parametrize("variant", VARIANTS)
def test_file_as_people_save_it_reads_like_the_clean_one(variant):
    assert read_without_row_numbers(VARIANTS[variant]) == read_without_row_numbers(CLEAN)


def test_windows_1252_text_full_of_symbols_is_read():
    [report] = read_reports("Title,Lat,Lng\n±5° ±5° ±5° ±5° ½ ½,52,5\n".encode("cp1252"))

    assert report["title"] == "±5° ±5° ±5° ±5° ½ ½"


def test_row_numbers_count_title_and_blank_rows():
    reports = read_reports("Open work\n\n" + CLEAN)

    assert [report["row_number"] for report in reports] == [4, 5]


def test_chosen_sheet_is_read():
    workbook = build_workbook(All=WORKBOOK_ROWS, North=WORKBOOK_ROWS[:2])

    assert len(read_reports(workbook, sheet_name="North")) == 1


def test_unclosed_quote_is_refused_with_its_row():
    error = get_error(b'Title,Lat,Lng\nKerb,52,5\n"Gully,52,5\nLamp,52,5\n')

    assert (error.code, error.details) == ("import_malformed_row", {"rowNumber": 3})


@pytest.mark.parametrize("content", [b"", b"\n\n", b"Title,Lat,Lng\n"])
def test_file_without_data_rows_is_refused(content):
    assert get_error(content).code == "import_empty"


def test_binary_file_is_refused():
    assert get_error(bytes(range(256)) * 9).code == "import_unreadable"


def test_archive_that_is_no_workbook_is_refused():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        archive.writestr("notes.txt", "text")

    assert get_error(output.getvalue()).code == "import_unreadable"


def test_file_at_the_row_limit_is_accepted():
    content = b"Title,Lat,Lng\n" + b"Kerb,52,5\n" * IMPORT_MAX_ROWS

    assert analyse_file(content, None).row_count == IMPORT_MAX_ROWS


def test_file_over_the_row_limit_is_refused():
    content = b"Title,Lat,Lng\n" + b"Kerb,52,5\n" * (IMPORT_MAX_ROWS + 1)

    assert get_error(content).code == "import_too_large"


def test_workbook_that_expands_past_the_limit_is_refused(monkeypatch):
    monkeypatch.setattr(reading, "MAX_EXPANDED_BYTES", 1000)

    assert get_error(build_workbook(Reports=WORKBOOK_ROWS)).code == "import_too_large"


def test_id_of_something_else_is_not_suggested_as_the_reference():
    analysis = analyse_file(b"STREET_ID,StreetNumber,strLocation,Lat,Lng\n1,2,Canal St,52,5", None)

    assert analysis.suggested_columns == {"title": 2, "lat": 3, "lng": 4}
