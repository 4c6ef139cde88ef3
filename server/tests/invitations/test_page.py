from datetime import timedelta

import pytest


async def test_page_links_to_the_app(client, token):
    response = await client.get(f"/invitations/{token}")

    assert f'href="berm://invitations/{token}"' in response.text


async def test_link_still_works_after_a_mail_scanner_opens_it(api, client, token):
    await client.get(f"/invitations/{token}")

    assert (await api.accept(token)).status_code == 200


async def test_expired_link_says_so(client, clock, token):
    clock.advance(timedelta(days=8))

    assert "has expired" in (await client.get(f"/invitations/{token}")).text


async def test_used_link_says_so(api, client, token):
    await api.accept(token)

    assert "already used" in (await client.get(f"/invitations/{token}")).text


@pytest.mark.parametrize(
    ("accept_language", "expected_heading"),
    [("fy,nl-NL;q=0.9,en;q=0.8", "Deze link werkt niet meer"), ("de", "This link no longer works")],
)
async def test_page_follows_the_browsers_language(client, accept_language, expected_heading):
    response = await client.get("/invitations/x", headers={"Accept-Language": accept_language})

    assert expected_heading in response.text


async def test_page_shows_markup_in_a_name_as_text(client, admin, token):
    await client.patch("/organisation", json={"name": "<b>Roads</b>"}, headers=admin.headers)

    assert "<b>" not in (await client.get(f"/invitations/{token}")).text
