import asyncio

import pytest
from sqlalchemy import select

from berm.accounts.models import SignIn
from berm.members.models import User


async def patch_member(client, actor, member, **body):
    return await client.patch(f"/members/{member.id}", json=body, headers=actor.headers)


async def list_active_admins(context):
    async with context.create_session() as session:
        query = select(User).where(User.role == "admin", User.status == "active")
        return (await session.scalars(query)).all()


@pytest.fixture
async def inspector(factory, organisation):
    return await factory.create_member(organisation, "inspector")


async def test_role_change_applies_to_the_members_current_token(client, admin, inspector):
    await patch_member(client, admin, inspector, role="admin")

    response = await patch_member(client, inspector, admin, role="viewer")

    assert response.json()["role"] == "viewer"


@pytest.mark.parametrize("role", ["manager", "inspector", "planner", "field", "viewer"])
async def test_only_an_admin_updates_members(client, factory, organisation, role):
    member = await factory.create_member(organisation, role)

    response = await patch_member(client, member, member, role="admin")

    assert response.status_code == 403


async def test_member_of_another_organisation_is_not_found(client, admin, foreign_admin):
    response = await patch_member(client, admin, foreign_admin, status="disabled")

    assert response.status_code == 404


@pytest.mark.parametrize("change", [{"role": "manager"}, {"status": "disabled"}])
async def test_last_active_admin_is_kept(client, context, admin, change):
    response = await patch_member(client, admin, admin, **change)

    assert response.json()["code"] == "last_admin"
    assert len(await list_active_admins(context)) == 1


@pytest.mark.parametrize("status", ["invited", "disabled"])
async def test_inactive_admin_is_no_successor(client, factory, organisation, admin, status):
    await factory.create_member(organisation, "admin", status=status)

    response = await patch_member(client, admin, admin, role="manager")

    assert response.json()["code"] == "last_admin"


@pytest.mark.parametrize("change", [{"role": "manager"}, {"status": "disabled"}])
async def test_two_admins_removing_each_other_leave_one(
    client, context, factory, organisation, admin, change
):
    other_admin = await factory.create_member(organisation, "admin")

    await asyncio.gather(
        patch_member(client, admin, other_admin, **change),
        patch_member(client, other_admin, admin, **change),
    )

    assert len(await list_active_admins(context)) == 1


async def test_one_admin_remains_when_a_deletion_overlaps_a_demotion(
    client, context, factory, organisation, admin
):
    other_admin = await factory.create_member(organisation, "admin")

    await asyncio.gather(
        client.delete("/me", headers=other_admin.headers),
        patch_member(client, admin, admin, role="manager"),
    )

    assert len(await list_active_admins(context)) == 1


async def test_disabling_ends_the_access_token(client, admin, inspector):
    await patch_member(client, admin, inspector, status="disabled")

    response = await client.get("/members", headers=inspector.headers)

    assert response.status_code == 401


async def test_disabling_deletes_the_position(client, factory, organisation, admin):
    await client.patch("/organisation", json={"locationSharing": True}, headers=admin.headers)
    member = await factory.create_member(organisation, "field", share_location=True)
    await client.post("/positions", json={"lat": 52, "lng": 5}, headers=member.headers)
    assert len((await client.get("/positions", headers=admin.headers)).json()["items"]) == 1

    await patch_member(client, admin, member, status="disabled")
    await patch_member(client, admin, member, status="active")

    assert (await client.get("/positions", headers=admin.headers)).json()["items"] == []


async def test_disabled_member_can_be_enabled(client, factory, organisation, admin):
    member = await factory.create_member(organisation, "field", status="disabled")

    response = await patch_member(client, admin, member, status="active")

    assert response.json()["status"] == "active"


@pytest.fixture
async def moved_member(factory, organisation, foreign_admin):
    """Disabled in `organisation`, and since then the admin of another one."""
    return await factory.insert(
        User(
            auth_id=foreign_admin.user.auth_id,
            org_id=organisation.id,
            email=foreign_admin.user.email,
            display_name="Moved",
            role="field",
            status="disabled",
            created_at=organisation.created_at,
        )
    )


async def test_member_who_joined_another_organisation_cannot_be_enabled(
    client, admin, moved_member
):
    response = await patch_member(client, admin, moved_member, status="active")

    assert response.json()["code"] == "already_member"


async def test_disabling_again_keeps_sign_ins_of_another_organisation(
    client, context, admin, foreign_admin, moved_member
):
    await patch_member(client, admin, moved_member, status="disabled")

    async with context.create_session() as session:
        assert await session.get(SignIn, foreign_admin.sign_in.id) is not None


async def test_invited_member_cannot_be_activated(client, factory, organisation, admin):
    member = await factory.create_member(organisation, "field", status="invited")

    response = await patch_member(client, admin, member, status="active")

    assert list(response.json()["details"]["fields"]) == ["status"]


async def test_list_holds_only_the_callers_organisation(client, admin, inspector, foreign_admin):
    response = await client.get("/members", headers=inspector.headers)

    assert [member["id"] for member in response.json()["items"]] == [admin.id, inspector.id]
