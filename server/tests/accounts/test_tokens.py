import asyncio
from datetime import timedelta

import jwt
import pytest
from sqlalchemy import update

from berm.accounts.models import SignIn
from tests.accounts.helpers import build_headers, sign_in


@pytest.fixture
async def tokens(client, context):
    return await sign_in(client, context)


async def refresh(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def get_me_status(client, access_token):
    return (
        await client.get("/me", headers=build_headers({"accessToken": access_token}))
    ).status_code


async def test_access_token_expires(client, clock, tokens):
    clock.advance(timedelta(minutes=15))

    assert await get_me_status(client, tokens["accessToken"]) == 401


async def test_unsigned_token_is_refused(client, tokens):
    _header, claims, _signature = tokens["accessToken"].split(".")
    header = jwt.utils.base64url_encode(b'{"alg":"none","typ":"JWT"}').decode()

    assert await get_me_status(client, f"{header}.{claims}.") == 401


async def test_refresh_token_is_not_an_access_token(client, tokens):
    assert await get_me_status(client, tokens["refreshToken"]) == 401


async def test_access_token_is_not_a_refresh_token(client, tokens):
    response = await refresh(client, {"refreshToken": tokens["accessToken"]})

    assert response.status_code == 401


async def test_refresh_yields_a_working_access_token(client, clock, tokens):
    clock.advance(timedelta(days=30))

    successor = (await refresh(client, tokens)).json()

    assert await get_me_status(client, successor["accessToken"]) == 200


async def test_refresh_token_expires_after_ninety_days(client, clock, tokens):
    clock.advance(timedelta(days=90))

    assert (await refresh(client, tokens)).status_code == 401


async def test_retry_after_a_lost_response_returns_the_same_successor(client, clock, tokens):
    lost = (await refresh(client, tokens)).json()
    clock.advance(timedelta(hours=8))

    retried = (await refresh(client, tokens)).json()

    assert retried["refreshToken"] == lost["refreshToken"] != tokens["refreshToken"]


async def test_parallel_refreshes_return_one_successor(client, tokens):
    responses = await asyncio.gather(*(refresh(client, tokens) for _ in range(5)))

    assert len({response.json()["refreshToken"] for response in responses}) == 1


async def test_reuse_after_the_successor_was_used_revokes_the_sign_in(client, tokens):
    successor = (await refresh(client, tokens)).json()
    latest = (await refresh(client, successor)).json()

    reuse = await refresh(client, tokens)

    assert reuse.status_code == 401
    assert await get_me_status(client, latest["accessToken"]) == 401


async def test_sign_in_survives_a_database_restore(client, context, tokens):
    latest = (await refresh(client, (await refresh(client, tokens)).json())).json()
    async with context.create_session.begin() as session:
        await session.execute(update(SignIn).values(refresh_generation=0))

    response = await refresh(client, latest)

    assert response.status_code == 200


async def test_sign_out_revokes_both_tokens(client, tokens):
    await client.post("/auth/sign-out", headers=build_headers(tokens))

    assert await get_me_status(client, tokens["accessToken"]) == 401
    assert (await refresh(client, tokens)).status_code == 401


async def test_sign_out_leaves_other_phones_signed_in(client, context, tokens):
    other_phone = await sign_in(client, context)

    await client.post("/auth/sign-out", headers=build_headers(tokens))

    assert await get_me_status(client, other_phone["accessToken"]) == 200
