import { roundBeats } from '../../music/notes';
import { snapBeats } from './snapBeats';

const TIE_TOLERANCE_BEATS = 0.02;
const FINGER_COUNT = 5;
const HANDS_BY_CLEF_SIGN = { G: 'R', F: 'L' };

/** The outer staves give the hand. A middle staff is left to inference. */
function getStaffHand(written, part) {
  if (part.staffCount === 1) return undefined;
  if (written.staff === 1) return 'R';
  return written.staff === part.staffCount ? 'L' : undefined;
}

/** Some editors attach a chord's whole fingering to one of its notes. */
function getFinger(written, hand) {
  const { chord, fingers } = written;
  const canStack = hand && chord.length > 1 && chord.length <= FINGER_COUNT;
  const stack = canStack && chord.find((member) => member.fingers.length === chord.length)?.fingers;
  if (!stack) return fingers[0];
  const rank = chord.filter((member) => member.sound.pitch < written.sound.pitch).length;
  return [...stack].sort((left, right) => (hand === 'R' ? left - right : right - left))[rank];
}

function createNote(written, part, bar, startBeat, endBeat) {
  const hand = getStaffHand(written, part);
  const finger = getFinger(written, hand);
  const voice = parseInt(written.voice, 10);
  const note = {
    pitch: written.sound.pitch,
    startBeat,
    durationBeats: roundBeats(endBeat - startBeat),
    bar,
    partId: part.id,
    spelling: written.sound.spelling,
  };
  if (hand) note.hand = hand;
  if (finger) note.finger = finger;
  if (voice >= 0) note.voice = voice;
  if (written.graceNotes) note.graceNotes = written.graceNotes;
  return note;
}

/** Removes and returns the open tie that `written` continues, preferring its own voice. */
function takeOpenTie(openTies, written, startBeat) {
  const candidates = openTies.filter(
    ({ note }) =>
      note.pitch === written.sound.pitch &&
      Math.abs(note.startBeat + note.durationBeats - startBeat) < TIE_TOLERANCE_BEATS
  );
  const tie = candidates.find(({ voice }) => voice === written.voice) ?? candidates[0];
  if (tie) openTies.splice(openTies.indexOf(tie), 1);
  return tie?.note;
}

/** Returns the hand that the clefs of a one-staff part suggest, or undefined if they change. */
export function getClefHand(part) {
  const clefSigns = new Set(
    part.measures.flatMap(({ notes }) => notes.map((note) => note.clefSign))
  );
  return clefSigns.size === 1 ? HANDS_BY_CLEF_SIGN[[...clefSigns][0]] : undefined;
}

/** Yields progress, and returns the notes of `part` on `barTable`, with ties merged. */
export function* collectNotes(part, barTable) {
  const notes = [];
  let openTies = [];
  for (let barIndex = 0; barIndex < part.measures.length; barIndex++) {
    const barStartBeat = barTable[barIndex].startBeat;
    const toBeat = (offsetBeats) => roundBeats(barStartBeat + snapBeats(offsetBeats));
    openTies = openTies.filter(
      ({ note }) => note.startBeat + note.durationBeats > barStartBeat - TIE_TOLERANCE_BEATS
    );
    // A tie may cross from a later voice of the file into an earlier one.
    const writtenNotes = [...part.measures[barIndex].notes].sort(
      (left, right) => left.offsetBeats - right.offsetBeats
    );
    for (const written of writtenNotes) {
      const startBeat = toBeat(written.offsetBeats);
      const endBeat = Math.max(
        toBeat(written.offsetBeats + written.durationBeats),
        startBeat + TIE_TOLERANCE_BEATS
      );
      let note = written.stopsTie && takeOpenTie(openTies, written, startBeat);
      if (note) {
        note.durationBeats = roundBeats(endBeat - note.startBeat);
      } else {
        note = createNote(written, part, barIndex + 1, startBeat, endBeat);
        notes.push(note);
      }
      if (written.startsTie) openTies.push({ note, voice: written.voice });
    }
    if (barIndex % 32 === 0) yield barIndex / part.measures.length;
  }
  return notes;
}
