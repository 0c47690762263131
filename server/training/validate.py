"""Scores a model on seeded synthetic pages, for each kind of block and of photograph."""

import argparse
import pickle
from collections import Counter
from pathlib import Path
from typing import Any

import cv2
import numpy as np

from reblank.processing.erase.eraser import apply_prediction
from reblank.processing.erase.model import MODEL_PATH, Model, Prediction
from reblank.processing.erase.preprocessing import get_darkest_channel
from training.paths import ASSET_DIRECTORY
from training.synthesis.geometry import Array
from training.synthesis.layout import BLOCKS
from training.synthesis.tile import Tile, create_tile

VALIDATION_SET_PATH = ASSET_DIRECTORY / "validation.pickle"
TILES_PER_KIND = 6
# Serving scales a page to about this text size.
PLAIN_CONDITIONS: dict[str, Any] = {
    "text_size_px": 23, "is_answered": True,
    "is_defocused": False, "is_slanted": False, "has_show_through": False, "quarter_turn_count": 0,
}  # fmt: skip
HARD_CONDITIONS: dict[str, dict[str, Any]] = {
    "defocus": {"is_defocused": True},
    "slant": {"is_slanted": True},
    "show_through": {"has_show_through": True},
    "small_text": {"text_size_px": 16},
    "unanswered": {"is_answered": False},
    "turned_90": {"quarter_turn_count": 1},
    "turned_180": {"quarter_turn_count": 2},
    "turned_270": {"quarter_turn_count": 3},
}
# A cell is about one character. It fails when MAX_ERROR_COUNT of its pixels are wrong.
CELL_SIZE_PX = 24
MIN_CELL_PIXEL_COUNT = 20
MAX_ERROR_COUNT = 10
VISIBLE_DARKNESS = 60
PRINT_DARKNESS = 90


def create_validation_set() -> dict[str, list[Tile]]:
    kinds = {kind: PLAIN_CONDITIONS | {"block_kind": kind} for kind in BLOCKS}
    kinds |= {kind: PLAIN_CONDITIONS | changes for kind, changes in HARD_CONDITIONS.items()}
    return {
        kind: [
            create_tile(f"validation/{kind}/{index}", **options) for index in range(TILES_PER_KIND)
        ]
        for kind, options in kinds.items()
    }


def load_validation_set() -> dict[str, list[Tile]]:
    if not VALIDATION_SET_PATH.exists():
        VALIDATION_SET_PATH.write_bytes(pickle.dumps(create_validation_set()))
    return pickle.loads(VALIDATION_SET_PATH.read_bytes())


def count_by_cell(mask: Array) -> Array:
    row_count, column_count = (length // CELL_SIZE_PX for length in mask.shape)
    cropped = mask[: row_count * CELL_SIZE_PX, : column_count * CELL_SIZE_PX]
    return cropped.reshape(row_count, CELL_SIZE_PX, column_count, CELL_SIZE_PX).sum(axis=(1, 3))


def count_cells(tile: Tile, prediction: Prediction) -> Counter[str]:
    """Count the cells that hold ink and print, those that fail, and the failures inside a spot."""
    blank_page, spots = apply_prediction(tile.page, tile.page, prediction)
    print_share = np.where(tile.is_ink[..., None] > 0, tile.print_share / np.float32(255), 1)
    expected = 255 - get_darkest_channel(255 - np.array((255 - tile.page) * print_share, np.uint8))
    actual = 255 - get_darkest_channel(blank_page)
    kernel = np.ones((3, 3), np.uint8)
    nearby_print = cv2.dilate(expected, kernel).astype(int)
    is_ink = 255 - get_darkest_channel(tile.page) > nearby_print + VISIBLE_DARKNESS
    is_print = expected > PRINT_DARKNESS
    is_left = count_by_cell(actual > nearby_print + VISIBLE_DARKNESS) >= MAX_ERROR_COUNT
    is_lost = (
        count_by_cell(is_print & (cv2.dilate(actual, kernel) < expected / 2)) >= MAX_ERROR_COUNT
    )
    in_spot = np.zeros(actual.shape, bool)
    for spot in spots:
        x, y, width, height = (int(value * len(actual)) for value in vars(spot).values())
        in_spot[y : y + height, x : x + width] = True
    return Counter(
        ink=int((count_by_cell(is_ink) >= MIN_CELL_PIXEL_COUNT).sum()),
        print=int((count_by_cell(is_print) >= MIN_CELL_PIXEL_COUNT).sum()),
        ink_left=int(is_left.sum()),
        print_lost=int(is_lost.sum()),
        failed=int((is_left | is_lost).sum()),
        failed_in_spot=int(((is_left | is_lost) & (count_by_cell(in_spot) > 0)).sum()),
        spots=len(spots),
    )


def format_counts(kind: str, counts: Counter[str]) -> str:
    def get_percentage(part: str, whole: str) -> float:
        return 100 * counts[part] / max(1, counts[whole])

    return (
        f"{kind:18} erased {100 - get_percentage('ink_left', 'ink'):5.1f}"
        f"  retained {100 - get_percentage('print_lost', 'print'):5.1f}"
        f"  failures in {counts['spots']:3} spots {get_percentage('failed_in_spot', 'failed'):3.0f}"
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model", type=Path, nargs="?", default=MODEL_PATH)
    cv2.setNumThreads(1)
    model = Model(parser.parse_args().model, thread_count=1)
    totals: Counter[str] = Counter()
    for kind, tiles in load_validation_set().items():
        counts = sum((count_cells(tile, model.predict(tile.page)) for tile in tiles), Counter())
        print(format_counts(kind, counts))
        totals += counts
    print(format_counts("all", totals))


if __name__ == "__main__":
    main()
