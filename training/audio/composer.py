"""Random piano music: chord progressions played as melodies, chords, arpeggios, runs and trills."""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np

from audio.spectrum import KEY_COUNT, LOWEST_PITCH

SCALES = ((0, 2, 4, 5, 7, 9, 11), (0, 2, 3, 5, 7, 8, 11), (0, 2, 3, 5, 7, 8, 10))
MIN_REPEAT_INTERVAL_SEC = 0.07
STEP_COUNTS = np.array([1, 2, 4, 6, 8, 12, 16, 24])


@dataclass
class Note:
    pitch: int
    onset_sec: float
    release_sec: float
    """When the damper falls, so it includes the pedal."""
    velocity: float


@dataclass
class Bar:
    """What every part of one bar shares."""

    start_sec: float
    duration_sec: float
    pedal_sec: float
    scale: list[int]
    chord: list[int]
    velocity: float


@dataclass
class Harmony:
    """The pitches available in one bar, and the centre of the register of one part."""

    scale: list[int]
    chord: list[int]
    centre: int


# A texture returns the pitches struck on each of a bar's steps. An empty step is a rest or a hold.
Steps = list[list[int]]
Texture = Callable[[np.random.Generator, Harmony, int], Steps]


def find_nearest_index(pitches: list[int], pitch: int) -> int:
    return int(np.abs(np.array(pitches) - pitch).argmin())


def voice_chord(rng: np.random.Generator, harmony: Harmony, size: int) -> list[int]:
    start = find_nearest_index(harmony.chord, harmony.centre - 5)
    candidates = harmony.chord[start : start + size + int(rng.integers(0, 3))]
    return sorted(int(pitch) for pitch in rng.permutation(candidates)[:size])


def play_melody(rng: np.random.Generator, harmony: Harmony, step_count: int) -> Steps:
    index = find_nearest_index(harmony.scale, harmony.centre)
    doubling = rng.choice(["none", "octave", "interval", "chord"], p=[0.52, 0.18, 0.12, 0.18])
    density = rng.uniform(0.45, 1)
    steps: Steps = []
    for _ in range(step_count):
        index += int(rng.choice([-4, -2, -1, -1, -1, 0, 0, 1, 1, 1, 2, 3, 5]))
        index = min(max(index, 5), len(harmony.scale) - 1)
        pitch = harmony.scale[index] + int(rng.random() < 0.07)
        lower = [other for other in harmony.chord if pitch - 12 <= other < pitch - 1]
        extra = {
            "none": [],
            "octave": [pitch - 12],
            "interval": [harmony.scale[index - int(rng.choice([2, 2, 3, 5]))]],
            "chord": [other for other in lower if rng.random() < 0.7],
        }[str(doubling)]
        steps.append([*extra, pitch] if rng.random() < density else [])
    return steps


def play_repeated_chords(rng: np.random.Generator, harmony: Harmony, step_count: int) -> Steps:
    chord = voice_chord(rng, harmony, int(rng.integers(1, 5)))
    density = rng.uniform(0.5, 1.3)
    return [chord if rng.random() < density else [] for _ in range(step_count)]


def play_held_chord(rng: np.random.Generator, harmony: Harmony, step_count: int) -> Steps:
    return [
        voice_chord(rng, harmony, int(rng.integers(1, 5))),
        *[[] for _ in range(step_count - 1)],
    ]


def play_bass_and_chords(rng: np.random.Generator, harmony: Harmony, step_count: int) -> Steps:
    root = harmony.chord[find_nearest_index(harmony.chord, harmony.centre - 12)]
    bass = [root - 12, root] if rng.random() < 0.45 else [root]
    chord = voice_chord(rng, harmony, int(rng.integers(2, 5)))
    period = rng.integers(2, 5)
    return [chord if step % period else bass for step in range(step_count)]


def play_broken_chord(rng: np.random.Generator, harmony: Harmony, step_count: int) -> Steps:
    chord = voice_chord(rng, harmony, 4)
    order = ((0, 2, 1, 2), (0, 1, 2), (0, 3), (0, 1, 2, 3, 2, 1), (3, 1, 2, 1))[rng.integers(5)]
    return [[chord[order[step % len(order)] % len(chord)]] for step in range(step_count)]


def play_run(rng: np.random.Generator, harmony: Harmony, step_count: int) -> Steps:
    """Plays a scale, a chromatic scale or an arpeggio."""
    pitches = (harmony.scale, harmony.chord, harmony.chord, list(range(21, 109)))[rng.integers(4)]
    direction = int(rng.choice([-1, 1]))
    index = find_nearest_index(pitches, harmony.centre - 7 * direction)
    steps = []
    for _ in range(step_count):
        if abs(pitches[index] - harmony.centre) > 17:
            direction = 1 if pitches[index] < harmony.centre else -1
        elif rng.random() < 0.12:
            direction = -direction
        index = min(max(index + direction, 0), len(pitches) - 1)
        steps.append([pitches[index]])
    return steps


def play_trill(rng: np.random.Generator, harmony: Harmony, step_count: int) -> Steps:
    interval = int(rng.choice([1, 2, 2, 3, 12]))
    return [[harmony.centre + step % 2 * interval] for step in range(step_count)]


def play_atonal_chords(rng: np.random.Generator, harmony: Harmony, step_count: int) -> Steps:
    sizes = rng.choice([0, 1, 1, 2, 3, 4], step_count)
    return [(harmony.centre + rng.integers(-10, 11, size)).tolist() for size in sizes]


