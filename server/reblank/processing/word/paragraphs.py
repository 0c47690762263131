"""Joins lines into paragraphs and gives each its alignment, indents and tab stops."""

from dataclasses import dataclass
from itertools import pairwise
from statistics import median, median_low

from reblank.processing.word.elements import ITEM_NUMBER_PATTERN, SECTION_NUMBER_PATTERN
from reblank.processing.word.geometry import Box
from reblank.processing.word.layout import Paragraph, TabStop, TextRun
from reblank.processing.word.metrics import (
    UNBREAKABLE_PATTERN,
    ParagraphSize,
    measure_paragraph,
    measure_text,
)
from reblank.processing.word.runs import Line, join_lines
from reblank.processing.word.typography import MIN_FONT_SIZE, Typography

TITLE_SIZE_RATIO = 1.25
SENTENCE_ENDINGS = tuple("。？！.?!:：)）")
# Condensing is tried, in ems, before a paragraph gets a smaller font.
CHARACTER_SPACINGS = (0, -0.01, -0.02, -0.035, -0.05)
# The predicted widths are approximate, so text must fit with this many points to spare.
WIDTH_TOLERANCE = 2


@dataclass(frozen=True)
class Frame:
    """A column's horizontal extent in pixels, and the figures that narrow it."""

    left: int
    right: int
    figures: list[Box]

    def get_text_edges(self, box: Box) -> tuple[int, int]:
        """Return the left and right limits of the text in `box`."""
        beside = [figure for figure in self.figures if figure.shares_row(box)]
        return (
            max([self.left, *(item.right for item in beside if item.right <= box.left)]),
            min([self.right, *(item.left for item in beside if item.left >= box.right)]),
        )


def group_lines(lines: list[Line], frame: Frame, em: float) -> list[list[Line]]:
    groups: list[list[Line]] = []
    for line in lines:
        if groups and _continues_paragraph(groups[-1], line, frame, em):
            groups[-1].append(line)
        else:
            groups.append([line])
    return groups


def _continues_paragraph(group: list[Line], line: Line, frame: Frame, em: float) -> bool:
    previous, row = group[-1].row, line.row
    if not (previous.fragments and row.fragments) or ITEM_NUMBER_PATTERN.match(row.text):
        return False
    has_similar_size = 0.82 < line.font_size / group[0].font_size < 1.22
    if not has_similar_size or row.baseline - previous.baseline > 2.7 * em:
        return False
    if group[-1].tab_positions or (line.tab_positions and not _ends_in_right_tab(line, frame, em)):
        return False
    left, right = frame.get_text_edges(previous.box)
    if (left, right) != frame.get_text_edges(row.box) or _is_bold(group[-1]) > _has_bold(line):
        return False

    shift = row.box.left - previous.box.left
    if len(group) > 1:
        is_aligned = abs(shift) < 0.9 * em
    else:
        has_number = ITEM_NUMBER_PATTERN.match(previous.text) is not None
        is_aligned = -3 * em < shift < (6 if has_number else 0.9) * em
    first_word = UNBREAKABLE_PATTERN.findall(row.text)[0]
    free_width = right - previous.box.right
    if previous.text.endswith(SENTENCE_ENDINGS):
        return is_aligned and right - previous.fragments[-1].box.right < 1.2 * em
    first_width = measure_text(first_word, is_chinese=False) * em
    if row.elements[0] is not row.fragments[0]:
        first_width = row.elements[0].box.width
    return is_aligned and free_width < first_width + 0.1 * (right - left)


def _is_bold(line: Line) -> bool:
    return all(run.bold for run in line.runs if isinstance(run, TextRun) and run.text.strip())


def _has_bold(line: Line) -> bool:
    return any(isinstance(run, TextRun) and run.bold for run in line.runs)


def _ends_in_right_tab(line: Line, frame: Frame, em: float) -> bool:
    """Tell whether the only tab leads to a short item at the right edge, such as "(  )"."""
    return len(line.tab_positions) == 1 and _is_last_tab_right_aligned(line, frame, em)


def _is_last_tab_right_aligned(line: Line, frame: Frame, em: float) -> bool:
    is_short = line.row.box.right - line.tab_positions[-1] < 6 * em
    is_bracket = line.row.text.endswith((")", "）"))
    return is_short and is_bracket and frame.right - line.row.box.right < 1.5 * em


def create_paragraph(
    lines: list[Line], line_height: float, frame: Frame, typography: Typography
) -> Paragraph:
    em, to_points = typography.em, typography.to_points
    first_box, last_line = lines[0].row.box, lines[-1]
    left = min(line.row.box.left for line in lines[1:] or lines)
    left_edge, right_edge = frame.get_text_edges(first_box)
    paragraph = Paragraph(
        runs=join_lines(lines),
        font_size=median_low(line.font_size for line in lines),
        line_height=line_height,
        heading_level=_get_heading_level(lines, typography),
        left_indent=to_points(left - frame.left),
        right_indent=to_points(frame.right - right_edge),
        tab_stops=[TabStop(position=to_points(x - frame.left)) for x in last_line.tab_positions],
    )
    if abs(first_box.left - left) > 0.4 * em:
        paragraph.first_line_indent = to_points(first_box.left - left)
    if paragraph.tab_stops and _is_last_tab_right_aligned(last_line, frame, em):
        position = to_points(last_line.row.box.right - frame.left)
        paragraph.tab_stops[-1] = TabStop(position=position, alignment="right")

    if len(lines) > 1:
        right = max(line.row.box.right for line in lines)
        paragraph.right_indent = to_points(
            max(frame.right - right_edge, frame.right - right - em / 2)
        )
        if all(right - line.row.box.right < 0.6 * em for line in lines[:-1]):
            paragraph.alignment = "justify"
    elif not paragraph.tab_stops and not ITEM_NUMBER_PATTERN.match(lines[0].row.text):
        left_gap, right_gap = first_box.left - left_edge, right_edge - first_box.right
        tolerance = (4 if paragraph.heading_level else 1.5) * em
        min_gap = (0.8 if paragraph.heading_level == 1 else 2.5) * em
        if min(left_gap, right_gap) > min_gap and abs(left_gap - right_gap) < tolerance:
            paragraph.alignment = "center"
        elif right_gap < em and left_gap > (right_edge - left_edge) / 2:
            paragraph.alignment = "right"
        if paragraph.alignment != "left":
            paragraph.left_indent = to_points(left_edge - frame.left)
    return paragraph


def _get_heading_level(lines: list[Line], typography: Typography) -> int | None:
    if len(lines) > 2:
        return None
    if lines[0].font_size >= TITLE_SIZE_RATIO * typography.body_font_size:
        return 1
    return 2 if SECTION_NUMBER_PATTERN.match(lines[0].row.text) else None


def measure_line_pitch(lines: list[Line]) -> float:
    """Return the usual distance between two consecutive baselines, in pixels."""
    return median(second.row.baseline - first.row.baseline for first, second in pairwise(lines))


def fit_paragraph(paragraph: Paragraph, width: float, line_count: int) -> ParagraphSize:
    """Condense, then shrink, `paragraph` until it takes at most `line_count` lines."""
    while True:
        for spacing in CHARACTER_SPACINGS:
            paragraph.character_spacing = round(spacing * paragraph.font_size * 20) / 20
            size = measure_paragraph(paragraph, width - WIDTH_TOLERANCE)
            if size is not None and size.line_count <= line_count:
                return size
        if paragraph.font_size <= MIN_FONT_SIZE:
            return size or ParagraphSize(line_count, line_count * paragraph.line_height)
        paragraph.font_size -= 0.5
