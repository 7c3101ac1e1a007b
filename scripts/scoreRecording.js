import { createPitchDetector, selectExpectedPitches } from '../src/domain/input/pitchDetector';
import { MAX_PITCH, MIN_PITCH } from '../src/domain/music/pitch';
import { assignRoles, MAX_MICROPHONE_CHORD_SIZE } from '../src/domain/practice/noteRoles';
import { createTimedMatcher } from '../src/domain/practice/timedMatcher';

const BUFFER_MS = 100;
const TRAILING_SILENCE_MS = 200;
// A score gives a chord's notes one onset. In a performance they are spread over about this long.
const CHORD_SPREAD_MS = 50;

function buildTakeNotes(expectedNotes) {
  const notes = expectedNotes
    .map(({ pitch, onsetSec }, index) => ({ pitch, index, startMs: onsetSec * 1000, hand: 'R' }))
    .sort((a, b) => a.startMs - b.startMs);
  let chordStartMs = -Infinity;
  for (const note of notes) {
    if (note.startMs - chordStartMs > CHORD_SPREAD_MS) chordStartMs = note.startMs;
    note.startMs = chordStartMs;
  }
  return assignRoles(notes, {
    hands: 'both',
    pitchRange: [MIN_PITCH, MAX_PITCH],
    maxChordSize: MAX_MICROPHONE_CHORD_SIZE,
  });
}

/**
 * Plays `samples` into a timed take that expects `[{pitch, onsetSec}]`, as the microphone would.
 *
 * @returns {{noteResults: ('hit'|'miss'|'not_scored')[], extraCount: number}}
 */
export function scoreRecording(samples, sampleRate, expectedNotes) {
  const notes = buildTakeNotes(expectedNotes);
  const noteResults = expectedNotes.map(() => 'not_scored');
  const unjudged = new Map(
    notes.map((note) => [note, { pitch: note.pitch, timeMs: note.startMs }])
  );
  let extraCount = 0;
  const matcher = createTimedMatcher({
    onJudgement({ note, result }) {
      noteResults[note.index] = result === 'hit' ? 'hit' : 'miss';
      unjudged.delete(note);
    },
    onExtra() {
      extraCount += 1;
    },
  });
  notes.forEach(matcher.addNote);

  const detector = createPitchDetector({ sampleRate });
  const toSampleIndex = (timeMs) => Math.round((timeMs * sampleRate) / 1000);
  const stream = new Float32Array(samples.length + toSampleIndex(TRAILING_SILENCE_MS));
  stream.set(samples);
  for (let startMs = 0; toSampleIndex(startMs) < stream.length; startMs += BUFFER_MS) {
    const endMs = startMs + BUFFER_MS;
    detector.setExpectedPitches(selectExpectedPitches([...unjudged.values()], startMs, endMs));
    const events = detector.pushSamples(
      stream.subarray(toSampleIndex(startMs), toSampleIndex(endMs))
    );
    for (const { type, pitch, timeSec } of events) {
      if (type === 'noteOn') matcher.pressKey(pitch, timeSec * 1000);
    }
  }
  matcher.expireNotes(Infinity);
  return { noteResults, extraCount };
}
