import { getKeyAlter, spellPitch } from '../../music/key';
import { getDiatonicIndex, getPitch, getPitchClass } from '../../music/pitch';

function matchesPitch(spelling, pitch) {
  return Boolean(spelling) && getPitchClass(getPitch(spelling, 0) - pitch) === 0;
}

/** Returns `{step, alter, diatonicIndex}` for a note: its own spelling, or else that of `key`. */
export function spellNote({ pitch, spelling: noteSpelling }, key) {
  const spelling = matchesPitch(noteSpelling, pitch)
    ? noteSpelling
    : spellPitch(pitch, key.fifths, key.mode);
  const diatonicIndex = getDiatonicIndex(pitch, spelling);
  return { step: spelling.step, alter: spelling.alter, diatonicIndex };
}

/**
 * Sets `accidental` (-2 to 2) on the heads of one staff that need one. `chords` holds the heads
 * struck together, in time order. A note that `previousSpellings`, those of the bar before, left
 * altered gets a courtesy accidental.
 */
export function markAccidentals(chords, keyFifths, previousSpellings) {
  const alters = new Map();
  for (const { diatonicIndex, step, alter } of previousSpellings) {
    if (alter === getKeyAlter(step, keyFifths)) alters.delete(diatonicIndex);
    else alters.set(diatonicIndex, null);
  }
  for (const heads of chords) {
    const marked = [];
    for (const head of heads) {
      const { diatonicIndex, step, alter } = head.spelling;
      const isOnSameLine = (other) => other.spelling.diatonicIndex === diatonicIndex;
      const currentAlter = alters.has(diatonicIndex)
        ? alters.get(diatonicIndex)
        : getKeyAlter(step, keyFifths);
      const hasClash = heads.some((other) => isOnSameLine(other) && other.spelling.alter !== alter);
      const isMarked = marked.some((other) => isOnSameLine(other) && other.accidental === alter);
      if ((alter !== currentAlter || hasClash) && !isMarked) {
        head.accidental = alter;
        marked.push(head);
      }
      alters.set(diatonicIndex, hasClash ? null : alter);
    }
  }
}
