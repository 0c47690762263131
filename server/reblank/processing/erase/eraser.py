"""The eraser's pipeline, from an uploaded image to a blank page."""

import io
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
import PIL.Image
import PIL.ImageOps

from reblank.processing.erase.borders import find_borders
from reblank.processing.erase.model import MODEL_PATH, Model, Prediction
from reblank.processing.erase.paper import divide_by_paper
from reblank.processing.erase.preprocessing import Image, enhance_contrast, scale_to_working_size
from reblank.processing.erase.repaint import (
    create_erase_mask,
    repaint_page,
    restore_print,
    whiten_paper,
)
from reblank.processing.erase.spots import Spot, find_spots
from reblank.processing.erase.strokes import refine_ink_logits

JPEG_QUALITY = 90


@dataclass(frozen=True)
class EraseResult:
    """`jpeg` has the size of the upright input and aligns with it pixel for pixel."""

    jpeg: bytes
    spots: list[Spot]


def decode_image(image_bytes: bytes) -> Image:
    """Return upright blue, green and red pixels, with transparency shown as white paper."""
    pixels = (
        cv2.imdecode(np.frombuffer(image_bytes, np.uint8), cv2.IMREAD_COLOR)
        if image_bytes
        else None
    )
    if pixels is None:
        raise ValueError(f"image_bytes ({len(image_bytes)} bytes) is not a decodable image")
    with PIL.Image.open(io.BytesIO(image_bytes)) as image:
        if not image.has_transparency_data:
            return pixels
        alpha = np.asarray(PIL.ImageOps.exif_transpose(image).convert("RGBA"))[..., 3:]
    return np.asarray(255 - (255 - pixels) * (alpha / np.float32(255)), np.uint8)


def apply_prediction(
    page: Image, working_page: Image, prediction: Prediction
) -> tuple[Image, list[Spot]]:
    """Return `page` without the handwriting predicted on `working_page`, and the spots to check."""
    ink_logits = refine_ink_logits(working_page, prediction.ink_logits)
    mask = create_erase_mask(working_page, ink_logits)
    restored = restore_print(working_page, mask, prediction.print_share_logits)
    is_border = find_borders(working_page)
    restored[is_border] = 255
    blank_page = whiten_paper(repaint_page(page, restored, mask | is_border))
    return blank_page, find_spots(
        working_page, ink_logits, prediction.print_share_logits, is_border
    )


class Eraser:
    """Loads the model once; create one for each worker process."""

    def __init__(self, thread_count: int = 2, model_path: Path = MODEL_PATH) -> None:
        self._model = Model(model_path, thread_count)

    def erase_page(self, image_bytes: bytes) -> EraseResult:
        """Raise ValueError when `image_bytes` is not an image."""
        page = enhance_contrast(divide_by_paper(decode_image(image_bytes)))
        working_page = scale_to_working_size(page)
        blank_page, spots = apply_prediction(page, working_page, self._model.predict(working_page))
        _, jpeg = cv2.imencode(".jpg", blank_page, [cv2.IMWRITE_JPEG_QUALITY, JPEG_QUALITY])
        return EraseResult(jpeg.tobytes(), spots)
