"""Geometric figures, graphs and diagrams, with what pupils add to them."""

from collections.abc import Callable
from dataclasses import replace

import numpy as np

from training.synthesis import text
from training.synthesis.geometry import (
    Array,
    Box,
    choose_weighted,
    create_rotation,
    interpolate_spline,
)
from training.synthesis.marks import draw_hatching
from training.synthesis.sheet import Sheet, mix_with_white
from training.synthesis.sparse_blocks import SCRATCH_MARKS
from training.synthesis.text_blocks import add_brackets, add_prose

FigureWeights = dict[Callable[[Sheet, Box], None], float]
DIMENSION_UNITS = (" cm", " cm", "cm", " m", " dm", "厘米", "")


def print_label(sheet: Sheet, point: Array) -> None:
    rng = sheet.rng
    is_letter = rng.random() < 0.6
    label = (
        rng.choice("ABCDEFOPPxytvsdθφα")
        if is_letter
        else text.create_number(rng) + rng.choice(text.UNITS)
    )
    style = replace(sheet.style, latin_font=sheet.italic_font) if is_letter else sheet.style
    style = style.scale(rng.uniform(0.55, 1))
    if not is_letter and rng.random() < 0.3:
        sheet.print_turned_text(label, point, style)
    else:
        sheet.print_text(label, point[0], point[1], style, is_centered=True)


def print_arrow(sheet: Sheet, start: Array, end: Array) -> None:
    direction = (end - start) / (np.linalg.norm(end - start) + 1) * sheet.em * 0.4
    side = direction[::-1] * (0.3, -0.3)
    sheet.print_line([start, end])
    sheet.print_fill([end, end - direction + side, end - direction - side], sheet.color)


def print_dimension(sheet: Sheet, start: Array, end: Array) -> None:
    """Print a length along a double arrow, beside the edge from `start` to `end`."""
    rng = sheet.rng
    direction = (end - start) / (np.linalg.norm(end - start) + 1)
    normal = direction[::-1] * (-1, 1) * sheet.em
    middle = (start + end) / 2 + normal * 0.4
    for point in (start, end) if rng.random() < 0.7 else ():
        sheet.print_line([point, point + normal * 0.6], width=1)
        print_arrow(sheet, middle, point + normal * 0.4)
    label = f"{rng.randint(1, rng.choice((9, 9, 40)))}{rng.choice(DIMENSION_UNITS)}"
    style = replace(sheet.style, is_bold=rng.random() < 0.3).scale(rng.uniform(0.55, 0.9))
    angle = np.degrees(np.arctan2(-direction[1], direction[0]))
    sheet.print_turned_text(label, middle + normal * 0.55, style, 90 - (90 - angle) % 180)


def mark_angle(sheet: Sheet, vertex: Array, first: Array, second: Array) -> None:
    """Print or write an arc and a label in the angle at `vertex`."""
    rng = sheet.rng
    rays = np.linspace(first - vertex, second - vertex, 7)
    directions = rays / (np.linalg.norm(rays, axis=1, keepdims=True) + 1e-3)
    arc = vertex + directions * sheet.em * rng.uniform(0.4, 0.8)
    x, y = vertex + directions[3] * sheet.em * 1.3 + (0, sheet.em * 0.3)
    label = rng.choice(("1", "2", f"{rng.randrange(20, 130, 5)}°"))
    if rng.random() < 0.55:
        sheet.print_line(arc)
        sheet.print_text(label, x, y, sheet.style.scale(0.7), is_centered=True)
    else:
        sheet.pupil.draw_freehand(arc, 0.6)
        sheet.pupil.write_text(label, x - sheet.em * 0.4, y, scale=0.75)


