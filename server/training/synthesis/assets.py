"""Loads the assets that `training.prepare` wrote."""

import pickle
from functools import cache
from random import Random
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

from training.paths import ASSET_DIRECTORY


@cache
def load_asset(name: str) -> Any:
    return pickle.loads((ASSET_DIRECTORY / f"{name}.pickle").read_bytes())


@cache
def decode_image(png: bytes) -> NDArray[np.uint8]:
    return cv2.imdecode(np.frombuffer(png, np.uint8), cv2.IMREAD_UNCHANGED)


def choose_image(rng: Random, asset_name: str) -> NDArray[np.uint8]:
    return decode_image(rng.choice(load_asset(asset_name)))


def crop_randomly(rng: Random, image: NDArray, width: float, height: float) -> NDArray:
    """Return a random crop of at most `width` by `height` pixels."""
    x = rng.randint(0, max(0, image.shape[1] - int(width)))
    y = rng.randint(0, max(0, image.shape[0] - int(height)))
    return image[y : y + int(height), x : x + int(width)]
