"""Clip art, drawings and ornaments. Each `add_` function fills `area` of the sheet."""

import cv2
import numpy as np

from training.synthesis import fonts, text
from training.synthesis.assets import choose_image, crop_randomly
from training.synthesis.figure_blocks import FigureWeights, fill_with_figures, print_diagram
from training.synthesis.geometry import (
    Array,
    Box,
    Color,
    create_noise,
    create_rotation,
    interpolate_spline,
)
from training.synthesis.sheet import Sheet, mix_with_white

EMOJI_FONT = "noto-emoji-emoji.ttf"
FIRST_EMOJI_CODE_POINT = 0x1F300


def load_clip_art(sheet: Sheet, box: Box) -> Array:
    picture = choose_image(sheet.rng, "clip_art")
    scale = min(box.width / picture.shape[1], box.height / picture.shape[0])
    return cv2.resize(picture, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)


def print_clip_art(sheet: Sheet, box: Box) -> None:
    rng = sheet.rng
    count = rng.choice((1, 1, 1, 3))
    picture = load_clip_art(sheet, box._replace(width=box.width / count))
    if rng.random() < 0.45:
        picture = cv2.cvtColor(cv2.cvtColor(picture, cv2.COLOR_BGR2GRAY), cv2.COLOR_GRAY2BGR)
    for index in range(count):
        sheet.print_picture(picture, box.x + index * picture.shape[1], box.y)


def print_line_art(sheet: Sheet, box: Box) -> None:
    rng = sheet.rng
    picture = load_clip_art(sheet, box)
    edges = cv2.morphologyEx(picture, cv2.MORPH_GRADIENT, np.ones((rng.choice((2, 2, 3)),) * 2))
    coverage = cv2.convertScaleAbs(edges.max(axis=2), alpha=rng.uniform(1.2, 4))
    if rng.random() < 0.3:  # Stippled shading.
        is_dot = create_noise(rng, coverage.shape, 2.5) * 70 > picture.min(axis=2)
        coverage[is_dot] = 220
    sheet.print_coverage(coverage, box.x, box.y, sheet.color)


def print_silhouettes(sheet: Sheet, box: Box) -> None:
    """Print small solid figures, like the people and weights in a physics diagram."""
    rng = sheet.rng
    for x in np.arange(box.x, box.right, sheet.em * 2.5):
        size = sheet.em * rng.uniform(1.5, 4)
        picture = load_clip_art(sheet, Box(0, 0, size, size))
        coverage = cv2.convertScaleAbs(255 - picture.min(axis=2), alpha=3)
        y = rng.uniform(box.y, box.bottom - size)
        sheet.print_coverage(coverage, float(x), y, tuple(value / 2 for value in sheet.color))


def render_emoji(sheet: Sheet, size: int) -> Array:
    code_points = sorted(
        code for code in fonts.list_code_points(EMOJI_FONT) if code >= FIRST_EMOJI_CODE_POINT
    )
    character = chr(sheet.rng.choice(code_points))
    return np.pad(fonts.render_character(character, EMOJI_FONT, size).coverage, 4)


