import { isBassInstrument, isPiano, isVoice } from './instruments';

const MELODY_NAME = /melod|\blead\b|\btune\b|\btheme\b|\bsolo\b/i;
const BACKING_NAME = /back|harmon|chord|\bpad\b|arp|accomp|rhythm|echo|choir/i;
const MELODY_PITCH = 70;
const MAX_BASS_MEAN_PITCH = 57;
const MAX_ACCOMPANIMENT_NOTES_PER_BEAT = 3.5;
const MIN_ACCOMPANIMENT_COVERAGE = 0.4;

function findBest(parts, getScore) {
  return parts.reduce(
    (best, part) => (!best || getScore(part) > getScore(best) ? part : best),
    null
  );
}

/** A melody is a long, stepwise single line in the singing register. Names and lyrics outrank that. */
function scoreMelody(part) {
  const name = part.name ?? '';
  const isNamedMelody = (MELODY_NAME.test(name) || isVoice(part)) && !BACKING_NAME.test(name);
  return (
    6 * (part.lyricShare ?? 0) +
    (isNamedMelody ? 2 : 0) -
    (BACKING_NAME.test(name) ? 1 : 0) -
    (isBassInstrument(part) ? 3 : 0) +
    2.5 * part.coverage +
    2 * part.stepShare -
    0.6 * Math.min(part.notesPerChord - 1, 2) -
    Math.max(0, 0.4 - part.chordsPerBeat) * 3 -
    Math.max(0, part.chordsPerBeat - 2.5) * 0.5 -
    Math.max(0, MELODY_PITCH - part.meanPitch) / 8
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
  const accompaniment = findBest(
    bass ? backingParts.filter((part) => fitsBetween(part, melody, bass)) : backingParts,
    scoreAccompaniment
  );
  const getHand = (part, hand) => (part?.fitsOneHand ? hand : undefined);
  return [
    { part: melody, role: 'melody', hand: getHand(melody, 'R') },
    { part: bass, role: 'bass', hand: getHand(bass, 'L') },
    { part: accompaniment, role: 'accompaniment' },
  ].filter(({ part }) => part);
}
