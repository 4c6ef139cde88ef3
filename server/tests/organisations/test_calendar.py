from datetime import UTC, date, datetime, timedelta

import pytest

from berm.organisations.calendar import get_day_end, get_day_start, get_local_date, get_week_start


@pytest.mark.parametrize(("day", "hours"), [(date(2027, 3, 28), 23), (date(2027, 10, 31), 25)])
def test_a_dst_change_alters_the_length_of_the_day(day, hours):
    duration = get_day_end(day, "Europe/Amsterdam") - get_day_start(day, "Europe/Amsterdam")

    assert duration == timedelta(hours=hours)


def test_a_day_without_midnight_starts_at_the_dst_change():
    assert get_day_start(date(2027, 3, 14), "America/Havana") == datetime(
        2027, 3, 14, 5, tzinfo=UTC
    )


def test_the_local_date_can_be_ahead_of_utc():
    instant = datetime(2027, 3, 9, 11, 30, tzinfo=UTC)

    assert get_local_date(instant, "Pacific/Auckland") == date(2027, 3, 10)


@pytest.mark.parametrize("day", [date(2027, 3, 8), date(2027, 3, 14)])
def test_the_week_starts_on_monday(day):
    assert get_week_start(day) == date(2027, 3, 8)
