import re

import pytest
from sqlalchemy import select

from berm.delivery.models import OutgoingEmail

INVITED_ADDRESS = "noor@example.com"


class InvitationApi:
    def __init__(self, client, context):
        self.client = client
        self.context = context

    async def invite(self, admin, email=INVITED_ADDRESS, role="inspector"):
        body = {"email": email, "role": role}
        return await self.client.post("/invitations", json=body, headers=admin.headers)

    async def accept(self, token):
        body = {"token": token, "displayName": "Noor Bakker"}
        return await self.client.post("/invitations/accept", json=body)

    async def get_latest_email(self):
        async with self.context.create_session() as session:
            query = select(OutgoingEmail).order_by(OutgoingEmail.expires_at.desc())
            return await session.scalar(query)

    async def get_latest_token(self):
        email = await self.get_latest_email()
        return re.search(r"https://berm.example/invitations/(\w+)", email.text_body)[1]


@pytest.fixture
def api(client, context):
    return InvitationApi(client, context)


@pytest.fixture
async def invitation(api, admin):
    return (await api.invite(admin)).json()


@pytest.fixture
async def token(api, invitation):
    return await api.get_latest_token()
