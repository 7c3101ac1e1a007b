import { createTestSession } from '../../../dev/testing/createTestSession';
import { buildTestLesson } from '../../../dev/testing/practiceFixtures';

// One note a second at 100% tempo.
const PITCHES = [60, 62, 64, 65, 67, 69, 71, 72];
const MELODY = buildTestLesson(PITCHES.map((pitch, beat) => [pitch, beat]));

function startPlaying(setup, lesson = MELODY) {
  const practice = createTestSession(lesson, setup);
  practice.session.play();
  return practice;
}

function playFirstBar({ pressAt }, passIndex, noteCount = 4) {
  PITCHES.slice(0, noteCount).forEach((pitch, beat) =>
    pressAt(pitch, (passIndex * 4 + beat) * 1000)
  );
}

beforeEach(() => jest.useFakeTimers());

describe('a timed take', () => {
  test.each([25, 100, 150])('has a hit window of 150 ms of real time at %d%% tempo', (tempoPct) => {
    const { pressAt, advanceTo, endTake } = startPlaying({ options: { tempoPct } });
    [-150, 150, -152, 152].forEach((offsetMs, beat) =>
      pressAt(PITCHES[beat], beat * 1000, offsetMs)
    );
    advanceTo(3900);
    expect(endTake()).toMatchObject({
      hits: 2,
      extras: 2,
      missReasons: { early: 1, late: 1, wrongKey: 0, missed: 0 },
      meanTimingMs: 150,
    });
  });

  test('ends by itself after the last bar, and is complete', () => {
    const { pressAt, record } = startPlaying();
    PITCHES.forEach((pitch, beat) => pressAt(pitch, beat * 1000, -40));
    jest.advanceTimersByTime(2000);
    expect(record.score).toMatchObject({
      accuracy: 100,
      timingBiasMs: -40,
      isComplete: true,
      resumeBar: null,
      input: 'midi',
    });
  });

  test('scores only what was reached when it ends early', () => {
    const { pressAt, advanceTo, endTake } = startPlaying();
    pressAt(60, 0);
    advanceTo(4100);
    expect(endTake()).toMatchObject({
      hits: 1,
      misses: 3,
      perBarAccuracy: [25, null],
      isComplete: false,
      resumeBar: 2,
    });
  });

  test('has no score if no note was reached', () => {
    expect(startPlaying().endTake()).toBeNull();
  });

  test('is not complete if it resumed at a later bar', () => {
    const { record } = startPlaying({ startBar: 2 });
    jest.advanceTimersByTime(10000);
    expect(record.score).toMatchObject({ misses: 4, isComplete: false });
  });

  test('ignores keys pressed during the count-in', () => {
    const { pressAt, endTake } = startPlaying({ settings: { countIn: true } });
    pressAt(70, -2000);
    pressAt(60, 0);
    expect(endTake()).toMatchObject({ hits: 1, extras: 0 });
  });

  test('accepts a microphone note that is delivered late', () => {
    const { advanceTo, getTime, pressKey, endTake } = startPlaying({
      input: { activeInput: 'mic', deliveryDelayMs: 300 },
    });
    advanceTo(430);
    pressKey(60, getTime(140));
    expect(endTake()).toMatchObject({ hits: 1, misses: 0, extras: 0 });
  });

  test('loses no note to a pause', () => {
    const { session, pressAt, advanceTo, endTake } = startPlaying();
    pressAt(60, 0);
    advanceTo(1100);
    session.pause();
    jest.advanceTimersByTime(60000);
    session.play();
    pressAt(62, 1000);
    expect(endTake()).toMatchObject({ hits: 2, misses: 0, extras: 0 });
  });

  test('starts with its first note, and not with another key', () => {
    const { pressKey, pressAt, getState, endTake } = createTestSession(MELODY);
    pressKey(70);
    expect(getState().status).toBe('ready');
    pressKey(60);
    pressAt(62, 1000);
    expect(endTake()).toMatchObject({ hits: 2, extras: 0 });
  });

  test('reports the lowest tempo at which a note was scored', () => {
    const { session, pressAt, endTake } = startPlaying({ options: { tempoPct: 50 } });
    pressAt(60, 0);
    session.setOptions({ tempoPct: 100 });
    pressAt(62, 1000);
    expect(endTake()).toMatchObject({ hits: 2, tempoPct: 50 });
  });

  test('discards its score on a restart', () => {
    const { session, pressAt, getState } = startPlaying();
    pressAt(67, 4000);
    session.restart();
    expect(getState()).toMatchObject({ status: 'ready', hasScoredNotes: false, scrollMs: 0 });
  });

  test('publishes nothing on a frame in which no note or scroll step passes', () => {
    const { session, advanceTo } = startPlaying();
    advanceTo(520);
    const listener = jest.fn();
    session.store.subscribe(listener);
    advanceTo(740);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('the speed trainer', () => {
  const startTraining = (tempoPct) =>
    startPlaying({ options: { loop: [1, 1], tempoPct }, settings: { speedTrainer: true } });

  test('adds 5% after each pass at 90% or more, up to 100%', () => {
    const practice = startTraining(90);
    const tempos = [0, 1, 2, 3].map((passIndex) => {
      playFirstBar(practice, passIndex);
      return practice.getState().options.tempoPct;
    });
    expect(tempos).toEqual([90, 95, 100, 100]);
  });

  test('keeps the tempo after a pass below 90%', () => {
    const practice = startTraining(60);
    playFirstBar(practice, 0, 3);
    practice.advanceTo(6000);
    expect(practice.getState().options.tempoPct).toBe(60);
  });
});

describe('practised time', () => {
  test('stops 60 s after the last note, and runs again with the next', () => {
    const { session, record, pressKey } = startPlaying({ options: { waitMode: true } });
    jest.advanceTimersByTime(200000);
    expect(record.practisedSec).toBeCloseTo(60);
    pressKey(60);
    jest.advanceTimersByTime(7000);
    session.pause();
    expect(record.practisedSec).toBeCloseTo(67);
  });

  test('is reported by the take without the idle part of its duration', () => {
    const { pressKey, endTake } = startPlaying({ options: { waitMode: true } });
    jest.advanceTimersByTime(200000);
    pressKey(60);
    expect(endTake()).toMatchObject({ durationSec: 200, practisedSec: 60 });
  });

  test('does not accrue while paused', () => {
    const { session, record } = startPlaying();
    jest.advanceTimersByTime(2000);
    session.pause();
    jest.advanceTimersByTime(20000);
    expect(record.practisedSec).toBeCloseTo(2);
  });
});

describe('Listen', () => {
  test('plays both hands from the current bar, scores nothing, and returns there', () => {
    const { session, record, pressKey, getState } = createTestSession(MELODY, { startBar: 2 });
    session.startListening();
    const cues = record.tracks[0].listCues(Date.now(), Date.now() + 10000);
    expect(cues.map((cue) => cue.pitch)).toEqual([67, 69, 71, 72]);
    pressKey(67);
    jest.advanceTimersByTime(10000);
    expect(getState()).toMatchObject({
      status: 'ready',
      isListening: false,
      hasScoredNotes: false,
      playedBar: { bar: 2 },
    });
    expect(record.practisedSec).toBe(0);
  });
});

test('a seek outside the loop clears it', () => {
  const { session, getState } = createTestSession(MELODY, { options: { loop: [1, 1] } });
  session.seek(2);
  expect(getState()).toMatchObject({ options: { loop: null }, playedBar: { bar: 2 } });
});

test('the click of a loop stays on the beat for an hour', () => {
  const { record, getTime } = startPlaying({
    options: { loop: [1, 2], metronome: true, tempoPct: 70 },
  });
  const cues = record.tracks[0].listCues(getTime(0) - 1, getTime(0) + 3600000 - 1);
  expect(cues).toHaveLength(2520);
  expect(cues[2519].timeMs - cues[0].timeMs).toBeCloseTo(2519000 / 0.7, 2);
});
