import { findBar, getBarBeats, getPickupBeats, getPulseBeats, getPulseCount } from './meter';

const BAR_TABLE = [
  { startBeat: 0, durationBeats: 1, timeSig: '3/4' },
  { startBeat: 1, durationBeats: 3, timeSig: '3/4' },
  { startBeat: 4, durationBeats: 3, timeSig: '3/4' },
];

it.each([
  ['3/4', 3, 1, 3],
  ['2/2', 4, 2, 2],
  ['6/8', 3, 1.5, 2],
  ['3/8', 1.5, 0.5, 3],
])('divides %s into its pulses', (timeSig, ...expected) => {
  expect([getBarBeats(timeSig), getPulseBeats(timeSig), getPulseCount(timeSig)]).toEqual(expected);
});

it('measures a pickup', () => {
  expect([getPickupBeats(BAR_TABLE), getPickupBeats(BAR_TABLE.slice(1))]).toEqual([1, 0]);
});

it('finds the bar of a beat, allowing for rounding', () => {
  expect([0, 0.9, 0.999999, 4, 99].map((beat) => findBar(BAR_TABLE, beat))).toEqual([
    1, 1, 2, 3, 3,
  ]);
});
