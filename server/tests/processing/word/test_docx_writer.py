import pytest
from docx.document import Document
from docx.enum.section import WD_SECTION_START
from docx.enum.text import WD_ALIGN_PARAGRAPH
from docx.text.paragraph import Paragraph as WordParagraph
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.fake_layout import draw_graph
from reblank.processing.word.docx_writer import write_docx
from reblank.processing.word.layout import Figure, PictureRun, Table, TableCell, TabStop, TextRun
from tests.processing.word.documents import (
    Block,
    create_layout,
    create_paragraph,
    list_docx_texts,
    open_docx,
)


def write_blocks(*blocks: Block) -> Document:
    return open_docx(write_docx([create_layout(list(blocks))]))


def get_text_paragraph(document: Document) -> WordParagraph:
    [paragraph] = [paragraph for paragraph in document.paragraphs if paragraph.text]
    return paragraph


def test_markup_stays_text() -> None:
    text = '</w:t><b>1 < 2 & "x"</b>'
    assert get_text_paragraph(write_blocks(create_paragraph(text))).text == text


def test_control_characters_are_removed() -> None:
    document = write_blocks(create_paragraph("a\x00b\x07c\x1bd\uffff"))
    assert get_text_paragraph(document).text == "abcd"


@settings(max_examples=20, deadline=None, derandomize=True)
@given(st.text())
def test_any_text_gives_a_readable_document(text: str) -> None:
    assert get_text_paragraph(write_blocks(create_paragraph(f"{text}end"))).text.endswith("end")


@pytest.mark.parametrize("style", ["bold", "italic", "underline"])
def test_run_style_is_written(style: str) -> None:
    paragraph = create_paragraph("")
    paragraph.runs = [TextRun.model_validate({"text": "Styled", style: True})]
    assert getattr(get_text_paragraph(write_blocks(paragraph)).runs[0], style) is True


def test_alignment_is_written() -> None:
    document = write_blocks(create_paragraph("Title", alignment="center"))
    assert get_text_paragraph(document).alignment == WD_ALIGN_PARAGRAPH.CENTER


def test_heading_uses_the_built_in_style() -> None:
    style = get_text_paragraph(write_blocks(create_paragraph("Title", heading_level=1))).style
    assert style is not None
    assert style.name == "Heading 1"


def test_options_are_separated_by_tab_stops() -> None:
    document = write_blocks(create_paragraph("A. 1\tB. 2", tab_stops=[TabStop(position=120)]))
    tab_stops = get_text_paragraph(document).paragraph_format.tab_stops
    assert [tab_stop.position.pt for tab_stop in tab_stops] == [120]


def test_chinese_has_an_east_asian_font() -> None:
    normal_style = write_blocks(create_paragraph("期末测试")).styles["Normal"]
    assert normal_style.element.xpath(".//w:rFonts/@w:eastAsia") == ["SimSun"]


def test_merged_cell_spans_its_columns() -> None:
    cells = [
        TableCell(row_index=0, column_index=0, column_span=2, paragraph=create_paragraph("Part")),
        TableCell(row_index=1, column_index=0, paragraph=create_paragraph("1")),
        TableCell(row_index=1, column_index=1, paragraph=create_paragraph("2")),
    ]
    [table] = write_blocks(Table(column_widths=[50, 50], row_heights=[20, 20], cells=cells)).tables
    texts = [[cell.text for cell in row.cells] for row in table.rows]
    assert texts == [["Part", "Part"], ["1", "2"]]


def test_picture_run_is_inline() -> None:
    paragraph = create_paragraph("")
    paragraph.runs = [PictureRun(picture=draw_graph())]
    assert [shape.width.pt for shape in write_blocks(paragraph).inline_shapes] == [200]


def test_figure_is_anchored_at_its_offset() -> None:
    document = write_blocks(Figure(picture=draw_graph(), left=100, top=10))
    assert document.element.xpath(".//wp:anchor//wp:posOffset/text()") == ["1270000", "127000"]


def test_columns_are_word_columns() -> None:
    layout = create_layout([create_paragraph("Left")], [create_paragraph("Right")])
    assert open_docx(write_docx([layout])).element.xpath(".//w:cols/@w:num") == ["2"]


def test_pages_follow_in_order() -> None:
    layouts = [create_layout([create_paragraph(text)]) for text in ("First", "Second")]
    assert list_docx_texts(write_docx(layouts)) == ["First", "Second"]


def test_second_layout_starts_a_new_page() -> None:
    layout = create_layout([create_paragraph("Text")])
    sections = open_docx(write_docx([layout, layout])).sections
    assert sections[1].start_type == WD_SECTION_START.NEW_PAGE


def test_page_does_not_inherit_the_previous_footer() -> None:
    first = create_layout([create_paragraph("Text")], footer=[create_paragraph("Page 1")])
    second = create_layout([create_paragraph("Text")])
    sections = open_docx(write_docx([first, second])).sections
    assert [section.footer.paragraphs[0].text for section in sections] == ["Page 1", ""]
