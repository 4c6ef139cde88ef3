from uuid import uuid4

import pytest

from tests.reports.api import ReportApi, get_error

REQUESTS_BY_ROUTE = {
    "get report": lambda api, report, photo: api.get(f"/reports/{report.id}"),
    "edit": lambda api, report, photo: api.update_report(report, title="Another title"),
    "status": lambda api, report, photo: api.change_status(report, "new", "inspected"),
    "comment": lambda api, report, photo: api.add_comment(report),
    "upload": lambda api, report, photo: api.upload_photo(report),
    "download": lambda api, report, photo: api.get(f"/photos/{photo['id']}"),
    "thumbnail": lambda api, report, photo: api.get(f"/photos/{photo['id']}/thumbnail"),
    "photo removal": lambda api, report, photo: api.remove_photo(photo),
}


@pytest.fixture
def foreign_api(client, foreign_admin):
    return ReportApi(client, foreign_admin)


@pytest.fixture(params=["projectId", "assigneeId"])
async def foreign_reference(request, factory, foreign_admin):
    project = await factory.create_project(foreign_admin)
    return {request.param: project.id if request.param == "projectId" else foreign_admin.id}


@pytest.mark.parametrize("route", REQUESTS_BY_ROUTE)
async def test_another_organisations_id_in_the_path_is_404(api, foreign_api, report, route):
    photo = await api.add_photo(report)

    response = await REQUESTS_BY_ROUTE[route](foreign_api, report, photo)

    assert get_error(response) == (404, "not_found")


async def test_another_organisations_id_in_a_creation_is_404(api, foreign_reference):
    response = await api.create_report(**foreign_reference)

    assert get_error(response) == (404, "not_found")


async def test_another_organisations_id_in_an_edit_is_404(api, report, foreign_reference):
    response = await api.update_report(report, **foreign_reference)

    assert get_error(response) == (404, "not_found")


async def test_the_feed_omits_another_organisations_reports(foreign_api, report):
    await foreign_api.create_report(title="Their own report")

    page = await foreign_api.get_feed()

    assert [item["title"] for item in page["items"]] == ["Their own report"]


async def test_one_client_id_in_two_organisations_makes_two_reports(api, foreign_api):
    client_id = uuid4()
    await api.create_report(clientId=client_id, title="First organisation")

    response = await foreign_api.create_report(clientId=client_id, title="Second organisation")

    assert (response.status_code, response.json()["title"]) == (201, "Second organisation")


async def test_another_organisations_receipt_reveals_nothing(api, foreign_api, report):
    photo, client_id = await api.add_photo(report), uuid4()
    await api.remove_photo(photo, client_id)

    response = await foreign_api.remove_photo(photo, client_id)

    assert get_error(response) == (404, "not_found")
