import { BEAT_EPSILON } from '../music/meter';
import { getKeyAlter, spellPitch } from '../music/key';
import { MAX_PITCH, MIN_PITCH } from '../music/pitch';

const THIRDS = [3, 4];
const WIDER_INTERVALS = [5, 7, 8, 9, 12];

export function startTogether(first, second) {
  return Math.abs(first.startBeat - second.startBeat) < BEAT_EPSILON;
}

function isFreePitch(notes, note, pitch) {
  return (
    pitch >= MIN_PITCH &&
    pitch <= MAX_PITCH &&
    !notes.some((other) => other.pitch === pitch && startTogether(other, note))
  );
}

/**
 * Returns the correction that moves `note` by `stepSemitones`, and further past any key that is
 * struck with it, since two notes on one key would merge. Returns null at the keyboard's end.
 */
export function createPitchCorrection(notes, note, stepSemitones) {
  let pitch = note.pitch + stepSemitones;
  while (pitch >= MIN_PITCH && pitch <= MAX_PITCH) {
    if (isFreePitch(notes, note, pitch)) {
      return { type: 'pitch', noteId: note.id, semitones: pitch - note.pitch };
    }
    pitch += stepSemitones;
  }
  return null;
}

/** Returns the correction that adds the nearest free chord tone in the key, inside the hands. */
export function createAddCorrection(notes, note, keyFifths) {
  const direction = note.hand === 'R' ? -1 : 1;
  const intervals = [...THIRDS, ...WIDER_INTERVALS];
  const semitones = [direction, -direction]
    .flatMap((sign) => intervals.map((interval) => sign * interval))
    .find((interval) => {
      const { step, alter } = spellPitch(note.pitch + interval, keyFifths);
      return (
        alter === getKeyAlter(step, keyFifths) && isFreePitch(notes, note, note.pitch + interval)
      );
    });
  return semitones === undefined ? null : { type: 'add', noteId: note.id, semitones };
}
