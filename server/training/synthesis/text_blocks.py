"""Blocks of text and their answers. Each function fills `area` of the sheet."""

from collections.abc import Callable, Iterator, Mapping
from dataclasses import replace

import cv2
import numpy as np

from training.synthesis import fonts, text
from training.synthesis.assets import choose_image, crop_randomly
from training.synthesis.geometry import Box, choose_weighted
from training.synthesis.line import Line
from training.synthesis.marks import draw_slash
from training.synthesis.pen import SUPERSAMPLING
from training.synthesis.sheet import WHITE, Sheet, TextStyle, mix_with_white

PartWeights = Mapping[Callable[[Line], object], float]
PROSE_PARTS: dict[Callable[[Line], object], float] = {
    Line.add_phrase: 10, Line.add_quantity: 2, Line.add_formula: 0.8, Line.add_expression: 0.6,
    Line.add_fraction: 0.6, Line.add_symbols: 0.5, Line.add_item_label: 0.6,
    Line.add_pinyin_choice: 0.2, Line.add_badge: 0.05,
}  # fmt: skip


def iterate_lines(
    sheet: Sheet, area: Box, style: TextStyle | None = None, pitch: float | None = None
) -> Iterator[Line]:
    style = style or choose_block_style(sheet)
    for baseline in np.arange(area.y + style.size * 1.2, area.bottom, pitch or sheet.line_pitch):
        yield Line(sheet, area.x, float(baseline), style)


def choose_block_style(sheet: Sheet) -> TextStyle:
    rng, style = sheet.rng, sheet.style
    if rng.random() < 0.12:
        style = replace(style, chinese_font=choose_weighted(rng, fonts.KAI_FONTS))
    if rng.random() < 0.15:
        style = replace(style, latin_font=choose_weighted(rng, fonts.LATIN_FONTS))
    if rng.random() < 0.1:
        style = replace(style, is_bold=True)
    if rng.random() < 0.1:
        style = replace(style, color=tuple(value / 3 for value in style.color))
    if rng.random() < 0.13:
        style = replace(style, color=sheet.accent_color)
    return style.scale(rng.uniform(0.6, 1.35)) if rng.random() < 0.17 else style


def fill_lines(sheet: Sheet, area: Box, parts: PartWeights, style: TextStyle | None = None) -> None:
    rng = sheet.rng
    for line in iterate_lines(sheet, area, style):
        if rng.random() < 0.4:
            line.add_text(
                rng.choice(("{}. ", "({}) ", "{}、", "（{}）", "( {} ) ")).format(
                    rng.randint(1, rng.choice((5, 19)))
                )
            )
        right = area.right - line.em * 3 - (area.width * rng.random() * 0.6) * (rng.random() < 0.3)
        while line.x < right:
            choose_weighted(rng, parts)(line)


def add_prose(sheet: Sheet, area: Box) -> None:
    fill_lines(sheet, area, PROSE_PARTS)


def add_brackets(sheet: Sheet, area: Box) -> None:
    blanks = {Line.add_bracket_blank: 6, Line.add_crowded_bracket_blank: 2}
    fill_lines(sheet, area, PROSE_PARTS | blanks)


def add_answer_lines(sheet: Sheet, area: Box) -> None:
    fill_lines(sheet, area, PROSE_PARTS | {Line.add_underlined_blank: 6})


def add_kai_text(sheet: Sheet, area: Box) -> None:
    font = choose_weighted(sheet.rng, fonts.KAI_FONTS)
    parts = PROSE_PARTS | {Line.add_bracket_blank: 2, Line.add_underlined_blank: 2}
    style = replace(choose_block_style(sheet), chinese_font=font, is_bold=sheet.rng.random() < 0.45)
    fill_lines(sheet, area, parts, style)


def add_symbol_runs(sheet: Sheet, area: Box) -> None:
    parts = {Line.add_symbols: 7, Line.add_formula: 6, Line.add_fraction: 4}
    fill_lines(sheet, area, PROSE_PARTS | parts | {Line.add_bracket_blank: 3})


def add_boxes_and_circles(sheet: Sheet, area: Box) -> None:
    for line in iterate_lines(sheet, area, pitch=sheet.line_pitch * 1.15):
        while line.x < area.right - line.em * 4:
            sheet.rng.choice((line.add_expression, line.add_fraction, line.add_quantity))()
            line.add_shaped_blank()
            line.add_text(text.create_number(sheet.rng) + sheet.rng.choice(("", "=", "+")))
            line.reserve_slot(line.em * sheet.rng.choice((0, 1.5)))


