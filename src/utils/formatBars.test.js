import { formatBarList, formatBarRange, formatBarTitle, formatRangeLabel } from './formatBars';

const SONG_WITH_PICKUP = { barTable: [0, 1, 2, 3].map((displayNumber) => ({ displayNumber })) };

test.each([
  [[1, 1], 'the pickup', 'Pickup'],
  [[1, 2], 'the pickup and bar 1', 'Pickup–1'],
  [[1, 3], 'the pickup to bar 2', 'Pickup–2'],
  [[2, 2], 'bar 1', '1'],
  [[2, 4], 'bars 1–3', '1–3'],
])('range %j is "%s", labelled "%s"', (range, expectedText, expectedLabel) => {
  expect(formatBarRange(SONG_WITH_PICKUP, range)).toBe(expectedText);
  expect(formatRangeLabel(SONG_WITH_PICKUP, range)).toBe(expectedLabel);
});

test.each([
  [[2], 'bar 1'],
  [[2, 3, 4], 'bars 1, 2 and 3'],
  [[1, 4], 'the pickup and bar 3'],
])('list %j is "%s"', (bars, expectedText) => {
  expect(formatBarList(SONG_WITH_PICKUP, bars)).toBe(expectedText);
});

test.each([
  [1, 'Pickup'],
  [2, 'Bar 1'],
])('bar %i has the title "%s"', (bar, expectedTitle) => {
  expect(formatBarTitle(SONG_WITH_PICKUP, bar)).toBe(expectedTitle);
});
