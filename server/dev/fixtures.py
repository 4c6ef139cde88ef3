"""Routes with which end-to-end tests arrange accounts without waiting for mail."""

from uuid import UUID, uuid4

from fastapi import APIRouter, Response
from sqlalchemy import select, update

from berm.access.permissions import Role
from berm.accounts.schemas import TokenPair
from berm.accounts.sign_ins import get_or_create_account, start_sign_in
from berm.context import Context, Now, Session
from berm.invitations.models import Invitation
from berm.live.publishing import Resource, publish_change
from berm.members.models import User
from berm.organisations.models import Organisation
from berm.reports.enums import PhotoStage
from berm.schemas import RequestModel, ResponseModel
from dev.members import insert_member, insert_organisation
from dev.seed.content import WORK_TYPES
from dev.seed.demo import get_demo_email, seed_demo_once
from dev.seed.large_organisation import seed_large_organisation
from dev.seed.scenes import render_photo

router = APIRouter()


class OrganisationRequest(RequestModel):
    name: str


class MemberRequest(RequestModel):
    role: Role
    display_name: str


class LargeOrganisationRequest(RequestModel):
    report_count: int


class SignInRequest(RequestModel):
    email: str


class FixtureMember(ResponseModel):
    id: UUID
    email: str
    display_name: str
    role: Role


@router.post("/organisations")
async def create_organisation(request: OrganisationRequest, session: Session, now: Now) -> UUID:
    return (await insert_organisation(session, request.name, now)).id


@router.post("/organisations/{org_id}/members")
async def create_member(org_id: UUID, request: MemberRequest, session: Session) -> FixtureMember:
    organisation = await session.get_one(Organisation, org_id)
    email = f"{request.role}-{uuid4().hex[:8]}@example.com"
    user = await insert_member(session, organisation, email, request.display_name, request.role)
    await publish_change(session, org_id, Resource.MEMBERS)
    return FixtureMember.model_validate(user)


@router.post("/organisations/{org_id}/expire-invitations")
async def expire_invitations(org_id: UUID, session: Session, now: Now) -> None:
    await session.execute(
        update(Invitation).where(Invitation.org_id == org_id).values(expires_at=now)
    )


@router.post("/demo-members/{role}")
async def get_demo_member(
    role: Role, session: Session, context: Context, now: Now
) -> FixtureMember:
    """Seed the demo organisation on first use."""
    await seed_demo_once(session, context.settings.media_directory, now)
    users = await session.scalars(select(User).where(User.email == get_demo_email(role)))
    return FixtureMember.model_validate(users.one())


@router.post("/large-organisations")
async def create_large_organisation(
    request: LargeOrganisationRequest, context: Context, now: Now
) -> list[FixtureMember]:
    media_directory = context.settings.media_directory
    members = await seed_large_organisation(
        context.engine, media_directory, now, request.report_count, has_children=True
    )
    return [FixtureMember.model_validate(member) for member in members]


@router.post("/sign-ins")
async def create_sign_in(
    request: SignInRequest, session: Session, context: Context, now: Now
) -> TokenPair:
    account = await get_or_create_account(session, request.email, now)
    return start_sign_in(session, context.settings, account.id, now)


@router.get("/photos/{index}")
def get_sample_photo(index: int) -> Response:
    scene = WORK_TYPES[index % len(WORK_TYPES)].scene
    return Response(render_photo(scene, PhotoStage.BEFORE, index), media_type="image/jpeg")
