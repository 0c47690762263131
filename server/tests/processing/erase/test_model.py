import numpy as np

from reblank.processing.erase.model import crop_densest_text, select_turn_count


def test_probe_takes_the_text_in_a_corner_and_not_the_dark_picture() -> None:
    page = np.full((1200, 900, 3), 255, np.uint8)
    page[400:800, 250:650] = 0
    page[1000:1200:6, :200] = 100

    assert (crop_densest_text(page) == 100).sum() == (page == 100).sum()


def test_probe_of_a_small_page_is_the_whole_page() -> None:
    assert crop_densest_text(np.full((40, 30, 3), 255, np.uint8)).shape == (40, 30, 3)


def test_clearly_better_turn_is_selected() -> None:
    assert select_turn_count([6.0, -6.8, 12.3, -7.2]) == 2


def test_page_stays_upright_when_the_turns_are_alike() -> None:
    assert select_turn_count([3.2, 4.0, 2.5, 3.5]) == 0
