from uuid import uuid4

import pytest


class ReportActions:
    """The report writes that notify, made through the API."""

    def __init__(self, client, clock):
        self.client = client
        self.clock = clock

    async def send(self, actor, method, path, time_field, body):
        defaults = {"clientId": str(uuid4()), time_field: self.clock().isoformat()}
        response = await self.client.request(
            method, path, json=defaults | body, headers=actor.headers
        )
        response.raise_for_status()

    async def create(self, actor, **fields):
        body = {"title": "Sunken gully", "category": "sewerage", "lat": 52, "lng": 5} | fields
        await self.send(actor, "POST", "/reports", "createdAt", body)

    async def assign(self, actor, report, assignee):
        body = {"assigneeId": assignee.id}
        await self.send(actor, "PATCH", f"/reports/{report.id}", "updatedAt", body)

    async def comment(self, actor, report, text="Bring the pump", **fields):
        body = {"body": text} | fields
        await self.send(actor, "POST", f"/reports/{report.id}/comments", "createdAt", body)

    async def return_work(self, actor, report, note):
        body = {"from": "completed", "to": "in_progress", "note": note}
        await self.send(actor, "POST", f"/reports/{report.id}/status", "at", body)


@pytest.fixture
def actions(client, clock):
    return ReportActions(client, clock)


@pytest.fixture
async def worker(factory, organisation):
    return await factory.create_member(organisation, "field")


@pytest.fixture
async def assigned_report(factory, admin, worker):
    return await factory.create_report(admin, assignee_id=worker.user.id)
