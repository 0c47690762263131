"""Converts a page's measurements from pixels to points, font sizes and weights."""

import base64
import math
from dataclasses import dataclass
from statistics import median

import cv2

from reblank.processing.word.elements import (
    SECTION_NUMBER_PATTERN,
    BgrColor,
    Crop,
    Fragment,
    Grid,
    PageContent,
    Phrase,
)
from reblank.processing.word.geometry import compute_weighted_median
from reblank.processing.word.layout import Picture
from reblank.processing.word.metrics import contains_chinese, is_mostly_chinese, measure_text
from reblank.processing.word.page import format_color
from reblank.processing.word.rows import Row

A4 = (595.3, 841.9)
A3 = (841.9, 1190.6)
MIN_A4_LANDSCAPE_FONT_SIZE = 10
# Height left free below the content, for the differences between word processors.
PAGE_SLACK = 14
MIN_FONT_SIZE = 4
MAX_FONT_SIZE = 96
BOLD_STROKE_RATIO = 1.33
HEADING_BOLD_STROKE_RATIO = 1.12
MAX_COLOR_DISTANCE = 90
JPEG_QUALITY = 80


@dataclass(frozen=True)
class BodyFont:
    """The page's usual text in one script, in pixels."""

    measured_size: float
    stroke_width: float


class Typography:
    def __init__(self, content: PageContent, picture_scale: float) -> None:
        fragments = _collect_fragments(content)
        self._picture_scale = picture_scale
        self._palette: list[BgrColor] = []
        self._body_fonts = {
            is_chinese: _measure_body_font(fragments, is_chinese) for is_chinese in (False, True)
        }
        self.em = _measure_body_size(fragments)
        width, height = content.bounds.width, content.bounds.height
        if width <= height:
            self.page_width, self.page_height = A4
        else:
            fits_a4 = self.em * A4[1] / width >= MIN_A4_LANDSCAPE_FONT_SIZE
            self.page_height, self.page_width = A4 if fits_a4 else A3
        self.scale = min(self.page_width / width, (self.page_height - PAGE_SLACK) / height)
        self.body_font_size = round_font_size(self.em * self.scale)

    def to_points(self, pixels: float) -> float:
        return round(pixels * self.scale, 1)

    def get_font_size(self, row: Row) -> float:
        """Return the body size unless the row is clearly larger or smaller."""
        ratio = self.measure_size_ratio(row)
        is_short = len(row.text) < 6 or len(row.fragments) > 2
        tolerance = 0.25 if is_short else 0.13
        # Brackets, radicals and exponents make a formula taller than its font.
        is_body = 1 - 1.3 * tolerance < ratio < 1 + tolerance or "=" in row.text
        return self.body_font_size if is_body else round_font_size(self.body_font_size * ratio)

    def measure_size_ratio(self, row: Row) -> float:
        """Return the row's size relative to the body, as far as its height and width agree."""
        if row.size is None:
            return 1
        by_height = row.size / self._body_fonts[is_mostly_chinese(row.text)].measured_size
        text_width = sum(
            measure_text(item.text, contains_chinese(item.text)) for item in row.fragments
        )
        by_width = sum(item.box.width for item in row.fragments) / text_width / self.em
        return median([by_height, 1.05 * by_width, 1])

    def is_bold(self, phrase: Phrase, row: Row, font_size: float) -> bool:
        if sum(character.isalnum() for character in phrase.text) < 2:
            return False
        size_ratio = max(1.0, font_size / self.body_font_size)
        is_heading = size_ratio > 1 or SECTION_NUMBER_PATTERN.match(row.text)
        stroke_ratio = HEADING_BOLD_STROKE_RATIO if is_heading else BOLD_STROKE_RATIO
        body_font = self._body_fonts[is_mostly_chinese(phrase.text)]
        return phrase.stroke_width > stroke_ratio * body_font.stroke_width * size_ratio

    def get_color(self, phrase: Phrase) -> str | None:
        """Return the phrase's colour, or a similar one that the page already uses."""
        if phrase.color is None:
            return None
        for color in self._palette:
            if math.dist(color, phrase.color) < MAX_COLOR_DISTANCE:
                return format_color(color)
        self._palette.append(phrase.color)
        return format_color(phrase.color)

    def create_picture(self, crop: Crop) -> Picture:
        height, width = crop.image.shape[:2]
        size = [max(1, round(side * self._picture_scale)) for side in (width, height)]
        image = cv2.resize(crop.image, size, interpolation=cv2.INTER_AREA)
        _, content = cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, JPEG_QUALITY])
        return Picture(
            jpeg_base64=base64.b64encode(content.tobytes()).decode(),
            width=self.to_points(width),
            height=self.to_points(height),
        )


def round_font_size(size: float) -> float:
    """Word stores font sizes in half points."""
    return min(MAX_FONT_SIZE, max(MIN_FONT_SIZE, round(size * 2 - 0.2) / 2))


def _collect_fragments(content: PageContent) -> list[Fragment]:
    cells = [cell for item in content.elements if isinstance(item, Grid) for cell in item.cells]
    elements = [*content.elements, *(element for cell in cells for element in cell.content)]
    return [element for element in elements if isinstance(element, Fragment)]


def _measure_body_font(fragments: list[Fragment], is_chinese: bool) -> BodyFont:
    """Measure the text in one script, or all text when that script is a small part of it."""
    matching = [item for item in fragments if is_mostly_chinese(item.text) == is_chinese]
    is_common = sum(item.box.width for item in matching) > 0.15 * sum(
        item.box.width for item in fragments
    )
    sample = matching if is_common else fragments
    phrases = [phrase for fragment in sample for phrase in fragment.phrases]
    return BodyFont(
        compute_weighted_median(
            [item.size for item in sample], [len(item.text) for item in sample]
        ),
        compute_weighted_median(
            [item.stroke_width for item in phrases], [len(item.text) for item in phrases]
        ),
    )


def _measure_body_size(fragments: list[Fragment]) -> float:
    """Return the size at which the document's fonts take the same width as the printed text."""
    weights = [len(item.text) for item in fragments]
    size_by_height = compute_weighted_median([item.size for item in fragments], weights)
    size_by_width = compute_weighted_median(
        [
            item.box.width / measure_text(item.text, contains_chinese(item.text))
            for item in fragments
        ],
        weights,
    )
    return min(size_by_width, 1.12 * size_by_height)
