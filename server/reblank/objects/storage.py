"""Content-addressed storage inside each user's prefix."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from reblank.clock import get_current_time
from reblank.errors import ApiError, ErrorCode
from reblank.objects.models import StoredObject
from reblank.services import Services

USED_BYTES_SUBQUERY = (
    select(func.coalesce(func.sum(StoredObject.size_bytes), 0))
    .where(StoredObject.user_id == bindparam("owner_id"))
    .correlate(None)
    .scalar_subquery()
)
# Returns the bytes used before the insert, or no row if the user has the object already.
INSERT_STATEMENT = insert(StoredObject).on_conflict_do_nothing().returning(USED_BYTES_SUBQUERY)
SIZE_QUERY = select(StoredObject.size_bytes).filter_by(
    user_id=bindparam("owner_id"), content_hash=bindparam("content_hash")
)


def get_user_prefix(user_id: UUID) -> str:
    return f"users/{user_id}"


def get_object_key(user_id: UUID, content_hash: str) -> str:
    return f"{get_user_prefix(user_id)}/{content_hash}"


def has_object(services: Services, user_id: UUID, content_hash: str) -> bool:
    parameters = {"owner_id": user_id, "content_hash": content_hash}
    with services.connect_with_autocommit() as connection:
        return connection.scalar(SIZE_QUERY, parameters) is not None


def store_object(
    services: Services, session: Session, user_id: UUID, content_hash: str, content: bytes
) -> None:
    """Store `content` unless the user has it already. The caller commits."""
    now = get_current_time()
    values = {
        "user_id": user_id,
        "content_hash": content_hash,
        "size_bytes": len(content),
        "unreferenced_since": now,
    }
    # A concurrent upload of the same content waits here, so only one request writes the file.
    used_bytes = session.connection().scalar(INSERT_STATEMENT, values | {"owner_id": user_id})
    if used_bytes is None:
        session.get_one(StoredObject, (user_id, content_hash)).unreferenced_since = now
        return
    limit_bytes = services.settings.storage_limit_bytes
    if used_bytes + len(content) > limit_bytes:
        message = f"The account's objects would exceed the limit of {limit_bytes} bytes."
        raise ApiError(413, ErrorCode.STORAGE_LIMIT_EXCEEDED, message)
    services.object_store.write_durably(get_object_key(user_id, content_hash), content)
