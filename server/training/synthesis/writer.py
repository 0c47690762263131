"""A simulated person with one pen and one style of handwriting."""

from random import Random

import cv2
import numpy as np
from numpy.typing import ArrayLike

from training.synthesis.assets import load_asset
from training.synthesis.geometry import (
    Array,
    Box,
    Color,
    Glyph,
    Stroke,
    choose_weighted,
    create_rotation,
    draw_polyline,
    resample_stroke,
    warp_points,
)
from training.synthesis.templates import create_template_glyph, has_template

SUPERSAMPLING = 2
CHINESE_SOURCE_WEIGHTS = {
    "stroke_order": 5, "jason": 2, "long-cang": 2.5, "zhi-mang-xing": 1, "liu-jian-mao-cao": 0.5,
}  # fmt: skip
CHINESE_SCALE = 1.25


def choose_pen_color(rng: Random, pen_type: str, print_color: Color) -> Color:
    """Return the pen's blue, green and red values on white paper."""
    if pen_type == "print_tone":
        return print_color
    if pen_type == "highlighter":
        colors = ((90, 250, 250), (130, 250, 170), (90, 245, 255), (225, 175, 255), (110, 205, 255))
        dilution = rng.uniform(0, 0.5)
        return tuple(value + (255 - value) * dilution for value in rng.choice(colors))
    if pen_type == "red":
        green = rng.uniform(15, 150)
        return green + rng.uniform(-10, 50), green, rng.uniform(max(135, green + 70), 255)
    if pen_type == "blue":
        red = rng.uniform(10, 110)
        return red + rng.uniform(45, 140), red + rng.uniform(-10, 45), red
    grey = rng.uniform(60, 185) if pen_type == "pencil" else rng.uniform(0, 50)
    return grey + rng.uniform(-3, 9), grey, grey + rng.uniform(-3, 4)


