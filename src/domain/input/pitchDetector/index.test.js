import { renderPianoSamples, SAMPLE_RATE } from '../../../../scripts/pianoAudio';
import { scoreRecording } from '../../../../scripts/scoreRecording';
import { createPitchDetector } from '.';

const createChord = (pitches, onsetSec, durationSec = 0.45) =>
  pitches.map((pitch) => ({ pitch, onsetSec, durationSec }));

const createMelody = (pitches, intervalSec = 0.35, durationSec = 0.3) =>
  pitches.flatMap((pitch, index) => createChord([pitch], 0.3 + index * intervalSec, durationSec));

function detectNoteOns(samples, expectedPitches = [], sampleRate = SAMPLE_RATE) {
  const detector = createPitchDetector({ sampleRate });
  detector.setExpectedPitches(expectedPitches);
  return detector.pushSamples(samples).filter((event) => event.type === 'noteOn');
}

const detectPitches = (...args) => detectNoteOns(...args).map((event) => event.pitch);

function createNoise(length, amplitude) {
  let state = 1;
  let lowpassed = 0;
  return Float32Array.from({ length }, () => {
    state = (state * 48271) % 2147483647;
    lowpassed = 0.9 * lowpassed + state / 2147483647 - 0.5;
    return amplitude * lowpassed;
  });
}

/** Returns vowel-like syllables: harmonics under two formants, with a gliding pitch. */
function createSyllables(count) {
  const syllableLength = SAMPLE_RATE / 3;
  let phase = 0;
  return Float32Array.from({ length: count * syllableLength }, (_, index) => {
    const syllable = Math.floor(index / syllableLength);
    const progress = index / syllableLength - syllable;
    const frequency = (120 + ((syllable * 37) % 110)) * (1.15 - 0.3 * progress);
    phase += (2 * Math.PI * frequency) / SAMPLE_RATE;
    let sample = 0;
    for (let harmonic = 1; harmonic <= 12; harmonic++) {
      const getResonance = (formant) => 1 / (1 + ((harmonic * frequency - formant) / 150) ** 2);
      sample += (getResonance(500) + getResonance(1500) / 2) * Math.sin(harmonic * phase);
    }
    return 0.1 * sample * Math.max(0, Math.sin(1.3 * Math.PI * progress));
  });
}

