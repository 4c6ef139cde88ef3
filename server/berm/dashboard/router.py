from typing import Annotated

from fastapi import APIRouter, Depends

from berm.access.dependencies import require_permission
from berm.access.permissions import Permission
from berm.context import Now, Session
from berm.dashboard.schemas import DashboardResponse
from berm.dashboard.service import load_dashboard
from berm.members.models import User

router = APIRouter(tags=["dashboard"])

DashboardReader = Annotated[User, Depends(require_permission(Permission.VIEW_DASHBOARD))]


@router.get("/dashboard")
async def get_dashboard(session: Session, user: DashboardReader, now: Now) -> DashboardResponse:
    return await load_dashboard(session, user.org_id, now)
