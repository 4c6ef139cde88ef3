import pytest

from tests.reports.api import ReportApi


@pytest.fixture
def api(client, admin):
    """The routes, called as the admin."""
    return ReportApi(client, admin)


@pytest.fixture
def create_api(client, factory, organisation):
    """Returns a function that adds a member with a role and calls the routes as them."""

    async def create(role, **overrides):
        return ReportApi(client, await factory.create_member(organisation, role, **overrides))

    return create


@pytest.fixture
async def report(factory, admin):
    return await factory.create_report(admin)