def print_polygon(sheet: Sheet, box: Box) -> None:
    rng = sheet.rng
    apex = rng.uniform(0, 0.6)
    shapes = ([(0, 1), (1, 1), (apex, 0)], [(0, 1), (1, 1), (rng.uniform(0.7, 1), 0), (apex, 0)])
    vertices = box.map_points(rng.choice(shapes))
    if rng.random() < 0.3:
        corners = box.grow(-min(box[2:]) * 0.15).get_outline()[:4] - box.center
        vertices = corners @ create_rotation(rng.choice((0, 45, rng.uniform(0, 90)))) + box.center
    elif rng.random() < 0.35:
        circle = Box(*box.center, 0, 0).grow(min(box[2:]) / 2).get_ellipse()
        vertices = circle[sorted(rng.sample(range(40), 4))]
        sheet.print_line(circle)
    if rng.random() < 0.3:
        color = rng.choice((sheet.color, sheet.accent_color))
        sheet.print_fill(vertices[:3], mix_with_white(color, rng.uniform(0.15, 0.8)))
    sheet.print_line(
        [*vertices, vertices[0]], sheet.choose_line_color(), rng.choice((1, 1, 2, 2, 3))
    )
    is_labelled = rng.random() < 0.6
    for index, vertex in enumerate(vertices):
        if rng.random() < 0.25:
            mark_angle(sheet, vertex, vertices[index - 1], vertices[index + 1 - len(vertices)])
        if is_labelled:
            print_label(sheet, vertex + np.sign(vertex - box.center) * sheet.em * 0.4 + (0, 10))
        elif rng.random() < 0.4:
            print_dimension(sheet, vertices[index - 1], vertex)
        if rng.random() < 0.35:
            share = rng.random()
            foot = vertices[index - 1] * share + vertices[index - 2] * (1 - share)
            sheet.print_line([vertex, foot], dash_length=rng.choice((0, 0, 8)))


def print_solid(sheet: Sheet, box: Box) -> None:
    if sheet.rng.random() < 0.35:
        top = box._replace(width=box.width * 0.6, height=box.height * 0.25)
        sheet.print_line(top.get_ellipse())
        base = top._replace(y=box.bottom - top.height)
        sheet.print_line([top.get_ellipse()[0], *base.get_ellipse(0, 0.5), (top.x, top.center[1])])
        sheet.print_line(base.get_ellipse(0.5, 0.5), dash_length=7)
    else:
        front = box.map_points([(0, 0.3), (0.7, 0.3), (0.7, 1), (0, 1), (0, 0.3)])
        back = np.add(front, (box.width * 0.25, -box.height * 0.28))
        sheet.print_line(front)
        sheet.print_line([front[0], *back[:3], front[2]])
        sheet.print_line([front[1], back[1]])
        sheet.print_line([back[0], back[3], back[2], back[3], front[3]], dash_length=7)
        print_dimension(sheet, front[2], back[2])
        print_dimension(sheet, back[2], back[1])
    print_label(sheet, box.map_points((0.35, 1 + sheet.em / box.height)))


def print_cube_stack(sheet: Sheet, box: Box) -> None:
    """Print cubes in a corner, whose three edges stick out as loose lines."""
    rng = sheet.rng
    size, width = box.height / rng.uniform(4.5, 6.5), rng.randint(1, 3)
    corner, depth = box.map_points((0.3, 0.75)), np.array([-0.4, 0.35]) * size
    for offset in ((0, -box.height * 0.75), (box.width * 0.7, 0), depth * rng.uniform(2.5, 4)):
        color = mix_with_white(sheet.color, rng.uniform(0.55, 1))
        sheet.print_line([corner, corner + offset], color, rng.randint(1, width))
    for column_index in range(rng.randint(1, 3)):
        for row_index in range(rng.randint(1, 3 - column_index)):
            x, y = corner + np.array([column_index, -row_index - 1]) * size
            back = Box(x, y, size, size).get_outline()
            front = back + depth
            for face in ([*back[:2], *front[1::-1]], [*back[1:3], *front[2:0:-1]], front[:4]):
                sheet.print_fill(face, mix_with_white(sheet.color, rng.choice((0, 0, 0, 0.3))))
                sheet.print_line([*face, face[0]], width=width)


