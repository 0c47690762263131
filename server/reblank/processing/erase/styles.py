"""Compares each stroke with the handwriting and the print that a first pass found on its page.

One page has few pens and typefaces, so their colour and thickness identify a doubtful stroke.
"""

import cv2
import numpy as np

from reblank.processing.erase.preprocessing import Image, find_stroke_pixels, get_darkest_channel

STYLE_CHANNEL_COUNT = 2
CONFIDENT_LOGIT = 1.5
KERNEL = np.ones((3, 3), np.uint8)

# A style is a bin of this histogram: darkness, thickness, red tint and blue tint.
DARKNESS_EDGES = np.linspace(62, 238, 11)
THICKNESS_EDGES = np.linspace(0.42, 0.9, 7)
TINT_EDGES = np.array([-0.4, -0.17, -0.05, 0.05, 0.17, 0.4])
BIN_EDGES = (DARKNESS_EDGES, THICKNESS_EDGES, TINT_EDGES, TINT_EDGES)
HISTOGRAM_SHAPE = tuple(len(edges) + 1 for edges in BIN_EDGES)

# Added to each class's pixel count, so that a few false detections do not define a pen.
PRIOR_PIXEL_SHARE = 0.05
RARE_FREQUENCY = 4e-4
MAX_LOG_FREQUENCY = 6


def classify_styles(page: Image, indices: Image) -> Image:
    """Return the histogram bin of each pixel of `page` at the flat `indices`."""
    # The darkest neighbour gives the edge of a stroke the values of its core.
    core = cv2.erode(page, KERNEL).reshape(-1, 3)[indices].astype(np.float32)
    blurred = cv2.erode(cv2.blur(get_darkest_channel(page), (3, 3)), KERNEL).ravel()[indices]
    blue, green, red = core.T
    darkness = 255 - np.minimum(np.minimum(blue, green), red)
    values = (
        darkness,
        (255 - blurred) / darkness,
        (red - green) / darkness,
        (blue - green) / darkness,
    )
    levels = [np.digitize(value, edges) for value, edges in zip(values, BIN_EDGES, strict=True)]
    return np.asarray(np.ravel_multi_index(levels, HISTOGRAM_SHAPE))


def measure_styles(page: Image, ink_logits: Image) -> Image:
    """Return how common each stroke pixel's style is in handwriting and in print, from 0 to 255."""
    indices = np.flatnonzero(find_stroke_pixels(page))
    bins, logits = classify_styles(page, indices), ink_logits.ravel()[indices]
    styles = np.zeros((ink_logits.size, STYLE_CHANNEL_COUNT), np.uint8)
    for channel, is_member in enumerate((logits > CONFIDENT_LOGIT, logits < -CONFIDENT_LOGIT)):
        counts = np.bincount(bins[is_member], minlength=np.prod(HISTOGRAM_SHAPE))
        frequencies = counts / (counts.sum() + PRIOR_PIXEL_SHARE * len(bins) + 1)
        levels = np.log1p(frequencies / RARE_FREQUENCY) / MAX_LOG_FREQUENCY
        styles[indices, channel] = (levels.clip(0, 1) * 255).astype(np.uint8)[bins]
    return styles.reshape(*ink_logits.shape, STYLE_CHANNEL_COUNT)


def create_unknown_styles(page: Image) -> Image:
    """Return the styles for a first pass, when nothing is known about `page`."""
    return np.zeros((*page.shape[:2], STYLE_CHANNEL_COUNT), np.uint8)
