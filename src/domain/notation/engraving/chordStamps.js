import { UP } from '../model/orientVoices';
import { moveStamp } from './moveStamp';
import {
  Accidental,
  createStave,
  GraceNote,
  GraceNoteGroup,
  ModifierContext,
  recordStamp,
  StaveNote,
  TickContext,
} from './vexflow';

const ACCIDENTAL_CODES = ['bb', 'b', 'n', '#', '##'];
const TREBLE_MIDDLE_LINE = 34;
// VexFlow lengthens the stem of a chord that lies further than this from the middle line.
const MAX_PLAIN_STEM_DISTANCE = 7;

let sharedStave;

/** Every note goes to VexFlow in the treble clef, by staff position, whatever clef is drawn. */
function toKey(position) {
  const diatonicIndex = TREBLE_MIDDLE_LINE + position;
  const octave = Math.floor(diatonicIndex / 7);
  return `${'cdefgab'[diatonicIndex - 7 * octave]}/${octave}`;
}

function addAccidentals(staveNote, heads) {
  heads.forEach(({ accidental }, index) => {
    if (accidental === undefined) return;
    staveNote.addModifier(new Accidental(ACCIDENTAL_CODES[accidental + 2]), index);
  });
  return staveNote;
}

function createGraceNoteGroup({ graceHeads, isShared, stemDirection }) {
  const isSingle = graceHeads.length === 1;
  const graceNotes = graceHeads.map((head) => {
    const graceNote = new GraceNote({
      keys: [toKey(head.position)],
      duration: isSingle ? '8' : '16',
      slash: isSingle,
      stemDirection: isShared ? stemDirection : UP,
    });
    return addAccidentals(graceNote, [head]);
  });
  return new GraceNoteGroup(graceNotes).beamNotes();
}

export function getRestPosition({ restPosition, valueBeats }) {
  return restPosition ?? (valueBeats === 4 ? 2 : 0);
}

function createStaveNote(event, xShift) {
  const { heads, valueBeats, stemDirection, isBeamed } = event;
  const duration = String(isBeamed ? 4 : 4 / valueBeats);
  if (heads.length === 0) {
    return new StaveNote({ keys: [toKey(getRestPosition(event))], duration, type: 'r' });
  }
  const keys = heads.map((head) => toKey(head.position));
  const staveNote = new StaveNote({ keys, duration, stemDirection }).setXShift(xShift);
  if (isBeamed) staveNote.getStem().setVisibility(false);
  addAccidentals(staveNote, heads);
  if (event.graceHeads.length > 0) staveNote.addModifier(createGraceNoteGroup(event));
  return staveNote;
}

function drawChords({ events, xShifts }, context, tags) {
  const tickContext = new TickContext();
  const modifierContext = new ModifierContext();
  const staveNotes = events.map((event, index) => {
    const staveNote = createStaveNote(event, xShifts[index]);
    // The note is not a member of the context, which would move it and could reverse its stem.
    staveNote.getModifiers().forEach((modifier) => modifierContext.addMember(modifier));
    staveNote.setModifierContext(modifierContext);
    tickContext.addTickable(staveNote, index);
    return staveNote;
  });
  tickContext.preFormat();

  sharedStave ??= createStave();
  staveNotes.forEach((staveNote) => staveNote.setStave(sharedStave));
  tickContext.setX(-staveNotes[0].getAbsoluteX());
  staveNotes.forEach((staveNote, eventIndex) => {
    events[eventIndex].heads.forEach((_, headIndex) => {
      tags.set(staveNote.noteHeads[headIndex].getAttribute('id'), { eventIndex, headIndex });
    });
    staveNote.setContext(context).draw();
  });
  return { modifierWidth: modifierContext.getLeftShift() };
}

function describeHeads(heads) {
  return heads.map(({ position, accidental }) => `${position}:${accidental ?? ''}`).join();
}

function describeShape(event) {
  const { heads, graceHeads, valueBeats, stemDirection, isBeamed, isShared } = event;
  if (heads.length === 0) return `rest ${valueBeats} ${getRestPosition(event)}`;
  const graces = graceHeads.length > 0 ? `${describeHeads(graceHeads)} ${isShared}` : '';
  return `${isBeamed ? 'beamed' : valueBeats} ${stemDirection} ${describeHeads(heads)} ${graces}`;
}

function recordChords(cell) {
  const cacheKey = `${cell.events.map(describeShape).join('|')} ${cell.xShifts}`;
  return recordStamp(cacheKey, (context, tags) => drawChords(cell, context, tags));
}

/** True if the event looks the same at any height, apart from its ledger lines. */
function isMovable({ heads, graceHeads, stemDirection, isBeamed }) {
  if (graceHeads.length > 0) return false;
  const tipHead = heads[stemDirection === UP ? heads.length - 1 : 0];
  return isBeamed || -stemDirection * tipHead.position <= MAX_PLAIN_STEM_DISTANCE;
}

function lowerEvent({ heads, graceHeads, valueBeats, stemDirection, isBeamed }, stepCount) {
  const loweredHeads = heads.map(({ position, accidental }) => ({
    position: position - stepCount,
    accidental,
  }));
  return { heads: loweredHeads, graceHeads, valueBeats, stemDirection, isBeamed };
}

export function getRestStamp(rest) {
  return recordChords({ events: [rest], xShifts: [0] });
}

/**
 * Returns the stamp of the one or two `chords` that a staff starts in a column, at x = 0: heads,
 * ledger lines, accidentals, grace notes, and the stems and flags of unbeamed notes. A head's tag
 * is `{eventIndex, headIndex}`, and `modifierWidth` is the width needed on the left.
 */
export function getChordStamp({ chords: events, xShifts }) {
  if (!events.every(isMovable)) return recordChords({ events, xShifts });
  // A shape is recorded once, on the middle line, and serves every pitch.
  const stepCount = events[0].heads[0].position;
  const loweredEvents = events.map((event) => lowerEvent(event, stepCount));
  if (!loweredEvents.every(isMovable)) return recordChords({ events, xShifts });
  return moveStamp(recordChords({ events: loweredEvents, xShifts }), stepCount, events);
}
