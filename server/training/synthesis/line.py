"""One line of print, built from left to right, with the answers written into its blanks."""

from dataclasses import replace

from training.synthesis import text
from training.synthesis.geometry import Box, choose_weighted
from training.synthesis.marks import draw_slash, draw_strike, draw_tick
from training.synthesis.sheet import Sheet, TextStyle, mix_with_white, render_text

VARIABLE_NAMES = (*"xyabfvtkdlFPθφαλ", "ABC")
BRACKET_WEIGHTS = {("(", ")"): 6, ("（", "）"): 5, ("[", "]"): 0.3}


class Line:
    def __init__(self, sheet: Sheet, x: float, baseline: float, style: TextStyle) -> None:
        self.sheet = sheet
        self.rng = sheet.rng
        self.em = style.size
        self.x = x
        self.baseline = baseline
        self.style = style

    def add_text(self, content: str, style: TextStyle | None = None, rise: float = 0) -> Box:
        box = self.sheet.print_text(content, self.x, self.baseline - rise, style or self.style)
        self.x = box.right
        return box

    def reserve_slot(self, width: float) -> Box:
        slot = Box(self.x, self.baseline - self.em * 0.88, width, self.em)
        self.x += width
        return slot

    def add_gap(self) -> None:
        self.reserve_slot(self.em * self.rng.uniform(0.4, 2.5))

    def add_written_note(self) -> None:
        writer = self.rng.choices(self.sheet.writers, (5, 1, 4))[0]
        note = text.create_working_line(self.rng, self.sheet.is_english)
        baseline = self.baseline + self.em * self.rng.gauss(0, 0.15)
        self.x = writer.write_text(note, self.x, baseline, scale=self.rng.uniform(0.8, 1)).right

    def add_badge(self) -> None:
        """Add a short label inside a printed ring or rounded frame."""
        rng, sheet = self.rng, self.sheet
        color = rng.choice((self.style.color, sheet.accent_color))
        style = replace(self.style, color=color).scale(rng.uniform(0.55, 1.2))
        label = str(rng.randint(1, 99)) + rng.choice(("", "", "分", sheet.create_phrase(1)))
        self.reserve_slot(self.em * 0.4)
        frame = self.add_text(label, style).grow(style.size * rng.uniform(0.1, 0.3))
        outline = frame.get_ellipse() if len(label) < 3 else frame.get_rounded_outline()
        sheet.print_line(outline, color, rng.randint(1, 3))
        self.reserve_slot(self.em * 0.4)

    def add_tinted_label(self) -> None:
        """Add a word on a pale band, which resembles a highlighter's stroke."""
        rng, sheet = self.rng, self.sheet
        label = sheet.create_phrase(rng.randint(1, 2))
        _, width = render_text(label, self.style)
        band = Box(self.x, self.baseline - self.em * 0.85, width, self.em)
        band = band.grow(self.em * rng.uniform(0.05, 0.35))
        color = rng.choice((sheet.accent_color, (180, 40, 230), (220, 160, 20)))
        outline = rng.choice((band.get_outline, band.get_rounded_outline))()
        sheet.print_fill(outline, mix_with_white(color, rng.uniform(0.2, 0.65)))
        self.add_text(label)
        self.reserve_slot(self.em * 0.5)

    def add_phrase(self) -> None:
        rng = self.rng
        box = self.add_text(self.sheet.create_phrase(rng.randint(1, 4)))
        if rng.random() < 0.02:
            y = box.bottom + self.em * 0.1
            self.sheet.print_line([(box.x, y), (box.right, y)], self.style.color)
        elif rng.random() < 0.03:
            self.sheet.print_text("·", box.x + self.em / 2, box.bottom + self.em * 0.5, self.style)
        elif rng.random() < 0.05:
            pinyin, style = text.create_pinyin(rng), self.style.scale(rng.uniform(0.45, 0.65))
            self.sheet.print_text(pinyin, box.x, box.y - self.em * 0.15, style)
        if rng.random() < 0.35:
            self.add_punctuation()

    def add_punctuation(self) -> None:
        english = (", ", ". ", "? ", ": ", "! ", "'s ")
        chinese = ("，", "，", "。", "。", "、", "？", "：", "；", ",", ".")
        self.add_text(self.rng.choice(english if self.sheet.is_english else chinese))

    def add_quantity(self) -> None:
        rng = self.rng
        self.add_text(f" {text.create_number(rng)} {rng.choice(text.UNITS)}")
        if rng.random() < 0.2:
            self.add_text(rng.choice("23"), self.style.scale(0.62), self.em * 0.38)

    def add_formula(self) -> None:
        rng = self.rng
        italic = replace(self.style, latin_font=self.sheet.italic_font)
        for _ in range(rng.randint(1, 3)):
            self.add_text(rng.choice(VARIABLE_NAMES), italic)
            if rng.random() < 0.45:
                rise = self.em * rng.choice((0.4, 0.4, -0.15))
                self.add_text(rng.choice("1223n"), self.style.scale(0.62), rise)
            self.add_text(rng.choice(("+", "−", "=", " = ", "<", ">", "//", ",", "(2)", "≥")))
        self.add_text(text.create_number(rng))

    def add_expression(self) -> None:
        box = self.add_text(text.create_expression(self.rng, self.rng.randint(2, 3)))
        if self.rng.random() < 0.06:
            draw_slash(self.sheet.pupil, box)

    def add_fraction(self) -> None:
        rng, sheet = self.rng, self.sheet
        style = self.style.scale(rng.uniform(0.75, 1))
        has_blank = rng.random() < 0.2
        slot = self.reserve_slot(self.em * (2.4 if has_blank else 1.3))
        y = self.baseline - self.em * 0.33
        sheet.print_line([(slot.x + 3, y), (slot.right - 3, y)], style.color)
        for baseline in (y - style.size * 0.22, y + style.size * 0.92):
            if has_blank and rng.random() < 0.6:
                sheet.print_text("(      )", slot.center[0], baseline, style, is_centered=True)
                inner = slot._replace(y=baseline - style.size * 0.85).grow(-0.1 * self.em)
                sheet.write_answer(str(rng.randint(1, rng.choice((2, 9, 30)))), inner, 0.85)
            else:
                number = str(rng.randint(1, rng.choice((9, 40))))
                sheet.print_text(number, slot.center[0], baseline, style, is_centered=True)

    def add_symbols(self) -> None:
        rng = self.rng
        self.add_text("".join(rng.choices(rng.sample(text.SYMBOLS, 3), k=rng.randint(1, 6))))

    def add_pinyin(self) -> Box:
        """Add a syllable. Its vowel often comes from another typeface, which has the tone mark."""
        rng = self.rng
        vowel_style = replace(self.style, latin_font=self.sheet.pinyin_font)
        start = self.add_text(
            rng.choice(text.PINYIN_INITIALS), rng.choice((self.style, vowel_style))
        )
        end = self.add_text(rng.choice(text.PINYIN_FINALS), vowel_style)
        self.reserve_slot(self.em * 0.3)
        return start._replace(width=end.right - start.x)

    def add_pinyin_choice(self) -> None:
        """Add two readings in brackets, of which the pupil often strikes or ticks one."""
        rng = self.rng
        opening, closing = choose_weighted(rng, BRACKET_WEIGHTS)
        self.add_text(opening)
        first = self.add_pinyin()
        self.reserve_slot(self.em * rng.uniform(0.1, 1.2))
        second = self.add_pinyin()
        self.add_text(closing)
        if rng.random() < 0.8:
            draw_mark = rng.choice((draw_strike, draw_slash, draw_slash, draw_tick))
            draw_mark(self.sheet.pupil, rng.choice((first, second)))

    def add_item_label(self) -> None:
        """Add a printed number or letter in brackets, which looks much like an answer."""
        rng = self.rng
        pattern = rng.choice(("({})", "({})", "（{}）", "( {} )"))
        self.add_text(pattern.format(rng.choice("AABCD112345abc")))

    def add_bracket_blank(self, answer: str | None = None, scale: float = 1.0) -> None:
        rng = self.rng
        opening, closing = choose_weighted(rng, BRACKET_WEIGHTS)
        answer = answer or text.create_short_answer(rng, self.sheet.is_english)
        self.add_text(opening)
        slot = self.reserve_slot(self.em * rng.uniform(0.9, 2.2 + 0.25 * len(answer)))
        self.add_text(closing + rng.choice(("", "", "。", "，", rng.choice(text.UNITS))))
        self.sheet.write_answer(answer, slot, scale)

    def add_crowded_bracket_blank(self) -> None:
        """Add brackets with a long answer that fills them, or runs over the closing one."""
        rng, pupil = self.rng, self.sheet.pupil
        opening, closing = choose_weighted(rng, BRACKET_WEIGHTS)
        answer = rng.choice(
            (text.create_chinese(rng, 2), f"{text.create_number(rng)}.{rng.randrange(1000)}")
        )
        self.add_text(opening)
        x = self.x + self.em * rng.uniform(-0.4, 0.2)
        box = pupil.write_text(answer, x, self.baseline + self.em * rng.gauss(0, 0.12))
        self.sheet.answer_boxes.append(box)
        self.reserve_slot(max(self.em, box.right - self.x + self.em * rng.uniform(-1.2, 0.3)))
        self.add_text(closing + rng.choice(("", "。", "，", rng.choice(text.UNITS))))

    def add_underlined_blank(self) -> None:
        rng = self.rng
        answer = text.create_short_answer(rng, self.sheet.is_english)
        slot = self.reserve_slot(
            self.em * rng.uniform(2, rng.choice((3, 3, 8)) + 0.6 * len(answer))
        )
        ends = [(slot.x, slot.bottom), (slot.right, slot.bottom)]
        self.sheet.print_line(ends, self.style.color, rng.choice((None, None, None, 2, 3)))
        lift = (self.sheet.pupil.height - self.em) / 2 + rng.uniform(0, 0.15) * self.em
        self.sheet.write_answer(answer, slot._replace(y=slot.y - lift))
        if rng.random() < 0.7:
            rng.choice((self.add_punctuation, self.add_gap))()

    def add_shaped_blank(self) -> None:
        """Add a printed box or circle that holds a digit or a sign."""
        rng = self.rng
        size = self.em * rng.triangular(0.8, 1.6, 0.9)
        slot = Box(*self.reserve_slot(size + self.em * 0.2).center, 0, 0).grow(size / 2)
        is_circle = rng.random() < 0.6
        outline = slot.get_ellipse() if is_circle else slot.get_outline()
        self.sheet.print_line(outline, self.sheet.choose_line_color())
        answer = rng.choice("<>=<>=+−×÷") if is_circle else str(rng.randrange(rng.choice((10, 40))))
        scale = (
            size * rng.uniform(0.65, 1.35) / self.sheet.pupil.height
            if is_circle
            else rng.uniform(0.7, 0.99)
        )
        self.sheet.write_answer(answer, slot, scale)

    def add_option_label(self, index: int, pattern: str) -> None:
        self.add_text(pattern.format("ABCD"[index % 4]))
