"""Loads the assets that `training.prepare` wrote."""

import pickle
from functools import cache
from itertools import chain
from random import Random
from typing import Any, NamedTuple

import cv2
import numpy as np

from training.paths import ASSET_DIRECTORY
from training.synthesis.geometry import Array

WORD_HEIGHT_PX = 64


class Word(NamedTuple):
    """A photographed word, scaled so that its writer's typical word is `WORD_HEIGHT_PX` high."""

    text: str
    coverage: Array


@cache
def load_asset(name: str) -> Any:
    return pickle.loads((ASSET_DIRECTORY / f"{name}.pickle").read_bytes())


@cache
def load_numerals() -> list[Word]:
    """Return every writer's words that hold a digit, since one writer has too few."""
    words = chain.from_iterable(load_asset("words"))
    return [word for word in words if any(character.isdigit() for character in word.text)]


@cache
def decode_image(png: bytes) -> Array:
    return np.asarray(cv2.imdecode(np.frombuffer(png, np.uint8), cv2.IMREAD_UNCHANGED))


def choose_image(rng: Random, asset_name: str) -> Array:
    return decode_image(rng.choice(load_asset(asset_name)))


def crop_randomly(rng: Random, image: Array, width: float, height: float) -> Array:
    """Return a random crop of at most `width` by `height` pixels."""
    x = rng.randint(0, max(0, image.shape[1] - int(width)))
    y = rng.randint(0, max(0, image.shape[0] - int(height)))
    return image[y : y + int(height), x : x + int(width)]
