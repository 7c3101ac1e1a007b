import { transposeKeyFifths, transposeSpelling } from '../music/key';
import { foldIntoPianoRange } from '../music/pitch';
import { changeNote } from './workingNotes';

function transposePitch({ pitch, spelling }, semitones, fifthsShift) {
  const transposed = { pitch: foldIntoPianoRange(pitch + semitones) };
  if (spelling) transposed.spelling = transposeSpelling(spelling, fifthsShift);
  return transposed;
}

/**
 * Moves the notes, their spellings and the key signatures by `semitones`. Printed fingers are kept
 * for whole octaves only, because any other interval changes the pattern of black keys.
 */
export function transposeScore(score, semitones) {
  if (semitones === 0) return score;
  const barTable = score.barTable.map((bar) => ({
    ...bar,
    keyFifths: transposeKeyFifths(bar.keyFifths, semitones),
  }));
  const notes = score.notes.map((note) => {
    const fifthsShift = barTable[note.bar - 1].keyFifths - score.barTable[note.bar - 1].keyFifths;
    return changeNote(note, {
      ...transposePitch(note, semitones, fifthsShift),
      finger: semitones % 12 === 0 ? note.finger : undefined,
      graceNotes: note.graceNotes?.map((grace) => transposePitch(grace, semitones, fifthsShift)),
    });
  });
  return { ...score, barTable, notes };
}