# Each texture with its probability and the range of its step duration in seconds.
TEXTURES: tuple[tuple[Texture, float, tuple[float, float]], ...] = (
    (play_melody, 0.33, (0.11, 0.6)),
    (play_held_chord, 0.1, (0.5, 1)),
    (play_repeated_chords, 0.14, (0.16, 0.7)),
    (play_bass_and_chords, 0.1, (0.2, 0.6)),
    (play_broken_chord, 0.14, (0.07, 0.35)),
    (play_run, 0.13, (0.05, 0.22)),
    (play_trill, 0.02, (0.06, 0.13)),
    (play_atonal_chords, 0.04, (0.15, 0.6)),
)


def choose_pitch_sets(rng: np.random.Generator, tonic: int) -> tuple[list[int], list[int]]:
    """Returns every key of a random scale on `tonic`, and every key of a chord in that scale."""
    scale = SCALES[rng.integers(len(SCALES))]
    degree = rng.integers(7)
    chord = [scale[(degree + 2 * third) % 7] for third in range(rng.choice([3, 3, 4]))]
    keys = range(LOWEST_PITCH, LOWEST_PITCH + KEY_COUNT)
    return (
        [pitch for pitch in keys if (pitch - tonic) % 12 in scale],
        [pitch for pitch in keys if (pitch - tonic) % 12 in chord],
    )


def perform_steps(
    rng: np.random.Generator, steps: Steps, start_sec: float, step_sec: float, velocity: float
) -> list[Note]:
    """Adds a player's articulation, voicing and timing errors to `steps`."""
    articulation = rng.choice([rng.uniform(0.25, 0.7), rng.uniform(0.85, 1.25)], p=[0.3, 0.7])
    spread_sec = rng.choice([0.003, 0.008, 0.016])
    roll_sec = rng.uniform(0.02, 0.06) if rng.random() < 0.05 else 0
    struck = [index for index, pitches in enumerate(steps) if pitches]
    notes = []
    for index, next_index in zip(struck, [*struck[1:], len(steps)], strict=False):
        step_onset_sec = start_sec + index * step_sec + rng.normal(0, spread_sec)
        step_velocity = velocity + rng.normal(0, 6)
        for position, pitch in enumerate(steps[index]):
            onset_sec = step_onset_sec + rng.normal(0, spread_sec) + position * roll_sec
            held_sec = max(0.04, (next_index - index) * step_sec * articulation)
            is_inner = position < len(steps[index]) - 1
            note_velocity = step_velocity + rng.normal(0, 5) - is_inner * rng.uniform(0, 12)
            notes.append(Note(pitch, onset_sec, onset_sec + held_sec, max(18, note_velocity)))
    return notes


def remove_unplayable_notes(notes: list[Note], duration_sec: float) -> list[Note]:
    """Drops notes off the keyboard or repeated too soon, and ends a note when its key repeats."""
    playable = []
    previous_by_pitch: dict[int, Note] = {}
    for note in sorted(notes, key=lambda note: note.onset_sec):
        previous = previous_by_pitch.get(note.pitch)
        if not (0 <= note.pitch - LOWEST_PITCH < KEY_COUNT and 0 <= note.onset_sec < duration_sec):
            continue
        if previous:
            if note.onset_sec - previous.onset_sec < MIN_REPEAT_INTERVAL_SEC:
                continue
            previous.release_sec = min(previous.release_sec, note.onset_sec)
        previous_by_pitch[note.pitch] = note
        playable.append(note)
    return playable


def plan_bars(rng: np.random.Generator, duration_sec: float) -> list[Bar]:
    tonic = int(rng.integers(12))
    pedal_probability = rng.choice([0, 0.5, 1], p=[0.3, 0.25, 0.45])
    velocity = rng.uniform(32, 88)
    bar_sec = rng.uniform(0.9, 3)
    start_sec = rng.exponential(0.5)
    bars = []
    while start_sec < duration_sec:
        scale, chord = choose_pitch_sets(rng, tonic)
        velocity = float(np.clip(velocity + rng.normal(0, 8), 32, 102))
        pedal_sec = bar_sec * rng.choice([1, 1, 1, 2]) + rng.uniform(0, 0.08)
        is_pedalled = rng.random() < pedal_probability
        bars.append(Bar(start_sec, bar_sec, pedal_sec * is_pedalled, scale, chord, velocity))
        start_sec += bar_sec + (rng.uniform(0.3, 1.5) if rng.random() < 0.06 else 0)
    return bars


def compose_part(
    rng: np.random.Generator, bar: Bar, centre_pitch: float, velocity: float
) -> list[Note]:
    """Returns one part's notes in `bar`, in a random texture."""
    texture, _, step_sec_range = TEXTURES[rng.choice(len(TEXTURES), p=[t[1] for t in TEXTURES])]
    step_errors_sec = np.abs(bar.duration_sec / STEP_COUNTS - rng.uniform(*step_sec_range))
    step_count = STEP_COUNTS[step_errors_sec.argmin()]
    centre = int(np.clip(centre_pitch + rng.normal(0, 6), 28, 102))
    steps = texture(rng, Harmony(bar.scale, bar.chord, centre), step_count)
    return perform_steps(rng, steps, bar.start_sec, bar.duration_sec / step_count, velocity)


def compose_piano(rng: np.random.Generator, bars: list[Bar], duration_sec: float) -> list[Note]:
    part_centres = ([66], [73, 50], [77, 61, 44])[rng.choice(3, p=[0.12, 0.53, 0.35])]
    register_shift = rng.normal(0, 6)
    notes: list[Note] = []
    for bar in bars:
        for part_index, centre in enumerate(part_centres):
            velocity = bar.velocity + (rng.uniform(-14, 2) if part_index else rng.uniform(0, 12))
            for note in compose_part(rng, bar, centre + register_shift, velocity):
                note.release_sec = max(note.release_sec, bar.start_sec + bar.pedal_sec)
                notes.append(note)
    return remove_unplayable_notes(notes, duration_sec)
