import { listBarPulses } from './barPulses';

/** Lists a bar of four pulses from a track with a mean period of 1 s. */
function listBar(pulseTimes, onsetCounts) {
  const pulses = onsetCounts.map((onsetCount, index) => {
    return { onsetCount, periodSec: pulseTimes[index + 1] - pulseTimes[index] };
  });
  return listBarPulses({ pulses, pulseTimes, periodSec: 1 }, 0, pulses.length, 4);
}

it('drops a silent surplus pulse as a pause', () => {
  expect(listBar([0, 1, 2, 3, 4, 5], [1, 1, 1, 1, 0])).toEqual([0, 1, 2, 3]);
});

it('reads a played surplus pulse as slowing down', () => {
  expect(listBar([0, 1, 2, 3, 4, 5], [1, 1, 1, 1, 1])).toEqual([0, 1.25, 2.5, 3.75]);
});

it('completes a bar whose long note was cut short', () => {
  expect(listBar([0, 1, 2, 3], [1, 1, 0])).toEqual([0, 1, 2, 2.5]);
});

it('halves an overlong pulse of a short bar', () => {
  expect(listBar([0, 1, 2.5, 3.5], [1, 2, 1])).toEqual([0, 1, 1.75, 2.5]);
});

it('keeps a short bar that is played in time', () => {
  expect(listBar([0, 1, 2, 3], [1, 1, 1])).toEqual([0, 1, 2]);
});
