import { readAttributes } from './readAttributes';
import { readBarline } from './readBarline';
import { readDirection, readSound } from './readDirections';
import { readNote } from './readNote';
import { getAttribute, getChildNumber, getChildren, getName } from './xml';

const MAX_GRACE_NOTE_COUNT = 16;

/** Creates the state that carries from one measure of a part to the next. */
export function createPart(partInfo) {
  return {
    ...partInfo,
    measures: [],
    divisions: null,
    staffCount: 1,
    clefSigns: {},
    transposition: { semitones: 0, fifthsShift: 0 },
    graceNotesByVoice: new Map(),
  };
}

/** Drum notation is not pitched, and tablature below a staff repeats that staff. */
function isPlayable(note, part) {
  const clefSign = part.clefSigns[note.staff];
  const isDuplicate = clefSign === 'TAB' && note.staff > 1;
  return note.sound !== null && clefSign !== 'percussion' && !isDuplicate;
}

function addGraceNote(note, part) {
  const graceNotes = part.graceNotesByVoice.get(note.voice) ?? [];
  if (note.isChordMember || graceNotes.length === MAX_GRACE_NOTE_COUNT) return;
  part.graceNotesByVoice.set(note.voice, [...graceNotes, note.sound]);
}

function addNote(note, part, measure, cursor) {
  if (note.isGrace) {
    if (isPlayable(note, part)) addGraceNote(note, part);
    return;
  }
  if (!note.isChordMember) {
    cursor.chord = [];
    cursor.chordOffsetBeats = cursor.offsetBeats;
    cursor.offsetBeats += note.durationBeats;
    // Some editors give a whole-bar rest the full meter even in a pickup.
    const field = note.isMeasureRest ? 'restBeats' : 'contentBeats';
    measure[field] = Math.max(measure[field], cursor.offsetBeats);
  }
  note.graceNotes = part.graceNotesByVoice.get(note.voice);
  part.graceNotesByVoice.delete(note.voice);
  if (!isPlayable(note, part) || note.durationBeats === 0) return;

  note.offsetBeats = cursor.chordOffsetBeats;
  measure.contentBeats = Math.max(measure.contentBeats, note.offsetBeats + note.durationBeats);
  note.clefSign = part.clefSigns[note.staff];
  note.chord = cursor.chord;
  cursor.chord.push(note);
  part.staffCount = Math.max(part.staffCount, note.staff);
  measure.notes.push(note);
}

function readMoveBeats(element, part) {
  return Math.max(0, getChildNumber(element, 'duration', 0)) / (part.divisions ?? 1);
}

/** Stops at the start of the measure, and records the excess in `cursor.overshootBeats`. */
function moveBackward(cursor, beats) {
  cursor.overshootBeats = Math.max(0, beats - cursor.offsetBeats);
  cursor.offsetBeats = Math.max(0, cursor.offsetBeats - beats);
}

/**
 * Some editors back up far past the start of the measure and return with long `forward` moves. A
 * move that exceeds the overshoot, or `contentBeats` of the measure so far, is such a return.
 */
function moveForward(cursor, beats, contentBeats) {
  const isReturn = beats > Math.min(cursor.overshootBeats, contentBeats);
  const returnedBeats = isReturn ? Math.min(beats, cursor.overshootBeats) : 0;
  cursor.overshootBeats -= returnedBeats;
  cursor.offsetBeats += beats - returnedBeats;
}

/** Reads one measure of `part`, with positions in beats from the start of the measure. */
export function readMeasure(measureElement, content, part) {
  const measure = {
    number: getAttribute(measureElement, 'number'),
    notes: [],
    tempos: [],
    marks: [],
    contentBeats: 0,
    restBeats: 0,
  };
  const cursor = { offsetBeats: 0, overshootBeats: 0, chordOffsetBeats: 0, chord: [] };
  for (const element of getChildren(content)) {
    switch (getName(element)) {
      case 'note':
        addNote(readNote(element, part), part, measure, cursor);
        break;
      case 'backup':
        moveBackward(cursor, readMoveBeats(element, part));
        break;
      case 'forward':
        moveForward(cursor, readMoveBeats(element, part), measure.contentBeats);
        measure.contentBeats = Math.max(measure.contentBeats, cursor.offsetBeats);
        break;
      case 'attributes':
        readAttributes(element, part, measure);
        break;
      case 'direction':
        readDirection(element, measure, cursor.offsetBeats);
        break;
      case 'sound':
        readSound(element, measure, cursor.offsetBeats);
        break;
      case 'barline':
        readBarline(element, measure);
        break;
    }
  }
  return measure;
}
