"""Print and handwriting of the same content in random order, so that only shape separates them."""

from dataclasses import replace

from training.synthesis import fonts, text
from training.synthesis.geometry import Box, choose_weighted
from training.synthesis.sheet import Sheet, TextStyle
from training.synthesis.text_blocks import iterate_lines


def create_run(sheet: Sheet) -> str:
    rng = sheet.rng
    runs = {
        text.create_number(rng): 5,
        text.create_expression(rng, 2): 2,
        f"={text.create_number(rng)}": 1,
        f"({rng.choice((rng.randint(1, 9), *text.WRITTEN_UNITS))})": 1.2,
        text.create_number(rng) + rng.choice(text.WRITTEN_UNITS): 1.2,
        f"{rng.choice('ABCD')}.{text.create_number(rng)}": 0.3,
        rng.choice("ABCCDxab()<>×"): 1.6,
        rng.choice("①①②③④⑤⑥"): 0.8,
        text.create_chinese(rng, rng.randint(1, 2)): 1 if sheet.is_english else 5,
        text.create_english(rng, 1): 5 if sheet.is_english else 0.4,
    }
    return choose_weighted(rng, runs)


def choose_run_style(sheet: Sheet) -> TextStyle:
    rng = sheet.rng
    chinese_fonts = rng.choices(
        (fonts.KAI_FONTS, fonts.SONG_AND_HEI_FONTS, fonts.HEADING_FONTS), (5, 4, 0.5)
    )[0]
    style = replace(
        sheet.style,
        chinese_font=choose_weighted(rng, chinese_fonts),
        latin_font=choose_weighted(rng, fonts.LATIN_FONTS),
        color=tuple(value * 0.5 for value in sheet.color) if rng.random() < 0.2 else sheet.color,
        is_bold=rng.random() < 0.25,
    )
    return style.scale(rng.choice((1, 1, 1, 1, 0.8, 0.62, 1.15)))


def add_mixed_runs(sheet: Sheet, area: Box) -> None:
    rng = sheet.rng
    # The pen nearest to the print's colour gives the least away.
    pen_owner = min(
        sheet.writers,
        key=lambda writer: sum(abs(value - sheet.color[0]) for value in writer.pen.color),
    )
    max_gap, baseline_spread = rng.choice((0.6, 1.2, 2.5)), rng.choice((0, 0.1, 0.25))
    for line in iterate_lines(sheet, area, pitch=sheet.em * rng.uniform(1.3, 1.8)):
        while line.x < area.right - sheet.em:
            rise = rng.gauss(0, baseline_spread) * sheet.em
            if rng.random() < 0.5:
                line.add_text(create_run(sheet), choose_run_style(sheet), rise)
            else:
                owner = sheet.marker if rng.random() < 0.1 else pen_owner
                writer = owner.share_ink()
                line.x = writer.write_text(create_run(sheet), line.x, line.baseline - rise).right
            line.reserve_slot(sheet.em * rng.uniform(0.1, max_gap))
