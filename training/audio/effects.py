"""Rooms, microphones, and the sounds that are not piano notes."""

import numpy as np
from scipy import fft, signal

from audio.sampler import add_sound
from audio.spectrum import SAMPLE_RATE, Floats


def normalize_level(samples: Floats) -> Floats:
    return samples / (float(samples.std()) + 1e-9)


def convert_db_to_gain(level_db: float) -> float:
    return float(10 ** (level_db / 20))


def apply_random_equalizer(
    rng: np.random.Generator, samples: Floats, tilt_db_per_octave: float, ripple_db: float
) -> Floats:
    """Applies a tilt around 500 Hz and a random ripple with two control points an octave."""
    octaves = np.log2(np.maximum(fft.rfftfreq(len(samples), 1 / SAMPLE_RATE), 25) / 500)
    control_points = np.arange(-4.5, 4.5, 0.5)
    levels_db = rng.normal(0, ripple_db, len(control_points)) + tilt_db_per_octave * control_points
    gains = np.interp(octaves, control_points, 10 ** (levels_db / 20)).astype(np.float32)
    return np.asarray(fft.irfft(fft.rfft(samples) * gains, len(samples)), np.float32)


def apply_room(rng: np.random.Generator, samples: Floats) -> Floats:
    """Convolves with direct sound, early reflections, and a tail whose treble decays sooner."""
    reverb_sec = np.exp(rng.uniform(np.log(0.25), np.log(2.4)))
    times = np.arange(int(reverb_sec * SAMPLE_RATE)) / SAMPLE_RATE
    noise = rng.normal(size=len(times))
    bass = signal.lfilter(*signal.butter(1, rng.uniform(800, 3000), fs=SAMPLE_RATE), noise)
    decay = np.exp(-6.9 * times / reverb_sec)
    response = (bass * decay + (noise - bass) * decay**2) * np.minimum(1, times / 0.015)
    response *= convert_db_to_gain(rng.uniform(-16, 7)) / np.linalg.norm(response)
    delays = rng.integers(8, SAMPLE_RATE // 40, 8)
    response[delays] += rng.normal(0, rng.uniform(0.05, 0.4), len(delays))
    response[0] += 1
    return np.asarray(signal.fftconvolve(samples, response.astype("f4"))[: len(samples)], "f4")


def apply_microphone(rng: np.random.Generator, samples: Floats) -> Floats:
    """Applies a studio or phone frequency response, and sometimes gain control or saturation."""
    samples = apply_random_equalizer(rng, samples, rng.normal(-0.5, 1.6), rng.uniform(1, 4))
    highpass_hz = rng.uniform(90, 320) if rng.random() < 0.35 else rng.uniform(20, 60)
    sections = signal.butter(2, highpass_hz, "highpass", fs=SAMPLE_RATE, output="sos")
    if rng.random() < 0.1:
        lowpass = signal.butter(8, rng.uniform(3400, 7000), fs=SAMPLE_RATE, output="sos")
        sections = np.vstack([sections, lowpass])
    output = normalize_level(signal.sosfilt(sections, samples).astype(np.float32))
    if rng.random() < 0.12:
        pole = np.exp(-1 / (rng.uniform(0.05, 0.5) * SAMPLE_RATE))
        output = output / (signal.lfilter([1 - pole], [1, -pole], output**2) + 0.1) ** 0.3
    if rng.random() < 0.08:
        output = np.tanh(output / np.abs(output).max() * rng.uniform(0.7, 2.5))
    return output.astype(np.float32)


def synthesize_noise(rng: np.random.Generator, sample_count: int) -> Floats:
    """Returns coloured noise at unit level, sometimes with mains hum or a fan's whine."""
    white = rng.standard_normal(sample_count, np.float32)
    noise = normalize_level(apply_random_equalizer(rng, white, rng.uniform(-7, 0), 3))
    if rng.random() < 0.3:
        phases = np.arange(sample_count, dtype=np.float32) * (2 * np.pi / SAMPLE_RATE)
        fundamental_hz = float(rng.choice([50, 60, rng.uniform(80, 900)]))
        for harmonic in range(1, 6):
            noise += rng.exponential(0.5 / harmonic) * np.sin(phases * (fundamental_hz * harmonic))
    return normalize_level(noise)


def synthesize_knock(rng: np.random.Generator, cutoff_hz: float) -> Floats:
    """Returns a decaying noise burst, such as a pedal, a footstep or a clap."""
    decay_length = rng.uniform(0.004, 0.05) * SAMPLE_RATE
    envelope = np.exp(-np.arange(int(7 * decay_length)) / decay_length)
    pole = np.exp(-2 * np.pi * cutoff_hz / SAMPLE_RATE)
    noise = signal.lfilter([1], [1, -2 * pole, pole**2], rng.normal(size=len(envelope)))
    return np.asarray(noise / noise.std() * envelope, np.float32)


def synthesize_action_noises(rng: np.random.Generator, count: int) -> list[Floats]:
    """Returns thumps of keys on one piano's key bed, which share its resonances, at unit level."""
    times = np.arange(SAMPLE_RATE // 2) / SAMPLE_RATE
    tilt_db_per_octave, decay_sec = rng.uniform(-9, -2), rng.uniform(0.012, 0.08)
    noise = rng.standard_normal(count * len(times), np.float32)
    noise = apply_random_equalizer(rng, noise, tilt_db_per_octave, 4)
    band_hz = (rng.uniform(50, 250), rng.uniform(700, 4000))
    noise = signal.sosfilt(
        signal.butter(2, band_hz, "bandpass", fs=SAMPLE_RATE, output="sos"), noise
    )
    return list((noise.reshape(count, -1) / noise.std() * np.exp(-times / decay_sec)).astype("f4"))


def synthesize_knocks(rng: np.random.Generator, sample_count: int) -> Floats:
    output = np.zeros(sample_count, np.float32)
    for start_sec in rng.uniform(0, sample_count / SAMPLE_RATE, rng.integers(3, 25)):
        knock = synthesize_knock(rng, np.exp(rng.uniform(np.log(80), np.log(6000))))
        add_sound(output, knock * rng.uniform(0.1, 1), start_sec)
    return output


def synthesize_metronome(rng: np.random.Generator, sample_count: int) -> Floats:
    """Returns regular clicks: short tones with a random share of noise."""
    output = np.zeros(sample_count, np.float32)
    times = np.arange(SAMPLE_RATE // 10) / SAMPLE_RATE
    envelope = np.exp(-times / rng.uniform(0.002, 0.015))
    noise = rng.normal(0, rng.choice([0, 0.3, 2]), len(times))
    frequencies = rng.uniform(700, 4500, 2)
    starts = np.arange(rng.random(), sample_count / SAMPLE_RATE, rng.uniform(0.3, 1))
    for beat, start_sec in enumerate(starts):
        tone = np.sin(2 * np.pi * frequencies[min(beat % 4, 1)] * times)
        add_sound(output, ((tone + noise) * envelope).astype(np.float32), start_sec)
    return output
