import pytest

from berm.projects.models import ProjectMember


@pytest.fixture
async def project(factory, admin):
    return await factory.create_project(admin)


async def put_members(client, caller, project, members):
    body = {"memberIds": [member.id for member in members]}
    return await client.put(f"/projects/{project.id}/members", json=body, headers=caller.headers)


async def test_the_new_members_replace_the_previous_ones(
    client, factory, organisation, admin, project
):
    worker = await factory.create_member(organisation, "field")
    await put_members(client, admin, project, [admin])

    response = await put_members(client, admin, project, [worker])

    assert response.json()["memberIds"] == [worker.id]


async def test_a_disabled_member_cannot_be_added(client, factory, organisation, admin, project):
    worker = await factory.create_member(organisation, "field", status="disabled")

    assert (await put_members(client, admin, project, [worker])).status_code == 422


async def test_a_member_who_was_disabled_later_can_stay(
    client, clock, factory, organisation, admin, project
):
    worker = await factory.create_member(organisation, "field", status="disabled")
    await factory.insert(ProjectMember(project_id=project.id, user_id=worker.id, added_at=clock()))

    response = await put_members(client, admin, project, [worker, admin])

    assert set(response.json()["memberIds"]) == {worker.id, admin.id}


async def test_another_organisations_member_is_not_found(client, admin, foreign_admin, project):
    assert (await put_members(client, admin, project, [foreign_admin])).status_code == 404


async def test_another_organisations_project_is_not_found(client, foreign_admin, project):
    assert (await put_members(client, foreign_admin, project, [foreign_admin])).status_code == 404


async def test_an_inspector_cannot_assign_members(client, factory, organisation, project):
    inspector = await factory.create_member(organisation, "inspector")

    assert (await put_members(client, inspector, project, [inspector])).status_code == 403
