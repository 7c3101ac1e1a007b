"""Generates seeded shards of labelled spectrograms: python -m audio.generate --help."""

import argparse
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from audio import effects
from audio.band import Band
from audio.composer import Bar, Note, compose_piano, plan_bars
from audio.ffmpeg import apply_codec
from audio.sampler import Bank, Instrument, add_sound, load_banks, resample_waveform
from audio.spectrum import FRAME_RATE, HOP_LENGTH, MIN_LEVEL_DB, Floats, compute_spectrogram

CLIP_FRAME_COUNT = 500
CLIP_SEC = CLIP_FRAME_COUNT / FRAME_RATE
CLIP_LENGTH = CLIP_FRAME_COUNT * HOP_LENGTH
CLIPS_PER_SHARD = 60
LEVEL_STEP_DB = 0.5
CODEC_CLIP_COUNT = 10
SAMPLED_PIANO_WEIGHTS = {"salamander": 4, "musescore": 4, "tonejs": 3, "fluid": 2, "csound": 1}


@dataclass
class Clip:
    samples: Floats
    notes: list[Note]
    band_notes: list[Note]
    interference: Floats
    """For each frame, the share of the surrounding second's energy that is not piano."""


def measure_energy(samples: Floats) -> Floats:
    frame_energy = (samples.reshape(-1, HOP_LENGTH) ** 2).mean(axis=1)
    return np.convolve(frame_energy, np.hanning(FRAME_RATE), "same").astype(np.float32)


class ClipGenerator:
    def __init__(self, bank_directory: Path, piano_share: float) -> None:
        self.piano_share = piano_share
        self.sampled_pianos = load_banks(bank_directory / "sampled")
        self.modelled_pianos = list(load_banks(bank_directory / "modelled").values())
        self.keyboards = list(load_banks(bank_directory / "keyboards").values())
        self.band = Band(bank_directory)
        self.speech = np.load(bank_directory / "speech.npy")

    def choose_piano(self, rng: np.random.Generator) -> Bank:
        kind = rng.choice(["sampled", "modelled", "keyboard"], p=[0.66, 0.22, 0.12])
        if kind == "sampled":
            weights = np.array(list(SAMPLED_PIANO_WEIGHTS.values()))
            name = rng.choice(list(SAMPLED_PIANO_WEIGHTS), p=weights / weights.sum())
            return self.sampled_pianos[str(name)]
        banks = self.modelled_pianos if kind == "modelled" else self.keyboards
        return banks[rng.integers(len(banks))]

    def render_piano(self, rng: np.random.Generator, notes: list[Note]) -> Floats:
        bank = self.choose_piano(rng)
        samples = effects.normalize_level(Instrument(rng, bank).render_notes(notes, CLIP_LENGTH))
        if rng.random() < 0.75:
            # A thump grows less with velocity than a tone does, so it stands out in soft playing.
            gain = effects.convert_db_to_gain(rng.uniform(-22, -2)) / (1 + len(notes) / 150)
            release_gain = gain * rng.uniform(0, 0.5)
            thumps = effects.synthesize_action_noises(rng, 12)
            for note in notes:
                onset_thump, release_thump = (thumps[i] for i in rng.integers(len(thumps), size=2))
                add_sound(samples, onset_thump * (gain * rng.uniform(0.4, 1)), note.onset_sec)
                add_sound(samples, release_thump * (release_gain * rng.random()), note.release_sec)
        return samples

    def render_speech(self, rng: np.random.Generator) -> Floats:
        start = rng.integers(len(self.speech) - 3 * CLIP_LENGTH)
        return resample_waveform(self.speech[start:], 2 ** rng.uniform(-0.25, 0.9), CLIP_LENGTH)

    def render_interference(
        self, rng: np.random.Generator, bars: list[Bar], probability: float
    ) -> tuple[Floats, list[Note]]:
        """Returns speech, a band, clicks, knocks or silence, for a piano at unit level.

        The notes are the band's.
        """
        notes: list[Note] = []
        if rng.random() >= probability:
            return np.zeros(CLIP_LENGTH, np.float32), notes
        kind = rng.choice(["speech", "band", "metronome", "knocks"], p=[0.42, 0.4, 0.09, 0.09])
        if kind == "speech":
            samples, level_db = self.render_speech(rng), rng.uniform(-20, 3)
        elif kind == "band":
            samples, notes = self.band.render_bars(rng, bars, CLIP_LENGTH)
            level_db = rng.uniform(-3, 8)
        elif kind == "metronome":
            samples, level_db = effects.synthesize_metronome(rng, CLIP_LENGTH), rng.uniform(-24, 0)
        else:
            samples, level_db = effects.synthesize_knocks(rng, CLIP_LENGTH), rng.uniform(-26, -4)
        return effects.normalize_level(samples) * effects.convert_db_to_gain(level_db), notes

    def generate_clip(self, rng: np.random.Generator) -> Clip:
        bars = plan_bars(rng, CLIP_SEC)
        notes = compose_piano(rng, bars, CLIP_SEC) if rng.random() < self.piano_share else []
        piano = self.render_piano(rng, notes) if notes else np.zeros(CLIP_LENGTH, np.float32)
        other, band_notes = self.render_interference(rng, bars, 0.25 if notes else 0.9)
        noise_db = rng.uniform(-25, 3) if rng.random() < 0.1 else rng.uniform(-66, -24)
        noise = effects.synthesize_noise(rng, CLIP_LENGTH) * effects.convert_db_to_gain(noise_db)
        other_energy = measure_energy(other + noise)
        interference = other_energy / (other_energy + measure_energy(piano))
        samples = piano + other
        if rng.random() < 0.92:
            samples = effects.apply_room(rng, samples) if samples.any() else samples
            samples = effects.normalize_level(samples) * float((piano + other).std())
        samples = effects.apply_microphone(rng, samples + noise)
        return Clip(samples * (0.7 / np.abs(samples).max()), notes, band_notes, interference)


