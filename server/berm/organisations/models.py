from datetime import datetime
from pathlib import PurePosixPath
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from berm.database import Base, PrimaryKey


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    country: Mapped[str]
    time_zone: Mapped[str]
    logo_path: Mapped[str | None]
    map_center_lat: Mapped[float]
    map_center_lng: Mapped[float]
    location_sharing: Mapped[bool] = mapped_column(default=False)
    last_report_number: Mapped[int] = mapped_column(default=0)
    last_report_version: Mapped[int] = mapped_column(BigInteger, default=0)
    feed_epoch: Mapped[UUID] = mapped_column(default=uuid4)
    created_at: Mapped[datetime]

    @property
    def logo_url(self) -> str | None:
        """Relative to the API's address. It changes with the logo, so clients may cache it."""
        return self.logo_path and f"/organisation/logo?version={PurePosixPath(self.logo_path).stem}"
