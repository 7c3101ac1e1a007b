"""A band that plays in the piano's bars and harmony: guitar, bass, lead, pad and drums."""

from pathlib import Path

import numpy as np

from audio.composer import Bar, Note, compose_part, remove_unplayable_notes
from audio.effects import normalize_level
from audio.sampler import Bank, Instrument, add_sound, load_banks
from audio.spectrum import SAMPLE_RATE, Floats

# The probability that a band has each pitched section.
SECTION_PROBABILITIES = {"guitars": 0.65, "basses": 0.45, "leads": 0.35, "pads": 0.15}
DRUMS_PROBABILITY = 0.6
MAX_TRANSPOSITION_SEMITONES = 4


def compose_section(
    rng: np.random.Generator, bank: Bank, bars: list[Bar], duration_sec: float
) -> list[Note]:
    centre_pitch = bank.pitches.mean() + rng.normal(0, 3)
    notes = [
        note
        for bar in bars
        for note in compose_part(rng, bar, centre_pitch, bar.velocity)
        if np.abs(bank.pitches - note.pitch).min() <= MAX_TRANSPOSITION_SEMITONES
    ]
    return remove_unplayable_notes(notes, duration_sec)


class Band:
    def __init__(self, bank_directory: Path) -> None:
        self.banks_by_section = {
            section: list(load_banks(bank_directory / section).values())
            for section in (*SECTION_PROBABILITIES, "drums")
        }

    def choose_bank(self, rng: np.random.Generator, section: str) -> Bank:
        banks = self.banks_by_section[section]
        return banks[rng.integers(len(banks))]

    def render_bars(
        self, rng: np.random.Generator, bars: list[Bar], sample_count: int
    ) -> tuple[Floats, list[Note]]:
        """Returns the samples, and the notes of all but the pads, which have no attack."""
        sections = [name for name, share in SECTION_PROBABILITIES.items() if rng.random() < share]
        output = np.zeros(sample_count, np.float32)
        band_notes = []
        for section in sections or ["guitars"]:
            bank = self.choose_bank(rng, section)
            notes = compose_section(rng, bank, bars, sample_count / SAMPLE_RATE)
            samples = Instrument(rng, bank).render_notes(notes, sample_count)
            output += normalize_level(samples) * rng.uniform(0.4, 1)
            if section != "pads":
                band_notes += notes
        if rng.random() < DRUMS_PROBABILITY:
            waveforms = self.choose_bank(rng, "drums").waveforms[:, ::2]
            drums = render_drums(rng, waveforms, bars, sample_count)
            output += normalize_level(drums) * rng.uniform(0.2, 1)
        return output, band_notes


def render_drums(
    rng: np.random.Generator, waveforms: Floats, bars: list[Bar], sample_count: int
) -> Floats:
    """Repeats one random pattern of a few drums in every bar."""
    kit = waveforms[rng.choice(len(waveforms), rng.integers(1, 5))]
    step_count = rng.choice([3, 4, 6, 8, 16])
    hits = np.argwhere(rng.random((len(kit), step_count)) < rng.uniform(0.3, 0.8))
    output = np.zeros(sample_count, np.float32)
    for bar in bars:
        for drum_index, step in hits:
            start_sec = bar.start_sec + step * bar.duration_sec / step_count
            add_sound(output, kit[drum_index] * rng.uniform(0.5, 1), start_sec)
    return output
