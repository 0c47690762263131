"""Turns a photographed sheet into the network's input and targets."""

from dataclasses import dataclass, replace
from random import Random
from typing import Any

import cv2
import numpy as np

from reblank.processing.erase.paper import divide_by_paper
from reblank.processing.erase.preprocessing import (
    enhance_contrast,
    get_darkest_channel,
    measure_stroke_darkness,
)
from training.synthesis.camera import Conditions, Photograph, photograph_sheet
from training.synthesis.geometry import Array
from training.synthesis.layout import create_sheet

MIN_INK_DARKNESS = 0.12
MIN_HALO_DARKNESS = 0.015
MIN_SPECK_DARKNESS = 0.12
# Losing print is worse than leaving a mark, because nobody notices it.
PRINT_WEIGHT = 1.5
COVERED_PRINT_WEIGHT = 1.5
CONTACT_WEIGHT = 0.6
FILL_WEIGHT = 0.15
# A darker area, such as a silhouette, resembles a blot and so keeps its whole weight.
FILL_DARKNESS_RANGE = (0.45, 0.75)
TINT_KERNEL_SIZE = (15, 15)
TINT_TOLERANCE = 0.02


@dataclass(frozen=True)
class Tile:
    """Images of one size, with 255 standing for 1."""

    page: Array
    is_ink: Array
    print_share: Array
    ink_weight: Array
    share_weight: Array
    conditions: Conditions


def measure_visibility(darkness: Array) -> Array:
    return ((darkness - 0.03) / 0.26).clip(0.01, 1)


def remove_paper_tint(photograph: Photograph, divided_photo: Array) -> Photograph:
    """Lighten the layers where `divide_by_paper` took a wide, pale fill for the paper."""
    actual = cv2.blur(divided_photo, TINT_KERNEL_SIZE) * np.float32(1 / 255)
    expected = cv2.blur(photograph.answered_layer, TINT_KERNEL_SIZE)
    gain = (actual / expected.clip(0.05) - TINT_TOLERANCE).clip(1)
    return replace(
        photograph,
        print_layer=(photograph.print_layer * gain).clip(max=1),
        answered_layer=(photograph.answered_layer * gain).clip(max=1),
    )


def label_photograph(photograph: Photograph, conditions: Conditions) -> Tile:
    divided_photo = divide_by_paper(photograph.photo)
    photograph = remove_paper_tint(photograph, divided_photo)
    page = enhance_contrast(divided_photo)
    ink_darkness = 1 - get_darkest_channel(photograph.ink_layer)
    print_darkness = 1 - get_darkest_channel(photograph.print_layer)
    # The blurred edge of a stroke belongs to it, unless print dominates there.
    is_ink: Array = ink_darkness > np.clip(
        print_darkness * 0.4, MIN_HALO_DARKNESS, MIN_INK_DARKNESS
    )
    print_share = ((1 - photograph.print_layer) / (1.01 - photograph.answered_layer)).clip(0, 1)

    # Dark pixels count most, and sparse ones more than dense ones, so that a lone digit matters.
    darkness = 1 - get_darkest_channel(page) * np.float32(1 / 255)
    is_near_print = cv2.dilate(print_darkness, np.ones((7, 7), np.uint8)) > MIN_HALO_DARKNESS
    is_ink |= ~is_near_print & (darkness > MIN_SPECK_DARKNESS)
    visibility = measure_visibility(darkness * (is_ink | (print_darkness > MIN_HALO_DARKNESS)))
    # The flat parts of a fill or picture would otherwise outweigh the handwriting on them.
    stroke_visibility = measure_visibility(measure_stroke_darkness(page) * np.float32(1 / 255))
    fill_weight = np.interp(darkness, FILL_DARKNESS_RANGE, (FILL_WEIGHT, 1)).astype(np.float32)
    print_visibility = stroke_visibility.clip(visibility * fill_weight, visibility)
    visibility = np.where(is_ink, visibility, print_visibility)
    sparseness = 0.25 / (cv2.blur(visibility, (25, 25)) + 0.25)
    # Ink that dark print hides does no harm when it is missed.
    ink_visibility = measure_visibility(darkness * (1 - get_darkest_channel(print_share)))
    ink_weight = np.where(is_ink, ink_visibility / PRINT_WEIGHT, visibility) * sparseness
    # The edges between ink and print would otherwise outweigh the characters that stand alone.
    is_near_ink = cv2.dilate(is_ink.view(np.uint8), np.ones((3, 3), np.uint8)) > 0
    print_strokes = measure_stroke_darkness(photograph.print_layer)
    ink_weight[is_near_ink & (print_strokes > MIN_INK_DARKNESS / 2)] *= CONTACT_WEIGHT
    covered_print_weight = (1 + COVERED_PRINT_WEIGHT * print_darkness) / (1 + COVERED_PRINT_WEIGHT)
    share_weight = is_ink * visibility * sparseness * covered_print_weight
    layers = (is_ink, print_share, ink_weight, share_weight)
    is_ink, print_share, ink_weight, share_weight = (
        np.array(layer * np.float32(255) + 0.5, np.uint8) for layer in layers
    )
    return Tile(page, is_ink, print_share, ink_weight, share_weight, conditions)


def create_tile(seed: int | str, block_kind: str | None = None, **conditions: Any) -> Tile:
    """Return a random tile; `block_kind` and the fields of `Conditions` can be fixed."""
    rng = Random(seed)
    sheet = create_sheet(rng, block_kind)
    chosen = replace(Conditions.choose(rng), **conditions)
    return label_photograph(photograph_sheet(rng, sheet, chosen), chosen)
