import asyncio
from datetime import timedelta

import pytest

from berm.invitations.sending import ADDRESS_LIMIT
from tests.invitations.conftest import INVITED_ADDRESS


async def list_invited_members(client, admin):
    members = (await client.get("/members", headers=admin.headers)).json()["items"]
    return [(item["email"], item["role"]) for item in members if item["status"] == "invited"]


async def test_invitee_is_listed_with_a_normalised_address(api, client, admin):
    await api.invite(admin, " Noor@Example.com ")

    assert await list_invited_members(client, admin) == [(INVITED_ADDRESS, "inspector")]


async def test_inviting_again_replaces_the_role(api, client, admin, invitation):
    await api.invite(admin, role="planner")

    assert await list_invited_members(client, admin) == [(INVITED_ADDRESS, "planner")]


async def test_parallel_invitations_create_one_member(api, client, admin):
    responses = await asyncio.gather(*(api.invite(admin) for _ in range(3)))

    assert [response.status_code for response in responses] == [201] * 3
    assert len(await list_invited_members(client, admin)) == 1


async def test_active_address_is_refused(api, admin, foreign_admin):
    response = await api.invite(admin, foreign_admin.user.email)

    assert response.json()["code"] == "already_member"


async def test_disabled_address_is_refused(api, factory, organisation, admin):
    member = await factory.create_member(organisation, "field", status="disabled")

    response = await api.invite(admin, member.user.email)

    assert response.json()["code"] == "member_disabled"


@pytest.mark.parametrize("email", ["", "noor", "noor@example.com\nBcc: a@example.com", "a\0@b.nl"])
async def test_malformed_address_is_refused(api, admin, email):
    response = await api.invite(admin, email)

    assert list(response.json()["details"]["fields"]) == ["email"]


async def test_manager_cannot_invite(api, factory, organisation):
    response = await api.invite(await factory.create_member(organisation, "manager"))

    assert response.status_code == 403


async def test_invitations_to_one_address_are_limited(api, admin):
    for _ in range(ADDRESS_LIMIT.max_hit_count):
        await api.invite(admin)

    response = await api.invite(admin)

    assert response.json()["code"] == "rate_limited"


async def test_resending_replaces_an_expired_link(api, client, clock, admin, invitation, token):
    clock.advance(timedelta(days=8))

    await client.post(f"/invitations/{invitation['id']}/resend", headers=admin.headers)

    assert (await api.accept(token)).json()["code"] == "invitation_not_found"
    assert (await api.accept(await api.get_latest_token())).status_code == 200


async def test_revoking_removes_the_member_and_the_link(api, client, admin, invitation, token):
    await client.delete(f"/invitations/{invitation['id']}", headers=admin.headers)

    assert await list_invited_members(client, admin) == []
    assert (await api.accept(token)).json()["code"] == "invitation_not_found"


async def test_accepted_invitation_cannot_be_revoked(api, client, admin, invitation, token):
    await api.accept(token)

    response = await client.delete(f"/invitations/{invitation['id']}", headers=admin.headers)

    assert response.json()["code"] == "invitation_used"


@pytest.mark.parametrize(("method", "suffix"), [("DELETE", ""), ("POST", "/resend")])
async def test_invitation_of_another_organisation_is_not_found(
    client, foreign_admin, invitation, method, suffix
):
    path = f"/invitations/{invitation['id']}{suffix}"

    response = await client.request(method, path, headers=foreign_admin.headers)

    assert response.status_code == 404


async def test_list_omits_other_organisations(api, client, admin, foreign_admin, invitation):
    await api.invite(foreign_admin)

    response = await client.get("/invitations", headers=admin.headers)

    assert response.json()["items"] == [invitation]


async def test_email_follows_the_inviters_language(api, client, admin):
    await client.patch("/me", json={"language": "nl"}, headers=admin.headers)

    await api.invite(admin)

    assert (await api.get_latest_email()).subject == "Sluit je aan bij Test Roads in Berm"


async def test_email_shows_markup_in_names_as_text(api, factory):
    organisation = await factory.create_organisation(name="<b>Roads</b>")

    await api.invite(await factory.create_member(organisation, "admin", display_name="<i>A</i>"))

    html_body = (await api.get_latest_email()).html_body
    assert "&lt;b&gt;Roads" in html_body
    assert "&lt;i&gt;A" in html_body
