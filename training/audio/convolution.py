"""Convolutions of [step, key, channel] tensors, which train faster than Conv2d on a CPU."""

from typing import Any

import torch
from torch import Tensor, nn


def apply_pointwise(layer: nn.Conv2d, cells: Tensor) -> Tensor:
    return nn.functional.linear(cells, layer.weight.flatten(1), layer.bias)


def convolve_cells(layer: nn.Conv2d, cells: Tensor, weight: Tensor, bias: Tensor | None) -> Tensor:
    image = cells[None].permute(0, 3, 1, 2)
    output = nn.functional.conv2d(image, weight, bias, 1, layer.padding, layer.dilation)
    return output.permute(0, 2, 3, 1)[0].detach()


class ThreeTapConvolution(torch.autograd.Function):
    """Computes the weight gradient as three matrix products, in half the time that oneDNN takes."""

    @staticmethod
    def forward(
        context: Any, layer: nn.Conv2d, cells: Tensor, weight: Tensor, bias: Tensor
    ) -> Tensor:
        context.layer = layer
        context.save_for_backward(cells, weight)
        return convolve_cells(layer, cells, weight, bias)

    @staticmethod
    def backward(context: Any, *gradients: Tensor) -> tuple[None, Tensor, Tensor, Tensor]:
        layer, (cells, weight), (gradient,) = context.layer, context.saved_tensors, gradients
        rows, columns = layer.padding
        padded = nn.functional.pad(cells, (0, 0, columns, columns, rows, rows))
        taps = [padded[i * rows :, i * columns :][: len(cells), : cells.shape[1]] for i in range(3)]
        flat_gradient = gradient.flatten(0, 1)
        weight_gradient = torch.stack([flat_gradient.T @ tap.flatten(0, 1) for tap in taps], 2)
        cell_gradient = convolve_cells(layer, gradient, weight.flip(2, 3).transpose(0, 1), None)
        return None, cell_gradient, weight_gradient.view(weight.shape), flat_gradient.sum(0)


def apply_three_taps(layer: nn.Conv2d, cells: Tensor) -> Tensor:
    arguments = (layer, cells, layer.weight, layer.bias)
    output: Tensor = ThreeTapConvolution.apply(*arguments)  # type: ignore[no-untyped-call]
    return output
