"""Ends the subscriptions whose token, sign-in or membership is no longer valid."""

from collections.abc import Collection

from sqlalchemy import select

from berm.accounts.models import SignIn
from berm.accounts.tokens import decode_access_token
from berm.context import AppContext
from berm.errors import ApiError
from berm.live.subscription import CloseCode, Subscription
from berm.members.models import MemberStatus, User


def is_token_valid(context: AppContext, access_token: str) -> bool:
    try:
        decode_access_token(context.settings, access_token, context.clock())
    except ApiError:
        return False
    return True


async def close_unauthorised(context: AppContext, subscriptions: Collection[Subscription]) -> None:
    if not subscriptions:
        return
    query = (
        select(SignIn.id, User.org_id)
        .join(User, User.auth_id == SignIn.account_id)
        .where(
            User.status == MemberStatus.ACTIVE,
            SignIn.id.in_({subscription.sign_in_id for subscription in subscriptions}),
        )
    )
    async with context.create_session() as session:
        org_id_by_sign_in = {row.id: row.org_id for row in await session.execute(query)}
    for subscription in subscriptions:
        is_member = org_id_by_sign_in.get(subscription.sign_in_id) == subscription.org_id
        if not (is_member and is_token_valid(context, subscription.access_token)):
            subscription.close(CloseCode.UNAUTHENTICATED)
