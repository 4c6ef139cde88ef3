import asyncio
from uuid import uuid4

import pytest

from berm.accounts.models import Account
from berm.members.models import MemberStatus, User
from berm.organisations.models import Organisation
from berm.reports.models import Comment, Report
from tests.accounts.helpers import build_headers, count_rows, list_rows, sign_in

CONFIRMATION = {"deleteOrganisation": True}


@pytest.fixture
async def inspector(factory, organisation, admin):
    return await factory.create_member(organisation, "inspector")


async def create_comment(factory, report, author):
    return await factory.insert(
        Comment(
            report_id=report.id,
            client_id=uuid4(),
            author_id=author.user.id,
            body="Cones placed",
            created_at=report.created_at,
        )
    )


async def test_deleted_account_is_signed_out(client, inspector):
    await client.delete("/me", headers=inspector.headers)

    assert (await client.get("/me", headers=inspector.headers)).status_code == 401


async def test_membership_and_address_are_erased(client, context, admin, inspector):
    await client.delete("/me", headers=inspector.headers)

    rows = [*await list_rows(context, Account), *await list_rows(context, User)]
    assert {row.email for row in rows} == {admin.user.email}


async def test_report_stays_without_author_and_assignee(client, context, factory, inspector):
    await factory.create_report(inspector, assignee_id=inspector.user.id)

    await client.delete("/me", headers=inspector.headers)

    [report] = await list_rows(context, Report)
    assert (report.created_by, report.assignee_id) == (None, None)


async def test_comment_stays_without_author(client, context, factory, admin, inspector):
    await create_comment(factory, await factory.create_report(admin), inspector)

    await client.delete("/me", headers=inspector.headers)

    [comment] = await list_rows(context, Comment)
    assert (comment.body, comment.author_id) == ("Cones placed", None)


async def test_feed_delivers_only_the_anonymised_reports(client, factory, admin, inspector):
    created = await factory.create_report(inspector)
    commented = await factory.create_report(admin)
    await create_comment(factory, commented, inspector)
    unrelated = await factory.create_report(admin)

    await client.delete("/me", headers=inspector.headers)

    cursor = {"afterVersion": unrelated.version}
    page = await client.get("/reports", params=cursor, headers=admin.headers)
    assert {item["id"] for item in page.json()["items"]} == {str(created.id), str(commented.id)}
    assert inspector.id not in page.text


async def test_last_admin_cannot_leave_other_members(client, admin, inspector):
    response = await client.delete("/me", params=CONFIRMATION, headers=admin.headers)

    assert response.json()["code"] == "last_admin"


async def test_one_admin_remains_when_two_delete_at_once(
    client, context, factory, organisation, admin
):
    other_admin = await factory.create_member(organisation, "admin")

    await asyncio.gather(
        *(client.delete("/me", headers=member.headers) for member in (admin, other_admin))
    )

    assert [user.role for user in await list_rows(context, User)] == ["admin"]


async def test_sole_member_must_confirm_deleting_the_organisation(client, admin):
    response = await client.delete("/me", headers=admin.headers)

    assert response.json()["code"] == "organisation_deletion_unconfirmed"


async def test_sole_member_deletes_only_their_organisation(
    client, context, factory, admin, foreign_admin
):
    await factory.create_report(admin, project_id=(await factory.create_project(admin)).id)
    await factory.create_report(foreign_admin)

    await client.delete("/me", params=CONFIRMATION, headers=admin.headers)

    org_ids = [organisation.id for organisation in await list_rows(context, Organisation)]
    report_org_ids = [report.org_id for report in await list_rows(context, Report)]
    assert org_ids == report_org_ids == [foreign_admin.user.org_id]


async def test_photos_are_deleted_with_the_organisation(client, settings, organisation, admin):
    directory = settings.media_directory / str(organisation.id)
    directory.mkdir()
    (directory / "photo.jpg").write_bytes(b"jpeg")

    await client.delete("/me", params=CONFIRMATION, headers=admin.headers)

    assert not directory.exists()


async def test_disabled_member_can_delete_their_account(
    client, context, factory, organisation, admin
):
    member = await factory.create_member(organisation, "admin", status=MemberStatus.DISABLED)

    await client.delete("/me", params=CONFIRMATION, headers=member.headers)

    assert [user.id for user in await list_rows(context, User)] == [admin.user.id]


async def test_account_without_a_membership_can_be_deleted(client, context):
    headers = build_headers(await sign_in(client, context))

    await client.delete("/me", headers=headers)

    assert await count_rows(context, Account) == 0
