"""A sheet of paper: its print layer and the people who write on it."""

from dataclasses import dataclass, replace
from itertools import product
from random import Random

import cv2
import numpy as np
from numpy.typing import ArrayLike
from PIL import Image

from training.synthesis import fonts, text
from training.synthesis.geometry import (
    Array,
    Box,
    Color,
    choose_weighted,
    draw_polyline,
    resample_stroke,
)
from training.synthesis.writer import Writer

PUPIL_PEN_WEIGHTS = {"pencil": 27, "black": 40, "print_tone": 18, "blue": 10, "red": 8}
MARKER_PEN_WEIGHTS = {"red": 70, "blue": 8, "black": 11, "pencil": 11}
CORRECTOR_PEN_WEIGHTS = {"pencil": 30, "print_tone": 25, "black": 20, "red": 15, "blue": 10}
ACCENT_COLORS = (
    (210, 150, 20), (170, 80, 20), (130, 30, 220), (40, 40, 200), (70, 140, 30), (30, 120, 235),
    (50, 60, 160), (150, 50, 110), (225, 170, 60), (110, 110, 110),
)  # fmt: skip
WHITE = (255.0, 255.0, 255.0)
FIRST_CJK_CHARACTER = "\u2190"


@dataclass(frozen=True)
class TextStyle:
    chinese_font: str
    latin_font: str
    size: float
    color: Color
    tracking: float = 0.0
    is_bold: bool = False

    @property
    def pixel_size(self) -> int:
        """Even sizes only, which halves the glyph cache."""
        return int(self.size) // 2 * 2

    def scale(self, factor: float) -> "TextStyle":
        return replace(self, size=self.size * factor)


def mix_with_white(color: Color, strength: float) -> Color:
    return tuple(255 - (255 - value) * strength for value in color)


