"""Production entry point: `uvicorn berm.main:app`."""

import gc
import sys

from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from berm.application import create_app
from berm.settings import Settings

try:
    settings = Settings()
except ValidationError as error:
    print(error, file=sys.stderr)
    # With --workers, uvicorn restarts a process that exits with any other status, indefinitely.
    sys.exit(STARTUP_FAILURE)

app = create_app(settings)
# Each full garbage collection would otherwise pause the event loop to scan all imported objects.
gc.freeze()
