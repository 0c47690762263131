from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from reblank.clock import get_current_time
from reblank.database import Base
from reblank.schemas import Subject

PDF_FILE_NAME = "paper.pdf"
PREVIEW_FILE_NAME = "preview.jpg"
THUMBNAIL_FILE_NAME = "thumbnail.jpg"


class Term(StrEnum):
    UNIT = "unit"
    MIDTERM = "midterm"
    FINAL = "final"


class LibraryEntry(Base):
    __tablename__ = "library_entries"
    __table_args__ = (Index(None, "subject", "grade", "term"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Orders the list and serves as its cursor.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    title: Mapped[str]
    subject: Mapped[Subject]
    edition: Mapped[str] = mapped_column(index=True)
    grade: Mapped[int]
    term: Mapped[Term]
    # The [width, height] of each page image, in pixels.
    page_sizes: Mapped[list[list[int]]] = mapped_column(JSONB)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


def get_entry_prefix(entry_id: UUID) -> str:
    return f"library/{entry_id}"


def get_file_key(entry_id: UUID, file_name: str) -> str:
    """Return the file's key in the object store, which is also the path of its route."""
    return f"{get_entry_prefix(entry_id)}/{file_name}"


def get_page_file_name(index: int) -> str:
    return f"pages/{index}.jpg"
