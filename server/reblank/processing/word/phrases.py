"""Measures the style of recognised characters: weight, colour, underline and script."""

from itertools import groupby

import cv2
import numpy as np

from reblank.processing.word.elements import BgrColor, Phrase
from reblank.processing.word.geometry import Box, enclose_boxes
from reblank.processing.word.layout import Script
from reblank.processing.word.ocr import Glyph
from reblank.processing.word.page import Component, Page

MIN_COLOR_SATURATION = 0.35
FULL_INK_DARKNESS = 225


def create_phrases(
    page: Page,
    glyphs: list[Glyph],
    components: list[Component],
    underlines: list[Box],
    size: float,
    baseline: float,
) -> list[Phrase]:
    boxes = [component.box for component in components]
    is_word = all(glyph.character.isascii() and glyph.character not in "=<>" for glyph in glyphs)
    own_underlines = [box for box in boxes if is_word and _is_short_underline(box, size, baseline)]
    own_underlines += [
        box for box in underlines if -0.1 * size < box.center_y - baseline < 0.55 * size
    ]
    scripts = _find_scripts(glyphs, boxes, size, baseline)

    def get_marks(glyph: Glyph) -> tuple[bool, Script | None]:
        is_underlined = any(box.left <= glyph.x <= box.right for box in own_underlines)
        return is_underlined, scripts.get(glyph)

    phrases = []
    for group in _split_at_brackets(glyphs):
        left, right = group[0].x - 0.4 * size, group[-1].x + 0.4 * size
        members = [item for item in components if left <= item.box.center_x <= right] or components
        stroke_width, color = _measure_ink(page, members)
        for (underline, script), marked_glyphs in groupby(group, get_marks):
            text = "".join(
                " " * (glyph.follows_space and glyph is not glyphs[0]) + glyph.character
                for glyph in marked_glyphs
            )
            phrases.append(Phrase(text, stroke_width, color, underline, script))
    return phrases


def _split_at_brackets(glyphs: list[Glyph]) -> list[list[Glyph]]:
    """Papers change style at brackets: a bold heading's marks, a question's coloured source."""
    groups: list[list[Glyph]] = []
    for glyph in glyphs:
        if not groups or glyph.character in "(（" or groups[-1][-1].character in ")）":
            groups.append([])
        groups[-1].append(glyph)
    return groups


def _is_short_underline(box: Box, size: float, baseline: float) -> bool:
    return box.top > baseline + 0.1 * size and box.width > max(0.3 * size, 3 * box.height)


def _find_scripts(
    glyphs: list[Glyph], boxes: list[Box], size: float, baseline: float
) -> dict[Glyph, Script]:
    """Find exponents and indices: small characters off the baseline, after a Latin character."""
    scripts: dict[Glyph, Script] = {}
    for box in sorted(boxes, key=lambda item: item.left):
        is_small = 0.28 < box.height / size < 0.58
        if not is_small or sum(box.get_x_overlap(other) > box.width / 2 for other in boxes) > 1:
            continue
        index = min(range(len(glyphs)), key=lambda item: abs(glyphs[item].x - box.center_x))
        glyph, base = glyphs[index], glyphs[index - 1]
        pair = base.character + glyph.character
        if index == 0 or not pair.isascii() or pair[0] in "(,." or glyph.follows_space:
            continue
        rise = (baseline - box.center_y) / size
        if rise > 0.52 and (glyph.character.isalnum() or scripts.get(base) == "superscript"):
            scripts[glyph] = "superscript"
        elif rise < 0.1 and (pair[1].isdigit() or pair[1].isupper()) and pair[0].isalnum():
            scripts[glyph] = "subscript"
    return scripts


def _measure_ink(page: Page, components: list[Component]) -> tuple[float, BgrColor | None]:
    """Return the mean stroke width, and the colour unless the ink is black or grey."""
    box = enclose_boxes(component.box for component in components)
    mask = np.zeros((box.height, box.width), bool)
    for component in components:
        mask[component.box.translate(-box.left, -box.top).slices] |= component.mask
    contours, _ = cv2.findContours(mask.astype(np.uint8), cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)
    stroke_length = max(1.0, sum(cv2.arcLength(contour, True) for contour in contours) / 2)
    stroke_width = float(page.contrast[box.slices][mask].sum()) / 255 / stroke_length

    # Blur lightens thin strokes but keeps the ratio between the channels.
    darkness = 255 - page.image[box.slices][mask].mean(axis=0)
    if np.ptp(darkness) <= MIN_COLOR_SATURATION * darkness.max():
        return stroke_width, None
    blue, green, red = (255 - darkness * FULL_INK_DARKNESS / darkness.max()).astype(int).tolist()
    return stroke_width, (blue, green, red)
