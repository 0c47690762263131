"""Draws training crops from a pool of tiles that is renewed as training goes on."""

from dataclasses import dataclass
from random import Random

import numpy as np
import torch
from torch import Tensor

from reblank.processing.erase.preprocessing import encode_page
from training.synthesis.geometry import Array
from training.synthesis.tile import Tile, create_tile

POOL_SIZE = 400
INITIAL_POOL_SIZE = 60
# Tiles are made in bursts, which evens out the time that the processes wait for each other.
TILES_PER_BURST = 10
CROPS_PER_TILE = 56
HARD_CROP_SHARE = 0.2
HARD_CROP_JITTER_PX = 40
HARD_CROP_QUEUE_SIZE = 300


@dataclass(frozen=True)
class Crop:
    tile: Tile
    x: int
    y: int


@dataclass(frozen=True)
class Batch:
    crops: list[Crop]
    page: Tensor
    is_ink: Tensor
    print_share: Tensor
    weight: Tensor
    quarter_turn_count: Tensor


def jitter_colors(rng: Random, encoded: Array) -> Array:
    """Vary the contrast, saturation and ink tint of a page from `encode_page`."""
    contrast, saturation = rng.uniform(0.8, 1.15), rng.choice((0, 0.5, 0.8, 1, 1, 1, 1, 1.2))
    tints = (rng.gauss(0, 0.03), rng.gauss(0, 0.04))
    matrix = np.array([[1, *tints], [0, saturation, 0], [0, 0, saturation]], np.float32)
    return encoded @ (matrix * np.float32(contrast))


def stack_images(images: list[Array]) -> Tensor:
    return torch.from_numpy(np.stack([np.atleast_3d(image) for image in images])).permute(
        0, 3, 1, 2
    )


class BatchSampler:
    def __init__(self, seed: str, batch_size: int, crop_size: int) -> None:
        self.rng = Random(seed)
        self.batch_size = batch_size
        self.crop_size = crop_size
        self.tiles: list[Tile] = []
        self.hard_crops: list[Crop] = []
        self.crop_count = 0
        self.add_tiles(INITIAL_POOL_SIZE)

    def add_tiles(self, count: int) -> None:
        self.tiles += [create_tile(self.rng.getrandbits(63)) for _ in range(count)]
        del self.tiles[:-POOL_SIZE]

    def clamp_crop(self, tile: Tile, x: int, y: int) -> Crop:
        height, width = tile.is_ink.shape
        return Crop(
            tile, min(max(x, 0), width - self.crop_size), min(max(y, 0), height - self.crop_size)
        )

    def slice_crop(self, crop: Crop) -> tuple[slice, slice]:
        return np.s_[crop.y : crop.y + self.crop_size, crop.x : crop.x + self.crop_size]

    def choose_crop(self) -> Crop:
        rng = self.rng
        if len(self.hard_crops) > HARD_CROP_QUEUE_SIZE and rng.random() < HARD_CROP_SHARE:
            crop = self.hard_crops.pop(rng.randrange(len(self.hard_crops)))
            x, y = (rng.randint(-HARD_CROP_JITTER_PX, HARD_CROP_JITTER_PX) for _ in range(2))
            return self.clamp_crop(crop.tile, crop.x + x, crop.y + y)
        tile = rng.choice(self.tiles)
        limit = len(tile.is_ink) - self.crop_size
        crops = [
            Crop(tile, rng.randint(0, limit), rng.randint(0, limit))
            for _ in range(rng.randint(1, 2))
        ]
        return max(crops, key=lambda crop: tile.weight[self.slice_crop(crop)][::4, ::4].sum())

    def record_losses(self, batch: Batch, crop_losses: Tensor) -> None:
        """Queue the hardest crop of `batch` for another visit."""
        self.hard_crops.append(batch.crops[int(crop_losses.argmax())])

    def sample_batch(self) -> Batch:
        self.crop_count += self.batch_size
        if self.crop_count >= CROPS_PER_TILE * TILES_PER_BURST:
            self.crop_count = 0
            self.add_tiles(TILES_PER_BURST)
        crops = [self.choose_crop() for _ in range(self.batch_size)]

        def cut_layer(name: str) -> list[Array]:
            return [getattr(crop.tile, name)[self.slice_crop(crop)] for crop in crops]

        pages = [jitter_colors(self.rng, encode_page(page)) for page in cut_layer("page")]
        is_ink, print_share, weight = (
            stack_images(cut_layer(name)) / 255 for name in ("is_ink", "print_share", "weight")
        )
        turn_counts = torch.tensor([crop.tile.quarter_turn_count for crop in crops])
        return Batch(crops, stack_images(pages), is_ink, print_share, weight, turn_counts)
