import { groupBars, mergeBarAccuracy } from './barHistory';

test('averages each bar over the three latest takes that scored it', () => {
  const takes = [
    [0, 40, null],
    [60, null, null],
    [80, null, null],
    [100, null, null],
  ].map((perBarAccuracy, index) => ({
    perBarAccuracy,
    startedAt: `2027-01-0${index + 1}T10:00:00Z`,
  }));
  expect(mergeBarAccuracy(takes, 3)).toEqual([80, 40, null]);
});

test('keeps a weak bar visible when bars are grouped', () => {
  expect(groupBars([100, 20, 100, null, null], 2)).toEqual([
    { firstBar: 1, lastBar: 3, accuracy: 20 },
    { firstBar: 4, lastBar: 5, accuracy: null },
  ]);
});
