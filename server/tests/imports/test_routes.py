import asyncio
import io
import json

import pytest
import xlsxwriter
from sqlalchemy import select

from berm.activity.models import ActivityEvent
from berm.imports import service, staging
from berm.limits import IMPORT_MAX_BYTES
from berm.reports.models import Report
from tests.imports.files import DEFAULTS

WITH_IDS = "ID,Title,Lat,Lng\nA-1,Kerb broken,52.1,5.1\nA-2,Gully blocked,52.2,5.2\n"
IDENTICAL_ROWS = "Title,Lat,Lng\nPothole,52.1,5.1\nPothole,52.1,5.1\n"


async def post_file(client, member, path, content, data=None):
    files = {"file": ("work.csv", content)}
    return await client.post(path, files=files, data=data, headers=member.headers)


async def import_file(client, member, content, path="/imports", **options):
    analysis = (await post_file(client, member, "/imports/analysis", content)).json()
    options = {"columns": analysis["suggestedColumns"], "defaults": DEFAULTS, **options}
    return await post_file(client, member, path, content, {"options": json.dumps(options)})


async def fetch_all(context, statement):
    async with context.create_session() as session:
        return (await session.scalars(statement)).all()


async def test_import_continues_the_numbers_and_keeps_references(client, factory, admin):
    await factory.create_report(admin)

    await import_file(client, admin, WITH_IDS)

    feed = await client.get("/reports", params={"afterVersion": 1}, headers=admin.headers)
    items = [(item["number"], item["reference"]) for item in feed.json()["items"]]
    assert items == [(2, "A-1"), (3, "A-2")]


async def test_preview_writes_nothing(client, context, admin):
    preview = await import_file(client, admin, WITH_IDS, "/imports/preview")

    assert preview.json()["newCount"] == 2
    assert await fetch_all(context, select(Report)) == []


@pytest.mark.parametrize("content", [WITH_IDS, IDENTICAL_ROWS], ids=["ids", "no ids"])
async def test_second_import_of_a_file_adds_nothing(client, admin, content):
    await import_file(client, admin, content)

    response = await import_file(client, admin, content)

    assert response.json() == {"createdCount": 0, "existingCount": 2, "refusedCount": 0}


async def test_extended_file_adds_only_its_new_rows(client, admin):
    await import_file(client, admin, IDENTICAL_ROWS)

    response = await import_file(client, admin, IDENTICAL_ROWS + "Pothole,52.1,5.1\n")

    assert response.json()["createdCount"] == 1


async def test_same_id_at_another_position_is_another_report(client, admin):
    await import_file(client, admin, WITH_IDS)

    response = await import_file(client, admin, "ID,Title,Lat,Lng\nA-1,Lamp out,52.3,5.3\n")

    assert response.json()["createdCount"] == 1


async def test_concurrent_imports_of_a_file_add_it_once(client, context, admin):
    await asyncio.gather(*(import_file(client, admin, WITH_IDS) for _ in range(2)))

    assert sorted(await fetch_all(context, select(Report.number))) == [1, 2]


async def test_rows_that_are_imported_during_staging_are_not_added_again(
    client, admin, monkeypatch
):
    insert_staged = staging.insert_staged

    async def insert_after_another_import(*arguments):
        monkeypatch.setattr(staging, "insert_staged", insert_staged)
        await import_file(client, admin, WITH_IDS)
        return await insert_staged(*arguments)

    monkeypatch.setattr(staging, "insert_staged", insert_after_another_import)

    result = (await import_file(client, admin, WITH_IDS)).json()

    assert (result["createdCount"], result["existingCount"]) == (0, 2)


async def test_failure_after_the_insert_writes_nothing(client, context, admin, monkeypatch):
    async def raise_error(*_arguments):
        raise RuntimeError("publish_change failed")

    monkeypatch.setattr(service, "publish_change", raise_error)

    with pytest.raises(RuntimeError):
        await import_file(client, admin, WITH_IDS)

    assert await fetch_all(context, select(Report)) == []


async def test_import_adds_no_activity(client, context, admin):
    response = await import_file(client, admin, WITH_IDS)

    assert response.json()["createdCount"] == 2
    assert await fetch_all(context, select(ActivityEvent)) == []


@pytest.mark.parametrize(
    ("row", "field"),
    [("4/3/2026,52.1,5.1", "options.isDayFirst"), (",5.1,52.1", "options.swapsCoordinates")],
)
async def test_unanswered_question_blocks_the_import(client, admin, row, field):
    response = await import_file(client, admin, f"Created,Lat,Lng\n{row}\n")

    assert list(response.json()["details"]["fields"]) == [field]


@pytest.mark.parametrize(
    "query", [{}, {"language": "nl", "decimalSeparator": "comma"}, {"format": "xlsx"}]
)
async def test_export_imports_with_its_text_intact(
    client, context, factory, admin, foreign_admin, query
):
    title, description = '=Kerb; "deep", 🚧', "'-3 cm\nsecond line"
    await factory.create_report(foreign_admin, title=title, description=description)
    export = await client.get("/exports", params=query, headers=foreign_admin.headers)

    await import_file(client, admin, export.content)

    [report] = await fetch_all(context, select(Report).filter_by(org_id=admin.user.org_id))
    assert (report.title, report.description) == (title, description)


async def test_organisations_own_export_adds_nothing(client, factory, admin):
    await factory.create_report(admin, lat=52.123456789)
    export = await client.get("/exports", headers=admin.headers)

    response = await import_file(client, admin, export.content)

    assert response.json() == {"createdCount": 0, "existingCount": 1, "refusedCount": 0}


async def test_import_into_another_organisations_project_is_not_found(
    client, factory, admin, foreign_admin
):
    project = await factory.create_project(foreign_admin)

    response = await import_file(client, admin, WITH_IDS, projectId=str(project.id))

    assert response.status_code == 404


async def test_inspector_cannot_import(client, factory, organisation):
    inspector = await factory.create_member(organisation, "inspector")

    response = await post_file(client, inspector, "/imports/analysis", WITH_IDS)

    assert response.status_code == 403


async def test_file_over_the_byte_limit_is_refused(client, admin):
    response = await post_file(client, admin, "/imports/analysis", b"x" * (IMPORT_MAX_BYTES + 1))

    assert response.status_code == 413


async def test_small_workbook_with_a_distant_cell_is_refused(client, admin):
    output = io.BytesIO()
    with xlsxwriter.Workbook(output) as workbook:
        sheet = workbook.add_worksheet()
        sheet.write("A1", "Title")
        sheet.write("CA1000000", "Kerb")

    response = await post_file(client, admin, "/imports/analysis", output.getvalue())

    assert response.json()["code"] == "import_too_large"
