"""Which report writes call the notification service."""

import pytest
from sqlalchemy import select

from berm.notifications.models import InboxItem


@pytest.fixture
async def assignee(factory, organisation):
    return (await factory.create_member(organisation, "field")).user


@pytest.fixture
async def completed_report(factory, admin, assignee):
    return await factory.create_report(admin, status="completed", assignee_id=assignee.id)


async def list_notifications(context):
    async with context.create_session() as session:
        return (await session.execute(select(InboxItem.recipient_id, InboxItem.type))).all()


async def test_creating_an_assigned_report_notifies_the_assignee(api, assignee, context):
    await api.create_report(assigneeId=assignee.id)

    assert await list_notifications(context) == [(assignee.id, "assignment")]


async def test_assigning_a_report_notifies_the_assignee(api, report, assignee, context):
    await api.update_report(report, assigneeId=assignee.id)

    assert await list_notifications(context) == [(assignee.id, "assignment")]


async def test_an_edit_that_keeps_the_assignee_notifies_nobody(
    api, completed_report, assignee, context
):
    await api.update_report(completed_report, assigneeId=assignee.id)

    assert await list_notifications(context) == []


async def test_a_comment_notifies_the_assignee(api, completed_report, assignee, context):
    await api.add_comment(completed_report)

    assert await list_notifications(context) == [(assignee.id, "comment")]


async def test_returning_work_notifies_the_assignee(api, completed_report, assignee, context):
    await api.change_status(completed_report, "completed", "in_progress", note="Uneven")

    assert await list_notifications(context) == [(assignee.id, "work_returned")]
