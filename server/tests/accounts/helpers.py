import re

from sqlalchemy import func, select

from berm.delivery.models import OutgoingEmail

EMAIL = "sanne@example.com"


async def list_rows(context, model):
    async with context.create_session() as session:
        return (await session.scalars(select(model))).all()


async def count_rows(context, model):
    async with context.create_session() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def request_code(client, context, email=EMAIL):
    """Request a code, and read it from the e-mail that the request queued."""
    earlier_ids = {message.id for message in await list_rows(context, OutgoingEmail)}
    (await client.post("/auth/code", json={"email": email})).raise_for_status()
    [message] = [
        row for row in await list_rows(context, OutgoingEmail) if row.id not in earlier_ids
    ]
    return re.search(r"\d{6}", message.text_body)[0]


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def sign_in(client, context, email=EMAIL):
    code = await request_code(client, context, email)
    return (await verify_code(client, code, email)).raise_for_status().json()


def build_headers(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}
