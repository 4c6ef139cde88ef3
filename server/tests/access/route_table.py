"""A valid request for every route, and who may make it.

The roles restate the product's rules on purpose: they must not come from `berm.access`.
A string such as "{report}" is a placeholder that `placeholders.py` resolves. Every record
belongs to a colleague of the caller.
"""

from dataclasses import dataclass, field

from tests.imports.files import DEFAULTS
from tests.photos.images import create_image

ADMINS = ("admin",)
MANAGEMENT = ("admin", "manager")
DASHBOARD_READERS = ("admin", "manager", "viewer")
TRIAGE = ("admin", "manager", "inspector", "planner")
CONTRIBUTORS = ("admin", "manager", "inspector", "planner", "field")
ALL_ROLES = ("admin", "manager", "inspector", "planner", "field", "viewer")


@dataclass
class Route:
    name: str
    roles: tuple[str, ...] = ALL_ROLES
    status: int = 200
    json: dict | None = None
    query: dict = field(default_factory=dict)
    form: dict | None = None
    file: bytes | None = None


POSITION = {"lat": 52.09, "lng": 5.12}
WRITE = {"clientId": "{client_id}"}
REPORT = {**WRITE, **POSITION, "title": "Blocked gully", "category": "sewerage"}
REPORT_REFERENCES = {"projectId": "{project}", "assigneeId": "{member}"}
PROJECT = {"code": "N201", "name": "Ring road", "category": "sewerage"}
ORGANISATION = {"name": "Dike Works", "country": "NL", "displayName": "Noor"}
PASSKEY = {"challengeId": "{challenge}", "credential": "{credential}"}
IMAGE = create_image()
CSV = b"title,lat,lng\nBlocked gully,52.09,5.12\n"
IMPORT_FORM = {
    "options": {
        "columns": {"title": 0, "lat": 1, "lng": 2},
        "defaults": DEFAULTS,
        "projectId": "{project}",
    }
}

# These need no access token. The WebSocket takes it as its first message; see tests/live.
PUBLIC_ROUTES = [
    Route("GET /health"),
    Route("GET /openapi.json"),
    Route("GET /.well-known/apple-app-site-association"),
    Route("GET /.well-known/assetlinks.json"),
    Route("POST /auth/code", json={"email": "noor@example.com"}),
    Route("POST /auth/verify", json={"email": "noor@example.com"}),
    Route("POST /auth/refresh"),
    Route("POST /auth/passkey/options"),
    Route("POST /auth/passkey/verify", json={"challengeId": "{sign_in_challenge}"}),
    Route("GET /invitations/{invitation_token}"),
    Route("POST /invitations/preview", json={"token": "{invitation_token}"}),
    Route("POST /invitations/accept", json={"token": "{invitation_token}"}),
    Route("WEBSOCKET /live"),
]

# These need a sign-in, but no membership. An active member cannot join a second organisation.
ACCOUNT_ROUTES = [
    Route("POST /auth/sign-out", status=204),
    Route("GET /me"),
    Route("PATCH /me", json={"language": "nl"}),
    Route("DELETE /me", status=204),
    Route("PUT /me/push-token", status=204, json={"token": "device-token"}),
    Route("GET /me/passkeys"),
    Route("POST /me/passkeys/options"),
    Route("POST /me/passkeys", status=201, json=PASSKEY),
    Route("DELETE /me/passkeys/{passkey}", status=204),
    Route("POST /organisations", status=409, json=ORGANISATION),
    Route("POST /invitations/{received_invitation}/accept", status=409, json={"displayName": "N"}),
]

MEMBER_ROUTES = [
    Route("GET /reports"),
    Route("GET /reports/{report}"),
    Route("POST /reports", CONTRIBUTORS, 201, json=REPORT),
    Route("POST /reports", TRIAGE, 201, json=REPORT | REPORT_REFERENCES),
    Route("PATCH /reports/{report}", TRIAGE, json=WRITE | REPORT_REFERENCES),
    Route("POST /reports/{report}/status", TRIAGE, json=WRITE | {"from": "new", "to": "inspected"}),
    Route("POST /reports/{report}/comments", CONTRIBUTORS, json=WRITE | {"body": "On my way"}),
    Route("POST /reports/{report}/photos", CONTRIBUTORS, form=WRITE, file=IMAGE),
    Route("GET /photos/{photo}"),
    Route("GET /photos/{photo}/thumbnail"),
    Route("DELETE /photos/{photo}", MANAGEMENT, query=WRITE),
    Route("GET /dashboard", DASHBOARD_READERS),
    Route("GET /exports", DASHBOARD_READERS, query={"projectId": "{project}"}),
    Route("GET /exports/count", DASHBOARD_READERS, query={"projectId": "{project}"}),
    Route("POST /imports/analysis", MANAGEMENT, file=CSV),
    Route("POST /imports/preview", MANAGEMENT, form=IMPORT_FORM, file=CSV),
    Route("POST /imports", MANAGEMENT, form=IMPORT_FORM, file=CSV),
    Route("GET /projects"),
    Route("POST /projects", MANAGEMENT, 201, json=PROJECT),
    Route("PATCH /projects/{project}", MANAGEMENT, json={"name": "Ring road"}),
    Route("PUT /projects/{project}/members", MANAGEMENT, json={"memberIds": ["{member}"]}),
    Route("GET /positions"),
    Route("POST /positions", status=204, json=POSITION),
    Route("GET /inbox"),
    Route("GET /inbox/unread-count"),
    Route("POST /inbox/read", json={"reportId": "{report}"}),
    Route("GET /members"),
    Route("PATCH /members/{member}", ADMINS, json={"role": "viewer", "status": "disabled"}),
    Route("GET /invitations", MANAGEMENT),
    Route("POST /invitations", ADMINS, 201, json={"email": "noor@example.com", "role": "field"}),
    Route("POST /invitations/{invitation}/resend", ADMINS),
    Route("DELETE /invitations/{invitation}", ADMINS, 204),
    Route("PATCH /organisation", ADMINS, json={"name": "Dike Works"}),
    Route("GET /organisation/logo", query={"version": "{logo}"}),
    Route("PUT /organisation/logo", ADMINS, file=IMAGE),
    Route("DELETE /organisation/logo", ADMINS),
    Route("GET /time-zones"),
]

PROTECTED_ROUTES = ACCOUNT_ROUTES + MEMBER_ROUTES
