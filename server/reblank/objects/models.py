from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from reblank.account.models import User
from reblank.database import Base

CONTENT_HASH_PATTERN = "^[0-9a-f]{64}$"


class StoredObject(Base):
    """A synced image. The row is committed only after the file is durable."""

    __tablename__ = "stored_objects"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    content_hash: Mapped[str] = mapped_column(primary_key=True)
    size_bytes: Mapped[int]
    # Set by an upload. The daily purge clears it while a synced row names the object.
    unreferenced_since: Mapped[datetime | None]
