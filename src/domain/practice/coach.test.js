import {
  applyCoachTip,
  buildCoachTip,
  classifyTiming,
  findNextStep,
  findWeakestBars,
} from './coach';

const GOOD_TAKE = {
  level: 'easy',
  accuracy: 95,
  tempoPct: 100,
  hands: 'both',
  waitMode: false,
  loopA: null,
  loopB: null,
  isComplete: true,
  perBarAccuracy: [95, 95],
  perHandAccuracy: { L: 95, R: 95 },
};
const PIECE = { hasBothHands: true, hasNextLevel: true };

test.each([
  [
    [100, 50, 90, 60, 60, 100],
    [4, 5],
  ],
  [[80, 80, 100], null],
  [
    [70, 70, null, null, 100, 100],
    [1, 2],
  ],
  [
    [100, 100, null, 40, null],
    [4, 4],
  ],
  [[null, null], null],
])('the weakest bars of %j are %j', (perBarAccuracy, expectedBars) => {
  expect(findWeakestBars(perBarAccuracy)).toEqual(expectedBars);
});

test.each([
  [69.9, 100, 85],
  [50, 30, 25],
  [70, 100, undefined],
  [50, 25, undefined],
])('%d%% accuracy at %d%% tempo suggests tempo %s', (accuracy, tempoPct, expectedTempoPct) => {
  expect(buildCoachTip({ ...GOOD_TAKE, accuracy, tempoPct })?.suggestedTempoPct).toBe(
    expectedTempoPct
  );
});

test.each([
  [{ L: 60, R: 90 }, 'L'],
  [{ L: 90, R: 79.9 }, 'R'],
  [{ L: 60.4, R: 70.4 }, undefined],
  [{ L: null, R: 90 }, undefined],
])('the weak hand of %j is %s', (perHandAccuracy, expectedHand) => {
  expect(buildCoachTip({ ...GOOD_TAKE, perHandAccuracy })?.weakHand).toBe(expectedHand);
});

test('applying a tip sets the loop, the tempo and the weaker hand', () => {
  const tip = { loopBars: [3, 4], suggestedTempoPct: 85, weakHand: 'L' };
  expect(applyCoachTip(GOOD_TAKE, tip)).toMatchObject({ loop: [3, 4], tempoPct: 85, hands: 'L' });
});

test.each([
  [{ hands: 'R', waitMode: true }, 'bothHands', { hands: 'both' }],
  [{ waitMode: true }, 'waitModeOff', { waitMode: false }],
  [{ tempoPct: 95 }, 'faster', { tempoPct: 100 }],
  [{ isComplete: false, loopA: 1, loopB: 2 }, 'wholePiece', { loop: null }],
  [{}, 'nextLevel', { level: 'medium' }],
])('the step after a good take with %j is %s', (fields, kind, options) => {
  expect(findNextStep({ ...GOOD_TAKE, ...fields }, PIECE)).toMatchObject({ kind, options });
});

test.each([{ accuracy: 89.9 }, { level: 'pro' }])('there is no next step after %j', (fields) => {
  expect(findNextStep({ ...GOOD_TAKE, ...fields }, PIECE)).toBeNull();
});

test.each([
  [-40, 'rushing'],
  [40, 'dragging'],
  [10, 'steady'],
  [null, null],
])('a timing bias of %s ms is %s', (timingBiasMs, expectedClass) => {
  expect(classifyTiming({ timingBiasMs })).toBe(expectedClass);
});
