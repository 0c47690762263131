"""A simulated pen and the layer of ink that it leaves."""

from random import Random

import cv2
import numpy as np

from training.synthesis.geometry import Array, Color, Stroke, create_noise, draw_polyline

SUPERSAMPLING = 2
# Averaging along one of these directions keeps downstrokes and weakens the strokes across them.
DOWNSTROKE_KERNELS = (np.full((5, 1), 1 / 5), np.eye(5) / 5)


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
        blue_tint = rng.uniform(-10, rng.choice((50, 50, 100)))  # From orange-red to pink.
        return green + blue_tint, green, rng.uniform(max(135, green + 70), 255)
    if pen_type == "blue":
        red = rng.uniform(10, 110)
        return red + rng.uniform(45, 140), red + rng.uniform(-10, 45), red
    grey = rng.uniform(60, 200) if pen_type == "pencil" else rng.uniform(0, 50)
    return grey + rng.triangular(-6, 20, 2), grey, grey + rng.triangular(-5, 10, 0)


class Pen:
    """Draws into `coverage`, a supersampled layer of the sheet. Arguments are sheet pixels."""

    def __init__(
        self, rng: Random, shape: tuple[int, int], width: float, pen_type: str, print_color: Color
    ) -> None:
        self.rng = rng
        self.width = width
        self.coverage = np.zeros((shape[0] * SUPERSAMPLING, shape[1] * SUPERSAMPLING), np.uint8)
        self.color = choose_pen_color(rng, pen_type, print_color)
        self.grain = rng.uniform(0.05, 0.38) if pen_type == "pencil" else rng.uniform(0, 0.12)
        self.pressure_variation = rng.uniform(0.03, 0.4 if pen_type == "pencil" else 0.22)
        self.taper = rng.uniform(0.1, 0.6)
        self.bleed = rng.uniform(0.6, 1.2) if rng.random() < 0.6 and width > 1.6 else 0
        self.downstroke_emphasis = max(0, rng.uniform(-0.4, 1))

    def draw_stroke(self, points: Stroke) -> None:
        """Draw one stroke that is thinner and lighter where the pen lands and lifts."""
        rng = self.rng
        points = points * SUPERSAMPLING
        width = self.width * SUPERSAMPLING * rng.uniform(0.85, 1.15)
        intensity = 255 * (1 - self.pressure_variation * rng.random())
        for level in (0, 0.5, 1):
            start = int(len(points) * level * rng.uniform(0, 0.25))
            end = int(len(points) * (1 - level * rng.uniform(0, 0.45)))
            share = 1 - self.taper * (1 - level)
            thickness = max(1, round(width * share - 1.2))
            draw_polyline(self.coverage, points[start : end + 1], intensity * share**0.3, thickness)

    def paste_ink(self, coverage: Array, x: float, y: float) -> None:
        """Add photographed ink, given at the supersampled resolution."""
        region = self.coverage[max(0, int(y * SUPERSAMPLING)) :, max(0, int(x * SUPERSAMPLING)) :]
        region = region[: coverage.shape[0], : coverage.shape[1]]
        np.maximum(region, coverage[: region.shape[0], : region.shape[1]], out=region)

    def render_coverage(self) -> Array:
        """Return the layer at the sheet's resolution, with strokes that swell and thin."""
        rng, scale = self.rng, 1 / SUPERSAMPLING
        coverage = cv2.resize(self.coverage, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
        downstrokes = cv2.min(coverage, cv2.filter2D(coverage, -1, rng.choice(DOWNSTROKE_KERNELS)))
        emphasis = self.downstroke_emphasis
        coverage = cv2.addWeighted(coverage, 1 - emphasis, downstrokes, emphasis * 1.25, 0)
        if not self.bleed:
            return coverage
        # Wet ink rounds corners, fills junctions and spreads where the pressure is high.
        pressure = create_noise(rng, coverage.shape, rng.uniform(5, 11)) * rng.uniform(0.05, 0.4)
        blurred = cv2.GaussianBlur(coverage, (5, 5), self.bleed)
        return np.array((blurred * (1.55 + pressure) - 35).clip(0, 255), np.uint8)
