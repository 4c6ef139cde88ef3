import pytest

from berm.reports import feed_slots


@pytest.fixture
async def occupied_slots(app):
    for _ in range(feed_slots.FEED_SLOT_COUNT):
        await app.state.feed_slots.acquire()


async def test_a_write_does_not_wait_for_a_feed_slot(client, admin, report, occupied_slots):
    body = {"clientId": str(report.id), "body": "Seen on site."}

    response = await client.post(f"/reports/{report.id}/comments", json=body, headers=admin.headers)

    assert response.status_code == 200


async def test_a_pull_without_a_slot_gets_503(client, admin, occupied_slots, monkeypatch):
    monkeypatch.setattr(feed_slots, "POOL_TIMEOUT_SECONDS", 0)

    response = await client.get("/reports", headers=admin.headers)

    assert response.status_code == 503


async def test_refused_pulls_release_their_slots(client, admin):
    for _ in range(feed_slots.FEED_SLOT_COUNT):
        await client.get("/reports")

    response = await client.get("/reports", headers=admin.headers)

    assert response.status_code == 200
