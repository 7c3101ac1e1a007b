import { launchProgressServices } from '../../../dev/testing/launchProgressServices';
import { LESSONS } from '../../../e2e/fixtures/courseTakes';
import { buildLesson } from '../../domain/arrangement/buildLesson';
import { indexLesson } from '../../domain/practice/lessonBars';
import { getExcerpt } from '../../domain/progress/excerpt';
import { runSteps } from '../../domain/steps';
import { createPracticeSession } from '../../services/practice/createPracticeSession';
import { createStore } from '../../utils/createStore';
import { BUILTIN_SONGS, getBuiltinSource } from '../catalogue';
import { COURSE_UNITS } from '.';

const WRONG_KEY_INTERVAL = 8;
const TIMING_ERRORS_MS = [0, 60, -40, 20, 90, -70];
const FINAL_BAR_MS = 10000;

const getSummary = (songId) => BUILTIN_SONGS.find((song) => song.id === songId);

function buildPiece({ songId, level }) {
  const { song, arrangements } = runSteps(buildLesson(getBuiltinSource(songId)));
  return { song, arrangement: arrangements.find((other) => other.level === level) };
}

/** Returns the key presses of a learner who is a little off the beat and sometimes hits a wrong key. */
function listKeyPresses({ bars, playOrder, convertBeatToMs }) {
  const presses = [];
  let barStartMs = 0;
  for (const bar of playOrder.map((barNumber) => bars[barNumber - 1])) {
    for (const { pitch, startBeat } of bar.notes) {
      const errorMs = TIMING_ERRORS_MS[Math.floor(startBeat) % TIMING_ERRORS_MS.length];
      const timeMs = barStartMs + convertBeatToMs(startBeat) - bar.startMs + errorMs;
      if ((presses.length + 1) % WRONG_KEY_INTERVAL === 0) presses.push({ pitch: 108, timeMs });
      presses.push({ pitch, timeMs });
    }
    barStartMs += bar.durationMs;
  }
  return presses;
}

/** Plays `lesson` through the practice engine, and returns the take. */
function playLesson(lesson, { practiceTime, adapters: { clock } }) {
  const { song, arrangement } = buildPiece(lesson);
  const indexedLesson = indexLesson(song, arrangement);
  const { songId, level, hands, waitMode } = lesson;
  const onTakeEnd = jest.fn();
  const session = createPracticeSession(
    {
      lesson: indexedLesson,
      options: { hands, waitMode, tempoPct: 100, loop: null, metronome: false },
      requiredHands: hands,
      onTakeEnd,
    },
    {
      clock,
      practiceTime,
      haptics: { play: jest.fn() },
      sound: { playCue: jest.fn(), playTrack: jest.fn() },
      inputs: { store: createStore({ activeInput: 'midi', deliveryDelayMs: 0 }) },
      settings: { store: createStore({ keyboardSize: 61 }) },
    }
  );

  const presses = listKeyPresses(indexedLesson);
  presses.forEach(({ pitch, timeMs }, pressIndex) => {
    clock.advance(timeMs - (presses[pressIndex - 1]?.timeMs ?? timeMs));
    session.pressKey({ pitch, timeMs: clock.now(), input: 'midi' });
  });
  clock.advance(FINAL_BAR_MS);
  jest.runOnlyPendingTimers();
  return { songId, level, ...onTakeEnd.mock.calls[0][0] };
}

describe('the course', () => {
  it('has 10 units of at least 5 lessons', () => {
    expect(COURSE_UNITS).toHaveLength(10);
    expect(COURSE_UNITS.filter((unit) => unit.lessons.length < 5)).toEqual([]);
  });

  it('gives each lesson a piece of its own', () => {
    expect(new Set(LESSONS.map(({ songId }) => songId)).size).toBe(LESSONS.length);
  });

  it('ends with a classic', () => {
    expect(getSummary(LESSONS[LESSONS.length - 1].songId).collection).toBe('classics');
  });

  it('never changes difficulty by more than one step', () => {
    const difficulties = LESSONS.map(
      ({ songId, level }) => getSummary(songId).levels[level].difficulty
    );
    const isJump = (_, index) => Math.abs(difficulties[index] - difficulties[index - 1]) > 1;

    expect(LESSONS.filter(isJump).map(({ id }) => id)).toEqual([]);
  });

  it('loops each warm-up whole', () => {
    for (const { warmUp } of COURSE_UNITS) {
      expect(warmUp.loop).toEqual([1, getSummary(warmUp.songId).bars]);
    }
  });

  it('can be completed in order by a learner who makes mistakes', async () => {
    const services = await launchProgressServices();
    await services.entitlement.purchase('fermata.plus.yearly');
    jest.useFakeTimers();

    for (const lesson of LESSONS) {
      expect(services.course.describe().currentLesson.id).toBe(lesson.id);
      const take = playLesson(lesson, services);
      expect(take.accuracy).toBeLessThan(100);
      await services.takes.saveTake(take);
    }

    jest.useRealTimers();
    expect(services.course.describe().currentLesson).toBeNull();
  });
});

describe.each(LESSONS.map((lesson) => [lesson.id, lesson]))('lesson %s', (_, lesson) => {
  const piece = buildPiece(lesson);

  it('uses exactly the hands that it names', () => {
    const hands = new Set(piece.arrangement.notes.map((note) => note.hand));

    expect(hands.size === 2 ? 'both' : [...hands][0]).toBe(lesson.hands);
  });

  it('keeps its chosen fingering', () => {
    const fingeredNotes = getBuiltinSource(lesson.songId).notes.filter((note) => note.finger);
    const getFinger = ({ id }) => piece.arrangement.notes.find((note) => note.id === id)?.finger;

    expect(fingeredNotes.length).toBeGreaterThan(0);
    expect(fingeredNotes.map(getFinger)).toEqual(fingeredNotes.map((note) => note.finger));
  });

  it('illustrates bars that hold notes', () => {
    expect(getExcerpt(piece, lesson).notes.length).toBeGreaterThan(1);
  });
});
