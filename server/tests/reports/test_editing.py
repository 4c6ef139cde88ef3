import asyncio
from datetime import timedelta

import pytest

from tests.reports.api import get_error, get_invalid_fields

EARLIER = "2027-03-10T12:10:00Z"
LATER = "2027-03-10T12:20:00Z"


@pytest.fixture(autouse=True)
def advance_clock_past_the_edits(report, clock):
    clock.advance(timedelta(hours=1))


async def test_an_edit_changes_only_the_fields_that_it_holds(api, report):
    edited = (await api.update_report(report, priority="urgent")).json()

    assert (edited["priority"], edited["title"]) == ("urgent", report.title)


async def test_null_clears_an_optional_field(api, factory, admin):
    report = await factory.create_report(admin, assignee_id=admin.user.id)

    response = await api.update_report(report, assigneeId=None)

    assert response.json()["assigneeId"] is None


async def test_parallel_edits_of_different_fields_both_survive(api, report):
    await asyncio.gather(
        api.update_report(report, title="Sunken manhole", updatedAt=LATER),
        api.update_report(report, priority="high", updatedAt=EARLIER),
    )

    stored = await api.get_report(report)
    assert (stored["title"], stored["priority"]) == ("Sunken manhole", "high")


async def test_the_later_edit_wins_when_it_syncs_last(api, report):
    await api.update_report(report, title="Earlier title", updatedAt=EARLIER)

    edited = (await api.update_report(report, title="Later title", updatedAt=LATER)).json()

    assert (edited["title"], edited["notices"]) == ("Later title", [])


async def test_an_earlier_edit_that_syncs_last_loses_with_a_notice(api, report):
    await api.update_report(report, title="Later title", updatedAt=LATER)

    edited = (await api.update_report(report, title="Earlier title", updatedAt=EARLIER)).json()

    assert edited["title"] == "Later title"
    assert edited["notices"] == [{"code": "edit_superseded", "field": "title"}]


async def test_an_earlier_edit_to_the_same_value_gets_no_notice(api, report):
    await api.update_report(report, priority="high", updatedAt=LATER)

    response = await api.update_report(report, priority="high", updatedAt=EARLIER)

    assert response.json()["notices"] == []


async def test_a_clock_that_is_a_year_fast_gains_no_precedence(api, report, clock):
    await api.update_report(report, title="Fast clock", updatedAt="2028-03-10T12:00:00Z")
    clock.advance(timedelta(seconds=1))

    response = await api.update_report(report, title="Correct clock", updatedAt=clock.now)

    assert response.json()["title"] == "Correct clock"


async def test_an_edit_dated_before_the_creation_loses(api, report):
    response = await api.update_report(report, title="Slow clock", updatedAt="2026-03-10T12:00:00Z")

    assert response.json()["title"] == report.title


async def test_the_coordinates_and_accuracy_are_one_field(api, report):
    await api.update_report(report, lat=52.1, lng=5.1, updatedAt=LATER)

    response = await api.update_report(report, lat=53, lng=6, accuracyM=8, updatedAt=EARLIER)

    edited = response.json()
    assert (edited["lat"], edited["lng"], edited["accuracyM"]) == (52.1, 5.1, None)


async def test_a_manual_pin_clears_the_accuracy(api, factory, admin):
    report = await factory.create_report(admin, accuracy_m=12)

    response = await api.update_report(report, lat=52.1, lng=5.1)

    assert response.json()["accuracyM"] is None


async def test_a_latitude_without_a_longitude_is_refused(api, report):
    response = await api.update_report(report, lat=52.1)

    assert get_invalid_fields(response) == ["lng"]


async def test_an_edit_cannot_change_the_status(api, report):
    response = await api.update_report(report, status="closed")

    assert response.json()["status"] == "new"


async def test_an_unavailable_assignee_leaves_the_current_one(api, create_api, factory, admin):
    report = await factory.create_report(admin, assignee_id=admin.user.id)
    disabled = (await create_api("field", status="disabled")).member

    edited = (await api.update_report(report, assigneeId=disabled.id)).json()

    assert edited["assigneeId"] == admin.id
    assert edited["notices"] == [{"code": "assignee_unavailable", "field": "assigneeId"}]


@pytest.mark.parametrize("status", ["closed", "rejected"])
async def test_a_final_report_locks_its_fields(api, factory, admin, status):
    report = await factory.create_report(admin, status=status)

    response = await api.update_report(report, title="Another title")

    assert get_error(response) == (422, "report_locked")


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("manager", 200), ("inspector", 200), ("planner", 200), ("field", 403), ("viewer", 403)],
)
async def test_editing_a_colleagues_report_by_role(create_api, report, role, expected_status):
    member_api = await create_api(role)

    response = await member_api.update_report(report, title="Another title")

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("status", "body", "expected_status"),
    [
        ("new", {"title": "Another title"}, 200),
        ("inspected", {"title": "Another title"}, 403),
        ("new", {"assigneeId": None}, 403),
        ("new", {"dueDate": "2027-04-01"}, 403),
    ],
)
async def test_a_field_worker_edits_their_own_report_while_new_and_cannot_schedule_it(
    create_api, factory, status, body, expected_status
):
    field_worker = await create_api("field")
    report = await factory.create_report(field_worker.member, status=status)

    response = await field_worker.update_report(report, **body)

    assert response.status_code == expected_status
