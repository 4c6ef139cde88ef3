import asyncio
from datetime import timedelta

import pytest

from berm.accounts.models import Account, SignIn
from berm.accounts.tokens import encode_access_token
from tests.invitations.conftest import INVITED_ADDRESS


@pytest.fixture
def sign_in_without_membership(factory, settings, clock):
    async def create_headers(email):
        account = await factory.insert(Account(email=email, created_at=clock()))
        sign_in = await factory.insert(SignIn(account_id=account.id, created_at=clock()))
        return {"Authorization": f"Bearer {encode_access_token(settings, sign_in.id, clock())}"}

    return create_headers


async def accept_by_id(client, invitation, headers):
    path = f"/invitations/{invitation['id']}/accept"
    return await client.post(path, json={"displayName": "Noor Bakker"}, headers=headers)


async def test_token_signs_the_invitee_in_with_the_invited_role(api, client, organisation, token):
    access_token = (await api.accept(token)).json()["accessToken"]

    me = (await client.get("/me", headers={"Authorization": f"Bearer {access_token}"})).json()
    assert me["organisation"]["id"] == str(organisation.id)
    assert (me["user"]["role"], me["user"]["displayName"]) == ("inspector", "Noor Bakker")


async def test_joining_appears_in_the_activity_feed(api, client, admin, token):
    await api.accept(token)

    dashboard = (await client.get("/dashboard", headers=admin.headers)).json()
    assert [event["type"] for event in dashboard["events"]] == ["member_joined"]


async def test_token_works_once_under_parallel_use(api, token):
    responses = await asyncio.gather(*(api.accept(token) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]


async def test_token_expires_after_seven_days(api, clock, token):
    clock.advance(timedelta(days=7))

    assert (await api.accept(token)).json()["code"] == "invitation_expired"


async def test_token_is_refused_once_the_address_is_a_member_elsewhere(api, factory, token):
    await factory.create_member(await factory.create_organisation(), "admin", email=INVITED_ADDRESS)

    assert (await api.accept(token)).json()["code"] == "already_member"


async def test_two_parallel_invitations_yield_one_membership(api, clock, foreign_admin, token):
    clock.advance(timedelta(seconds=1))
    await api.invite(foreign_admin)
    other_token = await api.get_latest_token()

    responses = await asyncio.gather(api.accept(token), api.accept(other_token))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_preview_names_organisation_and_role(client, token):
    response = await client.post("/invitations/preview", json={"token": token})

    assert response.json() == {
        "organisationName": "Test Roads",
        "inviterName": "Test admin",
        "email": INVITED_ADDRESS,
        "role": "inspector",
    }


async def test_invited_address_accepts_by_id(client, invitation, sign_in_without_membership):
    headers = await sign_in_without_membership(INVITED_ADDRESS)

    await accept_by_id(client, invitation, headers)

    assert (await client.get("/me", headers=headers)).json()["user"]["role"] == "inspector"


async def test_other_address_cannot_accept_by_id(client, invitation, sign_in_without_membership):
    headers = await sign_in_without_membership("other@example.com")

    response = await accept_by_id(client, invitation, headers)

    assert response.status_code == 404
