"""A user's change history: the versions of its records, and the cursors that refer to them.

Versions are assigned under a lock on the user's row that lasts until the commit. They therefore
become visible in order, and a cursor never skips a concurrent push.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from reblank.account.models import User
from reblank.sync.models import SyncRecord

RESERVE_VERSIONS_STATEMENT = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(
        sync_version=User.sync_version + bindparam("version_count"),
        sync_bytes=User.sync_bytes + bindparam("added_bytes"),
    )
    .returning(User.sync_epoch, User.sync_version)
)
COLUMN_NAMES = SyncRecord.__table__.columns.keys()
UPSERT_STATEMENT = insert(SyncRecord).on_conflict_do_update(
    index_elements=[SyncRecord.user_id, SyncRecord.row_id, SyncRecord.table_name],
    set_={name: insert(SyncRecord).excluded[name] for name in COLUMN_NAMES},
)


@dataclass(frozen=True)
class Cursor:
    epoch: UUID
    version: int

    def __str__(self) -> str:
        return f"{self.epoch.hex}.{self.version}"


def parse_cursor(user: User, text: str) -> Cursor | None:
    """Return None if `text` is not a cursor in the user's current history."""
    epoch, _, version = text.partition(".")
    if epoch == user.sync_epoch.hex and version.isdecimal() and int(version) <= user.sync_version:
        return Cursor(user.sync_epoch, int(version))
    return None


def append_records(
    session: Session, user_id: UUID, records: list[SyncRecord], added_bytes: int
) -> tuple[Cursor, Cursor]:
    """Store `records` as the user's next versions, and return the cursors before and after them.

    `added_bytes` is their size minus that of the records that they replace.
    The records are not added to `session`, whose unit of work is slower than one upsert.
    """
    connection = session.connection()
    parameters = {"user_id": user_id, "version_count": len(records), "added_bytes": added_bytes}
    epoch, last_version = connection.execute(RESERVE_VERSIONS_STATEMENT, parameters).one()
    previous_version = last_version - len(records)
    for version, record in enumerate(records, start=previous_version + 1):
        record.version = version
    if records:
        values = [{name: getattr(record, name) for name in COLUMN_NAMES} for record in records]
        connection.execute(UPSERT_STATEMENT, values)
    return Cursor(epoch, previous_version), Cursor(epoch, last_version)
