from email.message import EmailMessage
from email.utils import formatdate, parseaddr
from urllib.parse import unquote

import aiosmtplib

from berm.delivery.models import OutgoingEmail
from berm.settings import Settings

SMTP_TIMEOUT_SECONDS = 15


def build_mime_message(settings: Settings, email: OutgoingEmail) -> EmailMessage:
    sender_domain = parseaddr(settings.mail_from)[1].rpartition("@")[2]
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = email.recipient
    message["Subject"] = email.subject
    message["Date"] = formatdate()
    # Stable across attempts, so a mail server can drop a duplicate.
    message["Message-ID"] = f"<{email.id}@{sender_domain}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(email.text_body)
    message.add_alternative(email.html_body, subtype="html")
    return message


async def send_email(settings: Settings, email: OutgoingEmail) -> None:
    url = settings.smtp_url
    uses_implicit_tls = url.scheme == "smtps"
    await aiosmtplib.send(
        build_mime_message(settings, email),
        recipients=[email.recipient],
        hostname=url.host,
        port=url.port,
        username=url.username and unquote(url.username),
        password=url.password and unquote(url.password),
        use_tls=uses_implicit_tls,
        # True requires STARTTLS, so credentials never travel in clear; None uses it when offered.
        start_tls=True if url.username and not uses_implicit_tls else None,
        timeout=SMTP_TIMEOUT_SECONDS,
    )
