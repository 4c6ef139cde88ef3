import errno
import os
from tempfile import SpooledTemporaryFile

import pytest
from PIL import Image

from tests.photos.images import encode_image
from tests.reports.api import get_error
from tests.reports.conftest import api, report

__all__ = ["api", "report"]

MEBIBYTE = 1024 * 1024


@pytest.fixture
def large_photo():
    """Noise does not compress, so this JPEG is above the limit for a JSON body."""
    noise = Image.frombytes("RGB", (2000, 1500), os.urandom(2000 * 1500 * 3))
    content = encode_image(noise, quality=90)
    assert len(content) > 2 * MEBIBYTE
    return content


async def test_an_oversize_json_body_is_413(api):
    response = await api.create_report(description="a" * 2 * MEBIBYTE)

    assert get_error(response) == (413, "payload_too_large")


async def test_an_oversize_chunked_body_is_refused_before_its_end(client, admin):
    chunks = iter([b" " * (MEBIBYTE // 4)] * 100)

    async def stream_chunks():
        for chunk in chunks:
            yield chunk

    response = await client.post("/reports", content=stream_chunks(), headers=admin.headers)

    assert get_error(response) == (413, "payload_too_large")
    assert len(list(chunks)) > 90


async def test_a_photo_may_exceed_the_json_limit(api, report, large_photo):
    response = await api.upload_photo(report, large_photo)

    assert response.status_code == 200


async def test_an_oversize_photo_is_413(api, report):
    response = await api.upload_photo(report, bytes(16 * MEBIBYTE))

    assert get_error(response) == (413, "payload_too_large")


async def test_a_full_temporary_directory_is_retryable(api, report, large_photo, monkeypatch):
    def raise_disk_full(_file):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(SpooledTemporaryFile, "rollover", raise_disk_full)

    response = await api.upload_photo(report, large_photo)

    assert get_error(response) == (503, "service_unavailable")


async def test_a_large_json_response_is_compressed(api):
    response = await api.create_report(description="a" * 4000)

    assert response.headers["Content-Encoding"] == "gzip"


async def test_a_jpeg_response_is_not_compressed(api, report, large_photo):
    photo = await api.add_photo(report, large_photo)

    response = await api.get(f"/photos/{photo['id']}")

    assert "Content-Encoding" not in response.headers
