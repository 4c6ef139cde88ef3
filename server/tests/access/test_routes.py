import pytest
from fastapi.routing import iter_route_contexts

from tests.access.placeholders import PLACEHOLDER, create_scenario, create_values, send_request
from tests.access.route_table import ALL_ROLES, MEMBER_ROUTES, PROTECTED_ROUTES, PUBLIC_ROUTES
from tests.reports.api import get_error


def get_name(route):
    return route.name


async def call_as_new_member(client, factory, route, role, **caller_overrides):
    scenario = await create_scenario(client, factory, role, **caller_overrides)
    values = await create_values(route, scenario)
    return await send_request(client, route, values, scenario.caller.headers)


def test_the_table_lists_every_route(app):
    served_routes = {
        PLACEHOLDER.sub("{}", f"{method} {route.path}")
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ["WEBSOCKET"]
    }

    listed_routes = {
        PLACEHOLDER.sub("{}", route.name) for route in PUBLIC_ROUTES + PROTECTED_ROUTES
    }

    assert listed_routes == served_routes


@pytest.mark.parametrize("route", PROTECTED_ROUTES, ids=get_name)
async def test_a_route_admits_exactly_its_roles(client, factory, route):
    statuses = {
        role: (await call_as_new_member(client, factory, route, role)).status_code
        for role in ALL_ROLES
    }

    assert statuses == {role: route.status if role in route.roles else 403 for role in ALL_ROLES}


@pytest.mark.parametrize("route", PROTECTED_ROUTES, ids=get_name)
async def test_a_route_refuses_a_request_without_a_token(client, factory, route):
    values = await create_values(route, await create_scenario(client, factory, "admin"))

    response = await send_request(client, route, values, headers={})

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize("route", MEMBER_ROUTES, ids=get_name)
async def test_a_route_refuses_a_disabled_admin_who_signed_in_again(client, factory, route):
    response = await call_as_new_member(client, factory, route, "admin", status="disabled")

    assert get_error(response) == (403, "membership_required")
