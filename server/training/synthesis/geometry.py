"""Polylines and random fields shared by the print and handwriting layers."""

from collections.abc import Mapping
from random import Random
from typing import Any, NamedTuple, TypeVar

import cv2
import numpy as np
from numpy.typing import ArrayLike, NDArray

# OpenCV's stubs do not preserve element types, so arrays leave theirs open.
Array = NDArray[Any]
Stroke = Array
Glyph = list[Stroke]
Color = tuple[float, ...]
Item = TypeVar("Item")

SUBPIXEL_BITS = 4


class Box(NamedTuple):
    x: float
    y: float
    width: float
    height: float

    @property
    def right(self) -> float:
        return self.x + self.width

    @property
    def bottom(self) -> float:
        return self.y + self.height

    @property
    def center(self) -> tuple[float, float]:
        return self.x + self.width / 2, self.y + self.height / 2

    def map_points(self, unit_points: ArrayLike) -> Stroke:
        """Map points of the unit square into this box."""
        return np.array(
            np.asarray(unit_points) * (self.width, self.height) + (self.x, self.y), np.float32
        )

    def get_outline(self) -> Stroke:
        return self.map_points([(0, 0), (1, 0), (1, 1), (0, 1), (0, 0)])

    def get_ellipse(self, start: float = 0.0, turn_count: float = 1.0) -> Stroke:
        angles = 2 * np.pi * (start + np.linspace(0, turn_count, int(40 * turn_count) + 2))
        return self.map_points(np.stack([np.cos(angles), np.sin(angles)], axis=1) / 2 + 0.5)

    def get_rounded_outline(self) -> Stroke:
        """Return the outline of a box that is wider than tall, with a half circle at each end."""
        left, right = (
            Box(x, self.y, self.height, self.height) for x in (self.x, self.right - self.height)
        )
        left_arc = left.get_ellipse(0.25, 0.5)
        return np.concatenate([left_arc, right.get_ellipse(0.75, 0.5), left_arc[:1]])

    def grow(self, margin: float) -> "Box":
        return Box(
            self.x - margin, self.y - margin, self.width + 2 * margin, self.height + 2 * margin
        )


def interpolate_spline(points: ArrayLike, subdivision_count: int = 5) -> Stroke:
    """Return the Catmull-Rom spline through `points`. A repeated point makes a corner."""
    points = np.asarray(points, np.float32)
    padded = np.concatenate([points[:1], points, points[-1:]])[:, None]
    before, start, end, after = padded[:-3], padded[1:-2], padded[2:-1], padded[3:]
    t = np.arange(subdivision_count, dtype=np.float32)[:, None] / subdivision_count
    curve = start + 0.5 * t * (
        (end - before)
        + t
        * ((2 * before - 5 * start + 4 * end - after) + t * (3 * (start - end) + after - before))
    )
    return np.concatenate([curve.reshape(-1, 2), points[-1:]])


def resample_stroke(points: ArrayLike, spacing: float) -> Stroke:
    points = np.asarray(points, np.float32)
    distances = np.concatenate([[0], np.cumsum(np.linalg.norm(np.diff(points, axis=0), axis=1))])
    samples = np.linspace(0, distances[-1], int(distances[-1] / spacing) + 2)
    return np.array(
        [np.interp(samples, distances, points[:, axis]) for axis in (0, 1)], np.float32
    ).T


def warp_points(rng: Random, points: Stroke, amplitude: float, wavelength: float) -> Stroke:
    """Displace `points` by a smooth random field."""
    values = np.array([rng.gauss(0, 1) for _ in range(20)], np.float32).reshape(5, 4)
    phases = points @ (values[:2] * (4.5 / wavelength)) + values[2] * 9
    return points + np.sin(phases) @ values[3:].T * np.float32(amplitude * 0.7)


def create_rotation(degrees: float) -> Array:
    """Return the matrix that turns row vectors clockwise on the page."""
    cosine, sine = np.cos(np.radians(degrees)), np.sin(np.radians(degrees))
    return np.array([[cosine, sine], [-sine, cosine]], np.float32)


def draw_polyline(image: Array, points: ArrayLike, color: Color | float, thickness: int) -> None:
    fixed_points = np.array(np.asarray(points) * 2**SUBPIXEL_BITS, np.int32)
    cv2.polylines(image, [fixed_points], False, color, thickness, cv2.LINE_AA, SUBPIXEL_BITS)


def create_noise(rng: Random, shape: tuple[int, ...], cell_size: float) -> Array:
    """Return a field of about unit variance that varies over `cell_size` pixels."""
    generator = np.random.default_rng(rng.getrandbits(32))
    grid_shape = (int(shape[0] / cell_size) + 2, int(shape[1] / cell_size) + 2, *shape[2:])
    grid = generator.standard_normal(grid_shape, np.float32)
    return cv2.resize(grid, shape[1::-1], interpolation=cv2.INTER_CUBIC)


def choose_weighted(rng: Random, weights: Mapping[Item, float]) -> Item:
    return rng.choices(list(weights), list(weights.values()))[0]
