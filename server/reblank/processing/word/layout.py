"""The layout document: one recognised page, as the editor changes it and the writer reads it.

Lengths are in points. This module imports no OCR library, so the API starts quickly.
"""

import base64
import io
import secrets
from typing import Annotated, Literal, Self

from PIL import Image
from pydantic import BaseModel, ConfigDict, Field, field_validator, model_validator
from pydantic.alias_generators import to_camel

MAX_LAYOUT_BYTES = 1_000_000
MAX_RUN_LENGTH = 20_000
MAX_TABLE_ROWS = 100
MAX_TABLE_COLUMNS = 63
MAX_COLUMNS = 6
# Word refuses a page whose side exceeds 22 inches.
MAX_LENGTH = 1584
JFIF_SIGNATURE = b"\xff\xd8\xff\xe0"

Length = Annotated[float, Field(ge=0, le=MAX_LENGTH)]
Offset = Annotated[float, Field(ge=-MAX_LENGTH, le=MAX_LENGTH)]
Color = Annotated[str, Field(pattern=r"^#[0-9a-f]{6}$")]
Script = Literal["superscript", "subscript"]
Alignment = Literal["left", "center", "right", "justify"]


class LayoutModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, extra="forbid"
    )


class Picture(LayoutModel):
    """A crop of the page: a figure or a stacked formula."""

    jpeg_base64: str = Field(max_length=MAX_LAYOUT_BYTES)
    width: Length
    height: Length

    @field_validator("jpeg_base64")
    @classmethod
    def validate_jpeg(cls, jpeg_base64: str) -> str:
        content = base64.b64decode(jpeg_base64, validate=True)
        try:
            image = Image.open(io.BytesIO(content), formats=["JPEG"])
        except (OSError, Image.DecompressionBombError) as error:
            raise ValueError("jpegBase64 is not a readable JPEG image") from error
        if not content.startswith(JFIF_SIGNATURE) or "jfif" not in image.info:
            raise ValueError("jpegBase64 has no JFIF header")
        return jpeg_base64


class TextRun(LayoutModel):
    """Text in one style. A tab character advances to the paragraph's next tab stop."""

    kind: Literal["text"] = "text"
    text: str = Field(max_length=MAX_RUN_LENGTH)
    bold: bool = False
    italic: bool = False
    underline: bool = False
    script: Script | None = None
    color: Color | None = None


class PictureRun(LayoutModel):
    """A picture that flows with the text."""

    kind: Literal["picture"] = "picture"
    picture: Picture
    descent: Length = Field(default=0, description="Distance that it extends below the baseline.")


class TabStop(LayoutModel):
    position: Length = Field(description="Distance from the column's left edge.")
    alignment: Literal["left", "right"] = "left"


class Paragraph(LayoutModel):
    kind: Literal["paragraph"] = "paragraph"
    id: str = Field(default_factory=lambda: secrets.token_hex(6), max_length=64)
    runs: list[TextRun | PictureRun]
    font_size: float = Field(ge=1, le=400)
    line_height: float = Field(ge=1, le=MAX_LENGTH)
    character_spacing: float = Field(default=0, ge=-100, le=100)
    heading_level: int | None = Field(default=None, ge=1, le=2)
    alignment: Alignment = "left"
    space_before: Length = 0
    left_indent: Length = 0
    right_indent: Length = 0
    first_line_indent: Offset = Field(default=0, description="Negative for a hanging indent.")
    tab_stops: list[TabStop] = Field(default=[], max_length=64)


class TableCell(LayoutModel):
    row_index: int = Field(ge=0)
    column_index: int = Field(ge=0)
    row_span: int = Field(default=1, ge=1)
    column_span: int = Field(default=1, ge=1)
    fill: Color | None = None
    paragraph: Paragraph


class Table(LayoutModel):
    kind: Literal["table"] = "table"
    space_before: Length = 0
    left_indent: Length = 0
    column_widths: list[Length] = Field(min_length=1, max_length=MAX_TABLE_COLUMNS)
    row_heights: list[Length] = Field(min_length=1, max_length=MAX_TABLE_ROWS)
    cells: list[TableCell]

    @model_validator(mode="after")
    def validate_cells(self) -> Self:
        row_count, column_count = len(self.row_heights), len(self.column_widths)
        message = f"cells must cover the {row_count} x {column_count} grid exactly once"
        positions: set[tuple[int, int]] = set()
        for cell in self.cells:
            rows = range(cell.row_index, cell.row_index + cell.row_span)
            columns = range(cell.column_index, cell.column_index + cell.column_span)
            if rows.stop > row_count or columns.stop > column_count:
                raise ValueError(message)
            covered_positions = {(row, column) for row in rows for column in columns}
            if positions & covered_positions:
                raise ValueError(message)
            positions |= covered_positions
        if len(positions) != row_count * column_count:
            raise ValueError(message)
        return self


class Figure(LayoutModel):
    """A picture beside or behind the text. It takes no height and moves with the next block."""

    kind: Literal["figure"] = "figure"
    picture: Picture
    left: Offset = Field(description="Distance from the column's left edge.")
    top: Offset = Field(description="Distance from the bottom of the previous block.")


class Column(LayoutModel):
    width: Length
    gap_after: Length = 0
    blocks: list[Paragraph | Table | Figure]


class Section(LayoutModel):
    """A horizontal band of the page. Its columns are in reading order."""

    columns: list[Column] = Field(min_length=1, max_length=MAX_COLUMNS)


class Decoration(LayoutModel):
    """A picture at a fixed position behind the text: a logo, a frame or a binding margin."""

    picture: Picture
    left: Length
    top: Length


class Margins(LayoutModel):
    left: Length
    top: Length
    right: Length
    bottom: Length
    header: Length = Field(description="Distance from the page's top edge to the header.")
    footer: Length = Field(description="Distance from the page's bottom edge to the footer.")


class LayoutDocument(LayoutModel):
    """One page."""

    width: float = Field(ge=72, le=MAX_LENGTH)
    height: float = Field(ge=72, le=MAX_LENGTH)
    margins: Margins
    body_font_size: float = Field(ge=1, le=400)
    header: list[Paragraph] = []
    sections: list[Section] = Field(min_length=1, max_length=100)
    footer: list[Paragraph] = []
    decorations: list[Decoration] = []
