import { roundBeats } from '../../music/notes';
import { getEndBeat } from '../onsetGroups';
import { resizeNote } from '../workingNotes';

const MAX_TRILL_NOTE_SEC = 0.11;
const MAX_TRILL_SEMITONES = 2;
const MIN_TRILL_NOTE_COUNT = 6;

function countTrillNotes(line, startIndex) {
  let index = startIndex + 1;
  while (index < line.length) {
    const note = line[index];
    const previousNote = line[index - 1];
    const semitones = Math.abs(note.pitch - previousNote.pitch);
    const isAlternation =
      note.onsetSec - previousNote.onsetSec <= MAX_TRILL_NOTE_SEC &&
      note.durationSec <= MAX_TRILL_NOTE_SEC &&
      semitones > 0 &&
      semitones <= MAX_TRILL_SEMITONES &&
      (index - startIndex < 2 || note.pitch === line[index - 2].pitch);
    if (!isAlternation) break;
    index++;
  }
  return index - startIndex;
}

/** Replaces each written-out trill of a line with its first note, held for the trill's length. */
export function collapseTrills(line) {
  const collapsed = [];
  for (let index = 0; index < line.length;) {
    const note = line[index];
    const trillNoteCount = countTrillNotes(line, index);
    if (trillNoteCount < MIN_TRILL_NOTE_COUNT) {
      collapsed.push(note);
      index++;
    } else {
      index += trillNoteCount;
      collapsed.push(resizeNote(note, roundBeats(getEndBeat(line[index - 1]) - note.startBeat)));
    }
  }
  return collapsed;
}
