import pytest

from berm.accounts import anonymisation
from berm.errors import ApiError, ErrorCode
from tests.reports.api import ReportApi

REPORT_COUNT = 5


@pytest.fixture
async def author(client, factory, organisation, admin, monkeypatch):
    """Has created, and commented on, more reports than two batches hold."""
    monkeypatch.setattr(anonymisation, "BATCH_SIZE", 2)
    author = await factory.create_member(organisation, "inspector")
    for _ in range(REPORT_COUNT):
        await ReportApi(client, author).add_comment(await factory.create_report(author))
    return author


@pytest.fixture
def delete_until_second_batch(client, author, monkeypatch):
    async def send_request():
        anonymise_batch = anonymisation.anonymise_batch
        batches = []

        async def fail_second_batch(session, user, report_ids):
            batches.append(report_ids)
            if len(batches) == 2:
                raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The second batch failed")
            await anonymise_batch(session, user, report_ids)

        monkeypatch.setattr(anonymisation, "anonymise_batch", fail_second_batch)
        await client.delete("/me", headers=author.headers)

    return send_request


async def list_changed_authors(client, member):
    page = await ReportApi(client, member).get_feed(afterVersion=2 * REPORT_COUNT)
    return [(report["createdBy"], report["comments"][0]["authorId"]) for report in page["items"]]


async def test_the_reports_of_every_batch_enter_the_feed(client, admin, author):
    await client.delete("/me", headers=author.headers)

    assert await list_changed_authors(client, admin) == [(None, None)] * REPORT_COUNT


async def test_a_committed_batch_names_the_author_nowhere(client, admin, delete_until_second_batch):
    await delete_until_second_batch()

    assert await list_changed_authors(client, admin) == [(None, None)] * 2


async def test_the_author_cannot_write_between_batches(client, author, delete_until_second_batch):
    await delete_until_second_batch()

    assert (await ReportApi(client, author).create_report()).status_code == 403


async def test_a_repeated_request_finishes_an_interrupted_deletion(
    client, admin, author, delete_until_second_batch
):
    await delete_until_second_batch()

    await client.delete("/me", headers=author.headers)

    assert await list_changed_authors(client, admin) == [(None, None)] * REPORT_COUNT
