"""Converts var/sources into the assets that the page generator loads."""

import pickle
import random
import re
import tarfile
from collections import Counter
from importlib.resources import files

import cv2
import numpy as np
import pypdfium2
from fontTools.ttLib import TTFont
from PIL import Image

from reblank.processing.erase.preprocessing import resize_image
from training.paths import ASSET_DIRECTORY, CLIP_ART_DIRECTORY, SOURCE_DIRECTORY
from training.prepare_glyphs import FONT_DIRECTORY, build_glyph_sets
from training.prepare_words import build_word_sets
from training.synthesis.geometry import Array

WORD_COUNT = 12_000
HANDWRITTEN_CHARACTER_COUNT = 1800
CLIP_ART_COUNT = 1100
CLIP_ART_SIZE_PX = 420
MAX_CLIP_ART_PIXEL_COUNT = 2_000_000
CLIP_ART_CATEGORIES = (
    "animals", "buildings", "containers", "decorations", "education", "electronics", "food",
    "office", "people", "plants", "recreation", "science", "tools", "transportation",
)  # fmt: skip
EXAM_RENDER_SCALE = 3.4
DIAGRAM_SIZE_PX = 2000
RULED_LENGTH_PX = 600
FONT_MEMBER_PATTERN = re.compile(
    r"package/files/(.+-(?:latin|chinese-simplified|emoji))-400-normal.woff"
)


def extract_fonts() -> None:
    FONT_DIRECTORY.mkdir(parents=True, exist_ok=True)
    for archive_path in (SOURCE_DIRECTORY / "npm").glob("fontsource-*.tgz"):
        with tarfile.open(archive_path) as archive:
            for member in archive:
                if match := FONT_MEMBER_PATTERN.fullmatch(member.name):
                    font = TTFont(archive.extractfile(member))
                    font.flavor = None
                    font.save(FONT_DIRECTORY / f"{match[1]}.ttf")


def count_chinese_words() -> dict[str, int]:
    rows = (line.split() for line in (files("jieba") / "dict.txt").read_text("utf-8").splitlines())
    counts = Counter({row[0]: int(row[1]) for row in rows if re.fullmatch("[一-鿿]+", row[0])})
    return dict(counts.most_common(WORD_COUNT))


def list_common_characters(word_counts: dict[str, int]) -> str:
    counts = Counter(dict.fromkeys("答解订设厘锐钝棱", 10**9))
    for word, count in word_counts.items():
        counts.update(dict.fromkeys(word, count))
    return "".join(character for character, _ in counts.most_common(HANDWRITTEN_CHARACTER_COUNT))


def render_exam_pages() -> list[bytes]:
    pages = []
    for path in sorted((SOURCE_DIRECTORY / "printed_exams").glob("*.pdf")):
        for page in pypdfium2.PdfDocument(path):
            image = page.render(scale=EXAM_RENDER_SCALE, grayscale=True).to_numpy()
            x, y, width, height = cv2.boundingRect(255 - image)
            if min(width, height) > 1100:
                pages.append(cv2.imencode(".png", image[y : y + height, x : x + width])[1])
    return [page.tobytes() for page in pages]


def load_clip_art() -> list[bytes]:
    paths = sorted(
        path for name in CLIP_ART_CATEGORIES for path in (CLIP_ART_DIRECTORY / name).rglob("*.png")
    )
    pictures = []
    Image.MAX_IMAGE_PIXELS = None  # The size is checked below, before any decoding.
    for path in random.Random(0).sample(paths, CLIP_ART_COUNT):
        image = Image.open(path)
        if min(image.size) < 100 or image.width * image.height > MAX_CLIP_ART_PIXEL_COUNT:
            continue
        thumbnail = image.convert("RGBA")
        thumbnail.thumbnail((CLIP_ART_SIZE_PX,) * 2)
        picture = Image.alpha_composite(Image.new("RGBA", thumbnail.size, "white"), thumbnail)
        pictures.append(cv2.imencode(".png", np.asarray(picture)[..., 2::-1])[1].tobytes())
    return pictures


def read_textbook_figures() -> list[bytes]:
    paths = sorted((SOURCE_DIRECTORY / "physics_figures").glob("*.jpg"))
    return [path.read_bytes() for path in paths]


def extract_ink(luminance: Array) -> Array:
    """Return the coverage of the ink on a photographed page."""
    paper = cv2.blur(cv2.dilate(luminance, np.ones((25, 25), np.uint8)), (25, 25))
    darkness = 1 - luminance / paper.clip(1)
    coverage = (darkness - 0.14) / max(float(np.percentile(darkness, 99.3)) - 0.14, 0.2)
    return np.array(coverage.clip(0, 1) * 255, np.uint8)


def extract_cursive_ink() -> list[bytes]:
    pages = []
    for path in sorted((SOURCE_DIRECTORY / "cursive_pages").glob("*.jpg")):
        luminance = np.asarray(cv2.imread(str(path), cv2.IMREAD_GRAYSCALE))[350:-450, 350:-350]
        pages.append(cv2.imencode(".png", extract_ink(luminance))[1].tobytes())
    return pages


def extract_diagram_ink() -> list[bytes]:
    """Return the diagrams that were drawn without a ruler, since ruled lines look printed."""
    pages = []
    for path in sorted((SOURCE_DIRECTORY / "drawn_diagrams").iterdir()):
        luminance = np.asarray(cv2.imread(str(path), cv2.IMREAD_GRAYSCALE))
        ink = extract_ink(resize_image(luminance, DIAGRAM_SIZE_PX / max(luminance.shape)))
        ink = ink[60:-60, 60:-60]
        ruled_lines = cv2.HoughLinesP(
            (ink > 100).view(np.uint8), 1, np.pi / 720, RULED_LENGTH_PX, None, RULED_LENGTH_PX, 3
        )
        if len(np.asarray(ruled_lines)) == 0:
            x, y, width, height = cv2.boundingRect((ink > 160).view(np.uint8))
            pages.append(cv2.imencode(".png", ink[y : y + height, x : x + width])[1].tobytes())
    return pages


def save_asset(name: str, value: object) -> None:
    (ASSET_DIRECTORY / f"{name}.pickle").write_bytes(pickle.dumps(value))
    print(f"prepared {name}", flush=True)


def main() -> None:
    extract_fonts()
    word_counts = count_chinese_words()
    save_asset("chinese_words", word_counts)
    save_asset("glyphs", build_glyph_sets(list_common_characters(word_counts)))
    save_asset("exam_pages", render_exam_pages())
    save_asset("clip_art", load_clip_art())
    save_asset("textbook_figures", read_textbook_figures())
    save_asset("words", build_word_sets())
    save_asset("diagram_ink", extract_diagram_ink())
    save_asset("cursive_ink", extract_cursive_ink())


if __name__ == "__main__":
    main()
