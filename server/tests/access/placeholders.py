"""Creates the records that the placeholders of `route_table.py` stand for."""

import json
import re
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from httpx import AsyncClient
from webauthn.helpers import bytes_to_base64url

from berm.invitations.models import Invitation
from berm.invitations.tokens import generate_token, hash_token
from berm.members.models import User
from berm.organisations.models import Organisation
from berm.passkeys.models import Passkey, PasskeyChallenge
from tests.access.route_table import IMAGE
from tests.factories import Factory, SignedInMember
from tests.passkeys.authenticator import Authenticator
from tests.reports.api import ReportApi

PLACEHOLDER = re.compile(r"\{(\w+)\}")
CHALLENGE = bytes(32)


@dataclass
class Scenario:
    """An organisation with the caller, and an admin who owns the records."""

    client: AsyncClient
    factory: Factory
    organisation: Organisation
    caller: SignedInMember
    colleague: SignedInMember

    @property
    def expiry_time(self):
        return self.factory.context.clock() + timedelta(minutes=1)

    async def create_value(self, placeholder):
        return await getattr(self, f"create_{placeholder}")()

    async def create_client_id(self):
        return str(uuid4())

    async def create_member(self):
        return self.colleague.id

    async def create_project(self):
        return str((await self.factory.create_project(self.colleague)).id)

    async def create_report(self):
        return str((await self.factory.create_report(self.colleague)).id)

    async def create_photo(self):
        report = await self.factory.create_report(self.colleague)
        return (await ReportApi(self.client, self.colleague).add_photo(report))["id"]

    async def create_logo(self):
        response = await self.client.put(
            "/organisation/logo", files={"file": IMAGE}, headers=self.colleague.headers
        )
        return response.json()["logoUrl"].partition("=")[2]

    async def create_invitation(self):
        return await self.insert_invitation(self.organisation, "invitee@example.com")

    async def create_invitation_token(self):
        token = generate_token()
        await self.insert_invitation(self.organisation, f"{token}@example.com", token)
        return token

    async def create_received_invitation(self):
        sender = await self.factory.create_organisation()
        return await self.insert_invitation(sender, self.caller.user.email)

    async def create_passkey(self):
        passkey = Passkey(
            account_id=self.caller.user.auth_id,
            credential_id=uuid4().bytes,
            public_key=b"",
            sign_count=0,
            created_at=self.factory.context.clock(),
        )
        return str((await self.factory.insert(passkey)).id)

    async def create_challenge(self):
        return await self.insert_challenge(self.caller.user.auth_id)

    async def create_sign_in_challenge(self):
        return await self.insert_challenge(None)

    async def create_credential(self):
        options = {"rp": {"id": "berm.example"}, "challenge": bytes_to_base64url(CHALLENGE)}
        return Authenticator().create_credential(options)

    async def insert_challenge(self, account_id):
        row = PasskeyChallenge(
            account_id=account_id, challenge=CHALLENGE, expires_at=self.expiry_time
        )
        return str((await self.factory.insert(row)).id)

    async def insert_invitation(self, organisation, email, token=None):
        invitee = User(
            org_id=organisation.id,
            email=email,
            display_name=email,
            role="field",
            status="invited",
            created_at=self.factory.context.clock(),
        )
        invitation = Invitation(
            org_id=organisation.id,
            user_id=(await self.factory.insert(invitee)).id,
            token_hash=hash_token(token or generate_token()),
            expires_at=self.expiry_time,
        )
        return str((await self.factory.insert(invitation)).id)


async def create_scenario(client, factory, role, **caller_overrides):
    organisation = await factory.create_organisation(location_sharing=True)
    caller = await factory.create_member(
        organisation, role, share_location=True, **caller_overrides
    )
    colleague = await factory.create_member(organisation, "admin")
    return Scenario(client, factory, organisation, caller, colleague)


def list_placeholders(route):
    return PLACEHOLDER.findall(json.dumps([route.name, route.json, route.query, route.form]))


async def create_values(route, scenario):
    return {name: await scenario.create_value(name) for name in list_placeholders(route)}


def fill_placeholders(template, values):
    if isinstance(template, dict):
        return {key: fill_placeholders(item, values) for key, item in template.items()}
    if isinstance(template, list):
        return [fill_placeholders(item, values) for item in template]
    match = isinstance(template, str) and PLACEHOLDER.fullmatch(template)
    return values[match[1]] if match else template


def encode_form(route, values):
    fields = fill_placeholders(route.form or {}, values)
    return {
        name: value if isinstance(value, str) else json.dumps(value)
        for name, value in fields.items()
    }


async def send_request(client, route, values, headers):
    method, path = route.name.split()
    return await client.request(
        method,
        path.format(**values),
        params=fill_placeholders(route.query, values),
        json=fill_placeholders(route.json, values),
        data=encode_form(route, values),
        files=route.file and {"file": route.file},
        headers=headers,
    )
