import numpy as np

from reblank.processing.erase.preprocessing import Image
from reblank.processing.erase.strokes import refine_ink_logits

BLACK = (0, 0, 0)
RED = (40, 40, 220)


def refine_lone_stroke(color: tuple[int, int, int], logit: float, *, has_answers: bool) -> float:
    """Return the refined logit of a stroke far from the page's black print and black answers."""
    page: Image = np.full((400, 400, 3), 255, np.uint8)
    logits = np.full((400, 400), -8, np.float32)
    page[10:30] = BLACK
    if has_answers:
        page[100:110], logits[100:110] = BLACK, 8
    page[300:302, 100:140], logits[300:302, 100:140] = color, logit
    return float(refine_ink_logits(page, logits)[300, 120])


def test_doubtful_stroke_is_erased_on_an_answered_page() -> None:
    assert refine_lone_stroke(BLACK, 0.5, has_answers=True) > 0


def test_doubtful_stroke_is_kept_on_a_page_without_answers() -> None:
    assert refine_lone_stroke(BLACK, 0.5, has_answers=False) < 0


def test_doubtful_stroke_in_a_color_that_print_lacks_is_erased() -> None:
    assert refine_lone_stroke(RED, -1, has_answers=True) > 0


def test_confident_red_print_is_kept() -> None:
    assert refine_lone_stroke(RED, -6, has_answers=True) < 0
