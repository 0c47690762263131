"""The synced rows. They mirror the device's tables, without local paths and `syncState`."""

import json
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, field_validator

from reblank.objects.models import CONTENT_HASH_PATTERN
from reblank.request_size import MEGABYTE
from reblank.schemas import ApiModel, Rectangle, Subject, Timestamp

MAX_DOCUMENT_DEPTH = 32

ContentHash = Annotated[str, Field(pattern=CONTENT_HASH_PATTERN)]
Count = Annotated[int, Field(ge=0, le=100_000)]


class SyncRow(ApiModel):
    id: UUID
    updated_at: Timestamp
    deleted: bool

    def get_parent_id(self) -> UUID | None:
        """Return the id of the row that this row is purged with."""
        return None

    def get_image_hashes(self) -> list[str | None]:
        """Return the hashes of the objects that this row keeps stored."""
        return []


class FolderRow(SyncRow):
    name: str = Field(min_length=1, max_length=40)
    subject: Subject | None
    created_at: Timestamp


class PaperRow(SyncRow):
    folder_id: UUID | None
    title: str = Field(min_length=1, max_length=80)
    subject: Subject
    mode: Literal["erase", "notes", "download", "word"]
    page_count: Count
    library_paper_id: str | None = Field(max_length=100)
    created_at: Timestamp


class PageRow(SyncRow):
    paper_id: UUID
    index: Count
    width: Count
    height: Count
    status: Literal["pending", "processing", "done", "failed"]
    original_hash: ContentHash
    processed_hash: ContentHash | None
    thumbnail_hash: ContentHash
    spots: list[Rectangle] = Field(max_length=100)

    def get_parent_id(self) -> UUID:
        return self.paper_id

    def get_image_hashes(self) -> list[str | None]:
        return [self.original_hash, self.processed_hash, self.thumbnail_hash]


class Point(ApiModel):
    """A point in fractions of the image's width and height."""

    x: float
    y: float


class Stroke(ApiModel):
    tool: Literal["erase", "restore"]
    width: float = Field(description="A fraction of the image's width.")
    points: list[Point]


class TouchUpRow(SyncRow):
    target_id: UUID = Field(description="A page or a mistake.")
    original_hash: ContentHash
    strokes: list[Stroke]

    def get_parent_id(self) -> UUID:
        return self.target_id


def exceeds_depth(value: object, max_depth: int) -> bool:
    if not isinstance(value, dict | list):
        return False
    children = value.values() if isinstance(value, dict) else value
    return max_depth == 0 or any(exceeds_depth(child, max_depth - 1) for child in children)


class LayoutRow(SyncRow):
    page_id: UUID
    original_hash: ContentHash
    document: dict[str, Any] = Field(description="Not interpreted by sync. At most 1 MB.")

    @field_validator("document")
    @classmethod
    def check_document(cls, document: dict[str, Any]) -> dict[str, Any]:
        if exceeds_depth(document, MAX_DOCUMENT_DEPTH):
            raise ValueError(f"document exceeds the limit of {MAX_DOCUMENT_DEPTH} nesting levels")
        text = json.dumps(document, ensure_ascii=False, allow_nan=False, separators=(",", ":"))
        if len(text.encode()) > MEGABYTE:
            raise ValueError("document exceeds the limit of 1 MB")
        return document

    def get_parent_id(self) -> UUID:
        return self.page_id


class MistakeRow(SyncRow):
    subject: Subject
    source_page_id: UUID | None
    crop_rect: Rectangle
    width: Count
    height: Count
    original_hash: ContentHash
    blank_hash: ContentHash | None
    answer_text: str | None = Field(max_length=500)
    note: str | None = Field(max_length=500)
    tag_ids: list[UUID] = Field(max_length=1000)
    created_at: Timestamp

    def get_image_hashes(self) -> list[str | None]:
        return [self.original_hash, self.blank_hash]


class TagRow(SyncRow):
    name: str = Field(min_length=1, max_length=20)
    color: str = Field(pattern="^#[0-9A-Fa-f]{6}$")


class AttemptRow(SyncRow):
    mistake_id: UUID
    correct: bool
    at: Timestamp

    def get_parent_id(self) -> UUID:
        return self.mistake_id
