import { isBassInstrument, isNamedVoice, isPiano } from './instruments';

const MELODY_NAME = /melod|\bmel\b|\btune\b|\btheme\b/i;
// These also name a guitar or a saxophone that plays only between the verses.
const FEATURED_NAME = /\blead\b|\bsolo\b/i;
const BACKING_NAME =
  /back|harmon(?!ica)|\bharm\b|chord|\bpad\b|\barp|\bacc(\b|omp)|rh?yth|echo|choir|chorus/i;
// A man's voice is often sequenced at its real pitch, around middle C.
const MELODY_PITCH = 62;
const MAX_BASS_MEAN_PITCH = 57;
const MAX_ACCOMPANIMENT_NOTES_PER_BEAT = 3.5;
const MIN_ACCOMPANIMENT_COVERAGE = 0.4;
const MIN_STEADY_BASS_COVERAGE = 0.85;

function findBest(parts, getScore) {
  return parts.reduce(
    (best, part) => (!best || getScore(part) > getScore(best) ? part : best),
    null
  );
}

function scoreMelodyName(part) {
  const name = part.name ?? '';
  if (BACKING_NAME.test(name)) return -1;
  if (MELODY_NAME.test(name) || isNamedVoice(part)) return 2.5;
  return FEATURED_NAME.test(name) ? 1 : 0;
}

/**
 * A melody is a long, loud, stepwise single line in the singing register. Names and lyrics outrank
 * that. A voice program is no evidence, because sequencers use it for the backing singers.
 */
function scoreMelody(part) {
  return (
    6 * (part.lyricShare ?? 0) +
    scoreMelodyName(part) -
    (isBassInstrument(part) ? 3 : 0) +
    2.5 * part.coverage +
    2 * part.stepShare +
    2 * part.loudness -
    0.9 * Math.min(part.notesPerChord - 1, 2) -
    Math.max(0, 0.7 - part.chordsPerBeat) * 3 -
    Math.max(0, part.chordsPerBeat - 1.75) * 0.5 -
    Math.max(0, MELODY_PITCH - part.meanPitch) / 6
  );
}

function scoreBass(part) {
  const instrumentScore = isBassInstrument(part) ? 1 : 0;
  return instrumentScore + 3 * part.coverage - (part.notesPerChord - 1) - part.meanPitch / 12;
}

function scoreAccompaniment(part) {
  const notesPerBeat = part.notesPerChord * part.chordsPerBeat;
  const chordScore = Math.min(part.notesPerChord, 3) / 3;
  return 2 * part.coverage + chordScore + (isPiano(part) ? 0.5 : 0) - notesPerBeat / 4;
}

/** Two hands that already hold melody and bass can add only sparse chords between them. */
function fitsBetween(part, melody, bass) {
  return (
    part.coverage >= MIN_ACCOMPANIMENT_COVERAGE &&
    part.notesPerChord * part.chordsPerBeat <= MAX_ACCOMPANIMENT_NOTES_PER_BEAT &&
    part.meanPitch < melody.meanPitch - 1 &&
    part.meanPitch > bass.meanPitch + 3
  );
}

/** Returns `{part, role, hand}` for the melody, the bass and at most one accompanying part. */
export function chooseBandParts(parts) {
  const melody = findBest(parts, scoreMelody);
  const backingParts = parts.filter((part) => part !== melody);
  const lowParts = backingParts.filter(
    (part) => part.meanPitch <= Math.min(MAX_BASS_MEAN_PITCH, melody.meanPitch)
  );
  const bass = findBest(lowParts, scoreBass);
  // Where the bass rests for long, the left hand needs another part, even a dense one.
  const isCandidate = (part) =>
    !bass ||
    fitsBetween(part, melody, bass) ||
    (bass.coverage < MIN_STEADY_BASS_COVERAGE && part.coverage > MIN_STEADY_BASS_COVERAGE);
  const accompaniment = findBest(backingParts.filter(isCandidate), scoreAccompaniment);
  const getHand = (part, hand) => (part?.fitsOneHand ? hand : undefined);
  return [
    { part: melody, role: 'melody', hand: getHand(melody, 'R') },
    { part: bass, role: 'bass', hand: getHand(bass, 'L') },
    { part: accompaniment, role: 'accompaniment' },
  ].filter(({ part }) => part);
}