def add_sums(sheet: Sheet, area: Box) -> None:
    rng = sheet.rng
    column_width = sheet.em * rng.uniform(7, 11)
    slash_count = 2 if rng.random() < 0.12 else 0
    is_numbered = rng.random() < 0.15
    operators = str.maketrans("+−=", "＋－＝") if rng.random() < 0.4 else {}
    for line in iterate_lines(sheet, area):
        for x in np.arange(area.x, area.right - sheet.em * 4, column_width):
            line.x = max(line.x, float(x))
            expression = text.create_expression(rng, 2) + rng.choice("======≈")
            label = rng.choice("①②⑤⑧⑫⑰⑳") * is_numbered
            box = line.add_text(label + expression.translate(operators))
            for _ in range(slash_count):
                draw_slash(sheet.pupil, box)
            answer = text.create_number(rng)
            width = (
                sheet.pupil.height * (0.55 + sheet.pupil.gap) * len(answer)
                + rng.uniform(0, 0.4) * sheet.em
            )
            sheet.write_answer(answer, line.reserve_slot(width))


def add_options(sheet: Sheet, area: Box) -> None:
    rng = sheet.rng
    pattern = rng.choice(("{}. ", "{}．", "({})", "({}) ", "{}、"))
    column_width = area.width / rng.choice((2, 3, 4))
    for line_index, line in enumerate(iterate_lines(sheet, area)):
        if line_index % 2 == 0:
            line.add_bracket_blank()
            line.add_text(sheet.create_phrase(7))
            continue
        for index, x in enumerate(np.arange(area.x, area.right - sheet.em * 3, column_width)):
            line.x = max(line.x, float(x))
            line.add_option_label(index, pattern)
            choose_weighted(rng, PROSE_PARTS)(line)


def write_column_sum(sheet: Sheet, x: float, y: float) -> None:
    rng, writer = sheet.rng, sheet.pupil
    width = writer.height * rng.uniform(2.5, 4)
    separator = rng.choice(("", "", " "))
    is_division = rng.random() < 0.35
    if is_division:
        corner = (x + writer.height * 0.3, y + writer.height * 1.1)
        writer.draw_freehand([(x, y + writer.height * 2.3), corner, (x + width, corner[1])])
        writer.write_text(str(rng.randint(2, 9)), x - writer.height * 0.7, y + writer.height * 2.2)
    for row_index in range(rng.randint(3, 5)):
        y += writer.height * 1.2
        prefix = rng.choice("×+−") if row_index == 1 and not is_division else ""
        number = separator.join(text.create_number(rng))
        writer.write_text(prefix + separator + number, x, y, centered_width=width)
        if row_index % 2 != is_division:
            y += writer.height * 0.2
            ends = [(x - writer.height * 0.3, y), (x + width, y + rng.gauss(0, 3))]
            writer.draw_freehand(ends, rng.choice((0.15, 0.8, 1)))


def write_fraction_sum(sheet: Sheet, x: float, baseline: float) -> float:
    """Write fractions joined by operators, and return their right edge."""
    rng, writer = sheet.rng, sheet.pupil
    for operator in rng.sample("=+−×÷=", 3):
        x = writer.write_text(operator, x + 8, baseline).right + 8
        x = writer.write_fraction(
            str(rng.randint(1, 15)), str(rng.randint(2, 30)), x, baseline
        ).right
    return x


def add_working(sheet: Sheet, area: Box) -> None:
    rng, writer = sheet.rng, sheet.pupil
    fill_lines(sheet, area._replace(height=sheet.em * 1.5), PROSE_PARTS)
    top = area.y + sheet.em * rng.uniform(1.1, 1.8)
    x = area.x + rng.uniform(0, 2) * sheet.em
    while x < area.right - sheet.em * 3:
        if rng.random() < 0.28:
            write_column_sum(sheet, x, top)
            x += writer.height * rng.uniform(4.5, 7)
            continue
        if rng.random() < 0.12:
            x = write_fraction_sum(sheet, x, top + writer.height * 1.8) + sheet.em
            continue
        right = x + sheet.em * 3
        pitch = writer.height * rng.uniform(1.25, 2)
        for baseline in np.arange(top + writer.height, area.bottom + sheet.em / 2, pitch):
            content = text.create_working_line(rng, sheet.is_english)
            if rng.random() < 0.2:  # Print among the working, so that position proves nothing.
                content = rng.choice(
                    (text.create_expression(rng, 2), sheet.create_phrase(2), content)
                )
                box = sheet.print_text(content, x + rng.uniform(0, 2) * sheet.em, baseline)
                right = max(right, box.right)
                continue
            box = writer.write_text(content, x + rng.gauss(0, 8), baseline)
            if rng.random() < 0.15:
                writer.write_fraction("1", text.create_number(rng), box.right + 5, baseline)
            sheet.answer_boxes.append(box)
            right = max(right, box.right)
        x = right + rng.uniform(0.5, 4) * sheet.em


