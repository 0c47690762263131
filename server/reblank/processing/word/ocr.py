"""The PP-OCR models that ship in rapidocr's wheel: detection, direction and recognition."""

from dataclasses import dataclass
from importlib.resources import files
from typing import Any

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray
from rapidocr import RapidOCR

DETECTION_LONG_EDGE = 1600
LINE_HEIGHT = 48
MODEL_FILE_NAMES = {
    "Det": "PP-OCRv6_det_small.onnx",
    "Cls": "ch_ppocr_mobile_v2.0_cls_mobile.onnx",
    "Rec": "PP-OCRv6_rec_small.onnx",
}

Quad = NDArray[np.float32]


@dataclass(frozen=True)
class Glyph:
    character: str
    x: float
    follows_space: bool


@dataclass(frozen=True)
class RecognizedLine:
    glyphs: list[Glyph]
    confidence: float


class OcrEngine:
    """Not thread-safe: rapidocr keeps each call's options on the instance."""

    def __init__(self, thread_count: int) -> None:
        model_directory = files("rapidocr") / "models"
        self._rapidocr: Any = RapidOCR(
            params={
                "Global.log_level": "error",
                # Its own resizing rounds each side to 32 pixels, which distorts long lines.
                "Global.use_preprocess_img": False,
                "EngineConfig.onnxruntime.intra_op_num_threads": thread_count,
                # Keeps a narrow strip of paper from being enlarged many times.
                "Det.limit_side_len": 64,
                # Short lines are padded to this width; the default, 320, doubles their cost.
                "Rec.rec_img_shape": [3, LINE_HEIGHT, 128],
                # rapidocr downloads any model that has no explicit path.
                **{
                    f"{task}.model_path": str(model_directory / name)
                    for task, name in MODEL_FILE_NAMES.items()
                },
            }
        )

    def detect_lines(self, image: MatLike) -> list[Quad]:
        """Return the corners of each text line, clockwise from the top left."""
        scale = DETECTION_LONG_EDGE / max(image.shape)
        reduced = cv2.resize(image, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
        result = self._rapidocr(reduced, use_det=True, use_cls=False, use_rec=False)
        return [] if result.boxes is None else list((result.boxes / scale).astype(np.float32))

    def is_upside_down(self, line_image: MatLike) -> bool:
        result = self._rapidocr(line_image, use_det=False, use_cls=True, use_rec=False)
        [(angle, _)] = result.cls_res
        return bool(angle == "180")

    def recognize_line(self, line_image: MatLike) -> RecognizedLine:
        """Read one line. Each glyph's `x` is its approximate centre in `line_image`."""
        result = self._rapidocr(
            line_image, use_det=False, use_cls=False, use_rec=True, return_word_box=True
        )
        [text], [confidence], [positions] = result.txts, result.scores, result.word_results
        steps = iter(step for word_steps in positions.word_cols for step in word_steps)
        glyphs = [
            Glyph(
                character,
                x=(next(steps) + 0.5) * line_image.shape[1] / positions.line_txt_len,
                follows_space=index > 0 and text[index - 1].isspace(),
            )
            for index, character in enumerate(text)
            if not character.isspace()
        ]
        return RecognizedLine(glyphs, float(confidence))
