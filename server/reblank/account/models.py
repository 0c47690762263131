from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from reblank.clock import get_current_time
from reblank.database import Base


class VipPlan(StrEnum):
    MONTH = "month"
    QUARTER = "quarter"
    YEAR = "year"


class User(Base):
    """An account. Every foreign key to it cascades, so deleting it deletes all its rows."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    phone: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    vip_until: Mapped[datetime | None]
    vip_plan: Mapped[VipPlan | None]
    in_trial: Mapped[bool] = mapped_column(default=False)

    # The version of the last synced row written, and the history that the versions belong to.
    sync_version: Mapped[int] = mapped_column(BigInteger, default=0)
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)
    # The sum of `SyncRecord.size_bytes` over the user's records.
    sync_bytes: Mapped[int] = mapped_column(BigInteger, server_default="0")
