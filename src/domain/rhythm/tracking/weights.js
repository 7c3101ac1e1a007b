// Weights are in units of log-odds. docs/import.md says how they were chosen.

/** How much each cue of `measureAccentCues` says that an onset is on a pulse. */
export const PULSE_ACCENT_WEIGHTS = {
  noteCount: -1.55, // negative, because `length` and `novelty` already grow with the count
  length: 2.8,
  depth: 0.64,
  loudness: 1.1,
  bassSpan: 1.43,
  melodySpan: 1.55,
  novelty: 1.1,
};

/** The same cues, for an onset on a downbeat. */
export const DOWNBEAT_ACCENT_WEIGHTS = {
  noteCount: -1.98,
  length: 2.09,
  depth: 0.62,
  loudness: 1.05,
  bassSpan: 1.42,
  melodySpan: 1.27,
  novelty: 1.7,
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
  accent: 0.32,
  isSilent: -0.87,
  nearHarmonyChange: 1.01,
  farHarmonyChange: 0.92,
  isLowestBass: 0.54,
  bassChange: 0.31,
  previousAccent: -0.22,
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
  evidencePerBar: 4.29,
  evidencePerPulse: 0.93,
  irregularShare: -2.41,
  groupAccent: 0.56,
  accentRepetition: 2.9,
  rhythmRepetition: 1.05,
  trackScore: 2.67,
  roughness: -0.39,
  silentShare: -2.22,
  barLength: -3.06,
  barLengthSquared: -2.61,
  barDensity: -2.83,
  barDensitySquared: -1.97,
  pulseLength: -2.45,
  pulseLengthSquared: -2.83,
  isTernary: 0.6,
  pulseAccent: 5.3,
  pulseDensity: -2.07,
  rivalEvidence: -0.66,
  alternation: 0.78,
  harmonyChange: 1.85,
  rivalHarmonyChange: -0.68,
  startsOnDownbeat: 0.65,
  bassRepetition: 0.45,
  downbeatAccent: 2.86,
  silentDownbeatShare: -1.29,
};

/** The prior of each of GROUPINGS, by name. */
export const METER_BIASES = {
  2: -0.71,
  3: 0.36,
  4: 0.89,
  '2x3': -0.21,
  '3x2': 0.37,
  '4x2': 0.33,
  '3x3': 0.04,
  '4x3': -1.07,
};
