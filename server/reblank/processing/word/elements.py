"""What the analysis finds on a page, in pixels."""

import re
from dataclasses import dataclass

from cv2.typing import MatLike

from reblank.processing.word.geometry import Box
from reblank.processing.word.layout import Script

OPTION_PATTERN = re.compile(r"[A-H]\s?[.．、:：)）]")
SECTION_NUMBER_PATTERN = re.compile(r"[一二三四五六七八九十]+\s?[、.．]|[IVXⅠ-Ⅻ]+\s?[.．、]")
ITEM_NUMBER_PATTERN = re.compile(
    "|".join(
        [
            OPTION_PATTERN.pattern,
            SECTION_NUMBER_PATTERN.pattern,
            r"\d{1,2}\s?(?:[.．](?!\d)|、|[.．]\d{4})",
            r"\d{1,2}[a-z]?\s+[A-Z]",
            r"[(（]\s*(?:\d{1,2}|[a-hA-H]|[ivx]+)\s*[)）]",
            r"[(（]\s*[)）]\s*\d",
            r"[A-Z]\s?[-–]\s?\d",
            r"[①-⑳•●■◆【]",
        ]
    )
)

BgrColor = tuple[int, int, int]


@dataclass(frozen=True)
class Phrase:
    """Consecutive characters in one style."""

    text: str
    stroke_width: float = 0
    color: BgrColor | None = None
    underline: bool = False
    script: Script | None = None


@dataclass(frozen=True, eq=False)
class Fragment:
    """Text on one line without a wide gap. `size` is the font size that its height implies."""

    box: Box
    phrases: list[Phrase]
    size: float
    baseline: float

    @property
    def text(self) -> str:
        return "".join(phrase.text for phrase in self.phrases)


@dataclass(frozen=True, eq=False)
class Blank:
    """The space above an answer line."""

    box: Box


@dataclass(frozen=True, eq=False)
class Crop:
    box: Box
    image: MatLike
    is_formula: bool = False


InlineElement = Fragment | Blank | Crop


@dataclass(frozen=True)
class GridCell:
    box: Box
    rows: range
    columns: range
    fill: str | None
    content: list[InlineElement]


@dataclass(frozen=True, eq=False)
class Grid:
    """A ruled table. `xs` and `ys` are the positions of its lines."""

    box: Box
    xs: list[int]
    ys: list[int]
    cells: list[GridCell]


Element = InlineElement | Grid


@dataclass(frozen=True)
class PageContent:
    bounds: Box
    em: float
    elements: list[Element]
    decorations: list[Crop]
