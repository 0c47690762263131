"""Locations of the training sources, the prepared assets and the outputs."""

from pathlib import Path

TRAINING_DIRECTORY = Path(__file__).parent
SOURCE_DIRECTORY = TRAINING_DIRECTORY / "var" / "sources"
ASSET_DIRECTORY = TRAINING_DIRECTORY / "var" / "assets"
RUN_DIRECTORY = TRAINING_DIRECTORY / "var" / "runs"
CHECKPOINT_PATH = TRAINING_DIRECTORY / "checkpoint.pt"
CLIP_ART_DIRECTORY = Path("/usr/share/openclipart/png")
ENGLISH_WORDS_PATH = Path("/usr/share/dict/american-english")