def print_outline_emoji(sheet: Sheet, box: Box) -> None:
    rng = sheet.rng
    size = max(32, int(box.height * rng.uniform(0.4, 0.9)) // 32 * 32)
    thinning = max(1, round(size * rng.uniform(0.015, 0.04)))
    coverage = cv2.erode(render_emoji(sheet, size), np.ones((thinning, thinning), np.uint8))
    sheet.print_coverage(coverage, box.x, box.y, sheet.color)


def print_large_outline(sheet: Sheet, box: Box) -> None:
    """Print the long, even curves of a drawing that is larger than a crop."""
    rng = sheet.rng
    contours, _ = cv2.findContours(
        render_emoji(sheet, 256) // 128, cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE
    )
    scale, width = box.height / 256 * rng.uniform(0.9, 1.2), rng.randint(2, 4)
    for contour in contours:
        if len(contour) > 40 and rng.random() < 0.6:
            points = cv2.blur(contour[:, 0].astype(np.float32), (1, 9))[::3]
            points = points[: int(len(points) * min(1, rng.uniform(0.3, 1.5)))]
            sheet.print_line(points * scale + (box.x, box.y), width=width)


def print_symmetric_drawing(sheet: Sheet, box: Box) -> None:
    """Print a body with mirrored open curves, like the limbs in an illustration."""
    rng = sheet.rng
    width = rng.choice((1, 2, 2, 3))
    body = Box(box.x + box.width * 0.3, box.y, box.width * 0.4, box.height * 0.6)
    outline = body.get_ellipse()
    sheet.print_line(outline, width=width)
    rng.choice((print_line_art, print_clip_art))(sheet, body.grow(-min(body[2:]) * 0.2))
    for _ in range(rng.randint(2, 4)):
        steps = [(rng.gauss(0.08, 0.1), rng.gauss(0.15, 0.1)) for _ in range(rng.randint(1, 3))]
        start = outline[rng.randrange(9)]
        curve = interpolate_spline(start + np.cumsum([(0, 0), *steps], axis=0) * box.height, 8)
        sheet.print_line(curve, width=width)
        sheet.print_line(curve * (-1, 1) + (2 * body.center[0], 0), width=width)


def print_textbook_figure(sheet: Sheet, box: Box) -> None:
    rng = sheet.rng
    figure = choose_image(rng, "textbook_figures")
    scale = sheet.em * rng.uniform(8, 16) / max(figure.shape)
    crop = crop_randomly(rng, figure, box.width / scale, box.height / scale)
    if rng.random() < 0.7:
        crop = crop.min(axis=2, keepdims=True)
    picture = cv2.resize(crop, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    sheet.print_picture(np.atleast_3d(picture), box.x, box.y)


def print_photograph(sheet: Sheet, box: Box) -> None:
    """Print a textured picture that stands for a photograph or a painting."""
    rng = sheet.rng
    subject = load_clip_art(sheet, box)
    shape = subject.shape
    octaves = [create_noise(rng, shape[:2], size) * rng.uniform(0, 25) for size in (2, 6, 18, 60)]
    tone = np.sum(octaves, axis=0)
    colors = create_noise(rng, shape, rng.uniform(20, 90)) * rng.uniform(0, 40)
    picture = (rng.uniform(90, 230) + tone[..., None] + colors) * (subject / 300 + 0.15)
    if rng.random() < 0.5:
        picture[:] = picture.mean(axis=2, keepdims=True)
    sheet.print_picture(np.array(picture.clip(0, 255), np.uint8), box.x, box.y)


def print_contour_drawing(sheet: Sheet, box: Box) -> None:
    """Print nested smooth outlines with a fringe, like a cell or a leaf in a science paper."""
    rng = sheet.rng
    color, width = sheet.choose_line_color(), rng.choice((1, 1, 2, 3))
    box = box._replace(width=box.width * rng.uniform(0.3, 1))
    for index in range(rng.randint(3, 9)):
        size = 1 if index == 0 else rng.uniform(0.08, 0.4)
        origin = box.map_points([rng.uniform(0.15, 0.85) * (1 - size) for _ in range(2)])
        part = Box(origin[0], origin[1], box.width * size, box.height * size)
        points = part.get_ellipse()[:40:4] - part.center
        points *= np.array([[rng.uniform(0.7, 1.1)] for _ in points], np.float32)
        outline = interpolate_spline([*points, points[0]], 7) + part.center
        if rng.random() < 0.25:
            sheet.print_fill(outline, mix_with_white(color, rng.uniform(0.15, 1)))
        sheet.print_line(outline, color, width)
        if index == 0 and rng.random() < 0.4:
            reach = rng.choice((0.08, -0.15))
            for point in outline:
                sheet.print_line([point, point + (point - part.center) * reach], color, 1)


def print_ornament(sheet: Sheet, box: Box) -> None:
    """Print a row of stars, flowers or polygons, each around a character."""
    rng = sheet.rng
    radius = sheet.em * rng.uniform(0.7, 1.4)
    corner_count, depth = rng.randint(4, 10), rng.choice((1, 0.8, 0.7, 0.5))
    angles = np.linspace(0, 2 * np.pi, 2 * corner_count + 1) + rng.choice((0, rng.random()))
    radii = np.where(np.arange(len(angles)) % 2, depth, 1) * radius
    outline = np.stack([np.cos(angles) * radii, np.sin(angles) * radii], axis=1)
    if rng.random() < 0.4:
        outline = interpolate_spline(outline)
    color, width = sheet.choose_line_color(), rng.randint(1, 2)
    for x in np.arange(box.x + radius, box.right, radius * rng.uniform(2.2, 3.2)):
        sheet.print_line(np.add(outline, (x, box.center[1])), color, width)
        baseline = box.center[1] + sheet.em * 0.35
        sheet.print_text(sheet.create_phrase(1)[0], x, baseline, is_centered=True)


def add_line_art(sheet: Sheet, area: Box) -> None:
    weights: FigureWeights = {
        print_line_art: 3,
        print_silhouettes: 2.5,
        print_outline_emoji: 1.5,
        print_large_outline: 2,
        print_symmetric_drawing: 1.8,
        print_textbook_figure: 3.5,
        print_contour_drawing: 1.6,
        print_ornament: 1,
        print_diagram: 0.6,
    }
    fill_with_figures(sheet, area, weights)


def add_pictures(sheet: Sheet, area: Box) -> None:
    fill_with_figures(
        sheet, area, {print_clip_art: 3, print_silhouettes: 1.5, print_photograph: 1.5}
    )


def print_branch(sheet: Sheet, start: Array, offset: Array, color: Color, depth: int) -> None:
    sheet.print_line([start, start + offset], color, max(1, depth - 1))
    for _ in range(sheet.rng.randint(2, 3) if depth else 0):
        turned = offset @ create_rotation(sheet.rng.gauss(0, 35)) * sheet.rng.uniform(0.5, 0.8)
        print_branch(sheet, start + offset * sheet.rng.uniform(0.5, 1), turned, color, depth - 1)


def add_painting(sheet: Sheet, area: Box) -> None:
    """Add a soft, pale illustration with a caption and notes written across it."""
    rng = sheet.rng
    strength, is_grey = rng.uniform(0.25, 0.95), rng.random() < 0.2
    for _ in range(rng.randint(4, 9)):
        size = area.height * rng.uniform(0.5, 1)
        subject = load_clip_art(sheet, Box(0, 0, size * 1.5, size))
        darkness = cv2.GaussianBlur(255 - subject, (0, 0), rng.uniform(0.4, 2)).astype(np.float32)
        if is_grey:
            darkness[:] = darkness.mean(axis=2, keepdims=True)
        texture = 1 + create_noise(rng, subject.shape[:2], rng.uniform(3, 25)) * rng.uniform(
            0, 0.25
        )
        picture = (255 - darkness * texture[..., None] * strength).clip(0, 255).astype(np.uint8)
        sheet.print_picture(
            picture, area.x + area.width * rng.uniform(-0.1, 0.9), area.bottom - size
        )
    for _ in range(rng.choice((0, 6))):
        root, trunk = area.map_points((rng.random(), 1)), np.array([0, -area.height * 0.45])
        color = mix_with_white(rng.choice((sheet.accent_color, (50, 70, 90))), strength * 0.7)
        print_branch(sheet, root, trunk, color, 4)
    for baseline in np.arange(area.y + sheet.em, area.bottom, sheet.em * rng.uniform(1.2, 2)):
        x = area.x + area.width * rng.uniform(0, 0.5)
        if rng.random() < 0.25:
            sheet.print_text(
                sheet.create_phrase(6), x, baseline, sheet.style.scale(rng.uniform(0.6, 1.1))
            )
        else:
            note = text.create_working_line(rng, sheet.is_english) + text.create_chinese(rng, 2)
            rng.choice((sheet.marker, sheet.marker, *sheet.writers)).write_text(note, x, baseline)
