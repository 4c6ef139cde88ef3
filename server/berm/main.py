"""Production entry point: `uvicorn berm.main:app`."""

from berm.application import create_app
from berm.settings import Settings

app = create_app(Settings())
