"""Turns an image into an upright, evenly lit page with its text lines located."""

import io
import math

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import Image, ImageOps

from reblank.processing.word.geometry import Box, compute_weighted_median
from reblank.processing.word.ocr import OcrEngine, Quad

WORKING_LONG_EDGE = 2400
MIN_SHORT_EDGE = 96
DIRECTION_SAMPLE_SIZE = 12
MIN_SKEW_DEGREES = 0.25
WHITE = (255, 255, 255)


def decode_image(content: bytes) -> MatLike:
    """Return BGR pixels with a long edge of `WORKING_LONG_EDGE`."""
    source = ImageOps.exif_transpose(Image.open(io.BytesIO(content))).convert("RGBA")
    opaque = Image.alpha_composite(Image.new("RGBA", source.size, "white"), source)
    scale = WORKING_LONG_EDGE / max(source.size)
    width, height = (max(MIN_SHORT_EDGE, round(side * scale)) for side in source.size)
    resized = opaque.convert("RGB").resize((width, height), Image.Resampling.BICUBIC)
    return cv2.cvtColor(np.asarray(resized), cv2.COLOR_RGB2BGR)


def whiten_paper(image: MatLike) -> MatLike:
    """Remove shadows and the light's tint. Printed areas of dark or strong colour stay."""
    height, width = image.shape[:2]
    thumbnail = cv2.resize(image, (width // 8, height // 8), interpolation=cv2.INTER_AREA)
    closed = cv2.morphologyEx(thumbnail, cv2.MORPH_CLOSE, np.ones((21, 21), np.uint8))
    lighting = np.maximum(closed.astype(np.float32), 1)
    paper_color = np.percentile(lighting, 75, axis=(0, 1))
    ratios = lighting / paper_color
    is_printed = (np.ptp(ratios, axis=2) > 0.15) | (ratios.max(axis=2) < 0.35)
    lighting[is_printed] = paper_color
    full_lighting = cv2.resize(cv2.blur(lighting, (3, 3)).astype(np.uint8), (width, height))
    return cv2.divide(image, full_lighting, scale=258)


def straighten_page(image: MatLike, engine: OcrEngine) -> tuple[MatLike, list[Box]]:
    """Rotate `image` so that its text is upright and level. Return it with its lines' boxes."""
    quads = engine.detect_lines(image)
    boxes = [_get_bounds(quad) for quad in quads]
    is_sideways = sum(box.height for box in boxes) > sum(box.width for box in boxes)
    longest_boxes = sorted(boxes, key=lambda box: -max(box.width, box.height))
    samples = [image[box.slices] for box in longest_boxes[:DIRECTION_SAMPLE_SIZE]]
    votes = [engine.is_upside_down(_rotate_quarters(line, int(is_sideways))) for line in samples]
    quarter_count = int(is_sideways) + (2 if sum(votes) > len(votes) / 2 else 0)
    if quarter_count:
        image = _rotate_quarters(image, quarter_count)
        quads = engine.detect_lines(image)

    skew_degrees = _measure_skew(quads)
    if abs(skew_degrees) >= MIN_SKEW_DEGREES:
        height, width = image.shape[:2]
        matrix = cv2.getRotationMatrix2D((width / 2, height / 2), skew_degrees, 1)
        image = cv2.warpAffine(image, matrix, (width, height), borderValue=WHITE)
        quads = [(quad @ matrix[:, :2].T + matrix[:, 2]).astype(np.float32) for quad in quads]
    return image, [_get_bounds(quad) for quad in quads]


def _rotate_quarters(image: MatLike, quarter_count: int) -> MatLike:
    return np.ascontiguousarray(np.rot90(image, quarter_count))


def _get_bounds(quad: Quad) -> Box:
    x, y, width, height = cv2.boundingRect(quad)
    return Box(x, y, x + width, y + height)


def _measure_skew(quads: list[Quad]) -> float:
    top_edges = [quad[1] - quad[0] for quad in quads]
    if not top_edges:
        return 0
    angles = [math.degrees(math.atan2(y, x)) for x, y in top_edges]
    return compute_weighted_median(angles, [float(x) ** 2 + 1 for x, _ in top_edges])
