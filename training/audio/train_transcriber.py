"""Trains the transcription network: python -m audio.train_transcriber --help."""

import numpy as np
import torch
from torch import Tensor
from torch.nn.functional import binary_cross_entropy_with_logits

from audio.dataset import StoredClip, draw_clip, load_clips
from audio.generate import CLIP_FRAME_COUNT
from audio.spectrum import FRAME_RATE, KEY_COUNT, LOWEST_PITCH, Floats
from audio.trainer import parse_arguments, train_model
from audio.transcriber import (
    CONTEXT_FRAME_COUNT,
    OUTPUT_NAMES,
    Transcriber,
    compute_features,
    get_reference_level,
)

CROP_FRAME_COUNT = 112


def build_targets(clip: StoredClip) -> Floats:
    """Returns [frame, key, output] in the order of OUTPUT_NAMES."""
    targets = np.zeros((CLIP_FRAME_COUNT, KEY_COUNT, len(OUTPUT_NAMES)), np.float32)
    # The flat top makes a peak's height the probability of the note, whatever its phase in a frame.
    targets[:, :, 0] = np.clip((2 - np.abs(clip.get_onset_offsets())) / 1.3, 0, 1)
    for pitch, onset_sec, release_sec, velocity in clip.notes:
        key, start = int(pitch) - LOWEST_PITCH, round(onset_sec * FRAME_RATE)
        targets[start : round(release_sec * FRAME_RATE) + 1, key, 1] = 1
        targets[max(0, start - 2) : start + 3, key, 2] = min(1, velocity / 127)
    targets[:, :, 3] = clip.interference[:, None]
    return targets


def draw_crop(rng: np.random.Generator, clip: StoredClip) -> tuple[Floats, Floats]:
    levels = clip.get_levels(rng)
    # A clip stands for one passage of a recording, whose loudest passage has a velocity near 90.
    mean_velocity = clip.notes[:, 3].mean() if len(clip.notes) else 70
    reference_db = get_reference_level(levels) + 28 * np.log10(85 / mean_velocity) * rng.random()
    margin = CONTEXT_FRAME_COUNT
    start = rng.integers(margin, CLIP_FRAME_COUNT - CROP_FRAME_COUNT - margin)
    end = start + CROP_FRAME_COUNT
    crop = levels[start - margin : end + margin]
    return compute_features(crop, reference_db + rng.normal(1, 3)), build_targets(clip)[start:end]


def compute_loss(logits: Tensor, targets: Tensor) -> Tensor:
    """Returns the weighted cross-entropy of a frame. Velocity counts only at onsets."""
    onsets = targets[..., 0]
    errors = binary_cross_entropy_with_logits(logits, targets, reduction="none")
    onset, sounding, velocity, interference = errors.unbind(2)
    total = onset * (1 + onsets) + 0.15 * sounding + 0.5 * velocity * onsets + 0.012 * interference
    return total.sum(1).mean()


def main() -> None:
    arguments = parse_arguments(__doc__, default_step_count=20000)
    # A band's notes count, so that an unusual timbre lowers the confidence and loses no notes.
    clips = load_clips(arguments.shard_directory, with_band_notes=True)
    torch.manual_seed(0)
    model = Transcriber()
    assert model.head.bias is not None
    model.head.bias.data.copy_(torch.tensor([-5.0, -2.5, 0, -2]).repeat(2))

    def compute_microbatch_loss(rng: np.random.Generator) -> Tensor:
        features, targets = (torch.from_numpy(a) for a in draw_crop(rng, draw_clip(rng, clips)))
        return compute_loss(model(features), targets)

    train_model(model, compute_microbatch_loss, arguments, learning_rate=0.008)


if __name__ == "__main__":
    main()
