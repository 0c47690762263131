"""Finds the spots where the model was least sure whether to erase."""

from dataclasses import dataclass

import cv2
import numpy as np

from reblank.processing.erase.preprocessing import Image
from reblank.processing.erase.strokes import find_dark_pixels

MAX_SPOT_COUNT = 8
DOUBTFUL_LOGIT = 2.0
# Sizes are in pixels of the working page, whose characters are about 20 px high.
WINDOW_SIZE_PX = 33
SPOT_SIZE_PX = (140, 84)
MIN_DOUBTFUL_PIXEL_COUNT = 26


@dataclass(frozen=True)
class Spot:
    """A rectangle in fractions of the page's width and height."""

    x: float
    y: float
    width: float
    height: float


def find_spots(page: Image, ink_logits: Image) -> list[Spot]:
    """Return up to `MAX_SPOT_COUNT` rectangles around doubtful strokes, most doubtful first."""
    doubt = np.maximum(1 - np.abs(ink_logits) / DOUBTFUL_LOGIT, 0) * find_dark_pixels(page)
    scores = cv2.boxFilter(
        doubt, -1, (WINDOW_SIZE_PX, WINDOW_SIZE_PX), normalize=False, borderType=cv2.BORDER_CONSTANT
    )
    page_height, page_width = scores.shape
    width, height = min(SPOT_SIZE_PX[0], page_width), min(SPOT_SIZE_PX[1], page_height)
    spots: list[Spot] = []
    while len(spots) < MAX_SPOT_COUNT:
        _, score, _, (center_x, center_y) = cv2.minMaxLoc(scores)
        if score < MIN_DOUBTFUL_PIXEL_COUNT:
            break
        x = min(max(center_x - width // 2, 0), page_width - width)
        y = min(max(center_y - height // 2, 0), page_height - height)
        scores[y : y + height, x : x + width] = 0
        spots.append(
            Spot(x / page_width, y / page_height, width / page_width, height / page_height)
        )
    return spots
