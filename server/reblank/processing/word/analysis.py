"""Finds the text, tables, answer lines and pictures of a page."""

from cv2.typing import MatLike

from reblank.processing.word.elements import Crop, Element, Fragment, Grid, PageContent
from reblank.processing.word.figures import (
    extend_figure,
    extract_binding_margins,
    find_drawings,
    read_marks,
)
from reblank.processing.word.formulas import extend_formulas, extract_formulas
from reblank.processing.word.fragments import read_lines
from reblank.processing.word.geometry import Box, merge_boxes
from reblank.processing.word.ocr import OcrEngine
from reblank.processing.word.page import Page
from reblank.processing.word.preparation import WHITE
from reblank.processing.word.tables import extract_tables
from reblank.processing.word.underlines import extract_underlines, find_blanks


def analyze_page(image: MatLike, line_boxes: list[Box], engine: OcrEngine) -> PageContent | None:
    """Return None when the page has no readable text."""
    if not line_boxes:
        return None
    page = Page(image, line_boxes)
    binding_margins = extract_binding_margins(page)
    tables = extract_tables(page, engine)
    formulas = extract_formulas(page)
    underlines = extract_underlines(page)
    fragments = read_lines(page, engine, underlines)
    cell_content = [item for table in tables for cell in table.cells for item in cell.content]
    all_fragments = [item for item in [*fragments, *cell_content] if isinstance(item, Fragment)]
    if not any(character.isalnum() for item in all_fragments for character in item.text):
        return None

    drawings = find_drawings(page, fragments)
    figures = merge_boxes(
        (extend_figure(page, box, fragments, drawings.marks) for box in drawings.figures), 0, 0
    )
    formulas = extend_formulas(page, formulas, fragments, drawings.marks)
    picture_boxes = [*figures, *(formula.box for formula in formulas)]
    text_boxes = [fragment.box for fragment in fragments]
    blanks = find_blanks(
        underlines + drawings.dotted_lines, text_boxes + [item.box for item in formulas], page.em
    )
    # Lines and specks at the image's edge are the desk or the edge of the paper.
    interior = page.bounds.expand(-0.7 * page.em, -1.2 * page.em)
    blanks = [blank for blank in blanks if interior.contains_center(blank.box)]
    marks = [
        box
        for box in drawings.marks
        if interior.contains_center(box) and not _is_mostly_inside(box, picture_boxes)
    ]
    stray_text = read_marks(page, engine, marks, text_boxes + [item.box for item in blanks])
    text: list[Element] = [*fragments, *blanks, *stray_text]
    elements = [element for element in text if not _is_mostly_inside(element.box, picture_boxes)]
    elements += [formula for formula in formulas if not _is_mostly_inside(formula.box, figures)]
    # Text that reaches into a figure's rectangle would otherwise appear twice.
    figure_image = image.copy()
    for element in elements:
        figure_image[element.box.expand(2, 2).slices] = WHITE
    elements += [*tables, *(Crop(box, figure_image[box.slices]) for box in figures)]

    for element in elements:
        page.claim_box(element.box)
    backdrop = page.render_unclaimed()
    decorations = [Crop(box, backdrop[box.slices]) for box in drawings.decorations]
    if not any(isinstance(element, Fragment | Grid) for element in elements):
        return None
    return PageContent(page.bounds, page.em, elements, [*binding_margins, *decorations])


def _is_mostly_inside(box: Box, containers: list[Box]) -> bool:
    return any(container.get_shared_area(box) > 0.6 * box.area for container in containers)
