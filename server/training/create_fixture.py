"""Creates the answered page that the tests use, with rectangles of handwriting and of print."""

import json
from random import Random

import cv2
import numpy as np

from training.paths import TRAINING_DIRECTORY
from training.synthesis import marks
from training.synthesis.geometry import Array, Box
from training.synthesis.line import Line
from training.synthesis.sheet import Sheet, TextStyle

FIXTURE_DIRECTORY = TRAINING_DIRECTORY.parents[1] / "e2e" / "fixtures"
PAGE_SIZE = (1240, 1754)
SCALE = 2 / 3
EM = 42
LEFT = 170
BLACK = (25.0, 25.0, 25.0)
BODY_STYLE = TextStyle("NotoSerifCJK-Regular.ttc", "STIXGeneral-Regular.otf", EM, BLACK)
HEADING_STYLE = TextStyle("NotoSansCJK-Bold.ttc", "NotoSansCJK-Bold.ttc", EM, BLACK)
# The text before the blank, the pupil's answer, the text after it, and whether it is correct.
QUESTIONS = (
    ("1. A square with sides of 6 cm has a perimeter of ", "24", " cm.", True),
    ("2. There are ", "180", " minutes in three hours.", True),
    ("3. The product of 25 and 14 is ", "305", ".", False),
    ("4. 一根绳子长 72 米，平均分成 8 段，每段长 ", "9", " 米。", True),
    ("5. 3 千克 500 克等于 ", "3500", " 克。", True),
)


def create_blank_sheet() -> Sheet:
    width, height = (round(length / SCALE) for length in PAGE_SIZE)
    sheet = Sheet(Random(4), (height, width), EM)
    sheet.style, sheet.color, sheet.line_width = BODY_STYLE, BLACK, 2
    for writer, color in ((sheet.pupil, (170, 60, 30)), (sheet.marker, (60, 45, 220))):
        writer.pen.color, writer.height, writer.pen.width = color, EM * 1.05, 3.4
        writer.sloppiness, writer.gap, writer.aspect = 0.8, 0.15, 1
        writer.pen.pressure_variation, writer.words = 0.1, []
        # Only sources under permissive licences, because this page is committed.
        writer.chinese_source, writer.digit_source, writer.letter_source = (
            "jason",
            "templates",
            "jason",
        )
    return sheet


def add_questions(sheet: Sheet) -> None:
    center = sheet.image.shape[1] / 2
    sheet.print_text(
        "Grade 4 Mathematics Test", center, 230, HEADING_STYLE.scale(1.5), is_centered=True
    )
    sheet.print_text("Time: 40 minutes     Total: 100 marks", center, 330, is_centered=True)
    sheet.print_text("Part A. Fill in the blanks.", LEFT, 490, HEADING_STYLE)
    for index, (before, answer, after, is_correct) in enumerate(QUESTIONS):
        line = Line(sheet, LEFT, 620 + index * 125, BODY_STYLE)
        line.add_text(before)
        slot = line.reserve_slot(EM * 5)
        sheet.print_line([(slot.x, slot.bottom), (slot.right, slot.bottom)])
        line.add_text(after)
        box = sheet.pupil.write_text(answer, slot.x, slot.bottom - 16, centered_width=slot.width)
        sheet.answer_boxes.append(box)
        mark = Box(line.x + 70, slot.y - 25, 100, 65)
        if is_correct:
            sheet.marker.draw_freehand(mark.map_points([(0, 0.55), (0.25, 1), (1, 0)]))
        else:
            marks.draw_cross(sheet.marker, mark)
        sheet.answer_boxes.append(mark)


def add_word_problems(sheet: Sheet) -> None:
    sheet.print_text("Part B. Show your working.", LEFT, 1300, HEADING_STYLE)
    sheet.print_text("6. Find the area of triangle ABC.", LEFT, 1410)
    vertices = [(1150, 1720), (1620, 1720), (1320, 1430)]
    sheet.print_line([*vertices, vertices[0]])
    sheet.print_line([vertices[2], (1320, 1720)], dash_length=10)
    labels = (
        ("B", 1110, 1740),
        ("C", 1635, 1740),
        ("A", 1305, 1410),
        ("12 cm", 1330, 1775),
        ("7 cm", 1335, 1640),
    )
    for label, x, baseline in labels:
        sheet.print_text(label, x, baseline)
    sheet.print_text("7. 每盒有 12 支铅笔，15 盒一共有多少支铅笔？", LEFT, 1950)
    working = (
        ("12×7÷2=42", 1540),
        ("The area is 42", 1660),
        ("12×15=180", 2090),
        ("答:一共有180支。", 2220),
    )
    for content, baseline in working:
        sheet.answer_boxes.append(sheet.pupil.write_text(content, LEFT + 90, baseline))
    sheet.answer_boxes.append(sheet.marker.write_text("90", 1520, 400, scale=2.6))
    sheet.print_text(
        "Page 1 of 1", sheet.image.shape[1] / 2, 2480, BODY_STYLE.scale(0.8), is_centered=True
    )


def list_pure_regions(boxes: list[Box], other_layer: Array) -> list[list[int]]:
    """Return the boxes of at least a word, in page pixels, that `other_layer` does not touch."""
    regions = [[round(value * SCALE) for value in box.grow(4)] for box in boxes if box.width > EM]
    return [
        [x, y, width, height]
        for x, y, width, height in regions
        if other_layer[y : y + height, x : x + width].min() > 0.9
    ]


def main() -> None:
    sheet = create_blank_sheet()
    add_questions(sheet)
    add_word_problems(sheet)

    def shrink(image: Array) -> Array:
        return cv2.resize(image, PAGE_SIZE, interpolation=cv2.INTER_AREA) / np.float32(255)

    print_layer = shrink(sheet.image)
    ink_layer = np.ones_like(print_layer)
    for writer in sheet.writers:
        ink_layer *= 1 - shrink(writer.pen.render_coverage())[..., None] * (
            1 - np.array(writer.pen.color, np.float32) / 255
        )
    shading = np.linspace(244, 226, PAGE_SIZE[1])[:, None, None] * (0.97, 0.99, 1)
    photo = cv2.GaussianBlur(print_layer * ink_layer, (0, 0), 0.5) * shading
    photo += np.random.default_rng(0).normal(0, 1.5, (*photo.shape[:2], 1))
    regions = {
        "handwriting": list_pure_regions(sheet.answer_boxes, print_layer),
        "print": list_pure_regions(sheet.text_boxes, ink_layer),
    }
    FIXTURE_DIRECTORY.mkdir(parents=True, exist_ok=True)
    options = [cv2.IMWRITE_JPEG_QUALITY, 85]
    cv2.imwrite(
        str(FIXTURE_DIRECTORY / "answered-page.jpg"),
        np.array(photo.clip(0, 255), np.uint8),
        options,
    )
    (FIXTURE_DIRECTORY / "answered-page.regions.json").write_text(json.dumps(regions) + "\n")


if __name__ == "__main__":
    main()
