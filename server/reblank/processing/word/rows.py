"""Groups elements into rows of text."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from reblank.processing.word.elements import Blank, Crop, Element, Fragment, InlineElement
from reblank.processing.word.geometry import Box, compute_weighted_median, enclose_boxes


@dataclass(frozen=True)
class Row:
    """The elements of one line, from left to right."""

    elements: list[InlineElement]

    @cached_property
    def box(self) -> Box:
        return enclose_boxes(element.box for element in self.elements)

    @cached_property
    def fragments(self) -> list[Fragment]:
        return [element for element in self.elements if isinstance(element, Fragment)]

    @cached_property
    def text(self) -> str:
        return " ".join(fragment.text for fragment in self.fragments)

    @cached_property
    def baseline(self) -> float:
        if not self.fragments:
            return self.box.bottom
        return self._get_median([fragment.baseline for fragment in self.fragments])

    @cached_property
    def size(self) -> float | None:
        """The measured font size, or None when the row has too little text to tell."""
        if sum(character.isalnum() for character in self.text) < 2:
            return None
        return self._get_median([fragment.size for fragment in self.fragments])

    def _get_median(self, values: list[float]) -> float:
        return compute_weighted_median(values, [item.box.width for item in self.fragments])


def group_rows(elements: Sequence[Element]) -> list[Row]:
    """Return the rows from top to bottom. Tables are not part of any row."""
    inline_elements = [item for item in elements if isinstance(item, Fragment | Blank | Crop)]
    groups: list[list[InlineElement]] = []
    # A row starts from its longest text, so a tall picture cannot join two rows into one.
    for element in sorted(inline_elements, key=_get_row_priority):
        candidates = [
            (abs(neighbor.center_y - element.box.center_y), index)
            for index, group in enumerate(groups)
            if (neighbor := _find_neighbor(group, element)).shares_row(element.box)
        ]
        if candidates:
            groups[min(candidates)[1]].append(element)
        else:
            groups.append([element])
    rows = [Row(sorted(group, key=lambda element: element.box.center_x)) for group in groups]
    return sorted(rows, key=lambda row: row.baseline)


def _get_row_priority(element: InlineElement) -> tuple[bool, int]:
    is_word = isinstance(element, Fragment) and any(item.isalnum() for item in element.text)
    return not is_word, -element.box.width


def _find_neighbor(group: list[InlineElement], element: InlineElement) -> Box:
    """Return the nearest full-height text in `group`, which follows the row where it curves."""
    if isinstance(element, Crop) and not element.is_formula:
        return enclose_boxes(item.box for item in group)
    first = group[0].box
    peers = [item.box for item in group if 0.7 < item.box.height / first.height < 1.4]
    return max(peers, key=element.box.get_x_overlap)
