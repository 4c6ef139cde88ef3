"""The app runs its replica's filters against the same cases, so counters and lists agree."""

import json
from datetime import date, datetime
from pathlib import Path

import pytest

CASES = json.loads((Path(__file__).parents[1] / "cases/dashboard-counters.json").read_text())


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
async def test_counters_match_the_shared_case(client, clock, factory, case):
    clock.now = datetime.fromisoformat(case["now"])
    organisation = await factory.create_organisation(time_zone=case["timeZone"])
    admin = await factory.create_member(organisation, "admin")
    for report in case["reports"]:
        await factory.create_report(
            admin,
            status=report["status"],
            due_date=report["dueDate"] and date.fromisoformat(report["dueDate"]),
            completed_at=report["completedAt"] and datetime.fromisoformat(report["completedAt"]),
        )

    response = await client.get("/dashboard", headers=admin.headers)

    assert response.json()["counters"] == case["expected"]
