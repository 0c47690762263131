"""Turns the ink that is not text into figures, decorations and stray characters."""

from dataclasses import dataclass, field

import cv2
import numpy as np

from reblank.processing.word.elements import ITEM_NUMBER_PATTERN, Crop, Fragment, Phrase
from reblank.processing.word.fragments import read_bracket, read_components
from reblank.processing.word.geometry import Box, enclose_boxes, merge_boxes
from reblank.processing.word.ocr import OcrEngine
from reblank.processing.word.page import Page, apply_morphology, find_components

MARGIN_WIDTH_RATIO = 0.16
MAX_LABEL_LENGTH = 6
HEADER_HEIGHT_RATIO = 0.12
MAX_TINT_LUMINANCE = 228
MAX_DECORATION_AREA_RATIO = 0.3
MAX_STRAY_MARK_COUNT = 80


@dataclass
class Drawings:
    figures: list[Box] = field(default_factory=list)
    decorations: list[Box] = field(default_factory=list)
    marks: list[Box] = field(default_factory=list)
    dotted_lines: list[Box] = field(default_factory=list)


def extract_binding_margins(page: Page) -> list[Crop]:
    """Crop the strip beside the text that holds the seal line and the sideways name fields."""
    em, bounds = page.em, page.bounds
    long_lines = [box for box in page.line_boxes if box.width > max(4 * em, 3 * box.height)]
    if not long_lines:
        return []
    text_area = enclose_boxes(long_lines)
    margin_width = round(MARGIN_WIDTH_RATIO * bounds.width)
    margins = [
        Box(0, 0, min(margin_width, text_area.left), bounds.bottom),
        Box(max(bounds.right - margin_width, text_area.right), 0, bounds.right, bounds.bottom),
    ]
    crops = []
    for margin in margins:
        sideways_lines = [
            box
            for box in page.line_boxes
            if margin.contains_center(box) and box.height > max(1.5 * em, 1.5 * box.width)
        ]
        if not sideways_lines:
            continue
        dashes = apply_morphology(page.ink[margin.slices], cv2.MORPH_CLOSE, 1, 0.6 * em)
        rules = [item.box for item in find_components(dashes, margin) if item.box.height > 5 * em]
        if not rules:
            continue
        strip = enclose_boxes([*sideways_lines, *rules]).expand(0, bounds.height)
        ink = [item.box for item in page.find_ink(margin) if item.box.intersects(strip)]
        box = enclose_boxes(ink).expand(2, 2)
        crops.append(Crop(box, page.image[box.slices]))
        page.claim_box(box)
    return crops


def find_drawings(page: Page, fragments: list[Fragment]) -> Drawings:
    """Group the unclaimed ink by proximity and classify each group."""
    em, bounds = page.em, page.bounds
    drawings = Drawings()
    for group in find_components(apply_morphology(page.ink, cv2.MORPH_DILATE, 0.5 * em, 0.5 * em)):
        ink = page.ink[group.box.slices] & group.mask
        x, y, width, height = cv2.boundingRect(ink.astype(np.uint8))
        box = Box(x, y, x + width, y + height).translate(group.box.left, group.box.top)
        edge_distance = min(box.left, box.top, bounds.right - box.right, bounds.bottom - box.bottom)
        is_rule = min(box.width, box.height) < 0.7 * em
        if box.width < 3 * em and box.height < 1.5 * em:
            drawings.marks.append(box)
        elif edge_distance < 0.2 * em:
            # A banner or a tab holds text; the desk and the paper's shadow do not.
            if any(box.contains_center(line) for line in page.line_boxes):
                drawings.decorations.append(box)
        elif box.height < 0.3 * em and box.top > HEADER_HEIGHT_RATIO * bounds.height:
            drawings.dotted_lines.append(box)
        elif is_rule or _covers_sentence(box, fragments, em):
            drawings.decorations.append(box)
        else:
            drawings.figures.append(box)
    drawings.figures = merge_boxes(drawings.figures, em / 2, 0)
    max_area = MAX_DECORATION_AREA_RATIO * bounds.area
    drawings.decorations = [box for box in drawings.decorations if box.area < max_area]
    return drawings


