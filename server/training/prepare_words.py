"""Cuts real handwritten words out of photographed notes."""

import json
from pathlib import Path
from typing import Any

import cv2
import numpy as np

from training.paths import SOURCE_DIRECTORY
from training.synthesis.assets import WORD_HEIGHT_PX, Word
from training.synthesis.geometry import Array

MIN_PHOTO_WORD_HEIGHT_PX = 36
MIN_WORD_COUNT = 15
MAX_RULED_WORD_SHARE = 0.15
PAPER_NOISE = 0.1
MIN_INK_DARKNESS = 0.3
PAPER_KERNEL = np.ones((21, 21), np.uint8)


def get_corners(region: dict[str, Any]) -> Array:
    polygon = region["polygon"]
    return np.array([(polygon[f"x{index}"], polygon[f"y{index}"]) for index in range(4)], np.int32)


def cut_darkness(photo: Array, corners: Array, scale: float) -> Array:
    """Return the darkness inside `corners`, relative to the paper and resized by `scale`."""
    x, y, width, height = cv2.boundingRect(corners.clip(0))
    crop = cv2.resize(
        photo[y : y + height, x : x + width], None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA
    )
    paper = cv2.blur(cv2.morphologyEx(crop, cv2.MORPH_CLOSE, PAPER_KERNEL), PAPER_KERNEL.shape)
    mask = np.zeros_like(crop)
    cv2.fillPoly(mask, [np.array((corners - (x, y)) * scale, np.int32)], 1)
    return np.asarray((1 - crop / np.maximum(paper, 1).astype(np.float32)) * mask)


def is_ruled(coverage: Array) -> bool:
    """Return whether a printed line runs through the whole word."""
    is_marked = cv2.dilate(coverage, np.ones((5, 1), np.uint8)) > 30
    return bool(is_marked.mean(axis=1).max() > 0.9)


def extract_words(path: Path) -> list[Word]:
    """Return the words of one photo, or none when it is ruled, faint or too small."""
    regions = json.loads(path.with_suffix(".json").read_text("utf-8"))
    regions = [region for region in regions if region["type"] == "H" and region["text"] != "%NA%"]
    if len(regions) < MIN_WORD_COUNT:
        return []
    height = float(np.median([np.ptp(get_corners(region)[:, 1]) for region in regions]))
    if height < MIN_PHOTO_WORD_HEIGHT_PX:
        return []
    photo = np.asarray(cv2.imread(str(path), cv2.IMREAD_GRAYSCALE))
    regions = [
        region for region in regions if height / 3 < np.ptp(get_corners(region)[:, 1]) < height * 2
    ]
    crops = [
        cut_darkness(photo, get_corners(region), WORD_HEIGHT_PX / height) for region in regions
    ]
    ink_darkness = np.median([np.percentile(crop, 98) for crop in crops])
    if ink_darkness < MIN_INK_DARKNESS:
        return []
    coverages = [((crop - PAPER_NOISE) / (ink_darkness - PAPER_NOISE)).clip(0, 1) for crop in crops]
    words = [
        Word(region["text"], np.array(coverage * 255, np.uint8))
        for region, coverage in zip(regions, coverages, strict=True)
    ]
    clean_words = [word for word in words if not is_ruled(word.coverage)]
    return clean_words if len(clean_words) > len(words) * (1 - MAX_RULED_WORD_SHARE) else []


def build_word_sets() -> list[list[Word]]:
    """Return the words of each usable photo, which one person wrote with one pen."""
    paths = sorted((SOURCE_DIRECTORY / "handwritten_notes").glob("*.jpg"))
    return [words for words in map(extract_words, paths) if words]