def add_ruled_lines(sheet: Sheet, area: Box) -> None:
    rng, writer = sheet.rng, sheet.pupil
    color, dash_length = sheet.choose_line_color(), rng.choice((0, 0, 0, 3, 4, 8))
    width = rng.choice((None, None, 2))
    offsets = (0, -0.45, -0.9, 0.45) if rng.random() < 0.15 else (0,)
    for line in iterate_lines(sheet, area, pitch=max(sheet.line_pitch, writer.height * 1.5)):
        if rng.random() < 0.3:
            line.add_phrase()
        for offset in offsets:
            y = line.baseline + offset * sheet.em
            sheet.print_line([(line.x, y), (area.right, y)], color, width, dash_length)
        right = area.right * rng.uniform(0.4, 0.9) if rng.random() < 0.85 else 0
        while line.x < right:
            is_english = sheet.is_english or rng.random() < 0.15
            content = text.create_english(rng, 4) if is_english else text.create_chinese(rng, 4)
            baseline = line.baseline - rng.uniform(-0.12, 0.25) * sheet.em
            line.x = writer.write_text(content, line.x + sheet.em / 2, baseline).right


def paste_photographed_ink(sheet: Sheet, area: Box, asset_name: str, em_px: float) -> None:
    """Fill `area` with a crop of a photo, in which `em_px` pixels stand for the sheet's em."""
    scale = sheet.em * SUPERSAMPLING / em_px
    width, height = (length * SUPERSAMPLING / scale for length in area[2:])
    ink = crop_randomly(sheet.rng, choose_image(sheet.rng, asset_name), width, height)
    sheet.pupil.pen.paste_ink(cv2.resize(ink, None, fx=scale, fy=scale), area.x, area.y)


def add_photographed_diagram(sheet: Sheet, area: Box) -> None:
    paste_photographed_ink(sheet, area, "diagram_ink", sheet.rng.uniform(28, 50))
    add_prose(sheet, area._replace(width=area.width * sheet.rng.uniform(0.2, 0.6)))


def add_photographed_cursive(sheet: Sheet, area: Box) -> None:
    paste_photographed_ink(sheet, area, "cursive_ink", sheet.rng.uniform(40, 65))
    for line in iterate_lines(sheet, area, pitch=sheet.line_pitch * sheet.rng.choice((1, 3))):
        sheet.print_line([(area.x, line.baseline), (area.right, line.baseline)])


def add_typeset_exam(sheet: Sheet, area: Box) -> None:
    page = crop_randomly(sheet.rng, choose_image(sheet.rng, "exam_pages"), area.width, area.height)
    sheet.print_coverage(255 - page, area.x, area.y, sheet.color)
    rows, columns = np.nonzero(page[::8, ::8] < 100)
    for index in sheet.rng.sample(range(len(rows)), min(len(rows), 12)):
        x, y = area.x + columns[index] * 8, area.y + rows[index] * 8 - sheet.em / 2
        sheet.text_boxes.append(Box(x, y, sheet.em * sheet.rng.uniform(1, 3), sheet.em))


def add_heading(sheet: Sheet, area: Box) -> None:
    rng = sheet.rng
    style = TextStyle(
        choose_weighted(rng, fonts.HEADING_FONTS),
        choose_weighted(rng, fonts.BOLD_LATIN_FONTS),
        sheet.em * rng.choice((1, 1.2, 1.5, 2, 2.6)),
        rng.choice((sheet.color, sheet.color, sheet.accent_color)),
    )
    banner = Box(
        area.x, area.y, area.width * rng.uniform(0.15, 1), style.size * rng.uniform(1.25, 1.7)
    )
    if rng.random() < 0.55:
        is_reversed = rng.random() < 0.45
        fill = (
            style.color
            if is_reversed
            else mix_with_white(sheet.accent_color, rng.uniform(0.2, 0.6))
        )
        sheet.print_fill(rng.choice((banner.get_outline, banner.get_ellipse))(), fill)
        style = replace(style, color=WHITE) if is_reversed else style
    title = sheet.create_phrase(max(1, int(banner.width / style.size / 3))) + rng.choice(" 1234")
    sheet.print_text(title, banner.center[0], area.y + style.size * 1.15, style, is_centered=True)
    add_answer_lines(sheet, area._replace(y=banner.bottom, height=area.height - banner.height))


def add_tinted_panel(sheet: Sheet, area: Box) -> None:
    rng = sheet.rng
    color = rng.choice((sheet.accent_color, (0, 0, 0), (0, 210, 255)))
    panel = area._replace(width=area.width * rng.uniform(0.3, 1))
    sheet.print_fill(panel.get_outline(), mix_with_white(color, rng.uniform(0.1, 0.42)))
    if rng.random() < 0.5:
        sheet.print_line(panel.get_outline(), color, rng.randint(1, 3), rng.choice((0, 0, 10)))
    rng.choice((add_brackets, add_working, add_working, add_sums, add_prose))(sheet, area.grow(-8))
