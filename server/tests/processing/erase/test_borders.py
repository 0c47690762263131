import numpy as np

from reblank.processing.erase.borders import find_borders
from reblank.processing.erase.preprocessing import Image


def create_page(rows: slice, columns: slice) -> Image:
    page = np.full((1000, 1000, 3), 255, np.uint8)
    page[rows, columns] = 0
    return page


def test_strip_along_an_edge_is_a_border() -> None:
    assert find_borders(create_page(slice(100, 900), slice(992, 1000)))[100:900, 992:].all()


def test_character_cut_by_the_edge_is_no_border() -> None:
    assert not find_borders(create_page(slice(0, 10), slice(500, 520))).any()


def test_answer_line_near_the_edge_is_no_border() -> None:
    assert not find_borders(create_page(slice(988, 990), slice(100, 900))).any()


def test_picture_that_reaches_the_edge_is_no_border() -> None:
    assert not find_borders(create_page(slice(0, 300), slice(300, 700))).any()


def test_narrow_part_of_a_picture_at_the_edge_is_no_border() -> None:
    page = create_page(slice(0, 300), slice(100, 700))
    page[:30, 700:850] = 0

    assert not find_borders(page).any()


def test_picture_that_touches_a_strip_is_kept() -> None:
    page = create_page(slice(0, 8), slice(0, 1000))
    page[:300, 400:600] = 0

    assert not find_borders(page)[:, 410:590].any()
