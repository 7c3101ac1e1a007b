"""Write labelled synthetic pages: python -m sheet.generate NODE_MODULES LILYPOND_FONTS OUTPUT."""

import argparse
import json
import os
import subprocess
from pathlib import Path
from xml.etree import ElementTree

import numpy as np

from sheet.compose import Composer
from sheet.distractors import add_distractors
from sheet.fonts import load_music_fonts
from sheet.render import PageRenderer
from sheet.style import Style
from sheet.svg import UNITS_PER_SPACE

BAR_COUNT = 10


def choose_layout(rng: np.random.Generator) -> dict[str, object]:
    """Return Verovio options that range from crowded plate engraving to spacious layouts."""
    return {
        "font": str(rng.choice(["Leipzig", "Bravura", "Leland"])),
        "header": "none",
        "footer": "none",
        "smuflTextFont": "none",
        "adjustPageHeight": True,
        "pageHeight": 6000,
        "spacingLinear": rng.uniform(0.12, 0.42),
        "spacingNonLinear": rng.uniform(0.4, 0.6),
        "spacingStaff": int(rng.integers(6, 13)),
        "spacingSystem": int(rng.integers(2, 8)),
        "noJustification": bool(rng.random() < 0.3),
        "measureMinWidth": 1,
        "leftMarginNote": rng.uniform(0.2, 1),
        "leftMarginChord": rng.uniform(0.2, 1),
        "leftMarginAccid": rng.uniform(0.2, 1),
        "rightMarginLeftBarLine": rng.uniform(0.2, 1.5),
        "leftMarginRightBarLine": rng.uniform(0.3, 1.2),
        "beamMaxSlope": int(rng.integers(4, 20)),
        "graceFactor": rng.uniform(0.58, 0.76),
        "ledgerLineExtension": rng.uniform(0.3, 0.8),
        "slurCurveFactor": rng.uniform(0.6, 1.6),
    }


def main() -> None:
    """Generate the pages of a range of seeds."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("node_modules", type=Path)
    parser.add_argument("lilypond_fonts", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--first-seed", type=int, default=0)
    parser.add_argument("--page-count", type=int, default=600)
    arguments = parser.parse_args()
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    fonts = load_music_fonts(arguments.node_modules, arguments.lilypond_fonts)
    with subprocess.Popen(
        ["node", Path(__file__).with_name("engrave.cjs")],
        env={**os.environ, "NODE_PATH": str(arguments.node_modules)},
        stdin=subprocess.PIPE,
        stdout=subprocess.PIPE,
        text=True,
    ) as engraver:
        assert engraver.stdin
        assert engraver.stdout
        for seed in range(arguments.first_seed, arguments.first_seed + arguments.page_count):
            rng = np.random.default_rng(seed)
            options = choose_layout(rng)
            request = {"data": Composer(seed).write_piece(BAR_COUNT), "options": options}
            print(json.dumps({**request, "pageCount": 1}), file=engraver.stdin, flush=True)
            root = ElementTree.fromstring(json.loads(engraver.stdout.readline())[0])
            page = next(child for child in root if child.tag.endswith("svg"))
            width, height = (int(n) / UNITS_PER_SPACE for n in page.attrib["viewBox"].split()[2:])
            renderer = PageRenderer(Style(fonts, str(options["font"]), rng), width, height)
            renderer.draw_element(page, (), 0)
            add_distractors(renderer)
            points, segments = renderer.labels.build_arrays()
            surface = renderer.surface
            ink = np.asarray(surface.get_data()).reshape(surface.get_height(), -1)
            np.save(arguments.output_directory / f"{seed}.npy", ink)
            np.savez(arguments.output_directory / f"{seed}.npz", points=points, segments=segments)


if __name__ == "__main__":
    main()
