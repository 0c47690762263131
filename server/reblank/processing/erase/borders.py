"""Finds the strips of desk or scanner lid that run along the edges of a page."""

import cv2
import numpy as np

from reblank.processing.erase.preprocessing import Image, find_dark_pixels

MAX_DEPTH_SHARE = 0.055
MAX_GAP_PX = 3
MIN_DARK_SHARE_BEYOND = 0.4
MAX_CONTINUING_SHARE = 0.45
# Longer than two characters of the working page, so that text cut by the edge is not a border.
MIN_LENGTH_KERNEL = np.ones((1, 61), np.uint8)
GROWTH_KERNEL = np.ones((5, 9), np.uint8)


def find_top_border(band: Image) -> Image:
    runs = cv2.morphologyEx(band.astype(np.uint8), cv2.MORPH_OPEN, MIN_LENGTH_KERNEL)
    _, labels = cv2.connectedComponents(runs)
    # What continues past the band is a picture, or the desk of a photo that was not cropped.
    continues = (
        cv2.blur(band[-1:].astype(np.float32), MIN_LENGTH_KERNEL.shape[::-1])[0]
        > MIN_DARK_SHARE_BEYOND
    )
    is_border = np.zeros_like(band)
    for label in np.setdiff1d(labels[:MAX_GAP_PX], 0):
        is_strip = labels == label
        if continues[is_strip.any(axis=0)].mean() < MAX_CONTINUING_SHARE:
            is_border |= is_strip & ~(continues & is_strip[-1])
    return np.asarray(cv2.dilate(is_border.view(np.uint8), GROWTH_KERNEL), bool)


def find_borders(page: Image) -> Image:
    """Return the mask of long dark strips that touch an edge of `page`."""
    is_dark = find_dark_pixels(page)
    depth = max(1, round(min(is_dark.shape) * MAX_DEPTH_SHARE))
    mask = np.zeros_like(is_dark)
    for turn_count in range(4):
        np.rot90(mask, turn_count)[:depth] |= find_top_border(np.rot90(is_dark, turn_count)[:depth])
    return mask
