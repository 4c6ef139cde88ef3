import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from berm.rate_limits.dependencies import get_client_network
from tests.accounts.helpers import EMAIL, request_code, sign_in, verify_code

PROXY_ADDRESS = "127.0.0.1"
REQUESTS_PER_IP = 8


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"sign_in_requests_per_ip": REQUESTS_PER_IP})


async def post_code_request(client, email=EMAIL):
    return await client.post("/auth/code", json={"email": email})


async def request_through_proxy(app, peer_address, forwarded_address):
    """The ASGI stack that uvicorn builds when FORWARDED_ALLOW_IPS is `PROXY_ADDRESS`."""
    transport = ASGITransport(ProxyHeadersMiddleware(app, PROXY_ADDRESS), client=(peer_address, 1))
    headers = {"X-Forwarded-For": forwarded_address}
    async with AsyncClient(
        transport=transport, base_url="https://berm.example", headers=headers
    ) as client:
        return await post_code_request(client, f"{uuid4().hex}@example.com")


async def test_address_gets_five_codes_from_parallel_requests(client):
    responses = await asyncio.gather(*(post_code_request(client) for _ in range(7)))

    assert sorted(response.status_code for response in responses) == [202] * 5 + [429] * 2


async def test_refusal_states_when_to_retry(client, clock):
    for _ in range(5):
        await post_code_request(client)
    clock.advance(timedelta(minutes=5))

    response = await post_code_request(client)

    assert response.json()["details"] == {"retryAfterSeconds": 600}


async def test_refused_request_keeps_the_last_code_valid(client, context):
    codes = [await request_code(client, context) for _ in range(5)]
    await post_code_request(client)

    response = await verify_code(client, codes[-1])

    assert response.status_code == 200


async def test_limit_ends_with_its_window(client, clock):
    for _ in range(6):
        await post_code_request(client)
    clock.advance(timedelta(minutes=15))

    response = await post_code_request(client)

    assert response.status_code == 202


async def test_successful_sign_ins_do_not_count_against_the_address(client, context):
    for _ in range(5):
        await sign_in(client, context)

    response = await post_code_request(client)

    assert response.status_code == 202


async def test_clients_behind_the_proxy_have_separate_limits(app):
    for _ in range(REQUESTS_PER_IP):
        await request_through_proxy(app, PROXY_ADDRESS, "192.0.2.1")

    same_client = await request_through_proxy(app, PROXY_ADDRESS, "192.0.2.1")
    other_client = await request_through_proxy(app, PROXY_ADDRESS, "192.0.2.2")

    assert (same_client.status_code, other_client.status_code) == (429, 202)


async def test_forwarded_address_from_an_untrusted_peer_is_ignored(app):
    for index in range(REQUESTS_PER_IP):
        await request_through_proxy(app, "198.51.100.7", f"192.0.2.{index}")

    response = await request_through_proxy(app, "198.51.100.7", "192.0.2.200")

    assert response.status_code == 429


@pytest.mark.parametrize(
    ("host", "expected_network"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:aaaa::1", "2001:db8:0:1::/64"),
    ],
)
def test_client_is_identified_by_its_subscriber_network(host, expected_network):
    assert get_client_network(host) == expected_network
