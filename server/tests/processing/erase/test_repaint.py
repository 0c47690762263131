import numpy as np

from reblank.processing.erase.preprocessing import Image
from reblank.processing.erase.repaint import create_erase_mask, restore_print, whiten_paper


def restore_stroke(background: int, share_logit: float) -> Image:
    """Return the restored centre of a black stroke on `background`."""
    page = np.full((21, 21, 3), background, np.uint8)
    page[:, 10] = 0
    restored = restore_print(page, page[..., 0] == 0, np.full((3, 21, 21), share_logit, np.float32))
    center: Image = restored[10, 10]
    return center


def test_stroke_on_paper_leaves_no_ghost() -> None:
    assert restore_stroke(background=255, share_logit=-2).tolist() == [255, 255, 255]


def test_print_under_a_stroke_stays_dark() -> None:
    assert restore_stroke(background=255, share_logit=3).tolist() == [0, 0, 0]


def test_stroke_on_a_fill_takes_the_tone_of_the_fill() -> None:
    assert restore_stroke(background=215, share_logit=-1.5).tolist() == [215, 215, 215]


def test_stroke_on_a_dark_fill_is_not_taken_for_print() -> None:
    assert restore_stroke(background=128, share_logit=0).tolist() == [128, 128, 128]


def test_mask_grows_onto_paper_but_not_onto_print() -> None:
    page = np.full((1, 5, 3), 255, np.uint8)
    page[0, 2:4] = 0
    ink_logits = np.array([[-5, -5, 5, -5, -5]], np.float32)

    assert create_erase_mask(page, ink_logits).tolist() == [[False, True, True, False, False]]


def test_whitening_removes_grain_and_keeps_pale_color() -> None:
    page = np.array([[(240, 240, 240), (190, 250, 250)]], np.uint8)

    assert whiten_paper(page).tolist() == [[[255, 255, 255], [190, 250, 250]]]


def test_whitening_removes_the_coarser_grain_of_rough_paper() -> None:
    page = np.full((16, 16, 3), 245, np.uint8)
    page[5, 5] = 226

    assert whiten_paper(page).min() == 255
