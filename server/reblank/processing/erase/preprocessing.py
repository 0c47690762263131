"""Prepares a page for the network. Training and serving share these functions."""

from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

Image = NDArray[Any]

MIN_STROKE_DARKNESS = 45
MIN_SOLID_DARKNESS = 170
WIDEST_STROKE_KERNEL = np.ones((9, 9), np.uint8)

INK_PERCENTILE = 90
MIN_INK_DARKNESS = 50
TARGET_INK_DARKNESS = 200
MAX_CONTRAST_GAIN = 1.7

TARGET_GLYPH_SIZE_PX = 19
GLYPH_SIZE_RANGE_PX = (6, 120)
MIN_GLYPH_COUNT = 10
MAX_WORKING_PIXEL_COUNT = 2_000_000
MAX_WORKING_SCALE = 1.3

# Rows: darkness, red against green, blue against both. Columns: blue, green, red, offset.
OPPONENT_COLOR_MATRIX = np.array(
    [[-1, -1, -1, 765], [0, -4, 4, 0], [4, -2, -2, 0]], np.float32
) / np.float32(255)
STYLE_SCALE = np.float32(3 / 255)


def get_darkest_channel(image: Image) -> Image:
    blue, green, red = cv2.split(image)
    return cv2.min(cv2.min(blue, green), red)


def find_dark_pixels(page: Image) -> Image:
    is_dark: Image = get_darkest_channel(page) < 255 - MIN_STROKE_DARKNESS
    return is_dark


def measure_stroke_darkness(page: Image) -> Image:
    """Return how much darker thin strokes are than their surroundings; fills and shadows give 0."""
    return cv2.morphologyEx(get_darkest_channel(page), cv2.MORPH_BLACKHAT, WIDEST_STROKE_KERNEL)


def find_stroke_pixels(page: Image) -> Image:
    """Return the mask of thin strokes and of solid shapes, without the paler fills."""
    is_solid = get_darkest_channel(page) < 255 - MIN_SOLID_DARKNESS
    is_stroke: Image = (measure_stroke_darkness(page) > MIN_STROKE_DARKNESS) | is_solid
    return is_stroke


def resize_image(image: Image, scale: float) -> Image:
    height, width = image.shape[:2]
    size = (max(1, round(width * scale)), max(1, round(height * scale)))
    return cv2.resize(image, size, interpolation=cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC)


def measure_glyph_size(page: Image) -> float | None:
    """Return the size of a typical character in pixels, or None when `page` has too few."""
    luminance = cv2.cvtColor(page, cv2.COLOR_BGR2GRAY)
    threshold, _ = cv2.threshold(luminance, 0, 1, cv2.THRESH_OTSU)
    _, _, statistics, _ = cv2.connectedComponentsWithStats((luminance <= threshold).view(np.uint8))
    extents = statistics[1:, [cv2.CC_STAT_WIDTH, cv2.CC_STAT_HEIGHT]]
    sizes = extents.max(axis=1)
    smallest, largest = GLYPH_SIZE_RANGE_PX
    sizes = sizes[(sizes >= smallest) & (sizes <= largest) & (sizes < 2.5 * extents.min(axis=1))]
    return float(np.percentile(sizes, 70)) if len(sizes) >= MIN_GLYPH_COUNT else None


def scale_to_working_size(page: Image) -> Image:
    """Resize `page` towards the text size that the network was trained on."""
    pixel_count = page.shape[0] * page.shape[1]
    max_scale = min(MAX_WORKING_SCALE, (MAX_WORKING_PIXEL_COUNT / pixel_count) ** 0.5)
    # Halving is much faster than any other ratio.
    sample_scale = 0.5 if pixel_count > MAX_WORKING_PIXEL_COUNT * 2 else 1.0
    glyph_size = measure_glyph_size(resize_image(page, sample_scale))
    scale = TARGET_GLYPH_SIZE_PX * sample_scale / glyph_size if glyph_size else 1.0
    return resize_image(page, min(scale, max_scale))


def enhance_contrast(page: Image) -> Image:
    """Darken a faint `page`, whose paper is white, towards a standard ink darkness."""
    darkness = 255 - cv2.cvtColor(page, cv2.COLOR_BGR2GRAY)[::2, ::2]
    ink_darkness = darkness[darkness > MIN_INK_DARKNESS]
    if ink_darkness.size == 0:
        return page
    gain = TARGET_INK_DARKNESS / float(np.percentile(ink_darkness, INK_PERCENTILE))
    return 255 - cv2.convertScaleAbs(255 - page, alpha=min(max(gain, 1), MAX_CONTRAST_GAIN))


def encode_page(page: Image, styles: Image) -> Image:
    """Return the network's input: three colour channels, then `styles`. White paper is 0."""
    colors = cv2.transform(page.astype(np.float32), OPPONENT_COLOR_MATRIX)
    return cv2.merge([colors, styles * STYLE_SCALE])
