"""Writes paragraphs, tables and pictures as WordprocessingML."""

import base64
import io
import re
from typing import Literal

from docx.document import Document
from docx.enum.table import WD_CELL_VERTICAL_ALIGNMENT, WD_ROW_HEIGHT_RULE
from docx.enum.text import WD_ALIGN_PARAGRAPH, WD_LINE_SPACING, WD_TAB_ALIGNMENT
from docx.oxml import parse_xml
from docx.oxml.ns import nsdecls, qn
from docx.oxml.xmlchemy import BaseOxmlElement
from docx.shared import Pt, RGBColor
from docx.table import _Cell as WordCell
from docx.text.paragraph import Paragraph as WordParagraph
from docx.text.run import Run as WordRun

from reblank.processing.word.layout import Paragraph, Picture, PictureRun, Table, TextRun
from reblank.processing.word.metrics import (
    CELL_PADDING,
    SPACER_HEIGHT,
    TABLE_BORDER_WIDTH,
    contains_chinese,
)

INVALID_XML_PATTERN = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")
PARAGRAPH_ALIGNMENTS = {
    "left": WD_ALIGN_PARAGRAPH.LEFT,
    "center": WD_ALIGN_PARAGRAPH.CENTER,
    "right": WD_ALIGN_PARAGRAPH.RIGHT,
    "justify": WD_ALIGN_PARAGRAPH.JUSTIFY,
}
TAB_ALIGNMENTS = {"left": WD_TAB_ALIGNMENT.LEFT, "right": WD_TAB_ALIGNMENT.RIGHT}
# The schema fixes the order of an element's children; these follow the inserted ones.
AFTER_RUN_SPACING = ("w:position", "w:sz", "w:u", "w:vertAlign")
AFTER_TABLE_INDENT = ("w:tblLayout", "w:tblLook")


def create_element(tag: str, **attributes: str | int) -> BaseOxmlElement:
    """Create the element `w:<tag>` with attributes in the same namespace."""
    element = parse_xml(f"<w:{tag} {nsdecls('w')}/>")
    for name, value in attributes.items():
        element.set(qn(f"w:{name}"), str(value))
    return element


def remove_invalid_characters(text: str) -> str:
    return INVALID_XML_PATTERN.sub("", text)


def format_spacer(word_paragraph: WordParagraph, height: float = SPACER_HEIGHT) -> WordParagraph:
    """Give an empty paragraph an exact height. Word keeps breaks and anchors in paragraphs."""
    word_paragraph.paragraph_format.line_spacing = Pt(max(height, SPACER_HEIGHT))
    word_paragraph.paragraph_format.line_spacing_rule = WD_LINE_SPACING.EXACTLY
    return word_paragraph


def write_paragraph(word_paragraph: WordParagraph, paragraph: Paragraph) -> None:
    if paragraph.heading_level is not None:
        word_paragraph.style = f"Heading {paragraph.heading_level}"
    paragraph_format = word_paragraph.paragraph_format
    paragraph_format.alignment = PARAGRAPH_ALIGNMENTS[paragraph.alignment]
    paragraph_format.space_before = Pt(paragraph.space_before)
    paragraph_format.left_indent = Pt(paragraph.left_indent)
    paragraph_format.right_indent = Pt(paragraph.right_indent)
    paragraph_format.first_line_indent = Pt(paragraph.first_line_indent)
    paragraph_format.line_spacing = Pt(paragraph.line_height)
    # An exact line height would clip a picture that is taller than the text.
    has_picture = any(isinstance(run, PictureRun) for run in paragraph.runs)
    paragraph_format.line_spacing_rule = (
        WD_LINE_SPACING.AT_LEAST if has_picture else WD_LINE_SPACING.EXACTLY
    )
    for tab_stop in paragraph.tab_stops:
        paragraph_format.tab_stops.add_tab_stop(
            Pt(tab_stop.position), TAB_ALIGNMENTS[tab_stop.alignment]
        )
    for run in paragraph.runs:
        word_run = word_paragraph.add_run()
        word_run.font.size = Pt(paragraph.font_size)
        if isinstance(run, TextRun):
            _write_text(word_run, run, paragraph.character_spacing)
        else:
            _write_picture(word_run, run.picture)
            position = create_element("position", val=-round(run.descent * 2))
            word_run.element.get_or_add_rPr().insert_element_before(position, "w:sz")


