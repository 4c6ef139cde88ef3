import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from pydantic import AnyUrl


class Mailbox:
    """An aiosmtpd handler that keeps what it receives."""

    def __init__(self):
        self.messages = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


class RecordingPushGateway:
    def __init__(self):
        self.messages = []
        self.error = None

    async def send(self, message):
        if self.error:
            raise self.error
        self.messages.append(message)


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


@pytest.fixture
def settings(settings):
    smtp_url = AnyUrl(f"smtp://127.0.0.1:{find_free_port()}")
    return settings.model_copy(update={"smtp_url": smtp_url})


@pytest.fixture
def start_smtp_server(settings):
    """The SMTP server is down until a test calls this; the call returns its mailbox."""
    controller = Controller(Mailbox(), hostname="127.0.0.1", port=settings.smtp_url.port)

    def start_server():
        controller.start()
        return controller.handler

    yield start_server
    controller.stop(no_assert=True)


@pytest.fixture
def push_gateway():
    return RecordingPushGateway()
