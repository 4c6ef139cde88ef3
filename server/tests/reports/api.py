"""Calls the report and photo routes as one member, with valid defaults."""

import json
from dataclasses import dataclass
from uuid import uuid4

from httpx import AsyncClient

from tests.factories import SignedInMember
from tests.photos.images import create_image

VALID_REPORT = {"title": "Blocked gully", "category": "sewerage", "lat": 52.09, "lng": 5.12}


@dataclass
class ReportApi:
    client: AsyncClient
    member: SignedInMember

    async def get(self, path, **params):
        return await self.client.get(path, params=params, headers=self.member.headers)

    async def send_write(self, method, path, body):
        # json.dumps, unlike httpx, can encode NaN and lone surrogates.
        content = json.dumps({"clientId": uuid4(), **body}, default=str)
        headers = {**self.member.headers, "Content-Type": "application/json"}
        return await self.client.request(method, path, content=content, headers=headers)

    async def get_report(self, report):
        return (await self.get(f"/reports/{report.id}")).json()

    async def get_feed(self, **params):
        return (await self.get("/reports", **params)).json()

    async def create_report(self, **body):
        return await self.send_write("POST", "/reports", VALID_REPORT | body)

    async def update_report(self, report, **body):
        return await self.send_write("PATCH", f"/reports/{report.id}", body)

    async def change_status(self, report, from_status, to_status, **body):
        body |= {"from": from_status, "to": to_status}
        return await self.send_write("POST", f"/reports/{report.id}/status", body)

    async def add_comment(self, report, body="On my way", **fields):
        path = f"/reports/{report.id}/comments"
        return await self.send_write("POST", path, {"body": body, **fields})

    async def upload_photo(self, report, content=None, file_name="photo.jpg", **fields):
        return await self.client.post(
            f"/reports/{report.id}/photos",
            data={name: str(value) for name, value in {"clientId": uuid4(), **fields}.items()},
            files={"file": (file_name, create_image() if content is None else content)},
            headers=self.member.headers,
        )

    async def add_photo(self, report, content=None):
        """Upload the report's only photo and return its document."""
        [photo] = (await self.upload_photo(report, content)).json()["photos"]
        return photo

    async def remove_photo(self, photo, client_id=None):
        return await self.client.delete(
            f"/photos/{photo['id']}",
            params={"clientId": str(client_id or uuid4())},
            headers=self.member.headers,
        )


def get_error(response):
    return response.status_code, response.json()["code"]


def get_invalid_fields(response):
    assert get_error(response) == (422, "validation_failed")
    return list(response.json()["details"]["fields"])
