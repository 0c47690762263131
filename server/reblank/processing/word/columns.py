"""Determines the reading order: header, bands of columns, footer."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from reblank.processing.word.elements import (
    ITEM_NUMBER_PATTERN,
    OPTION_PATTERN,
    Blank,
    Crop,
    Element,
    Fragment,
    Grid,
    PageContent,
)
from reblank.processing.word.geometry import enclose_boxes
from reblank.processing.word.layout import MAX_COLUMNS
from reblank.processing.word.rows import Row, group_rows

HEADER_ZONE_RATIO = 0.085
FOOTER_ZONE_RATIO = 0.9
MIN_GUTTER_IN_EMS = 0.6
MIN_SENTENCE_COUNT = 4
# The recogniser reads the dashes around a page number as 一 at times.
PAGE_NUMBER_PATTERN = re.compile(r"^(?:[\W一]*\d{1,3}[\W一]*){1,2}$|第\s*\d+\s*页|^Page \d+")

Band = list[list[Element]]


@dataclass(frozen=True)
class PageRegions:
    header: list[Element]
    bands: list[Band]
    footer: list[Element]


@dataclass(frozen=True)
class Split:
    left: list[Element]
    right: list[Element]


def find_regions(content: PageContent) -> PageRegions:
    header = _find_header(content)
    footer = _find_footer(content)
    body = [element for element in content.elements if element not in [*header, *footer]]
    # Lines in a footer are ornaments, not answer lines.
    footer = [element for element in footer if not isinstance(element, Blank)]
    if not body:
        return PageRegions([], _split_bands(content.elements, content.em), [])
    return PageRegions(header, _split_bands(body, content.em), footer)


def _find_header(content: PageContent) -> list[Element]:
    """Return the elements at the top edge, unless they are a title or run on into the body."""
    limit = HEADER_ZONE_RATIO * content.bounds.height
    header = [item for item in content.elements if item.box.bottom < limit]
    rows = group_rows(header)
    body_tops = [item.box.top for item in content.elements if item not in header]
    if not rows or not body_tops or any(isinstance(item, Grid) for item in header):
        return []
    box = enclose_boxes(item.box for item in header)
    is_separate = min(body_tops) - box.bottom > content.em
    is_centered = abs(box.center_x - content.bounds.center_x) < 0.06 * content.bounds.width
    is_title = is_centered and box.width < 0.7 * content.bounds.width
    is_large = any((row.size or 0) > 1.4 * content.em for row in rows)
    is_numbered = any(ITEM_NUMBER_PATTERN.match(row.text) for row in rows)
    is_single_line = len([row for row in rows if row.fragments]) <= 1
    is_header = is_separate and is_single_line and not (is_title or is_large or is_numbered)
    return header if is_header else []


def _find_footer(content: PageContent) -> list[Element]:
    """Return the rows at the bottom edge, from the page number or a wide gap downwards."""
    limit = FOOTER_ZONE_RATIO * content.bounds.height
    for row in group_rows([item for item in content.elements if item.box.top > limit]):
        above = [item for item in content.elements if item.box.center_y < row.box.top]
        gap = row.box.top - max((item.box.bottom for item in above), default=0)
        is_detached = gap > 1.5 * content.em and not ITEM_NUMBER_PATTERN.match(row.text)
        if PAGE_NUMBER_PATTERN.search(row.text) or (is_detached and row.fragments):
            return [
                item
                for item in content.elements
                if item not in above and not isinstance(item, Grid)
            ]
    return []


def _split_bands(elements: list[Element], em: float) -> list[Band]:
    if not elements:
        return []
    split = _find_best_split(elements, em)
    if split is None:
        return [[elements]]
    members = {*split.left, *split.right}
    middle = enclose_boxes(element.box for element in members).center_y
    others = [element for element in elements if element not in members]
    columns = [*_split_columns(split.left, em), *_split_columns(split.right, em)]
    return [
        *_split_bands([item for item in others if item.box.center_y < middle], em),
        columns if len(columns) <= MAX_COLUMNS else [split.left, split.right],
        *_split_bands([item for item in others if item.box.center_y >= middle], em),
    ]


def _split_columns(elements: list[Element], em: float) -> Band:
    """Split further only at a gutter that runs the full height: Word cannot nest columns."""
    split = _find_best_split(elements, em)
    if split is None or len(split.left) + len(split.right) < len(elements):
        return [elements]
    return [*_split_columns(split.left, em), *_split_columns(split.right, em)]


def _find_best_split(elements: list[Element], em: float) -> Split | None:
    """Return the split into columns that covers the most elements, then has the widest gutter."""

    def rank_split(split: Split) -> tuple[int, int]:
        gutter = min(item.box.left for item in split.right) - max(
            item.box.right for item in split.left
        )
        return len(split.left) + len(split.right), gutter

    splits = sorted(_find_gutters(elements, em), key=rank_split, reverse=True)
    return next((split for split in splits if _are_columns(split, em)), None)


def _find_gutters(elements: list[Element], em: float) -> Iterator[Split]:
    """Yield the two sides of each vertical strip, between the elements that cross it."""
    bounds = enclose_boxes(element.box for element in elements)
    left_edges = {round(element.box.left / (em / 4)) * em / 4 for element in elements}
    for left_edge in sorted(left_edges):
        right = left_edge - em / 8
        left = right - MIN_GUTTER_IN_EMS * em
        if not bounds.left + 5 * em < left < bounds.right - 5 * em:
            continue
        crossing = [
            item.box for item in elements if item.box.left < right and item.box.right > left
        ]
        sides_by_interval: dict[int, Split] = {}
        for element in elements:
            if any(box.shares_row(element.box) for box in crossing):
                continue
            interval = sum(box.center_y < element.box.center_y for box in crossing)
            split = sides_by_interval.setdefault(interval, Split([], []))
            (split.left if element.box.right <= left else split.right).append(element)
        yield from (split for split in sides_by_interval.values() if split.left and split.right)


def _are_columns(split: Split, em: float) -> bool:
    """Tell columns from rows of options or drills, which are read across."""
    if _has_table_beside(split.left, split.right) or _has_table_beside(split.right, split.left):
        return True
    left_rows, right_rows = (
        [row for row in group_rows(side) if row.size] for side in (split.left, split.right)
    )
    if min(len(left_rows), len(right_rows)) < 3:
        return False
    if min(_count_sentences(rows, em) for rows in (left_rows, right_rows)) >= MIN_SENTENCE_COUNT:
        return True
    shorter, longer = sorted((left_rows, right_rows), key=len)
    unaligned_count = sum(
        all(abs(row.baseline - other.baseline) > 0.25 * em for other in longer) for row in shorter
    )
    return unaligned_count > len(shorter) / 2


def _has_table_beside(elements: list[Element], others: list[Element]) -> bool:
    return any(
        isinstance(element, Grid)
        and not isinstance(other, Crop)
        and element.box.shares_row(other.box)
        for element in elements
        for other in others
    )


def _count_sentences(rows: list[Row], em: float) -> int:
    def is_sentence(fragment: Fragment) -> bool:
        return fragment.box.width > 9 * em and not OPTION_PATTERN.match(fragment.text)

    return sum(any(is_sentence(fragment) for fragment in row.fragments) for row in rows)
