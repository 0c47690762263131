"""Renders a PDF's pages to JPEG images."""

from contextlib import closing
from dataclasses import dataclass
from io import BytesIO
from threading import Lock

import pypdfium2
from PIL import Image

from reblank.errors import ApiError, ErrorCode

MAX_PAGE_COUNT = 40
# 240 dpi on A4, within the 3000 px of a scanned page.
PAGE_LONG_EDGE = 2800
# Legible on a phone and too coarse to print.
PREVIEW_LONG_EDGE = 1200
THUMBNAIL_LONG_EDGE = 600
# The limit of a scanned page, so that a downloaded page syncs and converts like one.
MAX_PAGE_BYTES = 4_000_000
JPEG_QUALITIES = (85, 60, 30)

# PDFium is not thread-safe, even across documents.
pdfium_lock = Lock()


@dataclass(frozen=True)
class RenderedPage:
    jpeg: bytes
    width: int
    height: int


def render_pages(pdf: bytes) -> list[RenderedPage]:
    """Raises ApiError if `pdf` is corrupt, is encrypted or has too many pages."""
    try:
        with pdfium_lock, closing(pypdfium2.PdfDocument(pdf)) as document:
            check_document(document)
            return [render_page(document, index) for index in range(len(document))]
    except pypdfium2.PdfiumError as error:
        if error.err_code in (pypdfium2.raw.FPDF_ERR_PASSWORD, pypdfium2.raw.FPDF_ERR_SECURITY):
            raise create_encrypted_error() from error
        raise ApiError(422, ErrorCode.PDF_CORRUPT, "file is not a readable PDF.") from error


def check_document(document: pypdfium2.PdfDocument) -> None:
    # A PDF with only an owner password opens without one, but its publisher restricts its use.
    if pypdfium2.raw.FPDF_GetSecurityHandlerRevision(document) != -1:
        raise create_encrypted_error()
    if len(document) > MAX_PAGE_COUNT:
        message = f"file has {len(document)} pages. The limit is {MAX_PAGE_COUNT}."
        raise ApiError(422, ErrorCode.PDF_TOO_MANY_PAGES, message)


def create_encrypted_error() -> ApiError:
    return ApiError(422, ErrorCode.PDF_ENCRYPTED, "file is encrypted. Remove its passwords.")


def render_page(document: pypdfium2.PdfDocument, index: int) -> RenderedPage:
    with closing(document[index]) as page:
        # Scaling by the page's size bounds the memory, whatever size the PDF declares.
        scale = PAGE_LONG_EDGE / max(page.get_size())
        with closing(page.render(scale=scale, rev_byteorder=True)) as bitmap:
            image = bitmap.to_pil()
            return RenderedPage(encode_jpeg(image), image.width, image.height)


def create_reduced_copy(jpeg: bytes, long_edge: int) -> bytes:
    with Image.open(BytesIO(jpeg)) as image:
        image.thumbnail((long_edge, long_edge), Image.Resampling.LANCZOS)
        return encode_jpeg(image)


def encode_jpeg(image: Image.Image) -> bytes:
    """Encode at the highest of JPEG_QUALITIES that fits in MAX_PAGE_BYTES."""
    for quality in JPEG_QUALITIES:
        output = BytesIO()
        image.save(output, "JPEG", quality=quality)
        if output.tell() <= MAX_PAGE_BYTES:
            break
    return output.getvalue()
