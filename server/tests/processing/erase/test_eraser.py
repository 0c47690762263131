"""Guards the committed model with a generated page; `training.create_fixture` makes it."""

import io
import json
from pathlib import Path

import numpy as np
import PIL.Image
import pytest
from numpy.typing import NDArray

from reblank.processing.erase import Eraser

FIXTURE_DIRECTORY = Path(__file__).parents[4] / "e2e" / "fixtures"
PAGE_PATH = FIXTURE_DIRECTORY / "answered-page.jpg"
REGIONS = json.loads((FIXTURE_DIRECTORY / "answered-page.regions.json").read_text())
EXIF_ORIENTATION_TAG = 0x0112

Pixels = NDArray[np.uint8]


@pytest.fixture(scope="module")
def eraser() -> Eraser:
    return Eraser(thread_count=1)


@pytest.fixture(scope="module")
def answered_page() -> Pixels:
    return np.asarray(PIL.Image.open(PAGE_PATH))


@pytest.fixture(scope="module")
def blank_page(eraser: Eraser, answered_page: Pixels) -> Pixels:
    return erase_pixels(eraser, answered_page)


def encode_png(pixels: Pixels) -> bytes:
    buffer = io.BytesIO()
    PIL.Image.fromarray(pixels).save(buffer, "PNG", compress_level=1)
    return buffer.getvalue()


def erase_pixels(eraser: Eraser, pixels: Pixels) -> Pixels:
    return np.asarray(PIL.Image.open(io.BytesIO(eraser.erase_page(encode_png(pixels)).jpeg)))


def measure_remaining_shares(before: Pixels, after: Pixels, kind: str) -> list[float]:
    """Return, for each region of `kind`, the share of its dark pixels that are still visible."""
    regions = [np.s_[y : y + height, x : x + width] for x, y, width, height in REGIONS[kind]]
    return [
        float((after[region].min(axis=2)[before[region].min(axis=2) < 140] < 215).mean())
        for region in regions
    ]


def test_handwriting_is_erased(answered_page: Pixels, blank_page: Pixels) -> None:
    assert max(measure_remaining_shares(answered_page, blank_page, "handwriting")) < 0.02


def test_print_is_retained(answered_page: Pixels, blank_page: Pixels) -> None:
    assert min(measure_remaining_shares(answered_page, blank_page, "print")) > 0.98


def test_paper_becomes_white(blank_page: Pixels) -> None:
    assert blank_page[-60:].min() == 255


def test_result_has_the_size_of_the_input(blank_page: Pixels) -> None:
    assert blank_page.shape == (1754, 1240, 3)


@pytest.mark.parametrize("turn_count", [1, 2, 3])
def test_turned_page_gives_the_same_result(
    eraser: Eraser, answered_page: Pixels, blank_page: Pixels, turn_count: int
) -> None:
    result = np.rot90(erase_pixels(eraser, np.rot90(answered_page, turn_count)), -turn_count)

    assert (np.abs(result.astype(int) - blank_page) > 100).mean() < 0.0003


def test_exif_orientation_is_applied(eraser: Eraser) -> None:
    exif = PIL.Image.Exif()
    exif[EXIF_ORIENTATION_TAG] = 6
    buffer = io.BytesIO()
    PIL.Image.new("RGB", (300, 200), "white").save(buffer, "JPEG", exif=exif)

    result = eraser.erase_page(buffer.getvalue())

    assert PIL.Image.open(io.BytesIO(result.jpeg)).size == (200, 300)


def test_transparent_pixels_become_white_paper(eraser: Eraser) -> None:
    assert erase_pixels(eraser, np.zeros((100, 100, 4), np.uint8)).min() == 255


@pytest.mark.parametrize("shape", [(1, 1), (2, 3000), (3000, 2), (33, 47)])
@pytest.mark.parametrize("value", [0, 255])
def test_degenerate_image_keeps_its_size(
    eraser: Eraser, shape: tuple[int, int], value: int
) -> None:
    assert erase_pixels(eraser, np.full(shape, value, np.uint8)).shape[:2] == shape


def test_empty_page_has_no_spots(eraser: Eraser) -> None:
    assert eraser.erase_page(encode_png(np.full((400, 300), 230, np.uint8))).spots == []


@pytest.mark.parametrize("image_bytes", [b"", b"not an image"])
def test_undecodable_bytes_are_refused(eraser: Eraser, image_bytes: bytes) -> None:
    with pytest.raises(ValueError, match="not a decodable image"):
        eraser.erase_page(image_bytes)
