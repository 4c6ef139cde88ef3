"""The response of a committed write is lost, and the phone sends the write again."""

from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import func, select, update

from berm.activity.models import ActivityEvent
from berm.delivery.models import OutgoingPush
from berm.members.models import User
from berm.notifications.models import InboxItem
from tests.reports.api import get_invalid_fields

WRITE_KINDS = ["report", "report_update", "status", "comment", "photo", "photo_removal"]


@pytest.fixture(params=WRITE_KINDS)
async def send_write(request, api, admin, factory, create_api):
    """Returns a function that sends one write, always with the same clientId."""
    assignee, other_assignee = [(await create_api("field")).member for _ in range(2)]
    report = await factory.create_report(admin, status="completed", assignee_id=assignee.user.id)
    photo = await api.add_photo(report)
    client_id = uuid4()
    if request.param == "photo_removal":
        return partial(api.remove_photo, photo, client_id)
    send_by_kind = {
        "report": partial(api.create_report, assigneeId=assignee.id),
        "report_update": partial(api.update_report, report, assigneeId=other_assignee.id),
        "status": partial(api.change_status, report, "completed", "in_progress", note="Uneven"),
        "comment": partial(api.add_comment, report),
        "photo": partial(api.upload_photo, report),
    }
    return partial(send_by_kind[request.param], clientId=client_id)


async def count_side_effects(context):
    async with context.create_session() as session:
        row_counts = [
            await session.scalar(select(func.count()).select_from(model))
            for model in (ActivityEvent, InboxItem)
        ]
        # A repeated assignment would merge into the first push instead of adding a row.
        return [*row_counts, await session.scalar(select(func.sum(OutgoingPush.merged_count)))]


async def test_a_retry_returns_the_unchanged_report(send_write):
    first_response = await send_write()

    retry_response = await send_write()

    assert (retry_response.status_code, retry_response.json()) == (200, first_response.json())


async def test_a_retry_adds_no_event_inbox_item_or_push(send_write, context):
    await send_write()
    expected_counts = await count_side_effects(context)

    await send_write()

    assert await count_side_effects(context) == expected_counts


async def test_a_retry_succeeds_after_the_user_lost_the_permission(send_write, context, admin):
    await send_write()
    async with context.create_session.begin() as session:
        await session.execute(update(User).where(User.id == admin.user.id).values(role="viewer"))

    response = await send_write()

    assert response.status_code == 200


async def test_a_retried_creation_repeats_its_notice(api):
    body = {"clientId": uuid4(), "assigneeId": uuid4()}
    await api.create_report(**body)

    response = await api.create_report(**body)

    assert response.json()["notices"] == [{"code": "assignee_unavailable", "field": "assigneeId"}]


async def test_a_retried_edit_repeats_its_notice(api, report):
    body = {"clientId": uuid4(), "title": "Too early", "updatedAt": "2027-03-01T12:00:00Z"}
    await api.update_report(report, **body)

    response = await api.update_report(report, **body)

    assert response.json()["notices"] == [{"code": "edit_superseded", "field": "title"}]


async def test_a_retried_edit_does_not_undo_a_later_one(api, report):
    body = {"clientId": uuid4(), "title": "First title"}
    await api.update_report(report, **body)
    await api.update_report(report, title="Second title")

    response = await api.update_report(report, **body)

    assert response.json()["title"] == "Second title"


async def test_a_retried_upload_does_not_restore_a_removed_photo(api, report):
    client_id = uuid4()
    [photo] = (await api.upload_photo(report, clientId=client_id)).json()["photos"]
    await api.remove_photo(photo)

    response = await api.upload_photo(report, clientId=client_id)

    assert response.json()["photos"] == []


async def test_a_client_id_cannot_be_reused_on_another_report(api, report, factory, admin):
    client_id = uuid4()
    await api.add_comment(await factory.create_report(admin), clientId=client_id)

    response = await api.add_comment(report, clientId=client_id)

    assert get_invalid_fields(response) == ["clientId"]
