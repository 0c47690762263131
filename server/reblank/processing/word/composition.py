"""Assembles a page's regions into a layout document."""

from itertools import pairwise

from reblank.processing.word.blocks import ColumnBuilder
from reblank.processing.word.columns import Band, find_regions
from reblank.processing.word.elements import Crop, Element, PageContent
from reblank.processing.word.geometry import Box, enclose_boxes
from reblank.processing.word.layout import (
    Column,
    Decoration,
    LayoutDocument,
    Margins,
    Paragraph,
    Section,
)
from reblank.processing.word.metrics import SPACER_HEIGHT
from reblank.processing.word.typography import PAGE_SLACK, Typography


def compose_layout(content: PageContent, picture_scale: float) -> LayoutDocument:
    """`picture_scale` is the resolution of the crops, relative to the analysed image."""
    typography = Typography(content, picture_scale)
    to_points = typography.to_points
    regions = find_regions(content)
    body = _enclose_elements(
        [element for band in regions.bands for column in band for element in column]
    )
    text_area = _enclose_elements(content.elements)
    left = text_area.left
    right = text_area.right + round(0.5 * typography.em)

    header_top, header, header_bottom = _build_margin_text(regions.header, typography, left, right)
    top_margin = max(header_bottom, to_points(body.top - 0.7 * typography.em))
    cursor = top_margin
    sections = []
    for band in regions.bands:
        section, cursor = _build_section(band, typography, left, right, cursor)
        sections.append(section)

    footer_top, footer, footer_bottom = _build_margin_text(regions.footer, typography, left, right)
    # The footer moves down if the body would otherwise reach it.
    footer_shift = max(0.0, cursor + PAGE_SLACK - footer_top) if footer else 0
    bottom_margin = min(top_margin, typography.page_height - cursor - 3 * PAGE_SLACK)
    footer_distance = typography.page_height - footer_bottom - footer_shift if footer else 0
    page_offset = (typography.page_width - to_points(content.bounds.width)) / 2
    return LayoutDocument(
        width=typography.page_width,
        height=typography.page_height,
        margins=Margins(
            left=_round_length(page_offset + to_points(left)),
            right=_round_length(typography.page_width - page_offset - to_points(right)),
            top=_round_length(top_margin),
            bottom=_round_length(bottom_margin),
            header=_round_length(header_top),
            footer=_round_length(footer_distance),
        ),
        body_font_size=typography.body_font_size,
        header=header,
        sections=sections,
        footer=footer,
        decorations=[
            Decoration(
                picture=typography.create_picture(crop),
                left=_round_length(page_offset + to_points(max(0, crop.box.left))),
                top=_round_length(to_points(crop.box.top)),
            )
            for crop in [*content.decorations, *_get_crops([*regions.header, *regions.footer])]
        ],
    )


def _round_length(length: float) -> float:
    return round(max(0.0, length), 1)


def _enclose_elements(elements: list[Element]) -> Box:
    return enclose_boxes(element.box for element in elements)


def _get_crops(elements: list[Element]) -> list[Crop]:
    return [element for element in elements if isinstance(element, Crop)]


def _build_margin_text(
    elements: list[Element], typography: Typography, left: int, right: int
) -> tuple[float, list[Paragraph], float]:
    """Return the top, the paragraphs and the bottom of a header or a footer."""
    text: list[Element] = [element for element in elements if not isinstance(element, Crop)]
    if not text:
        return 0, [], 0
    top = max(0.0, typography.to_points(_enclose_elements(text).top - 0.2 * typography.em))
    builder = ColumnBuilder(typography, left, right, top)
    paragraphs = [block for block in builder.build_blocks(text) if isinstance(block, Paragraph)]
    return top, paragraphs, builder.cursor


def _build_section(
    band: Band, typography: Typography, left: int, right: int, cursor: float
) -> tuple[Section, float]:
    """Return the section and the predicted bottom of its longest column."""
    boxes = [_enclose_elements(elements) for elements in band]
    lefts = [left, *(box.left for box in boxes[1:])]
    rights = [
        min(box.right + round(0.5 * typography.em), following.left)
        for box, following in pairwise(boxes)
    ] + [right]
    columns, bottoms = [], []
    for index, elements in enumerate(band):
        builder = ColumnBuilder(typography, lefts[index], rights[index], cursor + SPACER_HEIGHT)
        next_left = lefts[index + 1] if index + 1 < len(band) else right
        columns.append(
            Column(
                width=typography.to_points(rights[index] - lefts[index]),
                gap_after=typography.to_points(next_left - rights[index]),
                blocks=builder.build_blocks(elements),
            )
        )
        bottoms.append(builder.cursor)
    return Section(columns=columns), max(bottoms) + SPACER_HEIGHT
