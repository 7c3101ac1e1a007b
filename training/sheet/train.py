"""Train the page network for a wall-clock time: python -m sheet.train PAGES CHECKPOINT."""

import argparse
import time
from collections import defaultdict
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from audio.trainer import Muon
from sheet.crops import Crop, CropSampler
from sheet.labels import POINT_GROUPS
from sheet.network import Layer, PageNetwork
from sheet.vocabulary import (
    ACCIDENTALS,
    BEAM_COUNT_CLASSES,
    COARSE_KINDS,
    HEAD_FLAGS,
    HEADS,
    HEAT_MAPS,
    MASKS,
    TIP_FLAGS,
)

BATCH_SIZE = 6
KERNEL_RATE, OTHER_RATE = 0.012, 0.004
WARM_UP_STEPS = 50
CHECKPOINT_INTERVAL_SEC = 120
DENSE_WEIGHTS = torch.tensor([1.2, 1, 1.2, 1.5, 0.25, 0.25, 0.12, 0.3, 0.3, 0.5]) / 150
# Group, then its class count and flag count, in the order of the output channels.
FINE_ATTRIBUTES = [
    ("head", len(HEADS), len(HEAD_FLAGS)),
    ("stemTip", BEAM_COUNT_CLASSES, len(TIP_FLAGS)),
    ("accidental", len(ACCIDENTALS), 0),
]


def compute_dense_loss(features: Tensor, head: nn.Conv2d, targets: Tensor, margin: int) -> Tensor:
    """Return the divergence per crop and channel, ignoring `margin` cells at the border."""
    count = targets.shape[-1]
    assert head.bias is not None
    logits = functional.linear(features, head.weight[:count].flatten(1), head.bias[:count])
    inner = (slice(None), slice(margin, -margin), slice(margin, -margin))
    logits, targets = logits[inner], targets[inner]
    losses = functional.binary_cross_entropy_with_logits(logits, targets, reduction="none")
    return losses.sum((0, 1, 2)) / len(targets)


def gather_logits(
    features: Tensor, head: nn.Conv2d, points: Tensor, group: str
) -> tuple[Tensor, Tensor]:
    """Return the logits at the points of `group`, at two jittered cells each, and their rows."""
    is_inside = ((points[:, 1:3] - 0.5).abs() < 0.46).all(dim=1)
    rows = points[is_inside & (points[:, 0] == POINT_GROUPS.index(group))].repeat(2, 1)
    cells = (rows[:, 1:3] * features.shape[1] + torch.rand(len(rows), 2) * 1.2 - 0.6).long()
    gathered = features[rows[:, -1].long(), cells[:, 1], cells[:, 0]]
    return functional.linear(gathered, head.weight.flatten(1), head.bias), rows


def compute_losses(network: PageNetwork, crops: list[Crop]) -> dict[str, Tensor]:
    """Return the weighted terms of the loss."""
    ink = torch.stack([crop.ink for crop in crops]).contiguous(memory_format=torch.channels_last)
    fine, coarse = (features.permute(0, 2, 3, 1) for features in network(ink))
    points = torch.cat([functional.pad(c.points, (0, 1), value=i) for i, c in enumerate(crops)])
    dense = compute_dense_loss(fine, network.fine, torch.stack([c.fine for c in crops]), 3)
    losses = dict(zip((*HEAT_MAPS, *MASKS), dense * DENSE_WEIGHTS, strict=True))
    glyph_targets = torch.stack([crop.coarse for crop in crops])
    losses["glyph"] = compute_dense_loss(coarse, network.coarse, glyph_targets, 2)[0] / 100

    def add_attributes(group: str, logits: Tensor, rows: Tensor, class_count: int) -> None:
        classes, flags = logits[:, :class_count], logits[:, class_count:]
        scale = 1 / (50 * len(crops))
        loss = functional.cross_entropy(classes, rows[:, 3].long(), reduction="sum")
        losses[f"{group}Class"] = loss * scale * (1.5 if group == "head" else 2.5)
        if flags.shape[1]:
            targets = rows[:, 4 : 4 + flags.shape[1]]
            loss = functional.binary_cross_entropy_with_logits(flags, targets, reduction="sum")
            losses[f"{group}Flags"] = loss * scale * 1.5

    start = len(HEAT_MAPS) + len(MASKS)
    for group, class_count, flag_count in FINE_ATTRIBUTES:
        logits, rows = gather_logits(fine, network.fine, points, group)
        end = start + class_count + flag_count
        add_attributes(group, logits[:, start:end], rows, class_count)
        start = end
    logits, rows = gather_logits(coarse, network.coarse, points, "glyph")
    add_attributes("glyph", logits[:, 1:], rows, len(COARSE_KINDS))
    return losses


def main() -> None:
    """Train, resuming from the checkpoint if it exists."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("pages", type=Path)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("--minutes", type=float, default=90)
    parser.add_argument("--rate-scale", type=float, default=1, help="initial learning rate factor")
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--threads", type=int, default=1)
    arguments = parser.parse_args()
    torch.set_num_threads(arguments.threads)
    torch.set_flush_denormal(True)
    torch.manual_seed(arguments.seed)
    sampler = CropSampler(arguments.pages, np.random.default_rng(arguments.seed))
    network = PageNetwork()
    if arguments.checkpoint.exists():
        network.load_state_dict(torch.load(arguments.checkpoint))
    network.to(memory_format=torch.channels_last)  # type: ignore[call-overload]
    kernels: list[Tensor] = [m.conv.weight for m in network.children() if isinstance(m, Layer)]
    kernel_optimiser = Muon(kernels)
    others = [p for p in network.parameters() if all(p is not kernel for kernel in kernels)]
    optimiser = torch.optim.AdamW(others, betas=(0.9, 0.99), weight_decay=0, fused=True)

    start_time = saved_time = time.monotonic()
    history: dict[str, list[float]] = defaultdict(list)
    step, progress = 0, 0.0
    while progress < 1:
        step += 1
        rate = arguments.rate_scale * min(step / WARM_UP_STEPS, 1 - 0.99 * progress)
        losses = compute_losses(network, [sampler.sample_crop() for _ in range(BATCH_SIZE)])
        torch.autograd.backward(torch.stack(list(losses.values())).sum())
        nn.utils.clip_grad_norm_(network.parameters(), 2)
        kernel_optimiser.step(KERNEL_RATE * rate, weight_decay=0.02)
        optimiser.param_groups[0]["lr"] = OTHER_RATE * rate
        optimiser.step()
        network.zero_grad()
        for name, loss in losses.items():
            history[name].append(loss.item())
        progress = (time.monotonic() - start_time) / (arguments.minutes * 60)
        if progress >= 1 or time.monotonic() - saved_time > CHECKPOINT_INTERVAL_SEC:
            saved_time = time.monotonic()
            temporary_path = arguments.checkpoint.with_suffix(".partial")
            torch.save(network.state_dict(), temporary_path)
            temporary_path.replace(arguments.checkpoint)
            means = " ".join(f"{name}={np.mean(values):.4f}" for name, values in history.items())
            print(f"step={step} cpu={time.process_time():.0f}s {means}", flush=True)
            history.clear()


if __name__ == "__main__":
    main()
