import asyncio
from datetime import timedelta

import pytest

from berm.accounts.models import Account, SignInCode
from berm.delivery.models import OutgoingEmail
from tests.accounts.helpers import (
    EMAIL,
    build_headers,
    count_rows,
    list_rows,
    request_code,
    sign_in,
    verify_code,
)


def make_incorrect(code):
    return "000000" if code != "000000" else "111111"


async def guess_incorrectly(client, code, guess_count):
    return [await verify_code(client, make_incorrect(code)) for _ in range(guess_count)]


async def test_new_address_signs_in_without_a_membership(client, context):
    tokens = await sign_in(client, context)

    me = (await client.get("/me", headers=build_headers(tokens))).json()

    assert (me["email"], me["user"], me["organisation"]) == (EMAIL, None, None)


async def test_address_is_trimmed_and_lower_cased(client, context):
    code = await request_code(client, context, "  Sanne@Example.COM ")

    response = await verify_code(client, code, "sanne@example.com")

    assert response.status_code == 200


async def test_known_and_unknown_addresses_get_the_same_response(client, admin):
    known = await client.post("/auth/code", json={"email": admin.user.email})
    unknown = await client.post("/auth/code", json={"email": "nobody@example.com"})

    assert (
        (known.status_code, known.content) == (unknown.status_code, unknown.content) == (202, b"")
    )


async def test_requesting_a_code_creates_no_account(client, context):
    await request_code(client, context)

    assert await count_rows(context, Account) == 0


async def test_code_is_stored_hashed(client, context):
    code = await request_code(client, context)

    [stored] = await list_rows(context, SignInCode)

    assert code not in stored.code_hash


async def test_incorrect_code_reports_the_remaining_attempts(client, context):
    code = await request_code(client, context)

    error = (await verify_code(client, make_incorrect(code))).json()

    assert (error["code"], error["details"]) == ("code_incorrect", {"remainingAttempts": 4})


async def test_fifth_attempt_can_succeed(client, context):
    code = await request_code(client, context)
    await guess_incorrectly(client, code, 4)

    response = await verify_code(client, code)

    assert response.status_code == 200


async def test_sixth_attempt_is_refused_even_when_correct(client, context):
    code = await request_code(client, context)
    await guess_incorrectly(client, code, 5)

    response = await verify_code(client, code)

    assert response.json()["code"] == "code_expired"


async def test_parallel_guesses_get_five_attempts(client, context):
    code = await request_code(client, context)

    responses = await asyncio.gather(
        *(verify_code(client, make_incorrect(code)) for _ in range(20))
    )

    assert [response.json()["code"] for response in responses].count("code_incorrect") == 5


async def test_guesses_are_limited_across_resends(client, context):
    for _ in range(2):
        await guess_incorrectly(client, await request_code(client, context), 5)
    code = await request_code(client, context)

    response = await verify_code(client, code)

    assert response.json()["code"] == "rate_limited"


async def test_guesses_are_limited_across_hours(client, context, clock):
    for _ in range(4):
        await guess_incorrectly(client, await request_code(client, context), 5)
        clock.advance(timedelta(hours=1))
    code = await request_code(client, context)

    response = await verify_code(client, code)

    assert response.json()["code"] == "rate_limited"


async def test_code_works_once_when_submitted_in_parallel(client, context):
    code = await request_code(client, context)

    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


async def test_code_expires_after_ten_minutes(client, context, clock):
    code = await request_code(client, context)
    clock.advance(timedelta(minutes=10))

    response = await verify_code(client, code)

    assert response.json()["code"] == "code_expired"


async def test_resend_replaces_the_code(client, context):
    first_code = await request_code(client, context)
    await request_code(client, context)

    response = await verify_code(client, first_code)

    assert response.json()["code"] == "code_incorrect"


async def test_code_of_another_address_is_refused(client, context):
    await request_code(client, context)
    other_code = await request_code(client, context, "joris@example.com")

    response = await verify_code(client, other_code)

    assert response.status_code == 401


async def test_email_uses_the_requested_language(client, context):
    await client.post("/auth/code", json={"email": EMAIL, "language": "nl"})

    [email] = await list_rows(context, OutgoingEmail)

    assert email.subject.endswith("is je inlogcode voor Berm")


async def test_email_defaults_to_the_language_of_the_account(client, context, admin):
    await client.patch("/me", json={"language": "nl"}, headers=admin.headers)

    await client.post("/auth/code", json={"email": admin.user.email})

    [email] = await list_rows(context, OutgoingEmail)
    assert email.subject.endswith("is je inlogcode voor Berm")


@pytest.mark.parametrize(
    "email",
    ["", "sanne", "a@example.com\r\nBcc: b@example.com", "a\x00@example.com", "a" * 300 + "@x.nl"],
)
async def test_invalid_address_is_refused(client, email):
    response = await client.post("/auth/code", json={"email": email})

    assert list(response.json()["details"]["fields"]) == ["email"]


async def test_lone_surrogate_is_refused(client):
    response = await client.post(
        "/auth/code",
        content=rb'{"email": "\ud800@example.com"}',
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422
