"""Writes layout documents as one .docx, each from the top of a new page."""

import io
from collections.abc import Sequence
from datetime import UTC, datetime

import docx
from docx.document import Document
from docx.enum.section import WD_ORIENTATION, WD_SECTION_START
from docx.enum.text import WD_BREAK
from docx.oxml.ns import qn
from docx.section import Section as WordSection
from docx.section import _Footer as WordFooter
from docx.section import _Header as WordHeader
from docx.shared import Pt
from docx.text.paragraph import Paragraph as WordParagraph

from reblank.processing.word.docx_blocks import (
    create_element,
    format_spacer,
    write_floating_picture,
    write_paragraph,
    write_table,
)
from reblank.processing.word.layout import Column, LayoutDocument, Paragraph, Table

DOCX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
LATIN_FONT = "Times New Roman"
EAST_ASIAN_FONT = "SimSun"
WORD_2013_COMPATIBILITY_MODE = "15"


def write_docx(layouts: Sequence[LayoutDocument]) -> bytes:
    document = _create_document(layouts[0].body_font_size)
    for page_index, layout in enumerate(layouts):
        for section_index, section in enumerate(layout.sections):
            if page_index > 0 or section_index > 0:
                _add_section(document, is_new_page=section_index == 0)
            word_section = document.sections[-1]
            # Without it, LibreOffice adds the first paragraph's spacing to every column.
            spacer = format_spacer(document.add_paragraph())
            if section_index == 0:
                _write_page_setup(word_section, spacer, layout)
            _write_columns(document, word_section, section.columns)
    format_spacer(document.add_paragraph())
    content = io.BytesIO()
    document.save(content)
    return content.getvalue()


def _create_document(font_size: float) -> Document:
    document = docx.Document()
    properties = document.core_properties
    properties.author = properties.comments = ""
    properties.created = properties.modified = datetime.now(UTC)
    for setting in document.settings.element.iter(qn("w:compatSetting")):
        if setting.get(qn("w:name")) == "compatibilityMode":
            setting.set(qn("w:val"), WORD_2013_COMPATIBILITY_MODE)

    normal_style = document.styles["Normal"]
    normal_style.font.name = LATIN_FONT
    normal_style.font.size = Pt(font_size)
    normal_style.element.rPr.rFonts.set(qn("w:eastAsia"), EAST_ASIAN_FONT)
    normal_style.element.rPr.append(create_element("lang", val="en-US", eastAsia="zh-CN"))
    normal_style.paragraph_format.space_after = Pt(0)
    normal_style.paragraph_format.widow_control = False
    for name in ("Heading 1", "Heading 2"):
        heading_style = document.styles[name]
        heading_style.element.remove(heading_style.element.rPr)
        heading_style.paragraph_format.keep_with_next = False
    return document


def _add_section(document: Document, is_new_page: bool) -> None:
    document.add_section(WD_SECTION_START.NEW_PAGE if is_new_page else WD_SECTION_START.CONTINUOUS)
    format_spacer(document.paragraphs[-1])


def _write_page_setup(section: WordSection, anchor: WordParagraph, layout: LayoutDocument) -> None:
    is_landscape = layout.width > layout.height
    section.orientation = WD_ORIENTATION.LANDSCAPE if is_landscape else WD_ORIENTATION.PORTRAIT
    section.page_width, section.page_height = Pt(layout.width), Pt(layout.height)
    margins = layout.margins
    section.left_margin, section.right_margin = Pt(margins.left), Pt(margins.right)
    section.top_margin, section.bottom_margin = Pt(margins.top), Pt(margins.bottom)
    section.header_distance, section.footer_distance = Pt(margins.header), Pt(margins.footer)
    _write_header_or_footer(section.header, layout.header)
    _write_header_or_footer(section.footer, layout.footer)
    for decoration in layout.decorations:
        write_floating_picture(anchor, decoration.picture, decoration.left, decoration.top, "page")


def _write_header_or_footer(part: WordHeader | WordFooter, paragraphs: list[Paragraph]) -> None:
    part.is_linked_to_previous = False
    first_paragraph = format_spacer(part.paragraphs[0])
    # The built-in Header and Footer styles have tab stops of their own.
    first_paragraph.style = "Normal"
    for index, paragraph in enumerate(paragraphs):
        write_paragraph(part.add_paragraph() if index else first_paragraph, paragraph)


def _write_columns(document: Document, section: WordSection, columns: list[Column]) -> None:
    element = create_element("cols", num=len(columns), equalWidth=int(len(columns) == 1))
    if len(columns) > 1:
        for column in columns:
            element.append(
                create_element("col", w=Pt(column.width).twips, space=Pt(column.gap_after).twips)
            )
    # python-docx has no API for columns.
    section._sectPr.replace(section._sectPr.find(qn("w:cols")), element)

    for index, column in enumerate(columns):
        if index > 0:
            format_spacer(document.add_paragraph()).add_run().add_break(WD_BREAK.COLUMN)
        for block in column.blocks:
            if isinstance(block, Paragraph):
                write_paragraph(document.add_paragraph(), block)
            elif isinstance(block, Table):
                write_table(document, block)
            else:
                anchor = format_spacer(document.add_paragraph())
                write_floating_picture(anchor, block.picture, block.left, block.top, "paragraph")
