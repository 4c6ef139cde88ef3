"""The files with which iOS and Android verify that the app belongs to this domain."""

from fastapi import APIRouter
from pydantic import JsonValue

from berm.context import Context

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(context: Context) -> JsonValue:
    settings = context.settings
    app_ids: list[JsonValue] = []
    if settings.apple_team_id:
        app_ids.append(f"{settings.apple_team_id}.{settings.app_id}")
    return {
        "webcredentials": {"apps": app_ids},
        "applinks": {"details": [{"appIDs": app_ids, "components": [{"/": "/invitations/*"}]}]},
    }


@router.get("/assetlinks.json")
async def get_android_association(context: Context) -> JsonValue:
    settings = context.settings
    if not settings.android_certificate_fingerprints:
        return []
    return [
        {
            "relation": [
                "delegate_permission/common.get_login_creds",
                "delegate_permission/common.handle_all_urls",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.app_id,
                "sha256_cert_fingerprints": list(settings.android_certificate_fingerprints),
            },
        }
    ]
