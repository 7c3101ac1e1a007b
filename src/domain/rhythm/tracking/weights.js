export const PULSE_ACCENT_WEIGHTS = {
  noteCount: 1.5,
  length: 1,
  depth: 0.5,
  loudness: 0.3,
  gapRatio: 0.3,
  bassSpan: 0.5,
  melodySpan: 0.5,
  novelty: 0.5,
};

export const TRACKING_COSTS = {
  pulseBonus: 0,
  accentScale: 1,
  silentPulse: 1.2,
  tempoChange: 25,
  maxTempoChange: 4,
  tempoDrift: 5,
  divisionChange: 0.8,
  toleranceSec: 0.012,
  toleranceShare: 0.025,
  half: 0.1,
  quarter: 0.6,
  firstQuarter: 0.7,
  eighth: 1.8,
  third: 0.5,
  sixth: 1.3,
  stray: 2.5,
  anticipation: 1.5,
};

export const DOWNBEAT_ACCENT_WEIGHTS = { ...PULSE_ACCENT_WEIGHTS };

export const DOWNBEAT_WEIGHTS = {
  accent: 0.7,
  isSilent: -1,
  nearHarmonyChange: 1,
  farHarmonyChange: 2,
  isLowestBass: 0.5,
  bassChange: 0.3,
  activityChange: 0,
  previousAccent: 0,
  nextAccent: 0,
};

export const BAR_COSTS = { offByOne: 4, irregular: 6, opening: 1.5 };

export const METER_WEIGHTS = {
  evidencePerBar: 1,
  evidencePerPulse: 1,
  irregularShare: -1,
  groupAccent: 0.5,
  accentRepetition: 1,
  rhythmRepetition: 1,
  trackScore: 2,
  roughness: -2,
  silentShare: -1,
  barLength: 0,
  barLengthSquared: -1,
  barDensity: 0,
  barDensitySquared: -0.5,
  pulseLength: 0,
  pulseLengthSquared: -0.5,
  isTernary: 0,
  pulseAccent: 0,
};

export const METER_BIASES = {
  2: 0,
  3: 0,
  4: 0,
  '2x3': 0,
  '3x2': 0,
  '4x2': 0,
  '3x3': -0.5,
  '4x3': -0.5,
};
