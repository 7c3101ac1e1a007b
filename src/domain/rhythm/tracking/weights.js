// `npm run bench -- tune-weights pulse DATA` prints the first two objects, and `meter` the third.

/** How much each cue of `measureAccentCues` says that an onset is on a beat. */
export const ACCENT_WEIGHTS = {
  noteCount: -1.59, // negative, because `length` and `novelty` already grow with the count
  length: 3.05,
  loudness: 0.73,
  novelty: 0.7,
  depth: 0.83,
  bassSpan: 1.04,
  melodySpan: 0.96,
};

/** The terms of the score that `trackPulses` maximises. */
export const TRACKING_COSTS = {
  longPeriod: 4.93, // discounts a candidate period, for each second of it
  pulseBonus: 2.107, // for each pulse that has an onset
  accentScale: 1.007,
  silentPulse: 1.247, // for each pulse that has none
  tempoChange: 0.404, // times the squared relative change of period, over the path's variance
  maxTempoChange: 8.302, // bounds that term, so that a path can cross a pause
  jitterShare: 0.015, // the least deviation of a path's period: a share of the pulse,
  jitterSec: 0.015, // and a constant part
  varianceRate: 0.094, // the weight of each step in the path's variance
  unsteadiness: 1.492, // for each step of a path with a high variance
  tempoMemory: 1.688, // the weight of earlier steps, against the last, in the path's period
  tempoDrift: 5.839, // times the squared relative distance from the candidate period
  divisionChange: 1.373, // between binary and ternary subdivision
  toleranceSec: 0.012, // expected timing error between pulses: a constant part,
  toleranceShare: 0.036, // and a share of the pulse
  half: 0.107, // this and the rest: an onset at that position between pulses
  quarter: 0.548,
  firstQuarter: 0.743,
  eighth: 1.113,
  third: 0.487,
  sixth: 0.869,
  stray: 1.612, // at no position of the grid
  anticipation: 1.032, // just before or after a pulse, as a grace note is
};

/** How much each cue of `measureMeterCues` favours a combination of pulse and grouping. */
export const METER_WEIGHTS = {
  trackScore: 1.52,
  groupingLogit: 0.46,
  expectedF1: 5.01,
  expectedRecall: 0.92,
  strongShare: 3.95,
  startsOnDownbeat: 0.96,
  barLength: -0.01,
  barLengthSquared: 0.35,
  barDensity: -0.15,
  barDensitySquared: -0.92,
};
