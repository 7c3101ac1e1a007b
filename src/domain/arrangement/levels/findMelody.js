import { BEAT_EPSILON } from '../../music/meter';
import { roundBeats } from '../../music/notes';
import { getEndBeat, groupByOnset, mergeNotes } from '../onsetGroups';
import { changeNote, resizeNote } from '../workingNotes';
import { collapseTrills } from './collapseTrills';
import { findHandoverNotes } from './handoverNotes';

// The share of a lower note that a held note must cover. A shorter overlap is legato.
const MIN_COVERED_SHARE = 0.7;
// How far above the covered notes of a bar the same accompaniment figure may reach.
const FIGURE_RANGE_SEMITONES = 2;

function getTopNote(chord) {
  return chord[chord.length - 1];
}

function isSameDuration(note, otherNote) {
  return Math.abs(note.durationBeats - otherNote.durationBeats) < BEAT_EPSILON;
}

/** Ends each note of a line where the next one starts, if it is longer. */
export function removeOverlaps(line) {
  return line.map((note, index) => {
    const nextNote = line[index + 1];
    if (!nextNote || getEndBeat(note) <= nextNote.startBeat + BEAT_EPSILON) return note;
    return resizeNote(note, roundBeats(nextNote.startBeat - note.startBeat));
  });
}

function isUnder(note, heldNote) {
  return (
    heldNote.pitch > note.pitch &&
    getEndBeat(heldNote) - note.startBeat >=
      MIN_COVERED_SHARE * Math.min(note.durationBeats, heldNote.durationBeats)
  );
}

/** True if the chord at `index` accompanies the held top note of the chord at `heldIndex`. */
function isCovered(chords, index, heldIndex) {
  const note = getTopNote(chords[index]);
  const heldNote = getTopNote(chords[heldIndex]);
  if (!isUnder(note, heldNote)) return false;
  // In a line of single notes, one overlapped note is a player's legato, not a second voice.
  return (
    note.voice !== heldNote.voice ||
    chords[heldIndex].length + chords[index].length > 2 ||
    index > heldIndex + 1 ||
    (index + 1 < chords.length && isUnder(getTopNote(chords[index + 1]), heldNote))
  );
}

/** Splits the top notes into the exposed ones and, by bar, the `{note, heldNote}` covered ones. */
function splitByCover(chords, barCount) {
  const exposedNotes = [];
  const coversByBar = Array.from({ length: barCount }, () => []);
  let heldIndex = 0;
  chords.forEach((chord, index) => {
    const note = getTopNote(chord);
    if (index > 0 && isCovered(chords, index, heldIndex)) {
      coversByBar[note.bar - 1].push({ note, heldNote: getTopNote(chords[heldIndex]) });
    } else {
      exposedNotes.push(note);
      heldIndex = index;
    }
  });
  return { exposedNotes, coversByBar };
}

/** True if `note`, heard while the melody rests, repeats the figure of its bar's covered notes. */
function continuesFigure(note, covers) {
  const matches = covers.filter(
    (cover) => cover.note.voice === note.voice && isSameDuration(cover.note, note)
  );
  if (matches.length === 0) return false;
  if (note.voice !== undefined && covers.every(({ heldNote }) => heldNote.voice !== note.voice)) {
    return true;
  }
  return (
    matches.length > 1 &&
    covers.every(({ heldNote }) => heldNote.pitch > note.pitch + FIGURE_RANGE_SEMITONES) &&
    matches.some((cover) => note.pitch <= cover.note.pitch + FIGURE_RANGE_SEMITONES)
  );
}

function dropAccompaniment(chords, barCount) {
  const { exposedNotes, coversByBar } = splitByCover(chords, barCount);
  return exposedNotes.filter((note) => !continuesFigure(note, coversByBar[note.bar - 1]));
}

/** Returns the right hand's notes. In a bar where a band's melody part plays, only that part's. */
function getMelodyCandidates(notes) {
  const rightNotes = notes.filter((note) => note.hand === 'R');
  const ledBars = new Set(rightNotes.filter((note) => note.isInMelodyPart).map((note) => note.bar));
  return rightNotes.filter((note) => note.isInMelodyPart || !ledBars.has(note.bar));
}

/** Returns the top note of each chord, as a line without overlaps. */
export function findTopLine(chords) {
  return removeOverlaps(chords.map(getTopNote));
}

/**
 * Returns the melody as one right-hand line: the right hand's top notes without the accompaniment
 * that shares the hand, and with written-out trills reduced to their main note.
 */
export function* findMelody(notes, barCount) {
  const rightChords = groupByOnset(getMelodyCandidates(notes));
  const rightLine = dropAccompaniment(rightChords, barCount);
  yield 0.5;
  const leftChords = groupByOnset(notes.filter((note) => note.hand === 'L'));
  const line = mergeNotes(rightLine, findHandoverNotes(rightLine, leftChords));
  yield 0.75;
  return collapseTrills(removeOverlaps(line)).map((note) =>
    note.voice === undefined ? note : changeNote(note, { voice: undefined })
  );
}
