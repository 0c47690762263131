"""Runs the network on a page of any size and rotation."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
import onnxruntime

from reblank.processing.erase.preprocessing import (
    Image,
    encode_page,
    measure_stroke_darkness,
    resize_image,
)
from reblank.processing.erase.styles import create_unknown_styles, measure_styles

MODEL_PATH = Path(__file__).with_name("eraser.onnx")
SIZE_MULTIPLE = 32
COARSE_SCALE = 0.72
COARSE_WEIGHT = 0.35
VOTING_DARKNESS_RANGE = (8, 40)
CERTAIN_UPRIGHT_MARGIN = 9
MIN_TURN_ADVANTAGE = 2
PROBE_SIZE_PX = 384
ROTATION_CODES = {1: cv2.ROTATE_90_CLOCKWISE, 2: cv2.ROTATE_180, 3: cv2.ROTATE_90_COUNTERCLOCKWISE}


@dataclass(frozen=True)
class Prediction:
    """Logits for each pixel of a page.

    `ink_logits` is positive on handwriting. There, `print_share_logits` (blue, green and red on
    the first axis) gives the share of the darkness that belongs to the print underneath.
    """

    ink_logits: Image
    print_share_logits: Image


class Model:
    def __init__(self, path: Path, thread_count: int) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = thread_count
        options.add_session_config_entry("session.intra_op.allow_spinning", "0")
        # Pages differ in size, so a memory plan for one would only add to the arena.
        options.enable_mem_pattern = False
        self._session = onnxruntime.InferenceSession(path, options, ["CPUExecutionProvider"])

    def predict(self, page: Image) -> Prediction:
        """Average a first pass and a second one that knows the page's pens and typefaces."""
        small_page = resize_image(page, COARSE_SCALE)
        turn_count = self._find_turn_count(small_page)
        coarse_ink_logits = self.predict_coarsely(small_page, page.shape[1::-1], turn_count)
        logits, _ = self._run_network(page, measure_styles(page, coarse_ink_logits), turn_count)
        ink_logits = cv2.addWeighted(
            logits[0], 1 - COARSE_WEIGHT, coarse_ink_logits, COARSE_WEIGHT, 0
        )
        return Prediction(ink_logits, logits[1:])

    def predict_coarsely(self, small_page: Image, size: Sequence[int], turn_count: int) -> Image:
        """Return the first pass's ink logits, enlarged to `size` (width and height)."""
        logits, _ = self._run_network(small_page, create_unknown_styles(small_page), turn_count)
        return np.asarray(cv2.resize(logits[0], size))

    def _find_turn_count(self, page: Image) -> int:
        """Return the clockwise quarter turns that make `page` upright.

        Each is tried on a part of `page`, since the network tells only whether text is upright.
        """
        probe = crop_densest_text(page)
        margins = []
        for turn_count in range(4):
            _, rotation_logits = self._run_network(probe, create_unknown_styles(probe), turn_count)
            upright = pad_image(turn_image(probe, turn_count), 255)
            margins.append(measure_upright_margin(rotation_logits, upright))
            if margins[-1] >= CERTAIN_UPRIGHT_MARGIN:
                break
        return select_turn_count(margins)

    def _run_network(self, page: Image, styles: Image, turn_count: int) -> tuple[Image, Image]:
        """Run on `page` turned clockwise `turn_count` times.

        Return the pixel logits in the orientation of `page`, and the turned page's rotation logits.
        """
        upright = turn_image(page, turn_count)
        height, width = upright.shape[:2]
        encoded = encode_page(pad_image(upright, 255), pad_image(turn_image(styles, turn_count), 0))
        pixel_logits, rotation_logits = self._session.run(None, {"page": encoded[None]})
        logits = np.rot90(pixel_logits[0, :, :height, :width], turn_count, axes=(1, 2))
        return logits, rotation_logits[0]


def turn_image(image: Image, turn_count: int) -> Image:
    """Turn `image` clockwise. OpenCV copies the pixels much faster than NumPy."""
    return cv2.rotate(image, ROTATION_CODES[turn_count]) if turn_count else image


def crop_densest_text(page: Image) -> Image:
    """Return the square of at most `PROBE_SIZE_PX` that holds the most strokes."""
    size = (PROBE_SIZE_PX, PROBE_SIZE_PX)
    density = cv2.boxFilter(
        measure_stroke_darkness(page), cv2.CV_32F, size, borderType=cv2.BORDER_CONSTANT
    )
    left, top = (max(0, center - PROBE_SIZE_PX // 2) for center in cv2.minMaxLoc(density)[3])
    return page[top : top + PROBE_SIZE_PX, left : left + PROBE_SIZE_PX]


def pad_image(image: Image, value: int) -> Image:
    """Extend `image` at the bottom and right to a multiple of `SIZE_MULTIPLE`."""
    bottom, right = (-length % SIZE_MULTIPLE for length in image.shape[:2])
    return cv2.copyMakeBorder(image, 0, bottom, 0, right, cv2.BORDER_CONSTANT, value=[value] * 3)


def measure_upright_margin(rotation_logits: Image, page: Image) -> float:
    """Return the mean upright logit minus that of the best other turn, over the non-blank cells."""
    darkness = 255 - cv2.cvtColor(page, cv2.COLOR_BGR2GRAY)
    cells = cv2.resize(darkness, rotation_logits.shape[:0:-1], interpolation=cv2.INTER_AREA)
    weights = cells.clip(*VOTING_DARKNESS_RANGE) - VOTING_DARKNESS_RANGE[0]
    votes = (rotation_logits * weights).sum(axis=(1, 2)) / max(int(weights.sum()), 1)
    return float(votes[0] - votes[1:].max())


def select_turn_count(margins: list[float]) -> int:
    """Return the index of the best margin, or 0 when no turn is clearly better than none.

    A page of figures or pictures looks about equally upright at every turn.
    """
    best_count = int(np.argmax(margins))
    return best_count if margins[best_count] - margins[0] >= MIN_TURN_ADVANTAGE else 0
