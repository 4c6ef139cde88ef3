import asyncio
from datetime import timedelta

import pytest
from pydantic import AnyUrl

from berm.accounts.models import Language
from berm.delivery.attempts import claim_due_messages, deliver_email
from berm.delivery.models import OutgoingEmail
from berm.delivery.rendering import render_email
from tests.accounts.helpers import EMAIL, count_rows, list_rows, request_code

TEXT = {"heading": "<b>Roads & Co</b>", "instruction": "", "validity": "", "footer": ""}


@pytest.fixture
async def code(client, context):
    return await request_code(client, context)


@pytest.fixture
async def email_id(context, code):
    [email] = await list_rows(context, OutgoingEmail)
    return email.id


async def deliver(context, email_id, settings=None):
    async with context.create_session.begin() as session:
        await deliver_email(session, settings or context.settings, email_id, context.clock())


async def claim_due_ids(context):
    async with context.create_session.begin() as session:
        return await claim_due_messages(session, OutgoingEmail, context.clock())


async def test_code_arrives_as_text_and_html(context, code, email_id, start_smtp_server):
    mailbox = start_smtp_server()

    await deliver(context, email_id)

    [message] = mailbox.messages
    assert message["To"] == EMAIL
    assert code in message.get_body("plain").get_content()
    assert code in message.get_body("html").get_content()


async def test_delivered_email_is_erased(context, email_id, start_smtp_server):
    start_smtp_server()

    await deliver(context, email_id)

    assert await count_rows(context, OutgoingEmail) == 0


async def test_duplicate_tasks_send_one_email(context, email_id, start_smtp_server):
    mailbox = start_smtp_server()

    await asyncio.gather(*(deliver(context, email_id) for _ in range(4)))

    assert len(mailbox.messages) == 1


async def test_email_is_delivered_after_an_smtp_outage(context, clock, email_id, start_smtp_server):
    await deliver(context, email_id)
    mailbox = start_smtp_server()
    clock.advance(timedelta(seconds=5))

    for due_id in await claim_due_ids(context):
        await deliver(context, due_id)

    assert len(mailbox.messages) == 1


@pytest.mark.parametrize(
    ("reply", "expected_row_count"), [("450 Try again later", 1), ("550 No such user", 0)]
)
async def test_only_a_temporary_refusal_is_retried(
    context, email_id, start_smtp_server, reply, expected_row_count
):
    start_smtp_server().recipient_reply = reply

    await deliver(context, email_id)

    assert await count_rows(context, OutgoingEmail) == expected_row_count


async def test_retries_back_off(context, clock, email_id):
    await deliver(context, email_id)
    await deliver(context, email_id)

    clock.advance(timedelta(seconds=14))

    assert await claim_due_ids(context) == []


async def test_email_whose_task_was_lost_is_enqueued_again_once(context, clock, email_id):
    clock.advance(timedelta(seconds=10))

    claims = [await claim_due_ids(context), await claim_due_ids(context)]

    assert claims == [[email_id], []]


async def test_expired_email_is_erased_unsent(context, clock, email_id, start_smtp_server):
    mailbox = start_smtp_server()
    clock.advance(timedelta(minutes=10))

    await deliver(context, email_id)

    assert (mailbox.messages, await count_rows(context, OutgoingEmail)) == ([], 0)


async def test_smtp_credentials_require_tls(context, settings, email_id, start_smtp_server, caplog):
    mailbox = start_smtp_server()
    smtp_url = AnyUrl(f"smtp://berm:password@127.0.0.1:{settings.smtp_url.port}")

    await deliver(context, email_id, settings.model_copy(update={"smtp_url": smtp_url}))

    assert mailbox.messages == []
    assert "Could not send OutgoingEmail" in caplog.text


def test_html_in_a_value_stays_text():
    content = render_email("sign_in_code", Language.ENGLISH, "Subject", text=TEXT, code="1")

    assert "&lt;b&gt;Roads &amp; Co&lt;/b&gt;" in content.html_body


def test_line_break_cannot_start_a_header():
    content = render_email("sign_in_code", Language.ENGLISH, "A\r\nBcc: b", text=TEXT, code="1")

    assert content.subject == "A Bcc: b"
