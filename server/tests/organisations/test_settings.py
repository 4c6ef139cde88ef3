from io import BytesIO

import pytest
from PIL import Image


def create_png(size=(1024, 512)):
    output = BytesIO()
    Image.new("RGBA", size).save(output, "PNG")
    return output.getvalue()


async def upload_logo(client, admin, content):
    files = {"file": ("../logo.png", content)}
    return await client.put("/organisation/logo", files=files, headers=admin.headers)


async def patch_organisation(client, admin, **body):
    return await client.patch("/organisation", json=body, headers=admin.headers)


def list_logo_files(settings, organisation):
    return list((settings.media_directory / str(organisation.id)).rglob("*.jpg"))


async def test_update_changes_only_the_given_fields(client, admin):
    await patch_organisation(client, admin, timeZone="Pacific/Auckland")

    stored = (await client.get("/me", headers=admin.headers)).json()["organisation"]
    assert (stored["timeZone"], stored["name"]) == ("Pacific/Auckland", "Test Roads")


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("name", "a\0"), ("timeZone", "../etc"), ("mapCenterLat", 91)],
)
async def test_invalid_value_is_refused_by_name(client, admin, field, value):
    response = await patch_organisation(client, admin, **{field: value})

    assert list(response.json()["details"]["fields"]) == [field]


async def test_manager_cannot_update(client, factory, organisation):
    manager = await factory.create_member(organisation, "manager")

    assert (await patch_organisation(client, manager, name="Mine")).status_code == 403


async def test_turning_location_sharing_off_deletes_positions(client, factory, organisation, admin):
    member = await factory.create_member(organisation, "field", share_location=True)
    await patch_organisation(client, admin, locationSharing=True)
    await client.post("/positions", json={"lat": 52, "lng": 5}, headers=member.headers)
    assert len((await client.get("/positions", headers=admin.headers)).json()["items"]) == 1

    await patch_organisation(client, admin, locationSharing=False)
    await patch_organisation(client, admin, locationSharing=True)

    assert (await client.get("/positions", headers=admin.headers)).json()["items"] == []


async def test_logo_is_served_as_a_small_jpeg(client, admin):
    logo_url = (await upload_logo(client, admin, create_png())).json()["logoUrl"]

    image = Image.open(BytesIO((await client.get(logo_url, headers=admin.headers)).content))
    assert (image.format, image.size) == ("JPEG", (512, 256))


async def test_logo_is_hidden_from_another_organisation(client, admin, foreign_admin):
    logo_url = (await upload_logo(client, admin, create_png())).json()["logoUrl"]

    assert (await client.get(logo_url, headers=foreign_admin.headers)).status_code == 404


async def test_new_logo_replaces_url_and_file(client, settings, organisation, admin):
    first = await upload_logo(client, admin, create_png())

    second = await upload_logo(client, admin, create_png())

    assert second.json()["logoUrl"] != first.json()["logoUrl"]
    assert len(list_logo_files(settings, organisation)) == 1


async def test_removing_the_logo_deletes_its_file(client, settings, organisation, admin):
    await upload_logo(client, admin, create_png())

    response = await client.delete("/organisation/logo", headers=admin.headers)

    assert response.json()["logoUrl"] is None
    assert list_logo_files(settings, organisation) == []


async def test_non_image_is_refused(client, admin):
    response = await upload_logo(client, admin, b"<svg/>")

    assert response.json()["code"] == "invalid_image"


async def test_time_zones_carry_their_current_offset(client, admin):
    items = (await client.get("/time-zones", headers=admin.headers)).json()["items"]

    assert {"timeZone": "Europe/Amsterdam", "country": "NL", "utcOffsetMinutes": 60} in items
