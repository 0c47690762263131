"""Exercises in which print and handwriting look most alike. Each function fills `area`."""

from dataclasses import replace

import numpy as np

from training.synthesis import fonts, marks, text
from training.synthesis.geometry import Box, choose_weighted
from training.synthesis.line import Line
from training.synthesis.sheet import Sheet, mix_with_white
from training.synthesis.text_blocks import PROSE_PARTS, PartWeights, fill_lines, iterate_lines

SHAPE_SYMBOLS = "★★●●◆◆▲■☆◇○△□◎"


def add_pinyin_choices(sheet: Sheet, area: Box) -> None:
    parts = {Line.add_pinyin_choice: 5, Line.add_pinyin: 3, Line.add_underlined_blank: 2}
    fill_lines(sheet, area, parts | {Line.add_phrase: 6, Line.add_gap: 2})


def add_reading_passage(sheet: Sheet, area: Box) -> None:
    """Add large Kai with small, light pinyin above some characters, as in a primer."""
    rng = sheet.rng
    style = replace(sheet.style, chinese_font=choose_weighted(rng, fonts.KAI_FONTS), is_bold=False)
    pinyin_style = replace(
        style,
        latin_font=sheet.pinyin_font,
        color=mix_with_white(style.color, rng.uniform(0.7, 1)),
        tracking=0,
    ).scale(rng.uniform(0.45, 0.65))
    pinyin_share = rng.choice((0.15, 0.3, 1))
    for line in iterate_lines(sheet, area, style, sheet.em * rng.uniform(1.9, 2.3)):
        while line.x < area.right - line.em * 2:
            box = line.add_text(text.create_chinese(rng, 1)[0])
            line.reserve_slot(line.em * pinyin_share * 0.4)
            if rng.random() < pinyin_share:
                x, baseline = box.center[0], box.y - line.em * 0.18
                pinyin = text.create_pinyin(rng)
                sheet.print_text(pinyin, x, baseline, pinyin_style, is_centered=True)
            if rng.random() < 0.07:
                draw_mark = rng.choice((marks.draw_circle, marks.draw_underline, marks.draw_frame))
                draw_mark(rng.choice(sheet.writers), box._replace(width=line.em * 2))


def add_corrections(sheet: Sheet, area: Box) -> None:
    """Add questions whose lines end in neat handwriting on the print's own baseline."""
    rng = sheet.rng
    for line in iterate_lines(sheet, area):
        right = area.x + area.width * rng.uniform(0.1, 0.65)
        while line.x < right:
            choose_weighted(rng, PROSE_PARTS | {Line.add_bracket_blank: 3})(line)
        line.add_punctuation()
        line.reserve_slot(line.em * rng.uniform(0.1, 1.5))
        rng.choices((line.add_written_note, line.add_expression, line.add_phrase), (6, 1, 2))[0]()
        if rng.random() < 0.4:
            line.add_gap()
            rng.choice((line.add_expression, line.add_phrase, line.add_quantity))()


def add_true_or_false(sheet: Sheet, area: Box) -> None:
    """Add statements, each with a pair of brackets far from any other print."""
    rng = sheet.rng
    bracket_x = area.right - sheet.em * rng.uniform(4, 10)
    for index, line in enumerate(iterate_lines(sheet, area)):
        line.add_text(rng.choice(("{}. ", "（{}）", "( {} ) ")).format(index + 1))
        line.add_text(sheet.create_phrase(rng.randint(2, 6)))
        line.add_punctuation()
        line.x = max(line.x, bracket_x)
        line.add_bracket_blank(rng.choice("✓✓××ABCD"), rng.uniform(1, 1.7))


