"""Blocks in which handwriting or print stands alone, with no text around it to compare."""

from itertools import pairwise

import numpy as np

from training.synthesis import marks, text
from training.synthesis.geometry import Box, choose_weighted, interpolate_spline
from training.synthesis.line import Line
from training.synthesis.sheet import Sheet
from training.synthesis.text_blocks import PROSE_PARTS, choose_block_style
from training.synthesis.writer import Writer


def write_large_answer(writer: Writer, box: Box) -> None:
    rng = writer.rng
    answer = rng.choice((rng.choice("ABCDABCDE"), text.create_short_answer(rng, False)))
    writer.write_text(answer, box.x, box.center[1] + writer.em / 2, scale=rng.uniform(0.9, 2.2))


def write_equation_start(writer: Writer, box: Box) -> None:
    """Write a column of equals signs, each some way before its value."""
    rng = writer.rng
    for baseline in np.arange(box.y + writer.em, box.bottom, writer.height * 1.7):
        sign = writer.write_text("=", box.x + rng.gauss(0, 4), baseline)
        x = sign.right + writer.em * rng.uniform(0.2, 1.6)
        writer.write_text(text.create_number(rng), x, baseline)


def draw_shading(writer: Writer, box: Box) -> None:
    """Draw the dense back-and-forth strokes that hide a mistake."""
    rng = writer.rng
    count = rng.randint(4, 24)
    points = [
        (index % 2 + rng.gauss(0, 0.15), rng.gauss(index / count, 0.1)) for index in range(count)
    ]
    bounds = box._replace(height=writer.em * rng.uniform(0.15, 1.3))
    stroke = interpolate_spline(bounds.map_points(points))
    stroke[:, 1] += (stroke[:, 0] - box.x) * rng.gauss(-0.1, 0.2)
    writer.draw_freehand(stroke)


def draw_sketch(writer: Writer, box: Box) -> None:
    """Draw a freehand geometric figure with its labels."""
    rng = writer.rng
    shapes = (
        [(0, 1), (1, 1), (rng.random(), 0), (0, 1)],
        [(0, 0), (1, 0), (1, 1), (0, 1), (0, 0)],
        [(0, 0), (0, 1), (1, 1)],
    )
    corners = box.map_points(rng.choice(shapes))
    for start, end in pairwise(corners):
        ends = [
            point + np.array([rng.gauss(0, 4), rng.gauss(0, 4)], np.float32)
            for point in (start, end)
        ]
        for _ in range(rng.choice((1, 1, 1, 2))):
            writer.draw_straight(ends)
        if rng.random() < 0.5:
            writer.write_text(rng.choice("ABCDxy234"), *start, scale=0.8)
    if rng.random() < 0.6:
        curve = box.map_points([(x, rng.random()) for x in (0, 0.5, 1)])
        writer.draw_freehand(interpolate_spline(curve))


def draw_enclosure(writer: Writer, box: Box) -> None:
    """Draw a wide loop or corner that fences off a piece of working."""
    rng = writer.rng
    bounds = box.grow(writer.em * rng.uniform(0.5, 2.5))
    loop = bounds.get_ellipse(rng.random(), rng.uniform(0.4, 1))
    writer.draw_freehand(rng.choice((loop, bounds.get_outline()[rng.randrange(3) :][:3])), 1.6)


def write_sideways_note(writer: Writer, box: Box) -> None:
    note = text.create_working_line(writer.rng, False)
    writer.write_text(note, *box.center, angle=writer.rng.choice((90, -90)))


SCRATCH_MARKS = {
    write_large_answer: 6, write_equation_start: 1.6, draw_shading: 1.6, draw_sketch: 1.8,
    marks.draw_cross: 1, marks.draw_tick: 1, marks.draw_score: 0.6, marks.draw_divider: 1.6,
    marks.draw_hatching: 0.2, draw_enclosure: 1.3, write_sideways_note: 1.3,
    marks.draw_loops: 0.8, marks.write_correct_answer: 1.5, marks.draw_connector: 0.8,
    marks.draw_brace: 0.3, marks.draw_small_shape: 0.8,
}  # fmt: skip


def print_column_sum(sheet: Sheet, box: Box) -> None:
    rng = sheet.rng
    for index, prefix in enumerate(("  ", rng.choice("+−×"))):
        digits = " ".join(str(rng.randint(10, 999)))
        sheet.print_text(f"{prefix} {digits}", box.x, box.y + sheet.em * (1 + 1.1 * index))
    y = box.y + sheet.em * 2.35
    sheet.print_line([(box.x, y), (box.x + sheet.em * 3.5, y)])
    sheet.write_answer(text.create_number(rng), Box(box.x, y + 6, sheet.em * 3.5, sheet.em))


def print_braced_expression(sheet: Sheet, box: Box) -> None:
    rng = sheet.rng
    row = sheet.print_text(text.create_expression(rng, 3), box.x, box.y + sheet.em)
    bounds = Box(row.x, row.bottom + 2, row.width, sheet.em * rng.uniform(0.4, 0.7))
    half = np.array([(0, 0), (0.01, 0.35), (0.03, 0.5), (0.47, 0.5), (0.49, 0.65), (0.5, 1)])
    for points in (half, half * (-1, 1) + (1, 0)):
        sheet.print_line(bounds.map_points(points), width=rng.randint(1, 2))
    label, style = text.create_number(rng) + rng.choice(text.UNITS), sheet.style.scale(0.75)
    sheet.print_text(label, row.center[0], bounds.bottom + style.size, style, is_centered=True)


def print_fragment(sheet: Sheet, box: Box) -> None:
    rng = sheet.rng
    line = Line(sheet, box.x, box.y + sheet.em * rng.uniform(1, 2), choose_block_style(sheet))
    if rng.random() < 0.4:
        pattern = rng.choice(
            (
                "{}",
                "{}.",
                "({})",
                "{}×{}",
                "{} × {}",
                "{} + {}",
                "A",
                "B",
                "C.",
                "D",
                "— {} —",
                "图 {}",
            )
        )
        line.add_text(pattern.format(rng.randint(1, 12), rng.randint(1, 9)))
    else:
        choose_weighted(rng, PROSE_PARTS | {Line.add_expression: 6})(line)


PRINTED_ITEMS = {print_fragment: 6, print_column_sum: 0.6, print_braced_expression: 0.7}


def add_scattered_items(sheet: Sheet, area: Box) -> None:
    rng = sheet.rng
    x = area.x
    while x < area.right - sheet.em * 2:
        height = area.height * rng.uniform(0.5, 0.9)
        y = rng.uniform(area.y, area.bottom - height)
        box = Box(x, y, sheet.em * rng.uniform(2, 4.5), height)
        if rng.random() < 0.48:
            writer = sheet.pupil if rng.random() < 0.8 else sheet.marker
            choose_weighted(rng, SCRATCH_MARKS)(writer, box)
        else:
            choose_weighted(rng, PRINTED_ITEMS)(sheet, box)
        x = box.right + sheet.em * rng.uniform(0, 2)
