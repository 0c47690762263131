"""Marks that pupils and teachers add around and across text."""

import numpy as np

from training.synthesis import text
from training.synthesis.geometry import Box, draw_polyline, interpolate_spline, warp_points
from training.synthesis.pen import SUPERSAMPLING
from training.synthesis.writer import Writer


def draw_tick(writer: Writer, box: Box) -> None:
    rng = writer.rng
    size = writer.em * rng.choice((1, 1.5, 2.5, 4, 7, 12)) * rng.uniform(0.8, 1.3)
    height = size * rng.uniform(0.5, 1)
    bounds = Box(
        box.center[0] - size * rng.uniform(0, 0.4), box.bottom - height * 0.8, size, height
    )
    corner = (rng.uniform(0.1, 0.3), 1)
    turn = [corner, corner] if rng.random() < 0.5 else [corner]
    points = [(0, rng.uniform(0.5, 0.85)), *turn, (0.6, rng.uniform(0.45, 0.7)), (1.1, 0)]
    writer.draw_freehand(interpolate_spline(bounds.map_points(points)))


def draw_cross(writer: Writer, box: Box) -> None:
    bounds = Box(*box.center, 0, 0).grow(writer.em * writer.rng.uniform(0.4, 1.3))
    writer.draw_freehand(bounds.map_points([(0, writer.rng.uniform(0, 0.3)), (1, 1)]), 1.5)
    writer.draw_freehand(bounds.map_points([(1, 0), (writer.rng.uniform(-0.3, 0.2), 1.1)]), 1.5)


def draw_circle(writer: Writer, box: Box) -> None:
    rng = writer.rng
    bounds = box.grow(writer.em * rng.uniform(0.1, 0.55))
    ellipse = bounds.get_ellipse(rng.random(), rng.uniform(0.88, 1.25))
    if bounds.width > bounds.height * 1.5 and rng.random() < 0.5:
        ellipse = bounds.get_rounded_outline()[rng.randrange(6) :]
    drift = np.linspace((0, 0), (rng.gauss(0, 5), rng.gauss(0, 5)), len(ellipse))
    writer.draw_freehand(ellipse + drift, 1.4)


def draw_frame(writer: Writer, box: Box) -> None:
    writer.draw_freehand(box.grow(writer.em * 0.15).get_outline())


def draw_underline(writer: Writer, box: Box) -> None:
    rng = writer.rng
    x = np.arange(box.x, box.right + writer.em * rng.uniform(0.5, rng.choice((4, 14))), 3.0)
    y = box.bottom + writer.em * rng.uniform(-0.08, 0.25) + (x - box.x) * rng.gauss(0, 0.008)
    if rng.random() < 0.25:
        phases = np.cumsum([rng.uniform(0.6, 1.4) for _ in x]) * rng.uniform(12, 35) / writer.em
        y += np.sin(phases) * writer.em * rng.uniform(0.05, 0.13)
    if rng.random() < 0.4:  # The hook where the pen lands.
        y[0] += writer.em * rng.gauss(0, 0.15)
        x[0] += writer.em * rng.uniform(0, 0.25)
    if rng.random() < 0.3:  # The line starts in the margin.
        x -= writer.em * rng.uniform(0, 1.2)
    writer.draw_freehand(np.stack([x, y], axis=1), rng.uniform(0.3, 1.1))


def draw_slash(writer: Writer, box: Box) -> None:
    """Cancel one or two characters of `box` with a short diagonal stroke each."""
    rng = writer.rng
    x, lean = box.x + box.width * rng.uniform(0.2, 0.8), writer.em * rng.uniform(-0.7, 0.7)
    for index in range(rng.choice((1, 1, 2))):
        center = x + index * writer.em / 2
        overshoot = writer.em * rng.uniform(-0.05, 0.3)
        writer.draw_freehand(
            [(center - lean, box.y - overshoot), (center + lean, box.bottom + overshoot)], 0.5
        )


def draw_dot(writer: Writer, box: Box) -> None:
    """Draw the dot or blot of a pen that rests beside `box`."""
    rng = writer.rng
    center = box.map_points((rng.random(), rng.choice((-0.25, 1.25))))
    spread = writer.em * rng.choice((0.02, 0.04, 0.14))
    offsets = [(rng.gauss(0, spread), rng.gauss(0, spread)) for _ in range(14)]
    writer.pen.draw_stroke(np.array(offsets + center, np.float32))


def draw_strike(writer: Writer, box: Box) -> None:
    rng = writer.rng
    for _ in range(rng.choice((1, 1, 2, 3))):
        ends = [(-0.1, rng.uniform(0, 1.1)), (1.1, rng.uniform(0, 1.1))]
        writer.draw_freehand(box.map_points(ends))


def draw_scribble(writer: Writer, box: Box) -> None:
    rng = writer.rng
    count = rng.randint(5, 16)
    points = [
        (index / count + rng.gauss(0, 0.1), index % 2 + rng.gauss(0, 0.15))
        for index in range(count)
    ]
    zigzag = np.array(points)[:, :: rng.choice((1, -1))]
    bounds = box._replace(width=min(box.width, writer.em * 2.5))
    writer.draw_freehand(interpolate_spline(bounds.map_points(zigzag)))


def draw_connector(writer: Writer, box: Box) -> None:
    """Draw a long line that leaves `box`, with or without an arrowhead."""
    rng = writer.rng
    start = np.array([box.center[0], box.bottom], np.float32)
    offset = np.array([rng.gauss(0, 4), rng.gauss(0, 3)], np.float32) * writer.em
    bend = offset[::-1] * (rng.gauss(0, 0.12), rng.gauss(0, 0.12))
    end = start + offset
    writer.draw_freehand(interpolate_spline([start, start + offset / 2 + bend, end]))
    if rng.random() < 0.4:
        direction = offset / (np.linalg.norm(offset) + 1) * writer.em * 0.4
        side = direction[::-1] * (0.6, -0.6)
        writer.draw_freehand([end - direction + side, end, end - direction - side], 0.5)


