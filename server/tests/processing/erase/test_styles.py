import numpy as np

from reblank.processing.erase.styles import measure_styles

BLACK = (0, 0, 0)
PENCIL = (140, 140, 140)
RED = (40, 40, 220)


def measure_doubtful_stroke(color, thickness, answer_color, answer_thickness):
    """Return how common a stroke's style is in the page's answers and in its thin black print."""
    page = np.full((300, 300, 3), 255, np.uint8)
    logits = np.zeros((300, 300), np.float32)
    page[10:100:10], logits[:100] = BLACK, -8
    page[150 : 150 + answer_thickness], logits[100:200] = answer_color, 8
    page[250 : 250 + thickness, 100:140] = color
    in_answers, in_print = measure_styles(page, logits)[250, 120].tolist()
    return in_answers, in_print


def test_stroke_in_the_tone_of_the_answers_matches_only_them():
    in_answers, in_print = measure_doubtful_stroke(PENCIL, 1, PENCIL, 1)

    assert (in_answers > 200, in_print) == (True, 0)


def test_stroke_as_thick_as_the_answers_matches_only_them():
    in_answers, in_print = measure_doubtful_stroke(BLACK, 3, BLACK, 3)

    assert (in_answers > 200, in_print) == (True, 0)


def test_stroke_like_the_print_matches_only_the_print():
    in_answers, in_print = measure_doubtful_stroke(BLACK, 1, PENCIL, 1)

    assert (in_answers, in_print > 200) == (0, True)


def test_stroke_in_a_new_color_matches_nothing():
    assert measure_doubtful_stroke(RED, 1, PENCIL, 1) == (0, 0)


def test_blank_page_has_no_styles():
    page = np.full((50, 50, 3), 255, np.uint8)

    assert not measure_styles(page, np.full((50, 50), 8, np.float32)).any()
