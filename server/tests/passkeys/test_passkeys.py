from datetime import timedelta

import pytest
from webauthn.helpers import bytes_to_base64url, encode_cbor

from tests.accounts.helpers import build_headers
from tests.passkeys.authenticator import USER_PRESENT, Authenticator


async def register(client, member, authenticator):
    ceremony = (await client.post("/me/passkeys/options", headers=member.headers)).json()
    credential = authenticator.create_credential(ceremony["options"])
    body = {"challengeId": ceremony["challengeId"], "credential": credential}
    return await client.post("/me/passkeys", json=body, headers=member.headers)


async def sign_challenge(client, authenticator):
    ceremony = (await client.post("/auth/passkey/options")).json()
    credential = authenticator.get_credential(ceremony["options"])
    return {"challengeId": ceremony["challengeId"], "credential": credential}


async def sign_in(client, authenticator):
    return await client.post(
        "/auth/passkey/verify", json=await sign_challenge(client, authenticator)
    )


async def list_passkeys(client, member):
    return (await client.get("/me/passkeys", headers=member.headers)).json()["items"]


@pytest.fixture
async def authenticator(client, admin):
    authenticator = Authenticator()
    (await register(client, admin, authenticator)).raise_for_status()
    return authenticator


async def test_passkey_signs_its_owner_in(client, admin, authenticator):
    tokens = (await sign_in(client, authenticator)).json()

    me = (await client.get("/me", headers=build_headers(tokens))).json()

    assert me["user"]["id"] == admin.id


async def test_android_origin_is_accepted(client, authenticator):
    authenticator.origin = "android:apk-key-hash:" + "_" * 42 + "8"

    assert (await sign_in(client, authenticator)).status_code == 200


async def test_foreign_origin_is_refused(client, authenticator):
    authenticator.origin = "https://other.example"

    assert (await sign_in(client, authenticator)).json()["code"] == "passkey_invalid"


async def test_unverified_user_is_refused(client, authenticator):
    authenticator.flags = USER_PRESENT

    assert (await sign_in(client, authenticator)).json()["code"] == "passkey_invalid"


async def test_signature_of_another_key_is_refused(client, authenticator):
    authenticator.private_key = Authenticator().private_key

    assert (await sign_in(client, authenticator)).json()["code"] == "passkey_invalid"


async def test_signed_challenge_works_once(client, authenticator):
    body = await sign_challenge(client, authenticator)
    await client.post("/auth/passkey/verify", json=body)

    response = await client.post("/auth/passkey/verify", json=body)

    assert response.json()["code"] == "passkey_invalid"


async def test_challenge_expires(client, clock, authenticator):
    body = await sign_challenge(client, authenticator)
    clock.advance(timedelta(minutes=5))

    response = await client.post("/auth/passkey/verify", json=body)

    assert response.json()["code"] == "passkey_invalid"


@pytest.mark.parametrize(
    "field", ["clientDataJSON", "authenticatorData", "signature", "userHandle"]
)
async def test_malformed_credential_is_refused(client, authenticator, field):
    body = await sign_challenge(client, authenticator)
    body["credential"]["response"][field] = "A"

    response = await client.post("/auth/passkey/verify", json=body)

    assert response.json()["code"] == "passkey_invalid"


@pytest.mark.parametrize(
    "attestation",
    [1, [], {}, {"fmt": "none"}, {"fmt": "none", "attStmt": 1, "authData": "text"}],
    ids=str,
)
async def test_malformed_attestation_is_refused(client, admin, attestation):
    ceremony = (await client.post("/me/passkeys/options", headers=admin.headers)).json()
    credential = Authenticator().create_credential(ceremony["options"])
    credential["response"]["attestationObject"] = bytes_to_base64url(encode_cbor(attestation))
    body = {"challengeId": ceremony["challengeId"], "credential": credential}

    response = await client.post("/me/passkeys", json=body, headers=admin.headers)

    assert response.json()["code"] == "passkey_invalid"


async def test_list_shows_the_last_use(client, admin, authenticator):
    await sign_in(client, authenticator)

    [passkey] = await list_passkeys(client, admin)

    assert passkey["lastUsedAt"] == "2027-03-10T12:00:00Z"


async def test_removed_passkey_no_longer_signs_in(client, admin, authenticator):
    [passkey] = await list_passkeys(client, admin)

    await client.delete(f"/me/passkeys/{passkey['id']}", headers=admin.headers)

    assert (await sign_in(client, authenticator)).json()["code"] == "passkey_unknown"


async def test_another_account_cannot_remove_the_passkey(
    client, admin, foreign_admin, authenticator
):
    [passkey] = await list_passkeys(client, admin)

    response = await client.delete(f"/me/passkeys/{passkey['id']}", headers=foreign_admin.headers)

    assert response.status_code == 404


async def test_another_account_cannot_register_the_credential(client, foreign_admin, authenticator):
    response = await register(client, foreign_admin, authenticator)

    assert response.json()["code"] == "passkey_invalid"


async def test_eleventh_passkey_is_refused(client, admin):
    for _ in range(10):
        await register(client, admin, Authenticator())

    response = await client.post("/me/passkeys/options", headers=admin.headers)

    assert response.json()["code"] == "passkey_limit_reached"
