"""Trains the microphone detector: python -m audio.train_detector --help."""

import numpy as np
import torch
from torch import Tensor
from torch.nn.functional import binary_cross_entropy_with_logits, smooth_l1_loss

from audio.dataset import StoredClip, draw_clip, load_clips
from audio.detector import (
    Detector,
    compute_screener_features,
    follow_reference_level,
    gather_patches,
)
from audio.generate import CLIP_FRAME_COUNT
from audio.spectrum import FRAME_RATE, KEY_COUNT, LOWEST_PITCH, Floats
from audio.trainer import parse_arguments, train_model

CROP_FRAME_COUNT = 300
MARGIN_FRAME_COUNT = 6
CANDIDATES_PER_FRAME = 3
# Frames this near an onset are positive. Those up to IGNORED_FRAME_COUNT away have no label.
POSITIVE_FRAME_COUNT = 1.4
IGNORED_FRAME_COUNT = 2.4


def build_velocities(clip: StoredClip) -> Floats:
    velocities = np.zeros((CLIP_FRAME_COUNT, KEY_COUNT), np.float32)
    for pitch, onset_sec, _, velocity in clip.notes:
        start = max(0, round(onset_sec * FRAME_RATE) - 2)
        velocities[start : start + 5, int(pitch) - LOWEST_PITCH] = velocity / 127
    return velocities


def compute_crop_loss(model: Detector, rng: np.random.Generator, clip: StoredClip) -> Tensor:
    levels = clip.get_levels(rng)
    references = follow_reference_level(levels, float(levels.max()) + rng.uniform(-40, 15))
    start = rng.integers(CLIP_FRAME_COUNT - CROP_FRAME_COUNT)
    crop = slice(start, start + CROP_FRAME_COUNT)
    levels, references = levels[crop], references[crop]
    frames = np.arange(MARGIN_FRAME_COUNT, CROP_FRAME_COUNT - MARGIN_FRAME_COUNT)
    offsets = torch.from_numpy(clip.get_onset_offsets()[frames + start].ravel())
    is_onset = (offsets.abs() <= POSITIVE_FRAME_COUNT).float()
    has_label = is_onset + (offsets.abs() > IGNORED_FRAME_COUNT)

    features = compute_screener_features(levels, references, frames)
    scores = model.screen_keys(torch.from_numpy(features)).ravel()
    # The screener must pass every note at least once, so the frames nearest the onset weigh most.
    weights = has_label + 12 * (offsets.abs() <= 0.7)
    loss = 0.3 * binary_cross_entropy_with_logits(scores, is_onset, weights, reduction="sum")

    noisy_scores = scores.detach() + torch.from_numpy(rng.standard_normal(len(scores), np.float32))
    cells = noisy_scores.topk(len(frames) * CANDIDATES_PER_FRAME).indices
    cell_frames, keys = frames[cells.numpy() // KEY_COUNT], cells % KEY_COUNT
    patches = torch.from_numpy(gather_patches(levels, references, cell_frames, keys.numpy()))
    logits, frames_since_onset, velocities = model.verify_candidates(patches, keys).unbind(1)
    labels = is_onset[cells]
    loss += binary_cross_entropy_with_logits(logits, labels, has_label[cells], reduction="sum")
    expected_velocities = torch.from_numpy(
        build_velocities(clip)[cell_frames + start, keys.numpy()]
    )
    errors = 0.15 * smooth_l1_loss(frames_since_onset, offsets[cells], reduction="none")
    errors = errors + (velocities - expected_velocities) ** 2
    return (loss + errors[offsets[cells].abs() <= IGNORED_FRAME_COUNT].sum()) / len(frames)


def estimate_whitening(clips: list[StoredClip]) -> Tensor:
    rng = np.random.default_rng(0)
    patches = []
    for clip in clips[:60]:
        levels = clip.get_levels(rng)
        frames = rng.integers(MARGIN_FRAME_COUNT, CLIP_FRAME_COUNT - MARGIN_FRAME_COUNT, 100)
        references = follow_reference_level(levels, float(levels.max()))
        patches.append(gather_patches(levels, references, frames, rng.integers(20, 70, 100)))
    values = torch.from_numpy(np.concatenate(patches)).flatten(0, 1)
    variances, directions = torch.linalg.eigh(values.T @ values / len(values))
    whitening: Tensor = directions * (variances + 0.02).rsqrt() @ directions.T
    return whitening


def main() -> None:
    arguments = parse_arguments(__doc__, default_step_count=8300)
    clips = load_clips(arguments.shard_directory, with_band_notes=False)
    torch.manual_seed(0)
    model = Detector()
    model.whitening.copy_(estimate_whitening(clips))
    # Clips without piano count three times: a false note in a quiet room is the worst error.
    clips += 2 * [clip for clip in clips if len(clip.notes) == 0]

    def compute_microbatch_loss(rng: np.random.Generator) -> Tensor:
        return compute_crop_loss(model, rng, draw_clip(rng, clips))

    train_model(model, compute_microbatch_loss, arguments, learning_rate=0.01)


if __name__ == "__main__":
    main()
