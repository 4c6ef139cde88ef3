"""The page that the e-mailed link opens. It changes nothing, so a mail scanner can fetch it."""

from typing import Annotated

from fastapi import APIRouter, Header
from fastapi.responses import HTMLResponse

from berm.accounts.models import Language
from berm.context import Now, Session
from berm.errors import ApiError
from berm.invitations.acceptance import load_preview
from berm.invitations.rendering import render_invitation_page, render_refusal_page

# The address of the page holds the token.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; "
    "frame-ancestors 'none'",
}

router = APIRouter(include_in_schema=False)


def choose_language(accept_language: str) -> Language:
    """Browsers list their languages in order of preference."""
    for language_range in accept_language.split(","):
        language_code = language_range.strip()[:2].lower()
        if language_code in list(Language):
            return Language(language_code)
    return Language.ENGLISH


@router.get("/invitations/{token}")
async def show_invitation_page(
    token: str, session: Session, now: Now, accept_language: Annotated[str, Header()] = ""
) -> HTMLResponse:
    language = choose_language(accept_language)
    try:
        preview = await load_preview(session, token, now)
    except ApiError as error:
        page = render_refusal_page(error.code, language)
        return HTMLResponse(page, error.code.http_status, PAGE_HEADERS)
    return HTMLResponse(render_invitation_page(preview, token, language), headers=PAGE_HEADERS)
