import pytest

from tests.imports.files import list_refusals, plan_file, read_reports


def build_dated_file(*dates):
    return "Title;Created;Lat;Lng\n" + "".join(f"Kerb;{text};52.1;5.1\n" for text in dates)


@pytest.mark.parametrize(
    "text",
    [
        *["2026-03-04", "2026/03/04", "20260304", "4 March 2026", "Mar 4, 2026", "4-Mar-26"],
        *["4 maart 2026", "wo 4 mrt. 2026", "2026-03-03T23:00:00Z", "1772578800", "46085"],
    ],
)
def test_date_spelling_is_understood(text):
    [report] = read_reports(build_dated_file(text))

    assert report["created_at"] == "2026-03-04T00:00:00+01:00"


@pytest.mark.parametrize(("evidence", "expected"), [("25/3/2026", "03-04"), ("3/25/2026", "04-03")])
def test_one_unambiguous_date_settles_the_order(evidence, expected):
    reports = read_reports(build_dated_file("4/3/2026 7:54", evidence))

    assert reports[0]["created_at"].startswith(f"2026-{expected}")


def test_ambiguous_dates_raise_a_question():
    question = plan_file(build_dated_file("4/3/2026")).review.date_order_question

    assert (question.day_first_date.month, question.month_first_date.month) == (3, 4)


def test_contradictory_dates_raise_a_question():
    review = plan_file(build_dated_file("25/3/2026", "3/25/2026", "4/3/2026")).review

    assert review.date_order_question.text == "4/3/2026"


def test_answer_decides_ambiguous_dates():
    [report] = read_reports(build_dated_file("4/3/2026"), is_day_first=False)

    assert report["created_at"].startswith("2026-04-03")


def test_swapped_coordinates_within_valid_ranges_raise_a_question():
    review = plan_file("Title,Lat,Lng\nKerb,-76.1,43.05\n").review

    assert review.coordinate_order_question.position.lat == -76.1


def test_distant_but_plausible_coordinates_raise_no_question():
    assert plan_file("Title,Lat,Lng\nKerb,40.7,-73.9\n").review.coordinate_order_question is None


@pytest.mark.parametrize(("answer", "expected_lat"), [(True, 52.1), (False, 5.1)])
def test_answer_decides_swapped_coordinates(answer, expected_lat):
    [report] = read_reports("Title,Lat,Lng\nKerb,5.1,52.1\n", swaps_coordinates=answer)

    assert report["lat"] == expected_lat


@pytest.mark.parametrize(
    ("row", "reason"),
    [
        ("3,Kerb,,,,5.1", "missing_coordinates"),
        ("3,Kerb,,,0,0", "invalid_coordinates"),
        ("3,Kerb,,,NaN,5.1", "invalid_coordinates"),
        ("3,Kerb,,,455000,136000", "invalid_coordinates"),
        ("3,Kerb,,,5.1,52.1", "swapped_coordinates"),
        ("3,Kerb,next week,,52.1,5.1", "invalid_date"),
        ("3,Kerb,4 March,,52.1,5.1", "invalid_date"),
        ("3,Kerb,2031-01-01,,52.1,5.1", "future_date"),
        ("3,Kerb,2027-02-02,2027-02-01,52.1,5.1", "date_before_creation"),
        (f"3,{'x' * 4001},,,52.1,5.1", "text_too_long"),
        ("3,Kerb, broken,,,52.1,5.1", "extra_cells"),
        ("1,Kerb,,,52.1,5.1", "repeated_reference"),
    ],
    ids=lambda value: value[:40],
)
def test_invalid_row_is_refused_with_its_number_and_reason(row, reason):
    content = f"ID,Title,Created,Due,Lat,Lng\n1,Gully,,,52.1,5.1\n2,Lamp,,,52.2,5.2\n{row}\n"

    assert list_refusals(content) == [(4, reason)]


def test_blank_title_takes_the_default_and_is_listed():
    [notice] = plan_file("Title,Lat,Lng\n  ,52.1,5.1\n").review.adjusted_rows

    assert (notice.reason, notice.value) == ("default_title", "Imported report")


def test_overlong_title_is_kept_whole_in_the_description():
    [report] = read_reports(f"Title,Lat,Lng\n{'x' * 130},52.1,5.1\n")

    assert (len(report["title"]), report["description"]) == (120, "x" * 130)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("P1", "urgent"), ("hoog", "high"), ("Laag", "urgent"), ("unknown", "normal"), ("", "normal")],
)
def test_value_follows_the_mapping_then_the_suggestion_then_the_default(text, expected):
    values = {"priority": {"P1": "urgent", "Laag": "urgent"}}

    [report] = read_reports(f"Title,Priority,Lat,Lng\nKerb,{text},52.1,5.1\n", values=values)

    assert report["priority"] == expected


def test_overdue_row_without_a_creation_date_is_created_on_its_due_date():
    [report] = read_reports("Title,Due,Lat,Lng\nKerb,2027-01-15,52.1,5.1\n")

    assert report["created_at"].startswith("2027-01-15")


def test_completed_row_without_a_completion_date_takes_its_creation_date():
    [report] = read_reports("Title,Status,Created,Lat,Lng\nKerb,Done,2026-05-01,52.1,5.1\n")

    assert report["completed_at"].startswith("2026-05-01")
