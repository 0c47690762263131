"""Squared paper, tables and writing grids. Each `add_` function fills `area` of the sheet."""

from dataclasses import replace
from itertools import pairwise

import numpy as np

from training.synthesis import text
from training.synthesis.geometry import Array, Box
from training.synthesis.sheet import Sheet, mix_with_white

UNIT_SHAPES = (
    [(0, 0), (1, 0), (1, 1), (0, 1), (0, 0)],
    [(0, 1), (1, 1), (0, 0), (0, 1)],
    [(0, 1), (0.5, 0), (1, 1), (0, 1)],
    [(0, 1), (0.3, 0), (1, 0), (0.7, 1), (0, 1)],
)


def draw_ruled_line(sheet: Sheet, ends: Array) -> None:
    """Draw a nearly straight line that misses its `ends` a little, sometimes twice."""
    rng = sheet.rng
    for _ in range(rng.choice((1, 1, 2))):
        errors = np.array([(rng.gauss(0, 2.5), rng.gauss(0, 2.5)) for _ in ends])
        sheet.pupil.draw_freehand(ends + errors, 0.08 if sheet.pupil.has_ruler else 0.45)


def draw_shape(sheet: Sheet, box: Box) -> None:
    rng = sheet.rng
    for ends in pairwise(box.map_points(rng.choice(UNIT_SHAPES))):
        draw_ruled_line(sheet, np.array(ends))
    if rng.random() < 0.45:
        for offset in np.arange(0.25, 1.9, sheet.em * rng.uniform(0.4, 1.2) / box.width):
            near, far = min(offset, 1), max(offset - 1, 0)
            points = [(near + rng.gauss(0, 0.04), far), (far + rng.gauss(0, 0.04), near)]
            sheet.pupil.draw_freehand(box.map_points(points), rng.uniform(0.4, 1))


def draw_plot(sheet: Sheet, box: Box) -> None:
    rng = sheet.rng
    points = box.map_points([(x, rng.random()) for x in np.linspace(0, 1, rng.randint(2, 4))])
    for ends in pairwise(points):
        draw_ruled_line(sheet, np.array(ends))
    for x, y in points:
        offsets = np.array([(rng.gauss(0, 3), rng.gauss(0, 3)) for _ in range(12)], np.float32)
        sheet.pupil.pen.draw_stroke(offsets + np.array([x, y]))


def print_shape(sheet: Sheet, box: Box) -> None:
    rng = sheet.rng
    outline = box.map_points(rng.choice(UNIT_SHAPES))
    if rng.random() < 0.4:
        sheet.print_fill(outline, mix_with_white(sheet.accent_color, rng.uniform(0.2, 0.7)))
    sheet.print_line(outline, width=rng.randint(1, 3))


def add_grid_drawings(sheet: Sheet, area: Box) -> None:
    rng = sheet.rng
    size = sheet.em * rng.uniform(0.7, 1.9)
    xs, ys = np.arange(area.x, area.right, size), np.arange(area.y + 8, area.bottom, size)
    color, dash_length = sheet.choose_line_color(), rng.choice((0, 0, 4, 6))
    for x in xs:
        sheet.print_line([(x, ys[0]), (x, ys[-1])], color, 1, dash_length)
    for y in ys:
        sheet.print_line([(xs[0], y), (xs[-1], y)], color, 1, dash_length)
    for x in xs[::5]:
        row_count = rng.randint(1, len(ys) - 1)
        top = ys[rng.randrange(len(ys) - row_count)]
        box = Box(x, top, size * rng.randint(2, 4), size * row_count)
        rng.choices((draw_shape, draw_plot, print_shape), (4, 1.5, 3))[0](sheet, box)


def add_table(sheet: Sheet, area: Box) -> None:
    rng = sheet.rng
    width, height = sheet.em * rng.triangular(1.5, 7, 2), sheet.em * rng.uniform(1.2, 2.3)
    color = sheet.choose_line_color()
    header_fill = mix_with_white(sheet.accent_color, rng.choice((0, 0, 0.2, 0.35)))
    for row_index, y in enumerate(np.arange(area.y + 8, area.bottom - height, height)):
        for column_index, x in enumerate(np.arange(area.x, area.right - width, width)):
            cell = Box(x, y, width, height)
            if row_index == 0:
                sheet.print_fill(cell.get_outline(), header_fill)
            sheet.print_line(cell.get_outline(), color)
            if row_index == 0 or column_index == 0 or rng.random() < 0.4:
                content = rng.choice(
                    (
                        sheet.create_phrase(1),
                        text.create_number(rng),
                        str(rng.randrange(100)),
                        rng.choice("甲乙丙一二三ABC□△○"),
                    )
                )
                baseline = cell.center[1] + sheet.em * 0.35
                sheet.print_text(content, cell.center[0], baseline, is_centered=True)
            else:
                sheet.write_answer(text.create_short_answer(rng, sheet.is_english), cell)


def add_writing_grid(sheet: Sheet, area: Box) -> None:
    """Add squares with guide lines under pinyin, holding written or model characters."""
    rng = sheet.rng
    size = sheet.em * rng.uniform(1.4, 2.4)
    color, layout = sheet.choose_line_color(), rng.choice(("cross", "cross", "plain", "brackets"))
    for y in np.arange(area.y + sheet.em * 1.2, area.bottom - size * 0.7, size + sheet.em * 1.4):
        x = area.x
        while x < area.right - size:
            cell = Box(x, y, size, size)
            pinyin_style = sheet.style.scale(0.8)
            sheet.print_text(
                text.create_pinyin(rng), cell.center[0], y - 9, pinyin_style, is_centered=True
            )
            if layout == "brackets":
                sheet.print_text("(", x - 6, cell.center[1] + 12)
                sheet.print_text(")", cell.right - 6, cell.center[1] + 12)
            else:
                sheet.print_line(cell.get_outline(), color)
            if layout == "cross":
                for guide in ([(0, 0.5), (1, 0.5)], [(0.5, 0), (0.5, 1)]):
                    sheet.print_line(cell.map_points(guide), color, 1, dash_length=4)
            character = text.create_chinese(rng, 1)[0]
            if rng.random() < 0.15:
                style = replace(sheet.style, chinese_font="gkai00mp.ttf", size=size * 0.8)
                sheet.print_text(character, cell.center[0], y + size * 0.8, style, is_centered=True)
            else:
                sheet.write_answer(
                    character, cell, size * rng.uniform(0.5, 0.7) / sheet.pupil.height
                )
            x += size + sheet.em * (0.7 if layout == "brackets" or rng.random() < 0.3 else 0)
