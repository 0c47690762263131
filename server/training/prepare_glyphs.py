"""Reduces handwritten characters from every source to centre lines."""

import io
import json
import string
import tarfile
import zipfile
from collections import defaultdict
from pathlib import Path

import cv2
import numpy as np
from fontTools.ttLib import TTFont
from PIL import Image, ImageDraw, ImageFont
from skimage.morphology import skeletonize

from training.paths import ASSET_DIRECTORY, SOURCE_DIRECTORY
from training.synthesis.geometry import Array, Glyph, Stroke, interpolate_spline

LATIN_FONT_NAMES = (
    "cedarville-cursive", "gaegu", "gamja-flower", "gochi-hand", "hi-melody",
    "homemade-apple", "indie-flower", "kalam", "liu-jian-mao-cao", "long-cang", "nanum-pen-script",
    "nothing-you-could-do", "patrick-hand", "poor-story", "reenie-beanie", "schoolbell",
    "shadows-into-light", "yomogi", "zen-kurenaido", "zhi-mang-xing",
)  # fmt: skip
CHINESE_FONT_NAMES = ("long-cang", "zhi-mang-xing", "liu-jian-mao-cao")
LATIN_CHARACTERS = string.ascii_letters + string.digits + "()[]?!%,:"
SYMBOL_NAMES = {"plus": "+", "slash": "/"} | {name: name for name in "0123456789wxyz"}
SAMPLES_PER_SYMBOL = 500
RASTER_SIZE_PX = 72
FONT_DIRECTORY = ASSET_DIRECTORY / "fonts"

GlyphSet = dict[str, list[Glyph]]


def open_member(archive: tarfile.TarFile, member: tarfile.TarInfo) -> io.BytesIO:
    file = archive.extractfile(member)
    if file is None:
        raise ValueError(f"archive member {member.name} is not a file")
    return io.BytesIO(file.read())


def trace_centre_lines(mask: Array) -> Glyph:
    """Return smoothed paths along the skeleton of `mask`. Each runs out and back again."""
    skeleton = skeletonize(mask).astype(np.uint8)
    contours, _ = cv2.findContours(skeleton, cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)
    strokes = []
    for contour in contours:
        points = contour[:, 0].astype(np.float32)
        smoothed = np.mean([np.roll(points, shift, axis=0) for shift in range(-2, 3)], axis=0)
        strokes.append(np.concatenate([smoothed[::2], smoothed[:1]]))
    return strokes


def fit_glyph(strokes: Glyph, top: float = -1.0, bottom: float = 0.0) -> Glyph:
    """Scale `strokes` to span `top` to `bottom`, where the baseline is 0 and y points down."""
    points = np.concatenate(strokes)
    origin, size = points.min(axis=0), np.ptp(points, axis=0)
    scale = (bottom - top) / max(size[1], size[0] * 0.7, 1e-3)
    return [((stroke - origin) * scale + (0, top)).astype(np.float32) for stroke in strokes]


def trace_font(path: Path, characters: str, reference_character: str) -> GlyphSet:
    """Trace `characters`, scaled so that `reference_character` is 1 high on the baseline."""
    font = ImageFont.truetype(path, RASTER_SIZE_PX)
    code_points = TTFont(path).getBestCmap()
    _, top, _, bottom = font.getbbox(reference_character, anchor="ls")
    baseline = RASTER_SIZE_PX * 1.3
    glyphs = {}
    for character in characters:
        if ord(character) not in code_points:
            continue
        image = Image.new("L", (RASTER_SIZE_PX * 2,) * 2)
        ImageDraw.Draw(image).text((20, baseline), character, 255, font, anchor="ls")
        if strokes := trace_centre_lines(np.asarray(image) > 90):
            origin = np.array([np.concatenate(strokes)[:, 0].min(), baseline + bottom], np.float32)
            glyphs[character] = [[(stroke - origin) / (bottom - top) for stroke in strokes]]
    return glyphs


