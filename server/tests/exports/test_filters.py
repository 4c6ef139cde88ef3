from datetime import UTC, datetime

import pytest

from berm.exports import queries


async def export_numbers(client, member, **filters):
    response = await client.get(
        "/exports", params={"format": "json", **filters}, headers=member.headers
    )
    return [item["number"] for item in response.json()["items"]]


async def test_project_filter_keeps_only_that_projects_reports(client, factory, admin):
    project = await factory.create_project(admin)
    await factory.create_report(admin)
    report = await factory.create_report(admin, project_id=project.id)

    assert await export_numbers(client, admin, projectId=str(project.id)) == [report.number]


async def test_status_filter_takes_several_statuses(client, factory, admin):
    for status in ("new", "planned", "closed"):
        await factory.create_report(admin, status=status)

    assert await export_numbers(client, admin, status=["new", "closed"]) == [1, 3]


@pytest.mark.parametrize(
    ("time_zone", "day", "first_minute", "last_minute"),
    [
        ("Pacific/Auckland", "2027-02-01", "2027-01-31T11:00Z", "2027-02-01T10:59Z"),
        ("America/Los_Angeles", "2027-02-01", "2027-02-01T08:00Z", "2027-02-02T07:59Z"),
        ("Europe/Amsterdam", "2026-10-25", "2026-10-24T22:00Z", "2026-10-25T22:59Z"),
    ],
)
async def test_date_range_covers_the_whole_local_day(
    client, factory, time_zone, day, first_minute, last_minute
):
    admin = await factory.create_member(
        await factory.create_organisation(time_zone=time_zone), "admin"
    )
    first, last = (datetime.fromisoformat(text).timestamp() for text in (first_minute, last_minute))
    for seconds in (first - 60, first, last, last + 60):
        await factory.create_report(admin, created_at=datetime.fromtimestamp(seconds, UTC))

    assert await export_numbers(client, admin, startDate=day, endDate=day) == [2, 3]


async def test_completion_basis_filters_on_the_completion_date(client, factory, admin, clock):
    created_at = datetime(2026, 1, 1, tzinfo=UTC)
    await factory.create_report(admin)
    await factory.create_report(admin, created_at=created_at, completed_at=clock.now)

    numbers = await export_numbers(client, admin, dateBasis="completed", startDate="2027-03-01")

    assert numbers == [2]


async def test_reversed_date_range_is_refused(client, admin):
    filters = {"startDate": "2027-03-02", "endDate": "2027-03-01"}

    response = await client.get("/exports/count", params=filters, headers=admin.headers)

    assert list(response.json()["details"]["fields"]) == ["endDate"]


async def test_count_follows_the_filters(client, factory, admin):
    for status in ("new", "new", "closed"):
        await factory.create_report(admin, status=status)

    response = await client.get("/exports/count", params={"status": "new"}, headers=admin.headers)

    assert response.json() == {"reportCount": 2}


async def test_export_over_the_limit_is_refused_with_the_count(client, factory, admin, monkeypatch):
    monkeypatch.setattr(queries, "EXPORT_MAX_REPORTS", 2)
    for _ in range(3):
        await factory.create_report(admin)

    error = (await client.get("/exports", headers=admin.headers)).json()

    assert (error["code"], error["details"]) == ("export_too_large", {"reportCount": 3})


async def test_export_omits_other_organisations(client, factory, admin, foreign_admin):
    await factory.create_report(foreign_admin)

    assert await export_numbers(client, admin) == []


async def test_another_organisations_project_is_not_found(client, factory, admin, foreign_admin):
    project = await factory.create_project(foreign_admin)

    response = await client.get(
        "/exports", params={"projectId": str(project.id)}, headers=admin.headers
    )

    assert response.status_code == 404


@pytest.mark.parametrize(("role", "expected_status"), [("viewer", 200), ("planner", 403)])
async def test_exporting_follows_the_role(client, factory, organisation, role, expected_status):
    member = await factory.create_member(organisation, role)

    response = await client.get("/exports", headers=member.headers)

    assert response.status_code == expected_status
