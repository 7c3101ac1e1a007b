"""Export a page network checkpoint to the server: python -m sheet.export CHECKPOINT."""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn

from sheet.network import Layer, PageNetwork
from weights import write_tensors

OUTPUT_PATH = Path(__file__).parents[2] / "server/internal/sheet/detect/page.safetensors"


def main() -> None:
    """Fold the batch normalisation into the kernels and write them."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    network = PageNetwork()
    network.load_state_dict(torch.load(parser.parse_args().checkpoint))
    tensors: dict[str, Tensor] = {}
    for name, module in network.named_children():
        if isinstance(module, Layer):
            tensors[f"{name}.weight"], tensors[f"{name}.bias"] = module.fold_normalisation()
        elif isinstance(module, nn.Conv2d):
            tensors |= module.state_dict(prefix=f"{name}.")
    write_tensors(OUTPUT_PATH, {name: tensor.half() for name, tensor in tensors.items()})


if __name__ == "__main__":
    main()
