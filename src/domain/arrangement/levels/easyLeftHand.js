import { BEAT_EPSILON } from '../../music/meter';
import { roundBeats } from '../../music/notes';
import { getRootNoteId } from '../corrections';
import { mapInSteps } from '../mapInSteps';
import { getEndBeat, groupByBar } from '../onsetGroups';
import { changeNote } from '../workingNotes';
import { getBarPositions } from './barPositions';
import { findRoot, isChordOn, measurePitchClasses } from './harmony';

const BARS_PER_STEP = 64;
const LOWEST_ROOT_PITCH = 36; // C2
const HIGHEST_ROOT_PITCH = 60; // C4
const DEFAULT_ROOT_PITCH = 50; // D3
const SOURCE_BASS_WEIGHT = 0.7;
const MELODY_CLEARANCE_SEMITONES = 3;
const MAX_CLASH_SHARE = 0.2;

function findLowestNote(notes) {
  return notes.reduce((lowest, note) => (note.pitch < lowest.pitch ? note : lowest));
}

/**
 * Chooses the octave of a root: below the melody, and near the previous root, the piece's own bass
 * and the middle of the bass staff.
 */
function chooseRootPitch(pitchClass, { previousPitch, bassPitch, lowestMelodyPitch }) {
  let bestPitch = LOWEST_ROOT_PITCH + pitchClass;
  const getDistance = (pitch) =>
    Math.abs(pitch - previousPitch) +
    Math.abs(pitch - DEFAULT_ROOT_PITCH) +
    SOURCE_BASS_WEIGHT * Math.abs(pitch - bassPitch);
  const highestPitch = Math.min(HIGHEST_ROOT_PITCH, lowestMelodyPitch - MELODY_CLEARANCE_SEMITONES);
  for (let pitch = bestPitch + 12; pitch <= highestPitch; pitch += 12) {
    if (getDistance(pitch) < getDistance(bestPitch)) bestPitch = pitch;
  }
  return bestPitch;
}

/** True if the harmony has moved on and a semitone neighbour of `root` now sounds. */
function hasSemitoneClash(shares, root) {
  if (shares === null) return false;
  const neighbourShare = shares[(root + 1) % 12] + shares[(root + 11) % 12];
  return neighbourShare > Math.max(MAX_CLASH_SHARE, 2 * shares[root]);
}

/** Returns the pitch class of the bar's opening harmony, and the beat until which it fits. */
function analyseBar(soundingNotes, bassNote, { startBeat, endBeat, secondaryBeat }) {
  const changeBeat = Math.min(secondaryBeat, endBeat);
  const harmonyEndBeat = bassNote.startBeat < changeBeat - BEAT_EPSILON ? changeBeat : endBeat;
  const shares = measurePitchClasses(soundingNotes, startBeat, harmonyEndBeat);
  const bassPitchClass = bassNote.pitch % 12;
  const leftNotes = soundingNotes.filter((note) => note.hand === 'L');
  const leftShares = measurePitchClasses(leftNotes, startBeat, harmonyEndBeat);
  // The user has just chosen a corrected pitch, so Easy shows it. A left hand with a fifth or a
  // triad on its bass settles the harmony, whatever passing notes the melody has.
  const isBassRoot =
    leftShares === null || bassNote.isPitchCorrected || isChordOn(leftShares, bassPitchClass);
  const root = isBassRoot ? bassPitchClass : findRoot(shares, bassPitchClass);
  const laterShares = measurePitchClasses(soundingNotes, harmonyEndBeat, endBeat);
  return { root, rootEndBeat: hasSemitoneClash(laterShares, root) ? harmonyEndBeat : endBeat };
}

function createRootNote({ bassNote, spellingNote, pitch, startBeat, endBeat }) {
  const secPerBeat = bassNote.durationSec / bassNote.durationBeats;
  const isSourceNote = pitch === bassNote.pitch && bassNote.startBeat - startBeat < BEAT_EPSILON;
  const durationBeats = roundBeats(endBeat - startBeat);
  return changeNote(bassNote, {
    id: isSourceNote ? bassNote.id : getRootNoteId(bassNote.id),
    pitch,
    startBeat,
    durationBeats,
    onsetSec: Math.max(0, bassNote.onsetSec - (bassNote.startBeat - startBeat) * secPerBeat),
    durationSec: durationBeats * secPerBeat,
    spelling: spellingNote.spelling,
    finger: isSourceNote ? bassNote.finger : undefined,
    sourceOnsetSec: isSourceNote ? bassNote.sourceOnsetSec : undefined,
    voice: undefined,
    graceNotes: undefined,
  });
}

/** A lone bass note on the downbeat, in a comfortable register, needs no simplification. */
function isPlainBass(leftNotes, { startBeat }) {
  const { pitch, startBeat: noteStartBeat } = leftNotes[0];
  return (
    leftNotes.length === 1 &&
    noteStartBeat - startBeat < BEAT_EPSILON &&
    pitch >= LOWEST_ROOT_PITCH &&
    pitch <= HIGHEST_ROOT_PITCH
  );
}

/**
 * Returns Easy's left hand: the root of the harmony on beat 1 of each bar. It rests in a pickup
 * and in a bar where the piece's own left hand starts no note.
 */
export function* buildRoots({ notes, melody, leftBars, barTable }) {
  const noteBars = groupByBar(notes, barTable.length);
  const melodyBars = groupByBar(melody, barTable.length);
  let heldNotes = [];
  let previousPitch = DEFAULT_ROOT_PITCH;

  function buildRoot(leftNotes, barIndex) {
    const positions = getBarPositions(barTable, barIndex);
    const soundingNotes = heldNotes.concat(noteBars[barIndex]);
    heldNotes = soundingNotes.filter((note) => getEndBeat(note) > positions.endBeat + BEAT_EPSILON);
    if (leftNotes.length === 0 || positions.isPickup) return null;

    const bassNote = leftNotes[0];
    const { root, rootEndBeat } = analyseBar(soundingNotes, bassNote, positions);
    const isKept = isPlainBass(leftNotes, positions) && bassNote.pitch % 12 === root;
    const melodyNotes = melodyBars[barIndex];
    const lowestMelodyPitch = melodyNotes.length > 0 ? findLowestNote(melodyNotes).pitch : Infinity;
    previousPitch = isKept
      ? bassNote.pitch
      : chooseRootPitch(root, { previousPitch, bassPitch: bassNote.pitch, lowestMelodyPitch });
    return createRootNote({
      bassNote,
      spellingNote: soundingNotes.find((note) => note.pitch % 12 === root),
      pitch: previousPitch,
      startBeat: positions.startBeat,
      endBeat: isKept ? getEndBeat(bassNote) : rootEndBeat,
    });
  }

  const roots = yield* mapInSteps(leftBars, buildRoot, BARS_PER_STEP);
  return roots.filter((root) => root !== null);
}
