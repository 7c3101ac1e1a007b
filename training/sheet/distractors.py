"""Adds what pages have besides notation: titles, metronome marks, lyrics and rules."""

import string

import numpy as np

from sheet.compose import WORDS
from sheet.fonts import trace_outline
from sheet.render import STORED_PIXELS_PER_SPACE, PageRenderer

METRONOME_NOTES = [0xE1D3, 0xE1D5, 0xE1D5, 0xE1D5, 0xE1D7]
ATTEMPT_COUNT = 60


def add_distractors(renderer: PageRenderer) -> None:
    """Draw distractors in blank areas of the page."""
    rng, surface = renderer.style.rng, renderer.surface
    ink = np.asarray(surface.get_data()).reshape(surface.get_height(), -1)
    for _ in range(ATTEMPT_COUNT):
        size = float(rng.choice([rng.uniform(1.6, 3), rng.uniform(3, 7)]))
        y, x = rng.uniform(0, 1, 2) * ink.shape / STORED_PIXELS_PER_SPACE
        box = np.array([y - max(size, 3) * 0.8, y + size / 4, x - 2, x + 4 * size])
        top, bottom, left, right = (box * STORED_PIXELS_PER_SPACE).astype(int)
        if min(top, left) < 0 or ink[top:bottom, left:right].any():
            continue
        choice = rng.random()
        if size < 3 and choice < 0.45:
            font = renderer.style.choose_font()
            code = int(rng.choice(METRONOME_NOTES))
            outline = font.get_outline(code) or renderer.style.fonts["Bravura"].get_outline(code)
            scale = rng.uniform(0.55, 0.9)
            trace_outline(renderer.context, [c * scale + (x - 1.7, y - 0.35) for c in outline])
            renderer.fill_path(0)
            text = f"= {rng.integers(40, 200)}"
        elif choice > 0.9:
            end = np.array([x, y]) + rng.normal(0, 1, 2) * (size * 2, 0.2)
            renderer.stroke_points(np.array([(x, y), end]), rng.uniform(0.1, 0.4))
            text = ""
        elif choice > 0.7:
            text = str(rng.choice(WORDS))
        else:
            letters = string.ascii_uppercase if rng.random() < 0.4 else string.ascii_letters + " .,"
            text = "".join(rng.choice(list(letters), 6))
        renderer.draw_text(text, x, y, size, is_italic=rng.random() < 0.3)
        renderer.labels.add_point("distractor", x + 1, y)
