"""Trains the meter network, and writes its weights and a reference output as JSON."""

import argparse
import json
from itertools import islice
from pathlib import Path

import numpy as np
import torch
from torch import Tensor
from torch.nn.functional import binary_cross_entropy_with_logits

from rhythm.dataset import Example, draw_batches, read_examples
from rhythm.network import MeterNetwork

LEARNING_RATE = 0.012
WEIGHT_DECAY = 0.03
FEATURE_NOISE = 0.15
GROUPING_LOSS_WEIGHT = 1.5
REPORT_STEP_COUNT = 500
WEIGHT_DIGITS = 3
REFERENCE_PULSE_COUNT = 14


def compute_losses(network: MeterNetwork, batch: Example) -> Tensor:
    """Returns the losses of the levels, the estimate and the groupings."""
    noise = FEATURE_NOISE * torch.randn_like(batch.features)
    level_logits, grouping_logits = network(batch.features + noise)
    levels = torch.stack([batch.levels == 2, batch.levels >= 1], dim=2).float()
    return torch.stack(
        [
            binary_cross_entropy_with_logits(level_logits, levels),
            binary_cross_entropy_with_logits(network.estimate(batch.features), levels[:, :, :1]),
            GROUPING_LOSS_WEIGHT
            * binary_cross_entropy_with_logits(grouping_logits, batch.groupings),
        ]
    )


def train_network(network: MeterNetwork, examples: list[Example], step_count: int) -> None:
    optimizer = torch.optim.AdamW(network.parameters(), weight_decay=WEIGHT_DECAY)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, LEARNING_RATE, total_steps=step_count, pct_start=0.1
    )
    loss_sums = torch.zeros(3)
    batches = draw_batches(examples, np.random.default_rng(0))
    for step, batch in enumerate(islice(batches, step_count), start=1):
        losses = compute_losses(network, batch)
        optimizer.zero_grad()
        losses.sum().backward()
        torch.nn.utils.clip_grad_norm_(network.parameters(), 0.5)
        optimizer.step()
        schedule.step()
        loss_sums += losses.detach()
        if step % REPORT_STEP_COUNT == 0:
            print(f"step {step}: losses {(loss_sums / REPORT_STEP_COUNT).tolist()}", flush=True)
            loss_sums.zero_()


def write_json(output_path: Path, tensors: dict[str, Tensor]) -> None:
    values = {
        name: tensor.double().round(decimals=WEIGHT_DIGITS).tolist()
        for name, tensor in tensors.items()
    }
    output_path.write_text(json.dumps(values, separators=(",", ":")) + "\n")


def export_network(network: MeterNetwork, output_directory: Path) -> None:
    """Writes the weights, and the outputs with which meterNetwork.test.js compares its own."""
    weights = {
        name: tensor.round(decimals=WEIGHT_DIGITS) for name, tensor in network.state_dict().items()
    }
    network.load_state_dict(weights)
    write_json(output_directory / "meterNetwork.generated.json", weights)
    features = torch.randn(REFERENCE_PULSE_COUNT, network.embedding.in_features).round(decimals=1)
    levels, groupings = network(features[None])
    reference = {"features": features, "levels": levels[0].T, "groupings": groupings[0]}
    write_json(output_directory / "meterNetworkReference.generated.json", reference)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("sequence_path", type=Path)
    parser.add_argument("--step-count", type=int, default=18000)
    arguments = parser.parse_args()
    torch.manual_seed(0)
    torch.set_num_threads(1)
    examples = read_examples(arguments.sequence_path)
    network = MeterNetwork(examples[0].features.shape[1], len(examples[0].groupings))
    train_network(network, examples, arguments.step_count)
    export_network(network, arguments.output_directory)


if __name__ == "__main__":
    main()
