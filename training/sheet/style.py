"""A random house style: line widths, and a distorted glyph of some training font per symbol."""

import numpy as np

from sheet.fonts import Font, Outline, distort_outline, get_bounds
from sheet.vocabulary import ACCIDENTALS, CLEFS, FLAGS, HEADS, SMUFL_KINDS

TEXT_FAMILIES = ["TeX Gyre Schola", "TeX Gyre Termes", "TeX Gyre Heros", "TeX Gyre Pagella"]
QUARTER_REST, OLD_QUARTER_RESTS = 0xE4E5, [0xE4F2, 0xE4F2, 0xE4F6]
OCTAVE_CODES = [0xE510, 0xE510, 0xE511, 0xE511, 0xE512]


class Style:
    """All lengths are in staff spaces."""

    def __init__(self, fonts: dict[str, Font], layout_font: str, rng: np.random.Generator) -> None:
        self.rng = rng
        self.fonts = fonts
        self.layout_font = fonts[layout_font]
        self.font = self.choose_font()
        self.distortion = rng.choice([0.2, 0.7, 1.5])
        self.staff_width = rng.uniform(0.06, 0.17)
        self.stem_width = rng.uniform(0.07, 0.17)
        self.ledger_width = self.staff_width * rng.uniform(1, 1.9)
        self.bar_width = rng.uniform(0.07, 0.26)
        self.beam_spread = max(0.0, rng.uniform(-0.12, 0.16))
        self.beam_clearance = rng.choice([rng.uniform(1.1, 2), 9])
        self.beam_pitch_scale = rng.uniform(0.95, 1.12) + self.beam_spread / 2
        self.glyph_spread = max(0.0, rng.uniform(-0.08, 0.07))
        self.dot_radius = rng.uniform(0.16, 0.27)
        self.head_height = rng.uniform(0.97, 1.22)
        self.tie_inset = rng.uniform(-0.6, 1.0)
        self.tie_height = rng.uniform(0.55, 1.8)
        self.arc_width = rng.uniform(0.08, 0.22)
        self.jitter = rng.choice([0, 0, 0.03, 0.06])
        self.text_family = str(rng.choice(TEXT_FAMILIES))
        self.has_text_tuplets = rng.random() < 0.5
        self.has_short_inner_stems = rng.random() < 0.5
        self.octave_dashes = [rng.uniform(0.12, 0.9), rng.uniform(0.25, 0.8)]
        self._outlines: dict[int, Outline] = {}

    def choose_font(self) -> Font:
        """Draw a font by its weight."""
        fonts = list(self.fonts.values())
        weights = np.array([font.weight for font in fonts])
        return fonts[self.rng.choice(len(fonts), p=weights / weights.sum())]

    def get_outline(self, code: int) -> Outline:
        """Return this style's glyph for `code`, aligned with the glyph that the layout assumed."""
        if code not in self._outlines:
            self._outlines[code] = self.create_outline(code)
        return self._outlines[code]

    def create_outline(self, code: int) -> Outline:
        """Choose, distort and align a glyph."""
        reference = self.layout_font.get_outline(code) or self.fonts["Bravura"].get_outline(code)
        kind = SMUFL_KINDS.get(code)
        if code == QUARTER_REST and self.rng.random() < 0.12:
            code = int(self.rng.choice(OLD_QUARTER_RESTS))
        if kind == "octave":
            code = int(self.rng.choice(OCTAVE_CODES))
        font = self.font if self.rng.random() < 0.6 else self.choose_font()
        outline = font.get_outline(code) or self.fonts["Bravura"].get_outline(code)
        if not outline or not reference:
            return []
        outline = distort_outline(
            outline, self.rng, self.distortion * (1 if kind in HEADS else 1.3)
        )
        (low, high), (target_low, target_high) = get_bounds(outline), get_bounds(reference)
        centre, target = (low + high) / 2, (target_low + target_high) / 2
        if kind in HEADS:
            width = (target_high - target_low)[0] * (1 if kind != "headWhole" else 0.97)
            scale = np.array([width, self.head_height]) / (high - low)
            return [(contour - centre) * scale + target for contour in outline]
        offset = target - centre
        if kind in FLAGS:
            is_down = code % 2 == 1
            offset = target_low - low
            offset[1] = target_high[1] - high[1] if is_down else offset[1]
        elif kind in ACCIDENTALS or kind in CLEFS:
            offset[1] = 0
        elif kind == "octave":
            offset[0] = target_high[0] - high[0]
        return [contour + offset for contour in outline]
