import { groupBars, listLoopRanges, mergeBarAccuracy } from './barHistory';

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

test.each([
  [{ isPaired: false }, '1-1 2-2 3-3 4-4'],
  [{ isPaired: true }, '1-2 3-4'],
  [{ isPaired: true, startsWithPickup: true }, '1-1 2-3 4-4'],
])('the loop ranges of four bars with %j are %s', (options, expectedRanges) => {
  const ranges = listLoopRanges([1, 4], options);
  expect(ranges.map((range) => range.join('-')).join(' ')).toBe(expectedRanges);
});