def _write_text(word_run: WordRun, run: TextRun, character_spacing: float) -> None:
    word_run.text = remove_invalid_characters(run.text)
    word_run.bold = run.bold
    word_run.italic = run.italic or None
    word_run.underline = run.underline or None
    if run.script == "superscript":
        word_run.font.superscript = True
    elif run.script == "subscript":
        word_run.font.subscript = True
    if run.color is not None:
        word_run.font.color.rgb = RGBColor.from_string(run.color.removeprefix("#"))
    properties = word_run.element.get_or_add_rPr()
    if contains_chinese(run.text):
        # Sets quotation marks, circled digits and other shared characters in the Chinese font.
        properties.get_or_add_rFonts().set(qn("w:hint"), "eastAsia")
    if character_spacing:
        spacing = create_element("spacing", val=Pt(character_spacing).twips)
        properties.insert_element_before(spacing, *AFTER_RUN_SPACING)


def _write_picture(word_run: WordRun, picture: Picture) -> None:
    content = io.BytesIO(base64.b64decode(picture.jpeg_base64))
    word_run.add_picture(content, width=Pt(picture.width), height=Pt(picture.height))
    # LibreOffice puts 9 points around a picture that states no distance.
    [inline] = word_run.element.xpath(".//wp:inline")
    inline.attrib.update(dict.fromkeys(("distT", "distB", "distL", "distR"), "0"))


def write_floating_picture(
    word_paragraph: WordParagraph,
    picture: Picture,
    left: float,
    top: float,
    origin: Literal["page", "paragraph"],
) -> None:
    """Anchor `picture` behind the text, at (`left`, `top`) from `origin`."""
    word_run = word_paragraph.add_run()
    _write_picture(word_run, picture)
    # python-docx writes only inline pictures, so their children move into an anchor element.
    [inline] = word_run.element.xpath(".//wp:inline")
    extent, *picture_elements = inline
    horizontal_origin, z_index = ("page", 1) if origin == "page" else ("column", 2)
    anchor = parse_xml(
        f'<wp:anchor {nsdecls("wp")} simplePos="0" relativeHeight="{z_index}" behindDoc="1"'
        ' locked="0" layoutInCell="1" allowOverlap="1"><wp:simplePos x="0" y="0"/>'
        f'<wp:positionH relativeFrom="{horizontal_origin}">'
        f"<wp:posOffset>{Pt(left).emu}</wp:posOffset></wp:positionH>"
        f'<wp:positionV relativeFrom="{origin}">'
        f"<wp:posOffset>{Pt(top).emu}</wp:posOffset></wp:positionV></wp:anchor>"
    )
    anchor.extend([extent, parse_xml(f"<wp:wrapNone {nsdecls('wp')}/>"), *picture_elements])
    inline.getparent().replace(inline, anchor)


def write_table(document: Document, table: Table) -> None:
    format_spacer(document.add_paragraph(), table.space_before)
    word_table = document.add_table(len(table.row_heights), len(table.column_widths), "Table Grid")
    word_table.autofit = False
    properties = document.element.body.tbl_lst[-1].tblPr
    indent = create_element("tblInd", w=Pt(table.left_indent).twips, type="dxa")
    properties.insert_element_before(indent, *AFTER_TABLE_INDENT)
    cell_margins = create_element("tblCellMar")
    for side in ("left", "right"):
        cell_margins.append(create_element(side, w=Pt(CELL_PADDING).twips, type="dxa"))
    properties.insert_element_before(cell_margins, "w:tblLook")

    for word_column, width in zip(word_table.columns, table.column_widths, strict=True):
        word_column.width = Pt(width)
    word_cells = []
    for word_row, height in zip(word_table.rows, table.row_heights, strict=True):
        word_row.height = Pt(max(0, height - TABLE_BORDER_WIDTH))
        word_row.height_rule = WD_ROW_HEIGHT_RULE.AT_LEAST
        word_cells.append(word_row.cells)
        for word_cell, width in zip(word_cells[-1], table.column_widths, strict=True):
            word_cell.width = Pt(width)

    for cell in table.cells:
        word_cell = word_cells[cell.row_index][cell.column_index]
        if cell.row_span > 1 or cell.column_span > 1:
            last_row = word_cells[cell.row_index + cell.row_span - 1]
            word_cell = word_cell.merge(last_row[cell.column_index + cell.column_span - 1])
        _write_cell(word_cell, cell.paragraph, cell.fill)


def _write_cell(word_cell: WordCell, paragraph: Paragraph, fill: str | None) -> None:
    word_cell.vertical_alignment = WD_CELL_VERTICAL_ALIGNMENT.CENTER
    write_paragraph(word_cell.paragraphs[0], paragraph)
    if fill is not None:
        # python-docx has no API for shading.
        shading = create_element("shd", val="clear", fill=fill.removeprefix("#"))
        word_cell._tc.get_or_add_tcPr().insert_element_before(shading, "w:vAlign")
