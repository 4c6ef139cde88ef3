"""Sends valid and invalid requests generated from `openapi.json`.

For a longer run: FUZZ_EXAMPLES=500 FUZZ_SEED=7 pytest tests/access/test_generated_requests.py
"""

import asyncio
import os

import hypothesis
import pytest
import requests
import schemathesis
from hypothesis import strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from berm.contract import OPENAPI_PATH
from tests.access.placeholders import (
    PLACEHOLDER,
    create_scenario,
    create_values,
    encode_form,
    fill_placeholders,
)
from tests.access.route_table import PROTECTED_ROUTES, PUBLIC_ROUTES

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
OPERATIONS = [
    result.ok() for result in schemathesis.openapi.from_path(OPENAPI_PATH).get_all_operations()
]
ROUTES_BY_NAME = {
    PLACEHOLDER.sub("{}", route.name): route for route in PUBLIC_ROUTES + PROTECTED_ROUTES
}
# Their rules are not in the schema, so a generated value is almost never valid.
UNDESCRIBED_FIELDS = ("email", "country", "from", "to")
HYPOTHESIS_SETTINGS = hypothesis.settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLES", 10)),
    database=None,
    deadline=None,
    # Each example has its own records, so a failing one is replayed with other ids.
    phases=[hypothesis.Phase.generate],
    suppress_health_check=list(hypothesis.HealthCheck),
)


def insert_valid_values(case, route, values, random):
    """Without real ids, tokens and files, nearly every request would end at a 404 or 422."""

    def overlay_fields(generated, valid):
        kept = {name: value for name, value in valid.items() if random.random() < 0.8}
        return generated | kept if isinstance(generated, dict) else generated

    path_values = [values[name] for name in PLACEHOLDER.findall(route.name)]
    path_names = PLACEHOLDER.findall(case.path)
    case.path_parameters = dict(zip(path_names, path_values, strict=True))
    case.query = overlay_fields(case.query or {}, fill_placeholders(route.query, values))
    if route.file:
        case.body = overlay_fields(case.body, encode_form(route, values) | {"file": route.file})
    elif route.json:
        fields = {
            name: item
            for name, item in route.json.items()
            if name in UNDESCRIBED_FIELDS or PLACEHOLDER.search(str(item))
        }
        case.body = overlay_fields(case.body, fill_placeholders(fields, values))


async def send_case(client, factory, case, random):
    route = ROUTES_BY_NAME[PLACEHOLDER.sub("{}", case.operation.label)]
    scenario = await create_scenario(client, factory, "admin")
    insert_valid_values(case, route, await create_values(route, scenario), random)
    arguments = case.as_transport_kwargs(str(client.base_url), scenario.caller.headers)
    request = requests.Request(**arguments).prepare()
    return await client.request(
        request.method, request.url, content=request.body, headers=dict(request.headers)
    )


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_a_generated_request_gets_a_documented_response(client, factory, operation):
    loop = asyncio.get_running_loop()
    cases = strategies.one_of(operation.as_strategy(mode) for mode in schemathesis.GenerationMode)

    @hypothesis.seed(int(os.environ.get("FUZZ_SEED", 1)))
    @HYPOTHESIS_SETTINGS
    @hypothesis.given(cases, strategies.randoms(use_true_random=True))
    def check_case(case, random):
        sending = asyncio.run_coroutine_threadsafe(send_case(client, factory, case, random), loop)
        case.validate_response(sending.result(), checks=CHECKS)

    # Hypothesis is synchronous, and the application needs this event loop.
    await asyncio.to_thread(check_case)
