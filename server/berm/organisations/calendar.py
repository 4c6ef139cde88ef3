"""Converts between instants and the calendar days of an organisation's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_week_start(day: date) -> date:
    """The Monday on or before `day`."""
    return day - timedelta(days=day.weekday())


def get_day_start(day: date, time_zone: str) -> datetime:
    """The first instant of `day`, in UTC."""
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def get_day_end(day: date, time_zone: str) -> datetime:
    """The first instant after `day`, in UTC. A day lasts 23 or 25 hours at a DST change."""
    return get_day_start(day + timedelta(days=1), time_zone)
