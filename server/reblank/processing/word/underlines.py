"""Finds answer lines, which the recogniser does not report."""

import cv2
import numpy as np

from reblank.processing.word.elements import Blank
from reblank.processing.word.geometry import Box
from reblank.processing.word.page import Component, Page, apply_morphology, find_components

MIN_UNDERLINE_CONTRAST = 50


def extract_underlines(page: Page) -> list[Box]:
    em = page.em
    components = page.find_ink()
    strokes = page.faint_ink & ~apply_morphology(page.large_ink & page.ink, cv2.MORPH_DILATE, 7, 7)
    candidates = find_components(apply_morphology(strokes, cv2.MORPH_OPEN, em, 1))
    underlines = [item for item in candidates if _is_underline(page, item, components)]
    for underline in underlines:
        page.claim_component(underline)
    return [underline.box for underline in underlines]


def _is_underline(page: Page, candidate: Component, components: list[Component]) -> bool:
    box, em = candidate.box, page.em
    if box.width < 1.4 * em or candidate.mask.sum() / box.width > 0.25 * em:
        return False
    if page.contrast[box.slices].max(axis=0).mean() < MIN_UNDERLINE_CONTRAST:
        return False
    # The strokes of adjacent characters can join into a line, but they have ink attached.
    above = page.ink[Box(box.left, box.top - 2, box.right, box.top).slices].any(axis=0)
    below = page.ink[Box(box.left, box.bottom, box.right, box.bottom + 2).slices].any(axis=0)
    if above.mean() > 0.3 or below.mean() > 0.2:
        return False
    if _is_edge_of_fill(page, box) or any(_hangs_from(item.box, box, em) for item in components):
        return False
    # A dash, or a stroke of a large character, belongs to its text line.
    return not any(
        line.contains_center(box) and (box.width < 1.1 * line.height or _is_dash(page, box, line))
        for line in page.line_boxes
    )


def _is_edge_of_fill(page: Page, box: Box) -> bool:
    above, below = (
        page.background[box.translate(0, round(offset * page.em)).slices] for offset in (-0.5, 0.5)
    )
    return bool(above.size and below.size and abs(np.median(above) - np.median(below)) > 15)


def _hangs_from(box: Box, line: Box, em: float) -> bool:
    """Tell whether `line` is the top of the shape in `box`: a radical or a frame."""
    is_top = abs(box.top - line.top) < 0.2 * em and box.get_x_overlap(line) > 0.8 * line.width
    return is_top and box.bottom > line.bottom + 0.5 * em


def _is_dash(page: Page, box: Box, line: Box) -> bool:
    is_at_mid_height = abs(box.center_y - line.center_y) < 0.15 * line.height
    return is_at_mid_height and box.width < 2.5 * page.em


def find_blanks(underlines: list[Box], occupied_boxes: list[Box], em: float) -> list[Blank]:
    """Return the parts of each underline that have nothing written on them."""
    blanks = []
    for underline in underlines:
        space = Box(
            underline.left, round(underline.top - 0.85 * em), underline.right, underline.top
        )
        occupants = [
            box for box in occupied_boxes if box.shares_row(space) and box.get_x_overlap(space) > 0
        ]
        occupants.sort(key=lambda box: box.left)
        starts = [space.left, *(box.right for box in occupants)]
        ends = [*(box.left for box in occupants), space.right]
        blanks += [
            Blank(Box(start, space.top, end, space.bottom))
            for start, end in zip(starts, ends, strict=True)
            if end - start >= 0.8 * em
        ]
    return blanks
