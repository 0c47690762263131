"""Builds a column's blocks and spaces them so that each lands where it is on the page."""

from itertools import combinations, pairwise
from statistics import median

from reblank.processing.word.elements import Crop, Element, Fragment, Grid, GridCell
from reblank.processing.word.geometry import enclose_boxes
from reblank.processing.word.layout import Figure, Paragraph, PictureRun, Table, TableCell
from reblank.processing.word.metrics import (
    BASELINE_RATIO,
    CELL_PADDING,
    SPACER_HEIGHT,
    TABLE_BORDER_WIDTH,
)
from reblank.processing.word.paragraphs import (
    Frame,
    create_paragraph,
    fit_paragraph,
    group_lines,
    measure_line_pitch,
)
from reblank.processing.word.rows import group_rows
from reblank.processing.word.runs import Line, create_line, join_lines
from reblank.processing.word.typography import Typography, round_font_size

MIN_LINE_SPACING = 1.1
SINGLE_LINE_SPACING = 1.25

Block = Paragraph | Table | Figure


class ColumnBuilder:
    """`cursor` is the predicted bottom of the last block, in points from the page's top edge."""

    def __init__(self, typography: Typography, left: int, right: int, cursor: float) -> None:
        self._typography = typography
        self._frame = Frame(left, right, figures=[])
        self.cursor = cursor

    def build_blocks(self, elements: list[Element]) -> list[Block]:
        typography = self._typography
        figures = [
            item
            for item in elements
            if isinstance(item, Crop) and _is_floating(item, elements, typography.em)
        ]
        self._frame.figures.extend(figure.box for figure in figures)
        rows = group_rows([element for element in elements if element not in figures])
        lines = [create_line(row, typography) for row in rows]
        items: list[list[Line] | Grid | Crop] = [
            *group_lines(lines, self._frame, typography.em),
            *(element for element in elements if isinstance(element, Grid)),
            *figures,
        ]
        blocks: list[Block] = []
        for item in sorted(items, key=_get_order):
            if isinstance(item, Crop):
                blocks.append(self._build_figure(item))
            elif isinstance(item, Grid):
                blocks.append(self._build_table(item))
            else:
                blocks.append(self._build_paragraph(item))
        return blocks

    def _advance_to(self, top: float) -> float:
        space = round(max(0.0, top - self.cursor), 1)
        self.cursor += space
        return space

    def _build_figure(self, crop: Crop) -> Figure:
        to_points = self._typography.to_points
        figure = Figure(
            picture=self._typography.create_picture(crop),
            left=to_points(crop.box.left - self._frame.left),
            top=round(to_points(crop.box.top) - self.cursor, 1),
        )
        self.cursor += SPACER_HEIGHT
        return figure

    def _build_paragraph(self, lines: list[Line]) -> Paragraph:
        to_points = self._typography.to_points
        first_row, font_size = lines[0].row, lines[0].font_size
        baseline = to_points(first_row.baseline)
        line_height = SINGLE_LINE_SPACING * font_size
        if len(lines) > 1:
            line_height = to_points(measure_line_pitch(lines))
        else:
            line_height = min(line_height, (baseline - self.cursor) / BASELINE_RATIO)
        line_height = round(max(line_height, MIN_LINE_SPACING * font_size), 1)

        paragraph = create_paragraph(lines, line_height, self._frame, self._typography)
        size = fit_paragraph(paragraph, to_points(self._frame.right - self._frame.left), len(lines))
        top = baseline - BASELINE_RATIO * line_height
        if any(isinstance(run, PictureRun) for run in lines[0].runs):
            top = min(top, to_points(first_row.box.top))
        paragraph.space_before = self._advance_to(top)
        self.cursor += size.height
        return paragraph

    def _build_table(self, grid: Grid) -> Table:
        to_points = self._typography.to_points
        self.cursor += SPACER_HEIGHT
        table = Table(
            space_before=SPACER_HEIGHT + self._advance_to(to_points(grid.box.top)),
            left_indent=to_points(grid.box.left - self._frame.left),
            column_widths=[to_points(right - left) for left, right in pairwise(grid.xs)],
            row_heights=[to_points(bottom - top) for top, bottom in pairwise(grid.ys)],
            cells=self._build_cells(grid),
        )
        self.cursor += sum(table.row_heights) + TABLE_BORDER_WIDTH
        return table

    def _build_cells(self, grid: Grid) -> list[TableCell]:
        typography = self._typography
        cell_lines = [
            [create_line(row, typography) for row in group_rows(cell.content)]
            for cell in grid.cells
        ]
        # A cell holds too little text to measure, so the table has one font size.
        rows = [line.row for lines in cell_lines for line in lines if line.row.size]
        ratio = median([typography.measure_size_ratio(row) for row in rows] or [1])
        font_size = round_font_size(typography.body_font_size * (ratio if ratio < 0.92 else 1))
        return [
            TableCell(
                row_index=cell.rows.start,
                column_index=cell.columns.start,
                row_span=len(cell.rows),
                column_span=len(cell.columns),
                fill=cell.fill,
                paragraph=self._build_cell_paragraph(cell, lines, font_size),
            )
            for cell, lines in zip(grid.cells, cell_lines, strict=True)
        ]

    def _build_cell_paragraph(self, cell: GridCell, lines: list[Line], size: float) -> Paragraph:
        to_points = self._typography.to_points
        runs = join_lines(lines)
        for run in runs:
            if not isinstance(run, PictureRun):
                run.text = run.text.replace("\t", "  ")
        line_count = max(1, len(lines))
        available_height = (to_points(cell.box.height) - 2 * TABLE_BORDER_WIDTH) / line_count
        line_height = round(max(1.0, min(SINGLE_LINE_SPACING * size, available_height)), 1)
        paragraph = Paragraph(
            runs=runs, font_size=size, line_height=line_height, alignment="center"
        )
        if lines:
            ink = enclose_boxes(line.row.box for line in lines)
            left_gap, right_gap = ink.left - cell.box.left, cell.box.right - ink.right
            em = self._typography.em
            if right_gap - left_gap > em or (ink.width > 10 * em and left_gap < 2.5 * em):
                paragraph.alignment = "left"
                paragraph.left_indent = max(0.0, round(to_points(left_gap) - CELL_PADDING, 1))
        fit_paragraph(paragraph, to_points(cell.box.width) - 2 * CELL_PADDING, line_count)
        return paragraph


def _is_floating(crop: Crop, elements: list[Element], em: float) -> bool:
    """Tell whether `crop` stands beside a table, a sentence or several rows, and is not inline."""
    if crop.is_formula or crop.box.height < 1.8 * em:
        return False
    beside = [item for item in elements if item is not crop and crop.box.shares_row(item.box)]
    if any(isinstance(item, Fragment | Grid) and item.box.width > 3 * em for item in beside):
        return True
    return any(first.box.get_y_overlap(second.box) < 0 for first, second in combinations(beside, 2))


def _get_order(item: list[Line] | Grid | Crop) -> float:
    """A figure sorts before the first paragraph that is beside it."""
    return item[0].row.baseline if isinstance(item, list) else item.box.top
