import { getNoteName } from '../music/pitch';

const SOLFEGE_SYLLABLES = { C: 'Do', D: 'Re', E: 'Mi', F: 'Fa', G: 'Sol', A: 'La', B: 'Si' };

/**
 * Returns a note's name without its octave, or `null` when names are off. Solfège is fixed-do.
 *
 * @param {'off'|'letters'|'solfege'} noteNames
 */
export function getNoteLabel(noteNames, pitch, spelling) {
  if (noteNames === 'off') return null;
  const name = getNoteName(pitch, spelling);
  return noteNames === 'letters' ? name : SOLFEGE_SYLLABLES[name[0]] + name.slice(1);
}
