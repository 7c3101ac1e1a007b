import { UP } from '../model/orientVoices';
import {
  Accidental,
  GraceNote,
  GraceNoteGroup,
  ModifierContext,
  StaveNote,
  TickContext,
} from './vexflow';

const ACCIDENTAL_CODES = ['bb', 'b', 'n', '#', '##'];
const TREBLE_MIDDLE_LINE = 34;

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
  const { heads, valueBeats, stemDirection } = event;
  const duration = String(4 / valueBeats);
  if (heads.length === 0) {
    return new StaveNote({ keys: [toKey(getRestPosition(event))], duration, type: 'r' });
  }
  const keys = heads.map((head) => toKey(head.position));
  const staveNote = new StaveNote({ keys, duration, stemDirection }).setXShift(xShift);
  addAccidentals(staveNote, heads);
  if (event.graceHeads.length > 0) staveNote.addModifier(createGraceNoteGroup(event));
  return staveNote;
}

/**
 * Creates the VexFlow notes of one staff's column, with their accidentals and grace notes stacked
 * together. Returns `{staveNotes, tickContext, modifierWidth}`.
 */
export function createStaveNotes({ events, xShifts }) {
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
  return { staveNotes, tickContext, modifierWidth: modifierContext.getLeftShift() };
}
