import secrets
from datetime import UTC, datetime

import pytest
from httpx import ASGITransport, AsyncClient

from berm.application import create_app
from berm.models import metadata
from berm.settings import Settings
from dev.databases import create_temporary_database
from tests.factories import Factory


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 3, 10, 12, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance(self, duration):
        self.now += duration


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("berm_test") as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        jwt_secret=secrets.token_hex(32),
        public_url="https://berm.example",
        smtp_url="smtp://127.0.0.1:1025",
        mail_from="Berm <berm@example.com>",
        celery_broker_url="memory://",
        media_directory=tmp_path_factory.mktemp("media"),
    )


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
async def app(settings, clock):
    app = create_app(settings, clock)
    engine = app.state.context.engine
    yield app
    async with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            await connection.execute(table.delete())
    await engine.dispose()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="https://berm.example") as client:
        yield client


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
async def organisation(factory):
    return await factory.create_organisation()


@pytest.fixture
async def admin(factory, organisation):
    return await factory.create_member(organisation, "admin")


@pytest.fixture
async def foreign_admin(factory):
    """The admin of a second organisation."""
    return await factory.create_member(await factory.create_organisation(), "admin")