class Writer:
    """Draws into `coverage`, a supersampled layer of the sheet. Arguments are sheet pixels."""

    def __init__(
        self, rng: Random, shape: tuple[int, int], em: float, pen_type: str, print_color: Color
    ) -> None:
        self.rng = rng
        self.em = em
        self.coverage = np.zeros((shape[0] * SUPERSAMPLING, shape[1] * SUPERSAMPLING), np.uint8)
        self.color = choose_pen_color(rng, pen_type, print_color)
        self.grain = rng.uniform(0.05, 0.3) if pen_type == "pencil" else rng.uniform(0, 0.12)
        self.height = em * rng.triangular(0.52, 1.45, 0.8)
        self.pen_width = em * rng.triangular(0.025, 0.13, 0.045) * (self.height / em) ** 0.3
        self.pressure_variation = rng.uniform(0.05, 0.45 if pen_type == "pencil" else 0.25)
        self.sloppiness = rng.uniform(0.15, 0.65) if rng.random() < 0.55 else rng.uniform(0.7, 1.5)
        self.slant = rng.gauss(0.06, 0.13)
        self.rise = rng.gauss(0.06, 0.07)
        self.aspect = rng.uniform(0.72, 1.25)
        self.gap = rng.triangular(0.02, 0.48, 0.14)
        self.operator_gap = rng.choice((0, 0, 0.15, 0.5))
        self.zero_scale = rng.choice((1, 1, 0.8, 0.6))
        self.size_variation = rng.uniform(0.04, 0.17)
        self.join_probability = rng.choice((0, 0, 0.15, 0.4, 0.75))
        self.chinese_source = choose_weighted(rng, CHINESE_SOURCE_WEIGHTS)
        self.font_source = rng.choice(sorted(load_asset("glyphs")["latin"]))
        self.digit_source = rng.choice(("templates", "templates", "symbols", self.font_source))
        self.letter_source = rng.choice(
            ("trajectories", "templates", self.font_source, self.font_source)
        )
        self.variant_offset = rng.randrange(1000)
        if rng.random() < 0.27:
            self.adopt_neat_style()

    def adopt_neat_style(self) -> None:
        """Write small, upright and evenly, which is the hardest to tell from print."""
        rng = self.rng
        self.height = self.em * rng.uniform(0.6, 0.95)
        self.pen_width = self.em * rng.uniform(0.035, 0.085)
        self.sloppiness, self.size_variation = rng.uniform(0.1, 0.4), rng.uniform(0.03, 0.09)
        self.slant, self.rise = rng.gauss(0.03, 0.07), rng.gauss(0.02, 0.04)
        self.aspect, self.gap = rng.uniform(0.8, 1.15), rng.uniform(0.08, 0.3)
        self.pressure_variation, self.join_probability = rng.uniform(0.02, 0.15), 0

    def draw_stroke(self, points: Stroke) -> None:
        """Draw one stroke that is thinner and lighter where the pen lands and lifts."""
        rng = self.rng
        points = points * SUPERSAMPLING
        width = self.pen_width * SUPERSAMPLING * rng.uniform(0.85, 1.15)
        intensity = 255 * (1 - self.pressure_variation * rng.random())
        start, end = int(len(points) * rng.uniform(0, 0.2)), int(len(points) * rng.uniform(0.7, 1))
        draw_polyline(self.coverage, points, intensity * 0.85, max(1, round(width * 0.65 - 1)))
        draw_polyline(self.coverage, points[start : end + 1], intensity, max(1, round(width - 1.3)))

    def draw_freehand(self, points: ArrayLike, unsteadiness: float = 1.0) -> None:
        stroke = resample_stroke(points, self.em / 7)
        stroke = warp_points(self.rng, stroke, self.em * 0.11 * unsteadiness, self.em * 7)
        self.draw_stroke(
            warp_points(self.rng, stroke, self.em * 0.025 * unsteadiness, self.em * 1.4)
        )

    def paste_ink(self, coverage: Array, x: float, y: float) -> None:
        """Add photographed ink, given at the supersampled resolution."""
        region = self.coverage[max(0, int(y * SUPERSAMPLING)) :, max(0, int(x * SUPERSAMPLING)) :]
        region = region[: coverage.shape[0], : coverage.shape[1]]
        np.maximum(region, coverage[: region.shape[0], : region.shape[1]], out=region)

    def choose_glyph(self, character: str) -> Glyph:
        glyph_sets = load_asset("glyphs")
        if "一" <= character <= "鿿":
            return self.choose_chinese_glyph(glyph_sets["chinese"][self.chinese_source], character)
        source = self.letter_source if character.islower() else self.digit_source
        variants = glyph_sets["latin"].get(source, {}).get(character)
        if variants is None and has_template(character):
            variant_index = self.variant_offset // ord(character) + (self.rng.random() < 0.2)
            return create_template_glyph(self.rng, character, variant_index)
        if character in "²³":
            return [
                stroke * 0.5 - np.array([0, 0.6], np.float32)
                for stroke in self.choose_glyph("23"[character == "³"])
            ]
        return self.rng.choice(variants or glyph_sets["latin"]["jason"].get(character, [[]]))

    def choose_chinese_glyph(self, glyphs: dict[str, list[Glyph]], character: str) -> Glyph:
        """Return `character`, or any other where the source lacks it."""
        rng = self.rng
        glyph = (glyphs.get(character) or rng.choice(list(glyphs.values())))[0]
        if self.chinese_source == "stroke_order":
            glyph = self.loosen_strokes(glyph)
        return [stroke * CHINESE_SCALE + np.array([0, 0.1], np.float32) for stroke in glyph]

    def loosen_strokes(self, glyph: Glyph) -> Glyph:
        """Move and resize each stroke a little, and join some to the one before."""
        rng = self.rng
        strokes: Glyph = []
        for stroke in glyph:
            if len(stroke) > 6 and rng.random() < 0.7:
                stroke = stroke[2:]  # The brush's entry hook, which a pen does not make.
            center = stroke[len(stroke) // 2]
            shift = (
                np.array([rng.gauss(0, 0.025), rng.gauss(0, 0.025)], np.float32) * self.sloppiness
            )
            stroke = (stroke - center) * rng.gauss(1, 0.12 * self.sloppiness) + center + shift
            is_near = bool(strokes) and np.abs(strokes[-1][-1] - stroke[0]).sum() < 0.55
            if is_near and rng.random() < self.join_probability:
                strokes[-1] = np.concatenate([strokes[-1], stroke])
            else:
                strokes.append(stroke)
        return strokes

    def shape_text(self, text: str) -> Glyph:
        """Return the strokes of `text`, with digits 1 high, starting at the origin."""
        rng = self.rng
        strokes: Glyph = []
        x = 0.0
        for character in text:
            glyph = self.choose_glyph(character)
            if not glyph:
                x += 0.5
                continue
            operator_gap = self.operator_gap * rng.uniform(0.5, 1.5) * (character in "+−×÷=")
            x += operator_gap
            size = rng.gauss(1, self.size_variation * (0.5 if character.isalpha() else 1))
            size *= self.zero_scale if character == "0" else 1
            slant = self.slant + rng.gauss(0, 0.07 * self.sloppiness)
            matrix = np.array([[self.aspect, -self.rise], [-slant, 1]], np.float32) * size
            points = warp_points(rng, np.concatenate(glyph), 0.055 * self.sloppiness, 1.4)
            left, right = points[:, 0].min(), points[:, 0].max()
            points = (points - np.array([left, 0], np.float32)) @ matrix
            points += np.array([x, rng.gauss(0, 0.06 * self.sloppiness)], np.float32)
            parts = np.split(points, np.cumsum([len(stroke) for stroke in glyph[:-1]], dtype=int))
            is_cursive = character.islower() and rng.random() < self.join_probability
            if is_cursive and strokes and np.abs(strokes[-1][-1] - parts[0][0]).sum() < 0.8:
                parts[0] = np.concatenate([strokes[-1][-1:], parts[0]])
            strokes += parts
            gap = self.gap * (0.4 if character.islower() else 1) + rng.gauss(0.03, 0.04)
            x += max(0.15, (right - left) * self.aspect * size) + gap + operator_gap
        return strokes

    def write_text(
        self,
        text: str,
        x: float,
        baseline: float,
        *,
        scale: float = 1.0,
        centered_width: float | None = None,
        angle: float = 0,
    ) -> Box:
        """Write from `x`, or squeezed and centred in the `centered_width` that starts there."""
        rng = self.rng
        height = self.height * scale * rng.uniform(0.9, 1.1)
        strokes = self.shape_text(text)
        width = max((float(stroke[:, 0].max()) for stroke in strokes), default=0) * height + 1
        squeeze = 1.0
        if centered_width is not None:
            squeeze = min(1.0, max(0.6, centered_width * rng.uniform(0.85, 1.2) / width))
            x += (centered_width - width * squeeze) / 2 + rng.gauss(0, 0.18 * height)
        slope = rng.gauss(0, 0.025 * self.sloppiness)
        matrix = np.array([[squeeze, slope], [0, squeeze**0.4]], np.float32) * height
        matrix = matrix @ create_rotation(angle)
        for stroke in strokes:
            self.draw_stroke(stroke @ matrix + np.array([x, baseline], np.float32))
        return Box(x, baseline - height, width * squeeze, height)

    def write_fraction(self, numerator: str, denominator: str, x: float, baseline: float) -> Box:
        width = self.height * (0.3 + 0.5 * max(len(numerator), len(denominator)))
        y = baseline - self.height * 0.4
        self.write_text(numerator, x, y - self.height * 0.15, scale=0.75, centered_width=width)
        self.draw_freehand([(x, y), (x + width, y + self.rng.gauss(0, 2))])
        self.write_text(denominator, x, y + self.height * 0.9, scale=0.75, centered_width=width)
        return Box(x, y - self.height, width, 2 * self.height)

    def get_coverage(self) -> Array:
        """Return the layer at the sheet's resolution."""
        scale = 1 / SUPERSAMPLING
        return cv2.resize(self.coverage, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
