"""Glyph outlines of the training fonts, in staff spaces with y pointing down."""

from dataclasses import dataclass
from pathlib import Path

import cairo
import numpy as np
from fontTools.pens.cairoPen import CairoPen
from fontTools.ttLib import TTFont
from numpy.typing import NDArray

Outline = list[NDArray[np.float64]]

# Paths under node_modules, and sampling weights. Gonville (Gootville) is held out for testing.
SMUFL_FONTS = {
    "Bravura": ("vexflow-fonts/bravura/Bravura_1.392.otf", 3.0),
    "Leland": ("vexflow-fonts/leland/Leland_0.75.otf", 3.0),
    "Leipzig": ("@vexflow-fonts/leipzig/leipzig.otf", 3.0),
    "Sebastian": ("@vexflow-fonts/sebastian/sebastian.otf", 2.0),
    "Maestro": ("vexflow-fonts/finale/FinaleMaestro_2.7.otf", 3.0),
    "Engraver": ("vexflow-fonts/finale/FinaleEngraver_1.4.otf", 1.5),
    "Legacy": ("vexflow-fonts/finale/FinaleLegacy_1.6.otf", 1.5),
    "Petaluma": ("vexflow-fonts/petaluma/Petaluma_1.065.otf", 0.4),
    "MuseJazz": ("vexflow-fonts/musejazz/MuseJazz_1.0.otf", 0.4),
}
EMMENTALER_WEIGHT = 5.0
DIGIT_NAMES = ("zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine")
EMMENTALER_NAMES = {
    0xE0A4: "noteheads.s2",
    0xE0A3: "noteheads.s1",
    0xE0A2: "noteheads.s0",
    0xE262: "accidentals.sharp",
    0xE260: "accidentals.flat",
    0xE261: "accidentals.natural",
    0xE263: "accidentals.doublesharp",
    0xE264: "accidentals.flatflat",
    **{0xE4E3 + index: f"rests.{index}" for index in range(7)},
    0xE4F2: "rests.2classical",
    0xE4F4: "rests.0o",
    0xE4F5: "rests.1o",
    0xE4F6: "rests.2z",
    0xE050: "clefs.G",
    0xE07A: "clefs.G_change",
    0xE062: "clefs.F",
    0xE07C: "clefs.F_change",
    0xE05C: "clefs.C",
    0xE07B: "clefs.C_change",
    0xE08A: "timesig.C44",
    0xE08B: "timesig.C22",
    0xE047: "scripts.segno",
    0xE048: "scripts.coda",
    0xE1E7: "dots.dot",
    0xE4C0: "scripts.ufermata",
    0xE566: "scripts.trill",
    0xE567: "scripts.turn",
    0xE56C: "scripts.prall",
    0xE56D: "scripts.mordent",
    0xE650: "pedal.Ped",
    0xE655: "pedal.*",
    **{0xE080 + value: name for value, name in enumerate(DIGIT_NAMES)},
    **{0xE240 + index: f"flags.{'ud'[index % 2]}{3 + index // 2}" for index in range(8)},
}


@dataclass
class Font:
    """A font whose em is four staff spaces, as in SMuFL."""

    name: str
    weight: float
    file: TTFont
    glyph_names: dict[int, str]

    def __post_init__(self) -> None:
        self._outlines: dict[str, Outline] = {}

    def get_outline(self, code: int) -> Outline:
        """Return the contours of a code point, or an empty list if the font lacks it."""
        return self.get_named_outline(self.glyph_names[code]) if code in self.glyph_names else []

    def get_named_outline(self, name: str) -> Outline:
        """Return the flattened contours of the glyph called `name`."""
        if name not in self._outlines:
            context = cairo.Context(cairo.RecordingSurface(cairo.CONTENT_ALPHA, None))
            units_per_space = self.file["head"].unitsPerEm / 4
            context.set_tolerance(units_per_space / 150)
            glyphs = self.file.getGlyphSet()
            glyphs[name].draw(CairoPen(glyphs, context))
            contours: list[list[tuple[float, ...]]] = []
            for operation, point in context.copy_path_flat():
                if operation == cairo.PATH_MOVE_TO:
                    contours.append([])
                if point:
                    contours[-1].append(point)
            scale = np.array([1, -1]) / units_per_space
            self._outlines[name] = [np.array(c) * scale for c in contours if len(c) > 2]
        return self._outlines[name]


def load_font(path: Path, name: str = "", weight: float = 1) -> Font:
    """Load a font that is indexed by its Unicode character map."""
    file = TTFont(path)
    return Font(name, weight, file, file.getBestCmap() or {})


def load_music_fonts(node_modules: Path, lilypond_fonts: Path) -> dict[str, Font]:
    """Load every training font, indexed by SMuFL code points."""
    fonts = {
        name: load_font(node_modules / path, name, weight)
        for name, (path, weight) in SMUFL_FONTS.items()
    }
    emmentaler = TTFont(lilypond_fonts / "emmentaler-20.otf")
    fonts["Emmentaler"] = Font("Emmentaler", EMMENTALER_WEIGHT, emmentaler, EMMENTALER_NAMES)
    return fonts


def get_bounds(outline: Outline) -> tuple[NDArray[np.float64], NDArray[np.float64]]:
    """Return the top-left and bottom-right corners of `outline`."""
    points = np.concatenate(outline)
    return points.min(axis=0), points.max(axis=0)


def distort_outline(outline: Outline, rng: np.random.Generator, strength: float) -> Outline:
    """Scale, shear and bend `outline` about its centre; `strength` 1 resembles another font."""
    low, high = get_bounds(outline)
    centre, size = (low + high) / 2, np.maximum(high - low, 0.1)
    linear = np.eye(2) + rng.normal(0, strength, (2, 2)) * [[0.08, 0.04], [0.04, 0.06]]
    frequency = rng.normal(0, 3, (2, 2)) / size[:, None]
    phase = rng.uniform(0, 2 * np.pi, 2)
    amplitude = rng.uniform(0, 0.05 * strength, 2) * np.minimum(size, 2)
    return [
        centre + (c - centre) @ linear + amplitude * np.sin((c - centre) @ frequency + phase)
        for c in outline
    ]


def trace_outline(context: "cairo.Context[cairo.ImageSurface]", outline: Outline) -> None:
    """Add the contours of `outline` to the current path."""
    for contour in outline:
        context.new_sub_path()
        for x, y in contour.tolist():
            context.line_to(x, y)
        context.close_path()
