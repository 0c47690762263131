"""Refines the network's logits with evidence from whole strokes and from the page's colours."""

import cv2
import numpy as np

from reblank.processing.erase.preprocessing import Image, get_darkest_channel

MIN_STROKE_DARKNESS = 45
MAX_LOGIT = 4.0
STROKE_WEIGHT = 1.0
# A shade of grey says less than a hue: bold print is as dark as a black pen.
VIVID_COLOR_WEIGHT = 0.8
GREY_COLOR_WEIGHT = 0.25
MAX_COLOR_EVIDENCE = 3.0
CONFIDENT_LOGIT = 2.0
TYPICAL_INK_SHARE = 0.06
PAGE_EVIDENCE_WEIGHT = 0.6
PAGE_EVIDENCE_RANGE = (-1.2, 0.0)
MAX_STROKE_LOGIT = 1.0
NEIGHBOR_WEIGHT = 0.4
NEIGHBOR_CELL_PX = 4
NEIGHBOR_SIGMAS = (5, 2)

# The colour histograms have LEVEL_COUNT levels of green, of red tint and of blue tint.
LEVEL_COUNT = 11
TINT_STEP = 16
MIN_VIVID_TINT = 45
PRIOR_PIXEL_COUNT = 2000
MIN_FREQUENCY = 3e-4
MIN_VIVID_INK_FREQUENCY = 1e-2


def find_dark_pixels(page: Image) -> Image:
    is_dark: Image = get_darkest_channel(page) < 255 - MIN_STROKE_DARKNESS
    return is_dark


def measure_page_evidence(logits: Image) -> float:
    """Return a bias towards print on a page that has hardly any confident handwriting."""
    ink_share = (np.count_nonzero(logits > MAX_LOGIT) + 1) / (len(logits) + 1)
    evidence = PAGE_EVIDENCE_WEIGHT * np.log(ink_share / TYPICAL_INK_SHARE)
    return float(np.clip(evidence, *PAGE_EVIDENCE_RANGE))


def measure_color_evidence(page: Image, indices: Image, logits: Image) -> Image:
    """Return the weighted log ratio of each pixel's colour among confident ink and print."""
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

    # A vivid colour that the page's print does not use is most likely a pen's.
    is_vivid = np.maximum(np.abs(red - green), np.abs(blue - green)) > MIN_VIVID_TINT
    ink_floor = np.where(is_vivid, MIN_VIVID_INK_FREQUENCY, MIN_FREQUENCY)
    ink_frequencies = get_frequencies(logits > CONFIDENT_LOGIT) + ink_floor
    print_frequencies = get_frequencies(logits < -CONFIDENT_LOGIT) + MIN_FREQUENCY
    evidence = np.log(ink_frequencies / print_frequencies)
    weights = np.where(is_vivid, VIVID_COLOR_WEIGHT, GREY_COLOR_WEIGHT)
    return np.asarray(evidence.clip(-MAX_COLOR_EVIDENCE, MAX_COLOR_EVIDENCE) * weights)


def measure_neighbor_evidence(is_dark: Image, indices: Image, logits: Image) -> Image:
    """Return the mean logit of the dark pixels around each one, since characters come in runs."""
    rows, columns = (values // NEIGHBOR_CELL_PX for values in np.divmod(indices, is_dark.shape[1]))
    shape = tuple(length // NEIGHBOR_CELL_PX + 1 for length in is_dark.shape)
    cells = rows * shape[1] + columns

    def spread(values: Image) -> Image:
        sums = np.bincount(cells, values, shape[0] * shape[1]).reshape(shape).astype(np.float32)
        blurred: Image = cv2.GaussianBlur(
            sums, (0, 0), NEIGHBOR_SIGMAS[0], sigmaY=NEIGHBOR_SIGMAS[1]
        )
        return np.asarray(blurred.ravel()[cells])

    return np.asarray(spread(logits.clip(-MAX_LOGIT, MAX_LOGIT)) / spread(np.ones_like(logits)))


def refine_ink_logits(page: Image, ink_logits: Image) -> Image:
    """Return logits whose sign decides each pixel of `page`."""
    is_dark = find_dark_pixels(page)
    indices = np.flatnonzero(is_dark)
    logits = ink_logits.ravel()[indices]
    logits = logits + measure_color_evidence(page, indices, logits) + measure_page_evidence(logits)

    logits += NEIGHBOR_WEIGHT * measure_neighbor_evidence(is_dark, indices, logits)

    # A stroke pulls its doubtful pixels to its own side. Confident pixels outweigh that pull,
    # which keeps print that an answer touches.
    labels: Image = cv2.connectedComponents(is_dark.view(np.uint8))[1].ravel()[indices]
    sums = np.bincount(labels, logits.clip(-MAX_LOGIT, MAX_LOGIT))
    stroke_logits = sums / np.maximum(np.bincount(labels), 1)
    refined = ink_logits.copy()
    refined.ravel()[indices] = logits + STROKE_WEIGHT * stroke_logits[labels].clip(
        -MAX_STROKE_LOGIT, MAX_STROKE_LOGIT
    )
    return refined