def add_numbered_questions(sheet: Sheet, area: Box) -> None:
    """Add lines that open with a number in wide brackets, in a typeface like handwriting."""
    rng = sheet.rng
    font = choose_weighted(rng, fonts.KAI_FONTS)
    latin_font = rng.choice((font, sheet.italic_font, *fonts.PINYIN_FONTS))
    style = replace(sheet.style, chinese_font=font, latin_font=latin_font, tracking=0.1)
    pattern = rng.choice(("（{}）", "( {} ) ", "（ {} ）"))
    for number, line in enumerate(iterate_lines(sheet, area, style), rng.randint(1, 3)):
        line.x += line.em * 2
        line.add_text(pattern.format(number) + sheet.create_phrase(rng.randint(3, 7)))
        rng.choice((line.add_punctuation, line.add_bracket_blank))()
        if rng.random() < 0.5:
            line.add_written_note()


def add_shape_rows(sheet: Sheet, area: Box) -> None:
    """Add spaced rows of solid and hollow shapes, which pupils circle and write beside."""
    rng = sheet.rng
    for line in iterate_lines(sheet, area):
        color = rng.choice((line.style.color, tuple(value / 2 for value in line.style.color)))
        style = replace(line.style, color=color).scale(rng.uniform(0.85, 1.3))
        while line.x < area.right - line.em * 3:
            box = line.add_text(rng.choice(SHAPE_SYMBOLS) * rng.randint(1, 3), style)
            if rng.random() < 0.25:
                marks.draw_circle(rng.choice(sheet.writers), box)
            if rng.random() < 0.3:
                answer = text.create_short_answer(rng, sheet.is_english)
                sheet.pupil.write_text(answer, box.x, box.bottom + line.em * rng.uniform(0.5, 1.3))
            rng.choice((line.add_gap, line.add_gap, line.add_gap, line.add_bracket_blank))()


def add_underlined_passage(sheet: Sheet, area: Box) -> None:
    """Add prose that a reader has underlined at length."""
    rng = sheet.rng
    writer = rng.choice((sheet.pupil, sheet.pupil, sheet.marker))
    for line in iterate_lines(sheet, area):
        while line.x < area.right - line.em * 3:
            line.add_text(sheet.create_phrase(rng.randint(2, 6)))
            line.add_punctuation()
        if rng.random() < 0.7:
            shares = (rng.choice((0, rng.random())), rng.random())
            left, right = sorted(area.x + area.width * share for share in shares)
            marks.draw_underline(
                writer, Box(left, line.baseline - line.em * 0.85, right - left, line.em)
            )


def add_badges(sheet: Sheet, area: Box) -> None:
    """Add framed labels and a column of display type, as in the heading of a workbook."""
    rng = sheet.rng
    style = replace(sheet.style, chinese_font=choose_weighted(rng, fonts.HEADING_FONTS))
    for y in np.arange(area.y + sheet.em * 1.2, area.bottom, sheet.em * rng.uniform(1.1, 2)):
        sheet.print_text(text.create_chinese(rng, 1)[0], area.x, float(y), style)
    parts: PartWeights = {
        Line.add_badge: 3,
        Line.add_tinted_label: 4,
        Line.add_gap: 6,
        Line.add_phrase: 3,
        Line.add_bracket_blank: 1,
    }
    fill_lines(
        sheet, area._replace(x=area.x + sheet.em * 3, width=area.width - sheet.em * 3), parts
    )


def add_long_rules(sheet: Sheet, area: Box) -> None:
    """Add the long, mostly empty lines of a header, which resemble drawn ones."""
    rng = sheet.rng
    for line in iterate_lines(sheet, area, pitch=sheet.em * rng.uniform(2, 3.5)):
        while line.x < area.right:
            if rng.random() < 0.6:
                rng.choice((line.add_phrase, line.add_tinted_label))()
            slot = line.reserve_slot(line.em * rng.uniform(3, rng.choice((8, 25))))
            ends = [(slot.x, slot.bottom), (slot.right, slot.bottom)]
            sheet.print_line(ends, width=rng.choice((None, 1, 2)))
            if rng.random() < 0.3:
                sheet.write_answer(text.create_short_answer(rng, sheet.is_english), slot)
            line.add_gap()
