import json
from pathlib import Path

import pytest

from tests.reports.api import get_invalid_fields

CASE_FILE = json.loads((Path(__file__).parents[1] / "cases/report-validation.json").read_text())
VALID_CASES = [case for case in CASE_FILE["cases"] if case["invalidField"] is None]
INVALID_CASES = [case for case in CASE_FILE["cases"] if case["invalidField"] is not None]


def get_case_name(case):
    return case["name"]


def build_values(case):
    return CASE_FILE["validReport"] | {
        field: value["repeat"] * value["count"] if isinstance(value, dict) else value
        for field, value in case["values"].items()
    }


@pytest.mark.parametrize("case", VALID_CASES, ids=get_case_name)
async def test_creation_stores(api, case):
    values = build_values(case)

    response = await api.create_report(**values)

    assert {field: response.json()[field] for field in values} == values


@pytest.mark.parametrize("case", INVALID_CASES, ids=get_case_name)
async def test_creation_refuses(api, case):
    response = await api.create_report(**build_values(case))

    assert case["invalidField"] in get_invalid_fields(response)


@pytest.mark.parametrize("case", INVALID_CASES, ids=get_case_name)
async def test_edit_refuses(api, report, case):
    response = await api.update_report(report, **build_values(case))

    assert case["invalidField"] in get_invalid_fields(response)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("lat", float("nan")),
        ("lng", float("inf")),
        ("accuracyM", -1),
        ("createdAt", "2027-03-10T12:00:00"),
        ("clientId", "12"),
    ],
)
async def test_a_malformed_value_is_refused_by_field_name(api, field, value):
    response = await api.create_report(**{field: value})

    assert get_invalid_fields(response) == [field]


@pytest.mark.parametrize("body", ["", "  \n", "a" * 2001, "a\x00b", "\ud83d"], ids=range(5))
async def test_an_invalid_comment_is_refused(api, report, body):
    response = await api.add_comment(report, body)

    assert get_invalid_fields(response) == ["body"]


@pytest.mark.parametrize("note", ["a" * 2001, "a\x00b", "\ud83d"], ids=range(3))
async def test_an_invalid_note_is_refused(api, report, note):
    response = await api.change_status(report, "new", "inspected", note=note)

    assert get_invalid_fields(response) == ["note"]
