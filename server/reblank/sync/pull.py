"""Pages through a user's records in version order."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from reblank.account.models import User
from reblank.request_size import MEGABYTE
from reblank.sync.changes import describe_records
from reblank.sync.history import Cursor, parse_cursor
from reblank.sync.models import SyncRecord
from reblank.sync.schemas import MAX_ROW_COUNT, PullResponse

MAX_PAGE_BYTES = 4 * MEGABYTE


def pull_changes(session: Session, user: User, since: str) -> PullResponse:
    cursor = parse_cursor(user, since)
    start_version = cursor.version if cursor else 0
    if cursor and cursor.version == user.sync_version:
        records, end_version, has_more = [], start_version, False
    else:
        end_version, has_more = find_page_end(session, user, start_version)
        records = load_page(session, user, start_version, end_version)
    changes = describe_records(records)
    return PullResponse(
        rows=changes.rows,
        purged=changes.purged,
        cursor=str(Cursor(user.sync_epoch, end_version)),
        has_more=has_more,
        reset=bool(since) and cursor is None,
    )


def load_page(
    session: Session, user: User, start_version: int, end_version: int
) -> list[SyncRecord]:
    query = select(SyncRecord).where(
        SyncRecord.user_id == user.id,
        SyncRecord.version > start_version,
        SyncRecord.version <= end_version,
    )
    return list(session.scalars(query.order_by(SyncRecord.version)))


def find_page_end(session: Session, user: User, start_version: int) -> tuple[int, bool]:
    """Return the last version that fits the row and size limits, and whether more follow."""
    sizes = session.execute(
        select(SyncRecord.version, func.coalesce(func.octet_length(SyncRecord.content), 0))
        .where(SyncRecord.user_id == user.id, SyncRecord.version > start_version)
        .order_by(SyncRecord.version)
        .limit(MAX_ROW_COUNT + 1)
    )
    end_version = start_version
    page_bytes = 0
    for row_count, (version, size_bytes) in enumerate(sizes):
        if row_count == MAX_ROW_COUNT or page_bytes >= MAX_PAGE_BYTES:
            return end_version, True
        end_version = version
        page_bytes += size_bytes
    return end_version, False