def draw_divider(writer: Writer, box: Box) -> None:
    """Draw a long, nearly straight line that separates pieces of working."""
    rng = writer.rng
    offset = np.array([rng.gauss(0, 0.05), 1], np.float32)[:: rng.choice((1, -1))] * rng.uniform(
        2, 18
    )
    writer.draw_freehand(offset * [[-writer.em], [writer.em]] / 2 + box.center, rng.uniform(0.4, 1))


def draw_hatching(writer: Writer, box: Box) -> None:
    rng = writer.rng
    draw_frame(writer, box)
    lean = box.height * rng.uniform(0.2, 0.8)
    for x in np.arange(box.x, box.right - lean, writer.em * rng.uniform(0.3, 0.9)):
        top = (x + lean + rng.gauss(0, 4), box.y + rng.gauss(3, 5))
        writer.draw_freehand([top, (x + rng.gauss(0, 4), box.bottom + rng.gauss(-3, 5))])


def draw_star(writer: Writer, box: Box) -> None:
    angles = np.arange(6) * 0.8 * np.pi + writer.rng.random()
    points = np.stack([np.cos(angles), np.sin(angles)], axis=1)
    writer.draw_freehand(points * writer.em * writer.rng.uniform(0.5, 1.1) + (box.x, box.y), 2)


def draw_score(writer: Writer, box: Box) -> None:
    rng = writer.rng
    score = rng.choice((f"−{rng.randint(1, 9)}", str(rng.randint(60, 100)), "A", "?", "优", "B+"))
    writer.write_text(score, box.right, box.bottom + writer.em, scale=rng.uniform(1.2, 3.2))


def write_correct_answer(writer: Writer, box: Box) -> None:
    rng = writer.rng
    x = rng.choice((box.x - writer.em * rng.uniform(2, 4), box.right + writer.em * rng.random()))
    answer = rng.choice((rng.choice("①①②③④⑤⑥ABCD"), text.create_short_answer(rng, False)))
    baseline = box.bottom + writer.em * rng.gauss(0, 0.5)
    writer.write_text(answer, x, baseline, scale=rng.uniform(0.9, 1.4))


def draw_brace(writer: Writer, box: Box) -> None:
    points = [(1, 0), (0.5, 0.1), (0.5, 0.42), (0, 0.5), (0, 0.5), (0.5, 0.58), (0.5, 0.9), (1, 1)]
    bounds = Box(box.x - writer.em, box.y, writer.em * 0.7, writer.em * writer.rng.uniform(2, 6))
    writer.draw_freehand(interpolate_spline(bounds.map_points(points)))


def draw_small_shape(writer: Writer, box: Box) -> None:
    """Draw a character-sized parallelogram, trapezium or triangle after `box`."""
    rng = writer.rng
    left, right = rng.choice(((0, 1), (0.3, 1.3), (0.25, 0.75), (0.5, 0.5)))
    bounds = Box(box.right + writer.em / 2, box.y, writer.em * rng.uniform(1, 2), writer.em)
    writer.draw_freehand(bounds.map_points([(left, 0), (0, 1), (1, 1), (right, 0), (left, 0.05)]))


def draw_loops(writer: Writer, box: Box) -> None:
    """Draw the flat, overlapping loops that hide a mistake."""
    rng = writer.rng
    bounds = Box(box.x, box.y, writer.em * rng.uniform(1, 2.5), writer.em * rng.uniform(0.4, 1.1))
    loops = bounds.get_ellipse(rng.random(), rng.uniform(2.5, 6)) - bounds.center
    loops *= np.linspace(1, rng.uniform(0.2, 0.9), len(loops))[:, None]
    loops[:, 1] += loops[:, 0] * rng.gauss(-0.2, 0.2)
    drift = np.linspace((0, 0), (rng.gauss(0, 10), rng.gauss(0, 7)), len(loops))
    writer.draw_freehand(loops + drift + bounds.center, 1.5)


def draw_highlight(writer: Writer, box: Box) -> None:
    rng = writer.rng
    stroke = box.map_points(np.linspace((0, rng.gauss(0.5, 0.15)), (1, rng.gauss(0.5, 0.15)), 12))
    stroke = warp_points(rng, stroke, writer.em * 0.12, writer.em * 4) * SUPERSAMPLING
    thickness = int(writer.em * rng.uniform(0.55, 1) * SUPERSAMPLING)
    draw_polyline(writer.pen.coverage, stroke, rng.uniform(180, 255), thickness)


# Marks with their sampling weights, by what they are drawn on.
ANSWER_MARKS = {
    draw_tick: 7, draw_cross: 1.6, draw_circle: 1, draw_strike: 1, draw_score: 1,
    write_correct_answer: 3.5,
}  # fmt: skip
CORRECTION_MARKS = {
    draw_scribble: 2, draw_strike: 2, draw_circle: 0.6, draw_cross: 0.4, draw_loops: 0.5,
}  # fmt: skip
PRINT_MARKS = {
    draw_underline: 4, draw_circle: 2.5, draw_strike: 1.6, draw_tick: 1.6, draw_cross: 0.8,
    draw_connector: 1.3, draw_frame: 0.5, draw_star: 0.25, draw_scribble: 0.25,
    draw_divider: 0.7, draw_slash: 1.8, draw_dot: 1, draw_brace: 0.4,
    draw_small_shape: 0.4,
}  # fmt: skip
