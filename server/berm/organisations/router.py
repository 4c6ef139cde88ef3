from fastapi import APIRouter

from berm.access.dependencies import CurrentCaller
from berm.context import Now, Session
from berm.organisations.schemas import CreateOrganisationRequest, OrganisationResponse
from berm.organisations.service import create_organisation_with_admin

router = APIRouter(tags=["organisations"])


@router.post("/organisations", status_code=201)
async def create_organisation(
    body: CreateOrganisationRequest, caller: CurrentCaller, session: Session, now: Now
) -> OrganisationResponse:
    """The caller's current tokens act as the new organisation's admin."""
    organisation = await create_organisation_with_admin(session, caller.account_id, body, now)
    return OrganisationResponse.model_validate(organisation)
