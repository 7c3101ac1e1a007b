import { ImportError } from '../../ImportError';
import { transposeSpelling } from '../../music/key';
import { foldIntoPianoRange, getPitch } from '../../music/pitch';
import { NOTE_TYPE_BEATS } from './noteTypes';
import {
  findChild,
  findChildren,
  getAttribute,
  getChildNumber,
  getChildren,
  getChildText,
  getName,
  getText,
} from './xml';

const STEP = /^[A-G]$/;

function readPitch(element, transposition) {
  const step = getChildText(element, 'step').toUpperCase();
  const octave = getChildNumber(element, 'octave', NaN);
  if (!STEP.test(step) || !Number.isInteger(octave)) {
    throw new ImportError('unreadable', `Invalid pitch: step "${step}", octave ${octave}`);
  }
  // A microtone takes the key nearer to its natural.
  const exactAlter = getChildNumber(element, 'alter', 0);
  const written = { step, alter: Math.trunc(exactAlter) + 0 };
  return {
    pitch: foldIntoPianoRange(getPitch(written, octave) + transposition.semitones),
    spelling: transposeSpelling(written, transposition.fifthsShift),
  };
}

function readTie(element, note) {
  const type = getAttribute(element, 'type');
  note.startsTie ||= type === 'start' || type === 'continue';
  note.stopsTie ||= type === 'stop' || type === 'continue';
}

/** One finger per line of text. Of a substitution such as "4-5", the first finger strikes the key. */
function readFingers(fingering) {
  const isAlternative = ['substitution', 'alternate'].some(
    (name) => getAttribute(fingering, name) === 'yes'
  );
  if (isAlternative) return [];
  return getText(fingering)
    .split('\n')
    .map((line) => Number(/\d/.exec(line)?.[0]))
    .filter((finger) => finger >= 1 && finger <= 5);
}

function readNotations(notations, note) {
  for (const child of getChildren(notations)) {
    if (child.tied) readTie(child, note);
    else if (child.technical && !findChild(child, 'string')) {
      note.fingers.push(...findChildren(child, 'fingering').flatMap(readFingers));
    }
  }
}

/** The length that the printed value gives, for a note with no `duration` or no `divisions` yet. */
function readPrintedBeats(element) {
  const typeBeats = NOTE_TYPE_BEATS.get(getChildText(element, 'type')) ?? 0;
  const tuplet = findChild(element, 'time-modification');
  const tupletRatio =
    getChildNumber(tuplet, 'normal-notes', 1) / (getChildNumber(tuplet, 'actual-notes', 1) || 1);
  return typeBeats * (2 - 1 / 2 ** findChildren(element, 'dot').length) * tupletRatio;
}

/**
 * Reads a `note` element. `sound` is `{pitch, spelling}`, or null for a rest or a drum. Cue notes
 * count as notes, because editors export the small notes of a cadenza as cues.
 */
export function readNote(element, part) {
  const note = {
    sound: null,
    durationBeats: 0,
    staff: 1,
    voice: '1',
    isChordMember: false,
    isGrace: false,
    isMeasureRest: false,
    startsTie: false,
    stopsTie: false,
    fingers: [],
  };
  for (const child of getChildren(element)) {
    switch (getName(child)) {
      case 'pitch':
        note.sound = readPitch(child, part.transposition);
        break;
      case 'duration':
        note.durationBeats = Number(getText(child)) / (part.divisions ?? 1);
        break;
      case 'staff':
        note.staff = Number(getText(child)) || 1;
        break;
      case 'voice':
        note.voice = getText(child);
        break;
      case 'chord':
        note.isChordMember = true;
        break;
      case 'grace':
        note.isGrace = true;
        break;
      case 'rest':
        note.isMeasureRest = getAttribute(child, 'measure') === 'yes';
        break;
      case 'tie':
        readTie(child, note);
        break;
      case 'notations':
        readNotations(child, note);
        break;
    }
  }
  const hasDuration = note.durationBeats > 0 && Number.isFinite(note.durationBeats);
  if (!hasDuration || part.divisions === null) {
    const printedBeats = Math.max(0, readPrintedBeats(element));
    if (!hasDuration || printedBeats > 0) note.durationBeats = printedBeats;
  }
  return note;
}
