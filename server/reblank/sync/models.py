from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from reblank.account.models import User
from reblank.database import Base


class SyncTable(StrEnum):
    FOLDERS = "folders"
    PAPERS = "papers"
    PAGES = "pages"
    TOUCH_UPS = "touchUps"
    LAYOUTS = "layouts"
    MISTAKES = "mistakes"
    TAGS = "tags"
    ATTEMPTS = "attempts"


# A row of these tables has the id of its page or mistake, and can be created again with that id.
SHARED_ID_TABLES = {SyncTable.TOUCH_UPS, SyncTable.LAYOUTS}
# Approximates a record's other columns and index entries. Stored in `users.sync_bytes`, so a
# change needs a migration.
RECORD_OVERHEAD_BYTES = 300


class SyncRecord(Base):
    """The winning version of one row of a device table."""

    __tablename__ = "sync_records"
    __table_args__ = (
        Index(None, "user_id", "version", unique=True),
        Index(None, "deleted_at", postgresql_where="deleted_at IS NOT NULL"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    row_id: Mapped[UUID] = mapped_column(primary_key=True)
    table_name: Mapped[SyncTable] = mapped_column(primary_key=True)
    # The position in the user's change history, which the pull cursor refers to.
    version: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    # The row's other fields as canonical JSON. Null marks the tombstone of a purged row.
    content: Mapped[str | None]
    # When the server received the soft delete. Null for live rows and tombstones.
    deleted_at: Mapped[datetime | None]
    # The row that this row is purged with.
    parent_id: Mapped[UUID | None]
    object_hashes: Mapped[list[str]] = mapped_column(ARRAY(Text))

    @property
    def size_bytes(self) -> int:
        """What the record counts towards the account's row limit."""
        return RECORD_OVERHEAD_BYTES + len((self.content or "").encode())