def _is_inside(box: Box, container: Box) -> bool:
    return box.get_shared_area(container) == box.area


def _covers_sentence(box: Box, fragments: list[Fragment], em: float) -> bool:
    """Tell whether `box` is a frame around text, or a pen mark across it."""
    covered = [
        item for item in fragments if not _is_label(item) and box.get_shared_area(item.box) > em**2
    ]
    return sum(len(item.text) for item in covered) >= 2 * MAX_LABEL_LENGTH


def _is_label(fragment: Fragment) -> bool:
    return len(fragment.text.replace(" ", "")) <= MAX_LABEL_LENGTH


def extend_figure(page: Page, figure: Box, fragments: list[Fragment], marks: list[Box]) -> Box:
    """Extend `figure` over its pale parts, and the short labels and loose strokes around it."""
    em = page.em
    surroundings = figure.expand(3 * em, 3 * em)
    luminance = cv2.cvtColor(page.background[surroundings.slices], cv2.COLOR_BGR2GRAY)
    tints = [
        item.box
        for item in find_components(luminance < MAX_TINT_LUMINANCE, surroundings)
        if item.box.intersects(figure) and _is_inside(item.box.expand(1, 1), surroundings)
    ]
    sentences = [item.box for item in fragments if not _is_label(item)]
    labels = [
        item.box
        for item in fragments
        if _is_label(item)
        and (figure.contains_center(item.box) or not _is_numbering_or_bracket(item.text))
    ]
    for _ in range(2):
        neighborhood = figure.expand(0.9 * em, 0.75 * em)
        for box in [*tints, *labels, *marks]:
            extended = enclose_boxes([figure, box])
            covers_sentence = any(
                extended.intersects(item) and not figure.intersects(item) for item in sentences
            )
            if box.intersects(neighborhood) and not covers_sentence:
                figure = extended
    return figure.expand(3, 3)


def _is_numbering_or_bracket(text: str) -> bool:
    return text[0] in "(（)）" or ITEM_NUMBER_PATTERN.match(text) is not None


def read_marks(
    page: Page, engine: OcrEngine, marks: list[Box], row_boxes: list[Box]
) -> list[Fragment | Crop]:
    """Read the characters that the detector missed. An unreadable symbol becomes a crop."""
    em = page.em
    elements: list[Fragment | Crop] = []
    for mark in sorted(marks, key=lambda box: -box.area)[:MAX_STRAY_MARK_COUNT]:
        components = page.find_ink(mark)
        if not components:
            continue
        brackets = [bracket for item in components if (bracket := read_bracket(item, em))]
        is_beside_text = any(
            box.expand(1.2 * em, 0.1 * em).contains_center(mark) for box in row_boxes
        )
        is_character_sized = mark.height > 0.55 * em and mark.width > 0.2 * em
        is_dash = mark.width > 0.5 * em and any(
            box.expand(1.2 * em, -0.25 * em).contains_center(mark) for box in row_boxes
        )
        if len(brackets) == len(components):
            elements += brackets
        elif is_character_sized or is_dash:
            fragments = read_components(page, engine, components, underlines=[])
            elements += fragments or [Crop(mark, page.image[mark.slices])]
        elif is_beside_text:
            elements += _read_punctuation(page, mark, row_boxes)
    return elements


def _read_punctuation(page: Page, mark: Box, row_boxes: list[Box]) -> list[Fragment]:
    """Identify a full stop or a comma that follows an answer line by its shape."""
    em = page.em
    follows_text = any(
        0 <= mark.left - box.right < 0.6 * em and abs(mark.center_y - box.bottom) < 0.35 * em
        for box in row_boxes
    )
    if not follows_text or mark.width > 1.5 * mark.height:
        return []
    darkness = page.contrast[mark.slices]
    core = darkness > darkness.max() / 2
    if mark.height > 1.4 * mark.width:
        text = ","
    elif not core[mark.height // 2, mark.width // 2]:
        text = "。"
    else:
        # The enumeration comma is a diagonal stroke.
        is_diagonal = core.trace() > 1.3 * np.fliplr(core).trace() and core.mean() < 0.6
        text = "、" if is_diagonal else "."
    return [Fragment(mark, [Phrase(text)], em, mark.bottom)]
