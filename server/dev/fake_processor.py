"""A processor that tests switch on for one guest or account at a time."""

import time
from typing import Literal
from uuid import UUID

from pydantic import Field

from dev.fake_layout import create_fake_layout
from reblank.jobs.processor import (
    JobErrorCode,
    JobKind,
    ProcessingError,
    ProcessingRequest,
    ProcessingResult,
    Processor,
)
from reblank.object_store import ObjectStore
from reblank.processing.word.docx_writer import write_docx
from reblank.schemas import ApiModel, Rectangle

HANG_POLL_INTERVAL_SECONDS = 0.2


class FakeProcessorOptions(ApiModel):
    behavior: Literal["succeed", "hang", "fail"] = "succeed"
    delay_seconds: float = Field(0.3, ge=0)
    spots: list[Rectangle] = []
    error_code: JobErrorCode = JobErrorCode.PROCESSING_FAILED


def get_options_key(owner_id: UUID) -> str:
    """The API and the worker share the options through the object store."""
    return f"dev/fake-processor/{owner_id}.json"


class SwitchableProcessor:
    """Runs the fake for owners that have options stored, and `real_processor` for the others."""

    def __init__(self, real_processor: Processor, object_store_url: str) -> None:
        self._real_processor = real_processor
        self._object_store_url = object_store_url

    def __call__(self, request: ProcessingRequest) -> ProcessingResult:
        # A hanging job continues with the new behavior when the options change.
        while (options := self._read_options(request.owner_id)) and options.behavior == "hang":
            time.sleep(HANG_POLL_INTERVAL_SECONDS)
        if options is None:
            return self._real_processor(request)
        time.sleep(options.delay_seconds)
        if options.behavior == "fail":
            raise ProcessingError(options.error_code)
        if request.kind is JobKind.OCR_WORD:
            layout = create_fake_layout()
            return ProcessingResult(write_docx([layout]), layout_json=layout.model_dump_json())
        return ProcessingResult(content=request.image, spots=options.spots)

    def _read_options(self, owner_id: UUID) -> FakeProcessorOptions | None:
        store = ObjectStore(self._object_store_url)
        try:
            # The file is empty for a moment while the API rewrites it.
            while not (content := store.read(get_options_key(owner_id))):
                time.sleep(HANG_POLL_INTERVAL_SECONDS)
        except FileNotFoundError:
            return None
        return FakeProcessorOptions.model_validate_json(content)
