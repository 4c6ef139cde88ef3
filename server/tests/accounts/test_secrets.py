import logging
import secrets
import subprocess
import sys

import pytest
from pydantic import ValidationError

from berm.settings import Settings
from tests.accounts.helpers import request_code, verify_code


def log_request(url):
    logging.getLogger("uvicorn.access").warning(
        '%s - "%s %s HTTP/%s" %d', "192.0.2.1:4000", "GET", url, "1.1", 200
    )


@pytest.mark.parametrize("jwt_secret", [None, "short", "a" * 64])
def test_server_refuses_a_missing_or_weak_secret(settings, monkeypatch, jwt_secret):
    monkeypatch.delenv("JWT_SECRET", raising=False)
    values = settings.model_dump(exclude={"jwt_secret"})
    if jwt_secret:
        values["jwt_secret"] = jwt_secret

    with pytest.raises(ValidationError, match="jwt_secret"):
        Settings(**values)


def test_uvicorn_with_several_workers_exits_without_a_secret(monkeypatch):
    monkeypatch.delenv("JWT_SECRET", raising=False)
    command = [sys.executable, "-m", "uvicorn", "berm.main:app", "--workers=2", "--port=0"]

    result = subprocess.run(command, capture_output=True, text=True, timeout=120)

    assert "jwt_secret" in result.stderr


async def test_sign_in_logs_no_code_or_token(client, context, caplog):
    caplog.set_level(logging.DEBUG)

    code = await request_code(client, context)
    tokens = (await verify_code(client, code)).json()

    assert [secret for secret in (code, *tokens.values()) if secret in caplog.text] == []


@pytest.mark.usefixtures("app")
@pytest.mark.parametrize(
    ("url", "expected_url"),
    [
        (f"/invitations/{secrets.token_urlsafe(32)}", "/invitations/[redacted]"),
        ("/reports?lat=52.1&lng=5.1", "/reports?[redacted]"),
        ("/photos/0b9c1c5e-6f0a-4d0e-9d53-0d4f2f0f6a11",) * 2,
    ],
    ids=["invitation token", "query string", "record id"],
)
def test_access_log_redacts_only_sensitive_url_parts(caplog, url, expected_url):
    log_request(url)

    assert f"GET {expected_url} HTTP" in caplog.text
