"""Writes `openapi.json`, and prints the rules that the app shares, for `npm run generate:api`."""

import json
from pathlib import Path

from fastapi.openapi.utils import get_openapi
from pydantic.alias_generators import to_camel

from berm import limits
from berm.access.permissions import ROLES_BY_PERMISSION, Role
from berm.access.transitions import TRANSITION_RULES
from berm.live.publishing import LiveMessage
from berm.organisations.geography import load_country_codes
from berm.reports.enums import (
    LOCKED_STATUSES,
    OPEN_STATUSES,
    UNFINISHED_STATUSES,
    Category,
    Priority,
    ReportStatus,
)
from berm.routes import router

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def build_openapi() -> dict[str, object]:
    document = get_openapi(title="Berm", version="1.0.0", routes=router.routes)
    # OpenAPI cannot describe a WebSocket route, so its message is added as a bare schema.
    live_message = LiveMessage.model_json_schema(
        mode="serialization", ref_template="#/components/schemas/{model}"
    )
    live_schemas = {**live_message.pop("$defs"), LiveMessage.__name__: live_message}
    document["components"]["schemas"] = live_schemas | document["components"]["schemas"]
    return document


def build_rules() -> dict[str, object]:
    return {
        "countries": sorted(load_country_codes()),
        "roles": list(Role),
        "categories": list(Category),
        "priorities": list(Priority),
        "statuses": list(ReportStatus),
        "permissions": ROLES_BY_PERMISSION,
        "transitions": [
            {
                "from": from_status,
                "to": to_status,
                "roles": rule.roles,
                "assigneeRoles": rule.assignee_roles,
                "requiresNote": rule.requires_note,
            }
            for (from_status, to_status), rule in TRANSITION_RULES.items()
        ],
        "statusGroups": {
            "open": OPEN_STATUSES,
            "unfinished": UNFINISHED_STATUSES,
            "locked": LOCKED_STATUSES,
        },
        "limits": {
            to_camel(name.lower()): value for name, value in vars(limits).items() if name.isupper()
        },
    }


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_openapi(), indent=2) + "\n")
    print(json.dumps(build_rules()))
