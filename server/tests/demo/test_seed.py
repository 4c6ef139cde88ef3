from dataclasses import replace

import pytest
from sqlalchemy import func, select

from berm.activity.models import ActivityEvent
from berm.reports.models import Report
from dev.seed import reports
from dev.seed.content import WORK_TYPES
from dev.seed.demo import seed_demo_once

REPORT_COUNT = 12


@pytest.fixture
def seed_demo(context, monkeypatch):
    """Seeds few reports, because drawing the photos of all of them takes seconds."""
    monkeypatch.setattr(reports, "WORK_TYPES", [replace(WORK_TYPES[0], report_count=REPORT_COUNT)])

    async def run_seed():
        async with context.create_session.begin() as session:
            await seed_demo_once(session, context.settings.media_directory, context.clock())

    return run_seed


async def test_a_second_seed_adds_nothing(context, seed_demo):
    await seed_demo()

    await seed_demo()

    async with context.create_session() as session:
        assert await session.scalar(select(func.count(Report.id))) == REPORT_COUNT


async def test_no_seeded_event_lies_in_the_future(context, seed_demo):
    await seed_demo()

    async with context.create_session() as session:
        assert await session.scalar(select(func.max(ActivityEvent.at))) <= context.clock()
