import { BEAT_EPSILON } from '../../music/meter';
import { roundBeats } from '../../music/notes';
import { scaleProgress } from '../../steps';
import { mapInSteps } from '../mapInSteps';
import { getEndBeat, groupByOnset } from '../onsetGroups';
import { changeNote } from '../workingNotes';
import { getBarPositions, isOnGrid } from './barPositions';
import { choosePartner } from './chordPartner';

/**
 * How much of the left hand Medium keeps, in order of preference. 'bass' keeps the bass line and
 * the chords. The others serve pieces in which that would equal Easy or Pro: 'pulses' also keeps
 * the broken-chord notes on a pulse, and 'strongPulses' only two onsets a bar.
 */
export const BASS_DETAILS = ['bass', 'pulses', 'strongPulses'];

const BARS_PER_STEP = 128;
const CHORDS_PER_STEP = 1000;
const MAX_STEP_SEMITONES = 2;
const MIN_FIGURE_NOTE_COUNT = 3;
const LOWEST_INNER_VOICE_PITCH = 45; // A2
const LOWEST_DOUBLED_BASS_PITCH = 36; // C2

function isSameChord(chord, otherChord) {
  return (
    chord.length === otherChord.length &&
    chord.every((note, index) => note.pitch === otherChord[index].pitch)
  );
}

/** True if the single note at `index` is above the bass at `bassIndex` in one broken chord. */
function isBrokenChordNote(chords, index, bassIndex, pulseBeats) {
  const note = chords[index][0];
  const bassNote = chords[bassIndex][0];
  if (note.pitch <= bassNote.pitch || note.pitch < LOWEST_INNER_VOICE_PITCH) return false;
  if (getEndBeat(bassNote) > note.startBeat + note.durationBeats / 2) return true;
  if (note.durationBeats > pulseBeats + BEAT_EPSILON) return false;
  const previousPitch = chords[index - 1][0].pitch;
  const nextPitch = chords[index + 1]?.[0].pitch;
  const startsFigure =
    index - bassIndex >= MIN_FIGURE_NOTE_COUNT &&
    note.pitch < previousPitch &&
    note.pitch < nextPitch;
  if (startsFigure) return false;
  const isAlberti =
    previousPitch === nextPitch &&
    previousPitch > note.pitch &&
    note.pitch - bassNote.pitch > MAX_STEP_SEMITONES;
  if (isAlberti) return true;
  const isStep = (pitch) =>
    pitch !== note.pitch && Math.abs(note.pitch - pitch) <= MAX_STEP_SEMITONES;
  return !isStep(previousPitch) && !isStep(nextPitch);
}

/** Returns the chords of one bar that Medium keeps, each with the beat until which it sounds. */
function selectChords(
  chords,
  { downbeat, secondaryBeat, pulseBeats, subdivisionBeats },
  bassDetail
) {
  function isKept(index, keptIndex) {
    const chord = chords[index];
    const { startBeat, durationBeats } = chord[0];
    if (bassDetail === 'strongPulses') return Math.abs(startBeat - secondaryBeat) < BEAT_EPSILON;
    const isOnPulse = isOnGrid(startBeat, downbeat, pulseBeats);
    const beatsToNextPulse = pulseBeats - ((startBeat - downbeat) % pulseBeats);
    const isSyncopated = !isOnPulse && durationBeats > beatsToNextPulse + BEAT_EPSILON;
    if (chord.length > 1) {
      const isNewChord = !isSameChord(chord, chords[index - 1]);
      return (
        isOnPulse ||
        (isNewChord && (isSyncopated || isOnGrid(startBeat, downbeat, subdivisionBeats)))
      );
    }
    if (!isOnPulse && !isSyncopated) return false;
    return bassDetail === 'pulses' || !isBrokenChordNote(chords, index, keptIndex, pulseBeats);
  }

  const selections = [];
  let keptIndex = 0;
  chords.forEach((chord, index) => {
    const endBeat = getEndBeat(chord[0]);
    if (index === 0 || isKept(index, keptIndex)) {
      selections.push({ chord, endBeat });
      keptIndex = index;
    } else {
      const selection = selections[selections.length - 1];
      selection.endBeat = Math.max(selection.endBeat, endBeat);
    }
  });
  return selections;
}

/** Reduces a chord to its bass and one more note. A very low octave keeps its upper note. */
function reduceChord(chord, durationBeats) {
  const lowNote = chord[0];
  const upperOctave = chord.find((note) => note.pitch === lowNote.pitch + 12);
  const durationSec = (lowNote.durationSec * durationBeats) / lowNote.durationBeats;
  const changes = { durationBeats, durationSec, voice: undefined };
  const bassNote = changeNote(lowNote, changes);
  const partner = choosePartner(chord, bassNote);
  if (partner !== null) return [bassNote, changeNote(partner, changes)];
  const isTooLow = upperOctave !== undefined && lowNote.pitch < LOWEST_DOUBLED_BASS_PITCH;
  return [isTooLow ? changeNote(upperOctave, changes) : bassNote];
}

/** Returns Medium's left hand as one voice of single notes and two-note chords. A tune stays whole. */
export function* reduceLeftHand({ leftBars, barTable, tuneFlags }, bassDetail) {
  function selectBar(notes, barIndex) {
    const chords = groupByOnset(notes);
    if (tuneFlags[barIndex])
      return chords.map((chord) => ({ chord, endBeat: getEndBeat(chord[0]) }));
    return selectChords(chords, getBarPositions(barTable, barIndex), bassDetail);
  }

  function reduceSelection({ chord, endBeat }, nextSelection) {
    const nextStartBeat = nextSelection?.chord[0].startBeat ?? Infinity;
    return reduceChord(chord, roundBeats(Math.min(endBeat, nextStartBeat) - chord[0].startBeat));
  }

  const selectionSteps = mapInSteps(leftBars, selectBar, BARS_PER_STEP);
  const selections = (yield* scaleProgress(selectionSteps, 0, 0.5)).flat();
  const reductionSteps = mapInSteps(
    selections,
    (selection, index) => reduceSelection(selection, selections[index + 1]),
    CHORDS_PER_STEP
  );
  return (yield* scaleProgress(reductionSteps, 0.5, 1)).flat();
}
