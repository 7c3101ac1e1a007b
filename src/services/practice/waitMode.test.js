import { createTestSession } from '../../../dev/testing/createTestSession';
import { buildTestLesson } from '../../../dev/testing/practiceFixtures';

const MELODY = [60, 62, 64, 65, 67, 69, 71, 72].map((pitch, beat) => [pitch, beat]);
const CHORD_THEN_NOTE = [...[60, 64, 67].map((pitch) => [pitch, 0]), [72, 1]];
const TWO_HANDS = [[60, 0], [62, 2], ...[48, 50, 52].map((pitch, beat) => [pitch, beat, 1, 'L'])];

function startWaiting(notes, { options, ...setup } = {}, songFields = {}) {
  const practice = createTestSession(buildTestLesson(notes, songFields), {
    options: { waitMode: true, ...options },
    ...setup,
  });
  practice.session.play();
  return practice;
}

const listCuePitches = (record) => record.cues.map((cue) => cue.pitch);

beforeEach(() => jest.useFakeTimers());

test('stops at a note until it is played, and counts a wrong key as an extra', () => {
  const { pressKey, getDuePitches, getState, endTake } = startWaiting(MELODY);
  pressKey(62);
  jest.advanceTimersByTime(10000);
  expect(getDuePitches()).toEqual([60]);
  expect(getState().scrollMs).toBe(0);
  pressKey(60);
  expect(getDuePitches()).toEqual([62]);
  expect(endTake()).toMatchObject({ hits: 1, misses: 0, extras: 1, meanTimingMs: null });
});

test('takes the pitches of a chord in any order', () => {
  const { pressKey, getDuePitches } = startWaiting(CHORD_THEN_NOTE);
  [67, 60].forEach((pitch) => pressKey(pitch));
  expect(getDuePitches()).toEqual([64]);
  pressKey(64);
  expect(getDuePitches()).toEqual([72]);
});

test('still waits for a pitch that was played before and is held by the pedal', () => {
  const { pressKey, getState, getDuePitches } = startWaiting([
    [60, 0],
    [60, 1],
  ]);
  pressKey(60);
  jest.advanceTimersByTime(5000);
  expect(getState().isWaiting).toBe(true);
  expect(getDuePitches()).toEqual([60]);
});

test('does not count a restruck chord as wrong keys', () => {
  const { pressKey, endTake } = startWaiting(CHORD_THEN_NOTE);
  [60, 64, 65].forEach((pitch) => pressKey(pitch));
  jest.advanceTimersByTime(1000);
  [60, 67, 64].forEach((pitch) => pressKey(pitch));
  expect(endTake()).toMatchObject({ hits: 3, extras: 1 });
});

test('counts a correct key played early, and playback catches up', () => {
  const { pressKey, getState } = startWaiting([
    [60, 0],
    [62, 4],
    [64, 5],
  ]);
  pressKey(60);
  pressKey(62);
  expect(getState()).toMatchObject({ scrollMs: 4000, playedBar: { bar: 2 } });
});

test('clicks once while waiting on a beat', () => {
  const { record } = startWaiting(MELODY, { options: { metronome: true } });
  jest.advanceTimersByTime(10000);
  expect(record.cues.map((cue) => cue.kind)).toEqual(['accent']);
});

test('does not click again when the awaited note is played', () => {
  const { record, pressKey } = startWaiting(MELODY, { options: { metronome: true } });
  pressKey(60);
  jest.advanceTimersByTime(10000);
  expect(record.cues.map((cue) => cue.kind)).toEqual(['accent', 'click']);
});

test('sounds the other hand after the learner’s note, never before', () => {
  const { record, pressKey } = startWaiting(TWO_HANDS, { options: { hands: 'R' } });
  jest.advanceTimersByTime(5000);
  expect(listCuePitches(record)).toEqual([]);
  pressKey(60);
  jest.advanceTimersByTime(5000);
  expect(listCuePitches(record)).toEqual([48, 50]);
  pressKey(62);
  expect(listCuePitches(record)).toEqual([48, 50, 52]);
});

test('plays no pitched sound on the microphone', () => {
  const { record, pressKey } = startWaiting(TWO_HANDS, {
    options: { hands: 'R' },
    input: { activeInput: 'mic' },
  });
  pressKey(60);
  jest.advanceTimersByTime(5000);
  expect(record.cues).toEqual([]);
});

