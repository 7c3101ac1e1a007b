"""The training loop of both networks: Muon and AdamW on a wall-clock schedule, with checkpoints."""

import argparse
import time
from collections.abc import Callable, Iterable
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn

WARMUP_STEP_COUNT = 100
DECAY_SHARE = 0.5
CHECKPOINT_INTERVAL_SEC = 60
MICROBATCH_COUNT = 4
AVERAGE_DECAY = 0.995


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Moves the singular values of `matrix` close to 1 by Newton-Schulz iteration."""
    result: Tensor = matrix / (matrix.norm() + 1e-9)
    for _ in range(5):
        gram = result @ result.T
        result = 3.4445 * result + (2.0315 * gram @ gram - 4.775 * gram) @ result
    return result


class Muon:
    """Orthogonalised momentum. torch.optim.Muon takes no convolution and computes in bfloat16."""

    def __init__(self, parameters: Iterable[Tensor]) -> None:
        self.momenta = {parameter: torch.zeros_like(parameter) for parameter in parameters}

    @torch.no_grad()
    def step(self, learning_rate: float, weight_decay: float) -> None:
        for parameter, momentum in self.momenta.items():
            assert parameter.grad is not None
            momentum.lerp_(parameter.grad, 0.05)
            update = orthogonalize_matrix(parameter.grad.lerp(momentum, 0.95).flatten(1))
            parameter.mul_(1 - learning_rate * weight_decay)
            parameter.sub_(update.view(parameter.shape), alpha=learning_rate)


def parse_arguments(description: str | None, default_minutes: float) -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("shard_directory", type=Path)
    parser.add_argument("checkpoint_path", type=Path, help="training resumes from it if it exists")
    parser.add_argument("--minutes", type=float, default=default_minutes, help="across resumes")
    parser.add_argument("--threads", type=int, default=1, choices=range(1, MICROBATCH_COUNT + 1))
    return parser.parse_args()


def load_trained_weights(model: nn.Module, checkpoint_path: Path) -> None:
    model.load_state_dict(torch.load(checkpoint_path)["average"])


def train_model(
    model: nn.Module,
    compute_loss: Callable[[np.random.Generator], Tensor],
    arguments: argparse.Namespace,
    learning_rate: float,
) -> None:
    """Trains `model`. `compute_loss` draws one microbatch from the generator that it is given."""
    torch.set_num_threads(1)
    named = dict(model.named_parameters())
    matrices = {name for name in named if name.endswith("weight") and "head" not in name}
    muon = Muon(named[name] for name in named if name in matrices)
    adam = torch.optim.AdamW([named[name] for name in named if name not in matrices], foreach=True)
    step, elapsed_sec = 0, 0.0
    if arguments.checkpoint_path.exists():
        checkpoint = torch.load(arguments.checkpoint_path)
        model.load_state_dict(checkpoint["model"])
        adam.load_state_dict(checkpoint["adam"])
        step, elapsed_sec = checkpoint["step"], checkpoint["elapsed_sec"]
    average = {name: tensor.clone() for name, tensor in model.state_dict().items()}
    losses: list[float] = []

    def compute_gradients(seed: tuple[int, int]) -> tuple[Tensor, ...]:
        torch.set_flush_denormal(True)
        loss = compute_loss(np.random.default_rng(seed))
        losses.append(loss.item())
        return torch.autograd.grad(loss, list(named.values()))

    def save_checkpoint() -> None:
        state = {"model": model.state_dict(), "average": average, "adam": adam.state_dict()}
        temporary_path = arguments.checkpoint_path.with_suffix(".tmp")
        torch.save({**state, "step": step, "elapsed_sec": elapsed_sec}, temporary_path)
        temporary_path.replace(arguments.checkpoint_path)
        print(f"{elapsed_sec / 60:.1f} min, step {step}, loss {np.mean(losses):.4f}", flush=True)
        losses.clear()

    start_sec, saved_sec = time.monotonic() - elapsed_sec, elapsed_sec
    # One thread for each microbatch synchronises once a step, which suits a busy machine.
    with ThreadPoolExecutor(arguments.threads) as executor:
        while (remaining_share := 1 - elapsed_sec / (60 * arguments.minutes)) > 0:
            step += 1
            seeds = [(step, index) for index in range(MICROBATCH_COUNT)]
            gradients = zip(*executor.map(compute_gradients, seeds), strict=True)
            for parameter, parts in zip(named.values(), gradients, strict=True):
                parameter.grad = torch.stack(parts).mean(0)
            rate = learning_rate * min(1, step / WARMUP_STEP_COUNT, remaining_share / DECAY_SHARE)
            muon.step(rate, weight_decay=0.02)
            adam.param_groups[0]["lr"] = rate * 0.4
            adam.step()
            for name, tensor in model.state_dict().items():
                average[name].lerp_(tensor, 1 - AVERAGE_DECAY)
            elapsed_sec = time.monotonic() - start_sec
            if elapsed_sec - saved_sec > CHECKPOINT_INTERVAL_SEC:
                save_checkpoint()
                saved_sec = elapsed_sec
    if losses:
        save_checkpoint()