def load_symbol_glyphs() -> GlyphSet:
    glyphs = defaultdict(list)
    with tarfile.open(SOURCE_DIRECTORY / "math_symbols.tar.gz") as archive:
        for member in archive:
            name, _, index = Path(member.name).stem.partition("-")
            if name not in SYMBOL_NAMES or int(index) % (1500 // SAMPLES_PER_SYMBOL):
                continue
            image = Image.open(open_member(archive, member)).convert("L")
            mask = np.asarray(image.resize((70, 70), Image.Resampling.BICUBIC)) < 170
            if strokes := trace_centre_lines(mask):
                character = SYMBOL_NAMES[name]
                glyphs[character].append(fit_glyph(strokes, *get_letter_extent(character)))
    return dict(glyphs)


def get_letter_extent(character: str) -> tuple[float, float]:
    if character in "gjpqy":
        return -0.62, 0.4
    if character in "acemnorsuvwxz+":
        return -0.65, 0.0
    return -1.0, 0.0


def parse_trajectory(text: str) -> Glyph:
    strokes: list[Stroke] = []
    for section in text.replace("START", "").split("BREAK"):
        rows = [line.split(",")[:2] for line in section.split()]
        if len(rows) > 1:
            points = np.array(rows, np.float32) * np.array([1, -1], np.float32)
            padded = np.pad(points, ((3, 3), (0, 0)), mode="edge")
            smoothed = np.mean([padded[shift : shift + len(points)] for shift in range(7)], axis=0)
            strokes.append(np.concatenate([smoothed[::3], smoothed[-1:]]))
    return strokes


def load_trajectory_glyphs() -> GlyphSet:
    glyphs = defaultdict(list)
    with zipfile.ZipFile(SOURCE_DIRECTORY / "letter_strokes.zip") as archive:
        for name in sorted(archive.namelist()):
            if "/Latin/" not in name or not name.endswith(".txt"):
                continue
            character = string.ascii_lowercase[int(Path(name).parent.name[-2:]) - 1]
            if strokes := parse_trajectory(archive.read(name).decode()):
                glyphs[character].append(fit_glyph(strokes, *get_letter_extent(character)))
    return dict(glyphs)


def load_tablet_glyphs() -> dict[str, GlyphSet]:
    """Return the letters and digits of each writer of UJI Pen Characters."""
    writers: dict[str, GlyphSet] = defaultdict(lambda: defaultdict(list))
    for record in (SOURCE_DIRECTORY / "ujipenchars2.txt").read_text("utf-8").split("\nWORD ")[1:]:
        character, sample_name = record.split()[:2]
        if not (character.isascii() and character.isalnum()):
            continue
        rows = [line.partition("#")[2].split() for line in record.splitlines() if "POINTS" in line]
        strokes = [np.array(row, np.float32).reshape(-1, 2) for row in rows]
        glyph = fit_glyph(strokes, *get_letter_extent(character))
        writers[sample_name.partition("-")[0]][character].append(glyph)
    return {name: dict(glyphs) for name, glyphs in writers.items()}


def load_stroke_order_glyphs(characters: str) -> GlyphSet:
    names = {f"package/{character}.json": character for character in characters}
    glyphs = {}
    with tarfile.open(next((SOURCE_DIRECTORY / "npm").glob("hanzi-writer-data-*"))) as archive:
        for member in archive:
            if member.name in names:
                medians = json.load(open_member(archive, member))["medians"]
                strokes = [
                    (np.array(median, np.float32) - (80, -40)) / (860, -860) for median in medians
                ]
                glyphs[names[member.name]] = [[interpolate_spline(item, 2) for item in strokes]]
    return glyphs


def build_glyph_sets(chinese_characters: str) -> dict[str, dict[str, GlyphSet]]:
    """Return the glyph sets by script and source."""
    jason_path = SOURCE_DIRECTORY / "JasonHandwriting4.ttf"
    latin = {
        name: trace_font(FONT_DIRECTORY / f"{name}-latin.ttf", LATIN_CHARACTERS, "B")
        for name in LATIN_FONT_NAMES
    }
    latin["jason"] = trace_font(jason_path, LATIN_CHARACTERS, "B")
    latin["symbols"] = load_symbol_glyphs()
    latin["trajectories"] = load_trajectory_glyphs()
    latin |= load_tablet_glyphs()
    chinese = {
        name: trace_font(
            FONT_DIRECTORY / f"{name}-chinese-simplified.ttf", chinese_characters, "香"
        )
        for name in CHINESE_FONT_NAMES
    }
    chinese["jason"] = trace_font(jason_path, chinese_characters, "香")
    for path in sorted((SOURCE_DIRECTORY / "handwriting_fonts").iterdir()):
        chinese[path.stem] = trace_font(path, chinese_characters, "香")
    chinese["stroke_order"] = load_stroke_order_glyphs(chinese_characters)
    return {"latin": latin, "chinese": chinese}
