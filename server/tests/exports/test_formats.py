import csv
import io
from datetime import date, datetime, timedelta
from uuid import uuid4

import openpyxl
import pytest

from berm.reports.models import Photo


async def export_file(client, member, **query):
    return await client.get("/exports", params=query, headers=member.headers)


async def export_csv_rows(client, member, delimiter=",", **query):
    text = (await export_file(client, member, **query)).content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline=""), delimiter=delimiter))


async def export_sheet(client, member):
    response = await export_file(client, member, format="xlsx")
    return openpyxl.load_workbook(io.BytesIO(response.content)).active


def get_first_row_cells(sheet):
    return {header.value: cell for header, cell in zip(sheet[1], sheet[2], strict=True)}


async def test_csv_starts_with_a_byte_order_mark_and_the_header(client, admin):
    response = await export_file(client, admin)

    assert response.content.startswith("\ufeffNumber,Title,".encode())


async def test_csv_keeps_separators_and_line_breaks_in_one_record(client, factory, admin):
    description = 'Left, right; "deep"\r\nsecond line'
    await factory.create_report(admin, description=description)

    rows = await export_csv_rows(client, admin)

    assert [row["Description"] for row in rows] == [description]


@pytest.mark.parametrize("text", ["=1+1", "+31 6", "-3 cm", "@site", "\tindented", "\rreturn"])
async def test_csv_prefixes_formula_text_with_an_apostrophe(client, factory, admin, text):
    await factory.create_report(admin, title=text)

    [row] = await export_csv_rows(client, admin)

    assert row["Title"] == f"'{text}"


async def test_csv_keeps_a_negative_coordinate_a_plain_number(client, factory, admin):
    await factory.create_report(admin, lng=-0.00005)

    [row] = await export_csv_rows(client, admin)

    assert row["Longitude"] == "-0.00005"


async def test_decimal_commas_come_with_semicolons(client, factory, admin):
    await factory.create_report(admin, lat=52.09)

    [row] = await export_csv_rows(client, admin, delimiter=";", decimalSeparator="comma")

    assert row["Latitude"] == "52,09"


async def test_dutch_csv_translates_headers_and_values(client, factory, admin):
    await factory.create_report(admin, category="sewerage")

    [row] = await export_csv_rows(client, admin, language="nl")

    assert row["Categorie"] == "Riolering"


async def test_csv_times_are_in_the_organisations_time_zone(client, factory, admin):
    await factory.create_report(admin, created_at=datetime.fromisoformat("2027-01-31T23:30Z"))

    [row] = await export_csv_rows(client, admin)

    assert row["Created"] == "2027-02-01 00:30:00"


async def test_a_deleted_author_is_a_former_member(client, factory, admin):
    await factory.create_report(admin, created_by=None)

    [row] = await export_csv_rows(client, admin)

    assert row["Created by"] == "Former member"


async def test_xlsx_types_dates_and_numbers(client, factory, admin):
    await factory.create_report(admin, due_date=date(2027, 4, 1))

    cells = get_first_row_cells(await export_sheet(client, admin))

    assert cells["Latitude"].value == 52.09
    assert cells["Due date"].value.date() == date(2027, 4, 1)
    assert cells["Created"].value.isoformat() == "2027-03-10T13:00:00"


@pytest.mark.parametrize("text", ["=1+1", "{=1+1}", "https://example.com", "007"])
async def test_xlsx_keeps_text_as_text(client, factory, admin, text):
    await factory.create_report(admin, title=text)

    cell = get_first_row_cells(await export_sheet(client, admin))["Title"]

    assert (cell.data_type, cell.value, cell.hyperlink) == ("s", text, None)


async def test_xlsx_freezes_the_header(client, admin):
    assert (await export_sheet(client, admin)).freeze_panes == "A2"


async def test_geojson_puts_the_longitude_first(client, factory, admin):
    await factory.create_report(admin, lat=52.09, lng=5.12)

    [feature] = (await export_file(client, admin, format="geojson")).json()["features"]

    assert feature["geometry"] == {"type": "Point", "coordinates": [5.12, 52.09]}


async def test_json_names_the_first_photo_and_the_latest_after_photo(client, factory, admin, clock):
    report = await factory.create_report(admin)
    photos = [
        await factory.insert(
            Photo(
                org_id=report.org_id,
                report_id=report.id,
                client_id=uuid4(),
                storage_path="unused.jpg",
                width=1,
                height=1,
                stage=stage,
                taken_at=clock.now + timedelta(minutes=index),
            )
        )
        for index, stage in enumerate(["before", "before", "after", "after"])
    ]

    [item] = (await export_file(client, admin, format="json")).json()["items"]

    assert (item["firstPhotoId"], item["afterPhotoId"]) == (str(photos[0].id), str(photos[3].id))
