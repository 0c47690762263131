import numpy as np

from reblank.processing.erase.strokes import refine_ink_logits


def refine_stroke_end(stroke_logit, end_logit, stroke_shape=(2, 40)):
    """Return the refined logit of the first two columns of a lone stroke."""
    height, width = stroke_shape
    page = np.full((400, 400, 3), 255, np.uint8)
    page[100 : 100 + height, 100 : 100 + width] = 0
    logits = np.full((400, 400), stroke_logit, np.float32)
    logits[:, :102] = end_logit
    return refine_ink_logits(page, logits)[100, 100]


def test_doubtful_end_of_a_written_stroke_is_erased():
    assert refine_stroke_end(stroke_logit=5, end_logit=-0.5) > 0


def test_doubtful_end_of_a_printed_stroke_is_kept():
    assert refine_stroke_end(stroke_logit=-5, end_logit=0.5) < 0


def test_confident_print_that_an_answer_touches_is_kept():
    assert refine_stroke_end(stroke_logit=5, end_logit=-4) < 0


def test_long_line_pulls_less_than_a_character():
    on_character = refine_stroke_end(stroke_logit=-5, end_logit=2, stroke_shape=(6, 60))
    on_line = refine_stroke_end(stroke_logit=-5, end_logit=2, stroke_shape=(6, 290))

    assert on_line > on_character + 0.5


def refine_red_stroke(logit):
    """Return the refined logit of a red stroke on a page of black print."""
    page = np.full((400, 400, 3), 255, np.uint8)
    logits = np.full((400, 400), -8, np.float32)
    page[10:30] = 0
    page[300:302, 100:140], logits[300:302, 100:140] = (40, 40, 220), logit
    return refine_ink_logits(page, logits)[300, 120]


def test_doubtful_stroke_in_a_color_that_print_lacks_is_erased():
    assert refine_red_stroke(logit=-1) > 0


def test_confident_red_print_is_kept():
    assert refine_red_stroke(logit=-6) < 0


def test_fill_does_not_outvote_the_stroke_on_it():
    page = np.full((400, 400, 3), 170, np.uint8)
    logits = np.full((400, 400), -8, np.float32)
    page[100:102, 100:140], logits[100:102, 100:140] = 0, 1

    assert refine_ink_logits(page, logits)[100, 120] > 0


def test_doubtful_edge_of_a_solid_shape_is_kept():
    assert refine_stroke_end(stroke_logit=-5, end_logit=0.5, stroke_shape=(20, 20)) < 0
