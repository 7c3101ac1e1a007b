"""Muon for convolution kernels. torch.optim.Muon takes only matrices and needs bfloat16."""

import torch
from torch import Tensor

NEWTON_SCHULZ = (3.4445, -4.7750, 2.0315)
MOMENTUM = 0.93


class KernelOptimiser:
    """Nesterov momentum whose update is orthogonalised across output channels."""

    def __init__(self, kernels: list[Tensor], weight_decay: float) -> None:
        self.kernels = kernels
        self.weight_decay = weight_decay
        self.velocities = [torch.zeros_like(kernel) for kernel in kernels]

    @torch.no_grad()
    def apply_gradients(self, learning_rate: float) -> None:
        """Update each kernel and clear its gradient."""
        linear, cubic, quintic = NEWTON_SCHULZ
        for kernel, velocity in zip(self.kernels, self.velocities, strict=True):
            assert kernel.grad is not None
            velocity.lerp_(kernel.grad, 1 - MOMENTUM)
            update = kernel.grad.lerp(velocity, MOMENTUM).flatten(1)
            update = update / (update.norm() + 1e-7)
            for _ in range(4):
                gram = update @ update.T
                update = linear * update + (cubic * gram + quintic * gram @ gram) @ update
            kernel.mul_(1 - learning_rate * self.weight_decay)
            kernel.sub_(update.view(kernel.shape), alpha=learning_rate)
            kernel.grad = None
