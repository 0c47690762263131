"""Purges old soft deletes and the objects that no row names."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, and_, any_, delete, func, literal, select, update
from sqlalchemy.orm import Session

from reblank.account.models import User
from reblank.clock import get_current_time
from reblank.objects.models import StoredObject
from reblank.objects.storage import get_object_key
from reblank.services import Services
from reblank.sync.history import append_records
from reblank.sync.models import SHARED_ID_TABLES, SyncRecord
from reblank.task_queue import TaskName, defer_task

SOFT_DELETE_RETENTION = timedelta(days=30)
UNREFERENCED_OBJECT_RETENTION = timedelta(days=7)


def purge_deleted_rows(services: Services) -> None:
    """Replace each expired soft delete, and the rows that belong to it, with a tombstone."""
    is_expired = SyncRecord.deleted_at <= get_current_time() - SOFT_DELETE_RETENTION
    with services.create_session() as session:
        for user_id in session.scalars(select(SyncRecord.user_id).where(is_expired).distinct()):
            if lock_user(session, user_id):
                parent_ids = purge_records(session, user_id, is_expired)
                while parent_ids:
                    parent_ids = purge_children(session, user_id, parent_ids)
            session.commit()


def purge_children(session: Session, user_id: UUID, parent_ids: list[UUID]) -> list[UUID]:
    # One array parameter, because PostgreSQL accepts at most 65,535 parameters in a statement.
    is_child = SyncRecord.parent_id == any_(literal(parent_ids, ARRAY(Uuid)))
    return purge_records(session, user_id, is_child)


def purge_records(session: Session, user_id: UUID, condition: ColumnElement[bool]) -> list[UUID]:
    """Purge the records that match `condition`, and return the ids of those that can be parents."""
    is_purged = and_(SyncRecord.user_id == user_id, condition)
    query = select(SyncRecord.table_name, SyncRecord.row_id, SyncRecord.updated_at)
    tombstones = [
        SyncRecord(user_id=user_id, object_hashes=[], **row._asdict())
        for row in session.execute(query.where(is_purged))
    ]
    size_query = select(func.sum(func.octet_length(SyncRecord.content))).where(is_purged)
    append_records(session, user_id, tombstones, added_bytes=-(session.scalar(size_query) or 0))
    return [record.row_id for record in tombstones if record.table_name not in SHARED_ID_TABLES]


def purge_unreferenced_objects(services: Services) -> None:
    with services.create_session() as session:
        for user_id in session.scalars(select(StoredObject.user_id).distinct()):
            # Rows go first, so that an interruption never leaves a row without its file.
            if hashes := delete_unreferenced_object_rows(session, user_id):
                defer_task(
                    session, TaskName.DELETE_OBJECT_FILES, user_id=str(user_id), hashes=[*hashes]
                )
            session.commit()


def delete_unreferenced_object_rows(session: Session, user_id: UUID) -> list[str]:
    now = get_current_time()
    lock_user(session, user_id)
    is_owned = StoredObject.user_id == user_id
    is_referenced = StoredObject.content_hash.in_(
        select(func.unnest(SyncRecord.object_hashes)).where(SyncRecord.user_id == user_id)
    )
    session.execute(
        update(StoredObject)
        .where(is_owned, is_referenced, StoredObject.unreferenced_since.is_not(None))
        .values(unreferenced_since=None)
    )
    session.execute(
        update(StoredObject)
        .where(is_owned, ~is_referenced, StoredObject.unreferenced_since.is_(None))
        .values(unreferenced_since=now)
    )
    hashes = session.scalars(
        delete(StoredObject)
        .where(is_owned, StoredObject.unreferenced_since <= now - UNREFERENCED_OBJECT_RETENTION)
        .returning(StoredObject.content_hash)
    )
    return list(hashes)


def delete_object_files(services: Services, user_id: UUID, hashes: list[str]) -> None:
    with services.create_session() as session:
        lock_user(session, user_id)
        for content_hash in hashes:
            # The object may have been uploaded again since its row was deleted.
            if session.get(StoredObject, (user_id, content_hash)) is None:
                services.object_store.delete(get_object_key(user_id, content_hash))


def lock_user(session: Session, user_id: UUID) -> User | None:
    """Exclude the user's pushes and uploads until the transaction ends."""
    return session.get(User, user_id, with_for_update=True)
