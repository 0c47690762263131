"""Finds stacked formulas, which a line of text cannot hold: fractions, systems and integrals."""

import re

import numpy as np

from reblank.processing.word.elements import ITEM_NUMBER_PATTERN, Crop, Fragment
from reblank.processing.word.geometry import Box, enclose_boxes, merge_boxes
from reblank.processing.word.page import Component, Page

# What the recogniser reads for a lone minus, equals or plus sign.
SIGN_LOOKALIKES = ("一", "二", "十")
PROSE_PATTERN = re.compile(r"[\u3400-\u9fff]|[A-Za-z]{3}|[(（]$")


def extract_formulas(page: Page) -> list[Crop]:
    em = page.em
    boxes = [box for component in page.find_ink() for box in _detach_bar(component, em)]
    # A figure has strokes that resemble fraction bars. A sparse pen mark may cover real ones.
    drawings = [
        box
        for box in boxes
        if min(box.width, box.height) > 2 * em
        and not any(line.width > 6 * em and line.intersects(box) for line in page.line_boxes)
    ]
    drawings += [box for box in page.line_boxes if box.height > max(3 * em, 2 * box.width)]
    symbols = [
        box
        for box in boxes
        if not any(drawing.expand(em / 2, em / 2).contains_center(box) for drawing in drawings)
    ]
    stacks = [
        stack
        for box in symbols
        if (stack := _find_fraction(box, symbols, em) or _find_large_operator(page, box, symbols))
    ]
    crops = []
    for stack in merge_boxes(stacks, 1.6 * em, -0.5 * em):
        box = enclose_boxes(item for item in symbols if stack.contains_center(item)).expand(2, 2)
        crops.append(Crop(box, page.image[box.slices], is_formula=True))
        page.claim_box(box)
    return crops


def _detach_bar(component: Component, em: float) -> list[Box]:
    """Split a digit from the fraction bar that it touches, as it does in a blurred photo."""
    box = component.box
    if box.width < 0.55 * em or not 0.5 * em < box.height < 1.1 * em:
        return [box]
    bar_height = round(0.17 * em)
    top_bar = Box(box.left, box.top, box.right, box.top + bar_height)
    bottom_bar = Box(box.left, box.bottom - bar_height, box.right, box.bottom)
    for bar, mask in ((top_bar, component.mask), (bottom_bar, component.mask[::-1])):
        is_solid = mask[:bar_height].any(axis=0).all()
        term_columns = np.flatnonzero(mask[bar_height:].any(axis=0))
        left, right = box.left + int(term_columns[0]), box.left + int(term_columns[-1]) + 1
        if is_solid and min(left - box.left, box.right - right) > 0.04 * em:
            top, bottom = (bar.bottom, box.bottom) if bar is top_bar else (box.top, bar.top)
            return [bar, Box(left, top, right, bottom)]
    return [box]


def extend_formulas(
    page: Page, formulas: list[Crop], fragments: list[Fragment], marks: list[Box]
) -> list[Crop]:
    """Add the operands and signs beside each stack, so that a formula is one picture."""
    prose = [item.box for item in fragments if _is_prose(item.text)]
    operands = [item.box for item in fragments if item.box not in prose]
    signs = [box for box in marks if box.height < 0.9 * page.em]
    boxes = []
    for formula in formulas:
        box = formula.box
        axis = Box(0, round(box.center_y), page.bounds.right, round(box.center_y))
        pending = [
            item for item in operands + signs if axis.expand(0, 0.6 * page.em).contains_center(item)
        ]
        while adjacent := [item for item in pending if item.get_x_overlap(box) > -0.8 * page.em]:
            pending = [item for item in pending if item not in adjacent]
            extended = enclose_boxes([box, *(item.expand(2, 2) for item in adjacent)])
            if any(extended.contains_center(item) for item in prose):
                break
            box = extended
        boxes.append(box)
    merged = merge_boxes(boxes, 0.6 * page.em, -0.5 * page.em)
    return [Crop(box, page.image[box.slices], is_formula=True) for box in merged]


def _is_prose(text: str) -> bool:
    if text in SIGN_LOOKALIKES:
        return False
    return bool(PROSE_PATTERN.search(text) or ITEM_NUMBER_PATTERN.match(text))


def _find_fraction(bar: Box, symbols: list[Box], em: float) -> Box | None:
    if not (bar.height < 0.28 * em and max(0.3 * em, 3 * bar.height) < bar.width < 15 * em):
        return None
    neighborhood = bar.expand(0.45 * em, 1.3 * em)
    neighbors = [
        box
        for box in symbols
        if box.intersects(neighborhood)
        and max(box.width, box.height) > 0.2 * em
        and not box.top <= bar.center_y < box.bottom
    ]
    terms = []
    for side in (-1, 1):
        side_boxes = [
            box for box in neighbors if 0 < side * (box.center_y - bar.center_y) < 1.2 * em
        ]
        term_boxes = [box for box in side_boxes if bar.left <= box.center_x <= bar.right]
        if not term_boxes:
            return None
        term = enclose_boxes(term_boxes)
        # The text lines around a dash or a stroke continue past its ends; a term does not.
        continues = any(
            box not in term_boxes
            and abs(box.center_y - bar.center_y) > 0.55 * em
            and box.height > 0.35 * em
            for box in side_boxes
        )
        is_centered = abs(term.center_x - bar.center_x) < 0.25 * em
        is_close = -term.get_y_overlap(bar) < 0.6 * em
        fits_bar = term.width < bar.width + 0.15 * em and term.height > 0.3 * em
        if continues or not (is_centered and is_close and fits_bar):
            return None
        terms.append(term)
    fraction = enclose_boxes([bar, *terms])
    fills_bar = max(term.width for term in terms) > bar.width - 1.6 * em
    is_stacked = fraction.height > 1.2 * em and not _is_large_text(fraction, symbols)
    return fraction if fills_bar and is_stacked else None


def _find_large_operator(page: Page, box: Box, symbols: list[Box]) -> Box | None:
    """Return a tall bracket, brace, integral or sum, with its limits or the lines that it spans."""
    em = page.em
    if not (
        1.45 * em < box.height < 7 * em and 0.2 * em < box.width < 0.9 * min(box.height, 2 * em)
    ):
        return None
    is_near_text = any(line.intersects(box.expand(em, 0)) for line in page.line_boxes)
    if not is_near_text or page.ink[box.slices].mean() > 0.45 or _is_large_text(box, symbols):
        return None
    small_boxes = [item for item in symbols if item.height < 0.6 * em]
    limits = [item for item in small_boxes if item.intersects(box.expand(0.3 * em, 0.35 * em))]
    stack = enclose_boxes([box, *limits])
    band = Box(box.right, box.top, page.bounds.right, box.bottom).expand(0, 0.1 * em)
    off_axis = [
        item
        for item in symbols
        if band.contains_center(item) and abs(item.center_y - box.center_y) > 0.45 * em
    ]
    for item in sorted(off_axis, key=lambda item: item.left):
        if item.left - stack.right > 1.3 * em:
            break
        stack = enclose_boxes([stack, item])
    return stack


def _is_large_text(box: Box, symbols: list[Box]) -> bool:
    """Tell whether `box` is part of a title, whose other characters are as tall."""
    row = box.expand(3 * box.height, 0)
    characters = [
        item
        for item in symbols
        if row.contains_center(item)
        and item.height > 0.65 * box.height
        and item.width > 0.45 * item.height
    ]
    return len(characters) >= 2