def print_graph(sheet: Sheet, box: Box) -> None:
    rng = sheet.rng
    origin_x, origin_y = rng.choice(((0, 1), (0, 1), (0.4, 0.6)))
    for axis in ([(0, origin_y), (1, origin_y)], [(origin_x, 1), (origin_x, 0)]):
        start, end = box.map_points(axis)
        print_arrow(sheet, start, end)
        print_label(sheet, end + sheet.em * np.array([0.4, 0.7], np.float32))
    for x in np.linspace(0.15, 0.8, rng.choice((0, 3, 6))):
        tick = box.map_points((x, origin_y))
        sheet.print_line([tick, tick - (0, 8)])
        label = str(rng.randrange(30))
        sheet.print_text(label, tick[0], tick[1] + 26, sheet.style.scale(0.7), is_centered=True)
    for _ in range(rng.randint(1, 2)):
        points = box.map_points(
            [(x, rng.random()) for x in np.linspace(0, 0.85, rng.randint(2, 4))]
        )
        style = rng.choice(("curve", "curve", "segments", "bars"))
        if style == "bars":
            for x, y in points:
                bar = Box(x + 8, y, box.width / 9, box.y + box.height * origin_y - y).get_outline()
                sheet.print_fill(bar, mix_with_white(sheet.choose_line_color(), rng.random()))
                sheet.print_line(bar)
        else:
            curve = interpolate_spline(points, 12) if style == "curve" else points
            sheet.print_line(curve, sheet.choose_line_color(), rng.randint(1, 3))
            corners = [(box.x, points[1][1]), points[1], (points[1][0], box.bottom)]
            sheet.print_line(corners, width=1, dash_length=7)


def print_squares(sheet: Sheet, box: Box) -> None:
    """Print squared paper or the net of a solid."""
    rng = sheet.rng
    size, density = sheet.em * rng.uniform(0.6, 1.5), rng.choice((0.5, 1))
    color, dash_length = sheet.choose_line_color(), rng.choice((0, 0, 0, 5))
    for x in np.arange(box.x, box.right - size, size):
        for y in np.arange(box.y, box.bottom - size, size):
            if rng.random() < density:
                outline = Box(x, y, size, size).get_outline()
                if rng.random() < 0.08:
                    sheet.print_fill(outline, mix_with_white(color, 0.5))
                sheet.print_line(outline, color, dash_length=dash_length)


def print_rays(sheet: Sheet, box: Box) -> None:
    """Print parallel rays that are reflected by level surfaces."""
    rng = sheet.rng
    color, width = sheet.choose_line_color(), rng.choice((1, 2, 3, 3, 4))
    reach = rng.uniform(0.3, 1.2)
    for y in np.linspace(1, 0.4, rng.randint(1, 4)):
        sheet.print_line(box.map_points([(0, y), (1.2, y)]), color, width)
        path = box.map_points([(y * reach - 0.3, 0), (y * 0.6, y), (y * (0.6 + reach), 0)])
        sheet.print_line(path, color, width)
        print_arrow(sheet, path[1], path[1:].mean(axis=0))


def print_plot_on_grid(sheet: Sheet, box: Box) -> None:
    rng = sheet.rng
    print_squares(sheet, box)
    x = np.linspace(0, 0.9, 80)
    y = 0.45 + np.sin(x * rng.uniform(3, 22) + rng.uniform(0, 6)) * rng.uniform(0.15, 0.4)
    sheet.print_line(box.map_points(np.stack([x, y], axis=1)), width=rng.randint(1, 3))


