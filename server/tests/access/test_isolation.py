import json
from dataclasses import replace

import pytest

from berm.contract import build_openapi
from tests.access.placeholders import (
    PLACEHOLDER,
    create_scenario,
    create_values,
    list_placeholders,
    send_request,
)
from tests.access.route_table import PROTECTED_ROUTES, PUBLIC_ROUTES

# The caller invents these values, so they name no record.
GENERATED_PLACEHOLDERS = ("client_id", "credential")
ID_CASES = [
    pytest.param(route, placeholder, id=f"{route.name} {placeholder}")
    for route in PROTECTED_ROUTES
    for placeholder in list_placeholders(route)
    if placeholder not in GENERATED_PLACEHOLDERS
]


def list_uuid_fields(schema, components, name=None):
    """Yield the name of every UUID parameter or property in `schema`, at any depth."""
    if isinstance(schema, list):
        for item in schema:
            yield from list_uuid_fields(item, components, name)
    elif isinstance(schema, dict) and schema.get("in") != "path":
        if schema.get("format") == "uuid":
            yield name
        if "$ref" in schema:
            yield from list_uuid_fields(components[schema["$ref"].split("/")[-1]], components, name)
        for property_name, item in schema.get("properties", {}).items():
            yield from list_uuid_fields(item, components, property_name)
        for keyword in schema.keys() - {"properties"}:
            yield from list_uuid_fields(schema[keyword], components, schema.get("name", name))


def has_field(route_name, field_name):
    return any(
        PLACEHOLDER.sub("{}", route.name) == PLACEHOLDER.sub("{}", route_name)
        and f'"{field_name}"' in json.dumps([route.json, route.query, route.form])
        for route in PUBLIC_ROUTES + PROTECTED_ROUTES
    )


def test_the_table_fills_every_id_field():
    document = build_openapi()

    unfilled_fields = [
        (method, path, field_name)
        for path, operations in document["paths"].items()
        for method, operation in operations.items()
        for field_name in list_uuid_fields(
            [operation.get("parameters"), operation.get("requestBody")],
            document["components"]["schemas"],
        )
        if not has_field(f"{method.upper()} {path}", field_name)
    ]

    assert unfilled_fields == []


@pytest.mark.parametrize(("route", "placeholder"), ID_CASES)
async def test_another_organisations_id_is_not_found(client, factory, route, placeholder):
    own = await create_scenario(client, factory, "admin")
    foreign = await create_scenario(client, factory, "admin")
    values = {
        name: await (foreign if name == placeholder else own).create_value(name)
        for name in list_placeholders(route)
    }

    response = await send_request(client, route, values, own.caller.headers)

    # An unknown passkey challenge has its own code, on which the app asks for a new one.
    expected_status = 400 if placeholder == "challenge" else 404
    assert response.status_code == expected_status


async def test_no_list_names_another_organisations_records(client, factory):
    own = await create_scenario(client, factory, "admin")
    foreign = await create_scenario(client, factory, "admin")
    foreign_ids = [str(foreign.organisation.id), foreign.caller.id, foreign.colleague.id]
    for route in PROTECTED_ROUTES:
        if route.name in ("POST /reports", "POST /positions", "POST /invitations"):
            values = await create_values(route, foreign)
            await send_request(client, route, values, foreign.caller.headers)
    lists = [
        replace(route, query={"format": "json"})
        for route in PROTECTED_ROUTES
        if route.name.startswith("GET") and not PLACEHOLDER.search(route.name)
    ]

    bodies = [(await send_request(client, route, {}, own.caller.headers)).text for route in lists]

    assert [text for text in [*foreign_ids, "Blocked gully"] if text in "".join(bodies)] == []
