"""The printed typefaces."""

from functools import cache, lru_cache
from pathlib import Path
from typing import NamedTuple

import numpy as np
from fontTools.ttLib import TTFont
from PIL import Image, ImageDraw, ImageFont

from training.paths import ASSET_DIRECTORY
from training.synthesis.geometry import Array

FONT_DIRECTORIES = (
    Path("/usr/share/fonts"),
    Path("/usr/share/texmf/fonts"),
    Path("/usr/share/texlive/texmf-dist/fonts/opentype"),
    ASSET_DIRECTORY,
)
FALLBACK_FONTS = ("NotoSerifCJK-Regular.ttc", "DejaVuSans.ttf")

# File names with their sampling weights.
SONG_AND_HEI_FONTS = {
    "NotoSerifCJK-Regular.ttc": 4, "gbsn00lp.ttf": 4, "uming.ttc": 2.5,
    "NotoSansCJK-Regular.ttc": 1.5, "NotoSerifCJK-Bold.ttc": 0.6, "wqy-microhei.ttc": 0.6,
    "FandolSong-Regular.otf": 3, "FandolFang-Regular.otf": 1.2, "FandolHei-Regular.otf": 0.6,
}  # fmt: skip
KAI_FONTS = {
    "gkai00mp.ttf": 3, "ukai.ttc": 1.5, "TW-Kai-98_1.ttf": 3, "LXGWWenKai-Regular.ttf": 0.6,
    "LXGWWenKai-Light.ttf": 0.6, "FandolKai-Regular.otf": 3,
}  # fmt: skip
HEADING_FONTS = {
    "NotoSansCJK-Bold.ttc": 4, "NotoSerifCJK-Bold.ttc": 3, "NotoSansCJK-Regular.ttc": 2,
    "LXGWWenKai-Bold.ttf": 1, "ma-shan-zheng-chinese-simplified.ttf": 1.2,
    "zcool-xiaowei-chinese-simplified.ttf": 0.6, "zcool-kuaile-chinese-simplified.ttf": 0.3,
}  # fmt: skip
LATIN_FONTS = {
    "LiberationSerif-Regular.ttf": 6, "STIXGeneral-Regular.otf": 2, "texgyreschola-regular.otf": 3,
    "texgyrepagella-regular.otf": 1, "texgyrebonum-regular.otf": 0.6,
    "LiberationSans-Regular.ttf": 3, "texgyreheros-regular.otf": 1, "DejaVuSans.ttf": 0.6,
    "texgyreadventor-regular.otf": 0.8, "andika-latin.ttf": 0.7, "comic-neue-latin.ttf": 0.3,
    "LiberationSerif-Bold.ttf": 1, "LiberationSans-Bold.ttf": 1, "LiberationMono-Regular.ttf": 0.3,
    "LiberationSerif-Italic.ttf": 0.6, "LiberationSans-Italic.ttf": 0.5, "gbsn00lp.ttf": 1.5,
    "uming.ttc": 1, "gkai00mp.ttf": 1, "NotoSerifCJK-Regular.ttc": 1,
    "Carlito-Regular.ttf": 1.5, "Carlito-Italic.ttf": 0.7, "Carlito-Bold.ttf": 0.5,
    "TW-Kai-98_1.ttf": 0.7, "LXGWWenKai-Regular.ttf": 0.6, "LXGWWenKai-Light.ttf": 0.4,
    "NotoSansCJK-Regular.ttc": 0.6, "varela-round-latin.ttf": 1, "abeezee-latin.ttf": 0.5,
    "FandolSong-Regular.otf": 1.2, "FandolKai-Regular.otf": 1, "FandolFang-Regular.otf": 0.5,
}  # fmt: skip
PINYIN_FONTS = (
    "texgyreadventor-regular.otf", "gbsn00lp.ttf", "NotoSansCJK-Regular.ttc", "DejaVuSans.ttf",
    "Carlito-Regular.ttf",
)  # fmt: skip
ITALIC_FONTS = {
    "LiberationSerif-Italic.ttf": 3, "STIXGeneral-Italic.otf": 2, "texgyreschola-italic.otf": 2,
    "texgyrepagella-italic.otf": 0.5, "LiberationSerif-BoldItalic.ttf": 0.5,
}  # fmt: skip
BOLD_LATIN_FONTS = {
    "LiberationSerif-Bold.ttf": 2, "LiberationSans-Bold.ttf": 3, "DejaVuSans-Bold.ttf": 0.5,
    "texgyreadventor-bold.otf": 1, "texgyreheros-bolditalic.otf": 0.5,
    "varela-round-latin.ttf": 1,
}  # fmt: skip


class RenderedCharacter(NamedTuple):
    coverage: Array
    left: int
    top: int
    advance: float


@cache
def find_font(name: str) -> Path:
    for directory in FONT_DIRECTORIES:
        for path in directory.rglob(name):
            return path
    raise FileNotFoundError(f"font {name} is not installed; see docs/eraser.md")


@cache
def list_code_points(name: str) -> frozenset[int]:
    return frozenset(TTFont(find_font(name), fontNumber=0, lazy=True).getBestCmap())


@lru_cache(maxsize=400)
def load_font(name: str, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(find_font(name), size, layout_engine=ImageFont.Layout.BASIC)


@lru_cache(maxsize=60_000)
def render_character(character: str, font_name: str, size: int) -> RenderedCharacter:
    """Render `character`; `left` and `top` are relative to its origin on the baseline."""
    names = (font_name, *FALLBACK_FONTS)
    name = next((name for name in names if ord(character) in list_code_points(name)), font_name)
    font = load_font(name, size)
    left, top, right, bottom = map(int, font.getbbox(character, anchor="ls"))
    image = Image.new("L", (right - left, bottom - top))
    ImageDraw.Draw(image).text((-left, -top), character, 255, font, anchor="ls")
    return RenderedCharacter(np.asarray(image), left, top, font.getlength(character))
