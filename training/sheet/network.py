"""The page network: a three-level U-Net with outputs at strides 2 and 4."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from sheet.vocabulary import COARSE_CHANNEL_COUNT, FINE_CHANNEL_COUNT, HEAT_MAPS, MASKS

HEAT_PRIOR_LOGIT = -4.0


class Layer(nn.Module):
    """Convolution and batch normalisation, which the export folds together."""

    def __init__(
        self, inputs: int, outputs: int, size: int, stride: int = 1, dilation: int = 1
    ) -> None:
        super().__init__()
        padding = dilation * (size - stride) // 2
        self.conv = nn.Conv2d(inputs, outputs, size, stride, padding, dilation, bias=False)
        self.norm = nn.BatchNorm2d(outputs, momentum=0.03)

    def forward(self, features: Tensor) -> Tensor:
        """Return the normalised response, before any activation."""
        result: Tensor = self.norm(self.conv(features))
        return result

    def fold_normalisation(self) -> tuple[Tensor, Tensor]:
        """Return the weight and bias of the equivalent plain convolution."""
        assert self.norm.running_var is not None
        assert self.norm.running_mean is not None
        scale = self.norm.weight / torch.sqrt(self.norm.running_var + self.norm.eps)
        weight = self.conv.weight * scale[:, None, None, None]
        return weight, self.norm.bias - self.norm.running_mean * scale


class PageNetwork(nn.Module):
    """server/internal/sheet/detect/network.go mirrors `forward`."""

    def __init__(self) -> None:
        super().__init__()
        self.down1 = Layer(1, 32, 6, stride=2)
        self.encode1 = Layer(32, 32, 3)
        self.down2 = Layer(32, 64, 2, stride=2)
        self.encode2 = Layer(64, 64, 3)
        self.down3 = Layer(64, 80, 2, stride=2)
        self.encode3a = Layer(80, 80, 3)
        self.encode3b = Layer(80, 80, 3, dilation=2)
        self.encode3c = Layer(80, 80, 3)
        self.up2 = Layer(80, 64, 1)
        self.decode2 = Layer(64, 64, 3)
        self.up1 = Layer(64, 32, 1)
        self.decode1 = Layer(32, 48, 3)
        self.fine = nn.Conv2d(48, FINE_CHANNEL_COUNT, 1)
        self.coarse = nn.Conv2d(64, COARSE_CHANNEL_COUNT, 1)
        assert self.fine.bias is not None
        assert self.coarse.bias is not None
        nn.init.constant_(self.fine.bias[: len(HEAT_MAPS) + len(MASKS)], HEAT_PRIOR_LOGIT)
        nn.init.constant_(self.coarse.bias[:1], HEAT_PRIOR_LOGIT)

    def forward(self, ink: Tensor) -> tuple[Tensor, Tensor]:
        """Return the features that `fine` and `coarse` read; `ink` is 0 on paper and 1 on ink."""
        level1 = self.down1(ink).relu_()
        level1 = (level1 + self.encode1(level1)).relu_()
        level2 = self.down2(level1).relu_()
        level2 = (level2 + self.encode2(level2)).relu_()
        level3 = self.down3(level2).relu_()
        for layer in (self.encode3a, self.encode3b, self.encode3c):
            level3 = (level3 + layer(level3)).relu_()
        level2 = (level2 + functional.interpolate(self.up2(level3), scale_factor=2)).relu_()
        level2 = (level2 + self.decode2(level2)).relu_()
        level1 = (level1 + functional.interpolate(self.up1(level2), scale_factor=2)).relu_()
        return self.decode1(level1).relu_(), level2
