"""Runs parsing in a worker process, where it holds neither the API's GIL nor its memory."""

import sys
from collections.abc import Callable
from typing import TypeVar

import anyio
import anyio.to_process

from berm.errors import ApiError, ErrorCode

TIMEOUT_SECONDS = 30
MEMORY_LIMIT_BYTES = 1024**3

Result = TypeVar("Result")


def call_with_memory_limit(function: Callable[[], Result]) -> Result:
    # A 5 kB workbook with one distant cell makes its reader allocate gigabytes.
    if sys.platform == "linux":
        import resource

        resource.setrlimit(resource.RLIMIT_DATA, (MEMORY_LIMIT_BYTES, MEMORY_LIMIT_BYTES))
    return function()


async def run_isolated(function: Callable[[], Result]) -> Result:
    """`function` and its result must be picklable."""
    try:
        with anyio.fail_after(TIMEOUT_SECONDS):
            return await anyio.to_process.run_sync(
                call_with_memory_limit, function, cancellable=True
            )
    except (TimeoutError, MemoryError, anyio.BrokenWorkerProcess) as error:
        raise ApiError(
            ErrorCode.IMPORT_TOO_LARGE,
            f"Reading the file takes over {TIMEOUT_SECONDS} s or {MEMORY_LIMIT_BYTES} bytes",
        ) from error