def render_text(content: str, style: TextStyle) -> tuple[Array, float]:
    """Return the coverage, whose origin is 1 em from the left and 1.5 em down, and the advance."""
    size = style.pixel_size
    coverage: Array = np.zeros((size * 2, (size * 3 // 2) * (len(content) + 2)), np.uint8)
    cursor = float(size)
    for character in content:
        is_cjk = character >= FIRST_CJK_CHARACTER and character != "−"
        font_name = style.chinese_font if is_cjk else style.latin_font
        glyph = fonts.render_character(character, font_name, size)
        region = coverage[size * 3 // 2 + glyph.top :, round(cursor) + glyph.left :]
        region = region[: glyph.coverage.shape[0], : glyph.coverage.shape[1]]
        np.maximum(region, glyph.coverage[: len(region), : region.shape[1]], out=region)
        cursor += glyph.advance + style.tracking * size * (1 if is_cjk else 0.4)
    if style.is_bold:  # As a word processor emboldens a typeface that has no bold.
        coverage = cv2.dilate(coverage, np.ones((2, 2 + (size > 36)), np.uint8))
    return coverage[:, : int(cursor) + size // 2], cursor - size


class Sheet:
    def __init__(self, rng: Random, shape: tuple[int, int], em: int) -> None:
        self.rng = rng
        self.em = em
        self.image = np.full((*shape, 3), 255, np.uint8)
        self.is_english = rng.random() < 0.2
        self.is_traditional = rng.random() < 0.12
        grey = rng.triangular(0, 135, 25)
        self.color: Color = (grey + rng.triangular(0, 10, 0), grey, grey + rng.triangular(0, 8, 0))
        # Most papers are printed in black alone.
        accent_color = rng.choice(ACCENT_COLORS)
        self.accent_color = (
            tuple(min(255, max(0, value + rng.gauss(0, 18))) for value in accent_color)
            if rng.random() < 0.6
            else (grey * rng.uniform(0.3, 1.3),) * 3
        )
        self.style = TextStyle(
            choose_weighted(
                rng, fonts.KAI_FONTS if rng.random() < 0.25 else fonts.SONG_AND_HEI_FONTS
            ),
            choose_weighted(rng, fonts.LATIN_FONTS),
            em,
            self.color,
            rng.choice((0, 0, 0, 0.03, 0.08, 0.2)),
            rng.random() < 0.12,
        )
        self.italic_font = choose_weighted(rng, fonts.ITALIC_FONTS)
        self.pinyin_font = rng.choice((self.style.latin_font, *fonts.PINYIN_FONTS))
        self.line_width = rng.choice((1, 1, 1, 2, 2, 3))
        # OpenCV has no width between its thinnest two, so a thin line is doubled at this offset.
        self.line_spread = max(0, rng.uniform(-0.6, 1.2))
        self.line_pitch = em * rng.uniform(1.15 if self.is_english else 1.35, 2.4)
        self.answer_probability = rng.choice((0.6, 0.9, 1, 1))
        self.pupil = self.create_writer(choose_weighted(rng, PUPIL_PEN_WEIGHTS))
        self.marker = self.create_writer(choose_weighted(rng, MARKER_PEN_WEIGHTS))
        self.corrector = self.create_writer(choose_weighted(rng, CORRECTOR_PEN_WEIGHTS))
        self.writers = [self.pupil, self.marker, self.corrector]
        self.text_boxes: list[Box] = []
        self.answer_boxes: list[Box] = []

    def create_writer(self, pen_type: str) -> Writer:
        return Writer(self.rng, self.image.shape[:2], self.em, pen_type, self.color)

    def create_phrase(self, word_count: int) -> str:
        if self.is_english:
            return text.create_english(self.rng, word_count) + " "
        if self.is_traditional:
            traditional = text.create_traditional_chinese(self.rng, word_count)
            return traditional + text.create_chinese(self.rng, word_count // 2)
        return text.create_chinese(self.rng, word_count)

    def choose_line_color(self) -> Color:
        color = self.accent_color if self.rng.random() < 0.2 else self.color
        return mix_with_white(color, self.rng.choice((1, 1, 0.8, 0.55)))

    def get_region(
        self, x: int, y: int, shape: tuple[int, ...]
    ) -> tuple[Array, tuple[slice, slice]]:
        """Return the part of the sheet under an image of `shape` at `x`, `y`, and its slices."""
        region = self.image[max(y, 0) : max(y + shape[0], 0), max(x, 0) : max(x + shape[1], 0)]
        top, left = max(-y, 0), max(-x, 0)
        return region, np.s_[top : top + region.shape[0], left : left + region.shape[1]]

    def print_coverage(self, coverage: Array, x: float, y: float, color: Color) -> None:
        region, slices = self.get_region(int(x), int(y), coverage.shape)
        if region.size:
            alpha = coverage[slices] * np.float32(1 / 255)
            solid = np.tile(np.array(color, np.uint8), (*region.shape[:2], 1))
            region[:] = cv2.blendLinear(solid, region, alpha, 1 - alpha)

    def print_picture(self, picture: Array, x: float, y: float) -> None:
        region, slices = self.get_region(int(x), int(y), picture.shape)
        np.minimum(region, picture[slices], out=region)

    def print_text(
        self,
        content: str,
        x: float,
        baseline: float,
        style: TextStyle | None = None,
        *,
        is_centered: bool = False,
    ) -> Box:
        style = style or self.style
        size = style.pixel_size
        coverage, width = render_text(content, style)
        x -= width / 2 if is_centered else 0
        self.print_coverage(coverage, x - size, baseline - size * 3 // 2, style.color)
        box = Box(x, baseline - size * 0.85, width, size)
        self.text_boxes.append(box)
        return box

    def print_turned_text(
        self, content: str, center: Array, style: TextStyle, angle: float = 90
    ) -> None:
        """Print `content` around `center`, turned counter-clockwise by `angle` degrees."""
        coverage, _ = render_text(content, style)
        image = Image.fromarray(coverage).rotate(angle, Image.Resampling.BICUBIC, expand=True)
        x, y = center[0] - image.width / 2, center[1] - image.height / 2
        self.print_coverage(np.asarray(image), x, y, style.color)

    def print_line(
        self,
        points: ArrayLike,
        color: Color | None = None,
        width: int | None = None,
        dash_length: float = 0,
    ) -> None:
        segments = [points]
        if dash_length:
            samples = resample_stroke(points, dash_length / 2)
            segments = [samples[index : index + 3] for index in range(0, len(samples) - 1, 4)]
        width, spread = width or self.line_width, self.line_spread
        offsets = [(0, 0), (spread, 0), (0, spread)] if width == 1 and spread else [(0, 0)]
        for segment, offset in product(segments, offsets):
            draw_polyline(self.image, np.add(segment, offset), color or self.color, width)

    def print_fill(self, points: ArrayLike, color: Color) -> None:
        cv2.fillPoly(self.image, [np.array(points, np.int32)], color, cv2.LINE_AA)

    def write_answer(self, answer: str, slot: Box, scale: float = 1.0) -> None:
        """Write `answer` in and often across `slot`, unless the pupil skips the question."""
        rng = self.rng
        if rng.random() > self.answer_probability:
            return
        writer = self.marker if rng.random() < 0.06 else self.pupil
        baseline = slot.center[1] + writer.height * scale / 2 + rng.gauss(0, 0.13 * self.em)
        if answer.isdigit() and len(answer) > 1 and scale == 1 and rng.random() < 0.12:
            box = writer.write_fraction(
                answer[0], answer[1:], slot.center[0] - self.em / 2, baseline
            )
        elif len(answer) > 1 and scale == 1 and rng.random() < 0.2:  # It runs over the slot's end.
            box = writer.write_text(answer, slot.x + self.em * rng.uniform(-0.3, 0.7), baseline)
        else:
            box = writer.write_text(
                answer, slot.x, baseline, scale=scale, centered_width=slot.width
            )
        if rng.random() < 0.08:
            correction = text.create_short_answer(rng, self.is_english)[: len(answer)]
            writer = rng.choice(self.writers)
            baseline += rng.choice((0, rng.gauss(0, 0.4 * self.em)))
            writer.write_text(correction, slot.x, baseline, scale=scale, centered_width=slot.width)
        self.answer_boxes.append(box)
