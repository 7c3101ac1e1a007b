import { Header, Track } from '@tonejs/midi';

import { compareNotes } from '../../music/notes';

// Track pairs note-ons with note-offs in quadratic time, so it is given small batches.
const BATCH_NOTE_COUNT = 128;
const MIN_DURATION_BEATS = 1 / 16;
const UNRELEASED_DURATION_BEATS = 1;

/**
 * Groups note events by key, with as many `offs` as `ons`. Track would drop a note with no note-off,
 * and would end a note at a stray note-off on the same tick.
 */
function balanceNoteEvents(events, ticksPerBeat) {
  const keys = new Map();
  for (const event of events) {
    if (event.type !== 'noteOn' && event.type !== 'noteOff') continue;
    if (!keys.has(event.noteNumber)) keys.set(event.noteNumber, { ons: [], offs: [] });
    const { ons, offs } = keys.get(event.noteNumber);
    if (event.type === 'noteOn') ons.push(event);
    else if (offs.length < ons.length) offs.push(event);
  }
  for (const { ons, offs } of keys.values()) {
    for (const noteOn of ons.slice(offs.length)) {
      const absoluteTime = noteOn.absoluteTime + UNRELEASED_DURATION_BEATS * ticksPerBeat;
      offs.push({ ...noteOn, type: 'noteOff', absoluteTime });
    }
  }
  return [...keys.values()];
}

/** Yields between batches, and returns the sorted notes, in beats, of one channel's `events`. */
export function* readNotes(events, ticksPerBeat) {
  const header = new Header();
  const notes = [];
  for (const { ons, offs } of balanceNoteEvents(events, ticksPerBeat)) {
    for (let startIndex = 0; startIndex < ons.length; startIndex += BATCH_NOTE_COUNT) {
      const endIndex = startIndex + BATCH_NOTE_COUNT;
      const batch = [...ons.slice(startIndex, endIndex), ...offs.slice(startIndex, endIndex)];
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