def print_diagram(sheet: Sheet, box: Box) -> None:
    """Print a labelled frame or speech bubble with arrows, a brace and hatching."""
    rng = sheet.rng
    bubble = box._replace(height=min(box.height * 0.5, sheet.em * 2.5))
    outline = rng.choice((bubble.get_outline, bubble.get_ellipse))()
    if rng.random() < 0.3:
        ripple = 1 + 0.12 * np.abs(np.sin(np.linspace(0, 10 * np.pi, 82)))[:, None]
        outline = (interpolate_spline(bubble.get_ellipse(), 2)[:82] - bubble.center) * ripple
        outline += bubble.center
    sheet.print_line(outline, sheet.choose_line_color(), dash_length=rng.choice((0, 0, 8)))
    label = sheet.create_phrase(2)
    sheet.print_text(
        label, bubble.center[0], bubble.center[1] + 10, sheet.style.scale(0.8), is_centered=True
    )
    print_arrow(sheet, bubble.map_points((0.5, 1)), box.map_points((rng.random(), 0.8)))
    if rng.random() < 0.5:
        brace = [
            (0, 0.8),
            (0.06, 0.88),
            (0.44, 0.9),
            (0.5, 1),
            (0.5, 1),
            (0.56, 0.9),
            (0.94, 0.88),
            (1, 0.8),
        ]
        sheet.print_line(interpolate_spline(box.map_points(brace)))
    else:
        sheet.print_line(box.map_points([(0, 0.9), (1, 0.9)]))
        for x in np.arange(0.05, 1, 10 / box.width):
            sheet.print_line(box.map_points([(x, 0.9), (x - 0.05, 1)]), width=1)


def annotate_figure(sheet: Sheet, box: Box) -> None:
    rng, writer = sheet.rng, sheet.pupil
    if rng.random() < 0.04:
        draw_hatching(writer, box.grow(-min(box[2:]) * rng.uniform(0.1, 0.35)))
    if rng.random() < 0.25:
        x, y = box.map_points((rng.uniform(-0.1, 0.9), rng.uniform(-0.1, 0.8)))
        choose_weighted(rng, SCRATCH_MARKS)(writer, Box(x, y, sheet.em * 2.5, sheet.em * 2))
    for _ in range(rng.choice((0, 0, 1, 2, 4))):
        points = box.map_points([(rng.random(), rng.random()) for _ in range(rng.randint(2, 3))])
        if rng.random() < 0.68:
            label = text.create_number(rng) + rng.choice(("", *text.WRITTEN_UNITS))
            writer.write_text(label, *points[0], scale=0.8, angle=rng.choice((0, rng.gauss(0, 30))))
        else:
            writer.draw_straight(points)


def fill_with_figures(sheet: Sheet, area: Box, weights: FigureWeights) -> None:
    rng = sheet.rng
    x = area.x
    if rng.random() < 0.4:
        text_area = area._replace(width=area.width * rng.uniform(0.3, 0.55))
        rng.choice((add_prose, add_brackets))(sheet, text_area)
        x = text_area.right + sheet.em * 2
    while x < area.right - sheet.em * 3:
        height = max(sheet.em * 2, (area.height - sheet.em * 1.5) * rng.uniform(0.5, 1))
        box = Box(x, area.y + sheet.em * 0.6, height * rng.uniform(0.9, 1.6), height)
        choose_weighted(rng, weights)(sheet, box)
        if rng.random() < 0.35:
            caption = rng.choice((*"①②③④⑤甲乙ABC", "(1)", "(2)", "图 1"))
            style = sheet.style.scale(rng.uniform(0.6, 1))
            sheet.print_text(caption, box.center[0], box.bottom + sheet.em * 0.9, style)
        annotate_figure(sheet, box)
        x = box.right + sheet.em * rng.uniform(0.8, 2)


def add_figures(sheet: Sheet, area: Box) -> None:
    weights: FigureWeights = {
        print_polygon: 4.5,
        print_solid: 2.6,
        print_cube_stack: 1.2,
        print_graph: 3,
        print_squares: 2,
        print_diagram: 2,
        print_rays: 2,
        print_plot_on_grid: 1.2,
    }
    fill_with_figures(sheet, area, weights)
