"""Keeps secrets out of uvicorn's access log."""

import logging
import re

# Invitation links end in their token. A query string can hold search text or coordinates.
SENSITIVE_URL_PART = re.compile(r"(?<=/)[\w-]{40,}|(?<=\?).*")


def redact_access_record(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            SENSITIVE_URL_PART.sub("[redacted]", value) if isinstance(value, str) else value
            for value in record.args
        )
    return True


def install_access_log_redaction() -> None:
    logging.getLogger("uvicorn.access").addFilter(redact_access_record)
