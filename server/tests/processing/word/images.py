"""Page images for the converter's tests."""

import io
from pathlib import Path

from PIL import Image

CHINESE_PAGE_PATH = Path(__file__).with_name("chinese-page.png")


def encode_png(image: Image.Image) -> bytes:
    content = io.BytesIO()
    image.save(content, "PNG")
    return content.getvalue()
