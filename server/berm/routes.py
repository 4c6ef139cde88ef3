"""All routes of the API."""

from fastapi import APIRouter

from berm import health
from berm.accounts.auth_router import router as auth_router
from berm.accounts.me_router import router as me_router
from berm.body_limits import JSON_BODY_MAX_BYTES
from berm.dashboard.router import router as dashboard_router
from berm.errors import ErrorResponse
from berm.exports.router import router as exports_router
from berm.imports.router import router as imports_router
from berm.invitations.page import router as invitations_page_router
from berm.invitations.router import router as invitations_router
from berm.live.router import router as live_router
from berm.members.router import router as members_router
from berm.notifications.router import router as notifications_router
from berm.organisations.router import router as organisations_router
from berm.organisations.settings_router import router as organisations_settings_router
from berm.passkeys.association_router import router as association_router
from berm.passkeys.router import router as passkeys_router
from berm.photos.router import router as photos_router
from berm.positions.router import router as positions_router
from berm.projects.router import router as projects_router
from berm.reports.router import router as reports_router

router = APIRouter(
    responses={
        "4XX": {"model": ErrorResponse, "description": "The request was refused"},
        503: {"model": ErrorResponse, "description": "Temporarily unavailable; retry"},
    },
    generate_unique_id_function=lambda route: route.name,
    max_body_size=JSON_BODY_MAX_BYTES,
)

# Routes are matched in this order, so the busiest come first.
router.include_router(reports_router)
router.include_router(photos_router)
router.include_router(health.router)
router.include_router(auth_router)
router.include_router(me_router)
router.include_router(passkeys_router)
router.include_router(association_router)
router.include_router(organisations_router)
router.include_router(members_router)
router.include_router(exports_router)
router.include_router(imports_router)
router.include_router(live_router)
router.include_router(projects_router)
router.include_router(positions_router)
router.include_router(dashboard_router)
router.include_router(notifications_router)
router.include_router(invitations_router)
router.include_router(invitations_page_router)
router.include_router(organisations_settings_router)
