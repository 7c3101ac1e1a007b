import { BEAT_EPSILON } from '../../music/meter';
import { compareNotes, roundBeats } from '../../music/notes';
import { getEndBeat, groupByBar, groupByOnset } from '../onsetGroups';
import { changeNote, moveToHand, resizeNote } from '../workingNotes';
import { collapseTrills } from './collapseTrills';

// The share of a lower note that a held note must cover. A shorter overlap is legato.
const MIN_COVERED_SHARE = 0.7;
// How far above the covered notes of a bar the same accompaniment figure may reach.
const FIGURE_RANGE_SEMITONES = 2;
const MAX_HANDOVER_SEMITONES = 2;
const MIN_HANDOVER_PITCH = 60;

function getTopNote(chord) {
  return chord[chord.length - 1];
}

function isSameDuration(note, otherNote) {
  return Math.abs(note.durationBeats - otherNote.durationBeats) < BEAT_EPSILON;
}

/** Ends each note of a line where the next one starts, if it is longer. */
function removeOverlaps(line) {
  return line.map((note, index) => {
    const nextNote = line[index + 1];
    if (!nextNote || getEndBeat(note) <= nextNote.startBeat + BEAT_EPSILON) return note;
    return resizeNote(note, roundBeats(nextNote.startBeat - note.startBeat));
  });
}

/** Splits the top notes into those that sound under a held higher note and the rest. */
function splitByCover(topNotes) {
  const exposedNotes = [];
  const coveredNotes = [];
  const coveringNotes = new Set();
  let heldNote = null;
  for (const note of topNotes) {
    const isCovered =
      heldNote !== null &&
      heldNote.pitch > note.pitch &&
      getEndBeat(heldNote) - note.startBeat >=
        MIN_COVERED_SHARE * Math.min(note.durationBeats, heldNote.durationBeats);
    if (isCovered) {
      coveredNotes.push(note);
      coveringNotes.add(heldNote);
    } else {
      exposedNotes.push(note);
      heldNote = note;
    }
  }
  return { exposedNotes, coveredNotes, coveringNotes };
}

/** True if `note`, heard while the melody rests, repeats the figure of the bar's covered notes. */
function continuesFigure(note, figureNotes, melodyNotes) {
  const matches = figureNotes.filter(
    (figureNote) => figureNote.voice === note.voice && isSameDuration(figureNote, note)
  );
  if (matches.length === 0) return false;
  const hasOwnVoice =
    note.voice !== undefined && melodyNotes.every(({ voice }) => voice !== note.voice);
  if (hasOwnVoice) return true;
  return (
    matches.length > 1 &&
    melodyNotes.every(({ pitch }) => pitch > note.pitch + FIGURE_RANGE_SEMITONES) &&
    matches.some(({ pitch }) => note.pitch <= pitch + FIGURE_RANGE_SEMITONES)
  );
}

function dropAccompaniment(topNotes, barCount) {
  const { exposedNotes, coveredNotes, coveringNotes } = splitByCover(topNotes);
  if (coveredNotes.length === 0) return exposedNotes;
  const coveredBars = groupByBar(coveredNotes, barCount);
  const coveringBars = groupByBar([...coveringNotes], barCount);
  return exposedNotes.filter(
    (note) =>
      coveringNotes.has(note) ||
      coveredBars[note.bar - 1].length === 0 ||
      !continuesFigure(note, coveredBars[note.bar - 1], coveringBars[note.bar - 1])
  );
}

/** Returns the left-hand notes that carry on the melody, in its register, while it rests. */
function findHandoverNotes(melody, leftChords) {
  const handoverNotes = [];
  let nextIndex = 0;
  let previousNote = null;
  for (const chord of leftChords) {
    const note = chord[0];
    while (
      nextIndex < melody.length &&
      melody[nextIndex].startBeat < getEndBeat(note) - BEAT_EPSILON
    ) {
      previousNote = melody[nextIndex++];
    }
    if (previousNote === null || chord.length > 1 || note.pitch < MIN_HANDOVER_PITCH) continue;
    const followsMelody =
      Math.abs(getEndBeat(previousNote) - note.startBeat) < BEAT_EPSILON &&
      isSameDuration(previousNote, note) &&
      Math.abs(previousNote.pitch - note.pitch) <= MAX_HANDOVER_SEMITONES;
    if (!followsMelody) continue;
    handoverNotes.push(moveToHand(note, 'R'));
    previousNote = note;
  }
  return handoverNotes;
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
  const rightChords = groupByOnset(notes.filter((note) => note.hand === 'R'));
  const rightLine = dropAccompaniment(rightChords.map(getTopNote), barCount);
  yield 0.5;
  const leftChords = groupByOnset(notes.filter((note) => note.hand === 'L'));
  const line = rightLine.concat(findHandoverNotes(rightLine, leftChords)).sort(compareNotes);
  yield 0.75;
  return collapseTrills(removeOverlaps(line)).map((note) =>
    note.voice === undefined ? note : changeNote(note, { voice: undefined })
  );
}
