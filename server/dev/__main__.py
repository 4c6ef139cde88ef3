"""Runs the development backend: the API, the Celery worker, the SMTP inbox and the push relay."""

import argparse
import asyncio
import json
import os
import secrets
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg
import uvicorn
from sqlalchemy.ext.asyncio import AsyncSession

from berm.context import get_system_time
from berm.database import create_engine
from berm.settings import Settings
from dev.databases import (
    connect_to_cluster,
    create_database_if_missing,
    create_temporary_database,
    get_database_url,
    migrate_database,
)
from dev.seed.demo import format_test_logins, seed_demo_once

DATA_DIRECTORY = Path(__file__).parent.parent / ".data"
WORKER_SHUTDOWN_TIMEOUT_SECONDS = 15
# Clients connect without a proxy, and must be the first to close an idle connection: a request that
# crosses the server's close fails. Node keeps one for 5 s, like uvicorn, and Android for 300 s.
KEEP_ALIVE_TIMEOUT_SECONDS = 600


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="localhost", help="the address that clients use")
    parser.add_argument("--api-port", type=int, default=8000)
    parser.add_argument("--smtp-port", type=int, default=1025)
    parser.add_argument("--preview-port", type=int, default=8082, help="may use passkeys")
    parser.add_argument(
        "--temporary", action="store_true", help="use an empty database that is dropped on exit"
    )
    parser.add_argument("--prepare-only", action="store_true", help="migrate and seed, then exit")
    return parser.parse_args()


def require_database_server() -> None:
    try:
        connect_to_cluster(get_database_url()).close()
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Start PostgreSQL, or set DATABASE_URL to a running server ({reason}).")


@contextmanager
def prepare_storage(is_temporary: bool) -> Iterator[tuple[str, Path]]:
    """Yield the URL of a migrated database, and a directory for files."""
    if is_temporary:
        with create_temporary_database("berm_e2e") as url, TemporaryDirectory() as directory:
            yield url, Path(directory)
    else:
        create_database_if_missing(get_database_url())
        migrate_database(get_database_url())
        DATA_DIRECTORY.mkdir(exist_ok=True)
        yield get_database_url(), DATA_DIRECTORY


def load_jwt_secret(data_directory: Path) -> str:
    """The secret is stored, so that sign-ins survive a restart."""
    path = data_directory / "jwt-secret"
    if not path.exists():
        path.touch(mode=0o600)
        path.write_text(secrets.token_hex(32))
    return path.read_text()


def build_environment(
    arguments: argparse.Namespace, database_url: str, data_directory: Path
) -> dict[str, str]:
    api_url = f"http://{arguments.host}:{arguments.api_port}"
    return {
        "DATABASE_URL": database_url,
        "JWT_SECRET": load_jwt_secret(data_directory),
        "PUBLIC_URL": api_url,
        "SMTP_URL": f"smtp://127.0.0.1:{arguments.smtp_port}",
        "MAIL_FROM": "Berm <berm@example.com>",
        "MEDIA_DIRECTORY": str(data_directory / "media"),
        "PUSH_RELAY_URL": f"{api_url}/dev/pushes",
        "PASSKEY_WEB_ORIGINS": json.dumps([f"http://localhost:{arguments.preview_port}"]),
        # All tests sign in from one address.
        "SIGN_IN_REQUESTS_PER_IP": "100000",
    }


async def seed_database(settings: Settings) -> None:
    engine = create_engine(settings)
    async with AsyncSession(engine) as session, session.begin():
        await seed_demo_once(session, settings.media_directory, get_system_time())
    await engine.dispose()


@contextmanager
def run_worker() -> Iterator[None]:
    command = [sys.executable, "-m", "celery", "--quiet", "--app=berm.worker", "worker", "--beat"]
    with subprocess.Popen([*command, "--concurrency=2"]) as worker:
        try:
            yield
        finally:
            worker.terminate()
            try:
                worker.wait(WORKER_SHUTDOWN_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                # Celery can hang when it is signalled during its start.
                worker.kill()


def run_backend() -> None:
    arguments = parse_arguments()
    require_database_server()
    # The default action would skip the clean-up of the context managers below.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with prepare_storage(arguments.temporary) as (database_url, data_directory):
        os.environ.update(build_environment(arguments, database_url, data_directory))
        if arguments.prepare_only:
            asyncio.run(seed_database(Settings()))
            print(format_test_logins())
            return
        with run_worker():
            uvicorn.run(
                "dev.api:create_dev_app",
                factory=True,
                host=arguments.host,
                port=arguments.api_port,
                reload=not arguments.temporary,
                log_level="warning",
                timeout_graceful_shutdown=2,
                timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
            )


if __name__ == "__main__":
    run_backend()
