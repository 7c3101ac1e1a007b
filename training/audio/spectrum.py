"""The log-frequency spectrogram that both networks read.

server/internal/transcribe/spectrum.go and src/domain/input/pitchDetector/spectrum.js compute the
same values, and their tests compare them with fixtures that this module produces.
"""

import numpy as np
from numpy.typing import NDArray
from scipy import fft, signal, sparse

Floats = NDArray[np.float32]

SAMPLE_RATE = 16000
HOP_LENGTH = 320
FRAME_RATE = SAMPLE_RATE // HOP_LENGTH
FFT_LENGTH = 2048
WINDOW_LENGTHS = (2048, 768)
LOWEST_PITCH = 21
KEY_COUNT = 88
BANDS_PER_SEMITONE = 3
BAND_COUNT = 98 * BANDS_PER_SEMITONE
MIN_LEVEL_DB = -120.0


def get_frequency(pitch: float) -> float:
    return float(440 * 2 ** ((pitch - 69) / 12))


def build_filterbank() -> sparse.csr_array:
    """Returns [band, FFT bin] triangular filters, each at least one bin wide on either side."""
    pitches = LOWEST_PITCH + (np.arange(BAND_COUNT) - 1) / BANDS_PER_SEMITONE
    centres = np.array([get_frequency(pitch) for pitch in pitches]) * FFT_LENGTH / SAMPLE_RATE
    half_widths = np.maximum(1, centres * (2 ** (1 / (12 * BANDS_PER_SEMITONE)) - 1))
    distances = np.abs(np.arange(FFT_LENGTH // 2 + 1) - centres[:, None]) / half_widths[:, None]
    return sparse.csr_array(np.maximum(0, 1 - distances).astype(np.float32))


FILTERBANK = build_filterbank()


def compute_spectrogram(samples: Floats) -> Floats:
    """Returns [frame, band, window] levels in dBFS. Frame t is centred on sample t * HOP_LENGTH."""
    frame_count = len(samples) // HOP_LENGTH
    levels = np.empty((frame_count, BAND_COUNT, len(WINDOW_LENGTHS)), np.float32)
    for window_index, length in enumerate(WINDOW_LENGTHS):
        window = (signal.get_window("hann", length) * 4 / length).astype(np.float32)
        padded = np.pad(samples, length // 2)
        frames = np.lib.stride_tricks.sliding_window_view(padded, length)[::HOP_LENGTH]
        bins = fft.rfft(frames[:frame_count] * window, FFT_LENGTH)
        power = (FILTERBANK @ (bins.real**2 + bins.imag**2).T).T
        levels[:, :, window_index] = 10 * np.log10(power + 10 ** (MIN_LEVEL_DB / 10))
    return levels


def get_band_offsets(ratios: tuple[float, ...]) -> list[int]:
    """Returns the distance in bands from a fundamental to each frequency ratio."""
    return [round(12 * BANDS_PER_SEMITONE * float(np.log2(ratio))) for ratio in ratios]
