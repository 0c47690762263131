"""Pages through a user's records in version order.

Versions are assigned under a lock on the user's row that lasts until the commit. They therefore
become visible in order, and a cursor never skips a concurrent push.
"""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from reblank.account.models import User
from reblank.request_size import MEGABYTE
from reblank.sync.changes import describe_records
from reblank.sync.models import SyncRecord
from reblank.sync.schemas import MAX_ROW_COUNT, PullResponse

MAX_PAGE_BYTES = 4 * MEGABYTE


def pull_changes(session: Session, user: User, cursor: str) -> PullResponse:
    cursor_version = parse_cursor(user, cursor) if cursor else 0
    start_version = cursor_version or 0
    end_version, has_more = find_page_end(session, user, start_version)
    records = session.scalars(
        select(SyncRecord)
        .where(
            SyncRecord.user_id == user.id,
            SyncRecord.version > start_version,
            SyncRecord.version <= end_version,
        )
        .order_by(SyncRecord.version)
    )
    changes = describe_records(records)
    return PullResponse(
        rows=changes.rows,
        purged=changes.purged,
        cursor=format_cursor(user, end_version),
        has_more=has_more,
        reset=cursor_version is None,
    )


def format_cursor(user: User, version: int) -> str:
    return f"{user.sync_epoch.hex}.{version}"


def parse_cursor(user: User, cursor: str) -> int | None:
    """Return the cursor's version, or None if it is not from the user's current history."""
    epoch, _, version = cursor.partition(".")
    if epoch == user.sync_epoch.hex and version.isdecimal() and int(version) <= user.sync_version:
        return int(version)
    return None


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
