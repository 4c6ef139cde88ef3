import asyncio
from datetime import date

import pytest

PROJECT = {"code": "N229-27", "name": "N229 resurfacing", "category": "road_maintenance"}


async def post_project(client, member, **overrides):
    return await client.post("/projects", json=PROJECT | overrides, headers=member.headers)


async def patch_project(client, member, project, **changes):
    return await client.patch(f"/projects/{project.id}", json=changes, headers=member.headers)


async def test_a_created_project_is_listed_as_active(client, admin):
    response = await post_project(client, admin, startDate="2027-01-04")

    listed = (await client.get("/projects", headers=admin.headers)).json()["items"]
    assert response.status_code == 201
    assert listed == [response.json()]
    assert listed[0].items() >= {**PROJECT, "status": "active", "startDate": "2027-01-04"}.items()


async def test_the_body_cannot_choose_the_organisation(client, admin, foreign_admin):
    response = await post_project(client, admin, orgId=str(foreign_admin.user.org_id))

    assert response.json()["orgId"] == str(admin.user.org_id)


@pytest.mark.parametrize("role", ["inspector", "planner", "field", "viewer"])
async def test_only_management_creates_projects(client, factory, organisation, role):
    member = await factory.create_member(organisation, role)

    assert (await post_project(client, member)).status_code == 403


async def test_a_code_is_unique_regardless_of_case(client, admin):
    await post_project(client, admin)

    response = await post_project(client, admin, code="n229-27")

    assert (response.status_code, response.json()["code"]) == (409, "project_code_taken")


async def test_parallel_creates_with_one_code_store_one_project(client, admin):
    responses = await asyncio.gather(*(post_project(client, admin) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


async def test_two_organisations_can_use_one_code(client, admin, foreign_admin):
    await post_project(client, admin)

    assert (await post_project(client, foreign_admin)).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("code", "X" * 13),
        ("code", " "),
        ("name", "a\x00b"),
        ("name", "x" * 81),
        ("category", "railways"),
        ("endDate", "2027-01-03"),
    ],
)
async def test_an_invalid_field_is_named(client, admin, field, value):
    response = await post_project(client, admin, startDate="2027-01-04", **{field: value})

    assert response.status_code == 422
    assert list(response.json()["details"]["fields"]) == [field]


async def test_an_edit_keeps_the_omitted_fields(client, factory, admin):
    project = await factory.create_project(admin, end_date=date(2027, 6, 30))

    body = (await patch_project(client, admin, project, status="on_hold")).json()

    assert (body["status"], body["name"], body["endDate"]) == (
        "on_hold",
        project.name,
        "2027-06-30",
    )


async def test_null_clears_a_date(client, factory, admin):
    project = await factory.create_project(admin, end_date=date(2027, 6, 30))

    assert (await patch_project(client, admin, project, endDate=None)).json()["endDate"] is None


async def test_a_start_after_the_stored_end_is_refused(client, factory, admin):
    project = await factory.create_project(admin, end_date=date(2027, 6, 30))

    assert (await patch_project(client, admin, project, startDate="2027-07-01")).status_code == 422


async def test_an_edit_cannot_take_another_projects_code(client, factory, admin):
    await factory.create_project(admin, code="KR-12")
    project = await factory.create_project(admin)

    assert (await patch_project(client, admin, project, code="KR-12")).status_code == 409


async def test_a_planner_cannot_edit_a_project(client, factory, organisation, admin):
    project = await factory.create_project(admin)
    planner = await factory.create_member(organisation, "planner")

    assert (await patch_project(client, planner, project, name="Other")).status_code == 403


async def test_another_organisations_project_is_not_found(client, factory, admin, foreign_admin):
    project = await factory.create_project(admin)

    assert (await patch_project(client, foreign_admin, project, name="Other")).status_code == 404
