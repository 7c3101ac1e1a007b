import { BEAT_EPSILON } from '../../music/meter';
import { groupByOnset } from '../onsetGroups';
import { changeNote } from '../workingNotes';
import { choosePartner } from './chordPartner';

// Runs faster than this stay single notes: double notes at speed belong to Pro.
const MIN_DOUBLE_NOTE_SEC = 0.2;
const MIN_DOUBLE_NOTE_BEATS = 0.5;

/** Returns the melody, where each note that tops a chord of `notes` keeps one note of that chord. */
export function harmoniseMelody(melody, notes) {
  const chords = groupByOnset(notes);
  const harmonised = [];
  let chordIndex = 0;
  for (const melodyNote of melody) {
    while (chords[chordIndex]?.[0].startBeat < melodyNote.startBeat - BEAT_EPSILON) chordIndex++;
    const chord = chords[chordIndex];
    const hasChord =
      chord?.length > 1 &&
      chord[0].startBeat < melodyNote.startBeat + BEAT_EPSILON &&
      melodyNote.durationSec >= MIN_DOUBLE_NOTE_SEC &&
      melodyNote.durationBeats >= MIN_DOUBLE_NOTE_BEATS;
    const lowerNotes = hasChord ? chord.filter((note) => note.pitch < melodyNote.pitch) : [];
    const partner = choosePartner(lowerNotes, melodyNote);
    if (partner !== null) {
      const { durationBeats, durationSec, voice } = melodyNote;
      harmonised.push(changeNote(partner, { durationBeats, durationSec, voice }));
    }
    harmonised.push(melodyNote);
  }
  return harmonised;
}
