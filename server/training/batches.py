"""Draws training crops from a pool of tiles that is renewed as training goes on."""

from collections import deque
from dataclasses import dataclass
from random import Random

import numpy as np
import torch
from torch import Tensor

from reblank.processing.erase.model import COARSE_SCALE, MODEL_PATH, Model
from reblank.processing.erase.preprocessing import encode_page, resize_image
from reblank.processing.erase.styles import measure_styles
from training.synthesis.geometry import Array
from training.synthesis.tile import Tile, create_tile

POOL_SIZE = 200
INITIAL_POOL_SIZE = 16
PIXELS_PER_TILE = 1_250_000
# The first pass, which knows no styles, runs on smaller text than the second.
MAX_SMALL_TEXT_SIZE_PX = 20.5
UNKNOWN_STYLE_SHARES = {"small": 0.7, "large": 0.14}
SPARSE_PAGE_SHARE = 0.3
# These crops hold an error of the served model, since most of a tile is easy.
HARD_CROP_SHARE = 0.3
QUARTER_TURN_WEIGHTS = (91, 3, 3, 3)
HARD_POINT_COUNT = 64
ERROR_CELL_SIZE_PX = 8


@dataclass(frozen=True)
class Example:
    """A tile with what the first pass of the served model tells about it."""

    tile: Tile
    styles: Array
    hard_points: list[tuple[int, int]]
    difficulty: float


@dataclass(frozen=True)
class Batch:
    page: Tensor
    is_ink: Tensor
    print_share: Tensor
    ink_weight: Tensor
    share_weight: Tensor
    quarter_turn_count: Tensor


def create_example(rng: Random, model: Model) -> Example:
    tile = create_tile(rng.getrandbits(63))
    small_page = resize_image(tile.page, COARSE_SCALE)
    ink_logits = model.predict_coarsely(small_page, tile.page.shape[1::-1], turn_count=0)
    errors = ((ink_logits > 0) != (tile.is_ink > 0)) * tile.ink_weight.astype(np.float32)
    cell_errors = torch.nn.functional.avg_pool2d(torch.from_numpy(errors)[None], ERROR_CELL_SIZE_PX)
    # Squaring favours a wrong character over the wrong edge pixels of many right ones.
    weights = cell_errors[0].numpy() ** 2 + 1e-3
    indices = rng.choices(range(weights.size), weights.ravel().tolist(), k=HARD_POINT_COUNT)
    cells = [divmod(index, weights.shape[1]) for index in indices]
    points = [(column * ERROR_CELL_SIZE_PX, row * ERROR_CELL_SIZE_PX) for row, column in cells]
    if rng.random() < SPARSE_PAGE_SHARE:
        # Ignoring most of the ink gives the styles of a page that has few answers.
        first_row = round(len(ink_logits) * rng.uniform(0.05, 0.5))
        ink_logits[first_row:] = np.minimum(ink_logits[first_row:], 0)
    return Example(tile, measure_styles(tile.page, ink_logits), points, float(weights.sum()) ** 0.3)


def jitter_colors(rng: Random, encoded: Array) -> Array:
    """Vary the contrast, saturation and ink tint of a page from `encode_page`."""
    contrast, saturation = rng.uniform(0.8, 1.15), rng.uniform(0.8, 1.2)
    matrix = np.diag([contrast, contrast * saturation, contrast * saturation, 1, 1])
    matrix[0, 1:3] = rng.gauss(0, 0.03), rng.gauss(0, 0.04)
    return encoded @ matrix.astype(np.float32)


def stack_images(images: list[Array], turn_counts: list[int]) -> Tensor:
    turned = map(np.rot90, map(np.atleast_3d, images), turn_counts)
    return torch.from_numpy(np.ascontiguousarray(list(turned))).permute(0, 3, 1, 2)


class BatchSampler:
    def __init__(self, seed: str, batch_size: int, crop_size: int) -> None:
        self.rng = Random(seed)
        self.batch_size = batch_size
        self.crop_size = crop_size
        self.model = Model(MODEL_PATH, thread_count=1)
        self.examples = deque(
            (create_example(self.rng, self.model) for _ in range(INITIAL_POOL_SIZE)), POOL_SIZE
        )
        self.pixel_count = 0

    def choose_window(self, example: Example) -> tuple[slice, slice]:
        rng, size = self.rng, self.crop_size
        limit = len(example.tile.page) - size
        if rng.random() < HARD_CROP_SHARE:
            x, y = (
                min(max(value - rng.randint(size // 5, size * 4 // 5), 0), limit)
                for value in rng.choice(example.hard_points)
            )
        else:
            x, y = rng.randint(0, limit), rng.randint(0, limit)
        return np.s_[y : y + size, x : x + size]

    def encode_crop(self, example: Example, window: tuple[slice, slice]) -> Array:
        is_small = example.tile.conditions.text_size_px < MAX_SMALL_TEXT_SIZE_PX
        is_known = self.rng.random() > UNKNOWN_STYLE_SHARES["small" if is_small else "large"]
        styles = example.styles[window] * is_known
        return jitter_colors(self.rng, encode_page(example.tile.page[window], styles))

    def sample_batch(self) -> Batch:
        self.pixel_count += self.batch_size * self.crop_size**2
        if self.pixel_count >= PIXELS_PER_TILE:
            self.pixel_count -= PIXELS_PER_TILE
            self.examples.append(create_example(self.rng, self.model))
        difficulties = [example.difficulty for example in self.examples]
        examples = self.rng.choices(self.examples, difficulties, k=self.batch_size)
        crops = [(example, self.choose_window(example)) for example in examples]
        turn_counts = self.rng.choices(range(4), QUARTER_TURN_WEIGHTS, k=self.batch_size)

        def stack_labels(name: str) -> Tensor:
            images = [getattr(example.tile, name)[window] for example, window in crops]
            return stack_images(images, turn_counts) / 255

        return Batch(
            page=stack_images([self.encode_crop(*crop) for crop in crops], turn_counts),
            is_ink=stack_labels("is_ink"),
            print_share=stack_labels("print_share"),
            ink_weight=stack_labels("ink_weight"),
            share_weight=stack_labels("share_weight"),
            quarter_turn_count=torch.tensor(turn_counts),
        )
