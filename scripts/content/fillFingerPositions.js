import { getDiatonicIndex } from '../../src/domain/music/pitch';

const getStaffStep = ({ pitch, spelling }) => getDiatonicIndex(pitch, spelling);

/**
 * Fingers every note as a method book is read: a printed finger sets a five-finger position, and
 * the hand stays in it until the next printed finger. Throws for a note outside the position.
 */
export function fillFingerPositions(score) {
  const anchors = {};
  const notes = score.notes.map((note) => {
    if (note.finger) anchors[note.hand] = note;
    const anchor = anchors[note.hand];
    const direction = note.hand === 'R' ? 1 : -1;
    const finger =
      anchor && anchor.finger + direction * (getStaffStep(note) - getStaffStep(anchor));
    if (!(finger >= 1 && finger <= 5)) {
      throw new Error(
        `"${score.title}" bar ${note.bar}: pitch ${note.pitch} is outside the position of hand ${note.hand}`
      );
    }
    return { ...note, finger };
  });
  return { ...score, notes };
}
