"""Development entry point of the API: the production application, plus the routes under /dev."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from berm.application import create_app
from berm.settings import Settings
from dev import fixtures, inbox


def create_dev_app() -> FastAPI:
    app = create_app(Settings())
    app.include_router(inbox.router, prefix="/dev", include_in_schema=False)
    app.include_router(fixtures.router, prefix="/dev", include_in_schema=False)
    # Only the browser preview needs CORS. The app reads the server's clock from the Date header.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date", "Content-Disposition", "Retry-After"],
    )
    return app
