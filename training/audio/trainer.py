"""The training loop of both networks: Muon and AdamW, with checkpoints."""

import argparse
from collections.abc import Callable, Iterable
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn

WARMUP_STEP_COUNT = 100
DECAY_SHARE = 0.5
CHECKPOINT_STEP_COUNT = 200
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


def parse_arguments(description: str | None, default_step_count: int) -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("shard_directory", type=Path)
    parser.add_argument("checkpoint_path", type=Path, help="training resumes from it if it exists")
    parser.add_argument("--step-count", type=int, default=default_step_count)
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
    average = {name: tensor.clone() for name, tensor in model.state_dict().items()}
    finished_step_count = 0
    if arguments.checkpoint_path.exists():
        checkpoint = torch.load(arguments.checkpoint_path)
        model.load_state_dict(checkpoint["model"])
        adam.load_state_dict(checkpoint["adam"])
        muon.momenta = dict(zip(muon.momenta, checkpoint["muon"], strict=True))
        average, finished_step_count = checkpoint["average"], checkpoint["step"]
    losses: list[float] = []

    def compute_gradients(seed: tuple[int, int]) -> tuple[Tensor, ...]:
        torch.set_flush_denormal(True)
        loss = compute_loss(np.random.default_rng(seed))
        losses.append(loss.item())
        return torch.autograd.grad(loss, list(named.values()))

    def save_checkpoint(step: int) -> None:
        state = {"model": model.state_dict(), "average": average, "adam": adam.state_dict()}
        temporary_path = arguments.checkpoint_path.with_suffix(".tmp")
        torch.save({**state, "muon": list(muon.momenta.values()), "step": step}, temporary_path)
        temporary_path.replace(arguments.checkpoint_path)
        print(f"step {step}, loss {np.mean(losses):.4f}", flush=True)
        losses.clear()

    # One thread for each microbatch synchronises once a step, which suits a busy machine.
    with ThreadPoolExecutor(arguments.threads) as executor:
        for step in range(finished_step_count + 1, arguments.step_count + 1):
            seeds = [(step, index) for index in range(MICROBATCH_COUNT)]
            gradients = zip(*executor.map(compute_gradients, seeds), strict=True)
            for parameter, parts in zip(named.values(), gradients, strict=True):
                parameter.grad = torch.stack(parts).mean(0)
            remaining_share = 1 - step / arguments.step_count
            rate = learning_rate * min(1, step / WARMUP_STEP_COUNT, remaining_share / DECAY_SHARE)
            muon.step(rate, weight_decay=0.02)
            adam.param_groups[0]["lr"] = rate * 0.4
            adam.step()
            for name, tensor in model.state_dict().items():
                average[name].lerp_(tensor, 1 - AVERAGE_DECAY)
            if step % CHECKPOINT_STEP_COUNT == 0 or step == arguments.step_count:
                save_checkpoint(step)
