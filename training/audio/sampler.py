"""Plays notes on a sample bank, with random tuning, voicing and damping for each clip."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from scipy import signal

from audio.build_banks import BANK_RATE
from audio.composer import Note
from audio.spectrum import SAMPLE_RATE, Floats, get_frequency

LOWEST_UNDAMPED_PITCH = 90
FADE_LENGTH = SAMPLE_RATE // 2


@dataclass
class Bank:
    pitches: NDArray[np.int64]
    velocities: NDArray[np.int64]
    waveforms: Floats


def load_banks(directory: Path) -> dict[str, Bank]:
    archives = {path.stem: np.load(path) for path in sorted(directory.glob("*.npz"))}
    return {
        name: Bank(archive["pitches"], archive["velocities"], archive["waveforms"].astype("f4"))
        for name, archive in archives.items()
    }


def resample_waveform(waveform: Floats, step: float, max_length: int) -> Floats:
    """Reads `waveform` every `step` samples, and fades out where it ends before `max_length`."""
    available_length = int((len(waveform) - 2) / step)
    positions = np.arange(min(max_length, available_length)) * step
    indexes = positions.astype(np.int64)
    lower = waveform[indexes]
    output: Floats = lower + (waveform[indexes + 1] - lower) * (positions - indexes).astype("f4")
    if available_length < max_length:
        output[-FADE_LENGTH:] *= np.linspace(1, 0, FADE_LENGTH, dtype=np.float32)
    return output


class Instrument:
    """A random variation of one bank. The arrays hold one value for each MIDI pitch."""

    def __init__(self, rng: np.random.Generator, bank: Bank) -> None:
        self.rng = rng
        self.bank = bank
        octaves = (np.arange(128) - 64) / 12
        stretch_cents = rng.uniform(-0.1, 0.5) * octaves**3
        self.cents = rng.normal(0, 7) + stretch_cents + rng.normal(0, rng.uniform(0.5, 5), 128)
        self.gains_db = rng.normal(0, 2, 128) + rng.normal(0, 1.2) * octaves
        self.source_shifts = rng.normal(0, 1.3) + rng.normal(0, 1, 128)
        self.hardness = rng.normal(-4, 12)
        self.velocity_exponent = rng.uniform(1.3, 2.2)
        self.damping_sec = rng.uniform(0.025, 0.11) * 2 ** (-octaves / 3)
        self.extra_decay_rate = max(-0.25, rng.normal(0, 0.35))
        # A hammer that strikes a sounding string stops more or less of the earlier vibration.
        self.restrike_fade_sec = float(np.exp(rng.uniform(np.log(0.01), np.log(0.25))))
        # A key's second string is a delayed, detuned copy. The delay changes the balance of the
        # partials from key to key, and the detuning makes them beat.
        self.unison_gains = rng.uniform(0, rng.uniform(0, 0.9), 128) * (rng.random() < 0.7)
        self.unison_delays_sec = rng.uniform(0, 0.005, 128)
        self.unison_cents = rng.normal(0, np.exp(rng.uniform(np.log(0.2), np.log(8))), 128)

    def read_strings(self, sample: Floats, pitch: int, step: float, max_length: int) -> Floats:
        waveform = resample_waveform(sample, step, max_length)
        if self.unison_gains[pitch]:
            unison_step = step * 2 ** (self.unison_cents[pitch] / 1200)
            unison = resample_waveform(sample, unison_step, max_length)
            unison *= float(self.unison_gains[pitch])
            add_sound(waveform, unison, self.unison_delays_sec[pitch])
        return waveform

    def render_note(self, note: Note, restrike_sec: float) -> Floats:
        bank, pitch = self.bank, note.pitch
        distances = np.abs(bank.pitches - pitch - self.source_shifts[pitch])
        index = np.argmin(distances + np.abs(bank.velocities - note.velocity - self.hardness) / 40)
        semitones = pitch - bank.pitches[index] + self.cents[pitch] / 100
        damping_sec = 0.6 if pitch >= LOWEST_UNDAMPED_PITCH else float(self.damping_sec[pitch])
        held_sec = float(note.release_sec - note.onset_sec)
        restrike_sec = float(restrike_sec - note.onset_sec)
        if held_sec >= restrike_sec:
            held_sec += 0.3  # The damper stays up for the second strike.
        duration_sec = min(held_sec + 7 * damping_sec, restrike_sec + 6 * self.restrike_fade_sec)
        step = 2 ** (semitones / 12) * BANK_RATE / SAMPLE_RATE
        max_length = int(duration_sec * SAMPLE_RATE)
        waveform = self.read_strings(bank.waveforms[index], pitch, step, max_length)
        if bank.velocities[index] - note.velocity > 20:
            cutoff_hz = get_frequency(pitch) * 1.5 + note.velocity * 14
            pole = np.exp(-2 * np.pi * cutoff_hz / SAMPLE_RATE)
            waveform = signal.lfilter([1 - pole], [1, -pole], waveform).astype(np.float32)
        times = np.arange(len(waveform), dtype=np.float32) / SAMPLE_RATE
        exponents = times * -self.extra_decay_rate
        decays = ((held_sec, damping_sec), (restrike_sec, self.restrike_fade_sec))
        for start_sec, decay_sec in decays:
            tail = exponents[int(start_sec * SAMPLE_RATE) :]
            tail -= times[: len(tail)] / decay_sec
        gain = 10 ** (self.gains_db[pitch] / 20) * (note.velocity / 127) ** self.velocity_exponent
        return np.asarray(waveform * np.exp(exponents) * float(gain), np.float32)

    def render_notes(self, notes: list[Note], sample_count: int) -> Floats:
        """Mixes `notes`, which are sorted by onset."""
        output = np.zeros(sample_count, np.float32)
        next_onsets = np.full(128, 1e3)
        for note in reversed(notes):
            add_sound(output, self.render_note(note, next_onsets[note.pitch]), note.onset_sec)
            next_onsets[note.pitch] = note.onset_sec
        return output


def add_sound(output: Floats, sound: Floats, start_sec: float) -> None:
    target = output[int(start_sec * SAMPLE_RATE) :][: len(sound)]
    target += sound[: len(target)]
