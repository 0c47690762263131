"""Layout decisions, tested on elements with known positions and without OCR."""

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from reblank.processing.word.composition import compose_layout
from reblank.processing.word.elements import Blank, Crop, Element, Fragment, PageContent, Phrase
from reblank.processing.word.geometry import Box
from reblank.processing.word.layout import LayoutDocument
from reblank.processing.word.metrics import contains_chinese, measure_text
from tests.processing.word.documents import get_text, list_paragraphs, list_texts

EM = 30
SENTENCE = "The train leaves the station at noon."


def create_fragment(text: str, left: int, baseline: int, size: int = EM) -> Fragment:
    width = round(measure_text(text, contains_chinese(text)) * size)
    box = Box(left, baseline - size, left + width, baseline)
    return Fragment(box, [Phrase(text, stroke_width=2)], size, baseline)


def create_list(labels: str, left: int) -> list[Element]:
    return [
        create_fragment(f"{label}. {SENTENCE}", left, 400 + 50 * index)
        for index, label in enumerate(labels)
    ]


def compose_page(*elements: Element) -> LayoutDocument:
    return compose_layout(PageContent(Box(0, 0, 1700, 2400), EM, list(elements), []), 1)


def test_three_columns_are_read_one_after_another() -> None:
    layout = compose_page(
        *create_list("1234", 50), *create_list("5678", 600), *create_list("9012", 1150)
    )
    assert "".join(text[0] for text in list_texts(layout)) == "123456789012"


def test_title_across_columns_gets_its_own_section() -> None:
    title = create_fragment("End of term examination in physics", 400, 300)
    layout = compose_page(title, *create_list("1234", 50), *create_list("5678", 600))
    assert [len(section.columns) for section in layout.sections] == [1, 2]


def test_grid_of_options_is_read_across() -> None:
    options = [
        create_fragment(f"{letter}. word{row}", 100 + 400 * column, 400 + 50 * row)
        for row in range(5)
        for column, letter in enumerate("ABC")
    ]
    assert list_texts(compose_page(*options))[0] == "A. word0\tB. word0\tC. word0"


def test_wrapped_english_lines_join_with_a_space() -> None:
    first = create_fragment("A train leaves the station at noon and", 100, 400)
    second = create_fragment("arrives at two.", 100, 450)
    assert list_texts(compose_page(first, second)) == [
        "A train leaves the station at noon and arrives at two."
    ]


def test_wrapped_chinese_lines_join_without_a_space() -> None:
    first = create_fragment("一列火车中午从车站出发，下午两点", 100, 400)
    second = create_fragment("到达。", 100, 450)
    assert list_texts(compose_page(first, second)) == ["一列火车中午从车站出发，下午两点到达。"]


def test_hyphenated_word_is_rejoined() -> None:
    first = create_fragment("Let the set contain only three posi-", 100, 400)
    second = create_fragment("tive integers.", 100, 450)
    assert list_texts(compose_page(first, second)) == [
        "Let the set contain only three positive integers."
    ]


@pytest.mark.parametrize(
    ("first_line", "second_line"),
    [
        ("Find the value of the expression 2a-", "b when a is 3."),
        ("Factorise the following expression: ab-", "ac."),
        ("求下列函数在区间上的最大值y=sinx-", "cosx。"),
        ("The prize went to a twelve-year-", "old girl."),
        ("The school was closed because of COVID-", "19 that year."),
    ],
)
def test_minus_sign_or_compound_hyphen_at_a_line_break_is_kept(
    first_line: str, second_line: str
) -> None:
    layout = compose_page(
        create_fragment(first_line, 100, 400), create_fragment(second_line, 100, 450)
    )
    assert list_texts(layout) == [first_line + second_line]


def test_question_number_starts_a_paragraph() -> None:
    assert len(list_paragraphs(compose_page(*create_list("123", 100)))) == 3


def test_wrapped_question_has_a_hanging_indent() -> None:
    first = create_fragment("1. A train leaves the station at noon and", 100, 400)
    second = create_fragment("arrives at two.", 130, 450)
    [paragraph] = list_paragraphs(compose_page(first, second))
    assert (paragraph.left_indent, paragraph.first_line_indent) == (10.3, -10.3)


def test_larger_text_is_a_heading() -> None:
    layout = compose_page(
        create_fragment("Physics test", 100, 300, size=48), *create_list("123", 100)
    )
    assert [paragraph.heading_level for paragraph in list_paragraphs(layout)][:2] == [1, None]


def test_page_number_goes_into_the_footer() -> None:
    layout = compose_page(*create_list("123", 100), create_fragment("- 12 -", 800, 2300))
    assert [get_text(paragraph) for paragraph in layout.footer] == ["- 12 -"]


def test_running_title_goes_into_the_header() -> None:
    layout = compose_page(create_fragment("Grade 7 physics", 100, 100), *create_list("123", 100))
    assert [get_text(paragraph) for paragraph in layout.header] == ["Grade 7 physics"]


@st.composite
def generate_element(draw: st.DrawFn) -> Element:
    left, top = draw(st.integers(-3, 1200)), draw(st.integers(-3, 2200))
    box = Box(left, top, left + draw(st.integers(4, 500)), top + draw(st.integers(4, 200)))
    text = draw(st.sampled_from(["(", ")", "A.", "12", "一、填空", "。", "posi-", SENTENCE]))
    image = np.zeros((box.height, box.width, 3), np.uint8)
    fragment = Fragment(box, [Phrase(text, stroke_width=2)], box.height, box.bottom)
    elements: list[Element] = [fragment, Blank(box), Crop(box, image, draw(st.booleans()))]
    return draw(st.sampled_from(elements))


@settings(max_examples=150, deadline=None, derandomize=True)
@given(st.lists(generate_element(), max_size=25))
def test_text_survives_any_arrangement_of_other_elements(elements: list[Element]) -> None:
    assert (
        "Marker" in compose_page(create_fragment("Marker", 800, 1200), *elements).model_dump_json()
    )
