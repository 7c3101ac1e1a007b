"""The microphone detector's networks. src/domain/input/pitchDetector runs the same in JavaScript.

A tiny screener scores every key in every frame, and a larger verifier judges only the best keys.
"""

import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor, nn

from audio.spectrum import (
    BAND_COUNT,
    BANDS_PER_SEMITONE,
    KEY_COUNT,
    Floats,
    get_band_offsets,
)

DYNAMIC_RANGE_DB = 70
REFERENCE_DECAY_DB = 0.06
# The long window of this later frame ends with the newest sample, 104 ms after the judged frame.
LOOKAHEAD_FRAME_COUNT = 2
SEMITONE_OFFSETS = (-12, -1, 0, 1, 12, 19, 24, 28, 31)
SEMITONE_FEATURE_COUNT = 3
SCREENER_SIZE = 8
BAND_OFFSETS = get_band_offsets(
    (1 / 3, 1 / 2, 2 / 3, 2 ** (-1 / 12), 1, 2 ** (1 / 12), 3 / 2, 2, 3, 4, 5, 6, 7, 8, 9)
)
# A patch holds three adjacent bands at each (window index, frame relative to the judged frame).
PATCH_FRAMES = ((0, -6), (0, -2), (0, 0), (0, 2), (1, -3), (1, -1), (1, 0), (1, 1), (1, 2), (1, 4))
PATCH_SIZE = len(PATCH_FRAMES) * BANDS_PER_SEMITONE
# The last patch holds the mean levels of the low, middle and high third of the bands.
PATCH_COUNT = len(BAND_OFFSETS) + 1
ENCODING_SIZE = 16
VERIFIER_SIZES = (64, 48)
OUTPUT_NAMES = ("onset", "frames_since_onset", "velocity")

Indexes = NDArray[np.int64]


def follow_reference_level(levels: Floats, initial_db: float) -> Floats:
    """Returns, for each frame, the loudest level so far, decaying by REFERENCE_DECAY_DB a frame."""
    decay = np.arange(len(levels), dtype=np.float32) * REFERENCE_DECAY_DB
    peaks = np.maximum(levels[:, :, 0].max(axis=1) + decay, np.float32(initial_db))
    return np.asarray(np.maximum.accumulate(peaks) - decay, np.float32)


def compute_screener_features(levels: Floats, references: Floats, frames: Indexes) -> Floats:
    """Returns [frame, key, feature]: two rises and a level at each of SEMITONE_OFFSETS."""
    pooled = np.maximum(np.maximum(levels[:, 0::3], levels[:, 1::3]), levels[:, 2::3])
    reference = references[frames + LOOKAHEAD_FRAME_COUNT, None]
    floor = reference - DYNAMIC_RANGE_DB
    long_rise = pooled[frames + 2, :, 0] - np.maximum(pooled[frames - 2, :, 0], floor) - 2
    short_rise = pooled[frames + 1, :, 1] - np.maximum(pooled[frames - 1, :, 1], floor) - 2
    loudness = (pooled[frames + 2, :, 0] - reference + 45) / 2
    semitones = np.maximum(0, np.stack([long_rise, short_rise, loudness], axis=2)) / 10
    padding = max(SEMITONE_OFFSETS)
    padded = np.pad(semitones, ((0, 0), (padding, padding), (0, 0)))
    return np.concatenate([padded[:, padding + o :][:, :KEY_COUNT] for o in SEMITONE_OFFSETS], 2)


def gather_patches(levels: Floats, references: Floats, frames: Indexes, keys: Indexes) -> Floats:
    """Returns [candidate, patch, value]. A patch that leaves the spectrum is at the floor."""
    frame_count = len(levels)
    by_window = np.ascontiguousarray(levels.transpose(2, 0, 1))
    thirds = by_window.reshape(2, frame_count, 3, -1).mean(axis=3)
    extended = np.concatenate([by_window, thirds, np.full_like(thirds, -1000)], axis=2)
    starts = keys[:, None] * BANDS_PER_SEMITONE + np.array(BAND_OFFSETS)
    starts[(starts < 0) | (starts > BAND_COUNT - 3)] = BAND_COUNT + 3
    starts = np.pad(starts, ((0, 0), (0, 1)), constant_values=BAND_COUNT)
    width = extended.shape[2]
    offsets = [(w * frame_count + f) * width + band for w, f in PATCH_FRAMES for band in range(3)]
    patches = extended.ravel().take((starts + frames[:, None] * width)[:, :, None] + offsets)
    patches -= references[frames + LOOKAHEAD_FRAME_COUNT, None, None]
    return np.asarray(np.maximum(patches, -DYNAMIC_RANGE_DB) / 20 + 2, np.float32)


class Detector(nn.Module):
    whitening: Tensor

    def __init__(self) -> None:
        super().__init__()
        screener_input_size = len(SEMITONE_OFFSETS) * SEMITONE_FEATURE_COUNT
        self.screener = nn.Linear(screener_input_size, SCREENER_SIZE, bias=False)
        self.screener_key_bias = nn.Parameter(torch.zeros(KEY_COUNT, SCREENER_SIZE))
        self.screener_head = nn.Linear(SCREENER_SIZE, 1)
        # Decorrelates a patch's values to speed up training. The export folds it into the encoder.
        self.register_buffer("whitening", torch.eye(PATCH_SIZE))
        self.encoder = nn.Linear(PATCH_SIZE, ENCODING_SIZE)
        self.combiner = nn.Linear(PATCH_COUNT * ENCODING_SIZE, VERIFIER_SIZES[0], bias=False)
        self.combiner_key_bias = nn.Parameter(torch.zeros(KEY_COUNT, VERIFIER_SIZES[0]))
        self.hidden = nn.Linear(VERIFIER_SIZES[0], VERIFIER_SIZES[1])
        self.head = nn.Linear(VERIFIER_SIZES[1], len(OUTPUT_NAMES))

    def screen_keys(self, features: Tensor) -> Tensor:
        """Maps [frame, key, feature] to [frame, key] logits of an onset."""
        logits: Tensor = self.screener_head(
            (self.screener(features) + self.screener_key_bias).relu()
        )
        return logits[..., 0]

    def get_encoder_weight(self) -> Tensor:
        return self.encoder.weight @ self.whitening

    def verify_candidates(self, patches: Tensor, keys: Tensor) -> Tensor:
        """Maps [candidate, patch, value] to [candidate, output]."""
        encodings = nn.functional.linear(patches, self.get_encoder_weight(), self.encoder.bias)
        state = self.combiner(encodings.relu().flatten(1)) + self.combiner_key_bias[keys]
        outputs: Tensor = self.head(self.hidden(state.relu()).relu())
        return outputs
