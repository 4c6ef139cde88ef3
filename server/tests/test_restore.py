import asyncio
import os
import sys

import pytest

from berm.delivery.models import OutgoingEmail
from tests.accounts.helpers import count_rows, request_code, verify_code
from tests.reports.api import ReportApi, get_error


@pytest.fixture
def run_restore_command(database_url):
    async def run_command():
        environment = {**os.environ, "DATABASE_URL": database_url}
        process = await asyncio.create_subprocess_exec(
            sys.executable, "-m", "berm.restore", env=environment
        )
        assert await process.wait() == 0

    return run_command


async def list_feed_epochs(client, members):
    return {(await ReportApi(client, member).get_feed())["feedEpoch"] for member in members}


async def test_every_organisation_gets_a_new_feed_epoch(
    client, admin, foreign_admin, run_restore_command
):
    previous_epochs = await list_feed_epochs(client, [admin, foreign_admin])

    await run_restore_command()

    assert previous_epochs.isdisjoint(await list_feed_epochs(client, [admin, foreign_admin]))


async def test_a_sign_in_code_from_the_backup_is_refused(client, context, run_restore_command):
    code = await request_code(client, context)

    await run_restore_command()

    assert get_error(await verify_code(client, code)) == (401, "code_expired")


async def test_an_email_from_the_backup_is_not_sent_again(client, context, run_restore_command):
    await request_code(client, context)

    await run_restore_command()

    assert await count_rows(context, OutgoingEmail) == 0
