"""Merges pushed rows into a user's records: the newest `updatedAt` wins."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from reblank.account.models import User
from reblank.clock import get_current_time
from reblank.errors import ApiError, ErrorCode
from reblank.objects.models import StoredObject
from reblank.sync.changes import describe_records, serialize_content
from reblank.sync.models import SHARED_ID_TABLES, SyncRecord, SyncTable
from reblank.sync.pull import format_cursor
from reblank.sync.rows import SyncRow
from reblank.sync.schemas import PushResponse, SyncRows

MAX_CLOCK_SKEW = timedelta(minutes=5)
TIMESTAMP_PRECISION = timedelta(milliseconds=1)


def push_changes(session: Session, user: User, rows: SyncRows) -> PushResponse:
    """Store the winning rows, and return the records that differ from what was pushed.

    The caller holds the exclusive lock on `user`, and commits.
    """
    now = get_current_time()
    previous_version = user.sync_version
    pushed_rows = list(rows.iterate_rows())
    records = load_records(session, user.id, [row for _, row in pushed_rows])
    purged_ids = {
        record.row_id
        for record in records.values()
        if record.content is None and record.table_name not in SHARED_ID_TABLES
    }
    required_hashes: set[str] = set()
    differing_records = []

    for table, row in pushed_rows:
        if row.id in purged_ids or row.get_parent_id() in purged_ids:
            differing_records.append(SyncRecord(table_name=table, row_id=row.id, content=None))
            continue
        record = records.get((table, row.id))
        content = serialize_content(row)
        updated_at = clamp_updated_at(row, content, record, now)
        if record is None or replaces_record(record, updated_at, row.deleted, content):
            record = record or SyncRecord(user_id=user.id, table_name=table, row_id=row.id)
            user.sync_version += 1
            record.version = user.sync_version
            record.updated_at = updated_at
            record.content = content
            record.deleted_at = (record.deleted_at or now) if row.deleted else None
            record.parent_id = row.get_parent_id()
            record.object_hashes = [value for value in row.get_image_hashes() if value]
            session.add(record)
            if not row.deleted:
                required_hashes.update(record.object_hashes)
        if (record.updated_at, record.content) != (row.updated_at, content):
            differing_records.append(record)

    check_objects_exist(session, user.id, required_hashes)
    changes = describe_records(differing_records)
    return PushResponse(
        rows=changes.rows,
        purged=changes.purged,
        previous_cursor=format_cursor(user, previous_version),
        cursor=format_cursor(user, user.sync_version),
    )


def load_records(
    session: Session, user_id: UUID, rows: list[SyncRow]
) -> dict[tuple[SyncTable, UUID], SyncRecord]:
    """Load the records of `rows` and of their parents."""
    row_ids = {row_id for row in rows for row_id in (row.id, row.get_parent_id()) if row_id}
    query = select(SyncRecord).where(SyncRecord.user_id == user_id, SyncRecord.row_id.in_(row_ids))
    return {(record.table_name, record.row_id): record for record in session.scalars(query)}


def clamp_updated_at(
    row: SyncRow, content: str, record: SyncRecord | None, now: datetime
) -> datetime:
    """Replace a future `updatedAt`, which would otherwise win against every later edit."""
    if row.updated_at <= now + MAX_CLOCK_SKEW:
        return row.updated_at
    if record is None:
        return now
    if record.content == content:
        # A repeated push changes nothing.
        return record.updated_at
    return max(now, record.updated_at + TIMESTAMP_PRECISION)


def replaces_record(record: SyncRecord, updated_at: datetime, deleted: bool, content: str) -> bool:
    """At equal times a delete wins, and then the greater content."""
    if record.content is None:
        return updated_at > record.updated_at
    stored_rank = (record.updated_at, record.deleted_at is not None, record.content)
    return (updated_at, deleted, content) > stored_rank


def check_objects_exist(session: Session, user_id: UUID, hashes: set[str]) -> None:
    stored_hashes = session.scalars(
        select(StoredObject.content_hash).where(
            StoredObject.user_id == user_id, StoredObject.content_hash.in_(hashes)
        )
    )
    if missing_hashes := sorted(hashes.difference(stored_hashes)):
        message = f"{len(missing_hashes)} objects that the rows name have not been uploaded."
        raise ApiError(409, ErrorCode.MISSING_OBJECTS, message, missing_hashes=missing_hashes)
