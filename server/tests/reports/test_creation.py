import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.reports.api import ReportApi, get_error, get_invalid_fields

ASSIGNEE_NOTICE = {"code": "assignee_unavailable", "field": "assigneeId"}


async def test_the_first_report_is_number_1_and_new(api, admin):
    response = await api.create_report()

    report = response.json()
    assert response.status_code == 201
    assert (report["number"], report["status"], report["createdBy"]) == (1, "new", admin.id)


async def test_the_response_equals_the_stored_document(api):
    response = await api.create_report(createdAt="2027-03-10T09:00:00.250+01:00", accuracyM=4.5)

    stored = await api.get(f"/reports/{response.json()['id']}")
    assert response.json() == stored.json() | {"notices": []}


async def test_server_owned_fields_in_the_body_have_no_effect(api, admin, foreign_admin):
    response = await api.create_report(
        orgId=foreign_admin.user.org_id, number=99, status="closed", createdBy=foreign_admin.id
    )

    report = response.json()
    assert (report["orgId"], report["createdBy"]) == (str(admin.user.org_id), admin.id)
    assert (report["number"], report["status"]) == (1, "new")


async def test_60_parallel_creations_get_consecutive_numbers(api):
    responses = await asyncio.gather(*(api.create_report() for _ in range(60)))

    assert sorted(response.json()["number"] for response in responses) == list(range(1, 61))


async def test_20_parallel_creations_with_one_client_id_make_one_report(api):
    client_id = uuid4()

    responses = await asyncio.gather(*(api.create_report(clientId=client_id) for _ in range(20)))

    assert sorted(response.status_code for response in responses) == [200] * 19 + [201]
    assert len((await api.get_feed())["items"]) == 1


async def test_parallel_retries_use_up_no_report_numbers(api):
    client_id = uuid4()
    await asyncio.gather(*(api.create_report(clientId=client_id) for _ in range(20)))

    response = await api.create_report()

    assert response.json()["number"] == 2


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("manager", 201), ("inspector", 201), ("planner", 201), ("field", 201), ("viewer", 403)],
)
async def test_every_role_but_viewer_creates_reports(create_api, role, expected_status):
    member_api = await create_api(role)

    response = await member_api.create_report()

    assert response.status_code == expected_status


@pytest.mark.parametrize("body", [{"assigneeId": uuid4()}, {"dueDate": "2027-04-01"}])
async def test_a_field_worker_cannot_schedule_a_new_report(create_api, body):
    field_worker = await create_api("field")

    response = await field_worker.create_report(**body)

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(("role", "status"), [("field", "disabled"), ("viewer", "active")])
async def test_an_unavailable_assignee_is_dropped_with_a_notice(api, create_api, role, status):
    assignee = (await create_api(role, status=status)).member

    report = (await api.create_report(assigneeId=assignee.id)).json()

    assert (report["assigneeId"], report["notices"]) == (None, [ASSIGNEE_NOTICE])


async def test_a_deleted_assignee_is_dropped_with_a_notice(api):
    report = (await api.create_report(assigneeId=uuid4())).json()

    assert (report["assigneeId"], report["notices"]) == (None, [ASSIGNEE_NOTICE])


async def test_a_closed_project_is_accepted(api, factory, admin):
    project = await factory.create_project(admin, status="closed")

    response = await api.create_report(projectId=project.id)

    assert response.json()["projectId"] == str(project.id)


async def test_an_unknown_project_is_not_found(api):
    response = await api.create_report(projectId=uuid4())

    assert get_error(response) == (404, "not_found")


async def test_a_creation_in_an_unknown_project_uses_up_no_number(api):
    await api.create_report(projectId=uuid4())

    response = await api.create_report()

    assert response.json()["number"] == 1


async def test_a_report_synced_after_its_due_date_keeps_its_dates(api, clock):
    clock.advance(timedelta(days=2))

    response = await api.create_report(createdAt="2027-03-08T09:00:00Z", dueDate="2027-03-09")

    report = response.json()
    assert (report["createdAt"], report["dueDate"]) == ("2027-03-08T09:00:00Z", "2027-03-09")


async def test_a_report_synced_after_its_due_date_is_overdue(api, clock):
    clock.advance(timedelta(days=2))

    await api.create_report(createdAt="2027-03-08T09:00:00Z", dueDate="2027-03-09")

    assert (await api.get("/dashboard")).json()["counters"]["overdueCount"] == 1


@pytest.mark.parametrize(
    ("claimed_time", "expected_time"),
    [
        ("2028-03-10T12:00:00Z", "2027-03-10T12:00:00Z"),
        ("9999-12-31T23:59:59-12:00", "2027-03-10T12:00:00Z"),
        ("0001-01-01T00:00:00+14:00", "2000-01-01T00:00:00Z"),
    ],
)
async def test_an_impossible_creation_time_is_clamped(api, claimed_time, expected_time):
    response = await api.create_report(createdAt=claimed_time)

    assert response.json()["createdAt"] == expected_time


async def create_api_in_time_zone(client, factory, time_zone):
    organisation = await factory.create_organisation(time_zone=time_zone)
    return ReportApi(client, await factory.create_member(organisation, "admin"))


async def test_the_local_date_is_a_valid_due_date_at_2330_in_los_angeles(client, factory):
    api = await create_api_in_time_zone(client, factory, "America/Los_Angeles")

    response = await api.create_report(createdAt="2027-03-09T07:30:00Z", dueDate="2027-03-08")

    assert response.status_code == 201


async def test_the_utc_date_is_a_past_due_date_at_0030_in_auckland(client, factory):
    api = await create_api_in_time_zone(client, factory, "Pacific/Auckland")

    response = await api.create_report(createdAt="2027-03-08T11:30:00Z", dueDate="2027-03-08")

    assert get_invalid_fields(response) == ["dueDate"]
