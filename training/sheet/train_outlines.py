"""Train the classifier of PDF glyph outlines, and export it to the server."""

import argparse
import string
from pathlib import Path

import cairo
import numpy as np
import torch
from numpy.typing import NDArray
from torch import nn

from sheet.fonts import (
    Font,
    Outline,
    distort_outline,
    get_bounds,
    load_font,
    load_music_fonts,
    trace_outline,
)
from sheet.vocabulary import KINDS, SMUFL_KINDS
from weights import write_weights

GRID_SIZE = 20
SAMPLE_COUNT = 120_000
EPOCH_COUNT = 10
BATCH_SIZE = 256
OUTPUT_PATH = Path(__file__).parents[2] / "server/internal/sheet/vector/outlines.safetensors"
# Braces, articulations, fermatas, dynamics, ornaments, pedals, tremolos, arpeggios, small notes.
OTHER_CODES = [0xE000, 0xE003, 0xE004, 0xE4A0, 0xE4AC, 0xE4AD, 0xE4CE, 0xE4D1, 0xE610, 0xE612]
OTHER_CODES += [*range(0xE4A4, 0xE4AA), 0xE4C0, 0xE4C1, *range(0xE520, 0xE53E), 0xE26A, 0xE26B]
OTHER_CODES += [*range(0xE566, 0xE56F), 0xE650, 0xE655, 0xE220, 0xE221, 0xE222, 0xE564, 0xE565]
OTHER_CODES += [0xEAA4, 0xEAA9, 0xEAAA, 0xE63C, 0xE1D3, 0xE1D5, 0xE1D7, 0xECA5, 0xE500, 0xE101]
OTHER_EMMENTALER = ["f", "m", "p", "r", "s", "z", "scripts.sforzato", "scripts.umarcato"]
OTHER_EMMENTALER += ["scripts.ustaccatissimo", "scripts.dstaccatissimo", "scripts.arpeggio"]
OTHER_EMMENTALER += ["scripts.dfermata", "scripts.trill_element", "flags.ugrace", "flags.dgrace"]
# Outlines, and the range of their scale.
Examples = dict[str, list[tuple[Outline, float, float]]]


def collect_examples(music_fonts: dict[str, Font], text_fonts: list[Font]) -> Examples:
    """Group the glyphs of all fonts by class."""
    examples: Examples = {kind: [] for kind in KINDS}
    codes = SMUFL_KINDS | dict.fromkeys(OTHER_CODES, "none")
    codes |= {0xE880 + value: f"digit{value}" for value in range(10)}
    for font in music_fonts.values():
        for code, kind in codes.items():
            if outline := font.get_outline(code):
                copy_count = int(np.ceil(font.weight))
                low = 0.45 if kind.startswith("digit") and code < 0xE880 else 0.6
                examples[kind] += [(outline, 0.8 if kind == "dot" else low, 1.15)] * copy_count
                if kind == "clefF":  # Some engravers draw the dots separately.
                    examples[kind].append(([max(outline, key=len)], 0.6, 1.15))
    for name in OTHER_EMMENTALER:
        examples["none"] += [(music_fonts["Emmentaler"].get_named_outline(name), 0.7, 1.1)] * 5
    for font in text_fonts:
        for character in string.ascii_letters + string.digits + "(),'!?&":
            kind = f"digit{character}" if character.isdigit() else "letter"
            if outline := font.get_outline(ord(character)):
                examples[kind].append((outline, 0.33, 1.0))
    return examples


def compute_features(outline: Outline, spread: float) -> NDArray[np.float32]:
    """Return the coverage of the bounding box, then its size. vector/classifier.go mirrors this."""
    low, high = get_bounds(outline)
    low, size = low - spread / 2, high - low + spread
    surface = cairo.ImageSurface(cairo.FORMAT_A8, GRID_SIZE, GRID_SIZE)
    context = cairo.Context(surface)
    context.scale(*(GRID_SIZE / size))
    context.translate(*-low)
    trace_outline(context, outline)
    context.fill_preserve()
    context.set_line_width(spread)
    context.set_line_join(cairo.LINE_JOIN_ROUND)
    context.stroke()
    width, height = np.log(size)
    sizes = 3 * np.array([width, height, width - height, width + height])
    return np.concatenate([np.asarray(surface.get_data()) / 255 - 0.5, sizes], dtype=np.float32)


def sample_features(examples: Examples, kind: str, rng: np.random.Generator) -> NDArray[np.float32]:
    """Return the features of a distorted example of `kind`."""
    outline, low, high = examples[kind][rng.integers(len(examples[kind]))]
    scale = rng.uniform(low, high) if rng.random() < 0.6 or high == 1 else 1
    is_flag = kind.startswith("flag")
    outline = distort_outline(outline, rng, rng.uniform(0.3, 3 if is_flag else 2))
    stretch = np.exp(rng.normal(0, 0.15 if is_flag else 0.03, 2))
    spread = max(0.0, rng.uniform(-0.08, 0.06))
    return compute_features([contour * scale * stretch for contour in outline], spread)


def main() -> None:
    """Generate the samples, train and export."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("node_modules", type=Path)
    parser.add_argument("lilypond_fonts", type=Path)
    parser.add_argument("text_fonts", type=Path, nargs="+")
    arguments = parser.parse_args()
    torch.set_num_threads(1)
    torch.manual_seed(0)
    rng = np.random.default_rng(0)
    examples = collect_examples(
        load_music_fonts(arguments.node_modules, arguments.lilypond_fonts),
        [load_font(path) for path in arguments.text_fonts],
    )
    shares = np.array([{"none": 7, "letter": 9}.get(kind, 1) for kind in KINDS])
    classes = rng.choice(len(KINDS), SAMPLE_COUNT, p=shares / shares.sum())
    features = torch.from_numpy(
        np.stack([sample_features(examples, KINDS[c], rng) for c in classes])
    )
    targets = torch.from_numpy(classes)
    network = nn.Sequential(
        nn.Linear(features.shape[1], 160),
        nn.ReLU(),
        nn.Linear(160, 96),
        nn.ReLU(),
        nn.Linear(96, len(KINDS)),
    )
    optimiser = torch.optim.AdamW(network.parameters(), weight_decay=0.05, fused=True)
    batch_count = -(-SAMPLE_COUNT // BATCH_SIZE)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, 4e-3, EPOCH_COUNT * batch_count)
    for _ in range(EPOCH_COUNT):
        for indexes in torch.randperm(SAMPLE_COUNT).split(BATCH_SIZE):
            logits = network(nn.functional.dropout(features[indexes], 0.1))
            loss = nn.functional.cross_entropy(logits, targets[indexes], label_smoothing=0.02)
            optimiser.zero_grad()
            loss.backward()
            optimiser.step()
            schedule.step()
    print(f"training accuracy {(network(features).argmax(1) == targets).float().mean():.4f}")
    write_weights(OUTPUT_PATH, network)


if __name__ == "__main__":
    main()
