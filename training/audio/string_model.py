"""Additive pianos with random string physics, which widen the timbres of the sampled pianos."""

import numpy as np
from scipy import signal

from audio.spectrum import Floats, get_frequency

MAX_PARTIAL_HZ = 7600
MAX_PARTIAL_COUNT = 48


class StringModel:
    """One random piano: stiff, slightly detuned strings with two-stage decay and a hammer knock."""

    def __init__(self, rng: np.random.Generator, sample_rate: int, duration_sec: float) -> None:
        self.rng = rng
        self.sample_rate = sample_rate
        self.times = (np.arange(int(duration_sec * sample_rate)) / sample_rate).astype(np.float32)
        self.stiffness = rng.uniform(0.6, 1.9)
        self.strike_position = 1 / rng.uniform(7, 9.5)
        self.brightness_hz = rng.uniform(700, 1800)
        self.radiation_cutoff_hz = rng.uniform(70, 220)
        self.decay_scale = rng.uniform(0.7, 1.6)
        self.unison_cents = rng.uniform(0.4, 3.5)
        self.knock_gain = rng.uniform(0.05, 0.3)

    def render_layers(self, pitch: int, velocities: tuple[int, ...]) -> list[Floats]:
        """Returns one sample of `pitch` for each of `velocities`."""
        rng = self.rng
        fundamental_hz = get_frequency(pitch)
        inharmonicity = self.stiffness * (
            3.2e-4 * np.exp((pitch - 60) * 0.085) + 2.5e-4 * np.exp((21 - pitch) * 0.07)
        )
        numbers = np.arange(1, MAX_PARTIAL_COUNT + 1)
        stretch = np.sqrt((1 + inharmonicity * numbers**2) / (1 + inharmonicity))
        frequencies = fundamental_hz * numbers * stretch
        numbers = numbers[frequencies < MAX_PARTIAL_HZ]
        frequencies = frequencies[: len(numbers)]
        partials = np.stack([self.render_partial(frequency) for frequency in frequencies])
        gains = (0.12 + np.abs(np.sin(np.pi * numbers * self.strike_position))) / numbers**0.6
        gains *= 10 ** (rng.normal(0, 4.5, len(numbers)) / 20)
        gains /= 1 + (self.radiation_cutoff_hz / frequencies) ** 3
        attack = 1 - np.exp(-self.times / np.float32(0.002 + 0.5 / fundamental_hz))
        layers = []
        for velocity in velocities:
            cutoff_hz = (self.brightness_hz + fundamental_hz * 0.7) * (velocity / 80) ** 0.9
            layer_gains = gains / (1 + (frequencies / cutoff_hz) ** 3)
            layer_gains /= np.linalg.norm(layer_gains)
            knock = self.render_knock() * self.knock_gain * 2 ** ((pitch - 66) / 20)
            layers.append((layer_gains.astype(np.float32) @ partials) * attack + knock)
        return layers

    def render_partial(self, frequency_hz: float) -> Floats:
        rng = self.rng
        decay_rate = self.decay_scale * (0.5 + (frequency_hz / 420) ** 0.9) * rng.lognormal(0, 0.4)
        partial = np.zeros_like(self.times)
        phase = rng.uniform(0, 2 * np.pi)
        for gain, rate in ((1.0, decay_rate * 1.6), (rng.uniform(0.1, 0.6), decay_rate * 0.3)):
            detuned_hz = frequency_hz * 2 ** (rng.normal(0, self.unison_cents) / 1200)
            envelope = np.exp(np.maximum(np.float32(-rate) * self.times, -20))
            partial += gain * envelope * np.sin(float(2 * np.pi * detuned_hz) * self.times + phase)
        return partial

    def render_knock(self) -> Floats:
        lowpass = signal.butter(2, self.rng.uniform(400, 1400), fs=self.sample_rate, output="sos")
        noise = signal.sosfilt(lowpass, self.rng.normal(size=len(self.times)))
        envelope = np.exp(np.maximum(-self.times / self.rng.uniform(0.02, 0.07), -20))
        return np.asarray(noise / noise.std() * envelope, np.float32)
