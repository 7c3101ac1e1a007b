"""Writes a checkpoint's weights and test fixture: python -m audio.export --help."""

import argparse
import json
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn

from audio import detector, transcriber
from audio.spectrum import (
    KEY_COUNT,
    MIN_LEVEL_DB,
    SAMPLE_RATE,
    Floats,
    compute_spectrogram,
    get_frequency,
)
from audio.trainer import load_trained_weights
from weights import write_tensors, write_weights

PROJECT_DIRECTORY = Path(__file__).resolve().parents[2]
TRANSCRIBER_DIRECTORY = PROJECT_DIRECTORY / "server/internal/transcribe"
DETECTOR_DIRECTORY = PROJECT_DIRECTORY / "src/domain/input/pitchDetector"
FIXTURE_ONSET_FRAME = 10
FIXTURE_PITCHES = (48, 64)


def synthesize_fixture() -> Floats:
    """Returns 0.4 s of two decaying tones over quiet noise, on the grid of 16-bit samples."""
    times = np.maximum(0, np.arange(0.4 * SAMPLE_RATE) / SAMPLE_RATE - 0.2)
    samples = np.random.default_rng(0).normal(0, 0.001, len(times))
    for pitch in FIXTURE_PITCHES:
        for harmonic in range(1, 9):
            tone = np.sin(2 * np.pi * get_frequency(pitch) * harmonic * times)
            samples += 0.2 / harmonic**1.5 * tone * np.exp(-times * (2 + harmonic))
    return np.asarray(np.rint(samples * 32768) / 32768, np.float32)


def export_transcriber(checkpoint_path: Path) -> None:
    model = transcriber.Transcriber()
    load_trained_weights(model, checkpoint_path)
    write_weights(TRANSCRIBER_DIRECTORY / "weights.safetensors", model)
    samples = synthesize_fixture()
    levels = compute_spectrogram(samples)
    margin = transcriber.CONTEXT_FRAME_COUNT
    padded = np.pad(levels, ((margin, margin), (0, 0), (0, 0)), constant_values=MIN_LEVEL_DB)
    features = transcriber.compute_features(padded, reference_db=-15)
    fixture = {
        "samples": torch.from_numpy(samples),
        "probabilities": model(torch.from_numpy(features)).sigmoid(),
    }
    write_tensors(TRANSCRIBER_DIRECTORY / "testdata/trainer_output.safetensors", fixture)


def round_values(tensor: Tensor) -> object:
    return tensor.detach().double().round(decimals=4).tolist()


def describe_layer(weight: Tensor, biases: Tensor) -> dict[str, object]:
    """Returns [input][output] weights, and one row of biases, or one row for each key."""
    return {"weights": round_values(weight.T), "biases": round_values(torch.atleast_2d(biases))}


def write_json(path: Path, content: dict[str, object]) -> None:
    path.write_text(json.dumps(content, separators=(",", ":")) + "\n")


def export_detector(checkpoint_path: Path) -> None:
    model = detector.Detector()
    load_trained_weights(model, checkpoint_path)
    layers: dict[str, nn.Linear] = {
        "screenerHead": model.screener_head,
        "hidden": model.hidden,
        "head": model.head,
    }
    weights: dict[str, object] = {
        "screener": describe_layer(model.screener.weight, model.screener_key_bias),
        "encoder": describe_layer(model.get_encoder_weight(), model.encoder.bias),
        "combiner": describe_layer(model.combiner.weight, model.combiner_key_bias),
        **{name: describe_layer(layer.weight, layer.bias) for name, layer in layers.items()},
    }
    write_json(DETECTOR_DIRECTORY / "weights.generated.json", weights)

    samples = synthesize_fixture()
    levels = compute_spectrogram(samples)
    references = detector.follow_reference_level(levels, MIN_LEVEL_DB)
    keys, frames = np.arange(KEY_COUNT), np.full(KEY_COUNT, FIXTURE_ONSET_FRAME)
    features = detector.compute_screener_features(levels, references, frames[:1])
    patches = torch.from_numpy(detector.gather_patches(levels, references, frames, keys))
    fixture: dict[str, object] = {
        "pcm16": (samples * 32768).astype(int).tolist(),
        "frame": FIXTURE_ONSET_FRAME,
        "screenerScores": round_values(model.screen_keys(torch.from_numpy(features))[0]),
        "onsetLogits": round_values(model.verify_candidates(patches, torch.from_numpy(keys))[:, 0]),
    }
    write_json(DETECTOR_DIRECTORY / "trainerOutput.generated.json", fixture)


def main() -> None:
    exporters = {"transcriber": export_transcriber, "detector": export_detector}
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=exporters)
    parser.add_argument("checkpoint_path", type=Path)
    arguments = parser.parse_args()
    exporters[arguments.network](arguments.checkpoint_path)


if __name__ == "__main__":
    main()
