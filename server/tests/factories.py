"""Inserts committed rows, so that a test arranges its data without other routes."""

from dataclasses import dataclass
from uuid import uuid4

from berm.access.permissions import Role
from berm.accounts.models import Account, SignIn
from berm.accounts.tokens import encode_access_token
from berm.context import AppContext
from berm.members.models import MemberStatus, User
from berm.organisations.locking import (
    allocate_report_numbers,
    allocate_report_versions,
    lock_organisation,
)
from berm.organisations.models import Organisation
from berm.projects.models import Project
from berm.reports.models import Report


@dataclass
class SignedInMember:
    user: User
    sign_in: SignIn
    context: AppContext

    @property
    def id(self):
        return str(self.user.id)

    @property
    def access_token(self):
        return encode_access_token(self.context.settings, self.sign_in.id, self.context.clock())

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}"}


@dataclass
class Factory:
    context: AppContext

    async def insert(self, record):
        async with self.context.create_session.begin() as session:
            session.add(record)
        return record

    async def create_organisation(self, **overrides):
        defaults = {
            "name": "Test Roads",
            "country": "NL",
            "time_zone": "Europe/Amsterdam",
            "map_center_lat": 52.09,
            "map_center_lng": 5.12,
            "created_at": self.context.clock(),
        }
        return await self.insert(Organisation(**defaults | overrides))

    async def create_member(self, organisation, role, **overrides):
        now = self.context.clock()
        email = overrides.pop("email", f"{role}-{uuid4().hex[:8]}@example.com")
        account = await self.insert(Account(email=email, created_at=now))
        defaults = {
            "auth_id": account.id,
            "org_id": organisation.id,
            "email": email,
            "display_name": f"Test {role}",
            "role": Role(role),
            "status": MemberStatus.ACTIVE,
            "created_at": now,
        }
        user = await self.insert(User(**defaults | overrides))
        sign_in = await self.insert(SignIn(account_id=account.id, created_at=now))
        return SignedInMember(user, sign_in, self.context)

    async def create_project(self, author, **overrides):
        defaults = {
            "org_id": author.user.org_id,
            "code": uuid4().hex[:8].upper(),
            "name": "Ring road resurfacing",
            "category": "road_maintenance",
            "created_by": author.user.id,
        }
        return await self.insert(Project(**defaults | overrides))

    async def create_report(self, author, **overrides):
        async with self.context.create_session.begin() as session:
            organisation = await lock_organisation(session, author.user.org_id)
            defaults = {
                "org_id": organisation.id,
                "client_id": uuid4(),
                "number": allocate_report_numbers(organisation, 1)[0],
                "version": allocate_report_versions(organisation, 1)[0],
                "title": "Pothole in the cycle lane",
                "category": "road_maintenance",
                "lat": 52.09,
                "lng": 5.12,
                "created_by": author.user.id,
                "created_at": self.context.clock(),
                "updated_at": self.context.clock(),
            }
            report = Report(**defaults | overrides)
            session.add(report)
        return report
