import numpy as np

from reblank.processing.erase.model import crop_densest_text


def test_probe_takes_the_text_in_a_corner_and_not_the_dark_picture() -> None:
    page = np.full((1200, 900, 3), 255, np.uint8)
    page[400:800, 250:650] = 0
    page[1000:1200:6, :200] = 100

    assert (crop_densest_text(page) == 100).sum() == (page == 100).sum()


def test_probe_of_a_small_page_is_the_whole_page() -> None:
    assert crop_densest_text(np.full((40, 30, 3), 255, np.uint8)).shape == (40, 30, 3)
