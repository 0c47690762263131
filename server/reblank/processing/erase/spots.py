"""Finds the spots where the model was least sure whether to erase."""

from dataclasses import dataclass

import cv2
import numpy as np

from reblank.processing.erase.preprocessing import (
    MIN_STROKE_DARKNESS,
    Image,
    measure_stroke_darkness,
)
from reblank.processing.erase.strokes import CONFIDENT_LOGIT, find_vivid_pixels

MAX_SPOT_COUNT = 8
# The doubt of a pixel falls to about half at this logit.
DOUBT_SCALE = 2.0
COVERED_PRINT_WEIGHT = 0.5
# A red tick that crosses print leaves doubtful pixels, but its colour shows what to repair.
COLORED_INK_WEIGHT = 0.3
CROSSING_KERNEL = np.ones((11, 11), np.uint8)
FULL_DARKNESS = 150
# Doubt is summed in cells of the working page, whose characters are about 20 px high.
CELL_SIZE_PX = 4
CHARACTER_SIZE_CELLS = (5, 5)
SPOT_SIZE_CELLS = (50, 30)
MIN_CHARACTER_DOUBT = 22
BORDER_MARGIN_KERNEL = np.ones((11, 11), np.uint8)


@dataclass(frozen=True)
class Spot:
    """A rectangle in fractions of the page's width and height."""

    x: float
    y: float
    width: float
    height: float


def convert_to_doubt(logits: Image) -> Image:
    return np.asarray(np.exp2(-((logits / DOUBT_SCALE) ** 2)))


def find_colored_ink(page: Image, ink_logits: Image) -> Image:
    """Return the mask of certain handwriting in a vivid colour, and of the pixels next to it."""
    is_ink = ink_logits > CONFIDENT_LOGIT
    is_colored_ink = np.zeros(is_ink.shape, bool)
    is_colored_ink[is_ink] = find_vivid_pixels(*page[is_ink].astype(np.int16).T)
    return cv2.dilate(is_colored_ink.view(np.uint8), CROSSING_KERNEL).view(bool)


def measure_character_doubt(page: Image, ink_logits: Image, print_share_logits: Image) -> Image:
    """Return, for each cell, about how many pixels of a character there could be visibly wrong."""
    stroke_darkness = measure_stroke_darkness(page)
    rows, columns = np.nonzero(stroke_darkness > MIN_STROKE_DARKNESS)
    logits, share_logits = ink_logits[rows, columns], print_share_logits[1, rows, columns]
    # Where print would be repainted anyway, erasing and keeping look the same.
    doubt = convert_to_doubt(logits) / (1 + np.exp(share_logits.clip(-20, 20)))
    # Certain ink can still cover print, such as a bracket, whose repair is uncertain.
    doubt += COVERED_PRINT_WEIGHT * convert_to_doubt(share_logits * 2) * (logits > 0)
    doubt[find_colored_ink(page, ink_logits)[rows, columns]] *= COLORED_INK_WEIGHT
    darkness = (stroke_darkness[rows, columns] / FULL_DARKNESS).clip(max=1)
    row_count, column_count = (-(-length // CELL_SIZE_PX) for length in ink_logits.shape)
    cells = rows // CELL_SIZE_PX * column_count + columns // CELL_SIZE_PX
    sums = np.bincount(cells, doubt * darkness, row_count * column_count)
    grid = sums.reshape(row_count, column_count).astype(np.float32)
    return cv2.boxFilter(
        grid, -1, CHARACTER_SIZE_CELLS, normalize=False, borderType=cv2.BORDER_CONSTANT
    )


def find_spots(
    page: Image, ink_logits: Image, print_share_logits: Image, is_border: Image
) -> list[Spot]:
    """Return up to `MAX_SPOT_COUNT` rectangles around doubtful strokes, most doubtful first."""
    doubt = measure_character_doubt(page, ink_logits, print_share_logits)
    # The edge of the paper, and its shadow, resemble a drawn line but are no part of a question.
    border_cells = is_border[::CELL_SIZE_PX, ::CELL_SIZE_PX].astype(np.uint8)
    doubt[cv2.dilate(border_cells, BORDER_MARGIN_KERNEL) > 0] = 0
    doubt[doubt < MIN_CHARACTER_DOUBT] = 0
    row_count, column_count = doubt.shape
    width, height = min(SPOT_SIZE_CELLS[0], column_count), min(SPOT_SIZE_CELLS[1], row_count)
    # A kernel that falls towards its edges centres a spot on the doubts that it covers.
    kernels = [np.sqrt(np.hanning(length + 2)[1:-1]) for length in (width, height)]
    spots: list[Spot] = []
    while len(spots) < MAX_SPOT_COUNT and doubt.any():
        scores = cv2.sepFilter2D(
            doubt**2, -1, kernels[0], kernels[1], borderType=cv2.BORDER_CONSTANT
        )
        center_x, center_y = cv2.minMaxLoc(scores)[3]
        x = min(max(center_x - width // 2, 0), column_count - width)
        y = min(max(center_y - height // 2, 0), row_count - height)
        doubt[y : y + height, x : x + width] = 0
        spots.append(
            Spot(x / column_count, y / row_count, width / column_count, height / row_count)
        )
    return spots
