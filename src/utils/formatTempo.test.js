import { formatTempo } from './formatTempo';

test.each([
  ['3/4', 100, '120 bpm'],
  ['3/4', 60, '72 bpm'],
  ['6/8', 100, '80 bpm'],
  ['2/2', 100, '60 bpm'],
])('120 quarter notes a minute in %s at %i%% is %s', (timeSig, tempoPct, expectedText) => {
  expect(formatTempo({ bpm: 120, timeSig }, tempoPct)).toBe(expectedText);
});
