"""Turns a row's elements into runs, with spaces and tabs for the gaps between them."""

import re
from dataclasses import dataclass, field

from reblank.processing.word.elements import OPTION_PATTERN, Blank, Crop, Fragment, InlineElement
from reblank.processing.word.layout import PictureRun, TextRun
from reblank.processing.word.metrics import NO_BREAK_SPACE, contains_chinese, measure_text
from reblank.processing.word.rows import Row
from reblank.processing.word.typography import Typography

MIN_TAB_GAP_IN_EMS = 1.2
MAX_TAB_COUNT = 30
# Spaces, not a tab, follow a question number, so that the question can wrap as one paragraph.
NUMBER_PATTERN = re.compile(r"^[)）]?\s?\d{1,2}[.．]?$")
# Full-width punctuation leaves about half of its own width empty.
PUNCTUATION_SPACE_IN_EMS = 0.55
# A word of five or more letters, with at least two on each side of its only hyphen. In anything
# else, such as "ab-ac" or "y=sinx-cosx", the hyphen may be a minus sign.
DIVIDED_WORD_PATTERN = re.compile(r"\W?(?=[A-Za-z-]{6})[A-Za-z][a-z]+-[a-z]{2,}\W*")

Run = TextRun | PictureRun


@dataclass
class Line:
    """A row's runs. `tab_positions` holds, in pixels, where the text after each tab starts."""

    row: Row
    font_size: float
    runs: list[Run] = field(default_factory=list)
    tab_positions: list[int] = field(default_factory=list)


def create_line(row: Row, typography: Typography) -> Line:
    line = Line(row, typography.get_font_size(row))
    em = line.font_size / typography.scale
    for index, element in enumerate(row.elements):
        if index > 0:
            separator = _get_separator(row.elements[index - 1], element, em)
            if separator == "\t" and len(line.tab_positions) < MAX_TAB_COUNT:
                line.tab_positions.append(element.box.left)
            elif separator == "\t":
                separator = " "
            line.runs.append(TextRun(text=separator))
        line.runs += _create_runs(element, line, typography)
    return line


def join_lines(lines: list[Line]) -> list[Run]:
    """Concatenate `lines`. Only Latin text gets a space at a line break."""
    runs: list[Run] = []
    for line in lines:
        if runs:
            _append_run(runs, TextRun(text=_join_words(runs[-1], line.runs[0])))
        for run in line.runs:
            _append_run(runs, run)
    return runs or [TextRun(text="")]


def _join_words(previous: Run, following: Run) -> str:
    """Return the text between two lines, and remove the hyphen of a divided word."""
    if not (isinstance(previous, TextRun) and isinstance(following, TextRun)):
        return ""
    if previous.text.endswith("-") and not previous.text.endswith(" -"):
        word = previous.text.rpartition(" ")[2] + following.text.partition(" ")[0]
        if DIVIDED_WORD_PATTERN.fullmatch(word):
            previous.text = previous.text[:-1]
        return ""
    if previous.text[-1] in "(（" or following.text[0] in ")）":
        return NO_BREAK_SPACE * 6
    return "" if contains_chinese(previous.text[-1] + following.text[0]) else " "


def _append_run(runs: list[Run], run: Run) -> None:
    previous = runs[-1] if runs else None
    if isinstance(run, TextRun) and isinstance(previous, TextRun):
        has_same_style = previous.model_copy(update={"text": run.text}) == run
        is_invisible = not run.text.strip() and not (previous.underline or previous.script)
        if has_same_style or is_invisible or not run.text:
            previous.text += run.text
            return
    if isinstance(run, PictureRun) or run.text:
        runs.append(run.model_copy())


def _create_runs(element: InlineElement, line: Line, typography: Typography) -> list[Run]:
    if isinstance(element, Blank):
        width_in_ems = typography.to_points(element.box.width) / line.font_size
        return [TextRun(text="_" * max(2, int(width_in_ems / measure_text("_", False) + 0.3)))]
    if isinstance(element, Crop):
        descent = typography.to_points(max(0, element.box.bottom - line.row.baseline))
        return [PictureRun(picture=typography.create_picture(element), descent=descent)]
    return [
        TextRun(
            text=phrase.text,
            bold=typography.is_bold(phrase, line.row, line.font_size),
            underline=phrase.underline,
            script=phrase.script,
            color=typography.get_color(phrase),
        )
        for phrase in element.phrases
    ]


def _get_separator(previous: InlineElement, following: InlineElement, em: float) -> str:
    last = previous.text[-1] if isinstance(previous, Fragment) else "_"
    first = following.text[0] if isinstance(following, Fragment) else "_"
    gap = (following.box.left - previous.box.right) / em
    if (last in "(（" or first in ")）") and gap < 6:
        return NO_BREAK_SPACE * max(0, round(4 * gap) - 1)
    gap -= PUNCTUATION_SPACE_IN_EMS * ((last in "，。、；：？！）》”") + (first in "（《“"))
    follows_number = isinstance(previous, Fragment) and NUMBER_PATTERN.search(previous.text)
    if (
        follows_number
        and isinstance(following, Fragment)
        and 0.5 < gap < 1.8
        and following.box.width > 8 * em
    ):
        return " " * round(4 * gap)
    is_option = isinstance(following, Fragment) and OPTION_PATTERN.match(following.text)
    if gap >= MIN_TAB_GAP_IN_EMS or (is_option and gap > 0.7):
        return "\t"
    if contains_chinese(last + first):
        return " " * int(2 * gap)
    is_beside_blank = isinstance(previous, Blank) != isinstance(following, Blank) and gap > 0.05
    return " " if (gap > 0.18 or is_beside_blank) and first not in ".,;:?!" else ""
