"""Pen paths of digits, option letters and signs as schoolchildren write them."""

from functools import cache
from random import Random

import numpy as np

from training.synthesis.geometry import Box, Glyph, interpolate_spline, warp_points

# Each variant lists strokes separated by "|". A point is two digits, x then y, on a grid whose
# rows run from 0 (top of a digit) to 9 (baseline). A repeated point makes a corner.
TEMPLATES = {
    "0": (
        "30 12 05 18 39 57 53 40 20",
        "30 03 07 29 47 52 30 11",
        "41 12 06 28 56 53 31",
        "33 15 07 29 47 44 23",
    ),
    "1": ("00 04 09", "10 14 09", "00 05 09", "20 14 09", "00 14 19"),
    "2": (
        "02 20 41 43 26 09 09 38 69",
        "01 30 42 08 08 39 68",
        "02 30 52 37 09 07 38 69",
        "01 20 32 16 08 29 68",
        "11 40 43 17 19 79",
    ),
    "3": (
        "01 30 42 24 24 45 47 29 08",
        "10 40 42 14 14 45 47 19",
        "01 20 41 14 14 55 48 19 08",
        "00 30 31 13 13 34 36 09",
    ),
    "4": (
        "30 06 06 66|41 45 39",
        "20 13 06 06 36 65|40 44 49",
        "40 06 06 76|40 49",
        "20 04 16 65|41 39",
        "30 14 06 36 76|42 46 49",
    ),
    "5": (
        "10 04 04 33 55 48 29 08|11 50",
        "20 14 14 44 47 19 08|21 41 70",
        "50 10 10 04 04 45 48 09",
    ),
    "6": (
        "40 13 07 29 47 45 25 07",
        "30 04 08 29 57 35 16",
        "30 14 08 29 47 36 17",
        "10 04 08 29 47 35 06",
        "20 05 19 38 36 07",
    ),
    "7": (
        "00 50 50 34 29",
        "01 30 50 50 35 39",
        "02 00 00 50 50 44 39",
        "01 40 42 39",
        "00 30 51 45 49",
    ),
    "8": ("41 20 02 35 48 29 08 25 51", "50 20 12 36 38 19 07 34 60", "40 11 13 46 39 08 16 42 40"),
    "9": (
        "41 20 02 14 33 41 41 35 29",
        "51 30 02 14 52 52 45 49",
        "40 11 03 24 41 41 19",
        "30 01 03 32 41 35 39",
    ),
    "A": ("30 09|30 69|16 65", "09 40 40 69|06 75", "09 24 40 40 55 59 59 15 15 75"),
    "B": ("10 09|01 30 52 24 24 55 57 19", "11 19|00 40 52 24 24 65 68 29 08"),
    "C": ("51 30 12 06 29 58", "52 40 13 07 29 67", "40 12 05 18 39 67"),
    "D": ("11 09|00 41 64 47 09", "11 18|00 30 63 57 29 08"),
    "c": ("43 24 06 19 48", "44 23 05 08 29 58"),
    "d": ("45 15 07 19 46 50 50 46 49", "44 15 08 28 45|40 45 59"),
    "g": ("42 12 04 25 42 42 47 29 08",),
    "k": ("10 09|43 16 16 49", "10 09 09 15 44 16 16 49"),
    "m": (
        "04 09 09 15 34 39 39 45 64 69",
        "03 19 19 24 34 48 48 54 74 89",
        "04 08 08 24 38 38 54 69",
    ),
    "x": ("04 24 36 28 09|64 44 36 48 69", "04 59|54 09", "04 23 37 59|63 09"),
    "+": ("05 65|32 38", "05 64|32 28"),
    "−": ("05 55", "05 25 64"),
    "×": ("02 58|52 08", "13 57|62 35 08", "02 35 68|51 09"),
    "÷": ("05 65|32 33|37 38", "05 64|22 32|37 47"),
    "=": ("04 54|06 56", "04 43|07 66", "14 44|06 26 56"),
    ".": ("08 09", "08 19", "07 29"),
    ",": ("18 19 09", "07 18 09"),
    ":": ("03 04|07 08",),
    "。": ("17 08 19 28 17",),
    "°": ("10 01 12 21 10",),
    "(": ("20 03 06 29", "30 13 07 29"),
    ")": ("00 23 26 09", "10 33 27 09"),
    "<": ("62 05 05 68", "51 06 06 67"),
    ">": ("02 65 65 08", "12 64 64 09"),
    "✓": ("05 29 29 54 90", "04 18 29 55 91"),
    "√": ("06 15 15 29 29 40 40 90",),
    "→": ("05 95|72 95 95 78", "05 94 94 72|94 77"),
    "“": ("10 02|30 22",),
    "∠": ("52 09 09 79",),
    "△": ("32 09 09 79 79 32",),
    "∵": ("03 04|53 54|27 38",),
    "∴": ("32 33|07 08|57 68",),
}
CIRCLES = (
    "51 22 05 28 69 96 93 61 31",
    "60 21 04 17 49 88 95 81 40",
    "40 12 05 18 49 77 83 61 30 12",
    "50 11 05 18 59 88 94 81 50",
)
CIRCLED_DIGITS = dict(zip("①②③④⑤⑥", "123456", strict=True))


@cache
def parse_template(template: str) -> Glyph:
    return [
        np.array([(int(point[0]), int(point[1]) - 9) for point in stroke.split()], np.float32) / 9
        for stroke in template.split("|")
    ]


def has_template(character: str) -> bool:
    return character in TEMPLATES or character in CIRCLED_DIGITS


def create_template_glyph(rng: Random, character: str, variant_index: int) -> Glyph:
    if character in CIRCLED_DIGITS:
        digit = create_template_glyph(rng, CIRCLED_DIGITS[character], variant_index)
        circle = interpolate_spline(parse_template(rng.choice(CIRCLES))[0])
        if rng.random() < 0.4:  # A neat ring, which only its slight wobble tells from print.
            ring = Box(0, -1, 1, 1).get_ellipse(rng.random(), rng.uniform(0.95, 1.08))
            circle = warp_points(rng, ring, rng.uniform(0.02, 0.04), 1.2)
        size = rng.uniform(1.2, 1.8)
        offset = np.array([size / 2 - 0.2, 0.4 - size / 2], np.float32)
        return [circle * size, *(stroke * 0.75 + offset for stroke in digit)]
    variants = TEMPLATES[character]
    strokes = parse_template(variants[variant_index % len(variants)])
    return [
        interpolate_spline(warp_points(rng, stroke, rng.uniform(0.005, 0.035), 0.5), 4)
        for stroke in strokes
    ]
