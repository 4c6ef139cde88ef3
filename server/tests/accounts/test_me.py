import asyncio

from berm.accounts.models import SignIn
from berm.members.models import MemberStatus
from berm.positions.models import MemberPosition
from tests.accounts.helpers import build_headers, count_rows, list_rows, sign_in


async def register_push_token(client, member):
    return await client.put("/me/push-token", json={"token": "phone-1"}, headers=member.headers)


async def test_update_changes_only_the_given_fields(client, admin):
    response = await client.patch("/me", json={"notifyOnComment": False}, headers=admin.headers)

    user = response.json()["user"]
    assert (user["notifyOnComment"], user["notifyOnAssignment"]) == (False, True)


async def test_new_name_appears_in_the_member_list(client, admin):
    await client.patch("/me", json={"displayName": " Sanne "}, headers=admin.headers)

    [member] = (await client.get("/members", headers=admin.headers)).json()["items"]

    assert member["displayName"] == "Sanne"


async def test_member_cannot_change_their_own_role(client, factory, organisation):
    viewer = await factory.create_member(organisation, "viewer")

    response = await client.patch("/me", json={"role": "admin"}, headers=viewer.headers)

    assert response.json()["user"]["role"] == "viewer"


async def test_language_is_stored_before_joining(client, context):
    headers = build_headers(await sign_in(client, context))

    response = await client.patch("/me", json={"language": "nl"}, headers=headers)

    assert response.json()["language"] == "nl"


async def test_name_needs_a_membership(client, context):
    headers = build_headers(await sign_in(client, context))

    response = await client.patch("/me", json={"displayName": "Sanne"}, headers=headers)

    assert response.json()["code"] == "membership_required"


async def test_turning_location_sharing_off_deletes_the_position(client, context, factory):
    organisation = await factory.create_organisation(location_sharing=True)
    member = await factory.create_member(organisation, "field", share_location=True)
    position = {"lat": 52.1, "lng": 5.1}
    (await client.post("/positions", json=position, headers=member.headers)).raise_for_status()

    await client.patch("/me", json={"shareLocation": False}, headers=member.headers)

    assert await count_rows(context, MemberPosition) == 0


async def test_disabled_member_learns_which_organisation_disabled_them(
    client, factory, organisation
):
    member = await factory.create_member(organisation, "field", status=MemberStatus.DISABLED)

    me = (await client.get("/me", headers=member.headers)).json()

    assert (me["user"], me["disabledOrganisationName"]) == (None, "Test Roads")


async def test_push_token_moves_to_the_latest_sign_in(client, context, admin, foreign_admin):
    await register_push_token(client, admin)

    await register_push_token(client, foreign_admin)

    token_by_sign_in = {row.id: row.push_token for row in await list_rows(context, SignIn)}
    assert token_by_sign_in == {admin.sign_in.id: None, foreign_admin.sign_in.id: "phone-1"}


async def test_parallel_registrations_of_one_push_token_succeed(client, admin, foreign_admin):
    responses = await asyncio.gather(
        *(register_push_token(client, member) for member in [admin, foreign_admin] * 3)
    )

    assert {response.status_code for response in responses} == {204}
