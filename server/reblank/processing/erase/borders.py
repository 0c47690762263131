"""Finds the strips of desk or scanner lid that run along the edges of a page."""

import cv2
import numpy as np

from reblank.processing.erase.preprocessing import Image
from reblank.processing.erase.strokes import find_dark_pixels

MAX_DEPTH_SHARE = 0.055
MAX_GAP_PX = 3
MAX_DARK_SHARE_BEYOND = 0.6
# Longer than two characters of the working page, so that text cut by the edge is not a border.
MIN_LENGTH_KERNEL = np.ones((1, 61), np.uint8)
GROWTH_KERNEL = np.ones((5, 9), np.uint8)


def find_top_border(band: Image) -> Image:
    runs = cv2.morphologyEx(band.astype(np.uint8), cv2.MORPH_OPEN, MIN_LENGTH_KERNEL)
    _, labels = cv2.connectedComponents(runs)
    is_border = np.isin(labels, labels[:MAX_GAP_PX]) & (runs > 0)
    # What continues past the band is a picture, or the desk of a photo that was not cropped.
    dark_shares = cv2.blur(band[-1:].astype(np.float32), MIN_LENGTH_KERNEL.shape[::-1])
    is_border &= ~is_border[-1] & (dark_shares < MAX_DARK_SHARE_BEYOND)
    return np.asarray(cv2.dilate(is_border.view(np.uint8), GROWTH_KERNEL), bool)


def find_borders(page: Image) -> Image:
    """Return the mask of long dark strips that touch an edge of `page`."""
    is_dark = find_dark_pixels(page)
    depth = max(1, round(min(is_dark.shape) * MAX_DEPTH_SHARE))
    mask = np.zeros_like(is_dark)
    for turn_count in range(4):
        np.rot90(mask, turn_count)[:depth] |= find_top_border(np.rot90(is_dark, turn_count)[:depth])
    return mask
