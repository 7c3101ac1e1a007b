"""Decoding, lossy round trips and speech synthesis through the ffmpeg command."""

import subprocess
import tempfile
from pathlib import Path

import numpy as np

from audio.spectrum import SAMPLE_RATE, Floats

FFMPEG = ("ffmpeg", "-nostdin", "-v", "error", "-threads", "1")


def decode_audio(path: Path, sample_rate: int, max_duration_sec: float = 3600) -> Floats:
    options = f"-t {max_duration_sec} -ac 1 -ar {sample_rate} -f f32le -".split()
    output = subprocess.run([*FFMPEG, "-i", path, *options], check=True, stdout=subprocess.PIPE)
    return np.frombuffer(output.stdout, np.float32)


def apply_codec(samples: Floats, extension: str, bit_rate_kbps: int) -> Floats:
    """Encodes and decodes `samples`. The container records the codec delay, so timing is kept."""
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory, f"encoded.{extension}")
        options = f"-f f32le -ar {SAMPLE_RATE} -i - -b:a {bit_rate_kbps}k".split()
        subprocess.run([*FFMPEG, *options, path], input=samples.tobytes(), check=True)
        decoded = decode_audio(path, SAMPLE_RATE)[: len(samples)]
    return np.pad(decoded, (0, len(samples) - len(decoded)))


def speak_with_flite(text: str, voice: str) -> Floats:
    source = ("-f", "lavfi", "-i", f"flite=text='{text}':voice={voice}")
    options = f"-ar {SAMPLE_RATE} -f f32le -".split()
    output = subprocess.run([*FFMPEG, *source, *options], check=True, stdout=subprocess.PIPE)
    return np.frombuffer(output.stdout, np.float32)
