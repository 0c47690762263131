"""Checks an uploaded page without decoding its pixels."""

from io import BytesIO

from PIL import Image

from reblank.errors import ApiError, ErrorCode
from reblank.request_size import check_content_size

MAX_IMAGE_MEGABYTES = 4
MAX_EDGE_PIXELS = 3000

JPEG_SIGNATURE = b"\xff\xd8\xff"
PNG_SIGNATURE = b"\x89PNG\r\n\x1a\n"
JPEG_START_OF_SCAN = b"\xff\xda"
JPEG_END_OF_IMAGE = b"\xff\xd9"


def detect_media_type(content: bytes) -> str | None:
    if content.startswith(JPEG_SIGNATURE):
        return "image/jpeg"
    if content.startswith(PNG_SIGNATURE):
        return "image/png"
    return None


def validate_page_image(content: bytes) -> None:
    check_content_size(content, MAX_IMAGE_MEGABYTES, ErrorCode.IMAGE_TOO_LARGE)
    media_type = detect_media_type(content)
    if media_type is None:
        raise ApiError(415, ErrorCode.IMAGE_UNSUPPORTED, "image is not a JPEG or PNG file.")
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG"]) as image:
            if max(image.size) > MAX_EDGE_PIXELS:
                raise create_dimensions_error()
            # Checks every chunk of a PNG. It does nothing for a JPEG.
            image.verify()
    except Image.DecompressionBombError as error:
        raise create_dimensions_error() from error
    except (OSError, SyntaxError, ValueError, IndexError) as error:
        raise create_truncation_error() from error
    if media_type == "image/jpeg" and not is_jpeg_complete(content):
        raise create_truncation_error()


def is_jpeg_complete(content: bytes) -> bool:
    """Neither marker can occur inside scan data, so a complete file ends its last scan."""
    end_index = content.rfind(JPEG_END_OF_IMAGE)
    return end_index >= 0 and content.find(JPEG_START_OF_SCAN, end_index) < 0


def create_dimensions_error() -> ApiError:
    message = f"The long edge of image exceeds the limit of {MAX_EDGE_PIXELS} px."
    return ApiError(422, ErrorCode.IMAGE_DIMENSIONS_TOO_LARGE, message)


def create_truncation_error() -> ApiError:
    return ApiError(422, ErrorCode.IMAGE_TRUNCATED, "image is truncated or corrupt.")
