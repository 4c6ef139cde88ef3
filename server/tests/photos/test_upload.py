import asyncio
import errno
import os
from uuid import uuid4

import pytest

from berm.photos.files import store_photo_files
from tests.photos.images import create_image, decode_image
from tests.reports.api import get_error


async def upload_photos(api, report, count):
    for _ in range(count):
        await api.upload_photo(report)


async def test_an_upload_adds_the_photo_to_the_report(api, admin, report):
    response = await api.upload_photo(report, stage="after", takenAt="2027-03-10T11:00:00Z")

    [photo] = response.json()["photos"]
    assert (photo["width"], photo["height"], photo["stage"]) == (120, 80, "after")
    assert (photo["uploadedBy"], photo["takenAt"]) == (admin.id, "2027-03-10T11:00:00Z")


@pytest.mark.parametrize(("suffix", "size"), [("", (2048, 1536)), ("/thumbnail", (512, 384))])
async def test_a_photo_is_served_as_jpeg(api, report, suffix, size):
    photo = await api.add_photo(report, create_image((4000, 3000)))

    response = await api.get(f"/photos/{photo['id']}{suffix}")

    assert response.headers["Content-Type"] == "image/jpeg"
    assert decode_image(response.content).size == size


async def test_only_the_phone_may_cache_a_photo(api, report):
    photo = await api.add_photo(report)

    response = await api.get(f"/photos/{photo['id']}")

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


async def test_a_photo_whose_file_is_missing_is_404(api, report, settings):
    photo = await api.add_photo(report)
    (settings.media_directory / photo["storagePath"]).unlink()

    response = await api.get(f"/photos/{photo['id']}")

    assert get_error(response) == (404, "not_found")


async def test_the_file_name_does_not_affect_the_storage_path(api, report, organisation):
    response = await api.upload_photo(report, file_name="../../outside.jpg")

    storage_path = response.json()["photos"][0]["storagePath"]
    assert storage_path.startswith(f"{organisation.id}/photos/")
    assert "outside" not in storage_path


async def test_a_viewer_cannot_add_a_photo(create_api, report):
    viewer = await create_api("viewer")

    response = await viewer.upload_photo(report)

    assert get_error(response) == (403, "forbidden")


async def test_a_closed_report_accepts_a_photo(api, factory, admin):
    report = await factory.create_report(admin, status="closed")

    response = await api.upload_photo(report)

    assert len(response.json()["photos"]) == 1


async def test_a_non_image_is_refused_and_stores_nothing(api, report, list_files):
    response = await api.upload_photo(report, b"<html>Not an image</html>")

    assert get_error(response) == (422, "invalid_image")
    assert list_files() == []


async def test_a_jpeg_with_missing_pixel_data_is_refused(api, report):
    content = create_image((800, 600))

    response = await api.upload_photo(report, content[: len(content) // 2])

    assert get_error(response) == (422, "invalid_image")


async def test_two_uploads_racing_at_nine_photos_store_exactly_ten(api, report, list_files):
    await upload_photos(api, report, 9)

    responses = await asyncio.gather(api.upload_photo(report), api.upload_photo(report))

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert len(accepted.json()["photos"]) == 10
    assert get_error(refused) == (422, "photo_limit_reached")
    assert len(list_files()) == 20


async def test_a_retry_of_the_tenth_photo_succeeds(api, report):
    client_id = uuid4()
    await upload_photos(api, report, 9)
    await api.upload_photo(report, clientId=client_id)

    response = await api.upload_photo(report, clientId=client_id)

    assert len(response.json()["photos"]) == 10


async def test_parallel_retries_store_one_photo_and_one_thumbnail(api, report, list_files):
    client_id = uuid4()

    responses = await asyncio.gather(
        *(api.upload_photo(report, clientId=client_id) for _ in range(5))
    )

    assert [len(response.json()["photos"]) for response in responses] == [1] * 5
    assert len(list_files()) == 2


@pytest.mark.parametrize("failing_call_index", [0, 1, 2], ids=["photo", "thumbnail", "directory"])
async def test_a_full_disk_is_retryable_and_leaves_no_row_or_file(
    api, report, list_files, monkeypatch, failing_call_index
):
    call_indexes = iter(range(3))

    def fsync_until_full(_descriptor):
        if next(call_indexes) == failing_call_index:
            raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(os, "fsync", fsync_until_full)

    response = await api.upload_photo(report)

    assert get_error(response) == (503, "service_unavailable")
    assert ((await api.get_report(report))["photos"], list_files()) == ([], [])


async def test_an_upload_holds_no_connection_while_its_image_is_decoded(
    api, report, context, monkeypatch
):
    connection_counts = []

    def count_connections_and_store(*arguments):
        connection_counts.append(context.engine.pool.checkedout())
        return store_photo_files(*arguments)

    monkeypatch.setattr("berm.photos.upload.store_photo_files", count_connections_and_store)

    await api.upload_photo(report)

    assert connection_counts == [0]
