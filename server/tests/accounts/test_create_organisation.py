import asyncio

import pytest

from tests.accounts.helpers import build_headers, sign_in

BODY = {
    "name": "Test Roads",
    "country": "NL",
    "timeZone": "Europe/Amsterdam",
    "displayName": "Sanne de Vries",
}


@pytest.fixture
async def headers(client, context):
    return build_headers(await sign_in(client, context))


async def test_creator_becomes_admin_with_the_same_tokens(client, headers):
    await client.post("/organisations", json=BODY, headers=headers)

    me = (await client.get("/me", headers=headers)).json()

    assert (me["user"]["role"], me["organisation"]["name"]) == ("admin", "Test Roads")


@pytest.mark.parametrize(
    ("country", "time_zone", "expected_center"),
    [
        ("NL", "Europe/Amsterdam", (52.37, 4.9)),
        ("US", "America/Los_Angeles", (34.05, -118.24)),
        ("NZ", "Europe/Amsterdam", (-36.87, 174.77)),
    ],
)
async def test_map_center_lies_in_the_country(client, headers, country, time_zone, expected_center):
    body = BODY | {"country": country, "timeZone": time_zone}

    organisation = (await client.post("/organisations", json=body, headers=headers)).json()

    center = (organisation["mapCenterLat"], organisation["mapCenterLng"])
    assert center == pytest.approx(expected_center, abs=0.01)


async def test_parallel_requests_create_one_organisation(client, headers):
    responses = await asyncio.gather(
        *(client.post("/organisations", json=BODY, headers=headers) for _ in range(5))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "   "),
        ("name", "x" * 81),
        ("displayName", "a\x00b"),
        ("country", "XX"),
        ("timeZone", "Mars/Olympus"),
    ],
)
async def test_invalid_field_is_named(client, headers, field, value):
    response = await client.post("/organisations", json=BODY | {field: value}, headers=headers)

    assert response.status_code == 422
    assert list(response.json()["details"]["fields"]) == [field]