describe('createPitchDetector', () => {
  const melody = [43, 48, 55, 60, 62, 67, 72, 79, 88];

  it('hears a melody across the keyboard with nothing expected', () => {
    expect(detectPitches(renderPianoSamples(createMelody(melody)))).toEqual(melody);
  });

  it('hears every key of an expected four-note chord', () => {
    const chord = [48, 60, 64, 67];

    const pitches = detectPitches(renderPianoSamples(createChord(chord, 0.3)), chord);

    expect(pitches.sort()).toEqual(chord);
  });

  it('hears C and E again when C-E-A follows C-E-G', () => {
    const notes = [...createChord([60, 64, 67], 0.3, 0.6), ...createChord([60, 64, 69], 0.9)];

    const noteOns = detectNoteOns(renderPianoSamples(notes), [60, 64, 67, 69]);

    const second = noteOns.filter((event) => event.timeSec > 0.7).map((event) => event.pitch);
    expect(second.sort()).toEqual([60, 64, 69]);
  });

  it('hears each of six quick repeats of one key', () => {
    const repeats = Array(6).fill(64);

    expect(detectPitches(renderPianoSamples(createMelody(repeats, 0.16, 0.1)), [64])).toEqual(
      repeats
    );
  });

  it('hears each key of an arpeggio under the pedal once', () => {
    const arpeggio = [48, 55, 64, 67, 72];
    const notes = createMelody(arpeggio, 0.3, 2);

    expect(scoreRecording(renderPianoSamples(notes), SAMPLE_RATE, notes)).toEqual({
      noteResults: Array(5).fill('hit'),
      extraCount: 0,
    });
  });

  it('does not hear an awaited key again while it sounds under other notes', () => {
    const pitches = [64, 67, 57, 71];

    expect(detectPitches(renderPianoSamples(createMelody(pitches, 0.3, 2)), [64])).toEqual(pitches);
  });

  it("does not take a decaying note's partials for the awaited keys", () => {
    expect(detectPitches(renderPianoSamples(createChord([48], 0.3, 3)), [60, 67, 72])).toEqual([
      48,
    ]);
  });

  it.each([59, 61, 62, 72])('reports key %i, and not the expected middle C', (pitch) => {
    expect(detectPitches(renderPianoSamples(createChord([pitch], 0.3)), [60])).toEqual([pitch]);
  });

  it.each([
    ['room noise', () => createNoise(5 * SAMPLE_RATE, 0.05)],
    ['speech', () => createSyllables(12)],
    ['the metronome', () => renderPianoSamples([], [0.3, 0.8, 1.3, 1.8, 2.3, 2.8])],
    ['silence', () => new Float32Array(SAMPLE_RATE)],
  ])('hears no note in %s', (_, createSamples) => {
    expect(detectPitches(createSamples(), [48, 55, 60, 64])).toEqual([]);
  });

  it('hears notes that fall on the click', () => {
    const samples = renderPianoSamples(createMelody([60, 62, 64], 0.5), [0.3, 0.8, 1.3]);

    expect(detectPitches(samples, [60, 62, 64])).toEqual([60, 62, 64]);
  });

  it('hears a quiet piano over room noise', () => {
    const piano = renderPianoSamples(createMelody([60, 64, 67]));
    const samples = createNoise(piano.length, 0.0002).map(
      (noise, index) => noise + piano[index] / 50
    );

    expect(detectPitches(samples)).toEqual([60, 64, 67]);
  });

  // A declared sample rate that is higher than the real one raises the pitch.
  const getDetunedRate = (cents) => SAMPLE_RATE * 2 ** (cents / 1200);

  it.each([-40, 40])('follows a piano that is %i cents off', (cents) => {
    const samples = renderPianoSamples(createMelody([60, 62, 64, 65, 67]));

    expect(detectPitches(samples, [], getDetunedRate(cents))).toEqual([60, 62, 64, 65, 67]);
  });

  it.each([-52, 52])('uses the lesson to name the keys of a piano %i cents off', (cents) => {
    const pitches = [60, 64, 67, 60, 64, 67];

    const heard = detectPitches(
      renderPianoSamples(createMelody(pitches)),
      pitches,
      getDetunedRate(cents)
    );

    expect(heard.slice(-3)).toEqual([60, 64, 67]);
  });

  it('times an onset to within 15 ms', () => {
    const [noteOn] = detectNoteOns(renderPianoSamples(createChord([60], 0.437)));

    expect(Math.abs(noteOn.timeSec - 0.437)).toBeLessThan(0.015);
  });

  it('gives the same events for any buffer length', () => {
    const samples = renderPianoSamples(createMelody([60, 64]));
    const detector = createPitchDetector({ sampleRate: SAMPLE_RATE });
    const events = [];

    for (let start = 0; start < samples.length; start += 777) {
      events.push(...detector.pushSamples(samples.subarray(start, start + 777)));
    }

    expect(events).toEqual(createPitchDetector({ sampleRate: SAMPLE_RATE }).pushSamples(samples));
  });

  it('reports a note-off soon after the key is released', () => {
    const detector = createPitchDetector({ sampleRate: SAMPLE_RATE });

    const events = detector.pushSamples(renderPianoSamples(createChord([60], 0.3, 0.4)));

    expect(events).toMatchObject([
      { type: 'noteOn', pitch: 60 },
      { type: 'noteOff', pitch: 60, timeSec: expect.closeTo(0.78, 0.5) },
    ]);
  });

  it('raises the level during a note and lowers it in silence', () => {
    const detector = createPitchDetector({ sampleRate: SAMPLE_RATE });

    detector.pushSamples(renderPianoSamples(createChord([60], 0)).subarray(0, SAMPLE_RATE / 5));
    expect(detector.getLevel()).toBeGreaterThan(0.5);

    detector.pushSamples(new Float32Array(SAMPLE_RATE));
    expect(detector.getLevel()).toBeLessThan(0.05);
  });

  it('rejects a missing sample rate', () => {
    expect(() => createPitchDetector({})).toThrow('sampleRate');
  });
});
