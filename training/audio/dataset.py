"""Loads generated shards, and derives the labels and the level variations of a clip."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from audio.generate import CLIP_FRAME_COUNT, LEVEL_STEP_DB
from audio.spectrum import (
    BAND_COUNT,
    BANDS_PER_SEMITONE,
    FRAME_RATE,
    KEY_COUNT,
    LOWEST_PITCH,
    MIN_LEVEL_DB,
    Floats,
)


@dataclass
class StoredClip:
    quantized_levels: NDArray[np.uint8]
    notes: Floats
    """Rows of pitch, onset in seconds, release in seconds and velocity."""
    interference: Floats

    def transpose(self, semitones: int) -> "StoredClip":
        """Returns the clip shifted along the frequency axis, or itself if a note would not fit."""
        notes = self.notes + np.array([semitones, 0, 0, 0], np.float32)
        if np.any((notes[:, 0] < LOWEST_PITCH) | (notes[:, 0] >= LOWEST_PITCH + KEY_COUNT)):
            return self
        bands = np.arange(BAND_COUNT) - semitones * BANDS_PER_SEMITONE
        return StoredClip(
            self.quantized_levels.take(bands, 1, mode="clip"), notes, self.interference
        )

    def get_levels(self, rng: np.random.Generator) -> Floats:
        """Returns the spectrogram through a new random equaliser, so no pass repeats another."""
        control_bands = np.linspace(0, BAND_COUNT, rng.integers(6, 110))
        gains_db = rng.normal(0, rng.uniform(0, 5), len(control_bands))
        offsets_db = np.interp(np.arange(BAND_COUNT), control_bands, gains_db) + MIN_LEVEL_DB
        levels = self.quantized_levels.astype(np.float32) * LEVEL_STEP_DB
        return levels + offsets_db.astype(np.float32)[:, None]

    def get_onset_offsets(self) -> Floats:
        """Returns [frame, key]: the signed distance in frames from the key's nearest onset."""
        offsets = np.full((KEY_COUNT, CLIP_FRAME_COUNT), CLIP_FRAME_COUNT, np.float32)
        frames = np.arange(CLIP_FRAME_COUNT, dtype=np.float32)
        for pitch, onset_sec, _, _ in self.notes:
            row = offsets[int(pitch) - LOWEST_PITCH]
            note_offsets = frames - onset_sec * FRAME_RATE
            np.copyto(row, note_offsets, where=np.abs(note_offsets) < np.abs(row))
        return offsets.T


def draw_clip(rng: np.random.Generator, clips: list[StoredClip]) -> StoredClip:
    return clips[rng.integers(len(clips))].transpose(int(rng.integers(-2, 3)))


def load_clips(shard_directory: Path, *, with_band_notes: bool) -> list[StoredClip]:
    clips = []
    for path in sorted(shard_directory.glob("*.npz")):
        with np.load(path) as shard:
            notes, interference = shard["notes"], shard["interference"]
            if with_band_notes:
                notes = np.concatenate([notes, shard["band_notes"]])
            clips += [
                StoredClip(levels, notes[notes[:, 0] == index, 1:], interference[index])
                for index, levels in enumerate(shard["levels"])
            ]
    return clips
