"""The production processor. Models and their libraries load on first use, in the child process."""

from functools import cached_property
from typing import TYPE_CHECKING

from reblank.jobs.processor import (
    JobErrorCode,
    JobKind,
    ProcessingError,
    ProcessingRequest,
    ProcessingResult,
)
from reblank.processing.word.docx_writer import write_docx
from reblank.schemas import Rectangle

if TYPE_CHECKING:
    from reblank.processing.erase import Eraser
    from reblank.processing.word.converter import WordConverter


class PageProcessor:
    def __init__(self, thread_count: int) -> None:
        self._thread_count = thread_count

    def __call__(self, request: ProcessingRequest) -> ProcessingResult:
        if request.kind is JobKind.OCR_WORD:
            return self._convert_to_word(request)
        result = self._eraser.erase_page(request.image)
        spots = [Rectangle.model_validate(spot, from_attributes=True) for spot in result.spots]
        return ProcessingResult(content=result.jpeg, spots=spots)

    def _convert_to_word(self, request: ProcessingRequest) -> ProcessingResult:
        image = request.image
        if request.erase_handwriting:
            image = self._eraser.erase_page(image).jpeg
        layout = self._word_converter.recognize_page(image)
        if layout is None:
            raise ProcessingError(JobErrorCode.NO_TEXT)
        return ProcessingResult(content=write_docx([layout]), layout_json=layout.model_dump_json())

    @cached_property
    def _word_converter(self) -> "WordConverter":
        from reblank.processing.word.converter import WordConverter

        return WordConverter(thread_count=self._thread_count)

    @cached_property
    def _eraser(self) -> "Eraser":
        from reblank.processing.erase import Eraser

        return Eraser(thread_count=self._thread_count)
