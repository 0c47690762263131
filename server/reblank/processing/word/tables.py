"""Finds ruled tables and reads each cell by itself."""

from collections.abc import Iterator
from statistics import median

import cv2
import numpy as np

from reblank.processing.word.elements import Crop, Fragment, Grid, GridCell, InlineElement
from reblank.processing.word.fragments import read_components
from reblank.processing.word.geometry import Box, cluster_positions, enclose_boxes
from reblank.processing.word.layout import MAX_TABLE_COLUMNS, MAX_TABLE_ROWS
from reblank.processing.word.ocr import OcrEngine
from reblank.processing.word.page import (
    Component,
    Mask,
    Page,
    apply_morphology,
    find_components,
    format_color,
)

MIN_BORDER_COVERAGE = 0.6
MAX_INK_DENSITY = 0.45
MAX_FILL_BRIGHTNESS = 242


def extract_tables(page: Page, engine: OcrEngine) -> list[Grid]:
    em = page.em
    # Thickening first keeps a slightly tilted line in one piece.
    horizontal = apply_morphology(page.faint_ink, cv2.MORPH_DILATE, 1, 3)
    horizontal = apply_morphology(horizontal, cv2.MORPH_OPEN, 2.5 * em, 1)
    vertical = apply_morphology(page.faint_ink, cv2.MORPH_DILATE, 3, 1)
    vertical = apply_morphology(vertical, cv2.MORPH_OPEN, 1, 1.3 * em)
    networks = find_components(apply_morphology(horizontal | vertical, cv2.MORPH_CLOSE, 7, 7))

    grids = []
    for network in networks:
        lines = _find_grid_lines(network, horizontal, vertical, em)
        if lines is None:
            continue
        xs, ys = lines
        spans = list(_find_cell_spans(xs, ys, horizontal, vertical, em))
        boxes = [
            Box(xs[columns.start], ys[rows.start], xs[columns.stop], ys[rows.stop])
            for rows, columns in spans
        ]
        if not _is_table(page, boxes):
            continue
        box = enclose_boxes(boxes)
        outline = box.expand(0.3 * em, 0.3 * em)
        page.ink[network.box.slices] &= ~(network.mask & _select_area(network.box, outline))
        cells = [
            GridCell(cell, rows, columns, _get_fill(page, cell), _read_cell(page, engine, cell))
            for cell, (rows, columns) in zip(boxes, spans, strict=True)
        ]
        page.claim_box(box.expand(0.15 * em, 0.15 * em))
        grids.append(Grid(box, xs, ys, cells))
    return grids


def _select_area(bounds: Box, area: Box) -> Mask:
    mask = np.zeros((bounds.height, bounds.width), bool)
    mask[area.translate(-bounds.left, -bounds.top).slices] = True
    return mask


def _find_grid_lines(
    network: Component, horizontal: Mask, vertical: Mask, em: float
) -> tuple[list[int], list[int]] | None:
    """Return the x and y positions of the lines. An open side counts as a line."""
    bounds = network.box
    if bounds.width < 4 * em or bounds.height < 1.3 * em:
        return None
    row_lines, column_lines = (
        [item.box for item in find_components(mask[bounds.slices] & network.mask, bounds)]
        for mask in (horizontal, vertical)
    )
    full_lines = [line for line in row_lines if line.width > 0.8 * bounds.width]
    if len(full_lines) < 2:
        return None
    ruled_area = enclose_boxes(full_lines)
    min_length = min(2.2 * em, 0.8 * ruled_area.height)
    column_lines = [line for line in column_lines if line.get_y_overlap(ruled_area) > min_length]
    if not column_lines:
        return None
    top = min(ruled_area.top, median(line.top for line in column_lines))
    bottom = max(ruled_area.bottom, median(line.bottom for line in column_lines))
    sides = [median(line.left for line in full_lines), median(line.right for line in full_lines)]
    xs = cluster_positions([*sides, *(line.center_x for line in column_lines)], 0.6 * em)
    inner_ys = [
        line.center_y
        for line in row_lines
        if top <= line.center_y <= bottom
        and all(min(abs(end - x) for x in xs) < 0.6 * em for end in (line.left, line.right))
    ]
    ys = cluster_positions([top, bottom, *inner_ys], 0.6 * em)
    is_grid = 2 < len(xs) <= MAX_TABLE_COLUMNS + 1 and 1 < len(ys) <= MAX_TABLE_ROWS + 1
    return (xs, ys) if is_grid else None


