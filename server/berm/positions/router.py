from fastapi import APIRouter

from berm.access.dependencies import CurrentUser
from berm.context import Now, Session
from berm.positions import service
from berm.positions.schemas import PositionListResponse, PositionRequest

router = APIRouter(prefix="/positions", tags=["positions"])


@router.get("")
async def list_positions(session: Session, user: CurrentUser, now: Now) -> PositionListResponse:
    positions = await service.list_visible_positions(session, user.org_id, now)
    return PositionListResponse.model_validate({"items": positions})


@router.post("", status_code=204)
async def store_position(
    body: PositionRequest, session: Session, user: CurrentUser, now: Now
) -> None:
    await service.store_position(session, user, body, now)
