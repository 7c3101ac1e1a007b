"""Reads the sequences that generate.js writes, and batches those of similar length."""

import base64
import json
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from torch import Tensor

FEATURE_SCALE = 32
BATCH_PULSE_COUNT = 5000
MAX_PULSE_COUNT = 128
# A track on which no grouping is right teaches less, so only this share of them is kept.
WRONG_TRACK_SHARE = 0.6


@dataclass
class Example:
    """One sequence, or a batch of them."""

    features: Tensor
    levels: Tensor
    """2 for a downbeat, 1 for the middle of a bar, else 0."""
    groupings: Tensor
    """The share of bars that each grouping gets right."""


def read_examples(sequences_path: Path) -> list[Example]:
    examples = []
    with sequences_path.open() as lines:
        for line in lines:
            record = json.loads(line)
            features = torch.frombuffer(
                bytearray(base64.b64decode(record["features"])), dtype=torch.int8
            )
            levels = torch.tensor(record["levels"], dtype=torch.int8)
            groupings = torch.tensor(record["groupings"], dtype=torch.float32)
            examples.append(Example(features.view(len(levels), -1), levels, groupings))
    return examples


def stack_examples(examples: list[Example]) -> Example:
    """Cuts the end of each of `examples` to the shortest, and stacks them."""
    length = min(MAX_PULSE_COUNT, *(len(example.levels) for example in examples))
    return Example(
        torch.stack([example.features[:length] for example in examples]) / FEATURE_SCALE,
        torch.stack([example.levels[:length] for example in examples]),
        torch.stack([example.groupings for example in examples]),
    )


def group_by_length(examples: list[Example], rng: np.random.Generator) -> list[list[Example]]:
    groups: list[list[Example]] = [[]]
    for example in sorted(examples, key=lambda item: len(item.levels) * rng.uniform(0.8, 1.2)):
        if len(groups[-1]) * min(MAX_PULSE_COUNT, len(example.levels)) >= BATCH_PULSE_COUNT:
            groups.append([])
        groups[-1].append(example)
    return groups


def draw_batches(examples: list[Example], rng: np.random.Generator) -> Iterator[Example]:
    """Yields batches without end."""
    is_right = [bool(example.groupings.max() > 0.3) for example in examples]
    while True:
        kept = [
            example
            for example, is_kept in zip(examples, is_right, strict=True)
            if is_kept or rng.random() < WRONG_TRACK_SHARE
        ]
        groups = group_by_length(kept, rng)
        for index in rng.permutation(len(groups)):
            yield stack_examples(groups[index])
