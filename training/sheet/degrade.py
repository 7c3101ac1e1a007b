"""Simulates printing, scanning and photography on a crop of ink coverage."""

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional


def blur_image(image: Tensor, sigma_x: float, sigma_y: float) -> Tensor:
    """Apply a Gaussian blur to a square image, as two matrix products."""
    offsets = torch.arange(len(image), dtype=torch.float32)
    squared = (offsets[:, None] - offsets) ** 2
    horizontal, vertical = (
        torch.softmax((-squared / (2 * sigma**2)).clamp_(min=-30), dim=1)
        for sigma in (sigma_x, sigma_y)
    )
    return vertical @ image @ horizontal.T


def create_noise(size: int, cell_count: int) -> Tensor:
    """Return smooth noise of about unit variance, with `cell_count` cells along each side."""
    cells = torch.randn(1, 1, cell_count, cell_count)
    return functional.interpolate(cells, size=(size, size), mode="bilinear")[0, 0] * 1.4


def resize_image(image: Tensor, size: int) -> Tensor:
    """Resample a square image with antialiasing."""
    return functional.interpolate(image[None, None], size, mode="bilinear", antialias=True)[0, 0]


def degrade_print(ink: Tensor, rng: np.random.Generator) -> Tensor:
    """Spread or erode the ink and roughen its edges, as old plates and bilevel scans do."""
    size = len(ink)
    ink = blur_image(ink, rng.uniform(0.4, 1.3), rng.uniform(0.4, 1.3))
    level = rng.uniform(0.25, 0.55) + create_noise(size, 8) * rng.uniform(0, 0.06)
    if rng.random() < 0.35:  # Worn plates break thin lines.
        level = level + (create_noise(size, 24) - 0.8).clamp_(0, 1) * rng.uniform(0.1, 0.35)
    level = level.clamp(0.2, 0.8)
    roughness = create_noise(size, int(size / rng.uniform(1.5, 4))) * rng.uniform(0.02, 0.1)
    ink = torch.sigmoid((ink + roughness - level) * rng.uniform(10, 30))
    if rng.random() < 0.3:
        ink = torch.maximum(ink, ((create_noise(size, size // 3) - 3.3) * 3).clamp_(0, 1))
    return ink


def degrade_photo(ink: Tensor, rng: np.random.Generator) -> Tensor:
    """Add defocus, sharpening, glare, show-through and sensor noise."""
    size = len(ink)
    sigma = rng.uniform(0.3, 1.0)
    ink = blur_image(ink, sigma * rng.uniform(0.8, 1.25), sigma * rng.uniform(0.8, 1.25))
    if rng.random() < 0.5:
        ink = ink + (ink - blur_image(ink, 1.5, 1.5)) * rng.uniform(0, 1.2)
    if rng.random() < 0.3:
        ink = torch.maximum(
            ink, blur_image(ink.flip(1).roll(37, 0), 1.5, 1.5) * rng.uniform(0, 0.2)
        )
    ink = ink.clamp(1e-4, 1) ** rng.uniform(0.7, 1.5)
    contrast = rng.uniform(0.6, 1.15) + create_noise(size, 3) * rng.uniform(0, 0.15)
    ink = ink * contrast.clamp_(0.35, 1.2) + create_noise(size, 5) * rng.uniform(0, 0.04)
    return ink + create_noise(size, int(size / rng.uniform(1, 2.5))) * rng.uniform(0, 0.05)


def degrade_crop(ink: Tensor, size: int, rng: np.random.Generator) -> Tensor:
    """Return `ink`, which is oversampled, degraded at random and resampled to `size` pixels."""
    is_scan, is_photo = rng.random() < 0.45, rng.random() < 0.45
    if is_scan:
        ink = degrade_print(ink, rng)
    if not is_photo and rng.random() < 0.25:
        ink = resize_image(ink, int(size * rng.uniform(0.6, 1)))
    ink = resize_image(ink, size)
    if is_photo:
        ink = degrade_photo(ink, rng)
    return ink.clamp_(0, 1)
