import asyncio

import pytest

from berm.organisations.locking import allocate_report_versions, lock_organisation
from berm.reports.models import Report
from tests.reports.api import get_invalid_fields


@pytest.fixture
async def reports(factory, admin):
    return [await factory.create_report(admin) for _ in range(5)]


def list_numbers(page):
    return [item["number"] for item in page["items"]]


async def pull_changes(api, cursor):
    """Follow the feed to its end, as a phone does. Return the numbers and the new cursor."""
    numbers, has_more = [], True
    while has_more:
        page = await api.get_feed(afterVersion=cursor, limit=2)
        numbers += list_numbers(page)
        cursor = max([cursor, *(item["version"] for item in page["items"])])
        has_more = page["hasMore"]
    return numbers, cursor


async def test_the_first_backfill_page_is_newest_first_with_totals(api, reports):
    page = await api.get_feed(limit=2)

    assert list_numbers(page) == [5, 4]
    assert (page["hasMore"], page["totalCount"], page["latestVersion"]) == (True, 5, 5)


async def test_the_backfill_continues_below_before_version(api, reports):
    page = await api.get_feed(beforeVersion=3, limit=2)

    assert (list_numbers(page), page["hasMore"]) == ([2, 1], False)


async def test_changed_reports_follow_the_cursor_in_order_of_change(api, reports):
    await api.add_comment(reports[3])
    await api.upload_photo(reports[0])
    await api.update_report(reports[2], priority="high")
    await api.change_status(reports[1], "new", "inspected")

    numbers, _ = await pull_changes(api, 5)

    assert numbers == [4, 1, 3, 2]


async def test_a_feed_item_is_the_whole_document(api, report):
    await api.add_comment(report)
    await api.upload_photo(report)

    page = await api.get_feed(afterVersion=0)

    assert page["items"] == [await api.get_report(report)]


async def test_a_pull_without_changes_is_under_one_kilobyte(api, reports):
    response = await api.get("/reports", afterVersion=5)

    assert response.json()["items"] == []
    assert len(response.content) < 1000


async def test_the_feed_carries_the_organisations_epoch(api, organisation):
    page = await api.get_feed()

    assert page["feedEpoch"] == str(organisation.feed_epoch)


async def test_one_transaction_that_changes_more_than_a_page_arrives_whole(
    api, reports, context, organisation
):
    async with context.create_session.begin() as session:
        versions = allocate_report_versions(await lock_organisation(session, organisation.id), 5)
        for report, version in zip(reports, versions, strict=True):
            (await session.get_one(Report, report.id)).version = version

    numbers, _ = await pull_changes(api, 5)

    assert numbers == [1, 2, 3, 4, 5]


async def test_a_phone_that_pulls_during_parallel_writes_misses_none(api):
    numbers, cursor = [], 0

    writes = asyncio.gather(*(api.create_report() for _ in range(40)))
    is_last_pull = False
    while not is_last_pull:
        is_last_pull = writes.done()
        pulled_numbers, cursor = await pull_changes(api, cursor)
        numbers += pulled_numbers

    assert numbers == list(range(1, 41))


@pytest.mark.parametrize(
    ("name", "value"),
    [("limit", 0), ("limit", 1001), ("afterVersion", -1), ("beforeVersion", 2**63)],
)
async def test_a_parameter_out_of_range_is_refused(api, name, value):
    response = await api.get("/reports", **{name: value})

    assert get_invalid_fields(response) == [name]
