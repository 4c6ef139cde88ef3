import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from berm.activity.models import ActivityEvent
from berm.reports import writing
from tests.reports.api import get_error, get_invalid_fields

COMPLETION_TIME = datetime(2027, 3, 10, 11, tzinfo=UTC)


async def list_events(context):
    async with context.create_session() as session:
        return (await session.execute(select(ActivityEvent.type, ActivityEvent.to_status))).all()


async def test_a_transition_records_who_acted_when_and_why(api, admin, report, clock):
    clock.advance(timedelta(days=3))

    response = await api.change_status(
        report, "new", "rejected", note=" Duplicate ", at="2027-03-11T08:00:00Z"
    )

    [change] = response.json()["statusChanges"]
    assert (change["from"], change["to"], change["byUserId"]) == ("new", "rejected", admin.id)
    assert (change["note"], change["at"]) == ("Duplicate", "2027-03-11T08:00:00Z")


async def test_a_transition_writes_an_activity_event(api, report, context):
    await api.change_status(report, "new", "inspected")

    assert await list_events(context) == [("status_changed", "inspected")]


async def test_the_history_keeps_its_order_when_clocks_disagree(api, report, clock):
    clock.advance(timedelta(hours=1))
    await api.change_status(report, "new", "inspected", at="2027-03-10T12:30:00Z")

    response = await api.change_status(report, "inspected", "planned", at="2027-03-10T12:10:00Z")

    assert [change["to"] for change in response.json()["statusChanges"]] == ["inspected", "planned"]


async def test_a_stale_from_is_409_with_the_current_status(api, factory, admin):
    report = await factory.create_report(admin, status="rejected")

    response = await api.change_status(report, "new", "inspected")

    assert get_error(response) == (409, "status_conflict")
    assert response.json()["details"] == {"status": "rejected"}


async def test_one_of_two_parallel_transitions_wins(api, report):
    responses = await asyncio.gather(
        api.change_status(report, "new", "inspected"), api.change_status(report, "new", "rejected")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len((await api.get_report(report))["statusChanges"]) == 1


@pytest.mark.parametrize("note", [None, "", "  "])
async def test_returning_work_requires_a_note(api, factory, admin, note):
    report = await factory.create_report(admin, status="completed")

    response = await api.change_status(report, "completed", "in_progress", note=note)

    assert get_invalid_fields(response) == ["note"]


@pytest.mark.parametrize(
    ("from_status", "to_status", "completed_at", "expected_completed_at"),
    [
        pytest.param("in_progress", "completed", None, "2027-03-10T12:00:00Z", id="set"),
        pytest.param("completed", "closed", COMPLETION_TIME, "2027-03-10T11:00:00Z", id="kept"),
        pytest.param("completed", "in_progress", COMPLETION_TIME, None, id="cleared on return"),
        pytest.param("closed", "new", COMPLETION_TIME, None, id="cleared on reopening"),
    ],
)
async def test_the_completion_time_follows_the_status(
    api, factory, admin, from_status, to_status, completed_at, expected_completed_at
):
    report = await factory.create_report(admin, status=from_status, completed_at=completed_at)

    response = await api.change_status(report, from_status, to_status, note="Checked")

    assert response.json()["completedAt"] == expected_completed_at


async def test_a_failure_before_the_commit_stores_no_part_of_a_transition(
    api, report, context, monkeypatch
):
    async def lose_connection(*_args, **_kwargs):
        raise OperationalError("NOTIFY", None, ConnectionResetError())

    monkeypatch.setattr(writing, "publish_change", lose_connection)

    response = await api.change_status(report, "new", "inspected")

    stored = await api.get_report(report)
    assert get_error(response) == (503, "service_unavailable")
    assert (stored["status"], stored["statusChanges"], await list_events(context)) == (
        "new",
        [],
        [],
    )