def tabulate_notes(notes_by_clip: list[list[Note]]) -> Floats:
    rows = [
        (clip_index, note.pitch, note.onset_sec, note.release_sec, note.velocity)
        for clip_index, notes in enumerate(notes_by_clip)
        for note in notes
    ]
    return np.array(rows, np.float32).reshape(-1, 5)


def write_shard(generator: ClipGenerator, seed: int, output_directory: Path) -> None:
    rng = np.random.default_rng(seed)
    clips = [generator.generate_clip(rng) for _ in range(CLIPS_PER_SHARD)]
    audio = np.stack([clip.samples for clip in clips])
    extension = str(rng.choice(["opus", "mp3", "m4a"]))
    encoded = apply_codec(audio[:CODEC_CLIP_COUNT].ravel(), extension, int(rng.integers(20, 49)))
    audio[:CODEC_CLIP_COUNT] = encoded.reshape(CODEC_CLIP_COUNT, -1)
    levels = np.stack([compute_spectrogram(samples) for samples in audio])
    np.savez(
        output_directory / f"{seed:04}.npz",
        levels=np.clip(np.rint((levels - MIN_LEVEL_DB) / LEVEL_STEP_DB), 0, 255).astype(np.uint8),
        notes=tabulate_notes([clip.notes for clip in clips]),
        band_notes=tabulate_notes([clip.band_notes for clip in clips]),
        interference=np.stack([clip.interference for clip in clips]),
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("bank_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--first-seed", type=int, default=0)
    parser.add_argument("--shard-count", type=int, default=120, help="10 minutes of audio each")
    parser.add_argument("--piano-share", type=float, default=0.94, help="of the clips")
    arguments = parser.parse_args()
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    generator = ClipGenerator(arguments.bank_directory, arguments.piano_share)
    for seed in range(arguments.first_seed, arguments.first_seed + arguments.shard_count):
        write_shard(generator, seed, arguments.output_directory)


if __name__ == "__main__":
    main()
