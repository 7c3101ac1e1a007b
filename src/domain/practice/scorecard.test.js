import { computeAccuracy, createScorecard } from './scorecard';

test('weights an extra by half, and rounds to one decimal', () => {
  expect(computeAccuracy({ hits: 98, misses: 24, extras: 6 })).toBe(78.4);
  expect(computeAccuracy({ hits: 1, misses: 0, extras: 1 })).toBe(66.7);
});

test('has no accuracy for a bar or hand without a scored note', () => {
  const scorecard = createScorecard(2);
  scorecard.addJudgement({ note: { bar: 1, hand: 'R' }, result: 'hit', offsetMs: null });
  scorecard.addExtra(2, null);
  expect(scorecard.summarise()).toMatchObject({
    perBarAccuracy: [100, null],
    perHandAccuracy: { L: null, R: 100 },
  });
});

test('reports the mean absolute timing error, and its bias', () => {
  const scorecard = createScorecard(1);
  for (const offsetMs of [-100, 20]) {
    scorecard.addJudgement({ note: { bar: 1, hand: 'R' }, result: 'hit', offsetMs });
  }
  expect(scorecard.summarise()).toMatchObject({ meanTimingMs: 60, timingBiasMs: -40 });
});
