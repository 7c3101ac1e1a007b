const SHORT_PULSE_SEC = 0.34;
const LONG_PULSE_SEC = 0.85;

/**
 * The ways in which pulses form a bar: `groupCount` groups of `groupSize`. `binary` and `ternary`
 * give the meter for each subdivision of the pulse, and `fast` and `slow` those for a short and a
 * long binary pulse.
 */
export const GROUPINGS = [
  { name: '2', groupCount: 2, groupSize: 1, binary: '2/4', ternary: '6/8', slow: '4/4' },
  { name: '3', groupCount: 3, groupSize: 1, binary: '3/4', ternary: '9/8', fast: '3/8' },
  { name: '4', groupCount: 2, groupSize: 2, binary: '4/4', ternary: '12/8', fast: '2/4' },
  { name: '2x3', groupCount: 2, groupSize: 3, binary: '6/8', ternary: '6/8' },
  { name: '3x2', groupCount: 3, groupSize: 2, binary: '3/4', ternary: '3/4' },
  { name: '4x2', groupCount: 4, groupSize: 2, binary: '4/4', ternary: '4/4' },
  { name: '3x3', groupCount: 3, groupSize: 3, binary: '9/8', ternary: '9/8' },
  { name: '4x3', groupCount: 4, groupSize: 3, binary: '12/8', ternary: '12/8' },
];

export function getCandidateTimeSig({ grouping, track }) {
  if (track.isTernary) return grouping.ternary;
  if (track.periodSec < SHORT_PULSE_SEC) return grouping.fast ?? grouping.binary;
  if (track.periodSec > LONG_PULSE_SEC) return grouping.slow ?? grouping.binary;
  return grouping.binary;
}

export function getBarPulseCount({ groupCount, groupSize }) {
  return groupCount * groupSize;
}
