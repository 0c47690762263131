"""Reads a page image into a layout document."""

from reblank.processing.word.analysis import analyze_page
from reblank.processing.word.composition import compose_layout
from reblank.processing.word.layout import MAX_LAYOUT_BYTES, LayoutDocument
from reblank.processing.word.ocr import OcrEngine
from reblank.processing.word.preparation import decode_image, straighten_page, whiten_paper

# The rest of a layout document's size limit is left for the user's edits.
MAX_RECOGNIZED_BYTES = int(0.7 * MAX_LAYOUT_BYTES)
PICTURE_SCALES = (1, 0.7, 0.45, 0.2)


class WordConverter:
    """Loads the OCR models once. Use one instance for each thread."""

    def __init__(self, thread_count: int) -> None:
        self._engine = OcrEngine(thread_count)

    def recognize_page(self, image_content: bytes) -> LayoutDocument | None:
        """Read a JPEG or PNG image. Return None when the page has no text."""
        image, line_boxes = straighten_page(whiten_paper(decode_image(image_content)), self._engine)
        content = analyze_page(image, line_boxes, self._engine)
        if content is None:
            return None
        for picture_scale in PICTURE_SCALES:
            layout = compose_layout(content, picture_scale)
            if len(layout.model_dump_json().encode()) <= MAX_RECOGNIZED_BYTES:
                return layout
        raise ValueError(f"The layout document exceeds {MAX_RECOGNIZED_BYTES} bytes")
