// Weights are in units of log-odds. docs/import.md says how they were chosen.

/** How much each cue of `measureAccentCues` says that an onset is on a pulse. */
export const PULSE_ACCENT_WEIGHTS = {
  noteCount: -1.59, // negative, because `length` and `novelty` already grow with the count
  length: 2.97,
  depth: 0.62,
  loudness: 1.16,
  bassSpan: 1.38,
  melodySpan: 0.9,
  novelty: 1.07,
};

/** The same cues, for an onset on a downbeat. */
export const DOWNBEAT_ACCENT_WEIGHTS = {
  noteCount: -1.96,
  length: 2.22,
  depth: 0.62,
  loudness: 1.11,
  bassSpan: 1.38,
  melodySpan: 0.84,
  novelty: 1.61,
};

/** The terms of the score that `trackPulses` maximises. */
export const TRACKING_COSTS = {
  pulseBonus: 0.25, // for each pulse that has an onset
  accentScale: 1,
  silentPulse: 2.04, // for each pulse that has none
  tempoChange: 42.5, // times the squared relative change from the previous pulse
  maxTempoChange: 5.4, // bounds that term, so that a pause is survivable
  tempoDrift: 5, // times the squared relative distance from the candidate period
  divisionChange: 0.8, // between binary and ternary subdivision
  toleranceSec: 0.012, // expected timing error: a constant part,
  toleranceShare: 0.025, // and a share of the pulse
  half: 0.1, // this and the rest: an onset at that position between pulses
  quarter: 0.6,
  firstQuarter: 0.7,
  eighth: 1.8,
  third: 0.5,
  sixth: 0.84,
  stray: 1.63, // at no position of the grid
  anticipation: 1.5, // just before or after a pulse, as a grace note is
};

/** How much each cue of `measureDownbeatCues` says that a pulse starts a bar. */
export const DOWNBEAT_WEIGHTS = {
  accent: 0.33,
  isSilent: -0.79,
  nearHarmonyChange: 1.03,
  farHarmonyChange: 0.95,
  isLowestBass: 0.53,
  bassChange: 0.31,
  previousAccent: -0.21,
  nextAccent: -0.18,
};

/** The terms that `findDownbeats` adds to the evidence. */
export const BAR_COSTS = {
  offByOne: 4, // a bar one pulse too long or too short
  irregular: 8.1, // a bar that is longer still
  opening: 1.5, // a bonus for starting on a downbeat
};

/** How much each cue of `meterCues.js` favours a combination of pulse and grouping. */
export const METER_WEIGHTS = {
  evidencePerBar: 3.94,
  evidencePerPulse: 0.84,
  irregularShare: -2.58,
  groupAccent: 0.51,
  accentRepetition: 2.71,
  rhythmRepetition: 1.35,
  trackScore: 2.77,
  roughness: -0.4,
  silentShare: -1.57,
  barLength: -3.18,
  barLengthSquared: -2.68,
  barDensity: -3.1,
  barDensitySquared: -2.13,
  pulseLength: -2.5,
  pulseLengthSquared: -3.69,
  isTernary: 1.02,
  pulseAccent: 5.63,
  pulseDensity: -1.79,
  rivalEvidence: -0.62,
  alternation: 0.71,
  harmonyChange: 2.22,
  rivalHarmonyChange: -0.76,
  startsOnDownbeat: 0.73,
  bassRepetition: 0.69,
  downbeatAccent: 3.15,
  silentDownbeatShare: -1.35,
};

/** The prior of each of GROUPINGS, by name. */
export const METER_BIASES = {
  2: -0.88,
  3: 0.23,
  4: 0.91,
  '2x3': -0.03,
  '3x2': 0.53,
  '4x2': 0.87,
  '3x3': -0.71,
  '4x3': -0.91,
};
