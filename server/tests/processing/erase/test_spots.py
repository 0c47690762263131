import numpy as np

from reblank.processing.erase.spots import find_spots

DARK_PAGE = np.zeros((1000, 1000, 3), np.uint8)
HATCHED_PAGE = DARK_PAGE.copy()
HATCHED_PAGE[::4] = 255
NO_PRINT_UNDERNEATH = np.full((3, 1000, 1000), -8, np.float32)
NO_BORDER = np.zeros((1000, 1000), bool)
DOUBTFUL_LOGITS = np.zeros((1000, 1000), np.float32)


def test_confident_page_has_no_spots() -> None:
    assert (
        find_spots(
            HATCHED_PAGE, np.full((1000, 1000), -8, np.float32), NO_PRINT_UNDERNEATH, NO_BORDER
        )
        == []
    )


def test_doubt_about_white_paper_is_no_spot() -> None:
    assert find_spots(255 - DARK_PAGE, DOUBTFUL_LOGITS, NO_PRINT_UNDERNEATH, NO_BORDER) == []


def test_spot_surrounds_the_doubtful_stroke() -> None:
    ink_logits = np.full((1000, 1000), 8, np.float32)
    ink_logits[700:720, 300:320] = 0

    [spot] = find_spots(HATCHED_PAGE, ink_logits, NO_PRINT_UNDERNEATH, NO_BORDER)

    assert spot.x < 0.3 < 0.32 < spot.x + spot.width
    assert spot.y < 0.7 < 0.72 < spot.y + spot.height


def test_at_most_eight_spots_are_returned() -> None:
    assert len(find_spots(HATCHED_PAGE, DOUBTFUL_LOGITS, NO_PRINT_UNDERNEATH, NO_BORDER)) == 8


def test_spot_in_a_corner_stays_inside_the_page() -> None:
    ink_logits = np.full((1000, 1000), 8, np.float32)
    ink_logits[980:, 980:] = 0

    [spot] = find_spots(HATCHED_PAGE, ink_logits, NO_PRINT_UNDERNEATH, NO_BORDER)

    assert (spot.x + spot.width, spot.y + spot.height) == (1, 1)


def test_doubt_about_ink_that_print_hides_is_no_spot() -> None:
    assert find_spots(HATCHED_PAGE, DOUBTFUL_LOGITS, -NO_PRINT_UNDERNEATH, NO_BORDER) == []


def test_neighboring_doubts_share_one_spot() -> None:
    ink_logits = np.full((1000, 1000), 8, np.float32)
    ink_logits[700:720, 300:320] = ink_logits[700:720, 420:440] = 0

    assert len(find_spots(HATCHED_PAGE, ink_logits, NO_PRINT_UNDERNEATH, NO_BORDER)) == 1


def test_doubt_about_a_wide_shadow_is_no_spot() -> None:
    assert find_spots(DARK_PAGE, DOUBTFUL_LOGITS, NO_PRINT_UNDERNEATH, NO_BORDER) == []


def test_doubt_about_print_under_certain_ink_is_a_spot() -> None:
    share_logits = NO_PRINT_UNDERNEATH.copy()
    share_logits[:, 700:720, 300:320] = 0

    assert (
        len(find_spots(HATCHED_PAGE, np.full((1000, 1000), 8, np.float32), share_logits, NO_BORDER))
        == 1
    )


def test_doubt_beside_a_border_is_no_spot() -> None:
    ink_logits = np.full((1000, 1000), 8, np.float32)
    ink_logits[300:600, 20:28] = 0
    is_border = NO_BORDER.copy()
    is_border[:, :20] = True

    assert find_spots(HATCHED_PAGE, ink_logits, NO_PRINT_UNDERNEATH, NO_BORDER) != []
    assert find_spots(HATCHED_PAGE, ink_logits, NO_PRINT_UNDERNEATH, is_border) == []


def count_spots_at_crossing(ink_color):
    """Count the spots where a certain stroke of `ink_color` crosses doubtful print."""
    page = HATCHED_PAGE.copy()
    ink_logits = np.full((1000, 1000), -8, np.float32)
    ink_logits[700:708, 300:310] = 0
    page[690:720, 304:306], ink_logits[690:720, 304:306] = ink_color, 8
    return len(find_spots(page, ink_logits, NO_PRINT_UNDERNEATH, NO_BORDER))


def test_doubt_at_a_red_stroke_counts_less_than_at_a_black_one() -> None:
    assert count_spots_at_crossing((0, 0, 0)) == 1
    assert count_spots_at_crossing((0, 0, 220)) == 0
