"""Fills a sheet with blocks, then marks it."""

from random import Random

from training.synthesis import (
    exercise_blocks,
    figure_blocks,
    grid_blocks,
    marks,
    mixed_blocks,
    picture_blocks,
    sparse_blocks,
    text,
    text_blocks,
)
from training.synthesis.geometry import Box, choose_weighted
from training.synthesis.sheet import Sheet

SHEET_SIZE_PX = 1024
TALL_BLOCK_KINDS = {"figures", "line_art", "pictures", "paintings", "grid_drawings"}

# Each kind of block with the function that adds it and its sampling weight.
BLOCKS = {
    "brackets": (text_blocks.add_brackets, 4.4),
    "answer_lines": (text_blocks.add_answer_lines, 2.1),
    "boxes_and_circles": (text_blocks.add_boxes_and_circles, 1.9),
    "sums": (text_blocks.add_sums, 2.4),
    "options": (text_blocks.add_options, 1.4),
    "prose": (text_blocks.add_prose, 1.2),
    "kai": (text_blocks.add_kai_text, 1.7),
    "symbols": (text_blocks.add_symbol_runs, 0.8),
    "working": (text_blocks.add_working, 3.4),
    "ruled_lines": (text_blocks.add_ruled_lines, 1.2),
    "cursive": (text_blocks.add_photographed_cursive, 0.3),
    "drawn_diagrams": (text_blocks.add_photographed_diagram, 1.0),
    "typeset_exam": (text_blocks.add_typeset_exam, 1.6),
    "headings": (text_blocks.add_heading, 0.9),
    "tinted_fills": (text_blocks.add_tinted_panel, 1.8),
    "pinyin": (exercise_blocks.add_pinyin_choices, 1.3),
    "reading_passage": (exercise_blocks.add_reading_passage, 1.0),
    "corrections": (exercise_blocks.add_corrections, 2.0),
    "true_or_false": (exercise_blocks.add_true_or_false, 0.9),
    "numbered_questions": (exercise_blocks.add_numbered_questions, 0.7),
    "shape_rows": (exercise_blocks.add_shape_rows, 0.5),
    "underlined": (exercise_blocks.add_underlined_passage, 1.5),
    "badges": (exercise_blocks.add_badges, 0.5),
    "long_rules": (exercise_blocks.add_long_rules, 1.0),
    "paintings": (picture_blocks.add_painting, 1.8),
    "mixed": (mixed_blocks.add_mixed_runs, 8.0),
    "grid_drawings": (grid_blocks.add_grid_drawings, 0.8),
    "scattered": (sparse_blocks.add_scattered_items, 3.0),
    "figures": (figure_blocks.add_figures, 3.0),
    "line_art": (picture_blocks.add_line_art, 1.7),
    "pictures": (picture_blocks.add_pictures, 0.8),
    "tables": (grid_blocks.add_table, 1.0),
    "writing_grids": (grid_blocks.add_writing_grid, 0.9),
}


def mark_answers(sheet: Sheet) -> None:
    rng = sheet.rng
    mark_probability = rng.choice((0, 0.08, 0.2, 0.45))
    for box in sheet.answer_boxes:
        if rng.random() < mark_probability:
            choose_weighted(rng, marks.ANSWER_MARKS)(sheet.marker, box)
        if rng.random() < 0.06:
            choose_weighted(rng, marks.CORRECTION_MARKS)(sheet.pupil, box)
            answer = text.create_short_answer(rng, sheet.is_english)
            baseline = box.bottom + sheet.em * rng.choice((-1, 1))
            rng.choice(sheet.writers).write_text(answer, box.center[0], baseline)


def annotate_print(sheet: Sheet) -> None:
    rng = sheet.rng
    count = min(len(sheet.text_boxes), rng.choice((0, 2, 4, 6, 10)))
    for box in rng.sample(sheet.text_boxes, count):
        writer = rng.choices((sheet.pupil, sheet.marker, sheet.corrector), (6, 3, 1))[0]
        if rng.random() < 0.6:
            width = min(box.width, sheet.em * rng.choice((1, 2, 4)))
            choose_weighted(rng, marks.PRINT_MARKS)(writer, box._replace(width=width))
        else:
            create_note = rng.choice((text.create_working_line, text.create_short_answer))
            baseline = box.bottom + sheet.em * rng.uniform(-1.1, 1)
            note = create_note(rng, sheet.is_english)
            angle = rng.choices((0, rng.gauss(0, 25), 90, -90), (70, 14, 8, 8))[0]
            writer.write_text(
                note, box.center[0], baseline, scale=rng.uniform(0.6, 1.2), angle=angle
            )
    for _ in range(rng.choice((0, 0, 2, 3, 4))):
        x, y = rng.uniform(0, SHEET_SIZE_PX), rng.uniform(0, SHEET_SIZE_PX)
        box = Box(x, y, sheet.em * rng.uniform(2, 6), sheet.em * rng.uniform(2, 5))
        choose_weighted(rng, sparse_blocks.SCRATCH_MARKS)(sheet.pupil, box)
    if rng.random() < 0.12:
        x, writer = rng.uniform(0, SHEET_SIZE_PX), rng.choice(sheet.writers)
        column = rng.choice((text.create_chinese(rng, 6), text.SIMPLE_CHARACTERS))
        pitch, angle = writer.height * rng.uniform(1.3, 2), rng.choice((0, 0, 90))
        for index, character in enumerate(column):
            writer.write_text(character, x, 200 + index * pitch, angle=angle)
    if sheet.text_boxes and rng.random() < 0.04:
        highlighter = sheet.create_writer("highlighter")
        sheet.writers.append(highlighter)
        for box in rng.choices(sheet.text_boxes, k=5):
            marks.draw_highlight(highlighter, box)


def print_column_rule(sheet: Sheet) -> None:
    """Print the line between two columns, or the binding line of an exam."""
    rng = sheet.rng
    x = rng.uniform(0, SHEET_SIZE_PX)
    color = rng.choice((sheet.color, sheet.accent_color))
    ends = [(x, rng.uniform(-300, 300)), (x, SHEET_SIZE_PX + rng.uniform(-300, 300))]
    sheet.image[:, max(0, int(x) - sheet.em // 2) : int(x) + sheet.em // 2] = 255
    sheet.print_line(ends, color, rng.randint(1, 4), rng.choice((0, 0, 0, 6)))


def create_sheet(rng: Random, block_kind: str | None = None) -> Sheet:
    """Return an answered sheet of random blocks, or of `block_kind` only."""
    sheet = Sheet(rng, (SHEET_SIZE_PX, SHEET_SIZE_PX), rng.choice((32, 36, 40)))
    weights = {kind: weight for kind, (_, weight) in BLOCKS.items()}
    y = rng.uniform(0, sheet.em)
    left = rng.uniform(0, 2.5) * sheet.em
    while y < SHEET_SIZE_PX - sheet.em * 2:
        kind = block_kind or choose_weighted(rng, weights)
        line_count = rng.randint(3, 7) if kind in TALL_BLOCK_KINDS else rng.randint(2, 4)
        area = Box(left, y, SHEET_SIZE_PX - left, sheet.line_pitch * line_count + sheet.em / 2)
        add_block, _ = BLOCKS[kind]
        add_block(sheet, area)
        y = area.bottom
    if rng.random() < 0.15:
        print_column_rule(sheet)
    mark_answers(sheet)
    annotate_print(sheet)
    return sheet
