"""The production processor. Models and their libraries load on first use, in the child process."""

from functools import cached_property
from typing import TYPE_CHECKING

from reblank.jobs.processor import ProcessingRequest, ProcessingResult
from reblank.schemas import Rectangle

if TYPE_CHECKING:
    from reblank.processing.erase import Eraser


class PageProcessor:
    def __init__(self, thread_count: int) -> None:
        self._thread_count = thread_count

    def __call__(self, request: ProcessingRequest) -> ProcessingResult:
        result = self._eraser.erase_page(request.image)
        spots = [Rectangle.model_validate(spot, from_attributes=True) for spot in result.spots]
        return ProcessingResult(content=result.jpeg, spots=spots)

    @cached_property
    def _eraser(self) -> "Eraser":
        from reblank.processing.erase import Eraser

        return Eraser(thread_count=self._thread_count)
