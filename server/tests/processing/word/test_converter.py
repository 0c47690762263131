"""The real OCR models on small pages that the tests draw."""

import re

import pytest
from PIL import Image, ImageDraw, ImageFont

from reblank.processing.word.converter import WordConverter
from reblank.processing.word.layout import Figure, LayoutDocument, Table
from tests.processing.word.documents import get_text, list_blocks, list_paragraphs, list_texts
from tests.processing.word.images import CHINESE_PAGE_PATH, encode_png


def draw_worksheet() -> Image.Image:
    image = Image.new("RGB", (1200, 1200), "white")
    draw = ImageDraw.Draw(image)

    def draw_text(x: int, baseline: int, text: str, size: int = 28, anchor: str = "ls") -> None:
        draw.text((x, baseline), text, "black", ImageFont.load_default(size), anchor=anchor)

    draw_text(600, 160, "Science Test", size=48, anchor="ms")
    draw_text(100, 260, "1. Water boils at")
    draw.line([(320, 264), (480, 264)], "black", 2)
    draw_text(490, 260, "degrees.")
    draw_text(100, 330, "2. Which animal can fly?")
    for x, option in ((140, "A. horse"), (440, "B. eagle"), (740, "C. shark")):
        draw_text(x, 390, option)
    draw_text(100, 480, "3. Tom has eaten")
    draw_text(350, 462, "3", anchor="ms")
    draw.line([(336, 470), (364, 470)], "black", 2)
    draw_text(350, 498, "8", anchor="ms")
    draw_text(380, 480, "of the cake.")
    draw_text(100, 600, "4. Measure the triangle.")
    draw_text(100, 700, "5. Name its longest side.")
    draw.polygon([(850, 720), (1100, 720), (1100, 560)], outline="black", width=3)
    for row, texts in enumerate([("Name", "Mass", "Volume"), ("Iron", "79", "")]):
        for column, text in enumerate(texts):
            x, y = 100 + 330 * column, 800 + 70 * row
            draw.rectangle([x, y, x + 330, y + 70], outline="black", width=2)
            draw_text(x + 165, y + 45, text, anchor="ms")
    return image


def recognize_image(converter: WordConverter, image: Image.Image) -> LayoutDocument:
    layout = converter.recognize_page(encode_png(image))
    assert layout is not None
    return layout


@pytest.fixture(scope="module")
def converter() -> WordConverter:
    return WordConverter(thread_count=1)


@pytest.fixture(scope="module")
def worksheet(converter: WordConverter) -> LayoutDocument:
    return recognize_image(converter, draw_worksheet())


def test_title_is_a_centred_heading(worksheet: LayoutDocument) -> None:
    title = list_paragraphs(worksheet)[0]
    assert (get_text(title), title.heading_level, title.alignment) == ("Science Test", 1, "center")


def test_answer_line_becomes_underscores(worksheet: LayoutDocument) -> None:
    assert (
        re.sub("_{8,}", "[blank]", list_texts(worksheet)[1]) == "1. Water boils at [blank] degrees."
    )


def test_options_share_one_paragraph(worksheet: LayoutDocument) -> None:
    assert list_texts(worksheet)[3] == "A. horse\tB. eagle\tC. shark"


def test_fraction_is_a_picture_in_its_sentence(worksheet: LayoutDocument) -> None:
    assert list_texts(worksheet)[4] == "3. Tom has eaten [picture] of the cake."


def test_drawing_beside_text_is_a_figure(worksheet: LayoutDocument) -> None:
    kinds = [type(block) for block in list_blocks(worksheet)]
    assert kinds.index(Figure) == 5


def test_ruled_grid_is_a_table(worksheet: LayoutDocument) -> None:
    [table] = [block for block in list_blocks(worksheet) if isinstance(block, Table)]
    texts = [get_text(cell.paragraph) for cell in table.cells]
    assert texts == ["Name", "Mass", "Volume", "Iron", "79", ""]


@pytest.mark.parametrize("degrees", [90, 180, 270, 3])
def test_rotated_page_is_read_upright(converter: WordConverter, degrees: int) -> None:
    image = draw_worksheet().rotate(degrees, Image.Resampling.BICUBIC, fillcolor="white")
    assert list_texts(recognize_image(converter, image))[2] == "2. Which animal can fly?"


def test_chinese_page_is_read(converter: WordConverter) -> None:
    texts = list_texts(recognize_image(converter, Image.open(CHINESE_PAGE_PATH)))
    assert texts == ["一、填空题", "小明每天步行上学，往返一共要走三千米。"]


def test_blank_page_has_no_layout(converter: WordConverter) -> None:
    assert converter.recognize_page(encode_png(Image.new("RGB", (300, 800), "white"))) is None


def test_page_with_only_a_drawing_has_no_layout(converter: WordConverter) -> None:
    assert (
        converter.recognize_page(encode_png(draw_worksheet().crop((700, 500, 1200, 780)))) is None
    )
