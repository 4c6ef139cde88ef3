from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from berm.delivery.cleanup import delete_expired_rows
from berm.notifications.inbox import PAGE_SIZE, RETENTION_PERIOD
from berm.notifications.models import InboxItem
from berm.notifications.service import EXCERPT_MAX_LENGTH


async def list_items(client, member, **params):
    response = await client.get("/inbox", params=params, headers=member.headers)
    return response.json()["items"]


async def list_types(client, member):
    return [item["type"] for item in await list_items(client, member)]


async def get_unread_count(client, member):
    return (await client.get("/inbox/unread-count", headers=member.headers)).json()["unreadCount"]


async def test_assignment_reaches_the_assignee(client, factory, actions, admin, worker):
    report = await factory.create_report(admin)

    await actions.assign(admin, report, worker)

    [item] = await list_items(client, worker)
    assert (item["type"], item["actorId"]) == ("assignment", admin.id)
    assert (item["reportId"], item["reportNumber"]) == (str(report.id), report.number)


async def test_assignment_at_creation_reaches_the_assignee(client, actions, admin, worker):
    await actions.create(admin, assigneeId=worker.id)

    assert await list_types(client, worker) == ["assignment"]


async def test_comment_reaches_assignee_and_author(
    client, factory, actions, organisation, admin, worker, assigned_report
):
    planner = await factory.create_member(organisation, "planner")

    await actions.comment(planner, assigned_report)

    assert await list_types(client, worker) == ["comment"]
    assert await list_types(client, admin) == ["comment"]


async def test_actor_is_not_notified(client, actions, worker, assigned_report):
    await actions.comment(worker, assigned_report)

    assert await list_types(client, worker) == []


async def test_repeated_comment_notifies_once(client, actions, admin, worker, assigned_report):
    client_id = str(uuid4())
    await actions.comment(admin, assigned_report, clientId=client_id)

    await actions.comment(admin, assigned_report, clientId=client_id)

    assert await list_types(client, worker) == ["comment"]


async def test_long_comment_is_shortened(client, actions, admin, worker, assigned_report):
    await actions.comment(admin, assigned_report, "x" * 2000)

    [item] = await list_items(client, worker)
    assert len(item["excerpt"]) == EXCERPT_MAX_LENGTH


async def test_returned_work_reaches_the_assignee_with_the_note(
    client, factory, actions, admin, worker
):
    report = await factory.create_report(admin, assignee_id=worker.user.id, status="completed")

    await actions.return_work(admin, report, "The joint is open")

    [item] = await list_items(client, worker)
    assert (item["type"], item["excerpt"]) == ("work_returned", "The joint is open")


@pytest.mark.parametrize(
    ("role", "expected_types"),
    [("admin", ["urgent_report"]), ("manager", ["urgent_report"]), ("planner", [])],
)
async def test_urgent_report_reaches_management(
    client, factory, actions, organisation, worker, role, expected_types
):
    member = await factory.create_member(organisation, role)

    await actions.create(worker, priority="urgent")

    assert await list_types(client, member) == expected_types


async def test_urgent_report_stays_in_its_organisation(client, actions, worker, foreign_admin):
    await actions.create(worker, priority="urgent")

    assert await list_types(client, foreign_admin) == []


async def test_normal_report_notifies_nobody(client, actions, admin, worker):
    await actions.create(worker)

    assert await list_types(client, admin) == []


async def test_pages_run_from_newest_to_oldest(client, actions, admin, worker, assigned_report):
    for index in range(PAGE_SIZE + 1):
        await actions.comment(admin, assigned_report, f"Comment {index}")
    first_page = await list_items(client, worker)

    second_page = await list_items(client, worker, beforeId=first_page[-1]["id"])

    assert [item["excerpt"] for item in second_page] == ["Comment 0"]


async def test_marking_a_report_read_spares_other_reports(
    client, actions, admin, worker, assigned_report
):
    await actions.comment(admin, assigned_report)
    await actions.create(admin, assigneeId=worker.id)

    body = {"reportId": str(assigned_report.id)}
    await client.post("/inbox/read", json=body, headers=worker.headers)

    assert await get_unread_count(client, worker) == 1


async def test_marking_all_read_spares_later_items(client, actions, admin, worker, assigned_report):
    await actions.comment(admin, assigned_report)
    [seen_item] = await list_items(client, worker)
    await actions.comment(admin, assigned_report)

    await client.post("/inbox/read", json={"throughId": seen_item["id"]}, headers=worker.headers)

    assert await get_unread_count(client, worker) == 1


async def test_marking_read_spares_other_members(client, actions, admin, worker, assigned_report):
    await actions.comment(admin, assigned_report)

    await client.post("/inbox/read", json={}, headers=admin.headers)

    assert await get_unread_count(client, worker) == 1


async def test_cleanup_deletes_only_old_items(context, clock, actions, admin, assigned_report):
    await actions.comment(admin, assigned_report, "Old")
    cleanup_time = clock() + RETENTION_PERIOD
    clock.advance(timedelta(minutes=1))
    await actions.comment(admin, assigned_report, "Recent")

    async with context.create_session.begin() as session:
        await delete_expired_rows(session, cleanup_time)

        assert (await session.scalars(select(InboxItem.excerpt))).all() == ["Recent"]
