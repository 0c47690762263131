"""Runs the network on a page of any size and rotation."""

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
MIN_UPRIGHT_MARGIN = 5
PROBE_SIZE_PX = 384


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
        coarse_ink_logits, turn_count = self.predict_coarsely(page)
        logits, _ = self._run_network(page, measure_styles(page, coarse_ink_logits), turn_count)
        ink_logits = cv2.addWeighted(
            logits[0], 1 - COARSE_WEIGHT, coarse_ink_logits, COARSE_WEIGHT, 0
        )
        return Prediction(ink_logits, logits[1:])

    def predict_coarsely(self, page: Image) -> tuple[Image, int]:
        """Return the ink logits from a smaller copy, and the clockwise turns to upright."""
        small_page = resize_image(page, COARSE_SCALE)
        styles = create_unknown_styles(small_page)
        logits, votes = self._run_network(small_page, styles, 0)
        turn_count = self._choose_turn_count(small_page, votes)
        if turn_count:
            logits, _ = self._run_network(small_page, styles, turn_count)
        return cv2.resize(logits[0], page.shape[1::-1]), turn_count

    def _choose_turn_count(self, page: Image, votes: Image) -> int:
        """Try each turn on a part of `page`, since `votes` tell only whether it is upright."""
        if measure_upright_margin(votes) >= MIN_UPRIGHT_MARGIN:
            return 0
        probe = crop_densest_text(page)
        styles = create_unknown_styles(probe)
        return max(
            range(4),
            key=lambda count: measure_upright_margin(self._run_network(probe, styles, count)[1]),
        )

    def _run_network(self, page: Image, styles: Image, turn_count: int) -> tuple[Image, Image]:
        """Run on `page` turned clockwise `turn_count` times.

        Return the logits in the orientation of `page`, and the votes of `vote_on_rotation`.
        """
        upright = np.rot90(page, -turn_count)
        height, width = upright.shape[:2]
        padded = pad_image(upright, 255)
        encoded = encode_page(padded, pad_image(np.rot90(styles, -turn_count), 0))
        pixel_logits, rotation_logits = self._session.run(None, {"page": encoded[None]})
        logits = np.rot90(pixel_logits[0, :, :height, :width], turn_count, axes=(1, 2))
        return logits, vote_on_rotation(rotation_logits[0], padded)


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


def vote_on_rotation(rotation_logits: Image, page: Image) -> Image:
    """Return the mean logit of each counter-clockwise quarter turn, where `page` is not blank."""
    darkness = 255 - cv2.cvtColor(page, cv2.COLOR_BGR2GRAY)
    cells = cv2.resize(darkness, rotation_logits.shape[:0:-1], interpolation=cv2.INTER_AREA)
    weights = cells.clip(*VOTING_DARKNESS_RANGE) - VOTING_DARKNESS_RANGE[0]
    return np.asarray((rotation_logits * weights).sum(axis=(1, 2)) / max(int(weights.sum()), 1))


def measure_upright_margin(votes: Image) -> float:
    return float(votes[0] - votes[1:].max())
