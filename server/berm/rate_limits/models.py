from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from berm.database import Base


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    # A digest, so that the table holds no e-mail or IP address.
    key: Mapped[str] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime]
