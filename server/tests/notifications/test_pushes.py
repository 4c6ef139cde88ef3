from datetime import timedelta

import pytest
from sqlalchemy import select

from berm.delivery.attempts import deliver_push
from berm.delivery.models import OutgoingPush
from berm.notifications.pushes import ASSIGNMENT_PUSH_DELAY


class RecordingGateway:
    def __init__(self):
        self.messages = []

    async def send(self, message):
        self.messages.append(message)


@pytest.fixture(autouse=True)
async def register_push_tokens(client, admin, worker):
    await client.put("/me/push-token", json={"token": "admin-phone"}, headers=admin.headers)
    await client.put("/me/push-token", json={"token": "worker-phone"}, headers=worker.headers)


@pytest.fixture
def deliver_pushes(context, clock):
    """Run the delivery task of every stored push, and return the messages that it sent."""

    async def deliver_all():
        gateway = RecordingGateway()
        async with context.create_session.begin() as session:
            for push_id in (await session.scalars(select(OutgoingPush.id))).all():
                await deliver_push(session, gateway, push_id, clock())
        return gateway.messages

    return deliver_all


async def test_comment_is_pushed_to_the_assignee(actions, deliver_pushes, admin, assigned_report):
    await actions.comment(admin, assigned_report, "Bring the pump")

    [message] = await deliver_pushes()
    assert (message.tokens, message.report_id) == (["worker-phone"], assigned_report.id)
    assert message.body == "Test admin: Bring the pump"


async def test_assignees_own_comment_is_not_pushed(
    actions, deliver_pushes, worker, assigned_report
):
    await actions.comment(worker, assigned_report)

    assert await deliver_pushes() == []


async def test_self_assignment_is_not_pushed(actions, deliver_pushes, admin):
    await actions.create(admin, assigneeId=admin.id)

    assert await deliver_pushes() == []


async def test_comment_toggle_silences_comments(
    client, actions, deliver_pushes, admin, worker, assigned_report
):
    await client.patch("/me", json={"notifyOnComment": False}, headers=worker.headers)

    await actions.comment(admin, assigned_report)

    assert await deliver_pushes() == []


async def test_assignment_toggle_silences_assignments(
    client, actions, deliver_pushes, admin, worker
):
    await client.patch("/me", json={"notifyOnAssignment": False}, headers=worker.headers)

    await actions.create(admin, assigneeId=worker.id)

    assert await deliver_pushes() == []


async def test_push_uses_the_recipients_language(client, actions, deliver_pushes, admin, worker):
    await client.patch("/me", json={"language": "nl"}, headers=worker.headers)

    await actions.create(admin, assigneeId=worker.id)

    [message] = await deliver_pushes()
    assert message.body == "Test admin heeft deze melding aan jou toegewezen"


async def test_slow_batch_of_sixty_assignments_sends_one_push(
    actions, clock, deliver_pushes, admin, worker
):
    await actions.create(admin, assigneeId=worker.id)
    messages = []
    for _ in range(59):
        clock.advance(timedelta(seconds=1))
        await actions.create(admin, assigneeId=worker.id)
        messages += await deliver_pushes()

    clock.advance(ASSIGNMENT_PUSH_DELAY)
    messages += await deliver_pushes()

    assert [(message.title, message.report_id) for message in messages] == [
        ("60 reports were assigned to you", None)
    ]


async def test_disabled_member_receives_no_queued_push(
    client, actions, deliver_pushes, admin, worker, assigned_report
):
    await actions.comment(admin, assigned_report)

    await client.patch(f"/members/{worker.id}", json={"status": "disabled"}, headers=admin.headers)

    assert await deliver_pushes() == []
