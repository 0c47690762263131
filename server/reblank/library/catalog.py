"""Adds, finds and removes library papers."""

from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from reblank.errors import ApiError, ErrorCode
from reblank.library.models import (
    PDF_FILE_NAME,
    PREVIEW_FILE_NAME,
    THUMBNAIL_FILE_NAME,
    LibraryEntry,
    get_entry_prefix,
    get_file_key,
    get_page_file_name,
)
from reblank.library.rendering import (
    PREVIEW_LONG_EDGE,
    THUMBNAIL_LONG_EDGE,
    create_reduced_copy,
    render_pages,
)
from reblank.library.schemas import LibraryListing, LibraryMetadata, LibraryQuery, describe_entry
from reblank.object_store import ObjectStore
from reblank.task_queue import TaskName, defer_task


def add_entry(
    session: Session, object_store: ObjectStore, metadata: LibraryMetadata, pdf: bytes
) -> LibraryEntry:
    """Render `pdf`, store its files and commit the entry. A failure leaves no row and no file."""
    pages = render_pages(pdf)
    files = {
        PDF_FILE_NAME: pdf,
        PREVIEW_FILE_NAME: create_reduced_copy(pages[0].jpeg, PREVIEW_LONG_EDGE),
        THUMBNAIL_FILE_NAME: create_reduced_copy(pages[0].jpeg, THUMBNAIL_LONG_EDGE),
        **{get_page_file_name(index): page.jpeg for index, page in enumerate(pages)},
    }
    entry_id = uuid4()
    entry = LibraryEntry(
        id=entry_id,
        title=metadata.title,
        subject=metadata.subject,
        edition=metadata.edition,
        grade=metadata.grade,
        term=metadata.term,
        page_sizes=[[page.width, page.height] for page in pages],
    )
    try:
        for file_name, content in files.items():
            object_store.write_durably(get_file_key(entry_id, file_name), content)
        session.add(entry)
        session.commit()
    except Exception:
        object_store.delete_prefix(get_entry_prefix(entry_id))
        raise
    return entry


def remove_entry(session: Session, entry: LibraryEntry) -> None:
    """Delete the row in the caller's transaction. The worker deletes the files."""
    defer_task(session, TaskName.DELETE_PREFIXES, prefixes=[get_entry_prefix(entry.id)])
    session.delete(entry)


def get_entry(session: Session, entry_id: UUID) -> LibraryEntry:
    entry = session.get(LibraryEntry, entry_id)
    if entry is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, "The library paper does not exist.")
    return entry


def list_entries(session: Session, query: LibraryQuery) -> LibraryListing:
    """Return one page of the matching entries, newest first."""
    filters = query.model_dump(include={"subject", "edition", "grade", "term"}, exclude_none=True)
    page_query = select(LibraryEntry).filter_by(**filters)
    if query.cursor:
        page_query = page_query.where(LibraryEntry.sequence_number < int(query.cursor))
    # One extra row shows whether another page follows.
    rows = session.scalars(
        page_query.order_by(LibraryEntry.sequence_number.desc()).limit(query.limit + 1)
    ).all()
    entries = rows[: query.limit]
    count_query = select(func.count()).select_from(LibraryEntry).filter_by(**filters)
    return LibraryListing(
        papers=[describe_entry(entry) for entry in entries],
        total_count=session.scalars(count_query).one(),
        next_cursor=str(entries[-1].sequence_number) if len(rows) > query.limit else None,
    )


def list_editions(session: Session) -> list[str]:
    """Return the editions that have papers, starting with the one that has the most."""
    query = (
        select(LibraryEntry.edition)
        .group_by(LibraryEntry.edition)
        .order_by(func.count().desc(), LibraryEntry.edition)
    )
    return list(session.scalars(query))
