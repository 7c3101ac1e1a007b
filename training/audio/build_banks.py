"""Builds the sample banks that the generator plays: python -m audio.build_banks --help."""

import argparse
import re
import struct
import subprocess
import tempfile
from pathlib import Path

import numpy as np
from scipy import signal

from audio.ffmpeg import decode_audio, speak_with_flite
from audio.spectrum import SAMPLE_RATE, Floats
from audio.string_model import StringModel

# Banks are oversampled, so that linear interpolation transposes them with little distortion.
BANK_RATE = 2 * SAMPLE_RATE
SAMPLE_SEC = 4
SLOT_SEC = 5
TICKS_PER_SEC = 25
VELOCITIES = (28, 52, 80, 112)
DRUM_PROGRAM = -1
STRING_MODEL_COUNT = 10
SPEECH_COUNT = 60
PIANO_PROGRAM = 0
# The other voices of a digital piano: bright, electric grand, honky-tonk and two electric pianos.
KEYBOARD_PROGRAMS = (1, 2, 3, 4, 5)
SOUNDFONT_FILE_NAMES = {
    "musescore": "MuseScore_General_Full.sf2",
    "fluid": "FluidR3_GM.sf2",
    "csound": "sf_GMbank.sf2",
}
# The General MIDI programs and the pitches of each section of a band.
BAND_SECTIONS = {
    "guitars": ((24, 25, 26, 27, 29, 46, 105), range(40, 86, 4)),
    "basses": ((32, 33, 34, 35, 38), range(28, 58, 4)),
    "leads": ((11, 18, 21, 40, 42, 56, 61, 65, 71, 73, 81), range(45, 91, 5)),
    "pads": ((48, 52, 53, 89), range(45, 91, 5)),
    "drums": ((DRUM_PROGRAM,), range(35, 71)),
}
# The benchmarks test with flite's other voices, slt and rms.
FLITE_VOICES = ("awb", "kal16")
SYLLABLES = "the we play a lit tle mu sic now oh no yes see you lat er what time is din ner hel lo"

Samples = dict[tuple[int, int], Floats]


def build_midi_file(program: int, notes: list[tuple[int, int]]) -> bytes:
    """Returns a MIDI file that holds each (pitch, velocity) in its slot."""
    channel = 9 if program == DRUM_PROGRAM else 0
    track = bytes([0, 0xFF, 0x51, 3, 0x0F, 0x42, 0x40, 0, 0xC0 | channel, max(program, 0)])
    for pitch, velocity in notes:
        track += bytes([(SLOT_SEC - SAMPLE_SEC) * TICKS_PER_SEC, 0x90 | channel, pitch, velocity])
        track += bytes([SAMPLE_SEC * TICKS_PER_SEC, 0xB0 | channel, 120, 0])
    track += bytes([1, 0xFF, 0x2F, 0])
    return b"MThd" + struct.pack(">IHHH4sI", 6, 0, 1, TICKS_PER_SEC, b"MTrk", len(track)) + track


