import { Header, Track } from '@tonejs/midi';

import { compareNotes } from '../../music/notes';
import { pairNoteEvents } from './pairNoteEvents';

// Track pairs note-ons with note-offs in quadratic time, so it is given small batches.
const BATCH_NOTE_COUNT = 128;
const MIN_DURATION_BEATS = 1 / 16;

/** Yields between batches, and returns the sorted notes, in beats, of one channel's `events`. */
export function* readNotes(events, ticksPerBeat) {
  const header = new Header();
  const notes = [];
  for (const { noteOns, noteOffs } of pairNoteEvents(events, ticksPerBeat)) {
    for (let startIndex = 0; startIndex < noteOns.length; startIndex += BATCH_NOTE_COUNT) {
      const endIndex = startIndex + BATCH_NOTE_COUNT;
      const batch = [
        ...noteOns.slice(startIndex, endIndex),
        ...noteOffs.slice(startIndex, endIndex),
      ];
      for (const { midi, ticks, durationTicks, velocity } of new Track(batch, header).notes) {
        notes.push({
          pitch: midi,
          startBeat: ticks / ticksPerBeat,
          durationBeats: Math.max(durationTicks / ticksPerBeat, MIN_DURATION_BEATS),
          velocity: Math.min(127, Math.round(velocity * 127) || 1),
        });
      }
      yield 0;
    }
  }
  return notes.sort(compareNotes);
}

/** Returns the General MIDI name of `program`, such as 'Acoustic guitar (nylon)'. */
export function getInstrumentName(program) {
  const { instrument } = new Track([], new Header());
  instrument.number = program;
  const name = instrument.family === 'piano' && program < 2 ? 'piano' : (instrument.name ?? 'part');
  return name[0].toUpperCase() + name.slice(1);
}
