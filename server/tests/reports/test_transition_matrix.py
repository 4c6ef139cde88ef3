"""Every role against every pair of statuses. The expectations do not use the server's table."""

from itertools import product

import pytest

STATUSES = ["new", "inspected", "planned", "in_progress", "completed", "closed", "rejected"]
TRIAGE = {("new", "inspected"), ("new", "rejected"), ("inspected", "planned")}
WORK = {("planned", "in_progress"), ("in_progress", "completed"), ("completed", "in_progress")}
CLOSE = {("completed", "closed")}
REOPEN = {("closed", "new"), ("rejected", "new")}
ALL_TRANSITIONS = TRIAGE | WORK | CLOSE | REOPEN


def get_expected_status(pair, allowed_pairs):
    if pair not in ALL_TRANSITIONS:
        return 422
    return 200 if pair in allowed_pairs else 403


@pytest.mark.parametrize(
    ("role", "is_assignee", "allowed_pairs"),
    [
        pytest.param("admin", False, ALL_TRANSITIONS, id="admin"),
        pytest.param("manager", False, TRIAGE | WORK | CLOSE, id="manager"),
        pytest.param("inspector", False, TRIAGE | WORK | CLOSE, id="inspector"),
        pytest.param("planner", False, TRIAGE | WORK, id="planner"),
        pytest.param("planner", True, TRIAGE | WORK, id="assigned planner"),
        pytest.param("field", True, WORK, id="assigned field worker"),
        pytest.param("field", False, set(), id="unassigned field worker"),
        pytest.param("viewer", True, set(), id="assigned viewer"),
        pytest.param("viewer", False, set(), id="viewer"),
    ],
)
async def test_a_role_makes_exactly_its_transitions(
    create_api, factory, role, is_assignee, allowed_pairs
):
    api = await create_api(role)
    assignee_id = api.member.user.id if is_assignee else None
    pairs = list(product(STATUSES, STATUSES))

    status_by_pair = {}
    for pair in pairs:
        report = await factory.create_report(api.member, status=pair[0], assignee_id=assignee_id)
        status_by_pair[pair] = (await api.change_status(report, *pair, note="Checked")).status_code

    assert status_by_pair == {pair: get_expected_status(pair, allowed_pairs) for pair in pairs}
