import unicodedata
from typing import Annotated
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import BeforeValidator, Field, field_validator

from reblank.library.models import (
    PDF_FILE_NAME,
    PREVIEW_FILE_NAME,
    THUMBNAIL_FILE_NAME,
    LibraryEntry,
    Term,
    get_file_key,
)
from reblank.schemas import ApiModel, Subject

SINGLE_LINE_PATTERN = r"^[^\x00-\x1f]*$"


def normalize_text(value: object) -> object:
    """Trim and collapse white space, so that "PEP " does not become a second edition."""
    if not isinstance(value, str):
        return value
    return " ".join(unicodedata.normalize("NFC", value).split())


# A download becomes a Paper, whose title has the same limit.
Title = Annotated[
    str,
    Field(min_length=1, max_length=80, pattern=SINGLE_LINE_PATTERN),
    BeforeValidator(normalize_text),
]
Edition = Annotated[
    str,
    Field(min_length=1, max_length=40, pattern=SINGLE_LINE_PATTERN),
    BeforeValidator(normalize_text),
]
Grade = Annotated[int, Field(ge=1, le=12)]


class LibraryQuery(ApiModel):
    subject: Subject | None = None
    edition: Edition | None = None
    grade: Grade | None = None
    term: Term | None = None
    cursor: str | None = Field(
        None, pattern=r"^[0-9]{1,18}$", description="`nextCursor` of the previous page."
    )
    limit: int = Field(20, ge=1, le=100)

    @field_validator("subject", "edition", "grade", "term", mode="before")
    @classmethod
    def ignore_empty_filter(cls, value: object) -> object:
        return None if value == "" else value


class LibraryMetadata(ApiModel):
    title: Title
    subject: Subject
    edition: Edition
    grade: Grade
    term: Term


class LibraryUpload(LibraryMetadata):
    file: UploadFile = Field(description="A PDF of at most 50 MB and 40 pages.")


class LibraryPageSize(ApiModel):
    width: int
    height: int


class LibraryPaper(LibraryMetadata):
    id: UUID
    page_count: int
    page_sizes: list[LibraryPageSize]
    thumbnail_url: str = Field(description="A path from the API's root. Needs no token.")
    preview_url: str = Field(description="A path from the API's root. Needs no token.")
    file_key: str = Field(description="The PDF's path from the API's root. Needs VIP.")


class LibraryListing(ApiModel):
    papers: list[LibraryPaper]
    total_count: int = Field(description="The number of papers that match the filters.")
    next_cursor: str | None


class LibraryEditions(ApiModel):
    editions: list[str]


def describe_entry(entry: LibraryEntry) -> LibraryPaper:
    return LibraryPaper(
        id=entry.id,
        title=entry.title,
        subject=entry.subject,
        edition=entry.edition,
        grade=entry.grade,
        term=entry.term,
        page_count=len(entry.page_sizes),
        page_sizes=[
            LibraryPageSize(width=width, height=height) for width, height in entry.page_sizes
        ],
        thumbnail_url=f"/{get_file_key(entry.id, THUMBNAIL_FILE_NAME)}",
        preview_url=f"/{get_file_key(entry.id, PREVIEW_FILE_NAME)}",
        file_key=get_file_key(entry.id, PDF_FILE_NAME),
    )
