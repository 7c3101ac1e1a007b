"""The transcription network and its input. server/internal/transcribe runs the same in Go."""

import numpy as np
import torch
from torch import Tensor, nn

from audio.convolution import apply_pointwise, apply_three_taps
from audio.spectrum import BANDS_PER_SEMITONE, KEY_COUNT, Floats, get_band_offsets

FRAMES_PER_STEP = 2
CHANNEL_COUNT = 64
OUTPUT_NAMES = ("onset", "sounding", "velocity", "interference")
# Dilations of each block, in steps and in semitones.
BLOCK_DILATIONS = ((1, 12), (2, 1), (1, 19), (4, 12), (2, 7), (1, 24))
BAND_OFFSETS = get_band_offsets(
    (1 / 3, 1 / 2, 2 / 3, 2 ** (-1 / 12), 1, 2 ** (1 / 12), 3 / 2, 2, 3, 4, 5, 6, 7, 8, 9, 10)
)
# Each rise in level is (window index, earlier frame, later frame), relative to the step's frame.
RISES = ((0, -1, 1), (0, -3, 3), (1, -1, 0), (1, 0, 1))
CONTEXT_FRAME_COUNT = 3
FEATURE_COUNT = len(BAND_OFFSETS) * BANDS_PER_SEMITONE * (2 + len(RISES))
DYNAMIC_RANGE_DB = 80


def get_reference_level(levels: Floats) -> float:
    """Returns the level of a recording's loud frames: the 95th percentile of each frame's peak."""
    return float(np.percentile(levels[:, :, 0].max(axis=1), 95))


def compute_features(levels: Floats, reference_db: float) -> Floats:
    """Returns [step, key, feature]. `levels` has CONTEXT_FRAME_COUNT extra frames on each side."""
    scaled = np.maximum(levels - np.float32(reference_db), -DYNAMIC_RANGE_DB) / 20 + 2
    frames = np.arange(CONTEXT_FRAME_COUNT, len(levels) - CONTEXT_FRAME_COUNT, FRAMES_PER_STEP)
    rises = [
        3 * np.maximum(0, scaled[frames + later, :, window] - scaled[frames + earlier, :, window])
        for window, earlier, later in RISES
    ]
    channels = np.stack([scaled[frames, :, 0], scaled[frames, :, 1], *rises], axis=2)
    padding = max(BAND_OFFSETS)
    padded = np.pad(channels, ((0, 0), (padding, padding), (0, 0)))
    width = KEY_COUNT * BANDS_PER_SEMITONE
    harmonics = [padded[:, padding + offset :][:, :width] for offset in BAND_OFFSETS]
    return np.concatenate([part.reshape(len(frames), KEY_COUNT, -1) for part in harmonics], axis=2)


class Block(nn.Module):
    """A residual block that mixes along time, then along keys, and sees the mean of all keys."""

    def __init__(self, step_dilation: int, key_dilation: int) -> None:
        super().__init__()
        size = CHANNEL_COUNT
        self.time = nn.Conv2d(size, size, (3, 1), 1, (step_dilation, 0), (step_dilation, 1))
        self.context = nn.Conv2d(size, size, 1)
        self.keys = nn.Conv2d(size, size, (1, 3), 1, (0, key_dilation), (1, key_dilation))

    def forward(self, state: Tensor) -> Tensor:
        context = apply_pointwise(self.context, state.sum(1, keepdim=True) / KEY_COUNT)
        hidden = apply_three_taps(self.time, state).add_(context).relu_()
        return apply_three_taps(self.keys, hidden).add_(state)


class Transcriber(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.stem = nn.Conv2d(FEATURE_COUNT, CHANNEL_COUNT, 1)
        self.key_bias = nn.Parameter(torch.zeros(KEY_COUNT, CHANNEL_COUNT))
        self.blocks = nn.Sequential(*(Block(*dilations) for dilations in BLOCK_DILATIONS))
        self.head = nn.Conv2d(CHANNEL_COUNT, FRAMES_PER_STEP * len(OUTPUT_NAMES), 1)

    def forward(self, features: Tensor) -> Tensor:
        """Maps [step, key, feature] to logits of shape [frame, key, output]."""
        state = (apply_pointwise(self.stem, features) + self.key_bias).relu_()
        logits = apply_pointwise(self.head, self.blocks(state).relu())
        return torch.stack(logits.chunk(FRAMES_PER_STEP, dim=2), dim=1).flatten(0, 1)
