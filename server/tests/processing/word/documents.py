"""Builders and readers for layout documents and .docx files."""

import io
from typing import Any

import docx
from docx.document import Document

from reblank.processing.word.layout import (
    Column,
    Figure,
    LayoutDocument,
    Margins,
    Paragraph,
    Section,
    Table,
    TextRun,
)

Block = Paragraph | Table | Figure


def create_paragraph(text: str, **fields: Any) -> Paragraph:
    return Paragraph(runs=[TextRun(text=text)], font_size=10, line_height=14, **fields)


def create_layout(*columns: list[Block], **fields: Any) -> LayoutDocument:
    return LayoutDocument(
        width=595,
        height=842,
        margins=Margins(left=50, top=50, right=50, bottom=50, header=20, footer=20),
        body_font_size=10,
        sections=[Section(columns=[Column(width=240, blocks=blocks) for blocks in columns])],
        **fields,
    )


def get_text(paragraph: Paragraph) -> str:
    """Return the text, with "[picture]" for each picture."""
    return "".join(run.text if isinstance(run, TextRun) else "[picture]" for run in paragraph.runs)


def list_blocks(layout: LayoutDocument) -> list[Block]:
    columns = [column for section in layout.sections for column in section.columns]
    return [block for column in columns for block in column.blocks]


def list_paragraphs(layout: LayoutDocument) -> list[Paragraph]:
    return [block for block in list_blocks(layout) if isinstance(block, Paragraph)]


def list_texts(layout: LayoutDocument) -> list[str]:
    return [get_text(paragraph) for paragraph in list_paragraphs(layout)]


def open_docx(content: bytes) -> Document:
    return docx.Document(io.BytesIO(content))


def list_docx_texts(content: bytes) -> list[str]:
    return [paragraph.text for paragraph in open_docx(content).paragraphs if paragraph.text]
