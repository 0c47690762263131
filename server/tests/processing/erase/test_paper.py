import numpy as np

from reblank.processing.erase.paper import divide_by_paper


def test_soft_shadow_becomes_white() -> None:
    photo = np.tile(np.linspace(110, 230, 600).astype(np.uint8)[None, :, None], (600, 1, 3))

    assert divide_by_paper(photo).min() >= 240


def test_hard_shadow_from_the_border_becomes_white() -> None:
    photo = np.full((600, 600, 3), 220, np.uint8)
    photo[:, :200] = 140

    assert divide_by_paper(photo)[300, 100].tolist() == [255, 255, 255]


def test_grey_fill_keeps_its_tone() -> None:
    photo = np.full((600, 600, 3), 200, np.uint8)
    photo[200:400, 200:400] = 160

    assert divide_by_paper(photo)[300, 300].tolist() == [204, 204, 204]


def test_picture_at_the_border_keeps_its_color() -> None:
    photo = np.full((600, 600, 3), 255, np.uint8)
    photo[400:] = (90, 200, 120)

    assert divide_by_paper(photo)[500, 300].tolist() == [90, 200, 120]