test('does not count the unselected hand as extras', () => {
  const { pressKey, endTake } = startWaiting(TWO_HANDS, { options: { hands: 'R' } });
  [48, 60, 50, 62, 52].forEach((pitch) => pressKey(pitch));
  expect(endTake()).toMatchObject({ hits: 2, extras: 0, hands: 'R', isComplete: false });
});

test('moves the awaited notes with a seek', () => {
  const { session, getDuePitches } = startWaiting(MELODY);
  session.seek(2);
  expect(getDuePitches()).toEqual([67]);
});

test('moves the awaited notes to a new loop, and repeats them', () => {
  const { session, pressKey, getDuePitches } = startWaiting(MELODY);
  session.setOptions({ loop: [2, 2] });
  [67, 69, 71, 72].forEach((pitch) => pressKey(pitch));
  expect(getDuePitches()).toEqual([67]);
});

test('awaits a repeated bar again', () => {
  const { pressKey, getDuePitches } = startWaiting(MELODY, {}, { playOrder: [1, 1, 2] });
  [60, 62, 64, 65].forEach((pitch) => pressKey(pitch));
  expect(getDuePitches()).toEqual([60]);
});

test('stays in the second repeat through a seek and a change of hands', () => {
  const { session, pressKey, getState } = startWaiting(MELODY, {}, { playOrder: [1, 2, 1, 2] });
  [...MELODY, ...MELODY.slice(0, 5)].forEach(([pitch]) => pressKey(pitch));
  session.setOptions({ hands: 'R' });
  expect(getState().playedBar).toMatchObject({ bar: 2, barIndex: 3 });
  session.seek(1);
  expect(getState().playedBar).toMatchObject({ bar: 1, barIndex: 2 });
});

test('waits for a note that follows a long rest', () => {
  const { pressKey, getState } = startWaiting(
    [
      [60, 0],
      [62, 40],
    ],
    {},
    { barCount: 11 }
  );
  pressKey(60);
  jest.advanceTimersByTime(60000);
  expect(getState()).toMatchObject({ isWaiting: true, scrollMs: 40000 });
});

test('counts a skipped chord as missed, and moves on', () => {
  const { session, pressKey, getDuePitches, endTake } = startWaiting(CHORD_THEN_NOTE);
  pressKey(60);
  session.skipChord();
  expect(getDuePitches()).toEqual([72]);
  expect(endTake()).toMatchObject({ hits: 1, misses: 2 });
});

test('does not await a chord of five notes on the microphone', () => {
  const notes = [...[48, 55, 60, 64, 67].map((pitch) => [pitch, 0]), [72, 1]];
  const { pressKey, getDuePitches, endTake } = startWaiting(notes, {
    input: { activeInput: 'mic' },
  });
  expect(getDuePitches()).toEqual([72]);
  [48, 67, 72].forEach((pitch) => pressKey(pitch));
  expect(endTake()).toMatchObject({ hits: 1, misses: 0, extras: 0 });
});

test('does not await a note outside the player’s keyboard', () => {
  const { getDuePitches } = startWaiting(
    [
      [36, 0],
      [60, 0],
    ],
    { settings: { keyboardSize: 25 } }
  );
  expect(getDuePitches()).toEqual([60]);
});

test('gives haptic feedback on a wrong key and on each step', () => {
  const { record, pressKey } = startWaiting(CHORD_THEN_NOTE);
  [61, 60, 64, 67].forEach((pitch) => pressKey(pitch));
  expect(record.haptics).toEqual(['error', 'step']);
});

test('tells the detector the awaited chord, the next, and the unscored notes between', () => {
  const { session } = startWaiting(TWO_HANDS.slice(0, 4), { options: { hands: 'R' } });
  expect(session.listExpectedNotes()).toEqual([
    { pitch: 48, timeMs: null, isScored: false, isNext: false },
    { pitch: 60, timeMs: null, isScored: true, isNext: false },
    { pitch: 50, timeMs: null, isScored: false, isNext: true },
    { pitch: 62, timeMs: null, isScored: true, isNext: true },
  ]);
});
