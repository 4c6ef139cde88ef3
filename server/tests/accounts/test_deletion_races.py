"""A request that was authenticated just before its account was deleted."""

import pytest

from berm.access import dependencies
from tests.access.placeholders import create_scenario, create_values, send_request
from tests.access.route_table import PROTECTED_ROUTES
from tests.reports.api import get_error

ROUTE_NAMES = ("GET /me", "POST /reports/{report}/comments", "POST /positions")
ROUTES = [route for route in PROTECTED_ROUTES if route.name in ROUTE_NAMES]


@pytest.mark.parametrize("route", ROUTES, ids=lambda route: route.name)
async def test_a_request_that_overlaps_the_deletion_is_told_to_retry(
    client, factory, monkeypatch, route
):
    scenario = await create_scenario(client, factory, "admin")
    values = await create_values(route, scenario)
    authenticate_token = dependencies.authenticate_token

    async def authenticate_then_delete(*arguments):
        caller = await authenticate_token(*arguments)
        monkeypatch.setattr(dependencies, "authenticate_token", authenticate_token)
        await client.delete("/me", headers=scenario.caller.headers)
        return caller

    monkeypatch.setattr(dependencies, "authenticate_token", authenticate_then_delete)

    response = await send_request(client, route, values, scenario.caller.headers)

    assert get_error(response) == (503, "service_unavailable")
