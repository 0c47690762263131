"""Refines the network's logits with evidence from colours, neighbours and whole strokes."""

import cv2
import numpy as np

from reblank.processing.erase.preprocessing import Image, find_stroke_pixels

MAX_LOGIT = 4.0
STROKE_EVIDENCE_RANGE = (-1.0, 1.0)
# A larger component, such as a drawing or a table, says less about the ink that crosses it.
MAX_STROKE_PIXEL_COUNT = 600
NEIGHBOR_WEIGHT = 0.4
NEIGHBOR_CELL_PX = 4
NEIGHBOR_SIGMAS = (5, 2)

# The colour histograms have LEVEL_COUNT levels of green, of red tint and of blue tint.
LEVEL_COUNT = 11
TINT_STEP = 16
MIN_VIVID_TINT = 45
CONFIDENT_LOGIT = 2.0
PRIOR_PIXEL_COUNT = 2000
MIN_PRINT_FREQUENCY = 3e-4
MIN_INK_FREQUENCY = 1e-2
MAX_COLOR_EVIDENCE = 3.0
COLOR_WEIGHT = 0.8


def find_vivid_pixels(blue: Image, green: Image, red: Image) -> Image:
    """Return the mask of strong colours. The channels must have a signed type."""
    return np.asarray(np.maximum(np.abs(red - green), np.abs(blue - green)) > MIN_VIVID_TINT)


def measure_color_evidence(page: Image, indices: Image, logits: Image) -> Image:
    """Return evidence of ink for the pixels of a vivid colour that the page's print lacks."""
    # The darkest neighbour gives the edge of a stroke the colour of its core.
    colors = cv2.erode(page, np.ones((3, 3), np.uint8)).reshape(-1, 3)[indices].astype(np.int32)
    blue, green, red = colors.T
    tints = [
        (np.round((channel - green) / TINT_STEP).astype(int) + LEVEL_COUNT // 2).clip(
            0, LEVEL_COUNT - 1
        )
        for channel in (red, blue)
    ]
    bins = (green * LEVEL_COUNT // 256 * LEVEL_COUNT + tints[0]) * LEVEL_COUNT + tints[1]

    def get_frequencies(is_selected: Image) -> Image:
        counts = np.bincount(bins[is_selected], minlength=LEVEL_COUNT**3)
        frequencies: Image = counts[bins] / (counts.sum() + PRIOR_PIXEL_COUNT)
        return frequencies

    ink_frequencies = get_frequencies(logits > CONFIDENT_LOGIT) + MIN_INK_FREQUENCY
    print_frequencies = get_frequencies(logits < -CONFIDENT_LOGIT) + MIN_PRINT_FREQUENCY
    evidence = np.log(ink_frequencies / print_frequencies)
    is_vivid = find_vivid_pixels(blue, green, red)
    return np.asarray(evidence.clip(-MAX_COLOR_EVIDENCE, MAX_COLOR_EVIDENCE) * is_vivid)


def measure_neighbor_evidence(is_stroke: Image, indices: Image, logits: Image) -> Image:
    """Return the mean logit of the stroke pixels around each one, since characters come in runs."""
    rows, columns = (
        values // NEIGHBOR_CELL_PX for values in np.divmod(indices, is_stroke.shape[1])
    )
    shape = tuple(length // NEIGHBOR_CELL_PX + 1 for length in is_stroke.shape)
    cells = rows * shape[1] + columns

    def spread(values: Image) -> Image:
        sums = np.bincount(cells, values, shape[0] * shape[1]).reshape(shape).astype(np.float32)
        blurred: Image = cv2.GaussianBlur(
            sums, (0, 0), NEIGHBOR_SIGMAS[0], sigmaY=NEIGHBOR_SIGMAS[1]
        )
        return np.asarray(blurred.ravel()[cells])

    return np.asarray(spread(logits.clip(-MAX_LOGIT, MAX_LOGIT)) / spread(np.ones_like(logits)))


def measure_stroke_evidence(is_stroke: Image, indices: Image, logits: Image) -> Image:
    """Return the mean logit of each pixel's connected stroke, so that it stays or goes whole.

    Confident pixels outweigh this evidence, which keeps print that an answer touches.
    """
    labels: Image = cv2.connectedComponents(is_stroke.view(np.uint8))[1].ravel()[indices]
    pixel_counts = np.maximum(np.bincount(labels), 1)
    means = np.bincount(labels, logits.clip(-MAX_LOGIT, MAX_LOGIT)) / pixel_counts
    weights = np.minimum(MAX_STROKE_PIXEL_COUNT / pixel_counts, 1)
    return np.asarray((means.clip(*STROKE_EVIDENCE_RANGE) * weights)[labels])


def refine_ink_logits(page: Image, ink_logits: Image) -> Image:
    """Return logits whose sign decides each pixel of `page`."""
    is_stroke = find_stroke_pixels(page)
    indices = np.flatnonzero(is_stroke)
    logits = ink_logits.ravel()[indices]
    logits += COLOR_WEIGHT * measure_color_evidence(page, indices, logits)
    logits += NEIGHBOR_WEIGHT * measure_neighbor_evidence(is_stroke, indices, logits)

    refined = ink_logits.copy()
    refined.ravel()[indices] = logits + measure_stroke_evidence(is_stroke, indices, logits)
    return refined
