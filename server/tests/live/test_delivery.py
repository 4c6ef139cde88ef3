import json
from uuid import uuid4

from sqlalchemy import text

from berm.live.publishing import Resource, publish_change
from berm.live.subscription import MAX_QUEUED_MESSAGES, Subscription
from tests.live.conftest import receive_message
from tests.reports.api import ReportApi

ALL_RESOURCES = list(Resource)


async def terminate_database_connections(context):
    """What a PostgreSQL restart does to its clients."""
    async with context.engine.connect() as connection:
        await connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
                " WHERE datname = current_database() AND pid <> pg_backend_pid()"
                " AND backend_type = 'client backend'"
            )
        )
        await connection.invalidate()


async def test_a_write_on_another_server_arrives_with_its_activity_event(api, admin, subscribe):
    websocket = await subscribe(admin)

    report = (await api.create_report()).json()

    message = await receive_message(websocket)
    assert message["resources"] == ["reports"]
    assert (message["event"]["type"], message["event"]["targetId"]) == (
        "report_created",
        report["id"],
    )


async def test_another_organisations_write_does_not_arrive(
    api, client, admin, foreign_admin, subscribe
):
    websocket = await subscribe(admin)

    await ReportApi(client, foreign_admin).create_report()
    own_report = (await api.create_report()).json()

    assert (await receive_message(websocket))["event"]["targetId"] == own_report["id"]


async def test_a_rolled_back_change_is_not_announced(api, admin, context, subscribe):
    websocket = await subscribe(admin)

    async with context.create_session() as session:
        await publish_change(session, admin.user.org_id, Resource.PROJECTS)
        await session.rollback()
    await api.create_report()

    assert (await receive_message(websocket))["resources"] == ["reports"]


async def test_clients_are_told_to_catch_up_after_a_database_outage(admin, context, subscribe):
    websocket = await subscribe(admin)

    await terminate_database_connections(context)

    assert (await receive_message(websocket))["resources"] == ALL_RESOURCES


async def test_live_updates_resume_after_a_database_outage(api, admin, context, subscribe):
    websocket = await subscribe(admin)
    await terminate_database_connections(context)
    await receive_message(websocket)

    await api.create_report()

    assert (await receive_message(websocket))["resources"] == ["reports"]


async def test_the_first_request_after_a_database_outage_succeeds(api, context):
    async with context.engine.connect(), context.engine.connect():
        pass
    await terminate_database_connections(context)

    response = await api.create_report()

    assert response.status_code == 201


async def test_a_client_that_reads_nothing_does_not_delay_others(api, admin, live_app, subscribe):
    stalled = Subscription(admin.user.org_id, admin.sign_in.id, admin.access_token)
    for _ in range(MAX_QUEUED_MESSAGES):
        stalled.send("{}")
    websocket = await subscribe(admin)

    with live_app.state.live_hub.subscribe(stalled):
        await api.create_report()

        assert (await receive_message(websocket))["resources"] == ["reports"]


def test_a_full_backlog_is_replaced_by_one_catch_up_message():
    subscription = Subscription(uuid4(), uuid4(), "token")

    for _ in range(MAX_QUEUED_MESSAGES + 1):
        subscription.send("{}")

    assert json.loads(subscription.queue.get_nowait())["resources"] == ALL_RESOURCES
    assert subscription.queue.empty()
