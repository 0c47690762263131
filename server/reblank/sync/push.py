"""Merges pushed rows into a user's records: the newest `updatedAt` wins."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from reblank.auth.guards import LockedUser
from reblank.clock import get_current_time
from reblank.errors import ApiError, ErrorCode
from reblank.objects.models import StoredObject
from reblank.sync.changes import describe_records, serialize_content
from reblank.sync.history import append_records
from reblank.sync.models import SHARED_ID_TABLES, SyncRecord, SyncTable
from reblank.sync.rows import SyncRow
from reblank.sync.schemas import PushResponse, SyncRows

MAX_CLOCK_SKEW = timedelta(minutes=5)
TIMESTAMP_PRECISION = timedelta(milliseconds=1)
# A deletion adds bytes if its row was created or edited since the last push, as on a full account.
DELETION_LIMIT_FACTOR = 2

RECORDS_QUERY = select(SyncRecord).where(
    SyncRecord.user_id == bindparam("user_id"), SyncRecord.row_id.in_(bindparam("row_ids"))
)
STORED_HASHES_QUERY = select(StoredObject.content_hash).where(
    StoredObject.user_id == bindparam("user_id"),
    StoredObject.content_hash.in_(bindparam("hashes")),
)


def push_changes(
    session: Session, user: LockedUser, rows: SyncRows, limit_bytes: int
) -> PushResponse:
    """Store the winning rows, and return the records that differ from what was pushed.

    The caller holds the exclusive lock on the user, and commits.
    """
    now = get_current_time()
    pushed_rows = list(rows.iterate_rows())
    records = load_records(session, user.id, [row for _, row in pushed_rows])
    purged_ids = {
        record.row_id
        for record in records.values()
        if record.content is None and record.table_name not in SHARED_ID_TABLES
    }
    winning_records = []
    differing_records = []
    added_bytes = 0

    for table, row in pushed_rows:
        if row.id in purged_ids or row.get_parent_id() in purged_ids:
            differing_records.append(SyncRecord(table_name=table, row_id=row.id, content=None))
            continue
        record = records.get((table, row.id))
        content = serialize_content(row)
        updated_at = clamp_updated_at(row, content, record, now)
        if record is None or replaces_record(record, updated_at, row.deleted, content):
            first_deleted_at = record.deleted_at if record else None
            replaced_bytes = record.size_bytes if record else 0
            record = SyncRecord(
                user_id=user.id,
                table_name=table,
                row_id=row.id,
                updated_at=updated_at,
                content=content,
                deleted_at=(first_deleted_at or now) if row.deleted else None,
                parent_id=row.get_parent_id(),
                object_hashes=[value for value in row.get_image_hashes() if value],
            )
            winning_records.append(record)
            added_bytes += record.size_bytes - replaced_bytes
        if (record.updated_at, record.content) != (row.updated_at, content):
            differing_records.append(record)

    # The limit comes first, so that a device uploads no images for rows that will be refused.
    check_row_limit(user, winning_records, added_bytes, limit_bytes)
    check_objects_exist(session, user.id, winning_records)
    previous_cursor, cursor = append_records(session, user.id, winning_records, added_bytes)
    changes = describe_records(differing_records)
    return PushResponse(
        rows=changes.rows,
        purged=changes.purged,
        previous_cursor=str(previous_cursor),
        cursor=str(cursor),
    )


def load_records(
    session: Session, user_id: UUID, rows: list[SyncRow]
) -> dict[tuple[SyncTable, UUID], SyncRecord]:
    """Load the records of `rows` and of their parents."""
    row_ids = {row_id for row in rows for row_id in (row.id, row.get_parent_id()) if row_id}
    records = session.scalars(RECORDS_QUERY, {"user_id": user_id, "row_ids": list(row_ids)})
    return {(record.table_name, record.row_id): record for record in records}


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


def check_row_limit(
    user: LockedUser, records: list[SyncRecord], added_bytes: int, limit_bytes: int
) -> None:
    """Raise 413 if `records` would grow the user's rows past `limit_bytes`."""
    if all(record.deleted_at for record in records):
        limit_bytes *= DELETION_LIMIT_FACTOR
    if added_bytes > 0 and user.sync_bytes + added_bytes > limit_bytes:
        message = f"The account's rows would exceed the limit of {limit_bytes} bytes."
        raise ApiError(413, ErrorCode.ROW_LIMIT_EXCEEDED, message)


def check_objects_exist(session: Session, user_id: UUID, records: list[SyncRecord]) -> None:
    """Raise 409 if a live record names an object that the user has not uploaded."""
    live_records = [record for record in records if record.deleted_at is None]
    hashes = {value for record in live_records for value in record.object_hashes}
    if not hashes:
        return
    parameters = {"user_id": user_id, "hashes": list(hashes)}
    stored_hashes = session.connection().scalars(STORED_HASHES_QUERY, parameters)
    if missing_hashes := sorted(hashes.difference(stored_hashes)):
        message = f"{len(missing_hashes)} objects that the rows name have not been uploaded."
        raise ApiError(409, ErrorCode.MISSING_OBJECTS, message, missing_hashes=missing_hashes)
