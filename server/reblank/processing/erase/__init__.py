"""Erases handwriting from a photographed page. See docs/eraser.md."""

from reblank.processing.erase.eraser import Eraser, EraseResult
from reblank.processing.erase.spots import Spot

__all__ = ["EraseResult", "Eraser", "Spot"]
