from httpx import ASGITransport, AsyncClient

from berm.application import create_app
from dev.databases import replace_database_name


async def test_health_is_204_when_the_database_answers(client):
    response = await client.get("/health")

    assert response.status_code == 204


async def test_health_is_503_when_the_database_is_unreachable(settings, database_url):
    missing_url = replace_database_name(database_url, "berm_missing")
    app = create_app(settings.model_copy(update={"database_url": missing_url}))

    async with AsyncClient(transport=ASGITransport(app), base_url="https://berm.example") as client:
        response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
