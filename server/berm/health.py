from fastapi import APIRouter
from sqlalchemy import select

from berm.context import Session

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_health(session: Session) -> None:
    """Answer 204 when the database is reachable, and 503 otherwise."""
    await session.execute(select(1))
