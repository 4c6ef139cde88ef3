"""Authentication and permission checks, declared on routes as `Annotated` dependencies."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from berm.access.permissions import Permission, has_permission
from berm.accounts.models import SignIn
from berm.accounts.tokens import decode_access_token
from berm.context import Session, get_context
from berm.errors import ApiError, ErrorCode
from berm.members.models import MemberStatus, User
from berm.settings import Settings

SELECT_CALLER = (
    select(SignIn.account_id, User)
    .outerjoin(User, (User.auth_id == SignIn.account_id) & (User.status == MemberStatus.ACTIVE))
    .where(SignIn.id == bindparam("sign_in_id"))
)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


@dataclass(frozen=True)
class Caller:
    """A signed-in account. `user` is its active membership, or None before it joins."""

    sign_in_id: UUID
    account_id: UUID
    user: User | None


async def authenticate_token(
    session: AsyncSession, settings: Settings, access_token: str, now: datetime
) -> Caller:
    sign_in_id = decode_access_token(settings, access_token, now)
    row = (await session.execute(SELECT_CALLER, {"sign_in_id": sign_in_id})).one_or_none()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The sign-in was revoked")
    return Caller(sign_in_id, row.account_id, row.User)


async def get_caller(
    connection: HTTPConnection, session: Session, credentials: BearerCredentials
) -> Caller:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The Authorization header has no bearer token")
    context = await get_context(connection)
    token = credentials.credentials
    return await authenticate_token(session, context.settings, token, context.clock())


CurrentCaller = Annotated[Caller, Depends(get_caller)]


async def get_current_user(caller: CurrentCaller) -> User:
    if caller.user is None:
        raise ApiError(ErrorCode.MEMBERSHIP_REQUIRED, "The account has no active membership")
    return caller.user


CurrentUser = Annotated[User, Depends(get_current_user)]


def check_permission(user: User, permission: Permission) -> None:
    if not has_permission(user.role, permission):
        raise ApiError(ErrorCode.FORBIDDEN, f"Role {user.role} lacks permission {permission}")


def require_permission(permission: Permission) -> Callable[[User], Awaitable[User]]:
    """Use as `Annotated[User, Depends(require_permission(Permission.MANAGE_TEAM))]`."""

    async def get_permitted_user(user: CurrentUser) -> User:
        check_permission(user, permission)
        return user

    return get_permitted_user
