"""Stand-ins for the mail server and the push relay, which print and record what they receive."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter, FastAPI

from berm.context import AppContext
from berm.delivery.push_gateway import PushMessage
from berm.schemas import ResponseModel


class Mail(ResponseModel):
    to: str
    subject: str
    text: str


received_mail: list[Mail] = []
received_pushes: list[PushMessage] = []


class MailRecorder:
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(preferencelist=("plain",))
        text = body.get_content() if body else ""
        for recipient in envelope.rcpt_tos:
            received_mail.append(Mail(to=recipient, subject=message["subject"], text=text))
            print(f"Mail to {recipient}: {message['subject']}\n{text}", flush=True)
        return "250 OK"


@asynccontextmanager
async def serve_smtp(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    smtp_url = context.settings.smtp_url
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(MailRecorder(), hostname="localhost", enable_SMTPUTF8=True),
        smtp_url.host,
        smtp_url.port or 25,
    )
    async with server:
        yield


router = APIRouter(lifespan=serve_smtp)


@router.get("/mail")
async def list_mail(to: str) -> list[Mail]:
    return [mail for mail in received_mail if mail.to == to]


@router.post("/pushes", status_code=204)
async def record_push(push: PushMessage) -> None:
    received_pushes.append(push)
    print(f"Push for report {push.report_id}: {push.title}: {push.body}", flush=True)


@router.get("/pushes")
async def list_pushes(token: str) -> list[PushMessage]:
    return [push for push in received_pushes if token in push.tokens]
