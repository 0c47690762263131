"""The interface between the worker and the code that processes a page."""

from collections.abc import Callable
from dataclasses import dataclass, field
from enum import StrEnum
from uuid import UUID

from reblank.schemas import Rectangle


class JobKind(StrEnum):
    ERASE = "erase"
    OCR_WORD = "ocrWord"


class JobErrorCode(StrEnum):
    TIMEOUT = "timeout"
    PROCESSING_FAILED = "processing_failed"
    NO_TEXT = "no_text"


@dataclass(frozen=True)
class ProcessingRequest:
    job_id: UUID
    owner_id: UUID
    kind: JobKind
    image: bytes
    erase_handwriting: bool


@dataclass(frozen=True)
class ProcessingResult:
    # A JPEG for `erase`, a .docx for `ocrWord`.
    content: bytes
    spots: list[Rectangle] = field(default_factory=list)
    layout_json: str | None = None


class ProcessingError(Exception):
    """Fails the job with `code`. Any other exception fails it with `processing_failed`."""

    def __init__(self, code: JobErrorCode) -> None:
        super().__init__(code)
        self.code = code


# A processor is pickled into a child process, so it loads its models on first use.
Processor = Callable[[ProcessingRequest], ProcessingResult]
