import * as fc from 'fast-check';
import { createTestSession } from '../../../dev/testing/createTestSession';
import { buildTestLesson } from '../../../dev/testing/practiceFixtures';
import { getBarBeats } from '../../domain/music/meter';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 150 };
const BAR_COUNT = 4;
const STEPS_PER_BEAT = 12;

const barArbitrary = fc.integer({ min: 1, max: BAR_COUNT });
const takeArbitrary = fc.record({
  timeSig: fc.constantFrom('4/4', '3/4', '6/8', '5/4', '2/2'),
  pickupBeats: fc.constantFrom(0, 0.5, 1),
  bpm: fc.integer({ min: 60, max: 220 }),
  playOrder: fc.constantFrom([1, 2, 3, 4], [1, 2, 1, 2, 3, 4], [1, 2, 3, 1, 2, 4]),
  noteSeeds: fc.array(
    fc.tuple(
      fc.integer({ min: 58, max: 64 }),
      fc.nat(),
      fc.integer({ min: 1, max: 60 }),
      fc.constantFrom('L', 'R')
    ),
    { minLength: 1, maxLength: 50, size: 'max' }
  ),
  tempoPct: fc.integer({ min: 25, max: 150 }),
  hands: fc.constantFrom('L', 'R', 'both'),
  waitMode: fc.boolean(),
  countIn: fc.boolean(),
  loop: fc.option(
    fc.tuple(barArbitrary, barArbitrary).map((bars) => bars.sort()),
    { freq: 2 }
  ),
});

/** Lists the key presses of a perfect take, worked out from the bars without the product's timeline. */
function listPerfectPresses({ song, arrangement }, { hands, loop, bpm }) {
  const loopBars = song.barTable
    .map((_, index) => index + 1)
    .filter((bar) => loop && bar >= loop[0] && bar <= loop[1]);
  const presses = new Map();
  let elapsedBeats = 0;
  for (const bar of loop ? [...loopBars, ...loopBars] : song.playOrder) {
    const { startBeat, durationBeats } = song.barTable[bar - 1];
    for (const note of arrangement.notes) {
      if (note.bar !== bar || (hands !== 'both' && note.hand !== hands)) continue;
      const positionMs = ((elapsedBeats + note.startBeat - startBeat) * 60000) / bpm;
      presses.set(`${note.pitch}@${positionMs}`, { pitch: note.pitch, positionMs });
    }
    elapsedBeats += durationBeats;
  }
  return [...presses.values()];
}

function startTake({ timeSig, pickupBeats, bpm, playOrder, noteSeeds, countIn, ...options }) {
  const barBeats = getBarBeats(timeSig);
  const stepCount = ((pickupBeats || barBeats) + (BAR_COUNT - 1) * barBeats) * STEPS_PER_BEAT;
  const notes = noteSeeds.map(([pitch, seed, steps, hand]) => [
    pitch,
    (seed % stepCount) / STEPS_PER_BEAT,
    steps / STEPS_PER_BEAT,
    hand,
  ]);
  const lesson = buildTestLesson(notes, {
    barCount: BAR_COUNT,
    timeSig,
    pickupBeats,
    bpm,
    playOrder,
  });
  const practice = createTestSession(lesson, { options, settings: { countIn } });
  practice.session.play();
  return { ...practice, presses: listPerfectPresses(lesson, { ...options, bpm }) };
}

beforeEach(() => jest.useFakeTimers());

test('a perfect player scores 100 on any piece, tempo, hand, mode and loop', () => {
  fc.assert(
    fc.property(takeArbitrary, (take) => {
      const { presses, pressAt, endTake } = startTake(take);
      presses.forEach(({ pitch, positionMs }) => pressAt(pitch, positionMs));
      const score = endTake();
      if (presses.length === 0) expect(score).toBeNull();
      else expect(score).toMatchObject({ accuracy: 100, hits: presses.length, extras: 0 });
    }),
    PROPERTY_OPTIONS
  );
});

test('hits plus misses equals the scored notes, whatever is played', () => {
  const pressArbitrary = fc.tuple(fc.integer({ min: 57, max: 65 }), fc.nat(400));
  fc.assert(
    fc.property(
      takeArbitrary,
      fc.array(pressArbitrary, { maxLength: 40, size: 'max' }),
      (take, playing) => {
        const { presses, pressKey, record } = startTake({ ...take, waitMode: false, loop: null });
        for (const [pitch, delayMs] of playing) {
          jest.advanceTimersByTime(delayMs);
          pressKey(pitch);
        }
        jest.runAllTimers();
        expect(record.score ? record.score.hits + record.score.misses : 0).toBe(presses.length);
      }
    ),
    PROPERTY_OPTIONS
  );
});
