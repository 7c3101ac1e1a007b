import { findBar } from '../../music/meter';
import { planClefs } from './planClefs';
import { spellNote } from './spellNotes';

// A note that crosses a bar line by less than this is not tied over it.
const MIN_TIE_BEATS = 0.015;
// Written times are rounded, so a register applies from slightly before its `startBeat`.
const REGISTER_LEAD_BEATS = 0.017;

function indexByBar(notes, barTable) {
  const indexesByBar = barTable.map(() => []);
  notes.forEach(({ bar, startBeat, durationBeats }, noteIndex) => {
    const endBeat = startBeat + durationBeats - MIN_TIE_BEATS;
    let barIndex = bar - 1;
    do indexesByBar[barIndex++].push(noteIndex);
    while (barIndex < barTable.length && barTable[barIndex].startBeat < endBeat);
  });
  return indexesByBar;
}

/** Indexes the notes of one hand by bar and plans their clefs. */
export function createHandPart(allNotes, hand, { barTable, keyMode, changesClef }) {
  const notes = allNotes.filter((note) => note.hand === hand);
  const indexesByBar = indexByBar(notes, barTable);
  const clefPlan = planClefs(changesClef ? notes : [], barTable, hand);

  const getKey = (bar) => ({ fifths: barTable[bar - 1].keyFifths, mode: keyMode });

  function createSegment(noteIndex, bar) {
    const note = notes[noteIndex];
    const { startBeat, durationBeats } = barTable[bar - 1];
    const end = note.startBeat + note.durationBeats - startBeat;
    return {
      note,
      start: Math.max(0, note.startBeat - startBeat),
      end: Math.min(durationBeats, end),
      isTiedIn: note.bar < bar,
      isTiedOut: indexesByBar[bar]?.includes(noteIndex) ?? false,
    };
  }

  return {
    hand,
    notes,
    clefPlan,
    getKey,
    /** Returns the parts of notes that sound in `bar`, with times counted from its start. */
    listSegments: (bar) => (indexesByBar[bar - 1] ?? []).map((index) => createSegment(index, bar)),
    getSpelling: (note) => spellNote(note, getKey(note.bar)),
    getRegister: (beat) => clefPlan[findBar(clefPlan, beat + REGISTER_LEAD_BEATS) - 1],
  };
}
