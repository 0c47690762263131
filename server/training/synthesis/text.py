"""Random exam-like text. Only its appearance matters."""

from functools import cache
from itertools import accumulate
from random import Random

from training.paths import ENGLISH_WORDS_PATH
from training.synthesis.assets import load_asset
from training.synthesis.geometry import choose_weighted

COMMON_ENGLISH = "the of and a to in is I you that it he was for on are as with if at be this or"
UNITS = ("厘米", "米", "个", "元", "千克", "分", "倍", "平方米", "cm", "m", "kg", "dm", "%", "°")
WRITTEN_UNITS = (*UNITS, "cm", "cm", "m", "cm²", "cm³", "dm³", "m²")
SYMBOLS = "★☆◆◇○●△▲□■◎①②③④⑤⑥<>/+{}[]=≈≠≤≥∠⊥∥∵∴→←…·—~√×÷±π℃※《》“”、"
SIMPLE_CHARACTERS = "一二三四五六七八九十百千万个大小上下左右"
PINYIN_INITIALS = ("b", "p", "m", "f", "d", "t", "n", "l", "g", "h", "j", "q", "x", "zh", "sh", "y")
PINYIN_FINALS = ("ā", "án", "ǎng", "ào", "ē", "én", "ěi", "ì", "īng", "iǎo", "ōu", "óng", "ǔ", "uì")


@cache
def load_chinese_words() -> tuple[list[str], list[float]]:
    counts = load_asset("chinese_words")
    return list(counts), list(accumulate(count**0.7 for count in counts.values()))


@cache
def load_english_words() -> list[str]:
    words = ENGLISH_WORDS_PATH.read_text("utf-8").split()
    return [word for word in words if word.isascii() and word.isalpha() and len(word) < 9]


@cache
def list_traditional_characters() -> str:
    """Return the frequently used characters of Big5."""
    codes = [bytes([lead, trail]) for lead in range(0xA4, 0xC6) for trail in range(0xA1, 0xFF)]
    return b"".join(codes).decode("big5")


def create_chinese(rng: Random, word_count: int) -> str:
    words, cumulative_weights = load_chinese_words()
    return "".join(rng.choices(words, cum_weights=cumulative_weights, k=word_count))


def create_traditional_chinese(rng: Random, word_count: int) -> str:
    return "".join(rng.choices(list_traditional_characters(), k=word_count))


def create_english(rng: Random, word_count: int) -> str:
    vocabularies = (COMMON_ENGLISH.split(), load_english_words())
    return " ".join(rng.choice(rng.choice(vocabularies)) for _ in range(word_count))


def create_pinyin(rng: Random) -> str:
    return rng.choice(PINYIN_INITIALS) + rng.choice(PINYIN_FINALS)


def create_number(rng: Random) -> str:
    number = str(rng.randrange(10 ** rng.choice((1, 1, 2, 2, 2, 3, 3, 4))))
    if rng.random() < 0.12:
        return number + "0" * rng.randint(1, 3)
    return f"{number[:2]}.{rng.randrange(100)}" if rng.random() < 0.17 else number


def create_expression(rng: Random, term_count: int) -> str:
    terms = [
        create_number(rng) if rng.random() < 0.88 else rng.choice(("x", "2x", "y", "a", "b", "AB"))
        for _ in range(term_count)
    ]
    if term_count > 2 and rng.random() < 0.4:
        terms[-2:] = [f"({terms[-2]}", f"{terms[-1]})"]
    return terms[0] + "".join(rng.choice("+−×÷") + term for term in terms[1:])


def create_short_answer(rng: Random, is_english: bool) -> str:
    answers = {
        create_number(rng): 5,
        rng.choice("ABCD"): 2,
        rng.choice("✓×<>="): 0.8,
        rng.choice("①②③④⑤⑥"): 0.8,
        create_english(rng, 1): 9 if is_english else 0.4,
        create_chinese(rng, rng.randint(1, 2)): 0 if is_english else 3.2,
        create_number(rng) + rng.choice(WRITTEN_UNITS): 0.9,
        create_expression(rng, 2): 0.4,
        rng.choice(SIMPLE_CHARACTERS): 0 if is_english else 0.5,
        rng.choice("<>=−") + str(rng.randrange(10)): 0.25,
        rng.choice(("1", "1", "1", "一", "7", "11", "10", "15")): 0.8,
    }
    return choose_weighted(rng, answers)


def create_working_line(rng: Random, is_english: bool) -> str:
    equation = f"{create_expression(rng, rng.randint(2, 3))}={create_number(rng)}"
    conclusion = f"{rng.choice('答答解订')}:{create_chinese(rng, 2)}"
    lines = {
        equation: 3,
        f"订:{equation}{rng.choice(WRITTEN_UNITS)}": 0.7,
        "=".join(create_number(rng) + rng.choice(WRITTEN_UNITS) for _ in range(2)): 0.8,
        f"{rng.choice('FPvayE')}={''.join(rng.sample('kmgvxtF2+−', 3))}": 0.5,
        f"{equation}({rng.choice(WRITTEN_UNITS)})": 1.8,
        f"{rng.choice('=(√')}{rng.choice('√x(')}{create_number(rng)}{rng.choice('+−→')}x)": 0.5,
        f"{create_chinese(rng, 1)}{rng.choice('“→−')}{create_chinese(rng, 2)}": 0.7,
        equation + rng.choice(WRITTEN_UNITS): 1,
        f"={create_expression(rng, rng.randint(1, 3))}": 2.5,
        f"{conclusion}{create_number(rng)}{rng.choice(UNITS)}。": 2,
        f"{create_chinese(rng, rng.randint(2, 5))},{create_chinese(rng, 2)}": 2.5,
        f"{rng.choice('∵∴∠△')}{''.join(rng.sample('ABCDEFPOMN', 3))}={create_number(rng)}": 0.8,
        create_english(rng, rng.randint(3, 7)): 18 if is_english else 0.6,
    }
    return choose_weighted(rng, lines)
