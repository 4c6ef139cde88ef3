from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from berm.database import Base, PrimaryKey


class Language(StrEnum):
    ENGLISH = "en"
    DUTCH = "nl"


class Account(Base):
    """An e-mail address that can sign in. It exists before any membership."""

    __tablename__ = "accounts"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    created_at: Mapped[datetime]


class SignIn(Base):
    """One phone's sign-in. Deleting the row revokes its tokens and ends its pushes."""

    __tablename__ = "sign_ins"

    id: Mapped[PrimaryKey]
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    push_token: Mapped[str | None] = mapped_column(unique=True)
    # The number of rotations of the refresh token, and the time of the last one.
    refresh_generation: Mapped[int] = mapped_column(default=0)
    refreshed_at: Mapped[datetime] = mapped_column(
        default=lambda context: context.get_current_parameters()["created_at"]
    )
    created_at: Mapped[datetime]


class SignInCode(Base):
    """The current one-time code of an address, which need not have an account yet."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
