from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from berm.members.models import User
from berm.organisations.models import Organisation
from berm.positions.models import MemberPosition

POSITION = {"lat": 52.1, "lng": 5.1}


@pytest.fixture
async def organisation(factory):
    return await factory.create_organisation(location_sharing=True)


@pytest.fixture
async def worker(factory, organisation):
    return await factory.create_member(organisation, "field", share_location=True)


async def post_position(client, member, position=POSITION):
    return await client.post("/positions", json=position, headers=member.headers)


async def list_positions(client, member):
    return (await client.get("/positions", headers=member.headers)).json()["items"]


async def count_positions(context):
    async with context.create_session() as session:
        return await session.scalar(select(func.count()).select_from(MemberPosition))


async def test_colleagues_see_a_position_with_the_servers_time(client, worker, admin):
    await post_position(client, worker)

    assert await list_positions(client, admin) == [
        {"userId": worker.id, **POSITION, "at": "2027-03-10T12:00:00Z"}
    ]


async def test_a_new_position_replaces_the_previous_one(client, worker):
    await post_position(client, worker)

    await post_position(client, worker, {"lat": 53, "lng": 6})

    assert [item["lat"] for item in await list_positions(client, worker)] == [53]


@pytest.mark.parametrize(("location_sharing", "share_location"), [(False, True), (True, False)])
async def test_a_position_is_refused_unless_both_switches_are_on(
    client, context, factory, location_sharing, share_location
):
    organisation = await factory.create_organisation(location_sharing=location_sharing)
    member = await factory.create_member(organisation, "field", share_location=share_location)

    response = await post_position(client, member)

    assert (response.status_code, response.json()["code"]) == (403, "location_sharing_disabled")
    assert await count_positions(context) == 0


@pytest.mark.parametrize(
    ("age", "expected_count"), [(timedelta(hours=8), 1), (timedelta(hours=8, seconds=1), 0)]
)
async def test_a_position_is_visible_for_eight_hours(client, clock, worker, age, expected_count):
    await post_position(client, worker)

    clock.advance(age)

    assert len(await list_positions(client, worker)) == expected_count


@pytest.mark.parametrize(
    "statement",
    [
        update(Organisation).values(location_sharing=False),
        update(User).where(User.role == "field").values(share_location=False),
        update(User).where(User.role == "field").values(status="disabled"),
    ],
    ids=["organisation switch", "member switch", "disabled member"],
)
async def test_a_stored_position_is_hidden_once_sharing_ends(
    client, context, worker, admin, statement
):
    await post_position(client, worker)

    async with context.create_session.begin() as session:
        await session.execute(statement)

    assert await list_positions(client, admin) == []


async def test_another_organisation_sees_no_position(client, worker, foreign_admin):
    await post_position(client, worker)

    assert await list_positions(client, foreign_admin) == []


@pytest.mark.parametrize(
    "position", [{"lat": 91, "lng": 5}, {"lat": 52, "lng": -181}, {"lat": 0, "lng": 0}]
)
async def test_invalid_coordinates_are_refused(client, worker, position):
    assert (await post_position(client, worker, position)).status_code == 422
