"""Pixel rectangles and small statistics."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from statistics import mean

import numpy as np


@dataclass(frozen=True)
class Box:
    """A rectangle in pixels. `right` and `bottom` are exclusive."""

    left: int
    top: int
    right: int
    bottom: int

    @property
    def width(self) -> int:
        return self.right - self.left

    @property
    def height(self) -> int:
        return self.bottom - self.top

    @property
    def area(self) -> int:
        return self.width * self.height

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    @property
    def slices(self) -> tuple[slice, slice]:
        """The index that selects this rectangle, clipped, from an image."""
        return (
            slice(max(0, self.top), max(0, self.bottom)),
            slice(max(0, self.left), max(0, self.right)),
        )

    def expand(self, x_margin: float, y_margin: float) -> "Box":
        x, y = round(x_margin), round(y_margin)
        return Box(self.left - x, self.top - y, self.right + x, self.bottom + y)

    def translate(self, x: int, y: int) -> "Box":
        return Box(self.left + x, self.top + y, self.right + x, self.bottom + y)

    def get_x_overlap(self, other: "Box") -> int:
        """Return the shared width, or the negated gap."""
        return min(self.right, other.right) - max(self.left, other.left)

    def get_y_overlap(self, other: "Box") -> int:
        """Return the shared height, or the negated gap."""
        return min(self.bottom, other.bottom) - max(self.top, other.top)

    def get_shared_area(self, other: "Box") -> int:
        return max(0, self.get_x_overlap(other)) * max(0, self.get_y_overlap(other))

    def intersects(self, other: "Box") -> bool:
        return (
            self.top < other.bottom
            and other.top < self.bottom
            and self.left < other.right
            and other.left < self.right
        )

    def contains_center(self, other: "Box") -> bool:
        return self.left <= other.center_x < self.right and self.top <= other.center_y < self.bottom

    def shares_row(self, other: "Box") -> bool:
        return self.get_y_overlap(other) > 0.5 * min(self.height, other.height)


def enclose_boxes(boxes: Iterable[Box]) -> Box:
    lefts, tops, rights, bottoms = zip(
        *((box.left, box.top, box.right, box.bottom) for box in boxes), strict=True
    )
    return Box(min(lefts), min(tops), max(rights), max(bottoms))


def merge_boxes(boxes: Iterable[Box], x_gap: float, y_gap: float) -> list[Box]:
    """Merge boxes that are closer than both gaps, until none are."""
    merged: list[Box] = []
    for box in boxes:
        while neighbors := [item for item in merged if item.intersects(box.expand(x_gap, y_gap))]:
            merged = [item for item in merged if item not in neighbors]
            box = enclose_boxes([box, *neighbors])
        merged.append(box)
    return merged


def cluster_positions(positions: Iterable[float], tolerance: float) -> list[int]:
    """Return the mean of each run of sorted positions whose steps are within `tolerance`."""
    clusters: list[list[float]] = []
    for position in sorted(positions):
        if clusters and position - clusters[-1][-1] <= tolerance:
            clusters[-1].append(position)
        else:
            clusters.append([position])
    return [round(mean(cluster)) for cluster in clusters]


def compute_weighted_median(values: Sequence[float], weights: Sequence[float]) -> float:
    return float(np.quantile(values, 0.5, weights=weights, method="inverted_cdf"))