def render_soundfont(path: Path, program: int, notes: list[tuple[int, int]]) -> Samples:
    with tempfile.TemporaryDirectory() as directory:
        midi_path, wav_path = Path(directory, "notes.mid"), Path(directory, "notes.wav")
        midi_path.write_bytes(build_midi_file(program, notes))
        options = f"-niq -R 0 -C 0 -O float -r {BANK_RATE} -o synth.dynamic-sample-loading=1 -F"
        subprocess.run(["fluidsynth", *options.split(), wav_path, path, midi_path], check=True)
        audio = decode_audio(wav_path, BANK_RATE)
    starts = (np.arange(len(notes)) + 1) * SLOT_SEC * BANK_RATE - SAMPLE_SEC * BANK_RATE
    return {
        note: audio[start - BANK_RATE // 10 : start + SAMPLE_SEC * BANK_RATE]
        for note, start in zip(notes, starts, strict=True)
    }


def load_named_samples(paths: list[Path]) -> Samples:
    """Loads files with names such as D#4v8.ogg (layer 8 of 16) or Ds4.mp3."""
    samples = {}
    for path in paths:
        match = re.fullmatch(r"([A-G])([#s]?)(\d)(?:v(\d+))?", path.stem)
        if match is None:
            raise ValueError(f"sample file name {path.name} does not name a pitch")
        step, sharp, octave, layer = match.groups()
        pitch = 12 * (int(octave) + 1) + "C D EF G A B".index(step) + len(sharp)
        samples[pitch, 12 + 7 * int(layer or 10)] = decode_audio(path, BANK_RATE, SAMPLE_SEC + 1)
    return samples


def render_string_model(seed: int) -> Samples:
    model = StringModel(np.random.default_rng(seed), BANK_RATE, SAMPLE_SEC)
    return {
        (pitch, velocity): sample
        for pitch in range(21, 109, 3)
        for velocity, sample in zip(VELOCITIES, model.render_layers(pitch, VELOCITIES), strict=True)
    }


def save_bank(path: Path, samples: Samples) -> None:
    """Saves band-limited samples that start at their attack, each layer at unit median level."""
    lowpass = signal.ellip(8, 0.5, 70, 7400, fs=BANK_RATE, output="sos")
    length = SAMPLE_SEC * BANK_RATE
    notes = sorted(note for note, sample in samples.items() if np.abs(sample).max() > 1e-5)
    waveforms = np.zeros((len(notes), length), np.float32)
    for waveform, note in zip(waveforms, notes, strict=True):
        magnitudes = np.abs(samples[note][: BANK_RATE // 2])
        attack = max(0, int(np.argmax(magnitudes > 0.1 * magnitudes.max())) - BANK_RATE // 500)
        trimmed = signal.sosfilt(lowpass, samples[note][attack : attack + length] + 1e-12)
        waveform[: len(trimmed)] = trimmed
    pitches, velocities = np.array(notes).T
    for velocity in set(velocities):
        layer = velocities == velocity
        waveforms[layer] /= np.median(waveforms[layer, : BANK_RATE // 4].std(axis=1))
    # The top keys of some banks are too quiet to be heard in a mix.
    waveforms /= np.minimum(1, waveforms[:, : BANK_RATE // 4].std(axis=1, keepdims=True) / 0.3)
    path.parent.mkdir(parents=True, exist_ok=True)
    np.savez(path, pitches=pitches, velocities=velocities, waveforms=waveforms.astype(np.float16))


def synthesize_speech(rng: np.random.Generator) -> Floats:
    words = ["".join(rng.choice(SYLLABLES.split(), rng.integers(1, 4))) for _ in range(14)]
    text = " ".join(word + str(rng.choice(["", "", "", ",", "?", "!"])) for word in words)
    if rng.random() < 0.6:
        return speak_with_flite(text.replace(",", ""), str(rng.choice(FLITE_VOICES)))
    language = rng.choice(["en", "en-us", "de", "fr", "it", "es"])
    variant = rng.choice(["m1", "m3", "m7", "f1", "f2", "f3", "f4", "f5", "klatt", "klatt3"])
    with tempfile.NamedTemporaryFile(suffix=".wav") as output:
        options = f"-v {language}+{variant} -p {rng.integers(15, 99)} -s {rng.integers(100, 200)}"
        subprocess.run(["espeak-ng", *options.split(), "-w", output.name, text], check=True)
        return decode_audio(Path(output.name), SAMPLE_RATE)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("package_directory", type=Path, help="holds the unpacked npm samples")
    parser.add_argument("soundfont_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()
    output_directory = arguments.output_directory

    for name, pattern in (("salamander", "*v[0-9]*.ogg"), ("tonejs", "*.mp3")):
        paths = sorted(arguments.package_directory.rglob(pattern))
        save_bank(output_directory / "sampled" / name, load_named_samples(paths))
    piano_notes = [(pitch, velocity) for pitch in range(21, 109, 2) for velocity in VELOCITIES]
    keyboard_notes = [(pitch, velocity) for pitch in range(21, 109, 4) for velocity in (52, 100)]
    for name, file_name in SOUNDFONT_FILE_NAMES.items():
        path = arguments.soundfont_directory / file_name
        samples = render_soundfont(path, PIANO_PROGRAM, piano_notes)
        save_bank(output_directory / "sampled" / name, samples)
        for program in KEYBOARD_PROGRAMS:
            samples = render_soundfont(path, program, keyboard_notes)
            save_bank(output_directory / "keyboards" / f"{name}{program}", samples)
        for section, (programs, pitches) in BAND_SECTIONS.items():
            for program in programs:
                samples = render_soundfont(path, program, [(pitch, 90) for pitch in pitches])
                save_bank(output_directory / section / f"{name}{program}", samples)
    for seed in range(STRING_MODEL_COUNT):
        save_bank(output_directory / "modelled" / f"strings{seed}", render_string_model(seed))
    rng = np.random.default_rng(0)
    speech = np.concatenate([synthesize_speech(rng) for _ in range(SPEECH_COUNT)])
    np.save(output_directory / "speech.npy", speech)


if __name__ == "__main__":
    main()
