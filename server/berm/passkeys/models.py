from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from berm.database import Base, PrimaryKey


class Passkey(Base):
    __tablename__ = "passkeys"

    id: Mapped[PrimaryKey]
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime | None]


class PasskeyChallenge(Base):
    """`account_id` is set for a registration, and NULL for a sign-in."""

    __tablename__ = "passkey_challenges"

    id: Mapped[PrimaryKey]
    account_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))
    challenge: Mapped[bytes]
    expires_at: Mapped[datetime]
