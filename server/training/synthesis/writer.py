"""A simulated person with one pen and one style of handwriting."""

from copy import copy
from random import Random

import cv2
import numpy as np
from numpy.typing import ArrayLike

from training.synthesis.assets import WORD_HEIGHT_PX, Word, load_asset, load_numerals
from training.synthesis.geometry import (
    Box,
    Color,
    Glyph,
    create_rotation,
    resample_stroke,
    warp_points,
)
from training.synthesis.pen import SUPERSAMPLING, Pen
from training.synthesis.templates import create_template_glyph, has_template

STROKE_ORDER_SHARE = 0.3
PHOTOGRAPHED_WORD_SHARE = 0.22
CHINESE_SCALE = 1.25


class Writer:
    """Writes and draws with `pen`. Arguments are sheet pixels."""

    def __init__(
        self, rng: Random, shape: tuple[int, int], em: float, pen_type: str, print_color: Color
    ) -> None:
        self.rng = rng
        self.em = em
        self.height = em * rng.triangular(0.52, 1.45, 0.8)
        width_share = rng.triangular(0.025, 0.12, 0.06 if pen_type == "black" else 0.045)
        self.pen = Pen(
            rng, shape, em * width_share * (self.height / em) ** 0.6, pen_type, print_color
        )
        # Only a pen that differs from print can use a ruler and still be told from a figure.
        self.has_ruler = rng.random() < 0.5 and (
            pen_type in ("red", "blue") or (self.pen.grain > 0.2 and self.pen.color[1] > 100)
        )
        self.choose_style()
        if rng.random() < 0.38:
            self.adopt_neat_style()
            self.pen.width = min(self.pen.width, self.height * 0.13)

    def choose_style(self) -> None:
        rng = self.rng
        self.sloppiness = rng.uniform(0.15, 0.65) if rng.random() < 0.55 else rng.uniform(0.7, 1.5)
        self.slant = rng.gauss(0.06, 0.13)
        self.rise = rng.gauss(0.06, 0.07)
        self.aspect = rng.uniform(0.72, 1.25)
        self.gap = rng.triangular(0.02, 0.48, 0.14)
        self.operator_gap = rng.choice((0, 0, 0.15, 0.5))
        self.zero_scale = rng.choice((1, 1, 0.8, 0.6))
        self.size_variation = rng.uniform(0.04, 0.17)
        self.join_probability = rng.choice((0, 0, 0.15, 0.4, 0.75))
        self.chinese_source = (
            "stroke_order"
            if rng.random() < STROKE_ORDER_SHARE
            else rng.choice(sorted(load_asset("glyphs")["chinese"]))
        )
        self.words: list[Word] = (
            rng.choice(load_asset("words")) if rng.random() < PHOTOGRAPHED_WORD_SHARE else []
        )
        self.font_source = rng.choice(sorted(load_asset("glyphs")["latin"]))
        self.digit_source = rng.choice(
            ("templates", "templates", "templates", "symbols", self.font_source, self.font_source)
        )
        self.letter_source = rng.choice(
            ("trajectories", "templates", self.font_source, self.font_source)
        )
        self.retrace_probability = rng.uniform(0.3, 1) if rng.random() < 0.07 else 0.02
        self.variant_offset = rng.randrange(1000)

    def adopt_neat_style(self) -> None:
        """Write small, upright and evenly, which is the hardest to tell from print."""
        rng = self.rng
        self.height = self.em * rng.uniform(0.6, 0.95)
        self.sloppiness, self.size_variation = rng.uniform(0.1, 0.4), rng.uniform(0.03, 0.09)
        self.slant, self.rise = rng.gauss(0.03, 0.07), rng.gauss(0.02, 0.04)
        self.aspect, self.gap = rng.uniform(0.75, 1.15), rng.uniform(0.08, 0.4)
        self.join_probability = 0

    def share_ink(self) -> "Writer":
        """Return another writer, often a neat one, who uses this one's ink."""
        other = copy(self)
        other.pen = copy(self.pen)
        other.pen.width = self.em * self.rng.triangular(0.025, 0.09, 0.045)
        other.choose_style()
        if self.rng.random() < 0.6:
            other.adopt_neat_style()
        return other

    def draw_freehand(self, points: ArrayLike, unsteadiness: float = 1.0) -> None:
        stroke = resample_stroke(points, self.em / 7)
        stroke = warp_points(self.rng, stroke, self.em * 0.11 * unsteadiness, self.em * 7)
        self.pen.draw_stroke(
            warp_points(self.rng, stroke, self.em * 0.025 * unsteadiness, self.em * 1.4)
        )

    def draw_straight(self, points: ArrayLike) -> None:
        self.draw_freehand(points, 0.05 if self.has_ruler else self.rng.uniform(0.7, 1.6))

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

    def choose_word(self, text: str) -> Word:
        """Return a photographed word of about the length of `text`, with digits if it has any."""

        def measure_difference(word: Word) -> float:
            return abs(len(word.text) - len(text))

        words = self.words if text.isalpha() else load_numerals()
        return min(self.rng.choices(words, k=8), key=measure_difference)

    def paste_words(
        self, text: str, x: float, baseline: float, height: float, centered_width: float | None
    ) -> Box:
        """Paste a photographed word for each word of `text`."""
        scale = height * 1.35 * SUPERSAMPLING / WORD_HEIGHT_PX
        coverages = [
            cv2.resize(self.choose_word(part).coverage, None, fx=scale * self.aspect, fy=scale)
            for part in text.split()
        ]
        widths = [coverage.shape[1] / SUPERSAMPLING + height * 0.4 for coverage in coverages]
        if centered_width is not None:
            x += (centered_width - sum(widths) + height * 0.4) / 2
        for index, coverage in enumerate(coverages):
            top = baseline - (height + len(coverage) / SUPERSAMPLING) / 2
            self.pen.paste_ink(coverage, x + sum(widths[:index]), top)
        return Box(x, baseline - height, sum(widths), height)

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
        if self.words and angle == 0 and (len(text) > 1 or text.isdigit()) and max(text) < "一":
            return self.paste_words(text, x, baseline, height, centered_width)
        strokes = self.shape_text(text)
        width = max((float(stroke[:, 0].max()) for stroke in strokes), default=0) * height + 1
        squeeze = 1.0
        if centered_width is not None:
            squeeze = min(1.0, max(0.6, centered_width * rng.uniform(0.85, 1.2) / width))
            x += (centered_width - width * squeeze) / 2 + rng.gauss(0, 0.18 * height)
        slope = rng.gauss(0, 0.025 * self.sloppiness)
        matrix = np.array([[squeeze, slope], [0, squeeze**0.4]], np.float32) * height
        matrix = matrix @ create_rotation(angle)
        is_retraced = rng.random() < self.retrace_probability
        for stroke in strokes:
            points = stroke @ matrix + np.array([x, baseline], np.float32)
            self.pen.draw_stroke(points)
            if is_retraced:
                self.pen.draw_stroke(warp_points(rng, points, height * 0.07, height))
        return Box(x, baseline - height, width * squeeze, height)

    def write_fraction(self, numerator: str, denominator: str, x: float, baseline: float) -> Box:
        width = self.height * (0.3 + 0.5 * max(len(numerator), len(denominator)))
        y = baseline - self.height * 0.4
        self.write_text(numerator, x, y - self.height * 0.15, scale=0.75, centered_width=width)
        self.draw_freehand([(x, y), (x + width, y + self.rng.gauss(0, 2))])
        self.write_text(denominator, x, y + self.height * 0.9, scale=0.75, centered_width=width)
        return Box(x, y - self.height, width, 2 * self.height)