def _find_cell_spans(
    xs: list[int], ys: list[int], horizontal: Mask, vertical: Mask, em: float
) -> Iterator[tuple[range, range]]:
    """Yield each cell's rows and columns. A missing border merges its two sides."""

    def has_left_border(row: int, column: int) -> bool:
        border = Box(xs[column], ys[row], xs[column], ys[row + 1]).expand(0.4 * em, 0)
        return bool(vertical[border.slices].any(axis=1).mean() > MIN_BORDER_COVERAGE)

    def has_top_border(row: int, column: int) -> bool:
        border = Box(xs[column], ys[row], xs[column + 1], ys[row]).expand(0, 0.4 * em)
        return bool(horizontal[border.slices].any(axis=0).mean() > MIN_BORDER_COVERAGE)

    row_count, column_count = len(ys) - 1, len(xs) - 1
    is_covered = np.zeros((row_count, column_count), bool)
    for row, column in np.ndindex(row_count, column_count):
        if is_covered[row, column]:
            continue
        right, bottom = column + 1, row + 1
        while right < column_count and not (is_covered[row, right] or has_left_border(row, right)):
            right += 1
        while bottom < row_count and not any(
            has_top_border(bottom, index) for index in range(column, right)
        ):
            bottom += 1
        is_covered[row:bottom, column:right] = True
        yield range(row, bottom), range(column, right)


def _is_table(page: Page, cells: list[Box]) -> bool:
    """Tell a table from a drawing with a grid, such as a graph or the net of a cube."""
    text_cell_count = sum(
        any(line.get_shared_area(cell) > 0.4 * page.em**2 for line in page.line_boxes)
        for cell in cells
    )
    is_text_sized = median(cell.height for cell in cells) > 1.1 * page.em
    is_sparse = page.ink[enclose_boxes(cells).slices].mean() < MAX_INK_DENSITY
    return is_text_sized and is_sparse and text_cell_count >= max(2, 0.1 * len(cells))


def _get_fill(page: Page, cell: Box) -> str | None:
    color = np.median(page.background[cell.slices], axis=(0, 1))
    return format_color(color) if color.min() < MAX_FILL_BRIGHTNESS else None


def _read_cell(page: Page, engine: OcrEngine, cell: Box) -> list[InlineElement]:
    em = page.em
    interior = cell.expand(-0.12 * em, -0.12 * em)
    components = page.find_ink(interior)
    if not components:
        return []
    ink_box = enclose_boxes(component.box for component in components)
    if max(ink_box.width, ink_box.height) < 0.35 * em:
        return []
    fragments: list[Fragment] = []
    if all(component.box.height < 1.8 * em for component in components):
        for line in _split_lines(page, components, ink_box):
            fragments += read_components(page, engine, line, underlines=[])
    return [*fragments] or [Crop(ink_box, page.image[ink_box.slices])]


def _split_lines(page: Page, components: list[Component], ink_box: Box) -> list[list[Component]]:
    """Assign each component to the nearest detected line."""
    line_ys = [
        box.center_y
        for box in page.line_boxes
        if box.get_x_overlap(ink_box) > 0 and ink_box.top < box.center_y < ink_box.bottom
    ]
    centers = cluster_positions(line_ys, 0.5 * page.em) or [0]
    lines: dict[int, list[Component]] = {center: [] for center in centers}
    for component in components:
        lines[min(centers, key=lambda y: abs(y - component.box.center_y))].append(component)
    return [line for line in lines.values() if line]
