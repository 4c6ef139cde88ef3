from datetime import UTC, date, datetime

import pytest


@pytest.fixture
async def project(factory, admin):
    return await factory.create_project(admin)


async def list_projects(client, member):
    return (await client.get("/projects", headers=member.headers)).json()["items"]


@pytest.mark.parametrize(
    ("statuses", "expected_progress"),
    [
        (["closed", "completed", "rejected", "new"], 66),
        (["completed", "rejected"], 100),
        (["rejected"], 0),
        ([], 0),
    ],
)
async def test_progress_excludes_rejected_reports_and_rounds_down(
    client, factory, admin, project, statuses, expected_progress
):
    for status in statuses:
        await factory.create_report(admin, project_id=project.id, status=status)

    [listed] = await list_projects(client, admin)

    assert listed["progress"] == expected_progress


async def test_status_counts_cover_only_the_projects_reports(client, factory, admin, project):
    await factory.create_report(admin, project_id=project.id, status="in_progress")
    await factory.create_report(admin, status="new")

    [listed] = await list_projects(client, admin)

    assert {key: count for key, count in listed["statusCounts"].items() if count} == {
        "in_progress": 1
    }


async def test_overdue_follows_the_organisations_time_zone(client, clock, factory):
    clock.now = datetime(2027, 3, 9, 11, 30, tzinfo=UTC)  # 10 March, 00:30 in Auckland
    organisation = await factory.create_organisation(time_zone="Pacific/Auckland")
    admin = await factory.create_member(organisation, "admin")
    project = await factory.create_project(admin)
    for status, day in [("planned", 9), ("planned", 10), ("completed", 9)]:
        await factory.create_report(
            admin, project_id=project.id, status=status, due_date=date(2027, 3, day)
        )

    [listed] = await list_projects(client, admin)

    assert listed["overdueCount"] == 1


async def test_the_extent_bounds_the_projects_reports(client, factory, admin, project):
    await factory.create_report(admin, project_id=project.id, lat=52, lng=6, status="new")
    await factory.create_report(admin, project_id=project.id, lat=53, lng=5, status="closed")

    [listed] = await list_projects(client, admin)

    assert listed["extent"] == {"south": 52, "west": 5, "north": 53, "east": 6}


async def test_a_project_without_reports_has_no_extent(client, admin, project):
    [listed] = await list_projects(client, admin)

    assert listed["extent"] is None


async def test_a_field_worker_reads_project_names(client, factory, organisation, project):
    worker = await factory.create_member(organisation, "field")

    assert [item["name"] for item in await list_projects(client, worker)] == [project.name]


async def test_another_organisation_sees_no_project(client, foreign_admin, project):
    assert await list_projects(client, foreign_admin) == []
