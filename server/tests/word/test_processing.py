"""The production processor's `ocrWord` jobs."""

from uuid import uuid4

import pytest
from PIL import Image

from reblank.jobs.page_processor import PageProcessor
from reblank.jobs.processor import JobKind, ProcessingError, ProcessingRequest, ProcessingResult
from reblank.processing.word.layout import LayoutDocument
from tests.processing.word.documents import list_docx_texts, list_texts
from tests.processing.word.images import CHINESE_PAGE_PATH, encode_png


def process_page(image: bytes) -> ProcessingResult:
    request = ProcessingRequest(uuid4(), uuid4(), JobKind.OCR_WORD, image, erase_handwriting=False)
    return PageProcessor(thread_count=1)(request)


@pytest.fixture(scope="module")
def result() -> ProcessingResult:
    return process_page(CHINESE_PAGE_PATH.read_bytes())


def test_result_is_a_docx(result: ProcessingResult) -> None:
    assert list_docx_texts(result.content)[0] == "一、填空题"


def test_result_has_a_layout_document(result: ProcessingResult) -> None:
    assert result.layout_json is not None
    assert list_texts(LayoutDocument.model_validate_json(result.layout_json))[0] == "一、填空题"


def test_page_without_text_fails_with_no_text() -> None:
    with pytest.raises(ProcessingError, match="no_text"):
        process_page(encode_png(Image.new("RGB", (300, 800), "white")))
