from datetime import date, datetime, timedelta
from uuid import uuid4

import pytest

from berm.activity.models import ActivityEvent


async def get_dashboard(client, member):
    return (await client.get("/dashboard", headers=member.headers)).json()


async def insert_report_event(factory, actor, report, at):
    await factory.insert(
        ActivityEvent(
            org_id=report.org_id,
            actor_id=actor.user.id,
            type="comment_added",
            target_id=report.id,
            at=at,
        )
    )


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("manager", 200), ("viewer", 200), ("inspector", 403), ("planner", 403), ("field", 403)],
)
async def test_access_follows_the_role(client, factory, organisation, role, expected_status):
    member = await factory.create_member(organisation, role)

    assert (await client.get("/dashboard", headers=member.headers)).status_code == expected_status


async def test_all_categories_are_listed_largest_first(client, factory, admin):
    for category in ["lighting", "sewerage", "lighting"]:
        await factory.create_report(admin, category=category)

    categories = (await get_dashboard(client, admin))["categories"]

    assert [item["reportCount"] for item in categories] == [2, 1, 0, 0, 0, 0, 0, 0]
    assert [item["category"] for item in categories[:2]] == ["lighting", "sewerage"]


async def test_the_chart_covers_thirty_days_ending_today(client, admin):
    days = (await get_dashboard(client, admin))["days"]

    assert (len(days), days[0]["day"], days[-1]["day"]) == (30, "2027-02-09", "2027-03-10")


@pytest.mark.parametrize(
    ("time_zone", "instant", "expected_day"),
    [
        ("Pacific/Auckland", "2027-03-20T00:30+13:00", "2027-03-20"),
        ("Pacific/Auckland", "2027-03-20T23:30+13:00", "2027-03-20"),
        ("America/Los_Angeles", "2027-03-13T23:30-08:00", "2027-03-13"),
        ("America/Los_Angeles", "2027-03-15T00:30-07:00", "2027-03-15"),
        ("Asia/Calcutta", "2027-03-20T00:00+05:30", "2027-03-20"),
    ],
)
async def test_the_chart_counts_a_report_on_its_local_day(
    client, clock, factory, time_zone, instant, expected_day
):
    clock.now = datetime.fromisoformat("2027-03-25T12:00Z")
    organisation = await factory.create_organisation(time_zone=time_zone)
    admin = await factory.create_member(organisation, "admin")
    at = datetime.fromisoformat(instant)
    await factory.create_report(admin, status="completed", created_at=at, completed_at=at)

    days = (await get_dashboard(client, admin))["days"]

    assert [day for day in days if day["createdCount"] or day["completedCount"]] == [
        {"day": expected_day, "createdCount": 1, "completedCount": 1}
    ]


async def test_the_backlog_describes_the_reports_that_await_a_decision(
    client, clock, factory, admin
):
    await factory.create_report(admin, priority="urgent")
    await factory.create_report(admin, created_at=clock() - timedelta(days=2))
    await factory.create_report(admin, status="inspected", priority="urgent")
    await factory.create_report(admin, status="completed", created_at=clock() - timedelta(days=9))

    assert (await get_dashboard(client, admin))["backlog"] == {
        "newCount": 2,
        "urgentNewCount": 1,
        "oldestNewCreatedAt": "2027-03-08T12:00:00Z",
        "inspectedCount": 1,
        "completedCount": 1,
    }


async def test_progress_is_listed_for_active_projects(client, factory, admin):
    project = await factory.create_project(admin)
    await factory.create_project(admin, status="closed")
    for status in ["closed", "completed", "rejected", "new"]:
        await factory.create_report(admin, project_id=project.id, status=status)

    assert (await get_dashboard(client, admin))["projects"] == [
        {"id": str(project.id), "name": project.name, "progress": 66}
    ]


async def test_the_feed_holds_the_last_twenty_events(client, clock, factory, admin):
    report = await factory.create_report(admin)
    times = [clock() - timedelta(minutes=minutes) for minutes in range(21)]
    for at in times:
        await insert_report_event(factory, admin, report, at)

    events = (await get_dashboard(client, admin))["events"]

    assert [datetime.fromisoformat(event["at"]) for event in events] == times[:20]


async def test_an_event_describes_its_report(client, clock, factory, admin):
    report = await factory.create_report(admin)
    await insert_report_event(factory, admin, report, clock())

    [event] = (await get_dashboard(client, admin))["events"]

    assert event["report"] == {
        "clientId": str(report.client_id),
        "number": 1,
        "title": report.title,
    }


async def test_a_status_event_carries_both_statuses(client, factory, admin):
    report = await factory.create_report(admin, status="completed")
    body = {"clientId": str(uuid4()), "from": "completed", "to": "in_progress", "note": "Uneven"}
    await client.post(f"/reports/{report.id}/status", json=body, headers=admin.headers)

    [event] = (await get_dashboard(client, admin))["events"]

    assert (event["fromStatus"], event["toStatus"]) == ("completed", "in_progress")


async def test_an_event_names_its_project(client, admin):
    body = {"code": "KR-12", "name": "Kromme Rijn banks", "category": "water_management"}
    await client.post("/projects", json=body, headers=admin.headers)

    [event] = (await get_dashboard(client, admin))["events"]

    assert (event["type"], event["projectName"]) == ("project_created", "Kromme Rijn banks")


async def test_another_organisations_work_changes_nothing(
    client, clock, factory, admin, foreign_admin
):
    expected = await get_dashboard(client, admin)
    project = await factory.create_project(foreign_admin)
    report = await factory.create_report(
        foreign_admin, project_id=project.id, priority="urgent", due_date=date(2027, 1, 1)
    )
    await factory.create_report(foreign_admin, status="completed", completed_at=clock())
    await insert_report_event(factory, foreign_admin, report, clock())

    assert await get_dashboard(client, admin) == expected
