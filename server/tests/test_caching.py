async def test_responses_stay_out_of_the_http_cache_by_default(client):
    response = await client.get("/health")

    assert response.headers["Cache-Control"] == "no-store"
