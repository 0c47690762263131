"""Predicts how Word sets text in Times New Roman and SimSun, so that a page stays one page."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from reblank.processing.word.layout import Paragraph, PictureRun

SPACER_HEIGHT = 1.0
CELL_PADDING = 2.0
TABLE_BORDER_WIDTH = 0.5
# The share of an exact line height that lies above the baseline.
BASELINE_RATIO = 0.8
# The depth of a line below its baseline, in ems.
LINE_DESCENT = 0.3
# Word puts this many ems between a Chinese character and a Latin letter or digit.
SCRIPT_BOUNDARY_WIDTH = 0.25
BOLD_WIDTH_RATIO = 1.07
NO_BREAK_SPACE = "\u00a0"

CHINESE_CHARACTERS = "\u3000-\u303f\u3400-\u9fff\uff00-\uffef"
CHINESE_PATTERN = re.compile(f"[{CHINESE_CHARACTERS}]")
SCRIPT_BOUNDARY_PATTERN = re.compile(
    r"[\u3400-\u9fff](?=[A-Za-z0-9])|[A-Za-z0-9](?=[\u3400-\u9fff])"
)
OPENING_PUNCTUATION = "(（[【《“‘"
CLOSING_PUNCTUATION = ")）]】》”’，。、；：？！,.;:?!"
# A line can break after each match: a Chinese character or a word, with its punctuation.
UNBREAKABLE_PATTERN = re.compile(
    f"[{re.escape(OPENING_PUNCTUATION)}]*"
    f"(?:[{CHINESE_CHARACTERS}]|[^ \t{CHINESE_CHARACTERS}]+)"
    f"[{re.escape(CLOSING_PUNCTUATION)}]* *|[ \t]"
)
LATIN_WIDTHS = {
    character: width
    for width, characters in {
        0.2: "'|",
        0.25: " ,." + NO_BREAK_SPACE,
        0.28: "/:;\\ijlt",
        0.333: "!()-I[]`fr²³‘’",
        0.39: "Js",
        0.444: '"?acez“”',
        0.56: "+<=>FPS~×÷",
        0.61: "ELTZ",
        0.67: "BCR",
        0.722: "ADGHKNOQUVXYw",
        0.78: "&m",
        0.92: "%M@W",
    }.items()
    for character in characters
}


@dataclass(frozen=True)
class ParagraphSize:
    line_count: int
    height: float


def contains_chinese(text: str) -> bool:
    return CHINESE_PATTERN.search(text) is not None


def is_mostly_chinese(text: str) -> bool:
    return sum(contains_chinese(item) and item.isalpha() for item in text) >= 0.3 * len(text)


def measure_text(text: str, is_chinese: bool, is_bold: bool = False) -> float:
    """Return the width of `text` in ems. `is_chinese` sets shared characters at full width."""
    width = SCRIPT_BOUNDARY_WIDTH * len(SCRIPT_BOUNDARY_PATTERN.findall(text))
    for character in text:
        is_latin = character.isascii() or character == NO_BREAK_SPACE
        if is_latin or not (is_chinese or character >= "\u2190"):
            width += LATIN_WIDTHS.get(character, 0.5) * (BOLD_WIDTH_RATIO if is_bold else 1)
        else:
            width += 1
    return width


def measure_paragraph(paragraph: Paragraph, column_width: float) -> ParagraphSize | None:
    """Simulate line breaking. Return None when text runs past the tab stop that follows it."""
    right_edge = column_width - paragraph.right_indent
    x = paragraph.left_indent + paragraph.first_line_indent
    line_heights = [paragraph.line_height]
    tab_stops = iter(paragraph.tab_stops)
    for text, width, height in _split_unbreakable(paragraph):
        if text == "\t":
            tab_stop = next(tab_stops)
            if x >= tab_stop.position:
                return None
            x = tab_stop.position if tab_stop.alignment == "left" else x
            continue
        trailing_space_width = 0.25 * paragraph.font_size * (len(text) - len(text.rstrip(" ")))
        if x + width - trailing_space_width > right_edge:
            x = paragraph.left_indent
            line_heights.append(paragraph.line_height)
        x += width
        line_heights[-1] = max(line_heights[-1], height)
    return ParagraphSize(len(line_heights), sum(line_heights))


def _split_unbreakable(paragraph: Paragraph) -> Iterator[tuple[str, float, float]]:
    """Yield the text, width and required line height of each part that stays on one line."""
    for run in paragraph.runs:
        if isinstance(run, PictureRun):
            yield "", run.picture.width, run.picture.height + LINE_DESCENT * paragraph.font_size
            continue
        is_chinese = contains_chinese(run.text)
        for match in UNBREAKABLE_PATTERN.finditer(run.text):
            text = match[0]
            width = measure_text(text, is_chinese, run.bold)
            if SCRIPT_BOUNDARY_PATTERN.match(run.text, match.end() - 1):
                width += SCRIPT_BOUNDARY_WIDTH
            yield text, width * paragraph.font_size + len(text) * paragraph.character_spacing, 0
