"""The fixed page that the fake processor returns for an `ocrWord` job."""

import base64
import io
from typing import Any

from PIL import Image, ImageDraw, ImageFont

from reblank.processing.word.layout import (
    Column,
    Figure,
    LayoutDocument,
    Margins,
    Paragraph,
    Picture,
    Section,
    Table,
    TableCell,
    TabStop,
    TextRun,
)

FONT_SIZE = 16
COLUMN_WIDTH = 475
TABLE_ROWS = [
    ["Section", "Distance / m", "Time / s", "Speed / m/s"],
    ["AB", "0.4", "2.0", ""],
    ["AC", "0.9", "3.0", ""],
]


def create_fake_layout() -> LayoutDocument:
    option_stops = [TabStop(position=position) for position in (140, 260, 380)]
    answer_stops = [TabStop(position=COLUMN_WIDTH, alignment="right")]
    title = create_paragraph("Physics Unit 2: Motion and Speed", is_bold=True, alignment="center")
    blocks: list[Paragraph | Table | Figure] = [
        title.model_copy(update={"font_size": 24, "line_height": 32, "heading_level": 1}),
        create_paragraph("Time: 45 minutes · Total: 100 points", alignment="center"),
        create_heading("I. Reading a graph (20 points)"),
        Figure(picture=draw_graph(), left=270, top=8),
        create_paragraph("1. The graph shows a journey.", right_indent=215),
        create_paragraph("(a) Find the speed from 0 s to 2 s.", left_indent=20, right_indent=260),
        create_paragraph(
            "(b) Find the average speed for all 6 s.", left_indent=20, right_indent=260
        ),
        create_heading("II. Multiple choice (5 points each)"),
        create_paragraph("2. A speed of 72 km/h is the same as\t(      )", tab_stops=answer_stops),
        create_paragraph(
            "A. 7.2 m/s\tB. 12 m/s\tC. 20 m/s\tD. 36 m/s", left_indent=20, tab_stops=option_stops
        ),
        create_paragraph("3. Which is the SI unit of length?\t(      )", tab_stops=answer_stops),
        create_paragraph(
            "A. metre\tB. second\tC. newton\tD. litre", left_indent=20, tab_stops=option_stops
        ),
        create_heading("III. Experiment (20 points)"),
        create_paragraph("4. A trolley rolls down a ramp. Complete the table."),
        create_table(),
    ]
    return LayoutDocument(
        width=595,
        height=842,
        margins=Margins(left=60, top=60, right=60, bottom=60, header=30, footer=30),
        body_font_size=FONT_SIZE,
        sections=[Section(columns=[Column(width=COLUMN_WIDTH, blocks=blocks)])],
    )


def create_paragraph(text: str, is_bold: bool = False, **fields: Any) -> Paragraph:
    runs = [TextRun(text=text, bold=is_bold)]
    return Paragraph(runs=[*runs], font_size=FONT_SIZE, line_height=28, **fields)


def create_heading(text: str) -> Paragraph:
    return create_paragraph(text, is_bold=True, heading_level=2, space_before=18)


def create_table() -> Table:
    cells = [
        TableCell(
            row_index=row_index,
            column_index=column_index,
            paragraph=create_paragraph(text, alignment="center"),
        )
        for row_index, row in enumerate(TABLE_ROWS)
        for column_index, text in enumerate(row)
    ]
    return Table(
        space_before=8, column_widths=[95, 145, 100, 135], row_heights=[36] * 3, cells=cells
    )


def draw_graph() -> Picture:
    image = Image.new("RGB", (800, 560), "white")
    draw = ImageDraw.Draw(image)
    font = ImageFont.load_default(44)
    for step in (1, 2, 3):
        x, y = 100 + 180 * step, 480 - 130 * step
        draw.line([(x, 90), (x, 480)], "lightgray", 2)
        draw.line([(100, y), (640, y)], "lightgray", 2)
        draw.text((x, 495), str(2 * step), "black", font, anchor="mt")
        draw.text((85, y), str(10 * step), "black", font, anchor="rm")
    draw.line([(100, 20), (100, 480), (760, 480)], "black", 4)
    draw.line([(100, 480), (280, 220), (460, 220), (640, 90)], "black", 7, joint="curve")
    draw.text((120, 10), "s / m", "black", font)
    draw.text((700, 495), "t / s", "black", font, anchor="lt")
    content = io.BytesIO()
    image.save(content, "JPEG", quality=85)
    return Picture(jpeg_base64=base64.b64encode(content.getvalue()).decode(), width=200, height=140)
