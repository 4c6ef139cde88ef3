from datetime import timedelta

from tests.reports.api import get_error


async def test_a_comment_keeps_its_author_and_text(api, admin, report):
    response = await api.add_comment(report, "<b>50%</b> 'done'\n🚧")

    [comment] = response.json()["comments"]
    assert (comment["authorId"], comment["body"]) == (admin.id, "<b>50%</b> 'done'\n🚧")


async def test_comments_are_ordered_by_when_they_were_written(api, report, clock):
    clock.advance(timedelta(hours=1))
    await api.add_comment(report, "Online")

    response = await api.add_comment(report, "Offline", createdAt="2027-03-10T12:30:00Z")

    assert [comment["body"] for comment in response.json()["comments"]] == ["Offline", "Online"]


async def test_a_closed_report_accepts_a_comment(api, factory, admin):
    report = await factory.create_report(admin, status="closed")

    response = await api.add_comment(report)

    assert len(response.json()["comments"]) == 1


async def test_a_viewer_cannot_comment(create_api, report):
    viewer = await create_api("viewer")

    response = await viewer.add_comment(report)

    assert get_error(response) == (403, "forbidden")
