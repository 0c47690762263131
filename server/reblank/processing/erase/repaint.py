"""Replaces handwriting with the print or paper underneath it."""

import cv2
import numpy as np

from reblank.processing.erase.preprocessing import (
    WIDEST_STROKE_KERNEL,
    Image,
    find_dark_pixels,
    get_darkest_channel,
)

GROWTH_KERNEL = np.ones((3, 3), np.uint8)
# A predicted share of print below the first value is dropped; above the second it is kept whole.
PRINT_SHARE_RANGE = (0.25, 0.62)
# A fill is at most this many times as dark as the predicted print, which excludes wide scribbles.
MAX_FILL_GAIN = 1.2
# Darkness below the first value becomes white; above the second it is unchanged.
PAPER_DARKNESS_RANGE = (20, 38)
# Rough paper, whose median is darker than white, raises that range by at most this much.
MAX_GRAIN_DARKNESS = 12


def create_erase_mask(page: Image, ink_logits: Image) -> Image:
    """Return the handwriting's pixels and the pale ones next to them."""
    is_ink = ink_logits > 0
    is_near_ink = cv2.dilate(is_ink.view(np.uint8), GROWTH_KERNEL).view(bool)
    mask: Image = is_ink | (is_near_ink & ~find_dark_pixels(page))
    return mask


def restore_print(page: Image, mask: Image, print_share_logits: Image) -> Image:
    """Return `page` with only the predicted print left inside `mask`."""
    rows, columns = np.nonzero(mask)
    darkness = 255 - page[rows, columns].astype(np.float32)
    share = 1 / (1 + np.exp(-print_share_logits[:, rows, columns].T.clip(-20, 20)))
    print_darkness = darkness * share
    # A fill or picture is taken from the surroundings. Only the rest can be a printed stroke.
    fill = cv2.morphologyEx(page, cv2.MORPH_CLOSE, WIDEST_STROKE_KERNEL)[rows, columns]
    fill_darkness = np.minimum(255 - fill, print_darkness * MAX_FILL_GAIN)
    stroke_darkness = (darkness - fill_darkness).clip(min=1)
    stroke_share = (print_darkness - fill_darkness) / stroke_darkness
    retained_darkness = stroke_darkness * np.interp(stroke_share, PRINT_SHARE_RANGE, (0, 1))
    restored = page.copy()
    restored[rows, columns] = (255 - fill_darkness - retained_darkness).clip(0, 255)
    return restored


def repaint_page(page: Image, restored: Image, mask: Image) -> Image:
    """Lighten the full-size `page` to the smaller `restored` image inside `mask`."""
    size = page.shape[1::-1]
    full_mask = cv2.resize(mask.view(np.uint8), size, interpolation=cv2.INTER_NEAREST_EXACT)
    return cv2.copyTo(cv2.max(page, cv2.resize(restored, size)), full_mask, page.copy())


def whiten_paper(page: Image) -> Image:
    """Turn the paper's grain and faint show-through white."""
    darkest = get_darkest_channel(page)
    grain_darkness = min(255 - float(np.median(darkest[::8, ::8])), MAX_GRAIN_DARKNESS)
    darkness = 255 - np.arange(256) - grain_darkness
    factors = np.interp(darkness, PAPER_DARKNESS_RANGE, (0, 255)).astype(np.uint8)
    factor = cv2.cvtColor(cv2.LUT(darkest, factors), cv2.COLOR_GRAY2BGR)
    return cv2.bitwise_not(cv2.multiply(cv2.bitwise_not(page), factor, scale=1 / 255))
