import { createTimeMap, normaliseTempoMap } from './tempo';

it('converts between beats and seconds across a tempo change', () => {
  const timeMap = createTimeMap([
    { startBeat: 0, bpm: 120 },
    { startBeat: 4, bpm: 60 },
  ]);
  expect([-1, 2, 6].map(timeMap.toSeconds)).toEqual([-0.5, 1, 4]);
  expect([-0.5, 1, 4].map(timeMap.toBeat)).toEqual([-1, 2, 6]);
});

it('keeps the last tempo at a beat and drops repeated tempos', () => {
  const tempos = [
    [4, 90],
    [0, 120],
    [0, 90],
  ].map(([startBeat, bpm]) => ({ startBeat, bpm }));
  expect(normaliseTempoMap(tempos)).toEqual([{ startBeat: 0, bpm: 90 }]);
});
