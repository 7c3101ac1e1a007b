"""Random training crops of the generated pages, with their targets."""

from dataclasses import dataclass
from pathlib import Path

import cairo
import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor

from sheet.degrade import degrade_crop
from sheet.labels import POINT_GROUPS
from sheet.render import STORED_PIXELS_PER_SPACE
from sheet.vocabulary import HEAT_MAPS, MASKS, PIXELS_PER_SPACE

CROP_SIZE = 144
OVERSAMPLED_SIZE = 224
FINE_SIZE, COARSE_SIZE = CROP_SIZE // 2, CROP_SIZE // 4
FINE_SIGMA, COARSE_SIGMA = 0.9, 0.9
MASK_WIDTHS = {"stem": 0.3, "barLine": 0.3, "beam": 0.5, "octaveLine": 0.5, "voltaLine": 0.5}
MASK_WIDTHS["arc"] = 0.35
# Crops are centred near a labelled point, drawn by these shares and then in favour of rare classes.
GROUP_SHARES = np.array([0.42, 0.18, 0.14, 0.05, 0.17, 0.04])


@dataclass
class Crop:
    """`points` has the rows of PageLabels, with x and y from 0 to 1 across the crop."""

    ink: Tensor
    fine: Tensor
    coarse: Tensor
    points: Tensor


class CropSampler:
    """Memory-maps the pages of a directory."""

    def __init__(self, directory: Path, rng: np.random.Generator) -> None:
        self.rng = rng
        self.pages = [
            (np.load(path.with_suffix(".npy"), mmap_mode="c"), dict(np.load(path)))
            for path in sorted(directory.glob("*.npz"))
        ]

    def sample_crop(self) -> Crop:
        """Return a crop under a random affine map, which stands for the dewarping's error."""
        rng = self.rng
        page, labels = self.pages[rng.integers(len(self.pages))]
        points = labels["points"].copy()
        groups = points[:, 0].astype(int)
        classes = groups * 64 + points[:, 3].astype(int)
        weights = np.bincount(classes)[classes] ** -0.6
        weights *= GROUP_SHARES[groups] / np.bincount(groups, weights)[groups]
        centre = points[rng.choice(len(points), p=weights / weights.sum()), 1:3]
        centre = centre + rng.uniform(-4.5, 4.5, 2)
        linear = np.diag([rng.uniform(0.84, 1.16), rng.uniform(0.95, 1.05)])
        linear += rng.normal(0, 1, (2, 2)) * [[0, 0.006], [0.02, 0]]
        linear *= PIXELS_PER_SPACE / CROP_SIZE
        offset = 0.5 - centre @ linear
        matrix = cairo.Matrix(*linear.flat, *offset)

        points[:, 1:3] = points[:, 1:3] @ linear + offset
        points = points[(np.abs(points[:, 1:3] - 0.5) < 0.52).all(axis=1)]
        heat_maps = [
            draw_heat_map(points[points[:, 0] == group], FINE_SIZE, FINE_SIGMA)
            for group in range(len(HEAT_MAPS))
        ]
        segments = labels["segments"]
        is_near = (np.minimum(segments[:, 1:3], segments[:, 3:5]) < centre + 10).all(axis=1)
        is_near &= (np.maximum(segments[:, 1:3], segments[:, 3:5]) > centre - 10).all(axis=1)
        masks = [draw_mask(segments[is_near], name, matrix) for name in MASKS]
        glyphs = points[points[:, 0] == POINT_GROUPS.index("glyph")]
        return Crop(
            degrade_crop(warp_page(page, matrix), CROP_SIZE, rng)[None],
            torch.stack(heat_maps + masks, dim=-1),
            draw_heat_map(glyphs, COARSE_SIZE, COARSE_SIGMA)[..., None],
            torch.from_numpy(points).float(),
        )


def create_context(size: int, matrix: cairo.Matrix) -> "cairo.Context[cairo.ImageSurface]":
    """Return a context in page coordinates on a blank crop of `size` pixels."""
    context = cairo.Context(cairo.ImageSurface(cairo.FORMAT_A8, size, size))
    context.scale(size, size)
    context.transform(matrix)
    return context


def read_coverage(surface: cairo.ImageSurface) -> Tensor:
    """Return the pixels of a square surface, from 0 to 1."""
    pixels = np.asarray(surface.get_data()).reshape(surface.get_height(), -1)
    return torch.from_numpy(pixels.astype(np.float32) / 255)


def warp_page(page: NDArray[np.uint8], matrix: cairo.Matrix) -> Tensor:
    """Resample the crop's ink from the stored page."""
    context = create_context(OVERSAMPLED_SIZE, matrix)
    context.scale(1 / STORED_PIXELS_PER_SPACE, 1 / STORED_PIXELS_PER_SPACE)
    height, width = page.shape
    source = cairo.ImageSurface.create_for_data(page.data, cairo.FORMAT_A8, width, height)
    context.set_source_surface(source)
    context.get_source().set_filter(cairo.FILTER_BILINEAR)
    context.paint()
    return read_coverage(context.get_target())


def draw_mask(segments: NDArray[np.float64], name: str, matrix: cairo.Matrix) -> Tensor:
    """Rasterise the segments of the mask called `name`."""
    context = create_context(FINE_SIZE, matrix)
    for _, x0, y0, x1, y1 in segments[segments[:, 0] == MASKS.index(name)].tolist():
        context.move_to(x0, y0)
        context.line_to(x1, y1)
    context.set_line_width(MASK_WIDTHS[name])
    context.stroke()
    return read_coverage(context.get_target())


def draw_heat_map(points: NDArray[np.float64], size: int, sigma: float) -> Tensor:
    """Return the maximum of a Gaussian at each point's exact position."""
    offsets = np.arange(size) + 0.5 - points[:, 1:3, None] * size
    profiles = np.exp(np.maximum(-(offsets**2) / (2 * sigma**2), -20)).astype(np.float32)
    return torch.from_numpy((profiles[:, 1, :, None] * profiles[:, 0, None]).max(0, initial=0))
