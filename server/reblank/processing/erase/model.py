"""Runs the network on a page of any size and rotation."""

from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
import onnxruntime

from reblank.processing.erase.preprocessing import Image, encode_page, resize_image

MODEL_PATH = Path(__file__).with_name("eraser.onnx")
SIZE_MULTIPLE = 32
COARSE_SCALE = 0.72
COARSE_WEIGHT = 0.4
VOTING_DARKNESS_RANGE = (8, 40)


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
        """Average two scales. The smaller one also tells how to turn the page upright."""
        small_page = resize_image(page, COARSE_SCALE)
        coarse_logits, turn_count = self._run_network(small_page, 0)
        if turn_count:
            coarse_logits, _ = self._run_network(small_page, turn_count)
        logits, _ = self._run_network(page, turn_count)
        coarse_ink_logits = cv2.resize(coarse_logits[0], page.shape[1::-1])
        ink_logits = cv2.addWeighted(
            logits[0], 1 - COARSE_WEIGHT, coarse_ink_logits, COARSE_WEIGHT, 0
        )
        return Prediction(ink_logits, logits[1:])

    def _run_network(self, page: Image, turn_count: int) -> tuple[Image, int]:
        """Run on `page` turned clockwise `turn_count` times.

        Return the logits in the orientation of `page`, and the turns that the network still sees.
        """
        upright = np.rot90(page, -turn_count)
        height, width = upright.shape[:2]
        padding = (0, -height % SIZE_MULTIPLE, 0, -width % SIZE_MULTIPLE)
        padded = cv2.copyMakeBorder(upright, *padding, cv2.BORDER_CONSTANT, value=(255, 255, 255))
        pixel_logits, rotation_logits = self._session.run(None, {"page": encode_page(padded)[None]})
        logits = np.rot90(pixel_logits[0, :, :height, :width], turn_count, axes=(1, 2))
        return logits, vote_on_rotation(rotation_logits[0], padded)


def vote_on_rotation(rotation_logits: Image, page: Image) -> int:
    """Return the counter-clockwise quarter turns of `page`, judged where it is not blank."""
    darkness = 255 - cv2.cvtColor(page, cv2.COLOR_BGR2GRAY)
    cells = cv2.resize(darkness, rotation_logits.shape[:0:-1], interpolation=cv2.INTER_AREA)
    weights = cells.clip(*VOTING_DARKNESS_RANGE) - VOTING_DARKNESS_RANGE[0]
    return int((rotation_logits * weights).sum(axis=(1, 2)).argmax())
