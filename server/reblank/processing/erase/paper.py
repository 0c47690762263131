"""Removes shadows and the colour of the paper, and leaves pictures and fills as they are."""

import cv2
import numpy as np

from reblank.processing.erase.preprocessing import Image, resize_image

THUMBNAIL_SIZE_PX = 500
MIN_THUMBNAIL_STEP = 3
CLOSING_KERNEL = np.ones((9, 9), np.uint8)
NEIGHBOR_KERNEL = np.ones((3, 3), np.uint8)
# Differences of natural logarithms of brightness.
MAX_SHADING_STEP = 0.07
MAX_TINT_DIFFERENCE = 0.13
MAX_ENCLOSED_PAPER_DIFFERENCE = 0.07
MIN_PAPER_REGION_SHARE = 0.04
MIN_PAPER_BRIGHTNESS_RATIO = 0.3


def interpolate_masked(values: Image, mask: Image) -> Image:
    """Return `values` where `mask` is 1 and a smooth continuation of them where it is 0."""
    weighted = values * mask[..., None]
    if min(mask.shape) <= 2:
        mean = weighted.sum(axis=(0, 1)) / max(float(mask.sum()), 1e-9)
        return np.full_like(values, mean)
    coarse_mask = cv2.pyrDown(mask)
    coarse_values = cv2.pyrDown(weighted) / np.maximum(coarse_mask, 1e-9)[..., None]
    coarse = interpolate_masked(coarse_values, np.minimum(coarse_mask * 3, 1))
    filled: Image = weighted + cv2.resize(coarse, mask.shape[::-1]) * (1 - mask[..., None])
    return filled


def find_paper(log_color: Image) -> Image:
    """Return the mask of paper in a thumbnail without text, given as logarithms.

    Paper has the tint of the bright pixels and changes smoothly. A smooth region behind a sharp
    edge is paper when it is as bright as its surroundings, or is a shadow cast from the border.
    """
    brightness = cv2.transform(log_color, np.full((1, 3), 1 / 3))
    tint = log_color - brightness[..., None]
    is_bright: Image = brightness >= np.percentile(brightness[::4, ::4], 60)
    paper_tint = np.median(tint[is_bright][::16], axis=0)
    tint_difference = cv2.transform(np.abs(tint - paper_tint), np.full((1, 3), 0.5))
    step = cv2.morphologyEx(brightness, cv2.MORPH_GRADIENT, NEIGHBOR_KERNEL)
    is_candidate = (step < MAX_SHADING_STEP) & (tint_difference < MAX_TINT_DIFFERENCE)
    is_candidate &= brightness > np.median(brightness[is_bright]) + np.log(
        MIN_PAPER_BRIGHTNESS_RATIO
    )

    count, labels = cv2.connectedComponents(is_candidate.astype(np.uint8), connectivity=4)
    if count == 1:
        return is_bright
    labels = labels.astype(np.intp)
    areas = np.bincount(labels.ravel(), minlength=count)
    areas[0] = 0
    is_on_border = np.zeros(count, bool)
    is_on_border[np.concatenate([labels[0], labels[-1], labels[:, 0], labels[:, -1]])] = True
    is_paper_region = is_on_border & (areas > MIN_PAPER_REGION_SHARE * labels.size)
    is_paper_region[areas.argmax()] = True
    is_paper = is_paper_region[labels]
    surroundings = interpolate_masked(log_color, is_paper.astype(np.float32))
    deficit = cv2.transform(surroundings - log_color, np.full((1, 3), 1 / 3))
    mask: Image = is_paper | (is_candidate & (deficit < MAX_ENCLOSED_PAPER_DIFFERENCE))
    return mask


def divide_by_paper(photo: Image) -> Image:
    """Return `photo` with white paper."""
    height, width = photo.shape[:2]
    step = max(MIN_THUMBNAIL_STEP, round(max(height, width) / THUMBNAIL_SIZE_PX))
    # A whole number of steps takes OpenCV's fast path.
    padded = cv2.copyMakeBorder(photo, 0, -height % step, 0, -width % step, cv2.BORDER_REPLICATE)
    thumbnail = resize_image(padded, 1 / step)
    closed = cv2.blur(cv2.morphologyEx(thumbnail, cv2.MORPH_CLOSE, CLOSING_KERNEL), (3, 3))
    log_color = np.log(closed.astype(np.float32) + 8)
    paper = np.exp(interpolate_masked(log_color, find_paper(log_color).astype(np.float32))) - 8
    paper = cv2.resize(cv2.convertScaleAbs(np.maximum(paper, 1)), (width, height))
    return cv2.divide(photo, paper, scale=255)
