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
    created_at: Mapped[datetime]
